package money

import "github.com/shopspring/decimal"

// LateTerms are a one-time fine and simple interest per 30 days, both on the original amount.
type LateTerms struct {
	FinePct            decimal.Decimal
	MonthlyInterestPct decimal.Decimal
}

// StandardLateTerms apply to instalments and to bills with no registered terms.
var StandardLateTerms = LateTerms{FinePct: decimal.NewFromInt(2), MonthlyInterestPct: decimal.NewFromInt(1)}

// LateCharges itemizes a late payment.
type LateCharges struct {
	FineCents     int64
	InterestCents int64
	TotalCents    int64
}

// CalculateLateCharges truncates the fine and the interest to the cent.
func CalculateLateCharges(amountCents int64, daysLate int, terms LateTerms) LateCharges {
	if daysLate <= 0 {
		return LateCharges{TotalCents: amountCents}
	}
	amount := decimal.NewFromInt(amountCents)
	fineCents := amount.Mul(terms.FinePct.Shift(-2)).IntPart()
	monthlyInterest := amount.Mul(terms.MonthlyInterestPct.Shift(-2))
	interestCents := monthlyInterest.Mul(decimal.NewFromInt(int64(daysLate))).IntPart() / 30
	return LateCharges{FineCents: fineCents, InterestCents: interestCents, TotalCents: amountCents + fineCents + interestCents}
}
