package insurance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/notification"
	"porteira/server/internal/staff"
)

// scenario is a customer with R$1,000,000 and an advisor. The sample crop quote has a premium of
// R$94,500, is valid until 2027-01-18 and covers 2027-01-08 to 2027-07-06.
type scenario struct {
	server   *apitest.Server
	customer *apitest.Customer
	advisor  *apitest.StaffClient
}

var quoteFields = apitest.Fields{
	"insurer": "Campo Firme Seguros", "coverage": "500.000,00", "premium": "12.000,00", "deductible": "5.000,00",
	"startDate": "2027-01-08", "endDate": "2028-01-07", "validUntil": "2027-01-18", "coveredRisks": "Incêndio",
}

var cropFields = apitest.Object{"crop": "soy", "hectares": "1250.5", "municipalityCode": "1507300"}

func startScenario(t *testing.T) scenario {
	server := apitest.NewServer(t)
	return scenario{server, server.CreateCustomer(apitest.WithBalanceCents(1_000_000_00)), server.CreateStaff(staff.RoleAdvisor)}
}

func getPath(proposal api.InsuranceProposal) string {
	return "/insurance/proposals/" + proposal.ID.String()
}

func (s scenario) createCropProposal(status api.InsuranceStatus) api.InsuranceProposal {
	return s.server.CreateInsuranceProposal(s.customer, api.InsuranceTypeCrop, status)
}

func (s scenario) submitProposal(insuranceType string, fields apitest.Object) apitest.Response {
	return s.customer.Post("/insurance/proposals", apitest.Object{"type": insuranceType, "fields": fields})
}

func (s scenario) submitRenewal(policy api.InsuranceProposal) apitest.Response {
	return s.customer.Post("/insurance/proposals", apitest.Object{"type": "crop", "fields": cropFields, "renewedProposalId": policy.ID})
}

func (s scenario) buildAcceptance(proposal api.InsuranceProposal) apitest.Request {
	return s.customer.BuildConfirmedRequest(http.MethodPost, getPath(proposal)+"/accept", apitest.Object{"quoteId": proposal.Quote.ID})
}

func (s scenario) acceptQuote(proposal api.InsuranceProposal) apitest.Response {
	return s.customer.SendRequest(s.buildAcceptance(proposal))
}

func (s scenario) reportHail(policy api.InsuranceProposal, eventDate string) apitest.Response {
	return s.customer.Post(getPath(policy)+"/claims", apitest.Object{"event": "hail", "eventDate": eventDate, "description": "Granizo no talhão 3."})
}

func (s scenario) submitAdvisorForm(proposal api.InsuranceProposal, action string, fields apitest.Fields) apitest.PageResponse {
	return s.advisor.SubmitForm("/insurance-proposals/"+proposal.ID.String(), action, fields)
}

func (s scenario) declineProposal(proposal api.InsuranceProposal) apitest.PageResponse {
	return s.submitAdvisorForm(proposal, "insurance.decline", apitest.Fields{"reason": "Fora do zoneamento."})
}

func (s scenario) getOverview() api.InsuranceOverview {
	return apitest.DecodeBody[api.InsuranceOverview](s.customer.Get("/insurance"))
}

func (s scenario) listActionItems() []api.ActionItem {
	return apitest.DecodeBody[api.Home](s.customer.Get("/home")).ActionItems
}

// getLastNotificationBody returns the English text of the customer's newest notification.
func (s scenario) getLastNotificationBody() string {
	var newest notification.Notification
	require.NoError(s.server.T, s.server.DB.Where("customer_id = ?", s.customer.ID).Order("id DESC").Take(&newest).Error)
	newest.Message.ID += ".body"
	return newest.Message.Translate(s.server.T.Context())
}
