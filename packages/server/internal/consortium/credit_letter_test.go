package consortium_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

func TestCreditLetterShowsWhatApplyingTheRemainderWouldLeave(t *testing.T) {
	member := newTestGroup(t).addAwardedMember()
	member.requestDisbursement(58_300_00)

	letter := apitest.DecodeBody[api.CreditLetter](member.Get(member.quotaPath + "/credit-letter"))

	assert.Equal(t, []int{74, 64}, []int{letter.Quota.DueCount, letter.DueCountAfterRemainder})
}

func TestRemainderLowersTheDebt(t *testing.T) {
	member := newTestGroup(t).addAwardedMember()
	member.requestDisbursement(60_000_00)

	quota := apitest.DecodeBody[api.Quota](member.sendRemainder(10_000_00))

	assert.Equal(t, api.QuotaStatusLetterUsed, quota.Status)
	assert.EqualValues(t, 75_830_00, quota.DebtCents)
}

func TestRemainderAboveTheDebtGoesToTheAccount(t *testing.T) {
	member := newTestGroup(t, withTermMonths(2)).addAwardedMember()

	member.sendRemainder(70_000_00).RequireSuccess()

	assert.EqualValues(t, 41_500_00, member.ListTransactions()[0].AmountCents)
}

func TestRemainderAboveTheDebtIsRefusedWhileTheFundCannotPayIt(t *testing.T) {
	group := newTestGroup(t, withTermMonths(2))
	paidOffMember := group.addMember()
	paidOffMember.payInstalments(1)
	group.approveDisbursement(group.addAwardedMember().requestDisbursement(70_000_00))

	assert.Equal(t, "group_fund_insufficient", paidOffMember.sendRemainder(100_000_00).ErrorCode)
}

func TestRemainderIsRefusedWhenTheReviewedAmountHasChanged(t *testing.T) {
	member := newTestGroup(t).addAwardedMember()
	member.requestDisbursement(1_00)

	assert.Equal(t, "quota_amount_changed", member.sendRemainder(70_000_00).ErrorCode)
}
