package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
)

// LockedAccount is an account and its holder, as read under the lock.
type LockedAccount struct {
	Account
	HolderName   string
	HolderTaxID  string
	HolderStatus api.CustomerStatus
}

// GetParty returns the holder as a side of a transaction.
func (a LockedAccount) GetParty() Party {
	return Party{Name: a.HolderName, TaxID: a.HolderTaxID, Institution: InstitutionName}
}

// LockedAccounts posts entries to accounts that the database transaction has locked.
type LockedAccounts struct {
	// LockedAt is the business time after the lock was acquired, and the time of every entry posted.
	LockedAt time.Time
	tx       *gorm.DB
	accounts map[uuid.UUID]*LockedAccount
}

// LockAccounts locks accounts in ID order, so that concurrent callers cannot deadlock. Lock a
// feature's own rows before this call, and pass every account that the operation may touch.
//
// The holder's row is locked too, because PostgreSQL rereads only locked rows after a wait. Code
// that updates a customer who has an account must therefore call LockAccounts first.
func LockAccounts(tx *gorm.DB, accountIDs ...uuid.UUID) (*LockedAccounts, error) {
	var rows []*LockedAccount
	err := tx.Raw(`
		SELECT accounts.*, customers.legal_name AS holder_name, customers.tax_id AS holder_tax_id,
			customers.status AS holder_status
		FROM accounts JOIN customers ON customers.id = accounts.customer_id
		WHERE accounts.id IN ? ORDER BY accounts.id FOR NO KEY UPDATE`, accountIDs).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("lock accounts count=%d: %w", len(accountIDs), err)
	}
	locked := &LockedAccounts{LockedAt: tx.NowFunc(), tx: tx, accounts: make(map[uuid.UUID]*LockedAccount, len(rows))}
	for _, account := range rows {
		locked.accounts[account.ID] = account
	}
	for _, accountID := range accountIDs {
		if locked.accounts[accountID] == nil {
			return nil, fmt.Errorf("lock account id=%s: %w", accountID, gorm.ErrRecordNotFound)
		}
	}
	return locked, nil
}

// GetAccount returns a locked account, with the entries posted through l applied.
func (l *LockedAccounts) GetAccount(accountID uuid.UUID) LockedAccount {
	return *l.accounts[accountID]
}
