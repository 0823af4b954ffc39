// Package home assembles the Home screen from the other features.
package home

import (
	"context"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/core"
	"porteira/server/internal/ledger"
	"porteira/server/internal/notification"
	"porteira/server/internal/statement"
)

const (
	recentTransactionCount = 5
	sparklineDayCount      = 30
)

// ActionItemSource is a feature that can have something waiting for the customer.
type ActionItemSource interface {
	ListActionItems(ctx context.Context, account ledger.Account) ([]api.ActionItem, error)
}

// Service reads the Home summary.
type Service struct {
	core.Services
	Statements        *statement.Service
	ActionItemSources []ActionItemSource
}

// GetHome returns everything that Home shows.
func (s *Service) GetHome(ctx context.Context, principal auth.Principal) (api.Home, error) {
	db := s.DB.WithContext(ctx)
	account, err := ledger.GetAccount(db, principal.AccountID)
	if err != nil {
		return api.Home{}, err
	}
	home := api.Home{Customer: principal.ToResponse(), Account: account.ToResponse(), ActionItems: []api.ActionItem{}}
	if home.DailyBalancesCents, err = s.Statements.ListDailyBalances(ctx, account, sparklineDayCount); err != nil {
		return api.Home{}, err
	}
	if home.RecentTransactions, err = s.Statements.ListRecentTransactions(ctx, account.ID, recentTransactionCount); err != nil {
		return api.Home{}, err
	}
	if home.UnreadNotificationCount, err = notification.CountUnread(db, principal.CustomerID); err != nil {
		return api.Home{}, err
	}
	for _, source := range s.ActionItemSources {
		actionItems, err := source.ListActionItems(ctx, account)
		if err != nil {
			return api.Home{}, err
		}
		home.ActionItems = append(home.ActionItems, actionItems...)
	}
	return home, nil
}
