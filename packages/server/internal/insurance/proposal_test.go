package insurance_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/calendar"
	"porteira/server/internal/insurance"
)

var allStatuses = []api.InsuranceStatus{"draft", "submitted", "quoted", "accepted", "issued", "declined"}

type operation struct {
	name            string
	allowedStatuses []api.InsuranceStatus
	send            func(s scenario, proposal api.InsuranceProposal) apitest.Response
}

var customerOperations = []operation{
	{"update", []api.InsuranceStatus{"draft"}, func(s scenario, proposal api.InsuranceProposal) apitest.Response {
		return s.customer.SendJSON(http.MethodPut, getPath(proposal), apitest.Object{"fields": cropFields})
	}},
	{"delete", []api.InsuranceStatus{"draft"}, func(s scenario, proposal api.InsuranceProposal) apitest.Response {
		return s.customer.SendJSON(http.MethodDelete, getPath(proposal), nil)
	}},
	{"withdraw", []api.InsuranceStatus{"submitted", "quoted"}, func(s scenario, proposal api.InsuranceProposal) apitest.Response {
		return s.customer.Post(getPath(proposal)+"/withdraw", nil)
	}},
	{"resubmit", []api.InsuranceStatus{"quoted"}, func(s scenario, proposal api.InsuranceProposal) apitest.Response {
		return s.customer.Post(getPath(proposal)+"/resubmit", nil)
	}},
	{"accept", []api.InsuranceStatus{"quoted"}, scenario.acceptQuote},
	{"claim", []api.InsuranceStatus{"issued"}, func(s scenario, proposal api.InsuranceProposal) apitest.Response {
		return s.reportHail(proposal, "2027-01-08")
	}},
}

var advisorOperations = []operation{
	{"quote", []api.InsuranceStatus{"submitted", "quoted"}, func(s scenario, proposal api.InsuranceProposal) apitest.Response {
		return s.submitAdvisorForm(proposal, "insurance.quote", quoteFields).Response
	}},
	{"decline", []api.InsuranceStatus{"submitted", "quoted", "accepted"}, func(s scenario, proposal api.InsuranceProposal) apitest.Response {
		return s.declineProposal(proposal).Response
	}},
	{"issue", []api.InsuranceStatus{"accepted"}, func(s scenario, proposal api.InsuranceProposal) apitest.Response {
		return s.submitAdvisorForm(proposal, "insurance.issue", apitest.Fields{"policyNumber": "AP-1"}).Response
	}},
}

func TestIllegalStatusChangesAreRefused(t *testing.T) {
	s := startScenario(t)

	for _, status := range allStatuses {
		proposal := s.createCropProposal(status)
		for _, operation := range slices.Concat(customerOperations, advisorOperations) {
			if slices.Contains(operation.allowedStatuses, status) {
				continue
			}

			response := operation.send(s, proposal)

			// Staff cannot see a draft, so their refusal is not_found.
			assert.Contains(t, []string{"insurance_status_conflict", "not_found"}, response.ErrorCode, "operation=%s status=%s", operation.name, status)
		}
		assert.Equal(t, proposal, s.customer.GetInsuranceProposal(proposal.ID))
	}
}

func TestAnotherCustomerCannotChangeAProposal(t *testing.T) {
	owner := startScenario(t)
	other := owner
	other.customer = owner.server.CreateCustomer(apitest.WithBalanceCents(1_000_000_00))

	for _, operation := range customerOperations {
		response := operation.send(other, owner.createCropProposal(operation.allowedStatuses[0]))

		assert.Equal(t, "not_found", response.ErrorCode, "operation=%s", operation.name)
	}
}

func TestAnotherCustomerCannotReadAProposal(t *testing.T) {
	s := startScenario(t)

	response := s.server.CreateCustomer().Get(getPath(s.createCropProposal("issued")))

	assert.Equal(t, "not_found", response.ErrorCode)
}

func TestListsOmitOtherCustomersProposals(t *testing.T) {
	s := startScenario(t)
	s.createCropProposal("quoted")
	s.createCropProposal("issued")
	otherCustomer := s.server.CreateCustomer()

	for _, path := range []string{"/insurance", "/insurance/proposals", "/home"} {
		assert.NotContains(t, string(otherCustomer.Get(path).Body), "Soybeans", "path=%s", path)
	}
}

func TestAdvisorDecisionsNotifyTheCustomer(t *testing.T) {
	s := startScenario(t)

	for _, testCase := range []struct {
		status   api.InsuranceStatus
		action   string
		fields   apitest.Fields
		expected string
	}{
		{"submitted", "insurance.quote", quoteFields, "Crop insurance: you can accept it until 18 Jan 2027."},
		{"submitted", "insurance.decline", apitest.Fields{"reason": "Não."}, "Crop insurance: open the proposal to see the reason."},
		{"accepted", "insurance.issue", apitest.Fields{"policyNumber": "AP-1"}, "Crop insurance: policy AP-1 is ready."},
		{"accepted", "insurance.decline", apitest.Fields{"reason": "Não."}, "Crop insurance: the policy was not issued, and the premium is back in your account."},
	} {
		s.submitAdvisorForm(s.createCropProposal(testCase.status), testCase.action, testCase.fields).RequireRedirect()

		assert.Equal(t, testCase.expected, s.getLastNotificationBody())
	}
}

func TestOverviewDropsADeclinedProposalAfterSevenDays(t *testing.T) {
	s := startScenario(t)
	s.createCropProposal("declined")

	for currentTime, expectedCount := range map[string]int{"2027-01-15 23:59": 1, "2027-01-16 00:00": 0} {
		s.server.SetTime(currentTime)

		assert.Len(t, s.getOverview().Proposals, expectedCount, "currentTime=%s", currentTime)
	}
}

func TestHistoryKeepsClosedProposalsNewestFirst(t *testing.T) {
	s := startScenario(t)
	s.createCropProposal("declined")
	s.createCropProposal("issued")
	s.server.SetTime("2029-01-08 10:00")

	items := apitest.DecodeBody[api.InsuranceProposalPage](s.customer.Get("/insurance/proposals")).Items

	assert.Equal(t, []api.InsuranceStatus{"issued", "declined"}, []api.InsuranceStatus{items[0].Status, items[1].Status})
}

func TestListOpenProposalsReturnsThoseInProgress(t *testing.T) {
	s := startScenario(t)
	for _, status := range allStatuses {
		s.createCropProposal(status)
	}

	proposals, err := insurance.ListOpenProposals(s.server.DB, s.customer.ID)

	require.NoError(t, err)
	var labelIDs []string
	for _, proposal := range proposals {
		labelIDs = append(labelIDs, proposal.GetStatusLabelID(calendar.NewDate(2027, 1, 19)))
	}
	assert.Equal(t, []string{"insurance.status.accepted", "insurance.status.quote_expired", "insurance.status.submitted"}, labelIDs)
}

func TestOverviewGivesAnUnquotedProposalNoPremium(t *testing.T) {
	s := startScenario(t)
	s.createCropProposal("submitted")
	s.createCropProposal("quoted")

	assert.Nil(t, s.getOverview().Proposals[1].PremiumCents)
}
