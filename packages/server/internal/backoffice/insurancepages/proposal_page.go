package insurancepages

import (
	"strings"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/insurance"
	"porteira/server/internal/phone"
	"porteira/server/internal/taxid"
)

func buildProposalPage(request *backoffice.Request) (backoffice.Page, error) {
	proposal, err := insurance.GetProposal(request.DB.Preload("Customer").Where("status IN ?", listedStatuses), request.ID)
	if err != nil {
		return backoffice.Page{}, err
	}
	return backoffice.Page{
		Title:      proposal.GetTitle(request.Context),
		Subtitle:   getTypeName(request, proposal) + " · " + proposal.Customer.LegalName,
		Status:     newStatusCell(request, proposal),
		BackPath:   getProposalListPath(proposal.Status),
		Blocks:     listStatusBlocks(request, proposal),
		SideBlocks: []backoffice.Block{buildRequestDetails(request, proposal), buildCustomerDetails(request, proposal)},
	}, nil
}

// listStatusBlocks returns the terms so far, and the forms that the status allows.
func listStatusBlocks(request *backoffice.Request, proposal insurance.Proposal) (blocks []backoffice.Block) {
	if proposal.DeclineReason != "" {
		blocks = append(blocks, backoffice.Notice{Tone: backoffice.ToneNegative, Text: proposal.DeclineReason})
	}
	if proposal.HasQuote() {
		blocks = append(blocks, buildTermsDetails(request, proposal))
	}
	switch proposal.Status {
	case api.InsuranceStatusSubmitted, api.InsuranceStatusQuoted:
		return append(blocks, buildQuoteForm(request, proposal), buildDeclineForm("backoffice.insurance.decline_hint"))
	case api.InsuranceStatusAccepted:
		return append(blocks, issueForm, buildDeclineForm("backoffice.insurance.refund_hint"))
	default:
		return blocks
	}
}

func buildRequestDetails(request *backoffice.Request, proposal insurance.Proposal) backoffice.Details {
	var items []backoffice.Item
	for _, field := range proposal.FormatFields(request.Context) {
		items = append(items, backoffice.Item{LabelID: field.GetLabelID(), Value: backoffice.NewTextCell(field.Value)})
	}
	items = append(items, backoffice.Item{LabelID: "backoffice.insurance.submitted_at", Value: request.NewTimeCell(*proposal.SubmittedAt)})
	if proposal.RenewedProposalID != nil {
		items = append(items, backoffice.Item{LabelID: "backoffice.insurance.renews", Value: backoffice.Cell{
			Text: request.Translate("backoffice.insurance.previous_policy"), Path: getProposalPath(*proposal.RenewedProposalID),
		}})
	}
	return backoffice.Details{TitleID: "backoffice.insurance.request", Items: items}
}

func buildCustomerDetails(request *backoffice.Request, proposal insurance.Proposal) backoffice.Details {
	items := []backoffice.Item{
		{LabelID: "backoffice.name", Value: backoffice.NewTextCell(proposal.Customer.LegalName)},
		{LabelID: "backoffice.tax_id", Value: backoffice.NewTextCell(taxid.Format(proposal.Customer.TaxID))},
		{LabelID: "backoffice.phone", Value: backoffice.NewTextCell(phone.Format(proposal.Customer.Phone))},
	}
	// Life cover is priced by age.
	if proposal.Type == api.InsuranceTypeLife {
		items = append(items, backoffice.Item{LabelID: "backoffice.insurance.birth_date", Value: request.NewDateCell(proposal.Customer.BirthDate)})
	}
	return backoffice.Details{TitleID: "backoffice.customer", Items: items}
}

func buildTermsDetails(request *backoffice.Request, proposal insurance.Proposal) backoffice.Details {
	quote := proposal.Quote
	titleID, firstItem := "backoffice.insurance.quote", backoffice.Item{LabelID: "backoffice.insurance.valid_until", Value: request.NewDateCell(quote.ValidUntil)}
	if proposal.Status == api.InsuranceStatusIssued {
		titleID, firstItem = "backoffice.insurance.policy", backoffice.Item{LabelID: "backoffice.insurance.policy_number", Value: backoffice.NewTextCell(proposal.PolicyNumber)}
	}
	return backoffice.Details{TitleID: titleID, Items: []backoffice.Item{
		firstItem,
		{LabelID: "backoffice.insurance.insurer", Value: backoffice.NewTextCell(quote.Insurer)},
		{LabelID: "backoffice.insurance.coverage", Value: request.NewAmountCell(quote.CoverageCents)},
		{LabelID: "backoffice.insurance.premium", Value: request.NewAmountCell(quote.PremiumCents)},
		{LabelID: "backoffice.insurance.deductible", Value: request.NewAmountCell(quote.DeductibleCents)},
		{LabelID: "backoffice.insurance.start_date", Value: request.NewDateCell(proposal.GetCoverStartDate(calendar.GetDate(request.Now)))},
		{LabelID: "backoffice.insurance.end_date", Value: request.NewDateCell(quote.EndDate)},
		{LabelID: "backoffice.insurance.covered_risks", Value: backoffice.NewTextCell(strings.Join(quote.CoveredRisks, " · "))},
	}}
}
