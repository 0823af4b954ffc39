package insurance_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

func TestEachTypeGoesFromFormToIssuedPolicy(t *testing.T) {
	s := startScenario(t)

	for _, testCase := range []struct {
		insuranceType string
		fields        apitest.Object
		expectedTitle string
	}{
		{"crop", cropFields, "Soybeans · 1,250.5\u00a0ha"},
		{"livestock", apitest.Object{"headCount": 380, "averageValueCents": 4_200_00}, "Herd · 380 head"},
		{"machinery", apitest.Object{"model": "Trator", "year": 2028, "valueCents": 540_000_00}, "Trator · 2028"},
		{"transport", apitest.Object{"cargoValueCents": 780_000_00, "route": "Sorriso a Santos"}, "Sorriso a Santos"},
		{"life", apitest.Object{"insuredAmountCents": 500_000_00}, "Life insurance"},
	} {
		proposal := apitest.DecodeBody[api.InsuranceProposal](s.submitProposal(testCase.insuranceType, testCase.fields))
		s.submitAdvisorForm(proposal, "insurance.quote", quoteFields).RequireRedirect()
		s.acceptQuote(s.customer.GetInsuranceProposal(proposal.ID)).RequireSuccess()
		s.submitAdvisorForm(proposal, "insurance.issue", apitest.Fields{"policyNumber": "AP-" + testCase.insuranceType}).RequireRedirect()

		actual := s.getOverview().Policies[0]
		assert.Equal(t, testCase.expectedTitle, actual.Title)
		assert.Equal(t, "AP-"+testCase.insuranceType, actual.Policy.Number)
	}
}

func TestSubmittedProposalHasNoPremium(t *testing.T) {
	response := startScenario(t).submitProposal("crop", cropFields)

	assert.Contains(t, string(response.Body), `"premiumCents":null`)
}

func TestSubmissionRequiresTheFieldsOfItsType(t *testing.T) {
	s := startScenario(t)

	for insuranceType, expected := range map[string][]string{
		"crop":      {"fields.crop", "fields.hectares", "fields.municipalityCode"},
		"livestock": {"fields.averageValueCents", "fields.headCount"},
		"machinery": {"fields.model", "fields.valueCents", "fields.year"},
		"transport": {"fields.cargoValueCents", "fields.route"},
		"life":      {"fields.insuredAmountCents"},
	} {
		assert.Equal(t, expected, slices.Sorted(maps.Keys(s.submitProposal(insuranceType, apitest.Object{}).ErrorFields)))
	}
}

func TestSubmissionExplainsAnInvalidField(t *testing.T) {
	s := startScenario(t)

	for _, testCase := range []struct {
		insuranceType, name string
		value               any
		expected            string
	}{
		{"crop", "crop", "tobacco", "This value is not valid."},
		{"crop", "hectares", "0", "Fill in this field."},
		{"crop", "hectares", "-5", "The minimum is 0.01."},
		{"crop", "hectares", "1000000.01", "The maximum is 1,000,000."},
		{"crop", "hectares", "1.255", "Use at most 2 decimal places."},
		{"crop", "municipalityCode", "9999999", "Choose a municipality from the list."},
		{"crop", "headCount", 10, "This does not apply to this type of insurance."},
		{"livestock", "headCount", 0, "The minimum is 1."},
		{"livestock", "averageValueCents", -1, "The minimum is R$0.01."},
		{"machinery", "year", 1949, "Enter a year from 1950 to 2028."},
		{"machinery", "year", 2029, "Enter a year from 1950 to 2028."},
		{"machinery", "model", " \u200b ", "Fill in this field."},
		{"transport", "route", "\n", "Fill in this field."},
		{"life", "insuredAmountCents", 1_000_000_000_01, "The maximum is R$1,000,000,000.00."},
	} {
		response := s.submitProposal(testCase.insuranceType, apitest.Object{testCase.name: testCase.value})

		assert.Equal(t, testCase.expected, response.ErrorFields["fields."+testCase.name], "name=%s value=%v", testCase.name, testCase.value)
	}
}

func TestFieldsAreFormattedInTheReadersLanguage(t *testing.T) {
	s := startScenario(t)
	request := s.customer.BuildRequest(http.MethodPost, "/insurance/proposals", apitest.Object{"type": "crop", "fields": cropFields})
	request.Header.Set("Accept-Language", "pt-BR")

	proposal := apitest.DecodeBody[api.InsuranceProposal](s.customer.SendRequest(request))

	assert.Equal(t, []api.InsuranceFieldRow{
		{Label: "Cultura", Value: "Soja"},
		{Label: "Área plantada", Value: "1.250,5\u00a0ha"},
		{Label: "Município", Value: "São Félix do Xingu, PA"},
	}, proposal.FieldRows)
}

func TestRetriedSubmissionCreatesOneProposal(t *testing.T) {
	s := startScenario(t)
	request := s.customer.BuildRequest(http.MethodPost, "/insurance/proposals", apitest.Object{"type": "crop", "fields": cropFields})
	s.customer.SendRequest(request).RequireSuccess()

	s.customer.SendRequest(request).RequireSuccess()

	assert.Len(t, s.getOverview().Proposals, 1)
}

func TestCompanyCannotProposeLifeCover(t *testing.T) {
	s := startScenario(t)
	s.customer = s.server.CreateCustomer(apitest.WithKind(api.CustomerKindCompany))

	response := s.submitProposal("life", apitest.Object{"insuredAmountCents": 500_000_00})

	assert.Equal(t, "insurance_individuals_only", response.ErrorCode)
}

func TestCompanyIsNotOfferedLifeCover(t *testing.T) {
	s := startScenario(t)
	s.customer = s.server.CreateCustomer(apitest.WithKind(api.CustomerKindCompany))

	assert.Equal(t, []api.InsuranceType{"crop", "livestock", "machinery", "transport"}, s.getOverview().AvailableTypes)
}

func TestDraftMayBeIncomplete(t *testing.T) {
	s := startScenario(t)

	response := s.customer.Post("/insurance/proposals", apitest.Object{"type": "crop", "fields": apitest.Object{"crop": "corn"}, "isDraft": true})

	draft := apitest.DecodeBody[apitest.Object](response)
	assert.Subset(t, draft, apitest.Object{"status": "draft", "title": "Crop insurance", "fields": apitest.Object{"crop": "corn"}})
}

func TestSavingADraftReplacesItsFields(t *testing.T) {
	s := startScenario(t)
	draft := s.createCropProposal("draft")

	s.customer.SendJSON(http.MethodPut, getPath(draft), apitest.Object{"fields": apitest.Object{"crop": "corn"}, "isDraft": true}).RequireSuccess()

	assert.Equal(t, api.InsuranceFields{Crop: "corn"}, s.customer.GetInsuranceProposal(draft.ID).Fields)
}

func TestSubmittedDraftWaitsFromItsSubmission(t *testing.T) {
	s := startScenario(t)
	draft := s.createCropProposal("draft")
	s.server.SetTime("2027-01-12 09:00")

	s.customer.SendJSON(http.MethodPut, getPath(draft), apitest.Object{"fields": cropFields}).RequireSuccess()

	assert.Contains(t, s.advisor.GetPage("/insurance-proposals").Text, "Under review 0 min 12 Jan 2027, 09:00")
}

func TestIncompleteDraftCannotBeSubmitted(t *testing.T) {
	s := startScenario(t)

	response := s.customer.SendJSON(http.MethodPut, getPath(s.createCropProposal("draft")), apitest.Object{"fields": apitest.Object{"crop": "corn"}})

	assert.Equal(t, "validation_failed", response.ErrorCode)
}

func TestDeletedDraftLeavesTheOverview(t *testing.T) {
	s := startScenario(t)

	s.customer.SendJSON(http.MethodDelete, getPath(s.createCropProposal("draft")), nil).RequireSuccess()

	assert.Empty(t, s.getOverview().Proposals)
}

func TestResubmissionDiscardsTheExpiredQuote(t *testing.T) {
	s := startScenario(t)
	proposal := s.createCropProposal("quoted")
	s.server.SetTime("2027-01-19 00:00")

	actual := apitest.DecodeBody[api.InsuranceProposal](s.customer.Post(getPath(proposal)+"/resubmit", nil))

	assert.Equal(t, api.InsuranceStatusSubmitted, actual.Status)
	assert.Nil(t, actual.PremiumCents)
}

func TestValidQuoteCannotBeResubmitted(t *testing.T) {
	s := startScenario(t)

	response := s.customer.Post(getPath(s.createCropProposal("quoted"))+"/resubmit", nil)

	assert.Equal(t, "insurance_quote_still_valid", response.ErrorCode)
}
