package payment

import (
	"net/http"

	"porteira/server/internal/apierror"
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
	ErrWireNotScheduled      = apierror.Define(http.StatusConflict, "wire_not_scheduled")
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

// Refusals of a BR Code or a charge.
var (
	ErrIncompleteBRCode     = apierror.Define(http.StatusUnprocessableEntity, "incomplete_br_code")
	ErrMalformedBRCode      = apierror.Define(http.StatusUnprocessableEntity, "malformed_br_code")
	ErrInvalidBRCodeAmount  = apierror.Define(http.StatusUnprocessableEntity, "invalid_br_code_amount")
	ErrDynamicBRCode        = apierror.Define(http.StatusUnprocessableEntity, "dynamic_br_code")
	ErrUnsupportedBRCode    = apierror.Define(http.StatusUnprocessableEntity, "unsupported_br_code")
	ErrChargeAmountMismatch = apierror.Define(http.StatusUnprocessableEntity, "charge_amount_mismatch")
	ErrChargeAlreadyPaid    = apierror.Define(http.StatusConflict, "charge_already_paid")
	ErrChargeCancelled      = apierror.Define(http.StatusConflict, "charge_cancelled")
)

// Refusals of a Pix key registration.
var (
	ErrPixKeyAlreadyOwned   = apierror.Define(http.StatusConflict, "pix_key_already_owned")
	ErrPixKeyInUse          = apierror.Define(http.StatusConflict, "pix_key_in_use")
	ErrPixKeyLimit          = apierror.Define(http.StatusConflict, "pix_key_limit")
	ErrEmailKeysUnavailable = apierror.Define(http.StatusConflict, "email_keys_unavailable")
	ErrInvalidEmailKey      = apierror.Define(http.StatusUnprocessableEntity, "invalid_email_key")
	ErrEmailNotSent         = apierror.Define(http.StatusUnprocessableEntity, "email_not_sent")
	ErrEmailCodeLimit       = apierror.Define(http.StatusConflict, "email_code_limit")
	ErrEmailCodeFormat      = apierror.Define(http.StatusUnprocessableEntity, "email_code_format")
	ErrEmailCodeIncorrect   = apierror.Define(http.StatusUnprocessableEntity, "email_code_incorrect")
	ErrEmailCodeExpired     = apierror.Define(http.StatusUnprocessableEntity, "email_code_expired")
	ErrEmailNotVerified     = apierror.Define(http.StatusUnprocessableEntity, "email_not_verified")
)

// Refusals of an incoming credit.
var (
	ErrCreditRecipientNotFound = apierror.Define(http.StatusUnprocessableEntity, "credit_recipient_not_found")
	ErrCreditChargeNotFound    = apierror.Define(http.StatusUnprocessableEntity, "credit_charge_not_found")
	ErrCreditReferenceInUse    = apierror.Define(http.StatusConflict, "credit_reference_in_use")
)
