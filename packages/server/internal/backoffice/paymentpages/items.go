package paymentpages

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/clearing"
	"porteira/server/internal/database"
	"porteira/server/internal/usertext"
)

// buildItemListPage lists the waiting items, or the item whose ID is searched for.
func buildItemListPage(request *backoffice.Request) (backoffice.Page, error) {
	filter, titleID := clearing.SelectWaitingItems(request.DB), "backoffice.clearing.waiting_items"
	searchText := usertext.CleanCode(request.Query.Get("itemId"))
	if searchText != "" {
		itemID, _ := uuid.Parse(searchText) // A malformed ID matches no item.
		filter, titleID = request.DB.Where("id = ?", itemID), "backoffice.clearing.search_result"
	}
	table, err := buildItemTable(request, filter)
	table.TitleID = titleID
	searchForm := backoffice.Form{SubmitID: "backoffice.search", Fields: []backoffice.Field{
		{Name: "itemId", LabelID: "backoffice.clearing.item_id", Value: searchText},
	}}
	return backoffice.Page{
		Title:    request.Translate("backoffice.clearing.find_item"),
		Subtitle: request.Translate("backoffice.clearing.find_item_hint"),
		BackPath: clearingPath,
		Blocks:   []backoffice.Block{searchForm, table},
	}, err
}

func buildItemTable(request *backoffice.Request, filter *gorm.DB) (backoffice.Table, error) {
	items, err := database.FindPage[clearing.Item](clearing.SelectItems(filter), request.GetCursor())
	table := backoffice.Table{
		ColumnIDs:  []string{"backoffice.clearing.payee", "backoffice.clearing.method", "backoffice.date", "backoffice.status", "backoffice.amount"},
		EmptyID:    "backoffice.clearing.no_items",
		NextCursor: items.NextCursor,
	}
	for _, item := range items.Rows {
		table.AddRow(
			newPartyCell(item.Payee.Name, item.Payee.TaxID, itemsPath+"/"+item.ID.String()),
			newMethodCell(request, item.Payee),
			request.NewTimeCell(item.CreatedAt),
			newItemStatusCell(request, item),
			request.NewAmountCell(item.AmountCents))
	}
	return table, err
}

func buildItemPage(request *backoffice.Request) (backoffice.Page, error) {
	item, err := clearing.GetItem(clearing.SelectItems(request.DB).Preload("Batch"), request.ID)
	if err != nil {
		return backoffice.Page{}, err
	}
	page := backoffice.Page{
		Title:    item.Payee.Name,
		Status:   newItemStatusCell(request, item),
		BackPath: clearingPath,
		Blocks:   []backoffice.Block{buildItemDetails(request, item)},
	}
	switch {
	case item.Return != nil:
		page.Links = []backoffice.Link{{LabelID: "backoffice.returns.view", Path: getReturnPath(*item.Return)}}
	case item.Batch != nil:
		page.SideBlocks = []backoffice.Block{backoffice.Form{
			Action:   "return.request",
			TitleID:  "backoffice.returns.record",
			HintID:   "backoffice.returns.record_hint",
			Fields:   []backoffice.Field{{Name: "reason", LabelID: "backoffice.reason"}},
			SubmitID: "backoffice.settlement_review.submit",
		}}
	}
	return page, nil
}

func buildItemDetails(request *backoffice.Request, item clearing.Item) backoffice.Details {
	var batchCell backoffice.Cell
	if item.Batch != nil {
		batchCell = newBatchCell(request, *item.Batch)
	}
	return backoffice.Details{TitleID: "backoffice.clearing.payment", Items: []backoffice.Item{
		{LabelID: "backoffice.amount", Value: request.NewAmountCell(item.AmountCents)},
		{LabelID: "backoffice.clearing.payee", Value: newPartyCell(item.Payee.Name, item.Payee.TaxID, "")},
		{LabelID: "backoffice.clearing.method", Value: newMethodCell(request, item.Payee)},
		{LabelID: "backoffice.description", Value: backoffice.NewTextCell(item.Description)},
		{LabelID: "backoffice.date", Value: request.NewTimeCell(item.CreatedAt)},
		{LabelID: "backoffice.clearing.batch", Value: batchCell},
		{LabelID: "backoffice.clearing.item_id", Value: backoffice.NewTextCell(item.ID.String())},
	}}
}

func newMethodCell(request *backoffice.Request, payee clearing.Payee) backoffice.Cell {
	method := payee.GetMethod()
	cell := backoffice.NewTextCell(request.Translate("backoffice.clearing.method." + string(method)))
	switch method {
	case clearing.MethodPix:
		cell.Note = payee.PixKey
	case clearing.MethodWire:
		cell.Note = payee.BankCode + " / " + payee.Branch + " / " + payee.AccountNumber
	case clearing.MethodBill:
		cell.Note = payee.Barcode
	}
	return cell
}

func newItemStatusCell(request *backoffice.Request, item clearing.Item) backoffice.Cell {
	switch {
	case item.BatchID == nil:
		return request.NewBadgeCell("backoffice.clearing.status.waiting", backoffice.ToneAccent)
	case item.Return == nil:
		return request.NewBadgeCell("backoffice.clearing.status.batched", backoffice.TonePositive)
	case item.Return.Status == clearing.ApprovalStatusPending:
		return request.NewBadgeCell("backoffice.clearing.status.return_pending", backoffice.ToneWarning)
	default:
		return request.NewBadgeCell("backoffice.clearing.status.returned", backoffice.ToneNegative)
	}
}
