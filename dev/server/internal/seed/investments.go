package seed

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/calendar"
	"porteira/server/internal/investment"
	"porteira/server/internal/investment/pricefile"
	"porteira/server/internal/job"
)

// investmentTimeline publishes prices in batches, only when an order needs them, which keeps the seed fast.
type investmentTimeline struct {
	*timeline
	productIDsByCode  map[string]uuid.UUID
	unpublishedPrices []pricefile.Row
}

func (t *timeline) addInvestments() {
	const buy, sell = api.OrderSideBuy, api.OrderSideSell
	rancher, conservativeInvestor, exporter := &t.customers.rancher, &t.customers.conservativeInvestor, &t.customers.exporter
	market := &investmentTimeline{
		timeline:          t,
		productIDsByCode:  map[string]uuid.UUID{},
		unpublishedPrices: simulateClosingPrices(t.today.AddDays(-historyDayCount), t.today),
	}
	market.addCDIRate(historyDayCount, "14.40")
	market.addCDIRate(230, "14.15")
	market.addCDIRate(95, "13.65")
	market.addProducts()

	market.addAnswers(rancher, "b", "b", "b", "c", "b", "b", "b", "b")
	market.addFilledOrder(258, rancher, buy, "LCA94", 70_000_00)
	market.addFilledOrder(236, rancher, buy, "CDB100", 25_000_00)
	market.addFilledOrder(204, rancher, buy, "FCAGRO", 35_000_00)
	market.addFilledOrder(150, rancher, buy, "GRCE3", 14_000_00)
	market.addFilledOrder(132, rancher, sell, "CDB100", 10_000_00)
	market.addFilledOrder(92, rancher, buy, "FCAGRO", 20_000_00)
	market.addFilledOrder(46, rancher, buy, "LCA94", 50_000_00)
	market.addFilledOrder(21, rancher, buy, "GRCE3", 9_000_00)
	market.addFilledOrder(9, rancher, sell, "FCAGRO", 4_000_00)

	market.addAnswers(conservativeInvestor, "a", "a", "a", "b", "b", "b", "b", "a")
	market.addFilledOrder(220, conservativeInvestor, buy, "CDB100", 12_000_00)
	market.addFilledOrder(70, conservativeInvestor, buy, "LCA92", 8_000_00)

	market.addAnswers(exporter, "b", "c", "c", "c", "c", "b", "c", "c")
	market.addFilledOrder(110, exporter, buy, "CDB106", 600_000_00)
	afterLastClose := getMarketClose(calendar.AddBusinessDays(t.today, -1)).Add(time.Hour)
	market.addOrder(afterLastClose, exporter, buy, "FSAFRAS", 80_000_00)
	market.addOrder(afterLastClose, exporter, buy, "TERM3", 25_000_00)

	t.addEvent(t.now, market.updateMarket)
}

func (t *investmentTimeline) addCDIRate(dayCount int, annualPct string) {
	t.addTransaction(t.getPastTime(dayCount, 8, 0), func(tx *gorm.DB) error {
		return investment.PublishCDIRate(tx, investment.CDIRate{EffectiveOn: t.today.AddDays(-dayCount), AnnualPct: decimal.RequireFromString(annualPct)})
	})
}

func (t *investmentTimeline) addProducts() {
	for _, product := range simulatedProducts {
		t.addTransaction(t.getPastTime(historyDayCount, 8, 30), func(tx *gorm.DB) error {
			created, err := investment.CreateProduct(tx, product.Product)
			t.productIDsByCode[created.Code] = created.ID
			return err
		})
	}
}

func (t *investmentTimeline) addAnswers(customer *fixture.Customer, answers ...api.InvestorAnswer) {
	t.addTransaction(t.getPastTime(historyDayCount-1, 19, 0), func(tx *gorm.DB) error {
		_, err := investment.SubmitAnswers(tx, customer.ID, answers)
		return err
	})
}

// addFilledOrder places an order businessDayCount business days ago and fills it at that day's close.
func (t *investmentTimeline) addFilledOrder(businessDayCount int, customer *fixture.Customer, side api.OrderSide, productCode string, amountCents int64) {
	date := calendar.AddBusinessDays(t.today, -businessDayCount)
	t.addOrder(date.ToInstant(11, 20), customer, side, productCode, amountCents)
	t.addEvent(getMarketClose(date), t.updateMarket)
}

func (t *investmentTimeline) addOrder(eventTime time.Time, customer *fixture.Customer, side api.OrderSide, productCode string, amountCents int64) {
	t.addTransaction(eventTime, func(tx *gorm.DB) error {
		request := api.OrderRequest{ProductID: t.productIDsByCode[productCode], Side: side, AmountCents: amountCents, RiskAcknowledged: true}
		if err := t.publishDuePrices(tx); err != nil {
			return err
		}
		_, err := investment.PlaceOrder(tx, customer.ID, request)
		return err
	})
}

func (t *investmentTimeline) updateMarket(ctx context.Context) error {
	if err := t.app.DB.WithContext(ctx).Transaction(t.publishDuePrices); err != nil {
		return err
	}
	return job.RunAll(ctx, t.app.Investments.ListJobs())
}

func (t *investmentTimeline) publishDuePrices(tx *gorm.DB) error {
	dueCount := 0
	for dueCount < len(t.unpublishedPrices) && !t.unpublishedPrices[dueCount].PricedAt.After(tx.NowFunc()) {
		dueCount++
	}
	duePrices := t.unpublishedPrices[:dueCount]
	t.unpublishedPrices = t.unpublishedPrices[dueCount:]
	return investment.PublishPrices(tx, duePrices)
}
