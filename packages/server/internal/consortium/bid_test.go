package consortium_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

func TestBidPercentageLimits(t *testing.T) {
	member := newTestGroup(t).addMember()
	cases := []struct {
		pct          string
		isEmbedded   bool
		expectedCode string
	}{
		{"0", false, "bid_pct_out_of_range"},
		{"-1", false, "bid_pct_out_of_range"},
		{"0.01", false, ""},
		{"50", false, ""},
		{"50.01", false, "bid_pct_out_of_range"},
		{"12.345", false, "validation_failed"},
		{"30", true, ""},
		{"30.01", true, "bid_pct_out_of_range"},
	}
	for _, testCase := range cases {
		response := member.PostConfirmed("/bids", member.buildBid(testCase.pct, testCase.isEmbedded))

		assert.Equal(t, testCase.expectedCode, response.ErrorCode, "pct=%s embedded=%t", testCase.pct, testCase.isEmbedded)
	}
}

func TestEmbeddedBidOf35PercentIsRefusedWithTheLimit(t *testing.T) {
	response := newTestGroup(t).addMember().sendEmbeddedBid("35")

	assert.Equal(t, "An embedded bid must be above 0% and at most 30%.", response.ErrorFields["pct"])
}

func TestBidPreviewAfterTenPayments(t *testing.T) {
	member := newTestGroup(t).addMemberWithBalance(20_000_00)
	member.payInstalments(9)
	expectedByEmbedded := map[bool]api.BidPreview{
		true: {
			AmountCents: 30_000_00, LetterValueCents: 70_000_00, DueCount: 65, LastInstalmentCents: 420_00,
			TotalPaidCents: 87_000_00, EffectiveCostPct: decimal.RequireFromString("24.3"), IsCoveredByBalance: true,
		},
		false: {
			AmountCents: 30_000_00, AccountDebitCents: 30_000_00, LetterValueCents: 100_000_00, DueCount: 65, LastInstalmentCents: 420_00,
			TotalPaidCents: 117_000_00, EffectiveCostPct: decimal.RequireFromString("17"),
		},
	}
	for isEmbedded, expected := range expectedByEmbedded {
		actual := apitest.DecodeBody[api.BidPreview](member.Post("/bids/preview", member.buildBid("30", isEmbedded)))

		assert.Equal(t, expected, actual)
	}
}

func TestOverdueQuotaCannotBid(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	group.runNextDraw()

	group.SetTime("2027-02-16 10:00")

	assert.Equal(t, "instalment_overdue", member.getQuota().BidRefusal.Code)
	assert.Equal(t, "instalment_overdue", member.sendFreeBid("10").ErrorCode)
}

func TestAwardedQuotaCannotBid(t *testing.T) {
	assert.Equal(t, "quota_not_active", newTestGroup(t).addAwardedMember().sendFreeBid("10").ErrorCode)
}

func TestBidAtTheCutoffIsRefused(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	group.SetTime("2027-01-19 18:00")

	assert.Equal(t, "bid_cutoff_passed", member.sendFreeBid("10").ErrorCode)
}

func TestBidCannotExceedTheDebt(t *testing.T) {
	member := newTestGroup(t, withTermMonths(3)).addMember()
	member.payInstalments(1)

	assert.Equal(t, "39", member.getDetail().MaxFreeBidPct.String())
	assert.Equal(t, "bid_exceeds_debt", member.sendFreeBid("39.01").ErrorCode)
}

func TestNewBidReplacesTheOpenOne(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	member.sendFreeBid("40").RequireSuccess()

	member.sendEmbeddedBid("12.5").RequireSuccess()
	group.runNextDraw()

	assert.Equal(t, "12.5", member.getLatestDraw().WinningBidPct.String())
}

func TestWithdrawnBidDoesNotWin(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	bid := apitest.DecodeBody[api.Bid](member.sendFreeBid("40"))

	member.SendJSON("DELETE", "/bids/"+bid.ID.String(), nil).RequireSuccess()
	group.runNextDraw()

	assert.Empty(t, member.getLatestDraw().Awards)
}

func TestBidCannotBeWithdrawnAfterTheCutoff(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	bid := apitest.DecodeBody[api.Bid](member.sendFreeBid("40"))
	group.SetTime("2027-01-19 18:00")

	assert.Equal(t, "bid_cutoff_passed", member.SendJSON("DELETE", "/bids/"+bid.ID.String(), nil).ErrorCode)
}
