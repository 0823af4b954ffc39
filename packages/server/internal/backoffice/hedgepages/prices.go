package hedgepages

import (
	"cmp"
	"slices"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/marketdata"
)

func getPricePath(symbol api.MarketSymbol) string {
	return pricesPath + "?symbol=" + string(symbol)
}

// buildPriceListPage shows every latest price, and the history and form of the symbol in the query.
func (p Pages) buildPriceListPage(request *backoffice.Request) (backoffice.Page, error) {
	symbol, today := api.MarketSymbol(request.Query.Get("symbol")), calendar.GetDate(request.Now)
	if !slices.Contains(marketdata.Symbols, symbol) {
		symbol = api.MarketSymbolCattle
	}
	latestPrices, err := marketdata.GetLatestPrices(request.DB, today)
	if err != nil {
		return backoffice.Page{}, err
	}
	history, err := marketdata.ListHistory(request.DB, symbol, today)
	if err != nil {
		return backoffice.Page{}, err
	}
	subtitleID := "backoffice.reference_prices.subtitle_with_feed"
	if p.MarketData.RateSource == nil {
		subtitleID = "backoffice.reference_prices.subtitle_without_feed"
	}
	return backoffice.Page{
		Title:      request.Translate("backoffice.reference_prices.title"),
		Subtitle:   request.Translate(subtitleID),
		Blocks:     []backoffice.Block{buildPriceFigures(request, symbol, latestPrices), buildHistoryTable(request, symbol, history)},
		SideBlocks: []backoffice.Block{buildPriceForm(request, symbol)},
	}, nil
}

func buildPriceFigures(request *backoffice.Request, selectedSymbol api.MarketSymbol, prices marketdata.LatestPrices) backoffice.Figures {
	var figures backoffice.Figures
	for _, symbol := range marketdata.Symbols {
		cell := newLatestPriceCell(request, symbol, prices)
		cell.Path = getPricePath(symbol)
		if symbol == selectedSymbol {
			cell.Tone = backoffice.ToneAccent
		}
		figures.Items = append(figures.Items, backoffice.Item{LabelID: "market_symbol." + string(symbol), Value: cell})
	}
	return figures
}

func buildHistoryTable(request *backoffice.Request, symbol api.MarketSymbol, history []marketdata.ReferencePrice) backoffice.Table {
	table := backoffice.Table{
		TitleID:   "market_symbol." + string(symbol),
		ColumnIDs: []string{"backoffice.date", "backoffice.reference_prices.source", "backoffice.reference_prices.price"},
	}
	for _, row := range history {
		source := request.Translate("backoffice.reference_prices.source_" + string(row.Source))
		table.AddRow(request.NewDateCell(row.Date), backoffice.NewTextCell(source), newPriceCell(request, symbol, row.Price))
	}
	return table
}

func buildPriceForm(request *backoffice.Request, symbol api.MarketSymbol) backoffice.Form {
	date := cmp.Or(request.Query.Get("date"), marketdata.GetLastClosingDate(request.Now).String())
	options := backoffice.ListOptions(request, "market_symbol.", marketdata.Symbols)
	return backoffice.Form{
		Action:   "reference_price.publish",
		HintID:   "backoffice.reference_prices.form_hint",
		SubmitID: "backoffice.reference_prices.publish",
		Fields: []backoffice.Field{
			{Name: "symbol", LabelID: "backoffice.reference_prices.symbol", Type: backoffice.FieldTypeSelect, Value: string(symbol), Options: options},
			{Name: "date", LabelID: "backoffice.date", Type: backoffice.FieldTypeDate, Value: date},
			{Name: "price", LabelID: "backoffice.reference_prices.price", HintID: "backoffice.reference_prices.price_hint", Type: backoffice.FieldTypeNumber},
			deviationField,
		},
	}
}

func publishPrice(request *backoffice.Request) (backoffice.Result, error) {
	symbol := backoffice.GetChoice(request.Form, "symbol", marketdata.Symbols)
	date, price := request.Form.GetDate("date"), request.Form.GetDecimal("price", marketdata.GetDecimalCount(symbol))
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	if !request.Form.HasValue(deviationField.Name) {
		if err := marketdata.CheckDeviation(request.DB, symbol, date, price); err != nil {
			return backoffice.Result{}, err
		}
	}
	return backoffice.Result{RedirectPath: getPricePath(symbol)}, marketdata.PublishPrice(request.DB, symbol, date, price)
}
