package hedge

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/marketdata"
)

// ExpectedSettlement is what an accepted contract would pay at the latest reference price.
type ExpectedSettlement struct {
	// Maturity is in the past while the contract waits for its fixing.
	Maturity calendar.Date
	// ResultCents is positive for a credit, and 0 when no reference price is stored.
	ResultCents int64
	Summary     locale.Message
	Link        string
}

// ListOpenRequests returns a customer's requests that wait for a quote, hold one or can be quoted
// again, and their accepted contracts: quoted and expired ones first, then by maturity.
// Request.GetStatus tells them apart.
func (s *Service) ListOpenRequests(ctx context.Context, customerID uuid.UUID) ([]Request, error) {
	return findRequests(selectCustomerRequests(s.DB.WithContext(ctx), customerID).
		Where("status IN ('requested', 'accepted') OR (status = 'quoted' AND fixing_date >= ?)", calendar.GetDate(s.Clock.Now())).
		Order("status = 'quoted' DESC, maturity, id"))
}

// ListExpectedSettlements returns one estimate per accepted contract of a customer, by maturity.
func (s *Service) ListExpectedSettlements(ctx context.Context, customerID uuid.UUID) ([]ExpectedSettlement, error) {
	db := s.DB.WithContext(ctx)
	contracts, err := ListAcceptedContracts(db, customerID)
	if err != nil || len(contracts) == 0 {
		return nil, err
	}
	prices, err := marketdata.GetLatestPrices(db, calendar.GetDate(s.Clock.Now()))
	if err != nil {
		return nil, err
	}
	settlements := make([]ExpectedSettlement, len(contracts))
	for index, contract := range contracts {
		settlements[index] = ExpectedSettlement{
			Maturity:    contract.Maturity,
			ResultCents: contract.GetResult(prices).AmountCents,
			Summary:     contract.GetSummary(),
			Link:        contract.GetLink(),
		}
	}
	return settlements, nil
}

// ListAcceptedContracts returns a customer's unsettled contracts, by maturity.
func ListAcceptedContracts(db *gorm.DB, customerID uuid.UUID) ([]Request, error) {
	return findRequests(selectCustomerRequests(db, customerID).Where("status = ?", api.HedgeStatusAccepted).Order("maturity, id"))
}

// FindPageByStatus returns one page of every customer's requests with a stored status, newest first.
func FindPageByStatus(db *gorm.DB, status api.HedgeStatus, cursor string) (database.Page[Request], error) {
	return database.FindPage[Request](selectRequests(db).Where("status = ?", status), cursor)
}

// SelectWaitingForQuote returns the query of the advisors' queue.
func SelectWaitingForQuote(db *gorm.DB) *gorm.DB {
	return selectRequests(db).Where("status = ?", api.HedgeStatusRequested)
}

// ListWaitingForQuote returns the first page of the advisors' queue, longest wait first.
func ListWaitingForQuote(db *gorm.DB) ([]Request, error) {
	return findRequests(SelectWaitingForQuote(db).Order("requested_at, id").Limit(database.PageSize))
}

// SelectWaitingForFixing returns the query of the matured contracts whose fixing is not stored.
func SelectWaitingForFixing(db *gorm.DB, today calendar.Date) *gorm.DB {
	return selectRequests(db).Where(isMaturedSQL, today).Where("NOT " + hasFixingSQL)
}

// ListWaitingForFixing returns the first page of SelectWaitingForFixing, by maturity.
func ListWaitingForFixing(db *gorm.DB, today calendar.Date) ([]Request, error) {
	return findRequests(SelectWaitingForFixing(db, today).Order("maturity, id").Limit(database.PageSize))
}
