package investment_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/investment"
	"porteira/server/internal/ledger"
)

// Each sequence costs dozens of database transactions, so these run from a few fixed seeds.
// order_pricing_test.go explores the arithmetic at length.
const sequenceCountPerProduct = 3

type tradingStep struct {
	side        api.OrderSide
	amountCents int64
	unitPrice   decimal.Decimal
	dayCount    int
}

var tradingSteps = rapid.SliceOfN(rapid.Custom(func(t *rapid.T) tradingStep {
	return tradingStep{
		side:        rapid.SampledFrom([]api.OrderSide{api.OrderSideBuy, api.OrderSideSell}).Draw(t, "side"),
		amountCents: rapid.Int64Range(100_00, 5_000_00).Draw(t, "amountCents"),
		unitPrice:   decimal.New(rapid.Int64Range(1_00000000, 150_00000000).Draw(t, "unitPrice"), -8),
		dayCount:    rapid.IntRange(0, 90).Draw(t, "dayCount"),
	}
}), 6, 10)

func runTradingStep(bank testBank, request api.OrderRequest, step tradingStep) {
	require.Contains(bank.T, []string{"", "position_insufficient", "order_below_one_share"}, bank.sendOrder(request).ErrorCode)
	if !bank.product.IsFixedIncome() {
		bank.publishPrice(bank.product.RoundPrice(step.unitPrice).String())
	}
	bank.Clock.AdvanceTime(time.Duration(step.dayCount) * 24 * time.Hour)
	bank.runInvestmentJobs()
}

// sumCashFlowCents totals what the receipts of filled orders say was paid and received.
func sumCashFlowCents(orders []api.Order) (totalCents int64) {
	for _, order := range orders {
		if order.Status == api.OrderStatusFilled && order.Side == api.OrderSideBuy {
			totalCents += order.Execution.RefundCents - order.AmountCents
		}
		totalCents += order.Execution.Proceeds.NetCents
	}
	return totalCents
}

func TestRandomTradingConservesEveryCent(t *testing.T) {
	for productIndex, product := range []investment.Product{cdb, fund, stock} {
		for sequenceIndex := range sequenceCountPerProduct {
			seed := productIndex*sequenceCountPerProduct + sequenceIndex
			t.Run(fmt.Sprintf("%s with seed %d", product.Instrument, seed), func(t *testing.T) {
				bank := newTestBank(t, product)

				for _, step := range tradingSteps.Example(seed) {
					runTradingStep(bank, api.OrderRequest{ProductID: bank.product.ID, Side: step.side, AmountCents: step.amountCents}, step)
				}
				runTradingStep(bank, bank.buildFullSale(), tradingStep{unitPrice: decimal.NewFromInt(50), dayCount: 10})

				resultCents := bank.investor.GetBalanceCents() - initialBalanceCents
				orders := apitest.DecodeBody[api.OrderPage](bank.investor.Get("/orders")).Items
				require.Equal(t, sumCashFlowCents(orders), resultCents)
				require.Zero(t, bank.getInternalBalanceCents(investment.CustodyAccount))
				require.Equal(t, -bank.getInternalBalanceCents(investment.ReturnsAccount), resultCents+bank.getInternalBalanceCents(ledger.TaxWithheld))
			})
		}
	}
}
