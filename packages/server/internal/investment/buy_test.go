package investment_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/investment"
	"porteira/server/internal/notification"
)

func TestBuyDebitsWhenPlaced(t *testing.T) {
	bank := newTestBank(t, fund)

	bank.placeOrder(bank.buildBuy(1_000_00))

	assert.Equal(t, int64(199_000_00), bank.investor.GetBalanceCents())
}

func TestRepeatedBuyRequestDebitsOnce(t *testing.T) {
	bank := newTestBank(t, cdb)
	request := bank.investor.BuildConfirmedRequest(http.MethodPost, "/orders", bank.buildBuy(1_000_00))

	bank.investor.SendRequest(request).RequireSuccess()
	bank.investor.SendRequest(request).RequireSuccess()

	assert.Equal(t, int64(199_000_00), bank.investor.GetBalanceCents())
}

func TestOrderNeedsAPasskeyConfirmation(t *testing.T) {
	bank := newTestBank(t, cdb)

	assert.Equal(t, "confirmation_failed", bank.investor.Post("/orders", bank.buildBuy(1_000_00)).ErrorCode)
}

func TestInvalidOrderIsRefusedLikeItsPreview(t *testing.T) {
	bank := newTestBank(t, fund)
	testCases := []struct {
		name         string
		request      api.OrderRequest
		expectedCode string
	}{
		{"below the minimum", bank.buildBuy(99_99), "order_below_minimum"},
		{"above the balance", bank.buildBuy(200_000_01), "insufficient_balance"},
		{"no amount", bank.buildBuy(0), "order_amount_required"},
		{"buy with sellAll", api.OrderRequest{ProductID: bank.product.ID, Side: "buy", SellAll: true}, "order_amount_required"},
		{"sellAll with an amount", api.OrderRequest{ProductID: bank.product.ID, Side: "sell", SellAll: true, AmountCents: 1}, "order_amount_required"},
		{"sale with no position", bank.buildFullSale(), "position_insufficient"},
		{"unknown product", api.OrderRequest{ProductID: uuid.New(), Side: "buy", AmountCents: 100_00}, "not_found"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedCode, bank.investor.Post("/orders/preview", testCase.request).ErrorCode)
			assert.Equal(t, testCase.expectedCode, bank.sendOrder(testCase.request).ErrorCode)
		})
	}
}

func TestBuyOfExactlyTheMinimumIsAccepted(t *testing.T) {
	bank := newTestBank(t, fund)

	bank.sendOrder(bank.buildBuy(100_00)).RequireSuccess()
}

func TestClosedProductCannotBeBought(t *testing.T) {
	bank := newTestBank(t, cdb)
	bank.product.IsOpen = false
	require.NoError(t, investment.UpdateProduct(bank.DB, bank.product))

	assert.Equal(t, "product_closed", bank.sendOrder(bank.buildBuy(1_000_00)).ErrorCode)
}

func TestBlockedCustomerCannotPlaceAnOrder(t *testing.T) {
	bank := newTestBank(t, cdb, apitest.WithStatus(api.CustomerStatusBlocked))

	assert.Equal(t, "customer_blocked", bank.sendOrder(bank.buildBuy(1_000_00)).ErrorCode)
}

func TestFixedIncomeFillsAtOnce(t *testing.T) {
	bank := newTestBank(t, cdb)

	assert.Equal(t, api.OrderStatusFilled, bank.placeOrder(bank.buildBuy(1_000_00)).Status)
}

func TestOrderIgnoresAPriceFromBeforeItWasPlaced(t *testing.T) {
	bank := newTestBank(t, fund)
	bank.SetTime("2027-01-08 12:00")
	order := bank.placeOrder(bank.buildBuy(1_000_00))
	bank.SetTime("2027-01-08 18:00")

	bank.publishPriceAt(apitest.ParseTime(t, "2027-01-08 12:00"), "2.1")
	bank.runInvestmentJobs()

	assert.Equal(t, api.OrderStatusPlaced, bank.reloadOrder(order).Status)
}

func TestOrderFillsAtTheFirstPriceAfterIt(t *testing.T) {
	bank := newTestBank(t, fund)
	order := bank.placeOrder(bank.buildBuy(1_000_00))
	bank.SetTime("2027-01-11 18:00")

	bank.publishPriceAt(apitest.ParseTime(t, "2027-01-11 17:00"), "2.6")
	bank.publishPriceAt(apitest.ParseTime(t, "2027-01-08 17:00"), "2.5")
	bank.runInvestmentJobs()

	assert.Equal(t, "400", bank.reloadOrder(order).Execution.Quantity.String())
}

func TestStockBuyFillsWholeShares(t *testing.T) {
	bank := newTestBank(t, stock)

	execution := bank.fillOrder(bank.buildBuy(1_000_00), "37.40").Execution

	assert.Equal(t, "26", execution.Quantity.String())
}

func TestStockBuyRefundsTheRemainder(t *testing.T) {
	bank := newTestBank(t, stock)

	bank.fillOrder(bank.buildBuy(1_000_00), "37.40")

	assert.Equal(t, int64(27_60), bank.investor.ListTransactions()[0].AmountCents)
}

func TestBuyOfLessThanOneShareIsRejected(t *testing.T) {
	bank := newTestBank(t, stock)

	assert.Equal(t, api.OrderStatusRejected, bank.fillOrder(bank.buildBuy(37_39), "37.40").Status)
}

func TestRejectedBuyIsRefunded(t *testing.T) {
	bank := newTestBank(t, stock)

	bank.fillOrder(bank.buildBuy(37_39), "37.40")

	assert.Equal(t, initialBalanceCents, bank.investor.GetBalanceCents())
}

func TestFillNotifiesTheCustomer(t *testing.T) {
	bank := newTestBank(t, fund)

	order := bank.fillOrder(bank.buildBuy(1_000_00), "2.5")

	var actual notification.Notification
	require.NoError(t, bank.DB.Where("category = 'investments'").Take(&actual).Error)
	assert.Equal(t, "investments/orders/"+order.ID.String(), actual.Link)
}

func TestLCAPreviewGivesTheReleaseDate(t *testing.T) {
	bank := newTestBank(t, lca)

	assert.Equal(t, "2027-07-08", bank.previewOrder(bank.buildBuy(1_000_00)).Execution.ReleaseDate.String())
}
