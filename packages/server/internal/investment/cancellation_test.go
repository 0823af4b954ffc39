package investment_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
)

func TestCancelledBuyIsRefunded(t *testing.T) {
	bank := newTestBank(t, fund)
	order := bank.placeOrder(bank.buildBuy(1_000_00))
	bank.SetTime("2027-01-08 23:59")

	bank.cancelOrder(order).RequireSuccess()

	assert.Equal(t, initialBalanceCents, bank.investor.GetBalanceCents())
}

func TestCancelledSaleReleasesItsQuantity(t *testing.T) {
	bank := newTestBank(t, fund)
	bank.fillOrder(bank.buildBuy(1_000_00), "2")

	bank.cancelOrder(bank.placeOrder(bank.buildFullSale())).RequireSuccess()

	assert.Equal(t, int64(1_000_00), bank.getPosition().AvailableCents)
}

func TestCancelledOrderNeverFills(t *testing.T) {
	bank := newTestBank(t, fund)
	order := bank.placeOrder(bank.buildBuy(1_000_00))
	bank.cancelOrder(order).RequireSuccess()

	bank.publishPrice("2")
	bank.runInvestmentJobs()

	assert.Equal(t, api.OrderStatusCancelled, bank.reloadOrder(order).Status)
}

func TestOrderCannotBeCancelledTwice(t *testing.T) {
	bank := newTestBank(t, fund)
	order := bank.placeOrder(bank.buildBuy(1_000_00))
	bank.cancelOrder(order).RequireSuccess()

	assert.Equal(t, "order_not_cancellable", bank.cancelOrder(order).ErrorCode)
}

func TestOrderCannotBeCancelledTheNextDay(t *testing.T) {
	bank := newTestBank(t, fund)
	order := bank.placeOrder(bank.buildBuy(1_000_00))
	bank.SetTime("2027-01-09 00:00")

	assert.Equal(t, "order_not_cancellable", bank.cancelOrder(order).ErrorCode)
}

func TestOrderCannotBeCancelledOnceItsPriceIsPublished(t *testing.T) {
	bank := newTestBank(t, fund)
	order := bank.placeOrder(bank.buildBuy(1_000_00))
	bank.publishPrice("2.2")

	assert.Equal(t, "order_not_cancellable", bank.cancelOrder(order).ErrorCode)
}

func TestFilledOrderCannotBeCancelled(t *testing.T) {
	bank := newTestBank(t, cdb)

	assert.Equal(t, "order_not_cancellable", bank.cancelOrder(bank.placeOrder(bank.buildBuy(1_000_00))).ErrorCode)
}

func TestAnotherCustomerCannotCancelAnOrder(t *testing.T) {
	bank := newTestBank(t, fund)
	order := bank.placeOrder(bank.buildBuy(1_000_00))

	assert.Equal(t, "not_found", bank.withInvestor().cancelOrder(order).ErrorCode)
}
