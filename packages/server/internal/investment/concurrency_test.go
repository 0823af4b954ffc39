package investment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

func TestConcurrentSalesNeverExceedThePosition(t *testing.T) {
	bank := newTestBank(t, cdb)
	bank.placeOrder(bank.buildBuy(1_000_00))

	responses := apitest.RunConcurrently(20, func(int) apitest.Response { return bank.sendOrder(bank.buildSale(300_00)) })

	assert.Equal(t, map[string]int{"ok": 3, "position_insufficient": 17}, apitest.CountOutcomes(responses))
}

func TestConcurrentSalesNeverReserveMoreThanThePosition(t *testing.T) {
	bank := newTestBank(t, fund)
	bank.fillOrder(bank.buildBuy(1_000_00), "2")

	responses := apitest.RunConcurrently(20, func(int) apitest.Response { return bank.sendOrder(bank.buildSale(300_00)) })

	assert.Equal(t, map[string]int{"ok": 3, "position_insufficient": 17}, apitest.CountOutcomes(responses))
}

func TestConcurrentFirstBuysShareOnePosition(t *testing.T) {
	bank := newTestBank(t, cdb)

	apitest.RunConcurrently(10, func(int) apitest.Response { return bank.sendOrder(bank.buildBuy(100_00)) })

	assert.Len(t, bank.getPosition().Lots, 10)
}

func TestConcurrentJobsCreditASaleOnce(t *testing.T) {
	bank, _ := sellStockOnFriday(t)
	bank.SetTime("2027-01-12 10:00")

	apitest.RunConcurrently(6, func(int) bool {
		bank.runInvestmentJobs()
		return true
	})

	assert.Equal(t, int64(1_100_00), bank.investor.GetBalanceCents())
}

func TestCancellationRacingAFillHasOneOutcome(t *testing.T) {
	type outcome struct {
		cancellationCode string
		status           api.OrderStatus
		balanceCents     int64
		positionCount    int
	}
	expectedOutcomes := []outcome{{"", "cancelled", 1_000_00, 0}, {"order_not_cancellable", "filled", 0, 1}}
	fundBank := newTestBank(t, fund)

	for range 15 {
		bank := fundBank.withInvestor(apitest.WithBalanceCents(1_000_00))
		order := bank.placeOrder(bank.buildBuy(1_000_00))
		cancellation := bank.investor.BuildConfirmedRequest(http.MethodPost, "/orders/"+order.ID.String()+"/cancel", nil)

		errorCodes := apitest.RunConcurrently(2, func(index int) string {
			if index == 0 {
				return bank.investor.SendRequest(cancellation).ErrorCode
			}
			bank.publishPrice("2")
			bank.runInvestmentJobs()
			return ""
		})

		actual := outcome{errorCodes[0], bank.reloadOrder(order).Status, bank.investor.GetBalanceCents(), len(bank.getPortfolio().Positions)}
		assert.Contains(t, expectedOutcomes, actual)
	}
}
