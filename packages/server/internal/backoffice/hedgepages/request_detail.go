package hedgepages

import (
	"slices"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/hedge"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/marketdata"
)

// requestView is everything that an advisor weighs before quoting.
type requestView struct {
	hedgeRequest hedge.Request
	customerCell backoffice.Cell
	account      ledger.Account
	prices       marketdata.LatestPrices
	// openRequests are the customer's open requests and contracts.
	openRequests []hedge.Request
}

func (p Pages) loadRequestView(request *backoffice.Request) (view requestView, err error) {
	if view.hedgeRequest, err = hedge.GetRequest(request.DB, request.ID); err != nil {
		return view, err
	}
	if view.account, err = ledger.GetAccount(request.DB, view.hedgeRequest.AccountID); err != nil {
		return view, err
	}
	if view.prices, err = marketdata.GetLatestPrices(request.DB, calendar.GetDate(request.Now)); err != nil {
		return view, err
	}
	if view.openRequests, err = p.Hedges.ListOpenRequests(request.Context, view.account.CustomerID); err != nil {
		return view, err
	}
	customerCells, err := loadCustomerCells(request.DB, view.hedgeRequest)
	view.customerCell = customerCells[view.account.CustomerID]
	return view, err
}

func (p Pages) buildRequestPage(request *backoffice.Request) (backoffice.Page, error) {
	view, err := p.loadRequestView(request)
	if err != nil {
		return backoffice.Page{}, err
	}
	hedgeRequest := view.hedgeRequest
	details := backoffice.Details{
		TitleID: "backoffice.hedges.request",
		Items:   slices.Concat(listTermItems(request, view), listQuoteItems(request, hedgeRequest), listOutcomeItems(request, view)),
	}
	page := backoffice.Page{
		Title:    hedgeRequest.GetSummary().Translate(request.Context),
		Subtitle: request.Translate("backoffice.hedges.kind." + string(hedgeRequest.Kind)),
		Status:   newStatusCell(request, hedgeRequest),
		BackPath: requestsPath,
		Blocks:   []backoffice.Block{buildExposureFigures(request, view), details, buildOpenRequestTable(request, view)},
	}
	if hedgeRequest.Status == api.HedgeStatusRequested || hedgeRequest.Status == api.HedgeStatusQuoted {
		page.SideBlocks = []backoffice.Block{buildQuoteForm(hedgeRequest.Kind), declineForm}
	}
	return page, nil
}

func buildExposureFigures(request *backoffice.Request, view requestView) backoffice.Figures {
	var exposureCents, resultCents int64
	for _, contract := range view.openRequests {
		if contract.Status == api.HedgeStatusAccepted {
			exposureCents += contract.CalculateValueCents(contract.Quote.LockedPrice)
			resultCents += contract.GetResult(view.prices).AmountCents
		}
	}
	exposure, balance := request.NewAmountCell(exposureCents), request.NewAmountCell(view.account.BalanceCents)
	exposure.Note = request.Translate("backoffice.hedges.exposure_note", locale.NewAmountParam("amount", resultCents))
	if view.account.ReceivableCents > 0 {
		balance.Note = request.Translate("backoffice.hedges.receivable_note", locale.NewAmountParam("amount", view.account.ReceivableCents))
	}
	return backoffice.Figures{Items: []backoffice.Item{
		{LabelID: "backoffice.hedges.reference_price", Value: newLatestPriceCell(request, view.hedgeRequest.Underlying, view.prices)},
		{LabelID: "backoffice.hedges.reference_value", Value: newReferenceValueCell(request, view)},
		{LabelID: "backoffice.hedges.exposure", Value: exposure},
		{LabelID: "backoffice.hedges.balance", Value: balance},
	}}
}

func newReferenceValueCell(request *backoffice.Request, view requestView) backoffice.Cell {
	latest, isStored := view.prices[view.hedgeRequest.Underlying]
	if !isStored {
		return newMissingPriceCell(request)
	}
	return request.NewAmountCell(view.hedgeRequest.CalculateValueCents(latest.Price))
}

func listTermItems(request *backoffice.Request, view requestView) []backoffice.Item {
	return []backoffice.Item{
		{LabelID: "backoffice.customer", Value: view.customerCell},
		{LabelID: "backoffice.hedges.requested_at", Value: request.NewTimeCell(view.hedgeRequest.RequestedAt)},
		{LabelID: "backoffice.hedges.fixing_date", Value: request.NewDateCell(view.hedgeRequest.FixingDate)},
		{LabelID: "backoffice.hedges.maturity", Value: request.NewDateCell(view.hedgeRequest.Maturity)},
	}
}

func listQuoteItems(request *backoffice.Request, hedgeRequest hedge.Request) []backoffice.Item {
	quote := hedgeRequest.Quote
	if quote == nil {
		return nil
	}
	items := []backoffice.Item{
		{LabelID: "backoffice.hedges.locked_price", Value: newPriceCell(request, hedgeRequest.Underlying, quote.LockedPrice)},
	}
	if hedgeRequest.Kind == api.HedgeKindSwap {
		items = append(items,
			backoffice.Item{LabelID: "backoffice.hedges.price.swap", Value: request.NewNumberCell(quote.Price, 2)},
			backoffice.Item{LabelID: "backoffice.hedges.initial_ptax", Value: newPriceCell(request, api.MarketSymbolUSD, *quote.InitialPTAX)})
	}
	if hedgeRequest.AcceptedAt != nil {
		return append(items, backoffice.Item{LabelID: "backoffice.hedges.accepted_at", Value: request.NewTimeCell(*hedgeRequest.AcceptedAt)})
	}
	return append(items, backoffice.Item{LabelID: "backoffice.hedges.expires_at", Value: request.NewTimeCell(quote.ExpiresAt)})
}

func listOutcomeItems(request *backoffice.Request, view requestView) []backoffice.Item {
	switch hedgeRequest := view.hedgeRequest; {
	case hedgeRequest.DeclineReason != "":
		return []backoffice.Item{{LabelID: "backoffice.reason", Value: backoffice.NewTextCell(hedgeRequest.DeclineReason)}}
	case hedgeRequest.Status == api.HedgeStatusSettled:
		result := hedgeRequest.GetResult(view.prices)
		return []backoffice.Item{
			{LabelID: "backoffice.hedges.fixing", Value: newPriceCell(request, hedgeRequest.Underlying, result.MarketPrice)},
			{LabelID: "backoffice.hedges.result", Value: request.NewAmountCell(result.AmountCents)},
		}
	default:
		return nil
	}
}

func buildOpenRequestTable(request *backoffice.Request, view requestView) backoffice.Table {
	table := backoffice.Table{
		TitleID:   "backoffice.hedges.others",
		EmptyID:   "backoffice.hedges.no_others",
		ColumnIDs: []string{"backoffice.hedges.request", "backoffice.hedges.maturity", "backoffice.status"},
	}
	for _, row := range view.openRequests {
		if row.ID != view.hedgeRequest.ID {
			table.AddRow(newTermsCell(request, row.Terms, getRequestPath(row)), request.NewDateCell(row.Maturity), newStatusCell(request, row))
		}
	}
	return table
}
