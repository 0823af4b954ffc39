package seed

import (
	"math/rand/v2"
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/investment"
	"porteira/server/internal/investment/pricefile"
)

// simulatedProduct is an invented product. A fund's or stock's price follows a trend, with noise.
type simulatedProduct struct {
	investment.Product
	// Both are basis points per business day.
	trendBps, maxNoiseBps int64
}

func newFixedIncome(instrument api.InvestmentInstrument, code, name string, risk int, minCents, cdiPct int64, settlementDays int) simulatedProduct {
	return simulatedProduct{Product: investment.Product{
		Instrument: instrument, Code: code, Name: name, Risk: risk, MinCents: minCents, CDIPct: decimal.NewFromInt(cdiPct), SettlementDays: settlementDays,
	}}
}

func newFund(code, name string, risk int, minCents int64, unitPrice string, settlementDays int) investment.Product {
	return investment.Product{
		Instrument: api.InvestmentInstrumentFund, Code: code, Name: name, Risk: risk, MinCents: minCents, UnitPrice: decimal.RequireFromString(unitPrice), SettlementDays: settlementDays,
	}
}

func newStock(code, name string, risk int, unitPrice string) investment.Product {
	return investment.Product{Instrument: api.InvestmentInstrumentStock, Code: code, Name: name, Risk: risk, MinCents: 50_00, UnitPrice: decimal.RequireFromString(unitPrice)}
}

var simulatedProducts = []simulatedProduct{
	newFixedIncome(api.InvestmentInstrumentCdb, "CDB100", "CDB Liquidez Diária", 1, 100_00, 100, 0),
	newFixedIncome(api.InvestmentInstrumentCdb, "CDB106", "CDB Entressafra", 2, 5_000_00, 106, 20),
	newFixedIncome(api.InvestmentInstrumentLca, "LCA92", "LCA Plantio", 1, 1_000_00, 92, 0),
	newFixedIncome(api.InvestmentInstrumentLca, "LCA94", "LCA Colheita", 1, 30_000_00, 94, 0),
	{newFund("FRESERVA", "Fundo Reserva do Campo", 2, 100_00, "1.48210355", 1), 5, 1},
	{newFund("FCAGRO", "Fundo Crédito Agro", 3, 1_000_00, "2.16904412", 30), 6, 14},
	{newFund("FSAFRAS", "Fundo Multissafras", 4, 2_000_00, "3.70551298", 5), 7, 90},
	{newStock("GRCE3", "Grãos do Cerrado", 4, "23.10"), 8, 220},
	{newStock("BOIV3", "Boi do Vale Alimentos", 4, "37.40"), 4, 260},
	{newStock("TERM3", "Terra Roxa Máquinas", 5, "14.85"), -3, 380},
}

// simulateClosingPrices returns the close of every fund and stock on each business day in
// [startDate, endDate), oldest first. The noise is the same on every run.
func simulateClosingPrices(startDate, endDate calendar.Date) []pricefile.Row {
	const deviationRetentionPct = 96
	var rows []pricefile.Row
	for productIndex, product := range simulatedProducts {
		if product.IsFixedIncome() {
			continue
		}
		random := rand.New(rand.NewPCG(1, uint64(productIndex)))
		var totalTrendBps, deviationBps int64
		for date := calendar.AddBusinessDays(startDate.AddDays(-1), 1); date.Before(endDate); date = calendar.AddBusinessDays(date, 1) {
			totalTrendBps += product.trendBps
			deviationBps = deviationBps*deviationRetentionPct/100 + random.Int64N(2*product.maxNoiseBps+1) - product.maxNoiseBps
			unitPrice := product.UnitPrice.Mul(decimal.New(10_000+totalTrendBps+deviationBps, -4))
			rows = append(rows, pricefile.Row{Code: product.Code, PricedAt: getMarketClose(date), UnitPrice: product.RoundPrice(unitPrice)})
		}
	}
	slices.SortStableFunc(rows, func(first, second pricefile.Row) int { return first.PricedAt.Compare(second.PricedAt) })
	return rows
}

func getMarketClose(date calendar.Date) time.Time {
	return date.ToInstant(pricefile.MarketCloseHour, 0)
}
