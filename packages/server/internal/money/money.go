// Package money holds arithmetic on integer cents.
package money

import "github.com/shopspring/decimal"

// MaxAmountCents is the largest amount of one operation: R$1,000,000,000.00.
const MaxAmountCents int64 = 1_000_000_000_00

// ConvertToReais returns amountCents in reais, exactly.
func ConvertToReais(amountCents int64) decimal.Decimal {
	return decimal.New(amountCents, -2)
}

// RoundToCents rounds an amount in reais to the cent, half away from zero.
func RoundToCents(reais decimal.Decimal) int64 {
	return reais.Shift(2).Round(0).IntPart()
}

// ApplyPct returns pct percent of amountCents, rounded half away from zero.
func ApplyPct(amountCents int64, pct decimal.Decimal) int64 {
	return RoundToCents(ConvertToReais(amountCents).Mul(pct.Shift(-2)))
}
