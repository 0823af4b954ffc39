// Package forecast projects an account's balance from the future movements that the other features
// know and the entries that the customer plans.
package forecast

import (
	"context"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/consortium"
	"porteira/server/internal/core"
	"porteira/server/internal/hedge"
	"porteira/server/internal/ledger"
)

const previewMonthCount = 12

// Service builds forecasts.
type Service struct {
	core.Services
	Hedges *hedge.Service
}

func (s *Service) getForecast(ctx context.Context, accountID uuid.UUID, monthCount int) (api.Forecast, error) {
	loaded, err := s.loadProjection(ctx, accountID, monthCount)
	if err != nil {
		return api.Forecast{}, err
	}
	return loaded.toResponse(), nil
}

// previewForecast returns the first negative period with the operation that params describe.
func (s *Service) previewForecast(ctx context.Context, accountID uuid.UUID, params api.PreviewForecastParams) (api.ForecastPreview, error) {
	loaded, err := s.loadProjection(ctx, accountID, previewMonthCount)
	if err != nil {
		return api.ForecastPreview{}, err
	}
	loaded.addMovements(api.ForecastMovement{Date: loaded.startDate, AmountCents: -params.DebitCents})
	if params.GroupID != uuid.Nil {
		instalments, err := consortium.ListNewQuotaMovements(s.DB.WithContext(ctx), params.GroupID)
		if err != nil {
			return api.ForecastPreview{}, err
		}
		loaded.addMovements(convertQuotaMovements(ctx, instalments)...)
	}

	periods := loaded.toResponse().NegativePeriods
	if len(periods) > 0 && (params.UntilDate.IsZero() || periods[0].StartDate.Before(params.UntilDate)) {
		return api.ForecastPreview{NegativePeriod: periods[0]}, nil
	}
	return api.ForecastPreview{}, nil
}

func (s *Service) loadProjection(ctx context.Context, accountID uuid.UUID, monthCount int) (*projection, error) {
	db, today := s.DB.WithContext(ctx), calendar.GetDate(s.Clock.Now())
	account, err := ledger.GetAccount(db, accountID)
	if err != nil {
		return nil, err
	}
	knownMovements, err := s.listKnownMovements(ctx, account)
	if err != nil {
		return nil, err
	}
	plannedEntries, err := findPlannedEntries(db, account.ID)
	if err != nil {
		return nil, err
	}

	loaded := &projection{
		startDate:      today,
		endDate:        today.AddMonths(monthCount),
		balanceCents:   account.BalanceCents,
		movements:      []api.ForecastMovement{},
		plannedEntries: plannedEntries,
	}
	loaded.addMovements(knownMovements...)
	for _, entry := range plannedEntries {
		loaded.addMovements(entry.listMovements(loaded.startDate, loaded.endDate)...)
	}
	return loaded, nil
}
