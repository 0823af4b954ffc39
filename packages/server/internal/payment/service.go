// Package payment moves money between accounts and to and from other institutions.
package payment

import (
	"net/http"

	"porteira/server/internal/apierror"
	"porteira/server/internal/core"
	"porteira/server/internal/mail"
)

// Refusals of a transfer.
var (
	ErrInvalidPixKey         = apierror.Define(http.StatusUnprocessableEntity, "invalid_pix_key")
	ErrEmptyPixKey           = apierror.Define(http.StatusUnprocessableEntity, "empty_pix_key")
	ErrAmbiguousPixKey       = apierror.Define(http.StatusUnprocessableEntity, "ambiguous_pix_key")
	ErrSelfPayment           = apierror.Define(http.StatusUnprocessableEntity, "self_payment")
	ErrRecipientNameRequired = apierror.Define(http.StatusUnprocessableEntity, "recipient_name_required")
	ErrRecipientChanged      = apierror.Define(http.StatusConflict, "recipient_changed")
	ErrNightLimit            = apierror.Define(http.StatusUnprocessableEntity, "night_limit")
)

// Refusals of a payee.
var (
	ErrPayeeNameRequired    = apierror.Define(http.StatusUnprocessableEntity, "payee_name_required")
	ErrUnknownBank          = apierror.Define(http.StatusUnprocessableEntity, "unknown_bank_code")
	ErrInvalidBranch        = apierror.Define(http.StatusUnprocessableEntity, "invalid_branch")
	ErrInvalidAccountNumber = apierror.Define(http.StatusUnprocessableEntity, "invalid_account_number")
	ErrPayeeAccountNotFound = apierror.Define(http.StatusUnprocessableEntity, "payee_account_not_found")
	ErrPayeeKeyMismatch     = apierror.Define(http.StatusUnprocessableEntity, "payee_key_mismatch")
)

// Service sends and receives payments.
type Service struct {
	core.Services
	// MailSender is nil when SMTP is not configured.
	MailSender mail.Sender
}
