package notification

import "porteira/server/internal/core"

// Service reads notifications, preferences and reminders.
type Service struct {
	core.Services
	ReminderSources []ReminderSource
}
