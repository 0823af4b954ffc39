// Package consortium runs purchase pools: groups, quotas, instalments, bids, draws and credit letters.
//
// A group's row is the lock for everything in the group: its quotas, bids, disbursements and
// funds. Every write takes it first, and locks customer accounts last.
package consortium

import (
	"net/http"

	"gorm.io/gorm"

	"porteira/server/internal/apierror"
	"porteira/server/internal/calendar"
	"porteira/server/internal/core"
)

// Refusals of a member's request.
var (
	ErrGroupFull                 = apierror.Define(http.StatusConflict, "group_full")
	ErrQuotaNotActive            = apierror.Define(http.StatusConflict, "quota_not_active")
	ErrQuotaNotAwarded           = apierror.Define(http.StatusConflict, "quota_not_awarded")
	ErrQuotaAmountChanged        = apierror.Define(http.StatusConflict, "quota_amount_changed")
	ErrNoInstalmentDue           = apierror.Define(http.StatusConflict, "no_instalment_due")
	ErrInstalmentAlreadyPaid     = apierror.Define(http.StatusConflict, "instalment_already_paid")
	ErrInstalmentOverdue         = apierror.Define(http.StatusUnprocessableEntity, "instalment_overdue")
	ErrBidCutoffPassed           = apierror.Define(http.StatusUnprocessableEntity, "bid_cutoff_passed")
	ErrBidPctOutOfRange          = apierror.Define(http.StatusUnprocessableEntity, "bid_pct_out_of_range")
	ErrBidExceedsDebt            = apierror.Define(http.StatusUnprocessableEntity, "bid_exceeds_debt")
	ErrDisbursementExceedsLetter = apierror.Define(http.StatusUnprocessableEntity, "disbursement_exceeds_letter")
	ErrSellerIsMember            = apierror.Define(http.StatusUnprocessableEntity, "seller_is_member")
	ErrDisbursementAfterRecovery = apierror.Define(http.StatusUnprocessableEntity, "disbursement_after_recovery")
	ErrPartnerNotPayable         = apierror.Define(http.StatusUnprocessableEntity, "partner_not_payable")
	ErrGroupFundInsufficient     = apierror.Define(http.StatusConflict, "group_fund_insufficient")
)

// Refusals of an operator's action.
var (
	ErrDisbursementDecided = apierror.Define(http.StatusConflict, "disbursement_already_decided")
	ErrAdvanceDecided      = apierror.Define(http.StatusConflict, "advance_already_decided")
)

// Service runs the consortium jobs and serves the features that read from this one.
type Service struct {
	core.Services
}

func getToday(db *gorm.DB) calendar.Date {
	return calendar.GetDate(db.NowFunc())
}
