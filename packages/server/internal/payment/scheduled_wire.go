package payment

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/database"
	"porteira/server/internal/job"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

// selectScheduledWires has the status as a literal, which the partial index needs.
func selectScheduledWires(db *gorm.DB) *gorm.DB {
	return db.Model(&ledger.Transaction{}).Where("status = 'pending' AND kind = 'ted_out'").Order("execute_at, id")
}

func listScheduledWires(db *gorm.DB, accountID uuid.UUID) ([]ledger.Transaction, error) {
	var transactions []ledger.Transaction
	if err := selectScheduledWires(db).Where("account_id = ?", accountID).Find(&transactions).Error; err != nil {
		return nil, fmt.Errorf("list scheduled wires accountID=%s: %w", accountID, err)
	}
	return transactions, nil
}

// ExecuteDueWires sends the scheduled wires whose time has come. After an outage that lasts past
// the window's end, they wait for the next window.
func (s *Service) ExecuteDueWires(ctx context.Context) error {
	now := s.Clock.Now()
	if !getNextWindowStart(now).IsZero() {
		return nil
	}
	var transactionIDs []uuid.UUID
	if err := selectScheduledWires(s.DB.WithContext(ctx)).Where("execute_at <= ?", now).Pluck("id", &transactionIDs).Error; err != nil {
		return fmt.Errorf("list due wires: %w", err)
	}
	return job.ProcessRows(ctx, s.DB, transactionIDs, executeWire)
}

// executeWire and CancelWire lock the same transaction row, so only one of them finds it pending.
func executeWire(tx *gorm.DB, transactionID uuid.UUID) error {
	scheduled, err := ledger.LockTransaction(tx, transactionID)
	if err != nil || scheduled.Status != api.TransactionStatusPending {
		return err
	}
	recipient, err := getWireRecipient(tx, transactionID)
	if err != nil {
		return err
	}
	locked, err := recipient.lockAccounts(tx, scheduled.AccountID)
	if err != nil {
		return err
	}
	payer := locked.GetAccount(scheduled.AccountID)
	if isAuthorizationRevoked(payer, scheduled) {
		return revokeWire(tx, payer.CustomerID, &scheduled)
	}
	if err := ledger.CompleteTransaction(tx, &scheduled); err != nil {
		return err
	}
	if err := deliverWire(tx, scheduled, recipient); err != nil {
		return err
	}
	return notifyCustomer(tx, payer.CustomerID, "notification.scheduled_wire_sent", scheduled)
}

// isAuthorizationRevoked catches a wire that committed while CancelAuthorizedPayments was running.
func isAuthorizationRevoked(payer ledger.LockedAccount, scheduled ledger.Transaction) bool {
	return payer.HolderStatus != api.CustomerStatusActive || database.GetValueOrZero(payer.RecoveredAt).After(scheduled.CreatedAt)
}

func deliverWire(tx *gorm.DB, sent ledger.Transaction, recipient wireRecipient) error {
	if !recipient.isCustomer() {
		return addClearingItem(tx, sent, recipient.payee)
	}
	_, err := postCredit(tx, ledger.Clearing, ledger.Movement{
		AccountID:    recipient.accountID,
		Kind:         api.TransactionKindTedIn,
		AmountCents:  -sent.AmountCents,
		Counterparty: sent.Holder,
		Description:  sent.Description,
		Details:      buildDetails(recipient.payee),
	})
	return err
}

// CancelWire reverses a customer's scheduled wire and returns the refund.
func CancelWire(tx *gorm.DB, accountID, transactionID uuid.UUID) (ledger.Transaction, error) {
	var scheduled ledger.Transaction
	err := database.LockRows(tx).Where("id = ? AND account_id = ? AND kind = ?", transactionID, accountID, api.TransactionKindTedOut).Take(&scheduled).Error
	if err != nil {
		return ledger.Transaction{}, fmt.Errorf("lock wire transactionID=%s: %w", transactionID, err)
	}
	if scheduled.Status != api.TransactionStatusPending {
		return ledger.Transaction{}, ErrWireNotScheduled
	}
	return refundWire(tx, &scheduled)
}

func refundWire(tx *gorm.DB, scheduled *ledger.Transaction) (ledger.Transaction, error) {
	return ledger.ReverseTransaction(tx, scheduled, locale.NewMessage("transaction.wire_cancelled"))
}
