package main

import (
	"regexp"
	"time"

	"porteira/server/internal/calendar"
)

// exampleTime is the present for which the examples are written.
var exampleTime = calendar.NewDate(2027, time.January, 8).ToInstant(10, 0)

var timestampPattern = regexp.MustCompile(`\d{4}-\d\d-\d\d(T[\d:.]+(Z|[-+]\d\d:\d\d))?`)

// shiftTimestamps moves each date and instant in body by the time from exampleTime to now.
func shiftTimestamps(body []byte, now time.Time) []byte {
	dayCount := calendar.GetDate(now).CountDaysSince(calendar.GetDate(exampleTime))
	return timestampPattern.ReplaceAllFunc(body, func(text []byte) []byte {
		if date, err := calendar.ParseDate(string(text)); err == nil {
			return []byte(date.AddDays(dayCount).String())
		}
		if instant, err := time.Parse(time.RFC3339, string(text)); err == nil {
			return []byte(instant.Add(now.Sub(exampleTime)).Format(time.RFC3339))
		}
		return text
	})
}
