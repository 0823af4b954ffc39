package customer

import (
	"gorm.io/gorm"

	"porteira/server/internal/core"
	"porteira/server/internal/document"
	"porteira/server/internal/ledger"
)

// PaymentCanceller cancels the payments that a customer has authorized and that are not yet made.
type PaymentCanceller interface {
	CancelAuthorizedPayments(tx *gorm.DB, account ledger.Account) error
}

// Service holds the operations that need passkeys, documents or other features.
type Service struct {
	core.Services
	Documents document.Store
	// PaymentCancellers are in lock order.
	PaymentCancellers []PaymentCanceller
}
