// Package ledger is the double-entry ledger: the only package that writes balances, postings and
// transactions. A positive amount credits an account, customer or internal.
package ledger

import (
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/database"
	"porteira/server/internal/taxid"
)

const (
	// InstitutionName is this bank's name on receipts.
	InstitutionName = "Porteira"
	// Branch is this bank's only branch.
	Branch = "0001"

	defaultNightLimitCents = 1_000_00
)

// Account is a customer's account.
type Account struct {
	ID           uuid.UUID
	CustomerID   uuid.UUID
	Branch       string
	Number       string
	BalanceCents int64
	// ReceivableCents is the customer's debt to the bank, collected from each incoming credit.
	ReceivableCents        int64
	NightLimitCents        int64
	PendingNightLimitCents *int64
	PendingNightLimitAt    *time.Time
	// RecoveredAt is when a lost-phone recovery was last approved.
	RecoveredAt *time.Time
	UpdatedAt   time.Time
}

// GetNightLimitCents returns the limit in force at now, which a pending change may have replaced.
func (a Account) GetNightLimitCents(now time.Time) int64 {
	if a.PendingNightLimitAt != nil && !now.Before(*a.PendingNightLimitAt) {
		return *a.PendingNightLimitCents
	}
	return a.NightLimitCents
}

// ToResponse returns the API form.
func (a Account) ToResponse() api.Account {
	return api.Account{
		ID:              a.ID,
		CustomerID:      a.CustomerID,
		Branch:          a.Branch,
		Number:          a.Number,
		BalanceCents:    a.BalanceCents,
		ReceivableCents: a.ReceivableCents,
		Currency:        api.AccountCurrencyBRL,
		UpdatedAt:       a.UpdatedAt,
	}
}

// OpenAccount creates a customer's account with a zero balance.
func OpenAccount(tx *gorm.DB, customerID uuid.UUID) (Account, error) {
	var sequenceNumber int
	if err := tx.Raw("SELECT nextval('account_numbers')").Find(&sequenceNumber).Error; err != nil {
		return Account{}, fmt.Errorf("allocate account number: %w", err)
	}
	digits := strconv.Itoa(sequenceNumber)
	account := Account{
		ID:              database.NewID(),
		CustomerID:      customerID,
		Branch:          Branch,
		Number:          digits + "-" + taxid.CalculateCheckDigit(digits, 9),
		NightLimitCents: defaultNightLimitCents,
	}
	if err := tx.Create(&account).Error; err != nil {
		return Account{}, fmt.Errorf("open account customerID=%s: %w", customerID, err)
	}
	return account, nil
}

// GetAccount reads an account without locking it.
func GetAccount(db *gorm.DB, accountID uuid.UUID) (Account, error) {
	var account Account
	if err := db.Where("id = ?", accountID).Take(&account).Error; err != nil {
		return Account{}, fmt.Errorf("get account id=%s: %w", accountID, err)
	}
	return account, nil
}
