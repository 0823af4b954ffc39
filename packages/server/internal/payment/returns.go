package payment

import (
	"errors"

	"gorm.io/gorm"

	"porteira/server/internal/clearing"
)

func (s *Service) HandleReturn(*gorm.DB, clearing.Item) error { return errors.ErrUnsupported }
