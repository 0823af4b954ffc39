package insurance

import (
	"context"
	"fmt"
	"slices"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
)

const reminderHour = 9

// expiryReminderDayCounts are how long before a policy's last day its reminders come.
var expiryReminderDayCounts = []int{renewalDayCount, 7, 0}

// ListReminders returns the future reminders of policy expiry and of each quote's last day.
func (s *Service) ListReminders(ctx context.Context, principal auth.Principal) ([]api.Reminder, error) {
	proposals, err := listProposalsWithDeadline(s.DB.WithContext(ctx), principal.CustomerID)
	if err != nil {
		return nil, err
	}
	var reminders []api.Reminder
	for _, proposal := range proposals {
		if proposal.Status == api.InsuranceStatusQuoted {
			reminders = append(reminders, proposal.buildReminder(ctx, "reminder.insurance_quote", proposal.Quote.ValidUntil, 0))
		} else if proposal.isRenewable() {
			for _, leadDayCount := range expiryReminderDayCounts {
				reminders = append(reminders, proposal.buildReminder(ctx, "reminder.insurance_expiry", proposal.Quote.EndDate, leadDayCount))
			}
		}
	}
	now := s.Clock.Now()
	return slices.DeleteFunc(reminders, func(reminder api.Reminder) bool { return !reminder.RemindAt.After(now) }), nil
}

func (p Proposal) buildReminder(ctx context.Context, messageID string, deadline calendar.Date, leadDayCount int) api.Reminder {
	return api.Reminder{
		ID:       fmt.Sprintf("%s:%s:%d", messageID, p.ID, leadDayCount),
		Category: api.NotificationCategoryInsurance,
		RemindAt: deadline.AddDays(-leadDayCount).ToInstant(reminderHour, 0),
		Title:    locale.NewMessage(messageID + ".title").Translate(ctx),
		Body:     p.describeDeadline(ctx, messageID+".body", deadline),
		Link:     p.GetLink(),
	}
}
