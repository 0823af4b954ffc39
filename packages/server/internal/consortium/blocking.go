package consortium

import (
	"gorm.io/gorm"

	"porteira/server/internal/ledger"
)

func (s *Service) CancelAuthorizedPayments(*gorm.DB, ledger.Account) error { return nil }
