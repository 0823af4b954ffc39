package hedge

import (
	"time"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
)

const (
	targetMonthLayout = "2006-01"
	maxTermMonths     = 24
)

// getMaturityRange starts two business days ahead, so that the fixing is still unknown today.
func getMaturityRange(today calendar.Date) (earliest, latest calendar.Date) {
	return calendar.AddBusinessDays(today, 2), calendar.GetLastBusinessDay(today.Year(), today.Month()+maxTermMonths)
}

func listMaturities(today calendar.Date) api.HedgeMaturities {
	earliest, latest := getMaturityRange(today)
	maturities := api.HedgeMaturities{Earliest: earliest, Latest: latest}
	for monthOffset := range time.Month(maxTermMonths + 1) {
		maturity := calendar.GetLastBusinessDay(today.Year(), today.Month()+monthOffset)
		if !maturity.Before(earliest) {
			maturities.TargetMonths = append(maturities.TargetMonths, api.HedgeTargetMonth{Month: maturity.Format(targetMonthLayout), Maturity: maturity})
		}
	}
	return maturities
}

func resolveMaturity(input api.HedgeInput, today calendar.Date) (calendar.Date, error) {
	if input.TargetMonth == "" {
		return input.Maturity, validateMaturity(input.Maturity, today, "maturity")
	}
	month, err := time.Parse(targetMonthLayout, input.TargetMonth)
	if err != nil || !input.Maturity.IsZero() {
		return calendar.Date{}, ErrMaturityInvalid.WithField("targetMonth")
	}
	maturity := calendar.GetLastBusinessDay(month.Year(), month.Month())
	return maturity, validateMaturity(maturity, today, "targetMonth")
}

func validateMaturity(maturity, today calendar.Date, fieldName string) error {
	earliest, latest := getMaturityRange(today)
	if maturity.Before(earliest) || maturity.After(latest) {
		return ErrMaturityOutOfRange.WithParams(locale.NewDateParam("earliest", earliest), locale.NewDateParam("latest", latest)).WithField(fieldName)
	}
	if !calendar.IsBusinessDay(maturity) {
		return ErrMaturityNotBusinessDay.WithParams(locale.NewDateParam("next", calendar.AddBusinessDays(maturity, 1))).WithField(fieldName)
	}
	return nil
}
