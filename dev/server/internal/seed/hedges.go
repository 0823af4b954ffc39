package seed

import (
	"context"
	"time"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/calendar"
	"porteira/server/internal/marketdata"
)

func (t *timeline) addHedges() {
	const commodity, ndf, swap = api.HedgeKindCommodity, api.HedgeKindNdf, api.HedgeKindSwap
	rancher, exporter := &t.customers.rancher, &t.customers.exporter
	getMonthEnd := func(monthOffset time.Month) calendar.Date {
		return calendar.GetLastBusinessDay(t.today.Year(), t.today.Month()+monthOffset)
	}

	feedPurchase := newHedgeSale(commodity, api.HedgeUnderlyingCorn, 1_500, getMonthEnd(-5))
	feedPurchase.Direction = api.HedgeDirectionBuy
	t.addHedgeContract(rancher, 260, feedPurchase)
	t.addHedgeContract(rancher, 200, newHedgeSale(commodity, api.HedgeUnderlyingCattle, 1_200, getMonthEnd(-3)))
	t.addHedgeContract(rancher, 40, newHedgeSale(commodity, api.HedgeUnderlyingSoy, 2_400, getMonthEnd(2)))
	t.addHedge(rancher, t.now.Add(-25*time.Minute), fixture.HedgeOptions{Input: newHedgeSale(commodity, api.HedgeUnderlyingCorn, 5_000, getMonthEnd(6))})
	t.addHedge(rancher, t.now.Add(-3*time.Minute), fixture.HedgeOptions{
		Input: newHedgeSale(commodity, api.HedgeUnderlyingCattle, 3_300, getMonthEnd(4)), Price: decimal.NewFromInt(330), QuoteValidity: time.Hour,
	})

	t.addHedgeContract(exporter, 170, newHedgeSale(ndf, api.HedgeUnderlyingUSD, 350_000, getMonthEnd(-2)))
	t.addHedgeContract(exporter, 35, newHedgeSale(ndf, api.HedgeUnderlyingUSD, 500_000, getMonthEnd(2)))
	t.addHedgeContract(exporter, 20, newHedgeSale(swap, api.HedgeUnderlyingUSD, 100_000, getMonthEnd(5)))
	t.addHedge(exporter, t.now.Add(-8*time.Minute), fixture.HedgeOptions{Input: newHedgeSale(ndf, api.HedgeUnderlyingUSD, 750_000, getMonthEnd(4))})

	// This contract's fixing is left out, so it waits for an operator.
	coffeeMaturity := calendar.AddBusinessDays(t.today, -2)
	t.addHedgeContract(exporter, 90, newHedgeSale(commodity, api.HedgeUnderlyingCoffee, 400, coffeeMaturity))
	t.addCommodityPrices(calendar.AddBusinessDays(coffeeMaturity, -1))
	t.addEvent(t.now, t.refreshFxRates)
}

// refreshFxRates brings its own source, so that the seed also works for an app that has none.
func (t *timeline) refreshFxRates(ctx context.Context) error {
	marketData := marketdata.Service{Services: t.app.Services, RateSource: fake.NewRateSource(t.app.Clock)}
	return marketData.RefreshRates(ctx)
}

func newHedgeSale(kind api.HedgeKind, underlying api.HedgeUnderlying, quantity int64, maturity calendar.Date) api.HedgeInput {
	return api.HedgeInput{Kind: kind, Underlying: underlying, Direction: api.HedgeDirectionSell, Quantity: decimal.NewFromInt(quantity), Maturity: maturity}
}

func (t *timeline) addHedge(holder *fixture.Customer, requestTime time.Time, options fixture.HedgeOptions) {
	t.addTransaction(requestTime, func(tx *gorm.DB) error {
		_, err := fixture.CreateHedge(tx, holder.AccountID, options)
		return err
	})
}

// addHedgeContract accepts a quote dayCount days ago, and runs the settlement at a past maturity.
func (t *timeline) addHedgeContract(holder *fixture.Customer, dayCount int, input api.HedgeInput) {
	acceptanceTime, settlementTime := t.getPastTime(dayCount, 10, 20), input.Maturity.ToInstant(6, 0)
	price := fake.GenerateForwardPrice(api.MarketSymbol(input.Underlying), calendar.GetDate(acceptanceTime), input.Maturity)
	if input.Kind == api.HedgeKindSwap {
		price = decimal.NewFromInt(8)
		t.addEvent(acceptanceTime, t.refreshFxRates)
	}
	t.addHedge(holder, acceptanceTime, fixture.HedgeOptions{Input: input, Price: price, IsAccepted: true})
	t.addEvent(settlementTime, t.refreshFxRates)
	t.addEvent(settlementTime, t.app.Hedges.SettleDueContracts)
}

// addCommodityPrices publishes the last month's prices and each earlier month's fixing, except
// coffee on missingCoffeeDate.
func (t *timeline) addCommodityPrices(missingCoffeeDate calendar.Date) {
	for date := t.today.AddMonths(-6); !date.After(t.today); date = date.AddDays(1) {
		isMonthFixing := calendar.AddBusinessDays(date, 1) == calendar.GetLastBusinessDay(date.Year(), date.Month())
		isRecent := date.After(t.today.AddMonths(-1))
		if !calendar.IsBusinessDay(date) || (!isRecent && !isMonthFixing) {
			continue
		}
		t.addTransaction(date.ToInstant(13, 30), func(tx *gorm.DB) error {
			for _, symbol := range marketdata.Commodities {
				if symbol == api.MarketSymbolCoffee && date == missingCoffeeDate {
					continue
				}
				if err := marketdata.PublishPrice(tx, symbol, date, fake.GenerateReferencePrice(symbol, date)); err != nil {
					return err
				}
			}
			return nil
		})
	}
}
