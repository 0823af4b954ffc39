package marketdata

import (
	"context"
	"errors"
	"fmt"
	"time"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/job"
)

// refetchDayCount days before the last fetched rate are requested again, to pick up corrections.
const refetchDayCount = 10

// ListJobs returns the rate refresh.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "refresh_fx_rates", Interval: 10 * time.Minute, Run: s.RefreshRates}}
}

// GetLastClosingDate returns the last business day whose PTAX is out at now. The closing bulletin
// appears at about 13:10.
func GetLastClosingDate(now time.Time) calendar.Date {
	today := calendar.GetDate(now)
	if calendar.IsBusinessDay(today) && !now.Before(today.ToInstant(13, 30)) {
		return today
	}
	return calendar.AddBusinessDays(today, -1)
}

// RefreshRates fetches each currency that lacks the last closing rate. A failure of the source is
// logged, not returned: the stored rates stay in use and the next run tries again.
func (s *Service) RefreshRates(ctx context.Context) error {
	if s.RateSource == nil {
		return nil
	}
	closingDate := GetLastClosingDate(s.Clock.Now())
	var failures []error
	for _, currency := range Currencies {
		failures = append(failures, s.refreshCurrency(ctx, currency, closingDate))
	}
	return errors.Join(failures...)
}

func (s *Service) refreshCurrency(ctx context.Context, currency api.MarketSymbol, closingDate calendar.Date) error {
	db := s.DB.WithContext(ctx)
	var lastFetched ReferencePrice
	err := db.Where("symbol = ? AND source = ? AND date <= ?", currency, SourceFeed, closingDate).
		Order("date DESC").Limit(1).Find(&lastFetched).Error
	if err != nil {
		return fmt.Errorf("find last fetched rate currency=%s: %w", currency, err)
	}
	if lastFetched.Date == closingDate {
		return nil
	}

	start := closingDate.AddDays(-historyDayCount)
	if !lastFetched.Date.IsZero() {
		start = lastFetched.Date.AddDays(-refetchDayCount)
	}
	rates, err := s.RateSource.FetchRates(ctx, currency, start, closingDate)
	if err != nil || len(rates) == 0 {
		s.Logger.WarnContext(ctx, "rate source returned no rates", "currency", currency, "error", err)
		return nil
	}
	return storePrices(db, rates)
}
