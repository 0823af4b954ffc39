package investment

import (
	"github.com/shopspring/decimal"

	"porteira/server/internal/money"
)

// calculateTaxes returns what is withheld from one lot's gain. IOF reduces the income tax base.
func calculateTaxes(gainCents int64, heldDayCount int) (iofCents, incomeTaxCents int64) {
	if gainCents <= 0 {
		return 0, 0
	}
	iofCents = money.ApplyPct(gainCents, getIOFPct(heldDayCount))
	return iofCents, money.ApplyPct(gainCents-iofCents, getIncomeTaxPct(heldDayCount))
}

// getIOFPct falls from 100 to 0 over 30 calendar days, truncated to a whole percentage.
func getIOFPct(heldDayCount int) decimal.Decimal {
	const taxedDayCount = 30
	return decimal.NewFromInt(int64(100 * max(0, taxedDayCount-heldDayCount) / taxedDayCount))
}

func getIncomeTaxPct(heldDayCount int) decimal.Decimal {
	switch {
	case heldDayCount <= 180:
		return decimal.RequireFromString("22.5")
	case heldDayCount <= 360:
		return decimal.RequireFromString("20")
	case heldDayCount <= 720:
		return decimal.RequireFromString("17.5")
	default:
		return decimal.RequireFromString("15")
	}
}
