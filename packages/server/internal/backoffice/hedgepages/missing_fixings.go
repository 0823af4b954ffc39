package hedgepages

import (
	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/hedge"
	"porteira/server/internal/locale"
)

func buildMissingFixingsPage(request *backoffice.Request) (backoffice.Page, error) {
	contracts, err := hedge.ListWaitingForFixing(request.DB, calendar.GetDate(request.Now))
	if err != nil {
		return backoffice.Page{}, err
	}
	customerCells, err := loadCustomerCells(request.DB, contracts...)
	if err != nil {
		return backoffice.Page{}, err
	}
	table := backoffice.Table{
		ColumnIDs: []string{"backoffice.missing_fixings.price", "backoffice.missing_fixings.contract", "backoffice.customer", "backoffice.hedges.maturity"},
		EmptyID:   "backoffice.missing_fixings.empty",
	}
	for _, contract := range contracts {
		table.AddRow(newFixingCell(request, contract.Terms), newTermsCell(request, contract.Terms, ""),
			customerCells[contract.CustomerID], request.NewDateCell(contract.Maturity))
	}
	return backoffice.Page{
		Title:    request.Translate("backoffice.missing_fixings.title"),
		Subtitle: request.Translate("backoffice.missing_fixings.subtitle"),
		Blocks:   []backoffice.Block{table},
	}, nil
}

// newFixingCell links to the price form, filled in with the symbol and the fixing date.
func newFixingCell(request *backoffice.Request, terms hedge.Terms) backoffice.Cell {
	return backoffice.Cell{
		Text: request.Translate("backoffice.missing_fixings.link",
			locale.NewTermParam("symbol", "market_symbol."+string(terms.Underlying)), locale.NewDateParam("date", terms.FixingDate)),
		Path: getPricePath(terms.Underlying) + "&date=" + terms.FixingDate.String(),
	}
}
