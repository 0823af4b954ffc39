// Package clearing batches the payments to other institutions and processes their returns.
package clearing

import (
	"net/http"

	"gorm.io/gorm"

	"porteira/server/internal/apierror"
	"porteira/server/internal/core"
)

// Refusals of an operator's action.
var (
	ErrNoWaitingItems     = apierror.Define(http.StatusConflict, "no_waiting_clearing_items")
	ErrItemNotBatched     = apierror.Define(http.StatusConflict, "clearing_item_not_batched")
	ErrReturnExists       = apierror.Define(http.StatusConflict, "clearing_return_exists")
	ErrApprovalNotPending = apierror.Define(http.StatusConflict, "clearing_approval_not_pending")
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
