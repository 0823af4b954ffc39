// Package statement reads a customer's transactions.
package statement

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/core"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
)

// Service reads statements.
type Service struct {
	core.Services
}

// ListTransactions returns one page of the statement, newest first.
func (s *Service) ListTransactions(ctx context.Context, accountID uuid.UUID, params api.ListTransactionsParams) (api.TransactionPage, error) {
	period, err := resolvePeriod(params.From, params.To, calendar.GetDate(s.Clock.Now()), maxQueryDayCount)
	if err != nil {
		return api.TransactionPage{}, err
	}
	query := s.DB.WithContext(ctx).Where("account_id = ? AND created_at >= ? AND created_at < ?", accountID, period.start, period.end)
	switch params.Direction {
	case api.TransactionDirectionIn:
		query = query.Where("amount_cents > 0")
	case api.TransactionDirectionOut:
		query = query.Where("amount_cents < 0")
	}
	page, err := database.FindPage[ledger.Transaction](query, params.Cursor)
	return api.TransactionPage{Items: toResponses(ctx, page.Rows), NextCursor: page.NextCursor}, err
}

// ListRecentTransactions returns the account's newest rowCount transactions, however old.
func (s *Service) ListRecentTransactions(ctx context.Context, accountID uuid.UUID, rowCount int) ([]api.Transaction, error) {
	var transactions []ledger.Transaction
	err := s.DB.WithContext(ctx).Where("account_id = ?", accountID).Order("created_at DESC, id DESC").Limit(rowCount).Find(&transactions).Error
	if err != nil {
		return nil, fmt.Errorf("list recent transactions accountID=%s: %w", accountID, err)
	}
	return toResponses(ctx, transactions), nil
}

// GetTransaction returns one of the account's transactions.
func (s *Service) GetTransaction(ctx context.Context, accountID, transactionID uuid.UUID) (api.Transaction, error) {
	var transaction ledger.Transaction
	if err := s.DB.WithContext(ctx).Where("id = ? AND account_id = ?", transactionID, accountID).Take(&transaction).Error; err != nil {
		return api.Transaction{}, fmt.Errorf("get transaction id=%s: %w", transactionID, err)
	}
	return transaction.ToResponse(ctx), nil
}

func toResponses(ctx context.Context, transactions []ledger.Transaction) []api.Transaction {
	responses := make([]api.Transaction, len(transactions))
	for index, transaction := range transactions {
		responses[index] = transaction.ToResponse(ctx)
	}
	return responses
}
