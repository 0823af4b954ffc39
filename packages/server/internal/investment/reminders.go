package investment

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
)

const reminderHour = 9

// ListReminders returns one reminder for each day on which locked lots of a position are released.
func (s *Service) ListReminders(ctx context.Context, principal auth.Principal) ([]api.Reminder, error) {
	var releases []struct {
		PositionID  uuid.UUID
		ProductName string
		ReleaseOn   calendar.Date
	}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT DISTINCT position_id, investment_products.name AS product_name, release_on
		FROM investment_positions
		JOIN investment_products ON investment_products.id = product_id
		JOIN investment_lots ON position_id = investment_positions.id
		WHERE customer_id = ? AND quantity > 0 AND release_on >= ? ORDER BY release_on`,
		principal.CustomerID, getToday(s.DB)).Find(&releases).Error
	if err != nil {
		return nil, fmt.Errorf("list lot releases customerID=%s: %w", principal.CustomerID, err)
	}
	reminders := make([]api.Reminder, len(releases))
	for index, release := range releases {
		reminders[index] = api.Reminder{
			ID:       fmt.Sprintf("investment-release-%s-%s", release.PositionID, release.ReleaseOn),
			Category: api.NotificationCategoryInvestments,
			RemindAt: release.ReleaseOn.ToInstant(reminderHour, 0),
			Title:    locale.NewMessage("reminder.investment_released.title").Translate(ctx),
			Body:     locale.NewMessage("reminder.investment_released.body", locale.NewTextParam("productName", release.ProductName)).Translate(ctx),
			Link:     "investments/positions/" + release.PositionID.String(),
		}
	}
	return reminders, nil
}
