package hedge_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/auth"
)

func (h harness) listOpenStatuses() (statuses []api.HedgeStatus) {
	for _, request := range apitest.DecodeBody[api.HedgeOverview](h.customer.Get("/hedge-overview")).OpenHedges {
		statuses = append(statuses, request.Status)
	}
	return statuses
}

func TestOverviewListsOnlyOpenRequests(t *testing.T) {
	h := newHarness(t)
	h.customer.Post(getPath(h.createRequest(cattleSale))+"/cancel", nil).RequireSuccess()
	h.createRequest(cattleSale)
	h.createContract(cattleSale, "387")
	h.createQuotedRequest(cattleSale, "387")
	h.Clock.AdvanceTime(time.Hour)
	h.createQuotedRequest(cattleSale, "387")

	assert.Equal(t, []api.HedgeStatus{"expired", "quoted", "requested", "accepted"}, h.listOpenStatuses())
}

func TestOverviewOmitsAnExpiredRequestAfterItsFixingDate(t *testing.T) {
	h := newHarness(t)
	h.createQuotedRequest(cattleSale, "387")

	h.SetTime("2027-05-29 10:00")

	assert.Empty(t, h.listOpenStatuses())
}

func TestOverviewOmitsAnotherCustomersRequests(t *testing.T) {
	h := newHarness(t)
	h.createQuotedRequest(cattleSale, "387")

	h.customer = h.CreateCustomer()

	assert.Empty(t, h.listOpenStatuses())
}

func TestContractShowsItsResultAtTheLatestReferencePrice(t *testing.T) {
	h := newHarness(t)
	h.publishPrice("cattle", "2027-01-06", "385")
	h.publishPrice("cattle", "2027-01-07", "380")

	contract := h.createContract(cattleSale, "387")

	assert.Equal(t, int64(28_000_00), contract.Result.AmountCents)
}

func TestContractHasNoResultWithoutAReferencePrice(t *testing.T) {
	assert.Zero(t, newHarness(t).createContract(cattleSale, "387").Result)
}

func TestHomeShowsAWaitingQuote(t *testing.T) {
	h := newHarness(t)
	request := h.createQuotedRequest(cattleSale, "387")

	home := apitest.DecodeBody[api.Home](h.customer.Get("/home"))

	assert.Equal(t, []api.ActionItem{{
		Category: "hedge", Tone: "warning", Title: "Your quote is ready", Subtitle: "Cattle · until 10:15 (Brasília time)", Link: "hedges/" + request.ID.String(),
	}}, home.ActionItems)
}

func TestHomeOmitsAnExpiredQuote(t *testing.T) {
	h := newHarness(t)
	h.createQuotedRequest(cattleSale, "387")

	h.Clock.AdvanceTime(15 * time.Minute)

	assert.Empty(t, apitest.DecodeBody[api.Home](h.customer.Get("/home")).ActionItems)
}

func TestExpectedSettlementsCoverOnlyAcceptedContracts(t *testing.T) {
	h := newHarness(t)
	h.publishPrice("cattle", "2027-01-07", "410")
	h.createQuotedRequest(cattleSale, "390")
	h.createContract(cattleSale, "387")

	settlements, err := h.Hedges.ListExpectedSettlements(t.Context(), h.customer.ID)

	require.NoError(t, err)
	require.Len(t, settlements, 1)
	assert.Equal(t, "2027-05-31", settlements[0].Maturity.String())
	assert.Equal(t, int64(-92_000_00), settlements[0].ResultCents)
}

func TestReminderIsDueOnTheBusinessDayBeforeMaturity(t *testing.T) {
	h := newHarness(t)
	h.createContract(cattleSale, "387")

	reminders, err := h.Hedges.ListReminders(t.Context(), auth.Principal{CustomerID: h.customer.ID})

	require.NoError(t, err)
	require.Len(t, reminders, 1)
	assert.Equal(t, apitest.ParseTime(t, "2027-05-28 09:00"), reminders[0].RemindAt)
}
