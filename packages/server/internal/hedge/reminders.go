package hedge

import (
	"context"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
)

const reminderHour = 9

// ListReminders returns a reminder on the business day before each accepted contract matures.
func (s *Service) ListReminders(ctx context.Context, principal auth.Principal) ([]api.Reminder, error) {
	contracts, err := ListAcceptedContracts(s.DB.WithContext(ctx), principal.CustomerID)
	if err != nil {
		return nil, err
	}
	var reminders []api.Reminder
	for _, contract := range contracts {
		remindAt := contract.FixingDate.ToInstant(reminderHour, 0)
		if !remindAt.After(s.Clock.Now()) {
			continue
		}
		reminders = append(reminders, api.Reminder{
			ID:       "hedge-maturity-" + contract.ID.String(),
			Category: api.NotificationCategoryHedge,
			RemindAt: remindAt,
			Title:    contract.buildMessage("reminder.hedge_maturity.title").Translate(ctx),
			Body:     contract.buildMessage("reminder.hedge_maturity.body").Translate(ctx),
			Link:     contract.GetLink(),
		})
	}
	return reminders, nil
}
