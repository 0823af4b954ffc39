// Package calendar holds dates, business days and time windows in Brasília time.
package calendar

import (
	"database/sql/driver"
	"fmt"
	"time"
	_ "time/tzdata" // The server must not depend on the host's time zone database.
)

// Location is the time zone of every business date and time window.
var Location = mustLoadLocation("America/Sao_Paulo")

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

// Date is a day with no time. It is comparable with ==. The zero Date is stored as NULL.
type Date struct {
	utcMidnight time.Time
}

// NewDate normalizes out-of-range values as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return Date{time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// GetDate returns the Brasília date of instant.
func GetDate(instant time.Time) Date {
	return NewDate(instant.In(Location).Date())
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	return NewDate(parsed.Date()), err
}

func (d Date) Year() int                   { return d.utcMidnight.Year() }
func (d Date) Month() time.Month           { return d.utcMidnight.Month() }
func (d Date) Day() int                    { return d.utcMidnight.Day() }
func (d Date) IsZero() bool                { return d.utcMidnight.IsZero() }
func (d Date) Before(other Date) bool      { return d.utcMidnight.Before(other.utcMidnight) }
func (d Date) After(other Date) bool       { return d.utcMidnight.After(other.utcMidnight) }
func (d Date) Compare(other Date) int      { return d.utcMidnight.Compare(other.utcMidnight) }
func (d Date) Format(layout string) string { return d.utcMidnight.Format(layout) }
func (d Date) String() string              { return d.Format(time.DateOnly) }

// AddDays returns the date dayCount calendar days later.
func (d Date) AddDays(dayCount int) Date {
	return NewDate(d.Year(), d.Month(), d.Day()+dayCount)
}

// AddMonths returns the same day monthCount months later, or that month's last day if it is shorter.
func (d Date) AddMonths(monthCount int) Date {
	lastDay := NewDate(d.Year(), d.Month()+time.Month(monthCount)+1, 0)
	return NewDate(lastDay.Year(), lastDay.Month(), min(d.Day(), lastDay.Day()))
}

// CountDaysSince returns the calendar days from start to d; it is negative when d is earlier.
func (d Date) CountDaysSince(start Date) int {
	const secondsPerDay = 24 * 60 * 60
	return int((d.utcMidnight.Unix() - start.utcMidnight.Unix()) / secondsPerDay)
}

// ToInstant returns the instant of d at hour:minute, Brasília time.
func (d Date) ToInstant(hour, minute int) time.Time {
	return time.Date(d.Year(), d.Month(), d.Day(), hour, minute, 0, 0, Location).UTC()
}

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) {
	return []byte(d.String()), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// Bind implements the query parameter binder of oapi-codegen.
func (d *Date) Bind(text string) error {
	return d.UnmarshalText([]byte(text))
}

// GormDataType names the column type.
func (Date) GormDataType() string { return "date" }

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	if d.IsZero() {
		return nil, nil
	}
	return d.String(), nil
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	switch value := source.(type) {
	case nil:
		*d = Date{}
	case time.Time:
		*d = NewDate(value.Date())
	default:
		return fmt.Errorf("scan date: unsupported type=%T", source)
	}
	return nil
}
