// Package statement lists, searches and exports a customer's transactions.
package statement

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/core"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/usertext"
)

// Service reads statements.
type Service struct {
	core.Services
}

// ListTransactions returns one page of the statement, newest first.
func (s *Service) ListTransactions(ctx context.Context, accountID uuid.UUID, params api.ListTransactionsParams) (api.TransactionPage, error) {
	period, err := ResolvePeriod(params.From, params.To, calendar.GetDate(s.Clock.Now()), maxQueryDayCount)
	if err != nil {
		return api.TransactionPage{}, err
	}
	db, searchText := s.DB.WithContext(ctx), usertext.FoldText(params.Search)
	query := db.Where("account_id = ? AND created_at >= ?", accountID, period.Start)
	// A cursor replaces the period's end. Given both upper bounds, PostgreSQL starts the index scan
	// at the period's end and steps over every earlier page.
	isFirstPage := params.Cursor == ""
	if isFirstPage {
		query = query.Where("created_at < ?", period.End)
	}
	switch params.Direction {
	case api.TransactionDirectionIn:
		query = query.Where("amount_cents > 0")
	case api.TransactionDirectionOut:
		query = query.Where("amount_cents < 0")
	}
	if searchText != "" {
		query = query.Where(buildSearchCondition(ctx, searchText))
	}
	page, err := database.FindPage[ledger.Transaction](query, params.Cursor)
	if err != nil {
		return api.TransactionPage{}, err
	}

	response := api.TransactionPage{Items: toResponses(ctx, page.Rows), NextCursor: page.NextCursor}
	if isFirstPage && searchText == "" {
		response.Totals, response.IsAccountEmpty, err = summarizePeriod(db, accountID, period)
	}
	return response, err
}

// summarizePeriod reads only columns of the index transactions_statement.
func summarizePeriod(db *gorm.DB, accountID uuid.UUID, period Period) (totals *api.StatementTotals, isAccountEmpty bool, err error) {
	var summary struct {
		api.StatementTotals
		IsAccountEmpty bool
	}
	err = db.Raw(`
		SELECT coalesce(sum(amount_cents) FILTER (WHERE amount_cents > 0), 0)::bigint AS in_cents,
			coalesce(-sum(amount_cents) FILTER (WHERE amount_cents < 0), 0)::bigint AS out_cents,
			(SELECT max(created_at) FROM transactions WHERE account_id = ?) IS NULL AS is_account_empty
		FROM transactions WHERE account_id = ? AND created_at >= ? AND created_at < ?`,
		accountID, accountID, period.Start, period.End).Find(&summary).Error
	if err != nil {
		return nil, false, fmt.Errorf("sum period accountID=%s: %w", accountID, err)
	}
	return &summary.StatementTotals, summary.IsAccountEmpty, nil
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
