package notification

import (
	"context"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/core"
)

// ReminderSource is a feature with dates to remind the customer of.
type ReminderSource interface {
	ListReminders(ctx context.Context, principal auth.Principal) ([]api.Reminder, error)
}

type Service struct {
	core.Services
	ReminderSources []ReminderSource
}
