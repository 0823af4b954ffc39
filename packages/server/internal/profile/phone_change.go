package profile

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/customer"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/payment"
	"porteira/server/internal/phone"
)

// Refusals of a phone change.
var (
	ErrNewPhoneInvalid       = apierror.Define(http.StatusUnprocessableEntity, "new_phone_invalid")
	ErrPhoneUnchanged        = apierror.Define(http.StatusUnprocessableEntity, "phone_unchanged")
	ErrPhoneChangeNotPending = apierror.Define(http.StatusConflict, "phone_change_not_pending")
)

const personalDataLink = "profile/personal-data"

// PhoneChange is a request for a new phone number. Its numbers never change, so an operator
// approves exactly the number that they called.
type PhoneChange struct {
	ID         uuid.UUID
	AccountID  uuid.UUID
	CustomerID uuid.UUID
	// Customer is nil unless the query preloads it.
	Customer        *customer.Customer
	OldPhone        string
	NewPhone        string
	Status          api.PhoneChangeStatus
	RejectionReason string
	CreatedAt       time.Time
	ClosedAt        *time.Time
}

// GetCursor returns the request's position in a list.
func (c PhoneChange) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: c.CreatedAt, ID: c.ID}
}

// SelectPendingPhoneChanges returns a query for the requests that wait for an operator.
func SelectPendingPhoneChanges(db *gorm.DB) *gorm.DB {
	return db.Model(&PhoneChange{}).Where("status = ?", api.PhoneChangeStatusPending)
}

// RequestPhoneChange submits typedPhone for review, and cancels an earlier pending request.
func RequestPhoneChange(tx *gorm.DB, accountID uuid.UUID, typedPhone string) error {
	newPhone, err := phone.Parse(typedPhone)
	if err != nil {
		return ErrNewPhoneInvalid.WithField("phone")
	}
	account, err := lockAccount(tx, accountID)
	if err != nil {
		return err
	}
	holder, err := getCustomer(tx, account.CustomerID)
	if err != nil {
		return err
	}
	if newPhone == holder.Phone {
		return ErrPhoneUnchanged.WithField("phone")
	}
	if _, err := cancelPendingPhoneChange(tx, accountID); err != nil {
		return err
	}
	change := PhoneChange{
		ID:         database.NewID(),
		AccountID:  accountID,
		CustomerID: holder.ID,
		OldPhone:   holder.Phone,
		NewPhone:   newPhone,
		Status:     api.PhoneChangeStatusPending,
	}
	if err := tx.Create(&change).Error; err != nil {
		return fmt.Errorf("create phone change accountID=%s: %w", accountID, err)
	}
	return notifyPhoneChange(tx, change, "notification.phone_change_requested")
}

// CancelPhoneChange withdraws an account's pending request.
func CancelPhoneChange(tx *gorm.DB, accountID uuid.UUID) error {
	if _, err := lockAccount(tx, accountID); err != nil {
		return err
	}
	wasPending, err := cancelPendingPhoneChange(tx, accountID)
	if err == nil && !wasPending {
		return ErrPhoneChangeNotPending
	}
	return err
}

// ApprovePhoneChange replaces the customer's number and deletes the old one's Pix key, because the
// carrier can give that number to someone else.
func (s *Service) ApprovePhoneChange(tx *gorm.DB, changeID uuid.UUID) error {
	change, err := recordDecision(tx, changeID, api.PhoneChangeStatusApproved, "")
	if err != nil {
		return err
	}
	if err := tx.Model(&customer.Customer{ID: change.CustomerID}).Update("phone", change.NewPhone).Error; err != nil {
		return fmt.Errorf("update phone customerID=%s: %w", change.CustomerID, err)
	}
	wasKeyDeleted, err := payment.DeletePhoneKey(tx, change.AccountID)
	if err != nil {
		return err
	}
	if wasKeyDeleted {
		return notifyPhoneChange(tx, change, "notification.phone_change_approved_key_deleted")
	}
	return notifyPhoneChange(tx, change, "notification.phone_change_approved")
}

// RejectPhoneChange closes a request with a reason that the customer reads.
func (s *Service) RejectPhoneChange(tx *gorm.DB, changeID uuid.UUID, reason string) error {
	change, err := recordDecision(tx, changeID, api.PhoneChangeStatusRejected, reason)
	if err != nil {
		return err
	}
	return notifyPhoneChange(tx, change, "notification.phone_change_rejected")
}

// recordDecision locks the request's account and closes the request, if it is still pending.
func recordDecision(tx *gorm.DB, changeID uuid.UUID, status api.PhoneChangeStatus, rejectionReason string) (PhoneChange, error) {
	var change PhoneChange
	if err := tx.Where("id = ?", changeID).Take(&change).Error; err != nil {
		return PhoneChange{}, fmt.Errorf("get phone change id=%s: %w", changeID, err)
	}
	if _, err := lockAccount(tx, change.AccountID); err != nil {
		return PhoneChange{}, err
	}
	change.Status, change.RejectionReason, change.ClosedAt = status, rejectionReason, new(tx.NowFunc())
	result := SelectPendingPhoneChanges(tx).Where("id = ?", changeID).Select("status", "rejection_reason", "closed_at").Updates(change)
	if result.Error != nil {
		return PhoneChange{}, fmt.Errorf("close phone change id=%s status=%s: %w", changeID, status, result.Error)
	}
	if result.RowsAffected == 0 {
		return PhoneChange{}, ErrPhoneChangeNotPending
	}
	return change, nil
}

func cancelPendingPhoneChange(tx *gorm.DB, accountID uuid.UUID) (wasPending bool, err error) {
	result := SelectPendingPhoneChanges(tx).Where("account_id = ?", accountID).
		Updates(PhoneChange{Status: api.PhoneChangeStatusCancelled, ClosedAt: new(tx.NowFunc())})
	if result.Error != nil {
		return false, fmt.Errorf("cancel phone change accountID=%s: %w", accountID, result.Error)
	}
	return result.RowsAffected > 0, nil
}

// findLatestPhoneChange returns the zero value for an account with no request.
func findLatestPhoneChange(db *gorm.DB, accountID uuid.UUID) (api.PhoneChange, error) {
	var change PhoneChange
	if err := db.Where("account_id = ?", accountID).Order("id DESC").Limit(1).Find(&change).Error; err != nil {
		return api.PhoneChange{}, fmt.Errorf("find latest phone change accountID=%s: %w", accountID, err)
	}
	return api.PhoneChange{Phone: change.NewPhone, Status: change.Status, RejectionReason: change.RejectionReason, CreatedAt: change.CreatedAt}, nil
}

func notifyPhoneChange(tx *gorm.DB, change PhoneChange, messageID string) error {
	return createSecurityNotice(tx, change.CustomerID, personalDataLink, locale.NewMessage(messageID,
		locale.NewTextParam("phone", phone.Format(change.NewPhone)), locale.NewTextParam("reason", change.RejectionReason)))
}
