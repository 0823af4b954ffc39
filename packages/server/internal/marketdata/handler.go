package marketdata

import (
	"context"
	"slices"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
)

// Handler serves the stored exchange rates.
type Handler struct{ Service *Service }

func (h Handler) ListFxRates(ctx context.Context, _ api.ListFxRatesRequestObject) (api.ListFxRatesResponseObject, error) {
	db, today := h.Service.DB.WithContext(ctx), calendar.GetDate(h.Service.Clock.Now())
	response := api.ListFxRates200JSONResponse{}
	for _, currency := range Currencies {
		rates, err := ListFxRates(db, currency, today)
		if err != nil {
			return nil, err
		}
		response = append(response, rates...)
	}
	slices.SortStableFunc(response, func(first, second api.FxRate) int { return second.Date.Compare(first.Date) })
	return response, nil
}
