package ledger

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
)

// LockTransaction locks a transaction before a change of its status. Call it before LockAccounts.
func LockTransaction(tx *gorm.DB, transactionID uuid.UUID) (Transaction, error) {
	var transaction Transaction
	if err := database.LockRows(tx).Where("id = ?", transactionID).Take(&transaction).Error; err != nil {
		return Transaction{}, fmt.Errorf("lock transaction id=%s: %w", transactionID, err)
	}
	return transaction, nil
}

// CompleteTransaction marks a locked, pending transaction as completed. Its amount was posted when
// it was created.
func CompleteTransaction(tx *gorm.DB, transaction *Transaction) error {
	err := tx.Model(transaction).Updates(map[string]any{"status": api.TransactionStatusCompleted, "completed_at": tx.NowFunc()}).Error
	if err != nil {
		return fmt.Errorf("complete transaction id=%s: %w", transaction.ID, err)
	}
	return nil
}

// ReverseTransaction posts the opposite of a locked transaction's entry, marks the transaction
// reversed, and returns the refund. The entry's other postings must all be internal.
func ReverseTransaction(tx *gorm.DB, original *Transaction, label locale.Message) (Transaction, error) {
	entry := Entry{reversedEntryID: &original.EntryID, Movements: []Movement{{
		AccountID:                original.AccountID,
		Kind:                     original.Kind,
		AmountCents:              -original.AmountCents,
		Counterparty:             original.Counterparty,
		IsCounterpartyTaxIDTyped: original.IsCounterpartyTaxIDTyped,
		Label:                    label,
		Details:                  original.Details,
		reversedTransactionID:    &original.ID,
	}}}
	err := tx.Raw(`
		SELECT internal_account AS account, -amount_cents AS amount_cents
		FROM postings WHERE entry_id = ? AND internal_account IS NOT NULL`, original.EntryID).Find(&entry.InternalPostings).Error
	if err != nil {
		return Transaction{}, fmt.Errorf("read postings entryID=%s: %w", original.EntryID, err)
	}
	refunds, err := PostEntry(tx, entry)
	if err != nil {
		return Transaction{}, err
	}
	if err := tx.Model(original).Update("status", api.TransactionStatusReversed).Error; err != nil {
		return Transaction{}, fmt.Errorf("reverse transaction id=%s: %w", original.ID, err)
	}
	return refunds[0], nil
}
