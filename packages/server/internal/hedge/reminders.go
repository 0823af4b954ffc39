package hedge

import (
	"context"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
)

func (s *Service) ListReminders(context.Context, auth.Principal) ([]api.Reminder, error) {
	return nil, nil
}
