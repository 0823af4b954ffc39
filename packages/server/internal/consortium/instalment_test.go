package consortium_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

func TestLastInstalmentAbsorbsRounding(t *testing.T) {
	cases := []struct {
		termMonths                       int
		expectedCents, expectedLastCents int64
	}{
		{84, 1_392_86, 1_392_62},
		{11, 10_636_36, 10_636_40},
	}
	for _, testCase := range cases {
		instalments := newTestGroup(t, withTermMonths(testCase.termMonths)).addMember().listInstalments()

		assert.Len(t, instalments, testCase.termMonths)
		assert.Equal(t, testCase.expectedCents, instalments[testCase.termMonths-2].AmountCents)
		assert.Equal(t, testCase.expectedLastCents, instalments[testCase.termMonths-1].AmountCents)
	}
}

func TestPaymentUpdatesTheCounts(t *testing.T) {
	member := newTestGroup(t).addMember()

	member.sendPayment(2, 1_170_00).RequireSuccess()

	quota := member.getQuota()
	assert.Equal(t, []int{2, 98}, []int{quota.PaidCount, quota.DueCount})
}

func TestInstalmentFifteenDaysLateCarriesLateCharges(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	group.SetTime("2027-03-02 10:00")

	transaction := apitest.DecodeBody[api.Transaction](member.sendPayment(2, 1_199_25))

	assert.Equal(t, []int64{23_40, 5_85}, []int64{transaction.Details.FineCents, transaction.Details.InterestCents})
}

func TestInstalmentDueOnSaturdayIsOverdueFromTuesday(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	member.payInstalments(3) // Instalment 5 is due on Saturday 2027-05-15.

	for currentTime, expectedCount := range map[string]int{"2027-05-17 23:59": 0, "2027-05-18 00:00": 1} {
		group.SetTime(currentTime)

		assert.Equal(t, expectedCount, member.getQuota().OverdueCount, currentTime)
	}
}

func TestPaymentIsRefusedWhenTheReviewedTotalHasChanged(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	group.SetTime("2027-02-16 00:00")

	assert.Equal(t, "quota_amount_changed", member.sendPayment(2, 1_170_00).ErrorCode)
}

func TestInstalmentsArePaidOldestFirst(t *testing.T) {
	member := newTestGroup(t).addMember()

	assert.Equal(t, "quota_amount_changed", member.sendPayment(3, 1_170_00).ErrorCode)
}

func TestFullyPaidQuotaRefusesAPayment(t *testing.T) {
	member := newTestGroup(t, withTermMonths(2)).addMember()
	member.payInstalments(1)

	assert.Equal(t, "no_instalment_due", member.sendPayment(3, 58_500_00).ErrorCode)
}

func TestAutoDebitWaitsForTheDueDate(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	member.setAutoDebit(true)
	var paidCounts []int

	for _, currentTime := range []string{"2027-02-14 23:59", "2027-02-15 00:00"} {
		group.SetTime(currentTime)
		group.RunJobs()
		paidCounts = append(paidCounts, member.getQuota().PaidCount)
	}

	assert.Equal(t, []int{1, 2}, paidCounts)
}

func TestStoppedAutoDebitPaysNothing(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	member.setAutoDebit(true)
	member.setAutoDebit(false)
	group.SetTime("2027-02-15 10:00")

	group.RunJobs()

	assert.Equal(t, 1, member.getQuota().PaidCount)
}

// failAutoDebit returns a member whose empty account refused the debit of 2027-02-15.
func failAutoDebit(group testGroup) testMember {
	group.runNextDraw()
	member := group.addMemberWithBalance(1_170_00)
	member.setAutoDebit(true)
	group.SetTime("2027-02-15 10:00")
	group.RunJobs()
	return member
}

func TestAutoDebitIsRetriedOnTheNextDay(t *testing.T) {
	group := newTestGroup(t)
	member := failAutoDebit(group)
	group.CreateCustomer(apitest.WithBalanceCents(2_000_00)).SendPixTransfer(member.TaxID, 2_000_00).RequireSuccess()
	group.SetTime("2027-02-16 10:00")

	group.RunJobs()

	assert.EqualValues(t, -1_193_79, member.ListTransactions()[0].AmountCents)
}

func TestAutoDebitIsRetriedWhenTheRecoveryLimitEnds(t *testing.T) {
	group := newTestGroup(t)
	member := failAutoDebit(group)
	group.CreateCustomer(apitest.WithBalanceCents(2_000_00)).SendPixTransfer(member.TaxID, 2_000_00).RequireSuccess()
	require.NoError(t, group.DB.Exec("UPDATE accounts SET recovered_at = ?", apitest.ParseTime(t, "2027-02-15 15:00")).Error)
	group.SetTime("2027-02-16 10:00")
	group.RunJobs()
	group.SetTime("2027-02-16 15:00")

	group.RunJobs()

	assert.EqualValues(t, -1_193_79, member.ListTransactions()[0].AmountCents)
}

func TestRepeatedAutoDebitFailureNotifiesOnce(t *testing.T) {
	group := newTestGroup(t)
	member := failAutoDebit(group)
	group.SetTime("2027-02-16 10:00")

	group.RunJobs()

	assert.Equal(t, []string{"Gado 100, quota 1: we could not debit instalment 2. Check your balance; we try again every day."}, member.listNotificationBodies())
}
