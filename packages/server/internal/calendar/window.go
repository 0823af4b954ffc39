package calendar

import "time"

const (
	nightStartHour = 22
	nightEndHour   = 6
)

// GetNightStart returns the start of the night period [22:00, 06:00) that contains instant.
func GetNightStart(instant time.Time) (start time.Time, isNight bool) {
	date := GetDate(instant)
	switch hour := instant.In(Location).Hour(); {
	case hour >= nightStartHour:
		return date.ToInstant(nightStartHour, 0), true
	case hour < nightEndHour:
		return date.AddDays(-1).ToInstant(nightStartHour, 0), true
	default:
		return time.Time{}, false
	}
}

// GetWireExecutionTime returns instant if it is inside the wire window, [06:30, 17:00) on a day
// with settlement, and otherwise the start of the next window.
func GetWireExecutionTime(instant time.Time) time.Time {
	date := GetDate(instant)
	if !instant.Before(date.ToInstant(17, 0)) {
		date = date.AddDays(1)
	}
	windowStart := GetSettlementDate(date).ToInstant(6, 30)
	if instant.Before(windowStart) {
		return windowStart
	}
	return instant
}
