package hedge_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/notification"
	"porteira/server/internal/staff"
)

// The worked examples. The cattle sale and the NDF have their fixing on 2027-05-28, the swap on 2027-07-07.
var (
	cattleSale = apitest.Object{"kind": "commodity", "underlying": "cattle", "direction": "sell", "quantity": "4000", "targetMonth": "2027-05"}
	ndfSale    = apitest.Object{"kind": "ndf", "underlying": "USD", "direction": "sell", "quantity": "500000", "maturity": "2027-05-31"}
	swapSale   = apitest.Object{"kind": "swap", "underlying": "USD", "direction": "sell", "quantity": "100000", "maturity": "2027-07-08"}
)

// changeFields returns a copy of input with changes applied. A nil value removes its field.
func changeFields(input, changes apitest.Object) apitest.Object {
	changed := maps.Clone(input)
	maps.Copy(changed, changes)
	maps.DeleteFunc(changed, func(_ string, value any) bool { return value == nil })
	return changed
}

// harness is a server with the three people that a hedge involves.
type harness struct {
	*apitest.Server
	customer          *apitest.Customer
	advisor, operator *apitest.StaffClient
}

func newHarness(t *testing.T, customerOptions ...apitest.CustomerOption) harness {
	t.Helper()
	server := apitest.NewServer(t)
	return harness{server, server.CreateCustomer(customerOptions...), server.CreateStaff(staff.RoleAdvisor), server.CreateStaff(staff.RoleOperator)}
}

func getPath(request api.HedgeRequest) string {
	return "/hedges/" + request.ID.String()
}

func (h harness) reloadRequest(request api.HedgeRequest) api.HedgeRequest {
	return apitest.DecodeBody[api.HedgeRequest](h.customer.Get(getPath(request)))
}

func (h harness) createRequest(input apitest.Object) api.HedgeRequest {
	return apitest.DecodeBody[api.HedgeRequest](h.customer.Post("/hedges", input))
}

func (h harness) submitQuote(request api.HedgeRequest, price string) apitest.PageResponse {
	return h.advisor.SubmitForm(getPath(request), "hedge.quote", apitest.Fields{"price": price})
}

func (h harness) createQuotedRequest(input apitest.Object, price string) api.HedgeRequest {
	request := h.createRequest(input)
	h.submitQuote(request, price).RequireRedirect()
	return h.reloadRequest(request)
}

func (h harness) buildAcceptance(request api.HedgeRequest) apitest.Request {
	return h.customer.BuildConfirmedRequest(http.MethodPost, getAcceptancePath(request), apitest.Object{"isRiskAcknowledged": true})
}

func getAcceptancePath(request api.HedgeRequest) string {
	return "/quotes/" + request.Quote.ID.String() + "/accept"
}

func (h harness) acceptQuote(request api.HedgeRequest) apitest.Response {
	return h.customer.SendRequest(h.buildAcceptance(request))
}

func (h harness) createContract(input apitest.Object, price string) api.HedgeRequest {
	return apitest.DecodeBody[api.HedgeRequest](h.acceptQuote(h.createQuotedRequest(input, price)))
}

func (h harness) publishPrice(symbol, date, price string) {
	h.operator.SubmitForm("/reference-prices", "reference_price.publish", apitest.Fields{"symbol": symbol, "date": date, "price": price}).RequireRedirect()
}

// matureContract moves the clock to the contract's maturity and publishes its fixing.
func (h harness) matureContract(contract api.HedgeRequest, fixing string) {
	h.SetTime(contract.Maturity.String() + " 10:00")
	h.publishPrice(string(contract.Underlying), contract.FixingDate.String(), fixing)
}

func (h harness) settleContract(contract api.HedgeRequest, fixing string) api.HedgeRequest {
	h.matureContract(contract, fixing)
	h.RunJobs()
	return h.reloadRequest(contract)
}

func (h harness) getAccount() api.Account {
	return apitest.DecodeBody[api.Account](h.customer.Get("/account"))
}

func (h harness) getLastNotificationBody() string {
	var last notification.Notification
	require.NoError(h.T, h.DB.Where("customer_id = ?", h.customer.ID).Order("id DESC").Take(&last).Error)
	last.Message.ID += ".body"
	return last.Message.Translate(h.T.Context())
}
