// Package seed fills a development database, through the real services, with invented people and
// a year of history that ends today.
package seed

import (
	"context"

	"porteira/server/dev/internal/login"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/app"
	"porteira/server/internal/calendar"
	"porteira/server/internal/clock"
)

// CreateData seeds an empty database, and then returns businessClock to the system time.
func CreateData(ctx context.Context, application *app.App, businessClock *fake.Clock, logins map[string]login.Login) error {
	now := businessClock.Now()
	history := &timeline{app: application, now: now, today: calendar.GetDate(now)}
	history.addStaff()
	history.addCustomers(logins)
	history.addPayments()
	history.addBills()
	history.addPartners()
	history.addConsortiums()
	history.addInvestments()
	history.addHedges()
	history.addInsurance()
	history.addSupport()
	history.addCashBook()
	history.addForecast()
	history.addNotifications()

	defer func() { businessClock.SetTime(clock.System{}.Now()) }()
	return history.replayEvents(ctx, businessClock)
}
