// Package bill pays boletos, and holds the registry of their payees and late terms.
package bill

import (
	"net/http"

	"porteira/server/internal/apierror"
	"porteira/server/internal/core"
)

// Refusals of a payment.
var (
	ErrAmountRequired = apierror.Define(http.StatusUnprocessableEntity, "bill_amount_required")
	ErrTotalTooLarge  = apierror.Define(http.StatusUnprocessableEntity, "bill_total_too_large")
	ErrAlreadyPaid    = apierror.Define(http.StatusConflict, "bill_already_paid")
	ErrTotalChanged   = apierror.Define(http.StatusConflict, "bill_total_changed")
)

// Service previews bills and handles their returns.
type Service struct {
	core.Services
}
