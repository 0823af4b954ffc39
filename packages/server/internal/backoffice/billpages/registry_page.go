package billpages

import (
	"slices"

	"gorm.io/gorm"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/bill"
	"porteira/server/internal/boleto"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/money"
	"porteira/server/internal/taxid"
	"porteira/server/internal/usertext"
)

func buildRegistryPage(request *backoffice.Request) (backoffice.Page, error) {
	table, err := buildRegistryTable(request)
	searchForm := backoffice.Form{SubmitID: "backoffice.search", Fields: []backoffice.Field{{Name: "search", LabelID: "backoffice.bills.search"}}}
	registrationForm := backoffice.Form{
		Action: "bill.register", TitleID: "backoffice.bills.new", SubmitID: "backoffice.bills.register",
		Fields: slices.Concat(
			[]backoffice.Field{{Name: "digitableLine", LabelID: "backoffice.bills.line"}},
			listRegistrationFields(request, bill.Registration{LateTerms: money.StandardLateTerms}),
		),
	}
	return backoffice.Page{
		Title:      request.Translate("backoffice.bills.title"),
		Subtitle:   request.Translate("backoffice.bills.subtitle"),
		Blocks:     []backoffice.Block{searchForm, table},
		SideBlocks: []backoffice.Block{registrationForm},
	}, err
}

func buildRegistryTable(request *backoffice.Request) (backoffice.Table, error) {
	page, err := database.FindPage[bill.RegisteredBill](filterBySearch(request), request.GetCursor())
	if err != nil {
		return backoffice.Table{}, err
	}
	barcodes := make([]string, len(page.Rows))
	for index, registered := range page.Rows {
		barcodes[index] = registered.Barcode
	}
	paidBarcodes, err := bill.ListPaidBarcodes(request.DB, barcodes...)
	if err != nil {
		return backoffice.Table{}, err
	}

	table := backoffice.Table{
		ColumnIDs:  []string{"backoffice.bills.payee", "backoffice.bills.due_date", "backoffice.amount", "backoffice.status"},
		EmptyID:    "backoffice.bills.empty",
		NextCursor: page.NextCursor,
	}
	for _, registered := range page.Rows {
		table.AddRow(
			backoffice.Cell{Text: registered.PayeeName, Note: taxid.Format(registered.PayeeTaxID), Path: getBillPath(registered)},
			request.NewDateCell(registered.DueDate),
			newAmountCell(request, registered),
			newStatusCell(request, registered, paidBarcodes),
		)
	}
	return table, nil
}

// filterBySearch reads the search as a line, a tax ID or part of a name, in that order.
func filterBySearch(request *backoffice.Request) *gorm.DB {
	search := request.Query.Get("search")
	if search == "" {
		return request.DB
	}
	if slip, err := boleto.Parse(search, calendar.GetDate(request.Now)); err == nil {
		return request.DB.Where("barcode = ?", slip.Barcode)
	}
	if taxID, err := taxid.Parse(search); err == nil {
		return request.DB.Where("payee_tax_id = ?", taxID)
	}
	return request.DB.Where("strpos(fold_text(payee_name), ?) > 0", usertext.FoldText(search))
}

func getBillPath(registered bill.RegisteredBill) string {
	return registryPath + "/" + registered.ID.String()
}

func newAmountCell(request *backoffice.Request, registered bill.RegisteredBill) backoffice.Cell {
	if registered.AmountCents == 0 {
		return backoffice.Cell{Text: request.Translate("backoffice.bills.open_amount"), IsNumeric: true}
	}
	return request.NewAmountCell(registered.AmountCents)
}

func newStatusCell(request *backoffice.Request, registered bill.RegisteredBill, paidBarcodes []string) backoffice.Cell {
	switch {
	case slices.Contains(paidBarcodes, registered.Barcode):
		return request.NewBadgeCell("backoffice.bills.paid", backoffice.TonePositive)
	case !registered.DueDate.IsZero() && calendar.CountDaysLate(registered.DueDate, calendar.GetDate(request.Now)) > 0:
		return request.NewBadgeCell("backoffice.bills.overdue", backoffice.ToneWarning)
	default:
		return request.NewBadgeCell("backoffice.bills.open", backoffice.ToneAccent)
	}
}
