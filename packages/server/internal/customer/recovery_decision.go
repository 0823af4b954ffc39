package customer

import (
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/apierror"
	"porteira/server/internal/auth"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/usertext"
)

// Refusals of a decision on a recovery.
var (
	ErrRecoveryNotPending   = apierror.Define(http.StatusConflict, "recovery_not_pending")
	ErrRecoveryCodeMismatch = apierror.Define(http.StatusUnprocessableEntity, "recovery_code_mismatch")
	ErrRecoveryPasskeyInUse = apierror.Define(http.StatusConflict, "recovery_passkey_in_use")
)

// GetRecovery reads a request for an existing account, with its Customer.
func GetRecovery(db *gorm.DB, recoveryID uuid.UUID) (Recovery, error) {
	var recovery Recovery
	if err := db.Preload("Customer").Where("id = ? AND customer_id IS NOT NULL", recoveryID).Take(&recovery).Error; err != nil {
		return Recovery{}, fmt.Errorf("get recovery id=%s: %w", recoveryID, err)
	}
	return recovery, nil
}

// ApproveRecovery gives the account to the requesting phone, if typedCode is the code that it
// shows, and cancels the customer's other requests.
func (s *Service) ApproveRecovery(tx *gorm.DB, recoveryID uuid.UUID, typedCode string) error {
	recovery, err := GetRecovery(tx, recoveryID)
	if err != nil {
		return err
	}
	pendingIDs, err := lockPendingRecoveries(tx, recovery.Customer.ID)
	if err != nil {
		return err
	}
	if !slices.Contains(pendingIDs, recoveryID) {
		return ErrRecoveryNotPending
	}
	if usertext.RemoveCharacters(usertext.CleanCode(typedCode), " .-") != recovery.Code {
		return ErrRecoveryCodeMismatch.WithField("code")
	}
	status := gorm.Expr("CASE WHEN id = ? THEN ? ELSE ? END", recoveryID, RecoveryStatusApproved, RecoveryStatusCancelled)
	if err := tx.Model(&Recovery{}).Where("id IN ?", pendingIDs).Update("status", status).Error; err != nil {
		return fmt.Errorf("approve recovery id=%s: %w", recoveryID, err)
	}
	return s.restoreAccess(tx, recovery)
}

// RejectRecovery ends a pending request with no change to the account.
func RejectRecovery(tx *gorm.DB, recoveryID uuid.UUID) error {
	return closeRecoveries(tx, []uuid.UUID{recoveryID}, RecoveryStatusRejected)
}

// CancelRecoveries ends every pending request for a customer's account.
func CancelRecoveries(tx *gorm.DB, customerID uuid.UUID) (cancelledCount int, err error) {
	pendingIDs, err := lockPendingRecoveries(tx, customerID)
	if err != nil {
		return 0, err
	}
	return len(pendingIDs), closeRecoveries(tx, pendingIDs, RecoveryStatusCancelled)
}

// lockPendingRecoveries locks in ID order, so that decisions on two requests cannot deadlock.
func lockPendingRecoveries(tx *gorm.DB, customerID uuid.UUID) ([]uuid.UUID, error) {
	var recoveryIDs []uuid.UUID
	err := FilterPendingRecoveries(database.LockRows(tx), tx.NowFunc()).
		Where("customer_id = ?", customerID).Order("id").Pluck("id", &recoveryIDs).Error
	if err != nil {
		return nil, fmt.Errorf("lock pending recoveries customerID=%s: %w", customerID, err)
	}
	return recoveryIDs, nil
}

func closeRecoveries(tx *gorm.DB, recoveryIDs []uuid.UUID, status RecoveryStatus) error {
	result := FilterPendingRecoveries(tx, tx.NowFunc()).Where("id IN ?", recoveryIDs).Update("status", status)
	if result.Error != nil {
		return fmt.Errorf("close recoveries status=%s: %w", status, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrRecoveryNotPending
	}
	return nil
}

func (s *Service) restoreAccess(tx *gorm.DB, recovery Recovery) error {
	customerID := recovery.Customer.ID
	if err := auth.LockPasskeys(tx, customerID); err != nil {
		return err
	}
	locked, err := s.cancelPaymentsAndLockAccount(tx, customerID)
	if err != nil {
		return err
	}
	if err := tx.Model(&ledger.Account{}).Where("customer_id = ?", customerID).Update("recovered_at", locked.LockedAt).Error; err != nil {
		return fmt.Errorf("start recovery limit customerID=%s: %w", customerID, err)
	}
	if err := revokeAccess(tx, customerID, locked.LockedAt); err != nil {
		return err
	}
	if _, err := auth.AddPasskey(tx, customerID, recovery.DeviceName, recovery.Credential); err != nil {
		return auth.ReplaceCeremonyError(err, ErrRecoveryPasskeyInUse)
	}
	message := locale.NewMessage("notification.recovery_approved",
		locale.NewAmountParam("limit", ledger.RecoveryLimitCents),
		locale.NewTimeParam("endsAt", locked.LockedAt.Add(ledger.RecoveryLimitDuration)))
	return notifyCustomer(tx, customerID, message, "statement")
}

func revokeAccess(tx *gorm.DB, customerID uuid.UUID, now time.Time) error {
	for _, model := range []any{&auth.Passkey{}, &auth.Session{}} {
		if err := tx.Model(model).Where("customer_id = ? AND revoked_at IS NULL", customerID).Update("revoked_at", now).Error; err != nil {
			return fmt.Errorf("revoke model=%T customerID=%s: %w", model, customerID, err)
		}
	}
	return nil
}
