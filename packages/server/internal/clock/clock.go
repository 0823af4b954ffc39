// Package clock is the server's only source of the current time.
package clock

import "time"

// Clock reports the current time in UTC, at PostgreSQL's microsecond precision.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond) //nolint:forbidigo // Every other package injects this clock.
}
