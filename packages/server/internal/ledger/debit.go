package ledger

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/locale"
)

// Refusals of a debit.
var (
	ErrCustomerBlocked     = apierror.Define(http.StatusForbidden, "customer_blocked")
	ErrInsufficientBalance = apierror.Define(http.StatusUnprocessableEntity, "insufficient_balance")
	ErrRecoveryLimit       = apierror.Define(http.StatusUnprocessableEntity, "recovery_limit")
)

// After a lost-phone recovery, outgoing money is capped for a time.
const (
	RecoveryLimitCents    = 1_000_00
	RecoveryLimitDuration = 24 * time.Hour
)

// CheckDebit returns the refusal that a debit of amountCents would get. Previews call it without a lock.
func CheckDebit(db *gorm.DB, account Account, amountCents int64, now time.Time) error {
	if err := checkRecoveryLimit(db, account, amountCents, now); err != nil {
		return err
	}
	if amountCents > account.BalanceCents {
		return ErrInsufficientBalance.WithParams(locale.NewAmountParam("balance", account.BalanceCents))
	}
	return nil
}

// GetRecoveryLimitEnd returns when the cap that follows a recovery ends, if it is in force at now.
func (a Account) GetRecoveryLimitEnd(now time.Time) (end time.Time, isLimited bool) {
	if a.RecoveredAt == nil {
		return time.Time{}, false
	}
	end = a.RecoveredAt.Add(RecoveryLimitDuration)
	return end, now.Before(end)
}

func checkRecoveryLimit(db *gorm.DB, account Account, amountCents int64, now time.Time) error {
	limitEnd, isLimited := account.GetRecoveryLimitEnd(now)
	if !isLimited {
		return nil
	}
	// The bank, not the customer, debits a hedge settlement.
	spentCents, err := SumDebitsSince(db.Where("kind <> ?", api.TransactionKindHedge), account.ID, *account.RecoveredAt)
	if err != nil {
		return err
	}
	if spentCents+amountCents > RecoveryLimitCents {
		return ErrRecoveryLimit.WithParams(
			locale.NewAmountParam("limit", RecoveryLimitCents),
			locale.NewTimeParam("endsAt", limitEnd))
	}
	return nil
}

// SumDebitsSince totals the account's unreversed debits that filter selects. It has no
// upper time bound: another server, whose clock is ahead, may already have committed a later row.
func SumDebitsSince(filter *gorm.DB, accountID uuid.UUID, start time.Time) (int64, error) {
	query := filter.Model(&Transaction{}).Select("coalesce(-sum(amount_cents), 0)::bigint").
		Where("account_id = ? AND created_at >= ? AND amount_cents < 0 AND status <> ?", accountID, start, api.TransactionStatusReversed)
	var totalCents int64
	if err := query.Find(&totalCents).Error; err != nil {
		return 0, fmt.Errorf("sum debits accountID=%s: %w", accountID, err)
	}
	return totalCents, nil
}
