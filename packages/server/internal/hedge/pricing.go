package hedge

import (
	"github.com/shopspring/decimal"

	"porteira/server/internal/api"
	"porteira/server/internal/marketdata"
	"porteira/server/internal/money"
)

const (
	businessDaysPerYear = 252
	// At maxQuantity, the error of a locked price with this many decimals is a millionth of a cent.
	lockedPriceDecimalCount = 16
	powerDecimalCount       = 24
)

var (
	one                = decimal.NewFromInt(1)
	scenarioChangePcts = []int64{-20, -10, 10, 20}
)

// CalculateValueCents returns the value of the quantity at unitPrice.
func (t Terms) CalculateValueCents(unitPrice decimal.Decimal) int64 {
	return money.RoundToCents(t.Quantity.Mul(unitPrice))
}

// calculateResultCents returns what the bank owes the customer if the fixing is marketPrice.
func (r Request) calculateResultCents(marketPrice decimal.Decimal) int64 {
	sellerResultCents := r.CalculateValueCents(r.Quote.LockedPrice.Sub(marketPrice))
	if r.Direction == api.HedgeDirectionBuy {
		return -sellerResultCents
	}
	return sellerResultCents
}

// GetResult returns a settled contract's result, or an accepted one's at the latest reference
// price. It is the zero value for any other status, and when no price is stored.
func (r Request) GetResult(prices marketdata.LatestPrices) api.HedgeResult {
	latest, hasPrice := prices[r.Underlying]
	switch {
	case r.Status == api.HedgeStatusSettled:
		return api.HedgeResult{MarketPrice: *r.Fixing, Date: r.FixingDate, AmountCents: r.calculateResultCents(*r.Fixing)}
	case r.Status == api.HedgeStatusAccepted && hasPrice:
		return api.HedgeResult{MarketPrice: latest.Price, Date: latest.Date, AmountCents: r.calculateResultCents(latest.Price)}
	default:
		return api.HedgeResult{}
	}
}

func (r Request) listScenarios() []api.HedgeScenario {
	scenarios := make([]api.HedgeScenario, len(scenarioChangePcts))
	for index, changePct := range scenarioChangePcts {
		marketPrice := r.Quote.LockedPrice.Mul(decimal.New(100+changePct, -2))
		scenarios[index] = api.HedgeScenario{
			ChangePct:        decimal.NewFromInt(changePct),
			MarketPrice:      marketPrice.Round(int32(marketdata.GetDecimalCount(r.Underlying))),
			MarketValueCents: r.CalculateValueCents(marketPrice),
			ResultCents:      r.calculateResultCents(marketPrice),
		}
	}
	return scenarios
}

// calculateSwapLockedPrice returns initialPTAX × (1 + annualPct/100)^(businessDayCount/252).
func calculateSwapLockedPrice(initialPTAX, annualPct decimal.Decimal, businessDayCount int) (decimal.Decimal, error) {
	years := decimal.NewFromInt(int64(businessDayCount)).DivRound(decimal.NewFromInt(businessDaysPerYear), powerDecimalCount)
	factor, err := one.Add(annualPct.Shift(-2)).PowWithPrecision(years, powerDecimalCount)
	return initialPTAX.Mul(factor).Round(lockedPriceDecimalCount), err
}
