package paymentpages

import (
	"fmt"

	"gorm.io/gorm/clause"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/clearing"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
)

func buildReturnListPage(request *backoffice.Request) (backoffice.Page, error) {
	status, filters := readStatusFilter(request, returnsPath)
	query := request.DB.Preload("Item").Preload("Requester").Where("status = ?", status)
	returns, err := database.FindPage[clearing.Return](query, request.GetCursor())
	if err != nil {
		return backoffice.Page{}, err
	}
	table := backoffice.Table{
		Filters:    filters,
		ColumnIDs:  []string{"backoffice.clearing.payee", "backoffice.reason", "backoffice.settlement_review.requester", "backoffice.amount"},
		NextCursor: returns.NextCursor,
	}
	for _, itemReturn := range returns.Rows {
		table.AddRow(
			newPartyCell(itemReturn.Item.Payee.Name, itemReturn.Item.Payee.TaxID, getReturnPath(itemReturn)),
			backoffice.NewTextCell(itemReturn.Reason),
			newMemberCell(request, itemReturn.Requester, itemReturn.CreatedAt),
			request.NewAmountCell(itemReturn.Item.AmountCents))
	}
	return backoffice.Page{
		Title:    request.Translate("backoffice.returns.title"),
		Subtitle: request.Translate("backoffice.returns.subtitle"),
		Links:    []backoffice.Link{{LabelID: "backoffice.returns.record", Path: itemsPath}},
		Blocks:   []backoffice.Block{table},
	}, nil
}

func requestReturn(request *backoffice.Request) (backoffice.Result, error) {
	reason := request.Form.GetText("reason", 140)
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	itemReturn, err := clearing.RequestReturn(request.DB, request.ID, request.Member.ID, reason)
	return backoffice.Result{RedirectPath: getReturnPath(itemReturn)}, err
}

func buildReturnPage(request *backoffice.Request) (backoffice.Page, error) {
	var itemReturn clearing.Return
	if err := request.DB.Preload(clause.Associations).Preload("Item.Batch").Where("id = ?", request.ID).Take(&itemReturn).Error; err != nil {
		return backoffice.Page{}, fmt.Errorf("get return id=%s: %w", request.ID, err)
	}
	return backoffice.Page{
		Title:      request.Translate("backoffice.returns.heading", locale.NewAmountParam("amount", itemReturn.Item.AmountCents)),
		Subtitle:   itemReturn.Reason,
		Status:     newApprovalBadge(request, itemReturn.Status),
		BackPath:   returnsPath,
		Blocks:     []backoffice.Block{buildItemDetails(request, *itemReturn.Item)},
		SideBlocks: buildReviewBlocks(request, "return", itemReturn.Approval, itemReturn.CreatedAt),
	}, nil
}

func getReturnPath(itemReturn clearing.Return) string {
	return returnsPath + "/" + itemReturn.ID.String()
}
