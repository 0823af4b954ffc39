package customer

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

// Refusals of an operator's decision.
var (
	ErrStatusChanged   = apierror.Define(http.StatusConflict, "customer_status_changed")
	ErrTaxIDHasAccount = apierror.Define(http.StatusConflict, "tax_id_has_account")
)

// ApproveApplication opens an applicant's account and tells them.
func ApproveApplication(tx *gorm.DB, customerID uuid.UUID) error {
	if _, err := ActivateApplicant(tx, customerID); err != nil {
		return err
	}
	return notifyCustomer(tx, customerID, locale.NewMessage("notification.account_opened"), "receive")
}

// ActivateApplicant makes a pending applicant active and opens their account.
func ActivateApplicant(tx *gorm.DB, customerID uuid.UUID) (ledger.Account, error) {
	if err := changeStatus(tx, customerID, api.CustomerStatusPendingReview, api.CustomerStatusActive, ""); err != nil {
		return ledger.Account{}, err
	}
	return ledger.OpenAccount(tx, customerID)
}

// RejectApplication rejects a pending application. The applicant reads reason.
func RejectApplication(tx *gorm.DB, customerID uuid.UUID, reason string) error {
	if err := changeStatus(tx, customerID, api.CustomerStatusPendingReview, api.CustomerStatusRejected, reason); err != nil {
		return err
	}
	return notifyCustomer(tx, customerID, locale.NewMessage("notification.application_rejected"), "support")
}

// BlockCustomer stops a customer's outgoing money. Only staff read reason.
func (s *Service) BlockCustomer(tx *gorm.DB, customerID uuid.UUID, reason string) error {
	if _, err := s.cancelPaymentsAndLockAccount(tx, customerID); err != nil {
		return err
	}
	if err := changeStatus(tx, customerID, api.CustomerStatusActive, api.CustomerStatusBlocked, reason); err != nil {
		return err
	}
	return notifyCustomer(tx, customerID, locale.NewMessage("notification.account_blocked"), "support")
}

// UnblockCustomer makes a blocked customer active. Their cancelled payments stay cancelled.
func UnblockCustomer(tx *gorm.DB, customerID uuid.UUID) error {
	account, err := GetAccount(tx, customerID)
	if err != nil {
		return err
	}
	if _, err := ledger.LockAccounts(tx, account.ID); err != nil {
		return err
	}
	if err := changeStatus(tx, customerID, api.CustomerStatusBlocked, api.CustomerStatusActive, ""); err != nil {
		return err
	}
	return notifyCustomer(tx, customerID, locale.NewMessage("notification.account_unblocked"), "statement")
}

// cancelPaymentsAndLockAccount follows the lock order: each feature's rows, and the account last.
func (s *Service) cancelPaymentsAndLockAccount(tx *gorm.DB, customerID uuid.UUID) (*ledger.LockedAccounts, error) {
	account, err := GetAccount(tx, customerID)
	if err != nil {
		return nil, err
	}
	for _, canceller := range s.PaymentCancellers {
		if err := canceller.CancelAuthorizedPayments(tx, account); err != nil {
			return nil, err
		}
	}
	return ledger.LockAccounts(tx, account.ID)
}

func changeStatus(tx *gorm.DB, customerID uuid.UUID, expectedStatus, newStatus api.CustomerStatus, reason string) error {
	result := tx.Model(&Customer{}).Where("id = ? AND status = ?", customerID, expectedStatus).
		Updates(map[string]any{"status": newStatus, "status_reason": reason})
	switch {
	case database.IsConstraintViolation(result.Error, "customers_approved_tax_id"):
		return ErrTaxIDHasAccount
	case result.Error != nil:
		return fmt.Errorf("set customer id=%s status=%s: %w", customerID, newStatus, result.Error)
	case result.RowsAffected == 0:
		return ErrStatusChanged
	default:
		return nil
	}
}
