package notification

import (
	"context"
	"slices"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
)

// iOS keeps at most 64 scheduled notifications for an app.
const maxReminderCount = 60

// ReminderSource is a feature with dates to remind the customer of.
type ReminderSource interface {
	ListReminders(ctx context.Context, principal auth.Principal) ([]api.Reminder, error)
}

// ListReminders returns the earliest future reminders of the customer's enabled categories.
func (s *Service) ListReminders(ctx context.Context, principal auth.Principal) ([]api.Reminder, error) {
	disabledCategories, err := listDisabledCategories(s.DB.WithContext(ctx), principal.CustomerID)
	if err != nil {
		return nil, err
	}
	reminders := []api.Reminder{}
	for _, source := range s.ReminderSources {
		sourceReminders, err := source.ListReminders(ctx, principal)
		if err != nil {
			return nil, err
		}
		reminders = append(reminders, sourceReminders...)
	}
	now := s.Clock.Now()
	reminders = slices.DeleteFunc(reminders, func(reminder api.Reminder) bool {
		return !reminder.RemindAt.After(now) || slices.Contains(disabledCategories, reminder.Category)
	})
	slices.SortStableFunc(reminders, func(first, second api.Reminder) int { return first.RemindAt.Compare(second.RemindAt) })
	return reminders[:min(len(reminders), maxReminderCount)], nil
}
