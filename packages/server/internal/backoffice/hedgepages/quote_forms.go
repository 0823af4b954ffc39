package hedgepages

import (
	"strconv"
	"time"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/hedge"
	"porteira/server/internal/marketdata"
)

const maxReasonLength = 300

var (
	deviationField = backoffice.Field{
		Name: "isDeviationConfirmed", LabelID: "backoffice.reference_prices.confirm_deviation", Type: backoffice.FieldTypeCheckbox,
	}
	declineForm = backoffice.Form{
		Action: "hedge.decline", SubmitID: "backoffice.hedges.decline", IsDestructive: true,
		Fields: []backoffice.Field{{Name: "reason", LabelID: "backoffice.reason", HintID: "backoffice.hedges.reason_hint", Type: backoffice.FieldTypeTextArea}},
	}
)

func buildQuoteForm(kind api.HedgeKind) backoffice.Form {
	defaultMinutes := strconv.Itoa(int(hedge.DefaultQuoteValidity / time.Minute))
	return backoffice.Form{Action: "hedge.quote", SubmitID: "backoffice.hedges.send_quote", Fields: []backoffice.Field{
		{Name: "price", LabelID: "backoffice.hedges.price." + string(kind), Type: backoffice.FieldTypeNumber},
		{Name: "validityMinutes", LabelID: "backoffice.hedges.validity", Type: backoffice.FieldTypeNumber, Value: defaultMinutes},
		deviationField,
	}}
}

func sendQuote(request *backoffice.Request) (backoffice.Result, error) {
	hedgeRequest, err := hedge.GetRequest(request.DB, request.ID)
	if err != nil {
		return backoffice.Result{}, err
	}
	price := request.Form.GetDecimal("price", marketdata.GetDecimalCount(hedgeRequest.Underlying))
	validity := hedge.DefaultQuoteValidity
	if request.Form.HasValue("validityMinutes") {
		validity = time.Duration(request.Form.GetInteger("validityMinutes", 1, int(hedge.MaxQuoteValidity/time.Minute))) * time.Minute
	}
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}

	quoted, err := hedge.SendQuote(request.DB, request.ID, price, validity)
	// A swap's locked price is known only now. A refusal rolls the quote back.
	if err == nil && !request.Form.HasValue(deviationField.Name) {
		err = marketdata.CheckDeviation(request.DB, quoted.Underlying, calendar.GetDate(request.Now), quoted.Quote.LockedPrice)
	}
	return backoffice.Result{RedirectPath: requestsPath}, err
}

func declineRequest(request *backoffice.Request) (backoffice.Result, error) {
	reason := request.Form.GetText("reason", maxReasonLength)
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{RedirectPath: requestsPath}, hedge.DeclineRequest(request.DB, request.ID, reason)
}
