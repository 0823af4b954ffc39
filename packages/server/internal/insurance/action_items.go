package insurance

import (
	"context"

	"porteira/server/internal/api"
	"porteira/server/internal/ledger"
)

func (s *Service) ListActionItems(context.Context, ledger.Account) ([]api.ActionItem, error) {
	return nil, nil
}
