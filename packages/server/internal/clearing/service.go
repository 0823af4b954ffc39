// Package clearing batches the payments to other institutions and processes their returns.
package clearing

import (
	"gorm.io/gorm"

	"porteira/server/internal/core"
)

// ReturnHandler undoes the payment behind a returned item: it moves the amount out of
// ledger.Clearing, reopens what was paid and notifies the customer.
type ReturnHandler interface {
	HandleReturn(tx *gorm.DB, item Item) error
}

// Service manages batches and returns.
type Service struct {
	core.Services
	ReturnHandlers map[SourceKind]ReturnHandler
}
