package hedge_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

const raceRoundCount = 8

// raceOutcome holds each side's error code, which is empty for the winner, and the final state.
type raceOutcome struct {
	acceptanceCode, competitorCode string
	status                         api.HedgeStatus
	price                          string
}

// raceAcceptance runs the acceptance of a new quote at 387 concurrently with runCompetitor, which
// returns its error code.
func (h harness) raceAcceptance(runCompetitor func(request api.HedgeRequest) string) []raceOutcome {
	outcomes := make([]raceOutcome, raceRoundCount)
	for roundIndex := range outcomes {
		request := h.createQuotedRequest(cattleSale, "387")
		acceptance := h.buildAcceptance(request)
		codes := apitest.RunConcurrently(2, func(index int) string {
			if index == 0 {
				return h.customer.SendRequest(acceptance).ErrorCode
			}
			return runCompetitor(request)
		})
		request = h.reloadRequest(request)
		outcomes[roundIndex] = raceOutcome{codes[0], codes[1], request.Status, request.Quote.Price.String()}
	}
	return outcomes
}

func TestAcceptanceRacingACancellationHasOneWinner(t *testing.T) {
	h := newHarness(t)

	outcomes := h.raceAcceptance(func(request api.HedgeRequest) string {
		return h.customer.Post(getPath(request)+"/cancel", nil).ErrorCode
	})

	assert.Subset(t, []raceOutcome{
		{"", "hedge_already_accepted", api.HedgeStatusAccepted, "387"},
		{"hedge_cancelled", "", api.HedgeStatusCancelled, "387"},
	}, outcomes)
}

func TestAcceptanceRacingANewerQuoteHasOneWinner(t *testing.T) {
	h := newHarness(t)

	outcomes := h.raceAcceptance(func(request api.HedgeRequest) string { return h.submitQuote(request, "380").ErrorCode })

	assert.Subset(t, []raceOutcome{
		{"", "hedge_already_accepted", api.HedgeStatusAccepted, "387"},
		{"quote_replaced", "", api.HedgeStatusQuoted, "380"},
	}, outcomes)
}

func TestAcceptanceRacingExpiryHasOneWinner(t *testing.T) {
	h := newHarness(t)

	outcomes := h.raceAcceptance(func(request api.HedgeRequest) string {
		h.Clock.SetTime(request.Quote.ExpiresAt)
		return h.customer.Post(getPath(request)+"/requote", nil).ErrorCode
	})

	assert.Subset(t, []raceOutcome{
		{"", "hedge_already_accepted", api.HedgeStatusAccepted, "387"},
		{"quote_expired", "", api.HedgeStatusRequested, "0"},
	}, outcomes)
}

func TestQuoteIsAcceptedOnceByConcurrentRequests(t *testing.T) {
	h := newHarness(t)
	request := h.createQuotedRequest(cattleSale, "387")

	responses := apitest.RunConcurrently(6, func(int) apitest.Response { return h.acceptQuote(request) })

	assert.Equal(t, map[string]int{"ok": 1, "hedge_already_accepted": 5}, apitest.CountOutcomes(responses))
}

func TestConcurrentSettlementRunsPostOnce(t *testing.T) {
	h := newHarness(t)
	h.matureContract(h.createContract(cattleSale, "387"), "360")

	failures := apitest.RunConcurrently(6, func(int) error { return h.Hedges.SettleDueContracts(t.Context()) })

	require.NoError(t, errors.Join(failures...))
	assert.Equal(t, int64(108_000_00), h.customer.GetBalanceCents())
}
