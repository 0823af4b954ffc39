package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/app"
	"porteira/server/internal/calendar"
)

// timeline collects the events of every feature and replays them in time order, so that balances
// and statements develop as they would have in use.
type timeline struct {
	app   *app.App
	now   time.Time
	today calendar.Date
	// team and customers are filled by the earliest events, so only event functions may read them.
	team      Team
	customers customers
	events    []event
}

type event struct {
	time time.Time
	run  func(ctx context.Context) error
}

// getPastTime returns hour:minute, Brasília time, dayCount days before today.
func (t *timeline) getPastTime(dayCount, hour, minute int) time.Time {
	return t.today.AddDays(-dayCount).ToInstant(hour, minute)
}

// addEvent schedules run with the clock at eventTime. An event after the present is dropped.
func (t *timeline) addEvent(eventTime time.Time, run func(ctx context.Context) error) {
	if !eventTime.After(t.now) {
		t.events = append(t.events, event{time: eventTime, run: run})
	}
}

// addTransaction is addEvent inside one database transaction.
func (t *timeline) addTransaction(eventTime time.Time, run func(tx *gorm.DB) error) {
	t.addEvent(eventTime, func(ctx context.Context) error { return t.app.DB.WithContext(ctx).Transaction(run) })
}

func (t *timeline) replayEvents(ctx context.Context, businessClock *fake.Clock) error {
	slices.SortStableFunc(t.events, func(first, second event) int { return first.time.Compare(second.time) })
	for _, event := range t.events {
		businessClock.SetTime(event.time)
		if err := event.run(ctx); err != nil {
			return fmt.Errorf("seed event time=%s: %w", event.time.Format(time.RFC3339), err)
		}
	}
	return nil
}
