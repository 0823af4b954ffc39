// Package investment holds investor profiles, products and their prices, orders and positions.
package investment

import (
	"net/http"

	"gorm.io/gorm"

	"porteira/server/internal/apierror"
	"porteira/server/internal/calendar"
	"porteira/server/internal/core"
)

// Refusals of an order.
var (
	ErrProfileRequired         = apierror.Define(http.StatusUnprocessableEntity, "investor_profile_required")
	ErrAcknowledgementRequired = apierror.Define(http.StatusUnprocessableEntity, "risk_acknowledgement_required")
	ErrAmountRequired          = apierror.Define(http.StatusUnprocessableEntity, "order_amount_required")
	ErrBelowMinimum            = apierror.Define(http.StatusUnprocessableEntity, "order_below_minimum")
	ErrBelowOneShare           = apierror.Define(http.StatusUnprocessableEntity, "order_below_one_share")
	ErrProductClosed           = apierror.Define(http.StatusUnprocessableEntity, "product_closed")
	ErrPositionInsufficient    = apierror.Define(http.StatusUnprocessableEntity, "position_insufficient")
	ErrPositionLocked          = apierror.Define(http.StatusUnprocessableEntity, "position_locked")
	ErrOrderNotCancellable     = apierror.Define(http.StatusConflict, "order_not_cancellable")
)

// Refusals of an operator's change.
var (
	ErrProductCodeInvalid = apierror.Define(http.StatusUnprocessableEntity, "product_code_invalid")
	ErrProductCodeInUse   = apierror.Define(http.StatusConflict, "product_code_in_use")
	ErrCDIPctOutOfRange   = apierror.Define(http.StatusUnprocessableEntity, "cdi_pct_out_of_range")
	ErrCDIRateMissing     = apierror.Define(http.StatusUnprocessableEntity, "cdi_rate_missing")
	ErrCDIRateOutOfRange  = apierror.Define(http.StatusUnprocessableEntity, "cdi_rate_out_of_range")
	ErrCDIRateBackdated   = apierror.Define(http.StatusUnprocessableEntity, "cdi_rate_backdated")
)

// Service reads portfolios and runs the investment jobs.
type Service struct {
	core.Services
}

func getToday(db *gorm.DB) calendar.Date {
	return calendar.GetDate(db.NowFunc())
}
