package consortium_test

import (
	"crypto/sha256"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/consortium"
)

// The expected order is the output of the sha256sum command in docs/consortiums.md.
func TestLotteryOrderMatchesSha256sum(t *testing.T) {
	actual := consortium.CalculateLotteryOrder("ca978112ca1bbdcafac231b39a23dc4d", []int{1, 2, 3, 4, 5})

	assert.Equal(t, []int{3, 2, 1, 5, 4}, actual)
}

func TestPublishedSeedMatchesTheEarlierCommitment(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	commitment := member.getDetail().NextDrawCommitment

	group.runNextDraw()

	assert.Equal(t, commitment, fmt.Sprintf("%x", sha256.Sum256([]byte(member.getLatestDraw().Seed))))
}

func TestDrawIsNotFoundBeforeItIsHeld(t *testing.T) {
	group := newTestGroup(t)
	var draw consortium.Draw
	require.NoError(t, group.DB.Take(&draw).Error)

	assert.Equal(t, "not_found", group.addMember().Get("/draws/"+draw.ID.String()).ErrorCode)
}

func TestHighestBidWins(t *testing.T) {
	group := newTestGroup(t)
	loser, winner := group.addMember(), group.addMember()
	loser.sendEmbeddedBid("25").RequireSuccess()
	winner.sendFreeBid("25.01").RequireSuccess()

	group.runNextDraw()

	assert.Equal(t, api.QuotaStatusAwarded, winner.getQuota().Status)
	assert.Equal(t, api.BidStatusLost, loser.getLatestDraw().OwnQuotas[0].Bid.Status)
}

func TestLotteryOrderBreaksATie(t *testing.T) {
	group := newTestGroup(t)
	var member testMember
	for range 5 {
		member = group.addMember()
		member.sendFreeBid("20").RequireSuccess()
	}

	group.runNextDraw()

	draw := member.getLatestDraw()
	assert.Equal(t, []api.DrawAward{{QuotaNumber: draw.LotteryOrder[0], Kind: "bid"}}, draw.Awards)
}

func TestUncoveredFreeBidGivesWayToTheNext(t *testing.T) {
	group := newTestGroup(t)
	uncovered := group.addMemberWithBalance(41_169_99)
	uncovered.sendFreeBid("40").RequireSuccess()
	group.addMember().sendFreeBid("10").RequireSuccess()

	group.runNextDraw()

	draw := uncovered.getLatestDraw()
	assert.Equal(t, api.BidLossReasonInsufficientBalance, draw.OwnQuotas[0].Bid.LossReason)
	assert.Equal(t, "10", draw.WinningBidPct.String())
}

func TestWinningFreeBidIsPaidFromTheAccount(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMemberWithBalance(31_170_00)
	member.sendFreeBid("30").RequireSuccess()

	group.runNextDraw()

	assert.Zero(t, member.GetBalanceCents())
	assert.EqualValues(t, 100_000_00, member.getQuota().LetterValueCents)
}

func TestWinningEmbeddedBidIsPaidFromTheLetter(t *testing.T) {
	member := newTestGroup(t).addAwardedMember()

	assert.EqualValues(t, 198_830_00, member.GetBalanceCents())
	assert.EqualValues(t, 70_000_00, member.getQuota().LetterValueCents)
}

func TestWinningBidPaysInstalmentsFromTheLast(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	member.payInstalments(9)
	member.sendFreeBid("30").RequireSuccess()

	group.runNextDraw()

	counts := map[string]int{}
	for _, instalment := range member.listInstalments() {
		counts[fmt.Sprintf("%s %d", instalment.Status, instalment.AmountCents)]++
	}
	assert.Equal(t, map[string]int{"paid 117000": 10, "due 117000": 64, "due 42000": 1, "prepaid 117000": 25}, counts)
}

func TestWinningBidTakesNoMoreThanTheDebt(t *testing.T) {
	group := newTestGroup(t, withTermMonths(3))
	member := group.addMember()
	member.sendFreeBid("50").RequireSuccess()
	member.payInstalments(1)

	group.runNextDraw()

	assert.EqualValues(t, -39_000_00, member.ListTransactions()[0].AmountCents)
}

func TestEmbeddedBidLeavesASmallCommonFundUntouched(t *testing.T) {
	group := newTestGroup(t)

	group.addAwardedMember()

	assert.EqualValues(t, 1_000_00, group.getFunds().CommonCents)
}

func TestLaterDrawPassesOnTheReserveShareOfAnEmbeddedBid(t *testing.T) {
	group := newTestGroup(t)
	group.addAwardedMember()
	group.advanceFunds(10_000_00)

	group.runNextDraw()

	assert.EqualValues(t, 532_82, group.getFunds().ReserveCents)
}

func TestLotteryAwardsWhileTheFundCoversAWholeLetter(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	group.addMember()
	group.addMember()
	group.advanceFunds(296_999_99)

	group.runNextDraw()

	draw := member.getLatestDraw()
	assert.Equal(t, []api.DrawAward{{QuotaNumber: draw.LotteryOrder[0], Kind: "lottery"}, {QuotaNumber: draw.LotteryOrder[1], Kind: "lottery"}}, draw.Awards)
}

func TestLotteryKeepsBackTheMoneyOfUnpaidLetters(t *testing.T) {
	group := newTestGroup(t)
	group.addAwardedMember().requestDisbursement(35_000_00)
	member := group.addMember()
	member.payInstalments(1)
	group.advanceFunds(160_000_00)

	group.runNextDraw()

	assert.Empty(t, member.getLatestDraw().Awards)
}

func TestFullyPaidQuotaIsAwardedWhateverTheFundHolds(t *testing.T) {
	group := newTestGroup(t, withTermMonths(2))
	member := group.addMember()
	member.payInstalments(1)

	group.addAwardedMember()

	assert.Contains(t, member.getLatestDraw().Awards, api.DrawAward{QuotaNumber: 1, Kind: "paid_off"})
}

func TestBidOfAnOverdueQuotaIsLost(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	group.runNextDraw()
	member.sendFreeBid("50").RequireSuccess()

	group.runNextDraw()

	assert.Equal(t, api.BidLossReasonNotEligible, member.getLatestDraw().OwnQuotas[0].Bid.LossReason)
}

func TestBlockedCustomerIsLeftOutOfTheDraw(t *testing.T) {
	group := newTestGroup(t)
	blocked, member := group.addMember(), group.addMember()
	require.NoError(t, group.DB.Exec("UPDATE customers SET status = 'blocked' WHERE id = ?", blocked.ID).Error)

	group.runNextDraw()

	assert.Equal(t, []int{2}, member.getLatestDraw().LotteryOrder)
}

func TestDrawSchedulesTheNextOneAMonthLater(t *testing.T) {
	group := newTestGroup(t)

	group.runNextDraw()

	assert.Equal(t, apitest.ParseTime(t, "2027-02-20 19:00"), group.getGroup().NextDrawAt)
	assert.Equal(t, apitest.ParseTime(t, "2027-02-19 18:00"), group.getGroup().BidCutoffAt)
}

func TestLateDrawSkipsTheMonthsThatHavePassed(t *testing.T) {
	group := newTestGroup(t)
	group.SetTime("2027-03-25 10:00")

	group.RunJobs()

	assert.Equal(t, apitest.ParseTime(t, "2027-04-20 19:00"), group.getGroup().NextDrawAt)
}

func TestDrawNotifiesEachMemberOfTheirOutcome(t *testing.T) {
	group := newTestGroup(t)
	loser, nonBidder := group.addMember(), group.addMember()
	loser.sendFreeBid("10").RequireSuccess()

	winner := group.addAwardedMember()

	assert.Equal(t, []string{"Gado 100, quota 3: your credit letter of R$70,000.00 is ready to use."}, winner.listNotificationBodies())
	assert.Equal(t, []string{"Gado 100, quota 1: another bid was higher or won the tie-break. Nothing was charged."}, loser.listNotificationBodies())
	assert.Equal(t, []string{"Gado 100: quota 2 was not awarded this time."}, nonBidder.listNotificationBodies())
}
