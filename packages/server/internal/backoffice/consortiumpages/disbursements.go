package consortiumpages

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/clearing"
	"porteira/server/internal/consortium"
	"porteira/server/internal/database"
	"porteira/server/internal/payment"
	"porteira/server/internal/taxid"
)

const disbursementStatusPrefix = "backoffice.disbursements.status."

var (
	disbursementStatuses = []api.DisbursementStatus{
		api.DisbursementStatusRequested, api.DisbursementStatusApproved, api.DisbursementStatusPaid, api.DisbursementStatusRefused,
	}
	disbursementTones = map[api.DisbursementStatus]backoffice.Tone{
		api.DisbursementStatusRequested: backoffice.ToneWarning,
		api.DisbursementStatusApproved:  backoffice.ToneAccent,
		api.DisbursementStatusPaid:      backoffice.TonePositive,
		api.DisbursementStatusRefused:   backoffice.ToneNegative,
	}
)

func buildStatusPath(status api.DisbursementStatus) string {
	return disbursementsPath + "?status=" + string(status)
}

func listDisbursementQueues() []backoffice.Queue {
	var queues []backoffice.Queue
	for _, status := range []api.DisbursementStatus{api.DisbursementStatusRequested, api.DisbursementStatusApproved} {
		queues = append(queues, backoffice.Queue{
			TitleID: "backoffice.disbursements.queue." + string(status),
			Path:    buildStatusPath(status),
			SelectWaitingTimes: func(db *gorm.DB, _ time.Time) *gorm.DB {
				return db.Model(&consortium.Disbursement{}).Select("updated_at").Where("status = ?", status)
			},
		})
	}
	return queues
}

func selectDisbursements(db *gorm.DB) *gorm.DB {
	return db.Preload("Quota.Group").Preload("Quota.Customer")
}

func buildDisbursementListPage(request *backoffice.Request) (backoffice.Page, error) {
	selectedStatus := api.DisbursementStatus(request.Query.Get("status"))
	if !slices.Contains(disbursementStatuses, selectedStatus) {
		selectedStatus = api.DisbursementStatusRequested
	}
	disbursements, err := database.FindPage[consortium.Disbursement](selectDisbursements(request.DB).Where("status = ?", selectedStatus), request.GetCursor())
	table := backoffice.Table{NextCursor: disbursements.NextCursor, IsLive: true, ColumnIDs: []string{
		"backoffice.disbursements.seller", "backoffice.customer", "backoffice.groups.quota", "backoffice.date", "backoffice.amount",
	}}
	for _, status := range disbursementStatuses {
		table.Filters = append(table.Filters, backoffice.Link{
			LabelID: disbursementStatusPrefix + string(status), Path: buildStatusPath(status), IsSelected: status == selectedStatus,
		})
	}
	for _, disbursement := range disbursements.Rows {
		sellerCell := newSellerCell(request, disbursement)
		sellerCell.Path = buildPath(disbursementsPath, disbursement.ID)
		table.AddRow(sellerCell, newCustomerCell(disbursement.Quota.Customer), newQuotaCell(request, disbursement.Quota),
			request.NewTimeCell(disbursement.CreatedAt), request.NewAmountCell(disbursement.InvoiceCents))
	}
	return backoffice.Page{Title: request.Translate("backoffice.disbursements.title"), Blocks: []backoffice.Block{table}}, err
}

func newSellerCell(request *backoffice.Request, disbursement consortium.Disbursement) backoffice.Cell {
	return backoffice.Cell{Text: disbursement.Seller.Name, Note: request.Translate("backoffice.disbursements.seller_kind." + string(disbursement.SellerKind))}
}

func buildDisbursementPage(request *backoffice.Request) (backoffice.Page, error) {
	var disbursement consortium.Disbursement
	if err := selectDisbursements(request.DB).Where("id = ?", request.ID).Take(&disbursement).Error; err != nil {
		return backoffice.Page{}, fmt.Errorf("get disbursement id=%s: %w", request.ID, err)
	}
	letterDetails, err := buildLetterDetails(request, disbursement.Quota)
	if err != nil {
		return backoffice.Page{}, err
	}
	page := backoffice.Page{
		Title:    disbursement.Seller.Name,
		Subtitle: newSellerCell(request, disbursement).Note,
		Status:   request.NewBadgeCell(disbursementStatusPrefix+string(disbursement.Status), disbursementTones[disbursement.Status]),
		BackPath: disbursementsPath,
	}
	if disbursement.RefusalReason != nil {
		page.Blocks = append(page.Blocks, backoffice.Notice{Tone: backoffice.ToneNegative, Text: disbursement.RefusalReason.Translate(request.Context)})
	}
	page.Blocks = append(page.Blocks, buildInvoiceDetails(request, disbursement), letterDetails)
	if disbursement.Status == api.DisbursementStatusRequested {
		page.SideBlocks = append(page.SideBlocks, backoffice.Form{Action: "disbursement.approve", HintID: "backoffice.disbursements.approve_hint", SubmitID: "backoffice.approve"})
	}
	if disbursement.IsUnpaid() {
		page.SideBlocks = append(page.SideBlocks, backoffice.Form{
			Action: "disbursement.refuse", SubmitID: "backoffice.disbursements.refuse", IsDestructive: true,
			Fields: []backoffice.Field{{Name: "reason", LabelID: "backoffice.reason", HintID: "backoffice.disbursements.reason_hint"}},
		})
	}
	return page, nil
}

func buildInvoiceDetails(request *backoffice.Request, disbursement consortium.Disbursement) backoffice.Details {
	return backoffice.Details{TitleID: "backoffice.disbursements.payment", Items: []backoffice.Item{
		{LabelID: "backoffice.amount", Value: request.NewAmountCell(disbursement.InvoiceCents)},
		{LabelID: "backoffice.disbursements.invoice_number", Value: backoffice.NewTextCell(disbursement.InvoiceNumber)},
		{LabelID: "backoffice.tax_id", Value: backoffice.NewTextCell(taxid.Format(disbursement.Seller.TaxID))},
		buildDestinationItem(disbursement.Seller),
		{LabelID: "backoffice.date", Value: request.NewTimeCell(disbursement.CreatedAt)},
	}}
}

func buildDestinationItem(seller clearing.Payee) backoffice.Item {
	if seller.PixKey != "" {
		return backoffice.Item{LabelID: "backoffice.disbursements.pix_key", Value: backoffice.NewTextCell(seller.PixKey)}
	}
	bankName, _ := payment.FindBankName(seller.BankCode)
	return backoffice.Item{LabelID: "backoffice.disbursements.bank_account", Value: backoffice.Cell{
		Text: seller.Branch + " / " + seller.AccountNumber, Note: seller.BankCode + " · " + bankName,
	}}
}

func buildLetterDetails(request *backoffice.Request, quota consortium.Quota) (backoffice.Details, error) {
	funds, err := consortium.GetFunds(request.DB, quota.Group)
	return backoffice.Details{TitleID: "backoffice.disbursements.letter", Items: []backoffice.Item{
		{LabelID: "backoffice.customer", Value: newCustomerCell(quota.Customer)},
		{LabelID: "backoffice.groups.quota", Value: newQuotaCell(request, quota)},
		{LabelID: "backoffice.disbursements.letter_value", Value: request.NewAmountCell(quota.LetterValueCents)},
		{LabelID: "backoffice.disbursements.letter_available", Value: request.NewAmountCell(quota.LetterAvailableCents)},
		{LabelID: "backoffice.groups.view.arrears", Value: request.NewAmountCell(quota.GetArrearsCents(calendar.GetDate(request.Now)))},
		{LabelID: "backoffice.disbursements.spendable_fund", Value: request.NewAmountCell(funds.SpendableCommonCents)},
	}}, err
}

func approveDisbursement(request *backoffice.Request) (backoffice.Result, error) {
	return backoffice.Result{}, consortium.ApproveDisbursement(request.DB, request.ID)
}

func refuseDisbursement(request *backoffice.Request) (backoffice.Result, error) {
	reason := request.Form.GetText("reason", maxReasonLength)
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{}, consortium.RefuseDisbursement(request.DB, request.ID, reason)
}
