package notification_test

import (
	"context"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/auth"
	"porteira/server/internal/notification"
)

type fakeReminderSource []api.Reminder

func (s fakeReminderSource) ListReminders(context.Context, auth.Principal) ([]api.Reminder, error) {
	return s, nil
}

func buildReminder(t *testing.T, category api.NotificationCategory, remindAt string) api.Reminder {
	return api.Reminder{ID: remindAt, Category: category, RemindAt: apitest.ParseTime(t, remindAt)}
}

func createCustomerWithReminders(t *testing.T, sources ...notification.ReminderSource) *apitest.Customer {
	server := apitest.NewServer(t)
	server.Notifications.ReminderSources = sources
	return server.CreateCustomer()
}

func listReminders(holder *apitest.Customer) []api.Reminder {
	return apitest.DecodeBody[[]api.Reminder](holder.Get("/reminders"))
}

func TestNewCustomerHasNoReminders(t *testing.T) {
	assert.Empty(t, listReminders(apitest.NewServer(t).CreateCustomer()))
}

func TestRemindersOfAllSourcesAreInTimeOrder(t *testing.T) {
	earlier, later := buildReminder(t, "insurance", "2027-01-10 09:00"), buildReminder(t, "consortium", "2027-01-14 09:00")
	holder := createCustomerWithReminders(t, fakeReminderSource{later}, fakeReminderSource{earlier})

	assert.Equal(t, []api.Reminder{earlier, later}, listReminders(holder))
}

func TestPastReminderIsOmitted(t *testing.T) {
	holder := createCustomerWithReminders(t, fakeReminderSource{buildReminder(t, "consortium", "2027-01-08 10:00")})

	assert.Empty(t, listReminders(holder))
}

func TestReminderOfADisabledCategoryIsOmitted(t *testing.T) {
	holder := createCustomerWithReminders(t, fakeReminderSource{buildReminder(t, "consortium", "2027-01-14 09:00")})

	updatePreference(holder, "consortium", false).RequireSuccess()

	assert.Empty(t, listReminders(holder))
}

func TestOnlyTheEarliest60RemindersAreListed(t *testing.T) {
	expected := slices.Repeat([]api.Reminder{buildReminder(t, "consortium", "2027-01-14 09:00")}, 60)
	holder := createCustomerWithReminders(t, fakeReminderSource{buildReminder(t, "hedge", "2027-03-01 09:00")}, fakeReminderSource(expected))

	assert.Equal(t, expected, listReminders(holder))
}
