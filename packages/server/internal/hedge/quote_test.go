package hedge_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

func TestQuoteLastsFifteenMinutesByDefault(t *testing.T) {
	request := newHarness(t).createQuotedRequest(cattleSale, "387")

	assert.Equal(t, apitest.ParseTime(t, "2027-01-08 10:15"), request.Quote.ExpiresAt)
}

func TestQuoteNotifiesTheCustomer(t *testing.T) {
	h := newHarness(t)

	h.createQuotedRequest(cattleSale, "387")

	assert.Equal(t, "Sale of 4,000 arrobas of cattle. Valid until 8 Jan 2027, 10:15 (Brasília time).", h.getLastNotificationBody())
}

func TestQuoteShowsTheResultOfEachScenario(t *testing.T) {
	request := newHarness(t).createQuotedRequest(changeFields(cattleSale, apitest.Object{"quantity": "3300"}), "330")

	actual := map[string]int64{}
	for _, scenario := range request.Quote.Scenarios {
		actual[scenario.MarketPrice.String()] = scenario.ResultCents
	}
	assert.Equal(t, map[string]int64{"264": 217_800_00, "297": 108_900_00, "363": -108_900_00, "396": -217_800_00}, actual)
}

func TestSwapCountsTheBusinessDaysToMaturity(t *testing.T) {
	h := newHarness(t)
	h.publishPrice("USD", "2027-01-07", "5.2000")

	assert.Equal(t, 124, h.createQuotedRequest(swapSale, "8").Quote.BusinessDayCount)
}

func TestSwapAtZeroPercentLocksTheInitialPTAX(t *testing.T) {
	h := newHarness(t)
	h.publishPrice("USD", "2027-01-07", "5.2000")

	assert.Equal(t, "5.2", h.createQuotedRequest(swapSale, "0").Quote.LockedPrice.String())
}

func TestSwapIsNotQuotedFromAnOlderPTAX(t *testing.T) {
	h := newHarness(t)
	h.publishPrice("USD", "2027-01-06", "5.2000")

	assert.Equal(t, "swap_initial_ptax_missing", h.submitQuote(h.createRequest(swapSale), "8").ErrorCode)
}

func TestRequestIsNotQuotedOnItsFixingDate(t *testing.T) {
	h := newHarness(t)
	request := h.createRequest(cattleSale)
	h.SetTime("2027-05-28 00:00")

	assert.Equal(t, "hedge_fixing_date_reached", h.submitQuote(request, "387").ErrorCode)
}

func TestQuoteIsAcceptedJustBeforeItExpires(t *testing.T) {
	h := newHarness(t)
	request := h.createQuotedRequest(cattleSale, "387")
	h.Clock.AdvanceTime(15*time.Minute - time.Microsecond)

	contract := apitest.DecodeBody[api.HedgeRequest](h.acceptQuote(request))

	assert.Equal(t, api.HedgeStatusAccepted, contract.Status)
}

func TestQuoteIsRefusedAtItsExpiryTime(t *testing.T) {
	h := newHarness(t)
	request := h.createQuotedRequest(cattleSale, "387")
	h.Clock.AdvanceTime(15 * time.Minute)

	response := h.acceptQuote(request)

	assert.Equal(t, "quote_expired", response.ErrorCode)
	assert.Equal(t, "Quote expired", response.ErrorMessage)
}

func TestRequestExpiresWithoutAJob(t *testing.T) {
	h := newHarness(t)
	request := h.createQuotedRequest(cattleSale, "387")

	h.Clock.AdvanceTime(15 * time.Minute)

	assert.Equal(t, api.HedgeStatusExpired, h.reloadRequest(request).Status)
}

func TestAcceptanceNeedsTheRiskAcknowledgement(t *testing.T) {
	h := newHarness(t)

	response := h.customer.PostConfirmed(getAcceptancePath(h.createQuotedRequest(cattleSale, "387")), apitest.Object{})

	assert.Equal(t, "hedge_risk_not_acknowledged", response.ErrorCode)
}

func TestAcceptanceNeedsThePasskey(t *testing.T) {
	h := newHarness(t)

	response := h.customer.Post(getAcceptancePath(h.createQuotedRequest(cattleSale, "387")), apitest.Object{"isRiskAcknowledged": true})

	assert.Equal(t, "confirmation_failed", response.ErrorCode)
}

func TestReplacedQuoteCannotBeAccepted(t *testing.T) {
	h := newHarness(t)
	request := h.createQuotedRequest(cattleSale, "387")
	h.submitQuote(request, "380").RequireRedirect()

	assert.Equal(t, "quote_replaced", h.acceptQuote(request).ErrorCode)
}

func TestExpiredRequestReturnsToTheQueueWithoutItsQuote(t *testing.T) {
	h := newHarness(t)
	request := h.createQuotedRequest(cattleSale, "387")
	h.Clock.AdvanceTime(time.Hour)

	requeued := apitest.DecodeBody[api.HedgeRequest](h.customer.Post(getPath(request)+"/requote", nil))

	assert.Equal(t, api.HedgeStatusRequested, requeued.Status)
	assert.Zero(t, requeued.Quote)
}

func TestRequestWithAValidQuoteIsNotRequoted(t *testing.T) {
	h := newHarness(t)
	request := h.createQuotedRequest(cattleSale, "387")

	assert.Equal(t, "hedge_not_expired", h.customer.Post(getPath(request)+"/requote", nil).ErrorCode)
}
