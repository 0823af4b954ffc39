package billpages

import (
	"fmt"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/bill"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/taxid"
)

func buildBillPage(request *backoffice.Request) (backoffice.Page, error) {
	registered, err := bill.GetRegisteredBill(request.DB, request.ID)
	if err != nil {
		return backoffice.Page{}, err
	}
	slip, err := bill.ParseLine(registered.Barcode, calendar.GetDate(request.Now))
	if err != nil {
		return backoffice.Page{}, err
	}
	paidBarcodes, err := bill.ListPaidBarcodes(request.DB, registered.Barcode)
	if err != nil {
		return backoffice.Page{}, err
	}
	paymentTable, err := buildPaymentTable(request, registered)
	details := backoffice.Details{Items: []backoffice.Item{
		{LabelID: "backoffice.bills.line", Value: backoffice.NewTextCell(slip.FormatLine())},
		{LabelID: "backoffice.amount", Value: newAmountCell(request, registered)},
		{LabelID: "backoffice.bills.registered_at", Value: request.NewTimeCell(registered.CreatedAt)},
	}}
	return backoffice.Page{
		Title:    registered.PayeeName,
		Subtitle: taxid.Format(registered.PayeeTaxID),
		Status:   newStatusCell(request, registered, paidBarcodes),
		BackPath: registryPath,
		Blocks:   []backoffice.Block{details, paymentTable},
		SideBlocks: []backoffice.Block{
			backoffice.Form{Action: "bill.update", TitleID: "backoffice.bills.edit", SubmitID: "backoffice.save", Fields: listRegistrationFields(request, registered.Registration)},
			backoffice.Form{Action: "bill.remove", HintID: "backoffice.bills.remove_hint", SubmitID: "backoffice.bills.remove", IsDestructive: true},
		},
	}, err
}

func buildPaymentTable(request *backoffice.Request, registered bill.RegisteredBill) (backoffice.Table, error) {
	var payments []bill.Payment
	if err := request.DB.Where("barcode = ?", registered.Barcode).Order("created_at DESC").Limit(database.PageSize).Find(&payments).Error; err != nil {
		return backoffice.Table{}, fmt.Errorf("list payments billID=%s: %w", registered.ID, err)
	}
	table := backoffice.Table{
		TitleID:   "backoffice.bills.payments",
		ColumnIDs: []string{"backoffice.date", "backoffice.amount", "backoffice.status"},
		EmptyID:   "backoffice.bills.no_payments",
	}
	for _, payment := range payments {
		status := request.NewBadgeCell("backoffice.bills.paid", backoffice.TonePositive)
		if payment.ReturnedAt != nil {
			status = request.NewBadgeCell("backoffice.bills.returned", backoffice.ToneNegative)
		}
		table.AddRow(
			backoffice.Cell{Text: request.Language.FormatTime(payment.CreatedAt), Note: payment.TransactionID.String()},
			request.NewAmountCell(payment.TotalCents),
			status,
		)
	}
	return table, nil
}
