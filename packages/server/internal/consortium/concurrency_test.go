package consortium_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/apitest"
)

func TestLastSlotIsSoldOnce(t *testing.T) {
	group := newTestGroup(t, withSlotCount(1))
	var customers []*apitest.Customer
	for range 8 {
		customers = append(customers, group.CreateCustomer(apitest.WithBalanceCents(2_000_00)))
	}

	responses := apitest.RunConcurrently(8, func(index int) apitest.Response { return group.sendJoin(customers[index]) })

	assert.Equal(t, map[string]int{"ok": 1, "group_full": 7}, apitest.CountOutcomes(responses))
}

func TestConcurrentDisbursementsNeverExceedTheLetter(t *testing.T) {
	member := newTestGroup(t).addAwardedMember()

	responses := apitest.RunConcurrently(12, func(int) apitest.Response { return member.sendDisbursement(20_000_00) })

	assert.Equal(t, map[string]int{"ok": 3, "disbursement_exceeds_letter": 9}, apitest.CountOutcomes(responses))
}

func TestConcurrentDrawRunsAwardOnce(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	member.sendFreeBid("30").RequireSuccess()
	group.SetTime("2027-01-20 19:00")

	failures := apitest.RunConcurrently(6, func(int) error { return group.Consortiums.RunDueDraws(t.Context()) })

	require.NoError(t, errors.Join(failures...))
	assert.Len(t, member.getDetail().Draws, 1)
	assert.EqualValues(t, 168_830_00, member.GetBalanceCents())
}

func TestAutoDebitRacingManualPaymentsPaysOneInstalment(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	member.setAutoDebit(true)
	group.SetTime("2027-02-15 10:00")
	var payments []apitest.Request
	for range 4 {
		payments = append(payments, member.BuildConfirmedRequest("POST", member.quotaPath+"/payments", apitest.Object{"number": 2, "totalCents": 1_170_00}))
	}

	failures := apitest.RunConcurrently(8, func(index int) error {
		if index >= len(payments) {
			return group.Consortiums.DebitDueInstalments(t.Context())
		}
		assert.Contains(t, []string{"", "instalment_already_paid"}, member.SendRequest(payments[index]).ErrorCode)
		return nil
	})

	require.NoError(t, errors.Join(failures...))
	assert.EqualValues(t, 197_660_00, member.GetBalanceCents())
}
