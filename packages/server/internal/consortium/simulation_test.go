package consortium_test

import (
	"math/rand/v2"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/calendar"
	"porteira/server/internal/job"
	"porteira/server/internal/ledger"
)

const (
	simulatedTermMonths  = 11 // R$117,000 is not a multiple of 11, which exercises the rounding.
	simulatedMemberCount = 10

	defaultingMemberIndex = 0
	cancellingMemberIndex = 1
	cancellationMonth     = 2
)

// simulation runs one group month by month. Its random source also supplies the draws' seeds.
type simulation struct {
	testGroup
	random          *rand.Rand
	members         []testMember
	lowestFundCents int64
}

func runSimulation(t *testing.T, seed uint64) *simulation {
	s := &simulation{testGroup: newTestGroup(t, withTermMonths(simulatedTermMonths)), random: rand.New(rand.NewPCG(seed, 0))}
	for range simulatedMemberCount {
		s.members = append(s.members, s.addMember())
	}
	s.addMember().sendCancellation(10_636_36).RequireSuccess()
	for monthIndex := range simulatedTermMonths + 2 {
		s.simulateMonth(monthIndex)
	}
	return s
}

func (s *simulation) simulateMonth(monthIndex int) {
	dueDate := calendar.NewDate(2027, 1, 15).AddMonths(monthIndex)
	s.Clock.SetTime(dueDate.ToInstant(10, 0))
	for memberIndex, member := range s.members {
		detail := member.getDetail()
		isActive := detail.Quota.Status == api.QuotaStatusActive
		switch {
		case memberIndex == defaultingMemberIndex && isActive:
			continue
		case memberIndex == cancellingMemberIndex && isActive && monthIndex == cancellationMonth:
			member.sendCancellation(detail.CancellationRefund.AmountCents).RequireSuccess()
		case detail.Quota.OverdueCount == 0 && monthIndex < simulatedTermMonths && s.random.IntN(5) == 0:
			continue // The member pays a month late.
		default:
			s.simulateMember(member, dueDate)
		}
	}
	s.recordLowestFund()

	require.NoError(s.T, s.DB.Exec("UPDATE draws SET seed = ? WHERE NOT is_held", strconv.Itoa(s.random.Int())).Error)
	s.Clock.SetTime(s.getGroup().NextDrawAt)
	require.NoError(s.T, job.RunAll(s.T.Context(), s.Consortiums.ListJobs()))
	s.recordLowestFund()
}

// simulateMember pays what is due, and then spends the letter or sometimes bids.
func (s *simulation) simulateMember(member testMember, today calendar.Date) {
	detail := member.getDetail()
	for detail.Quota.DueCount > 0 && !detail.Quota.NextInstalment.DueDate.After(today) {
		member.payInstalments(1)
		detail = member.getDetail()
	}
	maxPct := int(detail.MaxEmbeddedBidPct.IntPart())
	switch {
	case detail.Quota.LetterAvailableCents > 0:
		s.approveDisbursement(member.requestDisbursement(detail.Quota.LetterAvailableCents))
		s.recordLowestFund()
	case detail.Quota.BidRefusal.Code == "" && maxPct > 0 && s.random.IntN(3) == 0:
		member.PostConfirmed("/bids", member.buildBid(strconv.Itoa(1+s.random.IntN(maxPct)), s.random.IntN(2) == 0)).RequireSuccess()
	}
}

func (s *simulation) recordLowestFund() {
	funds := s.getFunds()
	s.lowestFundCents = min(s.lowestFundCents, funds.CommonCents, funds.ReserveCents)
}

func (s *simulation) listCompletedMembers() []testMember {
	var members []testMember
	for _, member := range s.members {
		if member.getQuota().Status == api.QuotaStatusLetterUsed {
			members = append(members, member)
		}
	}
	return members
}

func (s *simulation) countRows(query string, params ...any) (rowCount int) {
	require.NoError(s.T, s.DB.Raw("SELECT count(*) FROM "+query, params...).Find(&rowCount).Error)
	return rowCount
}

func TestGroupThroughItsWholeTerm(t *testing.T) {
	s := runSimulation(t, 1)

	t.Run("covers every kind of event", func(t *testing.T) {
		for _, query := range []string{
			"bids WHERE status = 'won' AND embedded",
			"bids WHERE status = 'won' AND NOT embedded",
			`draws WHERE awards @> '[{"kind": "lottery"}]'`,
			"instalment_payments WHERE fine_cents > 0",
			"quotas WHERE status = 'defaulted'",
			"quotas WHERE status = 'cancelled' AND refund_date > '2027-01-08'",
		} {
			assert.Positive(t, s.countRows(query), query)
		}
	})
	t.Run("completes every quota that was not closed", func(t *testing.T) {
		assert.Len(t, s.listCompletedMembers(), 8)
	})
	t.Run("keeps the ledger consistent", func(t *testing.T) {
		assert.NoError(t, ledger.VerifyLedger(s.DB))
	})
	t.Run("never makes a fund negative", func(t *testing.T) {
		assert.Zero(t, s.lowestFundCents)
	})
	t.Run("ends with an empty common fund", func(t *testing.T) {
		assert.Zero(t, s.getFunds().CommonCents)
	})
	t.Run("charges each member the contract total plus late charges", func(t *testing.T) {
		for _, member := range s.listCompletedMembers() {
			var lateChargesCents int64
			for _, instalment := range member.listInstalments() {
				lateChargesCents += instalment.FineCents + instalment.InterestCents
			}
			letter := apitest.DecodeBody[api.CreditLetter](member.Get(member.quotaPath + "/credit-letter"))
			embeddedBidCents := 100_000_00 - letter.Disbursements[0].InvoiceCents

			assert.Equal(t, 117_000_00+lateChargesCents, initialBalanceCents-member.GetBalanceCents()+embeddedBidCents)
		}
	})
	t.Run("awards each member once", func(t *testing.T) {
		for _, member := range s.listCompletedMembers() {
			query := "draws, jsonb_array_elements(awards) AS award WHERE (award ->> 'quotaNumber')::integer = ?"

			assert.Equal(t, 1, s.countRows(query, member.getQuota().Number))
		}
	})
}
