package insurancepages

import (
	"slices"
	"strings"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/insurance"
	"porteira/server/internal/usertext"
)

const (
	defaultValidityDayCount = 10
	defaultCoverMonthCount  = 12
)

var issueForm = backoffice.Form{
	Action:   "insurance.issue",
	TitleID:  "backoffice.insurance.policy",
	HintID:   "backoffice.insurance.issue_hint",
	SubmitID: "backoffice.insurance.issue",
	Fields:   []backoffice.Field{{Name: "policyNumber", LabelID: "backoffice.insurance.policy_number"}},
}

func issuePolicy(request *backoffice.Request) (backoffice.Result, error) {
	policyNumber := request.Form.GetText("policyNumber", 40)
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{}, insurance.IssuePolicy(request.DB, request.ID, policyNumber)
}

func buildDeclineForm(hintID string) backoffice.Form {
	return backoffice.Form{
		Action:        "insurance.decline",
		TitleID:       "backoffice.insurance.decline_title",
		HintID:        hintID,
		SubmitID:      "backoffice.insurance.decline",
		IsDestructive: true,
		Fields:        []backoffice.Field{{Name: "reason", LabelID: "backoffice.reason", Type: backoffice.FieldTypeTextArea}},
	}
}

func declineProposal(request *backoffice.Request) (backoffice.Result, error) {
	reason := request.Form.GetText("reason", 500)
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{}, insurance.DeclineProposal(request.DB, request.ID, reason)
}

// buildQuoteForm starts from the current quote, if there is one, so that a correction is one edit.
func buildQuoteForm(request *backoffice.Request, proposal insurance.Proposal) backoffice.Form {
	today := calendar.GetDate(request.Now)
	titleID := "backoffice.insurance.quote"
	quote := insurance.Quote{StartDate: today, EndDate: today.AddMonths(defaultCoverMonthCount).AddDays(-1), ValidUntil: today.AddDays(defaultValidityDayCount)}
	if proposal.HasQuote() {
		titleID, quote = "backoffice.insurance.replace_quote", proposal.Quote
	}
	return backoffice.Form{Action: "insurance.quote", TitleID: titleID, SubmitID: "backoffice.insurance.send_quote", Fields: []backoffice.Field{
		{Name: "insurer", LabelID: "backoffice.insurance.insurer", Value: quote.Insurer},
		buildAmountField(request, "coverage", quote.CoverageCents, ""),
		buildAmountField(request, "premium", quote.PremiumCents, "backoffice.insurance.premium_hint"),
		buildAmountField(request, "deductible", quote.DeductibleCents, "backoffice.insurance.deductible_hint"),
		{Name: "startDate", LabelID: "backoffice.insurance.start_date", Type: backoffice.FieldTypeDate, Value: quote.StartDate.String()},
		{Name: "endDate", LabelID: "backoffice.insurance.end_date", Type: backoffice.FieldTypeDate, Value: quote.EndDate.String()},
		{Name: "validUntil", LabelID: "backoffice.insurance.valid_until", Type: backoffice.FieldTypeDate, Value: quote.ValidUntil.String()},
		{
			Name: "coveredRisks", LabelID: "backoffice.insurance.covered_risks", HintID: "backoffice.insurance.covered_risks_hint",
			Type: backoffice.FieldTypeTextArea, Value: strings.Join(quote.CoveredRisks, "\n"),
		},
	}}
}

func buildAmountField(request *backoffice.Request, name string, amountCents int64, hintID string) backoffice.Field {
	field := backoffice.Field{Name: name, LabelID: "backoffice.insurance." + name, HintID: hintID, Type: backoffice.FieldTypeNumber}
	if amountCents > 0 {
		field.Value = request.Language.FormatCents(amountCents)
	}
	return field
}

func quoteProposal(request *backoffice.Request) (backoffice.Result, error) {
	form := request.Form
	quote := insurance.Quote{
		Insurer:       form.GetText("insurer", 80),
		CoverageCents: form.GetAmountCents("coverage"),
		PremiumCents:  form.GetAmountCents("premium"),
		StartDate:     form.GetDate("startDate"),
		EndDate:       form.GetDate("endDate"),
		ValidUntil:    form.GetDate("validUntil"),
		CoveredRisks:  splitDistinctLines(form.GetMultilineText("coveredRisks", 1000)),
	}
	if !isEmptyOrZeroAmount(form.GetRawText("deductible")) {
		quote.DeductibleCents = form.GetAmountCents("deductible")
	}
	if err := form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{}, insurance.QuoteProposal(request.DB, request.ID, quote)
}

func isEmptyOrZeroAmount(text string) bool {
	return usertext.RemoveCharacters(usertext.Clean(text), "R$ 0.,") == ""
}

func splitDistinctLines(text string) (lines []string) {
	for line := range strings.Lines(text) {
		if line = usertext.CleanLine(line); line != "" && !slices.Contains(lines, line) {
			lines = append(lines, line)
		}
	}
	return lines
}
