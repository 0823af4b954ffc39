package investment

import (
	"slices"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"porteira/server/internal/api"
)

// tradingModel applies the pricing functions to a position in memory.
type tradingModel struct {
	position                             Position
	paidCents, grossCents, soldCostCents int64
}

func (m *tradingModel) applyBuy(amountCents int64) {
	order := Order{Product: m.position.Product, AmountCents: amountCents}
	priceBuy(&order, m.position.Product.UnitPrice)
	m.paidCents += amountCents - order.RefundCents
	if order.Quantity.IsPositive() {
		m.position.Lots = append(m.position.Lots, Lot{Quantity: order.Quantity, CostCents: order.CostCents})
	}
}

// applySale fixes the quantity at the current price and fills at fillPrice, which becomes the current one.
func (m *tradingModel) applySale(request api.OrderRequest, fillPrice decimal.Decimal) {
	var holding availability
	for _, lot := range m.position.Lots {
		holding.availableQuantity = holding.availableQuantity.Add(lot.Quantity)
	}
	quantity, refusal := calculateSaleQuantity(request, m.position.Product, holding)
	m.position.Product.UnitPrice = fillPrice
	if refusal != nil {
		return
	}
	order := Order{Quantity: quantity}
	copy(m.position.Lots, priceSale(&order, m.position, Price{UnitPrice: fillPrice}))
	m.position.Lots = slices.DeleteFunc(m.position.Lots, func(lot Lot) bool { return lot.Quantity.IsZero() })
	m.grossCents += order.AmountCents
	m.soldCostCents += order.CostCents
}

// tradeRandomly buys and sells, and then sells everything. Each sale moves the price by one of priceFactors.
func tradeRandomly(t *rapid.T, priceFactors ...string) tradingModel {
	product := Product{Instrument: rapid.SampledFrom([]api.InvestmentInstrument{"fund", "stock"}).Draw(t, "instrument")}
	product.UnitPrice = product.RoundPrice(decimal.New(rapid.Int64Range(1e6, 1e13).Draw(t, "unitPrice"), -8))
	model := tradingModel{position: Position{Product: product}}
	amountsCents := rapid.Int64Range(1, 1_000_000_00)
	t.Repeat(map[string]func(*rapid.T){
		"buy": func(t *rapid.T) { model.applyBuy(amountsCents.Draw(t, "amountCents")) },
		"sell": func(t *rapid.T) {
			factor := decimal.RequireFromString(rapid.SampledFrom(priceFactors).Draw(t, "priceFactor"))
			fillPrice := decimal.Min(maxUnitPrice, decimal.Max(minUnitPrice, product.RoundPrice(model.position.Product.UnitPrice.Mul(factor))))
			model.applySale(api.OrderRequest{AmountCents: amountsCents.Draw(t, "amountCents")}, fillPrice)
		},
	})
	model.applySale(api.OrderRequest{SellAll: true}, model.position.Product.UnitPrice)
	return model
}

func TestRoundingAloneNeverYieldsAProfit(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		model := tradeRandomly(t, "1")

		assert.LessOrEqual(t, model.grossCents, model.paidCents)
	})
}

func TestFallingPricesNeverYieldAProfit(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		model := tradeRandomly(t, "1", "0.9999999", "0.999", "0.5")

		assert.LessOrEqual(t, model.grossCents, model.paidCents)
	})
}

func TestSalesReleaseEveryCentOfCost(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		model := tradeRandomly(t, "0.7", "0.999", "1", "1.003", "1.5")

		assert.Equal(t, model.paidCents, model.soldCostCents)
	})
}

func TestTaxesOnAGainOfOneThousandReais(t *testing.T) {
	testCases := []struct {
		heldDayCount                             int
		expectedIOFCents, expectedIncomeTaxCents int64
	}{
		{0, 1_000_00, 0},
		{1, 960_00, 9_00},
		{29, 30_00, 218_25},
		{30, 0, 225_00},
		{180, 0, 225_00},
		{181, 0, 200_00},
		{360, 0, 200_00},
		{361, 0, 175_00},
		{720, 0, 175_00},
		{721, 0, 150_00},
	}
	for _, testCase := range testCases {
		iofCents, incomeTaxCents := calculateTaxes(1_000_00, testCase.heldDayCount)

		assert.Equal(t, testCase.expectedIOFCents, iofCents, "heldDayCount=%d", testCase.heldDayCount)
		assert.Equal(t, testCase.expectedIncomeTaxCents, incomeTaxCents, "heldDayCount=%d", testCase.heldDayCount)
	}
}

func TestLossIsNotTaxed(t *testing.T) {
	iofCents, incomeTaxCents := calculateTaxes(-1_000_00, 10)

	assert.Zero(t, iofCents+incomeTaxCents)
}
