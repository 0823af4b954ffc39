package consortium_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/auth"
	"porteira/server/internal/consortium"
	"porteira/server/internal/locale"
)

func TestHomeShowsTheNextInstalment(t *testing.T) {
	member := newTestGroup(t).addMember()

	home := apitest.DecodeBody[api.Home](member.Get("/home"))

	assert.Equal(t, []api.ActionItem{{
		Category: "consortium", Tone: "accent", Title: "Instalment of Gado 100", Subtitle: "Due 15 Feb 2027",
		AmountCents: 1_170_00, Link: "quotas/" + member.quotaID.String(),
	}}, home.ActionItems)
}

func TestHomeShowsAnOverdueInstalmentWithItsCharges(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	group.SetTime("2027-03-02 10:00")

	actionItem := apitest.DecodeBody[api.Home](member.Get("/home")).ActionItems[0]

	assert.Equal(t, "Overdue instalment of Gado 100", actionItem.Title)
	assert.EqualValues(t, 1_199_25, actionItem.AmountCents)
}

func TestRemindersPrecedeEachDateByADay(t *testing.T) {
	group := newTestGroup(t, withTermMonths(2))
	member := group.addMember()

	reminders, err := group.Consortiums.ListReminders(t.Context(), auth.Principal{CustomerID: member.ID})

	require.NoError(t, err)
	bodiesByTime := map[string]string{}
	for _, reminder := range reminders {
		bodiesByTime[locale.English.FormatTime(reminder.RemindAt)] = reminder.Body
	}
	assert.Equal(t, map[string]string{
		"14 Feb 2027, 09:00": "Gado 100, quota 1: instalment 2 is due on 15 Feb 2027.",
		"18 Jan 2027, 09:00": "Gado 100, quota 1: place or change your bid by 19 Jan 2027, 18:00 (Brasília time).",
	}, bodiesByTime)
}

func TestAwardedQuotaHasNoNextDraw(t *testing.T) {
	group := newTestGroup(t)
	member := group.addAwardedMember()
	activeQuota := apitest.DecodeBody[api.Quota](group.sendJoin(member.Customer))

	quota, err := consortium.FindNextDrawQuota(group.DB, member.ID)

	require.NoError(t, err)
	assert.Equal(t, activeQuota.ID, quota.ID)
}

func formatMovements(movements []consortium.FutureMovement) []string {
	var lines []string
	for _, movement := range movements {
		lines = append(lines, fmt.Sprintf("%s %d", movement.Date, movement.AmountCents))
	}
	return lines
}

func TestFutureMovementsDateAnOverdueInstalmentToday(t *testing.T) {
	group := newTestGroup(t, withTermMonths(3))
	member := group.addMember()
	group.SetTime("2027-03-02 10:00")

	movements, err := consortium.ListFutureMovements(group.DB, member.ID)

	require.NoError(t, err)
	assert.Equal(t, []string{"2027-03-02 -3997500", "2027-03-15 -3900000"}, formatMovements(movements))
}

func TestFutureMovementsOfACancelledQuotaAreItsRefund(t *testing.T) {
	group := newTestGroup(t)
	member := group.addMember()
	group.SetTime("2027-01-16 10:00")
	member.sendCancellation(1_000_00).RequireSuccess()

	movements, err := consortium.ListFutureMovements(group.DB, member.ID)

	require.NoError(t, err)
	assert.Equal(t, []string{"2035-04-15 100000"}, formatMovements(movements))
}

func TestNewQuotaMovementsStartToday(t *testing.T) {
	group := newTestGroup(t, withTermMonths(2))

	movements, err := consortium.ListNewQuotaMovements(group.DB, group.id)

	require.NoError(t, err)
	assert.Equal(t, []string{"2027-01-08 -5850000", "2027-02-15 -5850000"}, formatMovements(movements))
}
