package pricefile

import (
	"time"

	"porteira/server/internal/calendar"
)

// MarketCloseHour is the time, in Brasília, of a price that has only a date.
const MarketCloseHour = 17

// minYear rejects a mistyped year such as 0227.
const minYear = 2000

// DateOrder says how to read a date such as 01/02/2027, which a file cannot show by itself.
type DateOrder string

// The date orders. All also read dates that start with the year.
const (
	UnknownOrder DateOrder = ""
	DayFirst     DateOrder = "day_first"
	MonthFirst   DateOrder = "month_first"
)

var (
	dateLayoutsByOrder = map[DateOrder][]string{
		DayFirst:   {"2/1/2006", "2-1-2006", "2.1.2006", "2/1/06", "2006-1-2", "2006/1/2"},
		MonthFirst: {"1/2/2006", "1-2-2006", "1.2.2006", "1/2/06", "2006-1-2", "2006/1/2"},
	}
	timeLayouts = []string{"", " 15:04", " 15:04:05", " 15h04", "T15:04", "T15:04:05", "T15:04:05Z07:00", " 15:04:05Z07:00"}
)

// parseMarketTime reads a date with an optional time, which is in Brasília unless it has an offset.
func parseMarketTime(text string, dateOrder DateOrder) (pricedAt time.Time, isValid bool) {
	for _, timeLayout := range timeLayouts {
		for _, dateLayout := range dateLayoutsByOrder[dateOrder] {
			parsed, err := time.ParseInLocation(dateLayout+timeLayout, text, calendar.Location)
			if err == nil && parsed.Year() >= minYear {
				return replaceMidnightWithClose(parsed), true
			}
		}
	}
	return time.Time{}, false
}

// replaceMidnightWithClose treats 00:00 as no time, since spreadsheets append it to plain dates.
func replaceMidnightWithClose(parsed time.Time) time.Time {
	if hour, minute, second := parsed.Clock(); hour == 0 && minute == 0 && second == 0 {
		return calendar.NewDate(parsed.Date()).ToInstant(MarketCloseHour, 0)
	}
	return parsed.UTC().Truncate(time.Second)
}
