package investment_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/auth"
	"porteira/server/internal/investment"
)

func formatPoints(points []api.InvestmentPoint) []string {
	texts := make([]string, len(points))
	for index, point := range points {
		texts[index] = point.Date.String() + " " + point.Value.String()
	}
	return texts
}

func listProducts(bank testBank) []api.InvestmentProduct {
	return apitest.DecodeBody[api.InvestmentCatalogue](bank.investor.Get("/products")).Products
}

func getProductDetail(bank testBank) api.InvestmentProductDetail {
	return apitest.DecodeBody[api.InvestmentProductDetail](bank.investor.Get("/products/" + bank.product.ID.String()))
}

func TestNewCustomerHasAnEmptyPortfolio(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	expected := `{"marketValueCents":0,"gainCents":0,"positions":[],"allocations":[],"history":[],"openOrders":[]}`
	assert.JSONEq(t, expected, string(customer.Get("/portfolio").Body))
}

func TestPortfolioIsValuedAtTheLatestPrice(t *testing.T) {
	bank := newTestBank(t, fund)
	bank.fillOrder(bank.buildBuy(1_000_00), "2")

	bank.publishPrice("2.3")

	portfolio := bank.getPortfolio()
	assert.Equal(t, int64(1_150_00), portfolio.MarketValueCents)
	assert.Equal(t, int64(150_00), portfolio.GainCents)
}

func TestNewFixedIncomeIsWorthItsCostWhileTheAccrualJobIsBehind(t *testing.T) {
	bank := newTestBank(t, cdb)
	bank.SetTime("2027-01-18 10:00")

	bank.placeOrder(bank.buildBuy(1_000_00))

	assert.Equal(t, int64(1_000_00), bank.getPortfolio().MarketValueCents)
}

func TestAllocationTotalsOneHundredPercent(t *testing.T) {
	cdbBank := newTestBank(t, cdb)
	fundBank, stockBank := cdbBank.withProduct(fund), cdbBank.withProduct(stock)
	cdbBank.placeOrder(cdbBank.buildBuy(1_000_00))
	fundBank.fillOrder(fundBank.buildBuy(1_000_00), "2")
	stockBank.fillOrder(stockBank.buildBuy(1_000_00), "40")

	actual := map[api.InvestmentType]string{}
	for _, allocation := range cdbBank.getPortfolio().Allocations {
		actual[allocation.Type] = allocation.Pct.String()
	}

	assert.Equal(t, map[api.InvestmentType]string{"fixed_income": "33", "fund": "34", "stock": "33"}, actual)
}

func TestHistoryHasEachDaysClosingValue(t *testing.T) {
	bank := newTestBank(t, fund)
	bank.fillOrder(bank.buildBuy(1_000_00), "2")
	bank.SetTime("2027-01-10 23:30")
	bank.publishPrice("2.2")
	bank.SetTime("2027-01-11 10:00")
	bank.fillOrder(bank.buildSale(440_00), "2.2")

	actual := formatPoints(bank.getPortfolio().History[0].Points)

	assert.Equal(t, []string{"2027-01-08 1000", "2027-01-09 1000", "2027-01-10 1100", "2027-01-11 660"}, actual)
}

func TestLongPriceHistoryIsSampledFromTheStartOfEachPeriod(t *testing.T) {
	bank := newTestBank(t, fund)
	bank.SetTime("2029-03-15 10:00")

	actual := map[api.InvestmentPeriod]string{}
	for _, series := range getProductDetail(bank).History {
		require.Len(t, series.Points, 53)
		actual[series.Period] = formatPoints(series.Points)[0]
	}

	assert.Equal(t, map[api.InvestmentPeriod]string{"six_months": "2028-09-15 2", "one_year": "2028-03-15 2", "all": "2027-01-08 2"}, actual)
}

func TestPortfolioListsASaleUntilItIsPaid(t *testing.T) {
	bank, sale := sellStockOnFriday(t)

	assert.Equal(t, []api.Order{sale}, bank.getPortfolio().OpenOrders)
}

func TestOrderHistoryIsNewestFirst(t *testing.T) {
	bank := newTestBank(t, fund)
	first, second := bank.placeOrder(bank.buildBuy(100_00)), bank.placeOrder(bank.buildBuy(200_00))

	assert.Equal(t, []api.Order{second, first}, apitest.DecodeBody[api.OrderPage](bank.investor.Get("/orders")).Items)
}

func TestAnotherCustomersInvestmentsAreNotFound(t *testing.T) {
	bank := newTestBank(t, cdb)
	order := bank.placeOrder(bank.buildBuy(1_000_00))
	otherCustomer := bank.CreateCustomer()

	for _, path := range []string{"/orders/" + order.ID.String(), "/positions/" + bank.getPosition().Position.ID.String()} {
		assert.Equal(t, "not_found", otherCustomer.Get(path).ErrorCode, "path=%s", path)
	}
}

func TestLotIsLockedUntilItsReleaseDate(t *testing.T) {
	bank := newTestBank(t, lca)

	bank.placeOrder(bank.buildBuy(1_000_00))

	lot := bank.getPosition().Lots[0]
	assert.True(t, lot.IsLocked)
	assert.Equal(t, "2027-07-08", lot.ReleaseDate.String())
}

func TestLotsReleasedOnOneDayShareAReminder(t *testing.T) {
	bank := newTestBank(t, lca)
	bank.placeOrder(bank.buildBuy(1_000_00))
	bank.placeOrder(bank.buildBuy(2_000_00))

	reminders, err := bank.Investments.ListReminders(t.Context(), auth.Principal{CustomerID: bank.investor.ID})

	require.NoError(t, err)
	require.Len(t, reminders, 1)
	assert.Equal(t, apitest.ParseTime(t, "2027-07-08 09:00"), reminders[0].RemindAt)
}

func TestCatalogueMarksAProductAboveTheProfile(t *testing.T) {
	bank := newTestBank(t, stock, apitest.WithInvestorProfile(api.InvestorProfileModerate)).withProduct(fund)

	actual := map[string]bool{}
	for _, product := range listProducts(bank) {
		actual[product.Code] = product.ExceedsProfile
	}

	assert.Equal(t, map[string]bool{"FUND": false, "STOCK": true}, actual)
}

func TestCatalogueOmitsAClosedProduct(t *testing.T) {
	bank := newTestBank(t, fund)
	bank.product.IsOpen = false

	require.NoError(t, investment.UpdateProduct(bank.DB, bank.product))

	assert.Empty(t, listProducts(bank))
}

func TestProductShowsItsReturnOverTheLastYear(t *testing.T) {
	bank := newTestBank(t, fund)
	bank.SetTime("2028-01-10 10:00")

	bank.publishPrice("2.25")

	assert.Equal(t, "12.5", getProductDetail(bank).Product.YearReturnPct.String())
}

func TestProductYoungerThanAYearShowsNoReturn(t *testing.T) {
	assert.Nil(t, getProductDetail(newTestBank(t, fund)).Product.YearReturnPct)
}
