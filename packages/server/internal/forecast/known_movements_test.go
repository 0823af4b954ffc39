package forecast_test

import (
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/calendar"
	"porteira/server/internal/consortium"
	"porteira/server/internal/investment"
	"porteira/server/internal/investment/pricefile"
	"porteira/server/internal/marketdata"
)

// testAccount is a server with an aggressive investor who starts with R$50,000.
type testAccount struct {
	*apitest.Server
	holder *apitest.Customer
}

func newTestAccount(t *testing.T) testAccount {
	server := apitest.NewServer(t)
	return testAccount{server, server.CreateCustomer(apitest.WithBalanceCents(50_000_00), apitest.WithInvestorProfile(api.InvestorProfileAggressive))}
}

func createGroup(server *apitest.Server, termMonths int) consortium.Group {
	settings := fixture.BuildGroupSettings(calendar.NewDate(2027, time.January, 20))
	settings.TermMonths = termMonths
	group, err := consortium.CreateGroup(server.DB, settings)
	require.NoError(server.T, err)
	return group
}

func (a testAccount) joinGroup(termMonths int) api.Quota {
	return apitest.DecodeBody[api.Quota](a.holder.PostConfirmed("/quotas", api.QuotaRequest{GroupID: createGroup(a.Server, termMonths).ID}))
}

// placeStockSale buys 25 shares at R$40.00 and places an order to sell them.
func (a testAccount) placeStockSale() investment.Product {
	stock, err := fixture.CreateInvestmentProduct(a.DB, investment.Product{Instrument: api.InvestmentInstrumentStock, SettlementDays: 2, UnitPrice: decimal.NewFromInt(40)})
	require.NoError(a.T, err)
	a.holder.PostConfirmed("/orders", api.OrderRequest{ProductID: stock.ID, Side: api.OrderSideBuy, AmountCents: 1_000_00}).RequireSuccess()
	a.fillOrders(stock, 40)
	a.holder.PostConfirmed("/orders", api.OrderRequest{ProductID: stock.ID, Side: api.OrderSideSell, SellAll: true}).RequireSuccess()
	return stock
}

func (a testAccount) fillOrders(stock investment.Product, unitPrice int64) {
	a.Clock.AdvanceTime(time.Second)
	a.RunTransaction(func(tx *gorm.DB) error {
		return investment.PublishPrices(tx, []pricefile.Row{{Code: stock.Code, PricedAt: a.Clock.Now(), UnitPrice: decimal.NewFromInt(unitPrice)}})
	})
	a.RunJobs()
}

// hedgeCattle sells 4,000 arrobas at R$387.00, with the fixing on 2027-05-28 and maturity on 2027-05-31.
func (a testAccount) hedgeCattle() {
	input := api.HedgeInput{Kind: "commodity", Underlying: "cattle", Direction: "sell", Quantity: decimal.NewFromInt(4000), TargetMonth: "2027-05"}
	a.RunTransaction(func(tx *gorm.DB) error {
		_, err := fixture.CreateHedge(tx, a.holder.AccountID, fixture.HedgeOptions{Input: input, Price: decimal.NewFromInt(387), IsAccepted: true})
		return err
	})
}

func (a testAccount) publishCattlePrice(date calendar.Date, price int64) {
	require.NoError(a.T, marketdata.PublishPrice(a.DB, "cattle", date, decimal.NewFromInt(price)))
}

func TestForecastHoldsEachKindOfMovementOnce(t *testing.T) {
	account := newTestAccount(t)
	account.joinGroup(100)
	cancelledQuota := account.joinGroup(5)
	account.hedgeCattle()
	account.publishCattlePrice(calendar.NewDate(2027, time.January, 7), 360)
	account.SetTime("2027-01-18 10:00")
	account.holder.PostConfirmed("/quotas/"+cancelledQuota.ID.String()+"/cancellation", apitest.Object{"amountCents": 20_000_00}).RequireSuccess()
	account.fillOrders(account.placeStockSale(), 44)
	createEntry(account.holder, nil)

	forecast := getForecast(account.holder, 5)

	assert.Equal(t, []string{
		"2027-01-20 sale_proceeds 110000",
		"2027-02-02 planned -10000",
		"2027-02-15 instalment -117000",
		"2027-03-15 instalment -117000",
		"2027-04-15 instalment -117000",
		"2027-05-15 instalment -117000",
		"2027-05-15 quota_refund 2000000",
		"2027-05-31 hedge 10800000 estimate",
		"2027-06-15 instalment -117000",
	}, describeMovements(forecast))
	assert.EqualValues(t, 147_580_00, forecast.DailyBalancesCents[len(forecast.DailyBalancesCents)-1])
}

func TestScheduledWireIsNotCountedAgain(t *testing.T) {
	account := newTestAccount(t)
	account.SetTime("2027-01-08 17:10")
	recipient := api.WireAccount{Name: "Sementes Horizonte", TaxID: "12345678000195", BankCode: "001", Branch: "1492", AccountNumber: "20871-4"}
	wire := apitest.DecodeBody[api.Transaction](account.holder.PostConfirmed("/transfers", apitest.Object{"type": "ted", "wireAccount": recipient, "amountCents": 9_300_00}))
	require.Equal(t, api.TransactionStatusPending, wire.Status)

	assert.EqualValues(t, 40_700_00, getForecast(account.holder, 6).LowestBalanceCents)
}

func TestOverdueInstalmentCountsTodayWithItsCharges(t *testing.T) {
	account := newTestAccount(t)
	account.joinGroup(100)

	account.SetTime("2027-03-02 10:00")

	assert.Equal(t, []string{"2027-03-02 instalment -119925", "2027-03-15 instalment -117000"}, describeMovements(getForecast(account.holder, 1)))
}

func TestSaleThatWaitsForAPriceIsAnEstimate(t *testing.T) {
	account := newTestAccount(t)

	account.placeStockSale()

	assert.Equal(t, []string{"2027-01-12 sale_proceeds 100000 estimate"}, describeMovements(getForecast(account.holder, 6)))
}

func TestCreditedSaleLeavesTheForecast(t *testing.T) {
	account := newTestAccount(t)
	account.fillOrders(account.placeStockSale(), 44)

	account.SetTime("2027-01-12 10:00")
	account.RunJobs()

	assert.Empty(t, getForecast(account.holder, 6).Movements)
}

func TestHedgeThatWaitsForItsFixingCountsToday(t *testing.T) {
	account := newTestAccount(t)
	account.hedgeCattle()
	account.publishCattlePrice(calendar.NewDate(2027, time.January, 7), 410)

	account.SetTime("2027-06-02 10:00")

	assert.Equal(t, []string{"2027-06-02 hedge -9200000 estimate"}, describeMovements(getForecast(account.holder, 6)))
}

func TestUnpaidHedgeLossReplacesTheEstimate(t *testing.T) {
	account := newTestAccount(t)
	account.hedgeCattle()
	account.SetTime("2027-05-31 10:00")
	account.publishCattlePrice(calendar.NewDate(2027, time.May, 28), 410)

	account.RunJobs()

	assert.Equal(t, []string{"2027-05-31 receivable -4200000"}, describeMovements(getForecast(account.holder, 6)))
}
