package consortium

import (
	"context"
	"fmt"
	"slices"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
)

const (
	reminderHour = 9
	// A phone that stays without signal still has this many instalments scheduled.
	remindedInstalmentCount = 3
)

// ListReminders returns a reminder on the morning before each coming due date and bid cutoff.
func (s *Service) ListReminders(ctx context.Context, principal auth.Principal) ([]api.Reminder, error) {
	var quotas []Quota
	err := selectQuotas(s.DB.WithContext(ctx), principal.CustomerID).Where("next_due_date IS NOT NULL").Order("quotas.id").Find(&quotas).Error
	if err != nil {
		return nil, fmt.Errorf("list quotas for reminders customerID=%s: %w", principal.CustomerID, err)
	}
	now := s.Clock.Now()
	var reminders []api.Reminder
	for _, quota := range quotas {
		for _, instalment := range quota.listUnpaidInstalments(calendar.GetDate(now), remindedInstalmentCount) {
			reminders = append(reminders, buildReminder(ctx, quota, "instalment_due", instalment.DueDate, quota.listInstalmentParams(instalment)...))
		}
		if cutoffAt := quota.Group.BidCutoffAt; quota.Status == api.QuotaStatusActive {
			reminder := buildReminder(ctx, quota, "bid_cutoff", calendar.GetDate(cutoffAt), locale.NewTimeParam("cutoffAt", cutoffAt))
			reminder.Link += "/bid"
			reminders = append(reminders, reminder)
		}
	}
	return slices.DeleteFunc(reminders, func(reminder api.Reminder) bool { return !reminder.RemindAt.After(now) }), nil
}

func buildReminder(ctx context.Context, quota Quota, kind string, eventDate calendar.Date, params ...locale.Param) api.Reminder {
	return api.Reminder{
		ID:       fmt.Sprintf("%s:%s:%s", kind, quota.ID, eventDate),
		Category: api.NotificationCategoryConsortium,
		RemindAt: eventDate.AddDays(-1).ToInstant(reminderHour, 0),
		Title:    quota.newMessage("reminder."+kind+".title", params...).Translate(ctx),
		Body:     quota.newMessage("reminder."+kind+".body", params...).Translate(ctx),
		Link:     quota.GetLink(),
	}
}
