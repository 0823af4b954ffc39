// Package hedge manages cash-settled commodity and dollar contracts between a customer and the
// bank, from the request through an advisor's quote to settlement.
package hedge

import (
	"net/http"

	"porteira/server/internal/apierror"
	"porteira/server/internal/core"
)

// Refusals of a request's terms.
var (
	ErrUnderlyingMismatch     = apierror.Define(http.StatusUnprocessableEntity, "hedge_underlying_mismatch")
	ErrUnitMismatch           = apierror.Define(http.StatusUnprocessableEntity, "hedge_unit_mismatch")
	ErrQuantityInvalid        = apierror.Define(http.StatusUnprocessableEntity, "hedge_quantity_invalid")
	ErrQuantityAmbiguous      = apierror.Define(http.StatusUnprocessableEntity, "hedge_quantity_ambiguous")
	ErrShareOutOfRange        = apierror.Define(http.StatusUnprocessableEntity, "hedge_share_out_of_range")
	ErrValueTooLarge          = apierror.Define(http.StatusUnprocessableEntity, "hedge_value_too_large")
	ErrMaturityInvalid        = apierror.Define(http.StatusUnprocessableEntity, "hedge_maturity_invalid")
	ErrMaturityOutOfRange     = apierror.Define(http.StatusUnprocessableEntity, "hedge_maturity_out_of_range")
	ErrMaturityNotBusinessDay = apierror.Define(http.StatusUnprocessableEntity, "hedge_maturity_not_business_day")
	ErrReceivableOutstanding  = apierror.Define(http.StatusUnprocessableEntity, "hedge_receivable_outstanding")
	ErrTooManyRequests        = apierror.Define(http.StatusUnprocessableEntity, "hedge_request_limit")
)

// Refusals of a change of status.
var (
	ErrQuoteExpired        = apierror.Define(http.StatusUnprocessableEntity, "quote_expired")
	ErrQuoteReplaced       = apierror.Define(http.StatusConflict, "quote_replaced")
	ErrAlreadyAccepted     = apierror.Define(http.StatusConflict, "hedge_already_accepted")
	ErrCancelled           = apierror.Define(http.StatusConflict, "hedge_cancelled")
	ErrNotExpired          = apierror.Define(http.StatusConflict, "hedge_not_expired")
	ErrFixingDateReached   = apierror.Define(http.StatusUnprocessableEntity, "hedge_fixing_date_reached")
	ErrRiskNotAcknowledged = apierror.Define(http.StatusUnprocessableEntity, "hedge_risk_not_acknowledged")
	ErrSwapRateOutOfRange  = apierror.Define(http.StatusUnprocessableEntity, "swap_rate_out_of_range")
	ErrInitialPTAXMissing  = apierror.Define(http.StatusUnprocessableEntity, "swap_initial_ptax_missing")
)

// Service reads and settles hedges.
type Service struct {
	core.Services
}
