package customer

import (
	"context"

	"porteira/server/internal/api"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

// ListActionItems returns one warning while any recovery request for the account is pending.
func (s *Service) ListActionItems(ctx context.Context, account ledger.Account) ([]api.ActionItem, error) {
	recoveries, err := s.ListPendingRecoveries(ctx, account.CustomerID)
	if err != nil || len(recoveries) == 0 {
		return nil, err
	}
	return []api.ActionItem{{
		Category: api.NotificationCategorySecurity,
		Tone:     api.ActionItemToneNegative,
		Title:    locale.NewMessage("action_item.recovery.title").Translate(ctx),
		Subtitle: locale.NewMessage("action_item.recovery.subtitle").Translate(ctx),
		Link:     recoveryLink,
	}}, nil
}
