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

// Period is the instants in [Start, End).
type Period struct {
	Start, End time.Time
}

// ResolvePeriod converts inclusive dates. A zero to is today; a zero from gives defaultDayCount days.
func ResolvePeriod(from, to, today calendar.Date, maxDayCount int) (Period, error) {
	if to.IsZero() {
		to = today
	}
	if from.IsZero() {
		from = to.AddDays(1 - defaultDayCount)
	}
	if from.After(to) {
		return Period{}, ErrPeriodReversed.WithField("from")
	}
	if to.CountDaysSince(from)+1 > maxDayCount {
		return Period{}, ErrPeriodTooLong.WithParams(locale.NewIntegerParam("maxDayCount", maxDayCount)).WithField("from")
	}
	return Period{Start: from.ToInstant(0, 0), End: to.AddDays(1).ToInstant(0, 0)}, nil
}
