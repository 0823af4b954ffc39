package investment_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/calendar"
	"porteira/server/internal/investment"
	"porteira/server/internal/ledger"
)

func TestRedemptionOfOneHundredThousandReais(t *testing.T) {
	type redemption struct{ gainCents, iofCents, incomeTaxCents, netCents int64 }
	testCases := []struct {
		name     string
		product  investment.Product
		kind     api.CustomerKind
		saleTime string
		expected redemption
	}{
		{"CDB after 10 days", cdb, "individual", "2027-01-18 10:00", redemption{305_12, 201_38, 23_34, 100_080_40}},
		{"CDB after 180 days", cdb, "individual", "2027-07-07 10:00", redemption{6_444_48, 0, 1_450_01, 104_994_47}},
		{"CDB after 181 days", cdb, "individual", "2027-07-08 10:00", redemption{6_498_54, 0, 1_299_71, 105_198_83}},
		{"LCA of an individual", lca, "individual", "2027-07-08 10:00", redemption{5_963_60, 0, 0, 105_963_60}},
		{"LCA of a company", lca, "company", "2027-07-08 10:00", redemption{5_963_60, 0, 1_192_72, 104_770_88}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			bank := newTestBank(t, testCase.product, apitest.WithKind(testCase.kind), apitest.WithBalanceCents(100_000_00))
			bank.placeOrder(bank.buildBuy(100_000_00))
			bank.SetTime(testCase.saleTime)

			sale := bank.placeOrder(bank.buildFullSale())

			proceeds := sale.Execution.Proceeds
			actual := redemption{sale.AmountCents - 100_000_00, proceeds.IofCents, proceeds.IncomeTaxCents, bank.investor.GetBalanceCents()}
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestSalePreviewShowsTheProceeds(t *testing.T) {
	bank := newTestBank(t, cdb)
	bank.placeOrder(bank.buildBuy(100_000_00))
	bank.SetTime("2027-01-18 10:00")

	preview := bank.previewOrder(bank.buildFullSale())

	expected := api.OrderProceeds{IofCents: 201_38, IncomeTaxCents: 23_34, NetCents: 100_080_40, PaymentDate: calendar.NewDate(2027, 1, 18)}
	assert.Equal(t, expected, preview.Execution.Proceeds)
}

func TestWithheldTaxIsPostedToTheTaxAccount(t *testing.T) {
	bank := newTestBank(t, cdb)
	bank.placeOrder(bank.buildBuy(100_000_00))
	bank.SetTime("2027-01-18 10:00")

	bank.placeOrder(bank.buildFullSale())

	assert.Equal(t, int64(224_72), bank.getInternalBalanceCents(ledger.TaxWithheld))
}

func TestSaleTakesTheOldestLotFirst(t *testing.T) {
	bank := newTestBank(t, fund)
	bank.fillOrder(bank.buildBuy(1_000_00), "2")
	bank.fillOrder(bank.buildBuy(1_000_00), "2.5")

	bank.fillOrder(bank.buildSale(1_500_00), "2.5")

	lots := bank.getPosition().Lots
	require.Len(t, lots, 1)
	assert.Equal(t, int64(750_00), lots[0].CostCents)
}

func TestEachLotIsTaxedAtItsOwnRate(t *testing.T) {
	bank := newTestBank(t, fund)
	bank.fillOrder(bank.buildBuy(1_000_00), "2")
	bank.SetTime("2027-12-01 10:00")
	bank.fillOrder(bank.buildBuy(1_000_00), "2")
	bank.SetTime("2028-02-01 10:00")

	sale := bank.fillOrder(bank.buildFullSale(), "2.2")

	assert.Equal(t, int64(17_50+22_50), sale.Execution.Proceeds.IncomeTaxCents)
}

func TestStockSaleWithholdsNothing(t *testing.T) {
	bank := newTestBank(t, stock)
	bank.fillOrder(bank.buildBuy(1_000_00), "40")

	sale := bank.fillOrder(bank.buildFullSale(), "44")

	assert.Equal(t, int64(1_100_00), sale.Execution.Proceeds.NetCents)
}

func TestStockSaleRoundsDownToWholeShares(t *testing.T) {
	bank := newTestBank(t, stock)
	bank.fillOrder(bank.buildBuy(1_000_00), "40")

	assert.Equal(t, "2", bank.placeOrder(bank.buildSale(119_99)).Execution.Quantity.String())
}

func TestStockSaleBelowOneShareIsRefused(t *testing.T) {
	bank := newTestBank(t, stock)
	bank.fillOrder(bank.buildBuy(1_000_00), "40")

	assert.Equal(t, "order_below_one_share", bank.sendOrder(bank.buildSale(39_99)).ErrorCode)
}

func TestSellAllLeavesNoRemainder(t *testing.T) {
	bank := newTestBank(t, fund)
	bank.fillOrder(bank.buildBuy(1_000_00), "2.12345677")
	bank.fillOrder(bank.buildSale(333_33), "2.3")

	bank.fillOrder(bank.buildFullSale(), "2.41")

	assert.Empty(t, bank.getPortfolio().Positions)
}

func TestOpenSaleReservesItsQuantity(t *testing.T) {
	bank := newTestBank(t, fund)
	bank.fillOrder(bank.buildBuy(1_000_00), "2")
	bank.placeOrder(bank.buildSale(700_00))

	response := bank.sendOrder(bank.buildSale(300_01))

	assert.Equal(t, "You have R$300.00 available in this investment.", response.ErrorMessage)
}

func TestLockedLCACannotBeSold(t *testing.T) {
	bank := newTestBank(t, lca)
	bank.placeOrder(bank.buildBuy(1_000_00))
	bank.SetTime("2027-07-07 23:59")

	response := bank.sendOrder(bank.buildFullSale())

	assert.Equal(t, "You have R$0.00 available now. The next release is on 8 Jul 2027.", response.ErrorMessage)
}

func TestSellAllLeavesLockedLots(t *testing.T) {
	bank := newTestBank(t, lca)
	bank.placeOrder(bank.buildBuy(1_000_00))
	bank.SetTime("2027-07-08 10:00")
	bank.placeOrder(bank.buildBuy(500_00))

	bank.placeOrder(bank.buildFullSale())

	assert.Equal(t, int64(500_00), bank.getPosition().Position.CostCents)
}

func TestClosedProductCanBeSold(t *testing.T) {
	bank := newTestBank(t, cdb)
	bank.placeOrder(bank.buildBuy(1_000_00))
	bank.product.IsOpen = false
	require.NoError(t, investment.UpdateProduct(bank.DB, bank.product))

	bank.sendOrder(bank.buildFullSale()).RequireSuccess()
}

// sellStockOnFriday fills a sale for R$1,100 that settles on Tuesday 2027-01-12.
func sellStockOnFriday(t *testing.T) (testBank, api.Order) {
	bank := newTestBank(t, stock, apitest.WithBalanceCents(1_000_00))
	bank.fillOrder(bank.buildBuy(1_000_00), "40")
	return bank, bank.fillOrder(bank.buildFullSale(), "44")
}

func TestProceedsAreNotCreditedBeforeTheSettlementDate(t *testing.T) {
	bank, _ := sellStockOnFriday(t)
	bank.SetTime("2027-01-11 23:59")

	bank.runInvestmentJobs()

	assert.Zero(t, bank.investor.GetBalanceCents())
}

func TestProceedsAreCreditedOnTheSettlementDate(t *testing.T) {
	bank, _ := sellStockOnFriday(t)
	bank.SetTime("2027-01-12 00:00")

	bank.runInvestmentJobs()

	assert.Equal(t, int64(1_100_00), bank.investor.GetBalanceCents())
}

func TestSaleWorthLessThanHalfACentSettles(t *testing.T) {
	bank := newTestBank(t, fund)
	bank.fillOrder(bank.buildBuy(1_000_00), "2")
	sale := bank.fillOrder(bank.buildSale(1), "0.5")
	bank.SetTime("2027-01-11 10:00")

	bank.runInvestmentJobs()

	assert.True(t, bank.reloadOrder(sale).Execution.Proceeds.IsPaid)
}

func listPendingProceeds(bank testBank) []investment.PendingProceeds {
	proceeds, err := investment.ListPendingProceeds(bank.DB, bank.investor.ID)
	require.NoError(bank.T, err)
	return proceeds
}

func TestPendingProceedsListAFilledSale(t *testing.T) {
	bank, sale := sellStockOnFriday(t)

	expected := investment.PendingProceeds{
		OrderID: sale.ID, ProductName: "STOCK", PaymentDate: calendar.NewDate(2027, 1, 12), NetCents: 1_100_00, Link: "investments/orders/" + sale.ID.String(),
	}
	assert.Equal(t, []investment.PendingProceeds{expected}, listPendingProceeds(bank))
}

func TestPendingProceedsEstimateASalePlacedOnASaturday(t *testing.T) {
	bank := newTestBank(t, stock)
	bank.fillOrder(bank.buildBuy(1_000_00), "40")
	bank.SetTime("2027-01-09 10:00")

	sale := bank.placeOrder(bank.buildSale(400_00))

	expected := investment.PendingProceeds{
		OrderID: sale.ID, ProductName: "STOCK", PaymentDate: calendar.NewDate(2027, 1, 13), NetCents: 400_00, IsEstimate: true, Link: "investments/orders/" + sale.ID.String(),
	}
	assert.Equal(t, []investment.PendingProceeds{expected}, listPendingProceeds(bank))
}

func TestPendingProceedsOmitACreditedSale(t *testing.T) {
	bank, _ := sellStockOnFriday(t)
	bank.SetTime("2027-01-12 10:00")

	bank.runInvestmentJobs()

	assert.Empty(t, listPendingProceeds(bank))
}

func TestPendingProceedsOmitAnOpenBuy(t *testing.T) {
	bank := newTestBank(t, stock)

	bank.placeOrder(bank.buildBuy(1_000_00))

	assert.Empty(t, listPendingProceeds(bank))
}
