package hedge

import (
	"context"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

// ListActionItems returns the quotes that the customer can still accept.
func (s *Service) ListActionItems(ctx context.Context, account ledger.Account) ([]api.ActionItem, error) {
	query := selectCustomerRequests(s.DB.WithContext(ctx), account.CustomerID).Where("status = ?", api.HedgeStatusQuoted)
	requests, err := findRequests(query.Order("id"))
	if err != nil {
		return nil, err
	}
	var items []api.ActionItem
	for _, request := range requests {
		if request.Quote.IsExpired(s.Clock.Now()) {
			continue
		}
		expiryTime := locale.NewTextParam("time", request.Quote.ExpiresAt.In(calendar.Location).Format("15:04"))
		items = append(items, api.ActionItem{
			Category: api.NotificationCategoryHedge,
			Tone:     api.ActionItemToneWarning,
			Title:    locale.NewMessage("action_item.hedge_quote.title").Translate(ctx),
			Subtitle: request.buildMessage("action_item.hedge_quote.subtitle", expiryTime).Translate(ctx),
			Link:     request.GetLink(),
		})
	}
	return items, nil
}
