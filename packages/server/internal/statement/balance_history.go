package statement

import (
	"context"
	"fmt"

	"porteira/server/internal/calendar"
	"porteira/server/internal/ledger"
)

// ListDailyBalances returns the closing balance of each of the dayCount days before today, oldest
// first, followed by the current balance.
func (s *Service) ListDailyBalances(ctx context.Context, account ledger.Account, dayCount int) ([]int64, error) {
	firstDayEnd := calendar.GetDate(s.Clock.Now()).AddDays(1-dayCount).ToInstant(0, 0)
	var dailyChanges []struct {
		DayIndex    int
		ChangeCents int64
	}
	// The upper bound leaves out transactions that committed after account was read.
	err := s.DB.WithContext(ctx).Raw(`
		SELECT date_part('day', created_at - ?)::int + 1 AS day_index, sum(amount_cents)::bigint AS change_cents
		FROM transactions WHERE account_id = ? AND created_at BETWEEN ? AND ? GROUP BY day_index`,
		firstDayEnd, account.ID, firstDayEnd, account.UpdatedAt).Find(&dailyChanges).Error
	if err != nil {
		return nil, fmt.Errorf("sum daily changes accountID=%s: %w", account.ID, err)
	}

	balancesCents := make([]int64, dayCount+1)
	for dayIndex := range balancesCents {
		balancesCents[dayIndex] = account.BalanceCents
		for _, change := range dailyChanges {
			if change.DayIndex > dayIndex && dayIndex < dayCount {
				balancesCents[dayIndex] -= change.ChangeCents
			}
		}
	}
	return balancesCents, nil
}
