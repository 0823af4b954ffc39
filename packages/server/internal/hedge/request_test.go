package hedge_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

var herdSale = changeFields(cattleSale, apitest.Object{"quantity": nil, "productionSize": "300", "productionYield": "18.5", "sharePct": "60"})

func TestNewRequestWaitsForAQuote(t *testing.T) {
	request := newHarness(t).createRequest(cattleSale)

	assert.Equal(t, api.HedgeStatusRequested, request.Status)
}

func TestTargetMonthMaturesOnItsLastBusinessDay(t *testing.T) {
	request := newHarness(t).createRequest(changeFields(cattleSale, apitest.Object{"targetMonth": "2027-07"}))

	assert.Equal(t, "2027-07-30", request.Maturity.String())
}

func TestFixingDateSkipsCarnival(t *testing.T) {
	request := newHarness(t).createRequest(changeFields(ndfSale, apitest.Object{"maturity": "2027-02-10"}))

	assert.Equal(t, "2027-02-05", request.FixingDate.String())
}

func TestQuantityIsTheProtectedShareOfProduction(t *testing.T) {
	h := newHarness(t)
	cropSale := changeFields(herdSale, apitest.Object{"underlying": "soy", "productionSize": "120.5", "productionYield": "61.3", "sharePct": "50"})

	for expected, input := range map[string]apitest.Object{"3330 arroba": herdSale, "3693.33 bag": cropSale} {
		request := h.createRequest(input)

		assert.Equal(t, expected, request.Quantity.String()+" "+string(request.Unit))
	}
}

func TestInvalidTermsAreRefusedUnderTheirField(t *testing.T) {
	h := newHarness(t)
	for _, testCase := range []struct {
		input        apitest.Object
		field        string
		value        any
		expectedCode string
	}{
		{cattleSale, "underlying", "USD", "hedge_underlying_mismatch"},
		{ndfSale, "underlying", "soy", "hedge_underlying_mismatch"},
		{cattleSale, "unit", "bag", "hedge_unit_mismatch"},
		{cattleSale, "quantity", nil, "hedge_quantity_invalid"},
		{cattleSale, "quantity", "0", "hedge_quantity_invalid"},
		{cattleSale, "quantity", "-1", "hedge_quantity_invalid"},
		{cattleSale, "quantity", "1.005", "hedge_quantity_invalid"},
		{cattleSale, "quantity", "999999999999999", "hedge_quantity_invalid"},
		{cattleSale, "quantity", "1e9", "validation_failed"},
		{herdSale, "quantity", "4000", "hedge_quantity_ambiguous"},
		{herdSale, "productionSize", "100000000", "hedge_quantity_invalid"},
		{herdSale, "productionYield", nil, "hedge_quantity_invalid"},
		{herdSale, "sharePct", "0", "hedge_share_out_of_range"},
		{herdSale, "sharePct", "100.01", "hedge_share_out_of_range"},
		{cattleSale, "targetMonth", "2027-13", "hedge_maturity_invalid"},
		{cattleSale, "targetMonth", "2026-12", "hedge_maturity_out_of_range"},
		{cattleSale, "targetMonth", "2029-02", "hedge_maturity_out_of_range"},
		{ndfSale, "targetMonth", "2027-05", "hedge_maturity_invalid"},
		{ndfSale, "maturity", nil, "hedge_maturity_out_of_range"},
		{ndfSale, "maturity", "2027-01-11", "hedge_maturity_out_of_range"},
		{ndfSale, "maturity", "2027-04-21", "hedge_maturity_not_business_day"},
	} {
		response := h.customer.Post("/hedges", changeFields(testCase.input, apitest.Object{testCase.field: testCase.value}))

		assert.Equal(t, testCase.expectedCode, response.ErrorCode, "%s=%v", testCase.field, testCase.value)
		assert.Contains(t, response.ErrorFields, testCase.field, "%s=%v", testCase.field, testCase.value)
	}
}

func TestTargetMonthsOmitAMonthWhoseFixingIsToday(t *testing.T) {
	h := newHarness(t)
	h.SetTime("2027-01-28 10:00")

	maturities := apitest.DecodeBody[api.HedgeMaturities](h.customer.Get("/hedge-maturities"))

	assert.Equal(t, "2027-02", maturities.TargetMonths[0].Month)
}

func TestPreviewValuesTheQuantityAtTheReferencePrice(t *testing.T) {
	h := newHarness(t)
	h.publishPrice("cattle", "2027-01-07", "322.50")

	preview := apitest.DecodeBody[api.HedgePreview](h.customer.Post("/hedges/preview", cattleSale))

	assert.Equal(t, int64(1_290_000_00), preview.ReferenceValueCents)
}

func TestRequestWorthMoreThanTheAmountLimitIsRefused(t *testing.T) {
	h := newHarness(t)
	h.publishPrice("cattle", "2027-01-07", "322.50")

	response := h.customer.Post("/hedges", changeFields(cattleSale, apitest.Object{"quantity": "4000000"}))

	assert.Equal(t, "hedge_value_too_large", response.ErrorCode)
}

func TestRetryWithTheSameKeyCreatesOneRequest(t *testing.T) {
	h := newHarness(t)
	request := h.customer.BuildRequest(http.MethodPost, "/hedges", cattleSale)

	h.customer.SendRequest(request).RequireSuccess()
	h.customer.SendRequest(request).RequireSuccess()

	assert.Len(t, apitest.DecodeBody[api.HedgePage](h.customer.Get("/hedges")).Items, 1)
}

func TestConcurrentRequestsNeverExceedTheWaitingLimit(t *testing.T) {
	h := newHarness(t)

	responses := apitest.RunConcurrently(14, func(int) apitest.Response { return h.customer.Post("/hedges", cattleSale) })

	assert.Equal(t, map[string]int{"ok": 10, "hedge_request_limit": 4}, apitest.CountOutcomes(responses))
}

func TestBlockedCustomerCannotRequestAHedge(t *testing.T) {
	h := newHarness(t, apitest.WithStatus(api.CustomerStatusBlocked))

	assert.Equal(t, "customer_blocked", h.customer.Post("/hedges", cattleSale).ErrorCode)
}

func TestCustomerCancelsAQuotedRequest(t *testing.T) {
	h := newHarness(t)
	request := h.createQuotedRequest(cattleSale, "387")

	cancelled := apitest.DecodeBody[api.HedgeRequest](h.customer.Post(getPath(request)+"/cancel", nil))

	assert.Equal(t, api.HedgeStatusCancelled, cancelled.Status)
}

func TestContractCannotBeCancelled(t *testing.T) {
	h := newHarness(t)
	contract := h.createContract(cattleSale, "387")

	assert.Equal(t, "hedge_already_accepted", h.customer.Post(getPath(contract)+"/cancel", nil).ErrorCode)
}

func TestDeclinedRequestIsCancelledWithTheReason(t *testing.T) {
	h := newHarness(t)
	request := h.createRequest(cattleSale)

	h.advisor.SubmitForm(getPath(request), "hedge.decline", apitest.Fields{"reason": "Larger than your herd."}).RequireRedirect()

	declined := h.reloadRequest(request)
	assert.Equal(t, api.HedgeStatusCancelled, declined.Status)
	assert.Equal(t, "Larger than your herd.", declined.DeclineReason)
}

func TestDeclineNotifiesTheCustomer(t *testing.T) {
	h := newHarness(t)

	h.advisor.SubmitForm(getPath(h.createRequest(ndfSale)), "hedge.decline", apitest.Fields{"reason": "No export contract."}).RequireRedirect()

	assert.Equal(t, "Sale of 500,000 dollars. Reason: No export contract.", h.getLastNotificationBody())
}

func TestAnotherCustomersRequestIsNotFound(t *testing.T) {
	h := newHarness(t)
	request := h.createQuotedRequest(cattleSale, "387")
	otherCustomer := h.CreateCustomer()

	responses := []apitest.Response{
		otherCustomer.Get(getPath(request)),
		otherCustomer.Post(getPath(request)+"/cancel", nil),
		otherCustomer.Post(getPath(request)+"/requote", nil),
		otherCustomer.PostConfirmed(getAcceptancePath(request), apitest.Object{"isRiskAcknowledged": true}),
	}

	assert.Equal(t, map[string]int{"not_found": 4}, apitest.CountOutcomes(responses))
}
