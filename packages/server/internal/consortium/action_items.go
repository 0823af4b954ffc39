package consortium

import (
	"context"

	"porteira/server/internal/api"
	"porteira/server/internal/ledger"
)

// ListActionItems returns the customer's next or overdue instalment, for Home.
func (s *Service) ListActionItems(ctx context.Context, account ledger.Account) ([]api.ActionItem, error) {
	next, err := FindNextInstalment(s.DB.WithContext(ctx), account.CustomerID)
	if next == nil {
		return nil, err
	}
	messageID, tone := "action_item.instalment_due", api.ActionItemToneAccent
	if next.Status == api.InstalmentStatusOverdue {
		messageID, tone = "action_item.instalment_overdue", api.ActionItemToneNegative
	}
	params := next.Quota.listInstalmentParams(next.Instalment)
	return []api.ActionItem{{
		Category:    api.NotificationCategoryConsortium,
		Tone:        tone,
		Title:       next.Quota.newMessage(messageID+".title", params...).Translate(ctx),
		Subtitle:    next.Quota.newMessage(messageID+".subtitle", params...).Translate(ctx),
		AmountCents: next.TotalCents,
		Link:        next.Quota.GetLink(),
	}}, nil
}
