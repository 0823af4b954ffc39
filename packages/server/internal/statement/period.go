package statement

import (
	"net/http"
	"time"

	"porteira/server/internal/apierror"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
)

// Refusals of a date range.
var (
	ErrPeriodReversed = apierror.Define(http.StatusUnprocessableEntity, "period_reversed")
	ErrPeriodTooLong  = apierror.Define(http.StatusUnprocessableEntity, "period_too_long")
)

const (
	defaultDayCount   = 30
	maxQueryDayCount  = 90
	maxExportDayCount = 366
)

// period is the instants in [start, end).
type period struct {
	start, end time.Time
}

// resolvePeriod converts inclusive dates. A zero to is today; a zero from gives defaultDayCount days.
func resolvePeriod(from, to, today calendar.Date, maxDayCount int) (period, error) {
	if to.IsZero() {
		to = today
	}
	if from.IsZero() {
		from = to.AddDays(1 - defaultDayCount)
	}
	if from.After(to) {
		return period{}, ErrPeriodReversed.WithField("from")
	}
	if to.CountDaysSince(from)+1 > maxDayCount {
		return period{}, ErrPeriodTooLong.WithParams(locale.NewIntegerParam("maxDayCount", maxDayCount)).WithField("from")
	}
	return period{start: from.ToInstant(0, 0), end: to.AddDays(1).ToInstant(0, 0)}, nil
}
