package consortium

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/ledger"
)

// JoinGroup takes a slot, stores the contract in the language of ctx, and debits instalment 1.
func JoinGroup(ctx context.Context, tx *gorm.DB, accountID uuid.UUID, request api.QuotaRequest) (QuotaChange, error) {
	group, err := lockGroup(tx, request.GroupID)
	if err != nil {
		return QuotaChange{}, err
	}
	if group.SlotsOpen == 0 {
		return QuotaChange{}, ErrGroupFull
	}
	locked, err := ledger.LockAccounts(tx, accountID)
	if err != nil {
		return QuotaChange{}, err
	}
	account := locked.GetAccount(accountID)

	quota := newQuota(group, locked.LockedAt)
	quota.CustomerID, quota.AccountID, quota.IsAutoDebitEnabled = account.CustomerID, accountID, request.IsAutoDebitEnabled
	if err := tx.Create(&quota).Error; err != nil {
		return QuotaChange{}, fmt.Errorf("create quota groupID=%s: %w", group.ID, err)
	}
	quota.Group.SlotsOpen--
	quota.Group.LastQuotaNumber = quota.Number
	if err := updateGroup(tx, &quota.Group); err != nil {
		return QuotaChange{}, err
	}
	if err := storeContract(ctx, tx, quota, account.GetParty()); err != nil {
		return QuotaChange{}, err
	}
	instalment, _ := quota.GetNextInstalment(quota.getDueDate(1))
	transaction, err := debitInstalment(tx, &quota, instalment)
	return QuotaChange{Quota: quota, TransactionID: transaction.ID}, err
}

// QuotaChange is a quota after a member's write. TransactionID is uuid.Nil if no money moved.
type QuotaChange struct {
	Quota
	TransactionID uuid.UUID
}
