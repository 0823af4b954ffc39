package consortium

import (
	"github.com/shopspring/decimal"

	"porteira/server/internal/api"
	"porteira/server/internal/money"
)

// Terms are a group's financial conditions. They never change.
type Terms struct {
	CreditValueCents int64
	TermMonths       int
	AdminFeePct      decimal.Decimal
	ReserveFundPct   decimal.Decimal
	// DueDay is the day of the month, from 1 to 28, on which instalments are due.
	DueDay int
}

// GetCostPct returns what a quota costs beyond its credit value.
func (t Terms) GetCostPct() decimal.Decimal {
	return t.AdminFeePct.Add(t.ReserveFundPct)
}

// GetTotalCents returns the contract total.
func (t Terms) GetTotalCents() int64 {
	return t.CreditValueCents + money.ApplyPct(t.CreditValueCents, t.GetCostPct())
}

// GetInstalmentCents returns every instalment but the last, which absorbs the rounding.
func (t Terms) GetInstalmentCents() int64 {
	credit := decimal.NewFromInt(t.CreditValueCents)
	unroundedTotal := credit.Add(credit.Mul(t.GetCostPct().Shift(-2)))
	return unroundedTotal.DivRound(decimal.NewFromInt(int64(t.TermMonths)), 0).IntPart()
}

// splitPayment divides a payment that follows paidCents of earlier ones. It rounds the running
// total and not the payment, so a whole contract brings exactly the credit value to the common fund.
func (t Terms) splitPayment(paidCents, amountCents int64) api.ConsortiumPaymentSplit {
	before, after := t.splitTotal(paidCents), t.splitTotal(paidCents+amountCents)
	return api.ConsortiumPaymentSplit{
		CommonFundCents:  after.CommonFundCents - before.CommonFundCents,
		AdminFeeCents:    after.AdminFeeCents - before.AdminFeeCents,
		ReserveFundCents: after.ReserveFundCents - before.ReserveFundCents,
	}
}

// splitTotal divides everything that a quota has paid in the contract's ratio.
func (t Terms) splitTotal(paidCents int64) api.ConsortiumPaymentSplit {
	commonFundCents := calculateShare(paidCents, decimal.NewFromInt(t.CreditValueCents), decimal.NewFromInt(t.GetTotalCents()))
	costCents := paidCents - commonFundCents
	adminFeeCents := calculateShare(costCents, t.AdminFeePct, t.GetCostPct())
	return api.ConsortiumPaymentSplit{CommonFundCents: commonFundCents, AdminFeeCents: adminFeeCents, ReserveFundCents: costCents - adminFeeCents}
}

// calculateShare returns amountCents × part / whole, rounded half up.
func calculateShare(amountCents int64, part, whole decimal.Decimal) int64 {
	if whole.IsZero() {
		return 0
	}
	return decimal.NewFromInt(amountCents).Mul(part).DivRound(whole, 0).IntPart()
}

// calculatePct returns partCents as a percentage of wholeCents.
func calculatePct(partCents, wholeCents int64) decimal.Decimal {
	return decimal.NewFromInt(partCents).Shift(2).Div(decimal.NewFromInt(wholeCents))
}
