package insurancepages_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/staff"
)

func startServer(t *testing.T) (*apitest.Server, *apitest.Customer, *apitest.StaffClient) {
	server := apitest.NewServer(t)
	return server, server.CreateCustomer(apitest.WithBalanceCents(1_000_000_00)), server.CreateStaff(staff.RoleAdvisor)
}

func getPagePath(proposal api.InsuranceProposal) string {
	return "/insurance-proposals/" + proposal.ID.String()
}

func buildQuoteFields(overrides apitest.Fields) apitest.Fields {
	fields := apitest.Fields{
		"insurer": "Campo Firme Seguros", "coverage": "R$ 1.890.000,00", "premium": "94,500.00", "coveredRisks": "Seca",
		"startDate": "2027-02-01", "endDate": "2027-07-31", "validUntil": "2027-01-18",
	}
	maps.Copy(fields, overrides)
	return fields
}

func reportClaim(server *apitest.Server, customer *apitest.Customer, description string) api.InsuranceClaim {
	policy := server.CreateInsuranceProposal(customer, "crop", "issued")
	server.SetTime("2027-01-20 10:00")
	body := apitest.Object{"event": "hail", "eventDate": "2027-01-10", "description": description}
	return apitest.DecodeBody[api.InsuranceClaim](customer.Post("/insurance/proposals/"+policy.ID.String()+"/claims", body))
}

func TestQueueListsTheLongestWaitFirst(t *testing.T) {
	server, customer, advisor := startServer(t)
	server.CreateInsuranceProposal(customer, "crop", "submitted")
	server.SetTime("2027-01-08 13:00")
	server.CreateInsuranceProposal(customer, "livestock", "submitted")

	assert.Regexp(t, "Soybeans · 420 ha Sorriso, MT Under review 3 h .* Herd · 380 head", advisor.GetPage("/insurance-proposals").Text)
}

func TestEachStatusHasATabThatLinksToItsProposals(t *testing.T) {
	server, customer, advisor := startServer(t)

	for _, status := range []api.InsuranceStatus{"submitted", "quoted", "accepted", "issued", "declined"} {
		proposal := server.CreateInsuranceProposal(customer, "crop", status)

		assert.Contains(t, string(advisor.GetPage("/insurance-proposals?status="+string(status)).Body), getPagePath(proposal))
	}
}

func TestProposalPageShowsWhatItsStatusNeeds(t *testing.T) {
	server, customer, advisor := startServer(t)

	for status, expected := range map[api.InsuranceStatus]string{
		"submitted": "Send quote",
		"quoted":    "Replace the quote",
		"accepted":  "Declining refunds the premium at once.",
		"issued":    "Policy number 2027.",
		"declined":  "A seguradora atingiu o limite",
	} {
		proposal := server.CreateInsuranceProposal(customer, "life", status)

		assert.Contains(t, advisor.GetPage(getPagePath(proposal)).Text, expected)
	}
}

func TestAdvisorCannotSeeADraft(t *testing.T) {
	server, customer, advisor := startServer(t)
	draft := server.CreateInsuranceProposal(customer, "crop", "draft")

	for _, path := range []string{getPagePath(draft), "/insurance-proposals?status=draft"} {
		assert.Equal(t, http.StatusNotFound, advisor.GetPage(path).Status, "path=%s", path)
	}
}

func TestOperatorCannotQuote(t *testing.T) {
	server, customer, _ := startServer(t)
	proposal := server.CreateInsuranceProposal(customer, "crop", "submitted")

	page := server.CreateStaff(staff.RoleOperator).SubmitForm(getPagePath(proposal), "insurance.quote", buildQuoteFields(nil))

	assert.Equal(t, "staff_role_forbidden", page.ErrorCode)
}

func TestDashboardCountsWaitingInsuranceWork(t *testing.T) {
	server, customer, advisor := startServer(t)
	for _, status := range []api.InsuranceStatus{"draft", "submitted", "submitted", "quoted", "accepted"} {
		server.CreateInsuranceProposal(customer, "crop", status)
	}
	reportClaim(server, customer, "Granizo.")

	assert.Regexp(t, "Insurance to quote 2 .* Policies to issue 1 .* Claim notices 1 ", advisor.GetPage("").Text)
}

func TestQuoteFormExplainsInvalidTerms(t *testing.T) {
	server, customer, advisor := startServer(t)
	path := getPagePath(server.CreateInsuranceProposal(customer, "crop", "submitted"))

	for _, testCase := range []struct{ name, value, expected string }{
		{"insurer", " ", "Fill in this field."},
		{"coveredRisks", "\r\n", "Fill in this field."},
		{"premium", "0", "The minimum is R$0.01."},
		{"premium", "1890000", "This must be less than the coverage."},
		{"deductible", "1890000", "This must be less than the coverage."},
		{"deductible", "10%", "We could not read this number."},
		{"startDate", "2027-01-07", "Choose today or a later date."},
		{"endDate", "2027-01-31", "The cover cannot end before it starts."},
		{"validUntil", "2027-01-07", "Choose today or a later date."},
		{"validUntil", "2027-08-01", "The quote cannot be valid after the cover ends."},
	} {
		page := advisor.SubmitForm(path, "insurance.quote", buildQuoteFields(apitest.Fields{testCase.name: testCase.value}))

		assert.Contains(t, page.Text, testCase.expected, "name=%s value=%s", testCase.name, testCase.value)
	}
}

func TestQuoteFormReadsTheDeductibleAsTyped(t *testing.T) {
	server, customer, advisor := startServer(t)
	proposal := server.CreateInsuranceProposal(customer, "crop", "submitted")

	for text, expectedCents := range map[string]int64{"": 0, "0": 0, "R$\u00a00,00": 0, "R$\u00a018.900,50": 18_900_50, "R$18,900.50": 18_900_50} {
		advisor.SubmitForm(getPagePath(proposal), "insurance.quote", buildQuoteFields(apitest.Fields{"deductible": text})).RequireRedirect()

		assert.Equal(t, expectedCents, customer.GetInsuranceProposal(proposal.ID).Quote.DeductibleCents, "text=%q", text)
	}
}

func TestQuoteFormReadsOneDistinctRiskPerLine(t *testing.T) {
	server, customer, advisor := startServer(t)
	proposal := server.CreateInsuranceProposal(customer, "crop", "submitted")
	fields := buildQuoteFields(apitest.Fields{"coveredRisks": "Seca\r\n\r\n  Chuva   excessiva \r\nSeca"})

	advisor.SubmitForm(getPagePath(proposal), "insurance.quote", fields).RequireRedirect()

	assert.Equal(t, []string{"Seca", "Chuva excessiva"}, customer.GetInsuranceProposal(proposal.ID).Quote.CoveredRisks)
}

func TestDeclineRequiresAReason(t *testing.T) {
	server, customer, advisor := startServer(t)

	page := advisor.SubmitForm(getPagePath(server.CreateInsuranceProposal(customer, "crop", "submitted")), "insurance.decline", nil)

	assert.Equal(t, "validation_failed", page.ErrorCode)
}

func TestForwardedClaimMovesToTheSecondTab(t *testing.T) {
	server, customer, advisor := startServer(t)
	claim := reportClaim(server, customer, "Granizo.")

	advisor.SubmitForm("/insurance-claims/"+claim.ID.String(), "insurance.forward_claim", apitest.Fields{"insurerReference": "SIN-77"}).RequireRedirect()

	assert.NotContains(t, advisor.GetPage("/insurance-claims").Text, "2027-000001")
	assert.Contains(t, advisor.GetPage("/insurance-claims?status=forwarded").Text, "2027-000001 Ana Ferreira Soybeans · 420 ha Hail 10 Jan 2027")
}

func TestClaimPageShowsHowLateTheNoticeCame(t *testing.T) {
	server, customer, advisor := startServer(t)
	claim := reportClaim(server, customer, "Granizo.")

	assert.Contains(t, advisor.GetPage("/insurance-claims/"+claim.ID.String()).Text, "Days from event to notice 10")
}

func TestClaimPageEscapesTheDescription(t *testing.T) {
	server, customer, advisor := startServer(t)
	claim := reportClaim(server, customer, "<b>Granizo</b>")

	assert.Contains(t, string(advisor.GetPage("/insurance-claims/"+claim.ID.String()).Body), "&lt;b&gt;Granizo&lt;/b&gt;")
}
