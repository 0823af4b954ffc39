// Package customer manages applications, their review, blocking and lost-phone recovery.
package customer

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/notification"
)

// Customer is an applicant or an account holder.
type Customer struct {
	ID        uuid.UUID
	TaxID     string
	Kind      api.CustomerKind
	LegalName string
	// BirthDate is a company's founding date.
	BirthDate calendar.Date
	Phone     string
	Activity  api.Activity
	Status    api.CustomerStatus
	// StatusReason explains a rejection to the applicant, or a block to other operators.
	StatusReason    string
	InvestorProfile *api.InvestorProfile
	DocumentID      *uuid.UUID
	// ChallengeID is the challenge of the first passkey, by which a repeated upload is recognized.
	ChallengeID *uuid.UUID
	// SubmittedAt is when the application last entered the review queue.
	SubmittedAt time.Time
	CreatedAt   time.Time
}

// GetCursor returns the customer's position in a list.
func (c Customer) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: c.CreatedAt, ID: c.ID}
}

// HasAccount reports whether the application was approved.
func (c Customer) HasAccount() bool {
	return c.Status == api.CustomerStatusActive || c.Status == api.CustomerStatusBlocked
}

// GetCustomer reads a customer of any status.
func GetCustomer(db *gorm.DB, customerID uuid.UUID) (Customer, error) {
	var customer Customer
	if err := db.Where("id = ?", customerID).Take(&customer).Error; err != nil {
		return Customer{}, fmt.Errorf("get customer id=%s: %w", customerID, err)
	}
	return customer, nil
}

// GetAccount reads a customer's account without locking it.
func GetAccount(db *gorm.DB, customerID uuid.UUID) (ledger.Account, error) {
	var account ledger.Account
	if err := db.Where("customer_id = ?", customerID).Take(&account).Error; err != nil {
		return ledger.Account{}, fmt.Errorf("get account customerID=%s: %w", customerID, err)
	}
	return account, nil
}

func notifyCustomer(tx *gorm.DB, customerID uuid.UUID, message locale.Message, link string) error {
	return notification.CreateNotifications(tx, notification.Notification{
		CustomerID: customerID, Category: api.NotificationCategorySecurity, Message: message, Link: link,
	})
}
