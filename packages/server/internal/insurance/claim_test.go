package insurance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

func (s scenario) forwardClaim(claim api.InsuranceClaim) apitest.PageResponse {
	return s.advisor.SubmitForm("/insurance-claims/"+claim.ID.String(), "insurance.forward_claim", apitest.Fields{"insurerReference": "SIN-77"})
}

func TestClaimNoticeReturnsAProtocolNumber(t *testing.T) {
	s := startScenario(t)

	claim := apitest.DecodeBody[api.InsuranceClaim](s.reportHail(s.createCropProposal("issued"), "2027-01-08"))

	assert.Equal(t, "2027-000001", claim.ProtocolNumber)
}

func TestRetriedClaimNoticeIsRecordedOnce(t *testing.T) {
	s := startScenario(t)
	policy := s.createCropProposal("issued")
	request := s.customer.BuildRequest(http.MethodPost, getPath(policy)+"/claims", apitest.Object{"event": "fire", "eventDate": "2027-01-08", "description": "Fogo."})
	s.customer.SendRequest(request).RequireSuccess()

	s.customer.SendRequest(request).RequireSuccess()

	assert.Len(t, s.getOverview().Policies[0].Policy.Claims, 1)
}

func TestClaimNoticeExplainsAnInvalidField(t *testing.T) {
	s := startScenario(t)
	policy := s.createCropProposal("issued")
	s.server.SetTime("2027-07-20 10:00")

	for _, testCase := range []struct{ name, value, expected string }{
		{"eventDate", "2027-07-21", "This date has not come yet."},
		{"eventDate", "2027-07-07", "This policy covers events from 8 Jan 2027 to 6 Jul 2027."},
		{"eventDate", "2027-01-07", "This policy covers events from 8 Jan 2027 to 6 Jul 2027."},
		{"eventDate", "0001-01-01", "This policy covers events from 8 Jan 2027 to 6 Jul 2027."},
		{"event", "theft", "This does not apply to this type of insurance."},
		{"description", " \n ", "Fill in this field."},
	} {
		body := apitest.Object{"event": "hail", "eventDate": "2027-03-01", "description": "Granizo.", testCase.name: testCase.value}

		response := s.customer.Post(getPath(policy)+"/claims", body)

		assert.Equal(t, map[string]string{testCase.name: testCase.expected}, response.ErrorFields)
	}
}

func TestExpiredPolicyTakesANoticeOfACoveredDate(t *testing.T) {
	s := startScenario(t)
	policy := s.createCropProposal("issued")
	s.server.SetTime("2027-07-20 10:00")

	assert.Equal(t, http.StatusCreated, s.reportHail(policy, "2027-07-06").Status)
}

func TestForwardedClaimShowsTheInsurersReference(t *testing.T) {
	s := startScenario(t)
	policy := s.createCropProposal("issued")

	s.forwardClaim(apitest.DecodeBody[api.InsuranceClaim](s.reportHail(policy, "2027-01-08"))).RequireRedirect()

	assert.Equal(t, "SIN-77", s.customer.GetInsuranceProposal(policy.ID).Policy.Claims[0].InsurerReference)
}

func TestForwardingNotifiesTheCustomer(t *testing.T) {
	s := startScenario(t)
	claim := apitest.DecodeBody[api.InsuranceClaim](s.reportHail(s.createCropProposal("issued"), "2027-01-08"))

	s.forwardClaim(claim).RequireRedirect()

	assert.Equal(t, "Crop insurance: the insurer will contact you about notice 2027-000001.", s.getLastNotificationBody())
}

func TestClaimCannotBeForwardedTwice(t *testing.T) {
	s := startScenario(t)
	claim := apitest.DecodeBody[api.InsuranceClaim](s.reportHail(s.createCropProposal("issued"), "2027-01-08"))
	s.forwardClaim(claim).RequireRedirect()

	assert.Equal(t, "insurance_claim_already_forwarded", s.forwardClaim(claim).ErrorCode)
}
