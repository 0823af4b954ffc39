package profile

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/apierror"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

// Refusals of a night limit change.
var (
	ErrNightLimitUnchanged        = apierror.Define(http.StatusUnprocessableEntity, "night_limit_unchanged")
	ErrNightLimitChangeNotPending = apierror.Define(http.StatusConflict, "night_limit_change_not_pending")
)

const (
	nightLimitChangeDelay = 24 * time.Hour
	nightLimitLink        = "profile/night-limit"
)

// RequestNightLimitChange schedules limitCents. It replaces a pending change and restarts the delay.
func RequestNightLimitChange(tx *gorm.DB, accountID uuid.UUID, limitCents int64) error {
	account, err := lockAccount(tx, accountID)
	if err != nil {
		return err
	}
	now := tx.NowFunc()
	// An earlier change that has taken effect is still stored as pending, and must not be lost.
	currentLimitCents := account.GetNightLimitCents(now)
	if limitCents == currentLimitCents {
		return ErrNightLimitUnchanged.WithField("limitCents")
	}
	effectiveAt := now.Add(nightLimitChangeDelay)
	err = saveNightLimit(tx, ledger.Account{
		ID:                     accountID,
		NightLimitCents:        currentLimitCents,
		PendingNightLimitCents: &limitCents,
		PendingNightLimitAt:    &effectiveAt,
	})
	if err != nil {
		return err
	}
	return createSecurityNotice(tx, account.CustomerID, nightLimitLink, locale.NewMessage("notification.night_limit_change_requested",
		locale.NewAmountParam("limit", limitCents), locale.NewTimeParam("effectiveAt", effectiveAt)))
}

// CancelNightLimitChange discards a change that has not taken effect.
func CancelNightLimitChange(tx *gorm.DB, accountID uuid.UUID) error {
	account, err := lockAccount(tx, accountID)
	if err != nil {
		return err
	}
	if !hasPendingNightLimit(account.Account, tx.NowFunc()) {
		return ErrNightLimitChangeNotPending
	}
	if err := saveNightLimit(tx, ledger.Account{ID: accountID, NightLimitCents: account.NightLimitCents}); err != nil {
		return err
	}
	return createSecurityNotice(tx, account.CustomerID, nightLimitLink, locale.NewMessage("notification.night_limit_change_cancelled",
		locale.NewAmountParam("limit", account.NightLimitCents)))
}

func hasPendingNightLimit(account ledger.Account, now time.Time) bool {
	return account.PendingNightLimitAt != nil && now.Before(*account.PendingNightLimitAt)
}

// saveNightLimit writes only the night limit columns of account.
func saveNightLimit(tx *gorm.DB, account ledger.Account) error {
	err := tx.Select("night_limit_cents", "pending_night_limit_cents", "pending_night_limit_at").UpdateColumns(&account).Error
	if err != nil {
		return fmt.Errorf("save night limit accountID=%s: %w", account.ID, err)
	}
	return nil
}
