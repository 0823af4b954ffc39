package consortium_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
)

func TestCancellationOnTheSeventhDayRefundsEverything(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	group.SetTime("2027-01-15 23:59")

	member.sendCancellation(1_170_00).RequireSuccess()

	assert.EqualValues(t, initialBalanceCents, member.GetBalanceCents())
}

func TestLaterCancellationOffersTheCommonFundShareAtTheEndOfTheTerm(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	member.payInstalments(9)

	group.SetTime("2027-01-16 00:00")

	assert.Equal(t, api.QuotaRefund{AmountCents: 10_000_00, Date: calendar.NewDate(2035, 4, 15)}, member.getDetail().CancellationRefund)
}

func TestDrawEndsTheFullRefund(t *testing.T) {
	group := newTestGroup(t)
	group.SetTime("2027-01-19 10:00")
	member := group.addMember()

	group.runNextDraw()

	assert.Equal(t, "quota_amount_changed", member.sendCancellation(1_170_00).ErrorCode)
}

func TestScheduledRefundIsPaidOnceAtTheEndOfTheTerm(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMemberWithBalance(1_170_00)
	group.SetTime("2027-01-16 10:00")
	member.sendCancellation(1_000_00).RequireSuccess()
	var balancesCents []int64

	for _, currentTime := range []string{"2035-04-14 23:59", "2035-04-15 00:00", "2035-04-16 00:00"} {
		group.SetTime(currentTime)
		group.RunJobs()
		balancesCents = append(balancesCents, member.GetBalanceCents())
	}

	assert.Equal(t, []int64{0, 1_000_00, 1_000_00}, balancesCents)
}

func TestCancelledSlotIsSoldUnderANewNumber(t *testing.T) {
	group := newTestGroup(t, withSlotCount(1))
	group.addMember().sendCancellation(1_170_00).RequireSuccess()

	assert.Equal(t, 2, group.addMember().getQuota().Number)
}

func TestCancellationWithdrawsTheOpenBid(t *testing.T) {
	member := newTestGroup(t).addMember()
	member.sendFreeBid("10").RequireSuccess()

	member.sendCancellation(1_170_00).RequireSuccess()

	assert.Zero(t, member.getQuota().Bid)
}

func TestAwardedQuotaCannotBeCancelled(t *testing.T) {
	member := newTestGroup(t).addAwardedMember()

	assert.Equal(t, "quota_not_active", member.sendCancellation(1_000_00).ErrorCode)
}

func TestThirdOverdueInstalmentDefaultsTheQuota(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	var statuses []api.QuotaStatus

	for _, currentTime := range []string{"2027-04-15 23:59", "2027-04-16 00:00"} {
		group.SetTime(currentTime)
		group.RunJobs()
		statuses = append(statuses, member.getQuota().Status)
	}

	assert.Equal(t, []api.QuotaStatus{"active", "defaulted"}, statuses)
}

func TestAwardedQuotaNeverDefaults(t *testing.T) {
	group := newTestGroup(t)
	member := group.addAwardedMember()
	group.SetTime("2027-06-01 10:00")

	group.RunJobs()

	assert.Equal(t, api.QuotaStatusAwarded, member.getQuota().Status)
}
