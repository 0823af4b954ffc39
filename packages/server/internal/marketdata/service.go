// Package marketdata stores the reference prices of currencies and commodities.
package marketdata

import (
	"context"
	"net/http"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/calendar"
	"porteira/server/internal/core"
)

// Refusals of a price that a staff member enters.
var (
	ErrDateInvalid     = apierror.Define(http.StatusUnprocessableEntity, "reference_date_invalid")
	ErrPriceOutOfRange = apierror.Define(http.StatusUnprocessableEntity, "reference_price_out_of_range")
	ErrPriceDeviation  = apierror.Define(http.StatusUnprocessableEntity, "reference_price_deviation")
)

// RateSource publishes closing exchange rates.
type RateSource interface {
	// FetchRates returns at most one selling rate per date from start to end, inclusive.
	FetchRates(ctx context.Context, currency api.MarketSymbol, start, end calendar.Date) ([]ReferencePrice, error)
}

// Service refreshes and serves the reference prices.
type Service struct {
	core.Services
	// RateSource is nil when operators enter the rates.
	RateSource RateSource
}
