package investment_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/calendar"
	"porteira/server/internal/investment"
)

func getGainCentsAt(bank testBank, currentTime string) int64 {
	bank.SetTime(currentTime)
	bank.runInvestmentJobs()
	return bank.getPortfolio().GainCents
}

func TestDailyRateHasEightDecimals(t *testing.T) {
	dailyRate, err := investment.CDIRate{AnnualPct: decimal.RequireFromString("13.65")}.CalculateDailyRate()

	require.NoError(t, err)
	assert.Equal(t, "0.00050788", dailyRate.String())
}

func TestAccrualCatchesUpMissedDays(t *testing.T) {
	bank := newTestBank(t, cdb)
	bank.placeOrder(bank.buildBuy(100_000_00))

	assert.Equal(t, int64(305_12), getGainCentsAt(bank, "2027-01-18 10:00"))
}

func TestAccrualDoesNotDependOnHowOftenItRuns(t *testing.T) {
	bank := newTestBank(t, cdb)
	bank.placeOrder(bank.buildBuy(100_000_00))

	for _, runTime := range []string{"2027-01-08 23:00", "2027-01-09 00:00", "2027-01-13 08:00", "2027-01-13 09:00", "2027-01-17 12:00"} {
		getGainCentsAt(bank, runTime)
	}

	assert.Equal(t, int64(305_12), getGainCentsAt(bank, "2027-01-18 10:00"))
}

func TestWeekendEarnsNothing(t *testing.T) {
	bank := newTestBank(t, cdb)
	bank.SetTime("2027-01-09 10:00")
	bank.placeOrder(bank.buildBuy(100_000_00))

	assert.Zero(t, getGainCentsAt(bank, "2027-01-11 23:59"))
}

func TestAccrualUsesEachDaysRate(t *testing.T) {
	bank := newTestBank(t, cdb)
	bank.placeOrder(bank.buildBuy(100_000_00))
	mondayRate := investment.CDIRate{EffectiveOn: calendar.NewDate(2027, 1, 11), AnnualPct: decimal.NewFromInt(10)}
	require.NoError(t, investment.PublishCDIRate(bank.DB, mondayRate))

	// 100,000 × 1.00050788 × 1.00037829
	assert.Equal(t, int64(88_64), getGainCentsAt(bank, "2027-01-12 10:00"))
}
