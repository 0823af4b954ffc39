package hedge

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/marketdata"
)

// GetOverview returns everything that Hedge & FX shows.
func (s *Service) GetOverview(ctx context.Context, accountID uuid.UUID) (api.HedgeOverview, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	account, err := ledger.GetAccount(db, accountID)
	if err != nil {
		return api.HedgeOverview{}, err
	}
	requests, err := s.ListOpenRequests(ctx, account.CustomerID)
	if err != nil {
		return api.HedgeOverview{}, err
	}
	prices, err := marketdata.GetLatestPrices(db, calendar.GetDate(now))
	if err != nil {
		return api.HedgeOverview{}, err
	}
	dollarHistory, err := marketdata.ListFxRates(db, api.MarketSymbolUSD, calendar.GetDate(now))
	return api.HedgeOverview{
		ReferencePrices: prices.ToResponse(),
		DollarHistory:   dollarHistory,
		OpenHedges:      buildResponses(requests, prices, now),
		ReceivableCents: account.ReceivableCents,
	}, err
}

// ListRequests returns one page of a customer's requests and contracts, newest first.
func (s *Service) ListRequests(ctx context.Context, customerID uuid.UUID, cursor string) (api.HedgePage, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	page, err := database.FindPage[Request](selectCustomerRequests(db, customerID), cursor)
	if err != nil {
		return api.HedgePage{}, err
	}
	prices, err := marketdata.GetLatestPrices(db, calendar.GetDate(now))
	return api.HedgePage{Items: buildResponses(page.Rows, prices, now), NextCursor: page.NextCursor}, err
}

// GetCustomerRequest returns one of a customer's requests.
func (s *Service) GetCustomerRequest(ctx context.Context, customerID, requestID uuid.UUID) (api.HedgeRequest, error) {
	db := s.DB.WithContext(ctx)
	request, err := takeRequest(selectCustomerRequests(db, customerID), requestID)
	if err != nil {
		return api.HedgeRequest{}, err
	}
	return loadResponse(db, request)
}

// loadResponse returns the API form of request at the latest reference prices.
func loadResponse(db *gorm.DB, request Request) (api.HedgeRequest, error) {
	now := db.NowFunc()
	prices, err := marketdata.GetLatestPrices(db, calendar.GetDate(now))
	return request.toResponse(prices, now), err
}

func buildResponses(requests []Request, prices marketdata.LatestPrices, now time.Time) []api.HedgeRequest {
	responses := make([]api.HedgeRequest, len(requests))
	for index, request := range requests {
		responses[index] = request.toResponse(prices, now)
	}
	return responses
}

func (r Request) toResponse(prices marketdata.LatestPrices, now time.Time) api.HedgeRequest {
	response := api.HedgeRequest{
		ID:              r.ID,
		Kind:            r.Kind,
		Underlying:      api.HedgeUnderlying(r.Underlying),
		Quantity:        r.Quantity,
		Unit:            r.Unit,
		Direction:       r.Direction,
		Maturity:        r.Maturity,
		FixingDate:      r.FixingDate,
		Status:          r.GetStatus(now),
		RequestedAt:     r.RequestedAt,
		AcceptedAt:      database.GetValueOrZero(r.AcceptedAt),
		ClosedAt:        database.GetValueOrZero(r.ClosedAt),
		DeclineReason:   r.DeclineReason,
		Result:          r.GetResult(prices),
		TransactionID:   database.GetValueOrZero(r.TransactionID),
		ReceivableCents: r.ReceivableCents,
	}
	if r.Quote != nil {
		response.Quote = api.HedgeQuote{
			ID:               r.Quote.ID,
			HedgeRequestID:   r.ID,
			Price:            r.Quote.Price,
			LockedPrice:      r.Quote.LockedPrice,
			LockedValueCents: r.CalculateValueCents(r.Quote.LockedPrice),
			InitialPtax:      database.GetValueOrZero(r.Quote.InitialPTAX),
			BusinessDayCount: database.GetValueOrZero(r.Quote.BusinessDayCount),
			CreatedAt:        r.Quote.CreatedAt,
			ExpiresAt:        r.Quote.ExpiresAt,
			Scenarios:        r.listScenarios(),
		}
	}
	return response
}
