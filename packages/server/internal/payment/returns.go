package payment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/clearing"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

// HandleReturn refunds a transfer that the other institution returned.
func (*Service) HandleReturn(tx *gorm.DB, item clearing.Item) error {
	return RefundReturnedTransaction(tx, item.SourceID)
}

// RefundReturnedTransaction reverses a customer's payment to another institution, which locks
// their account, and notifies them.
func RefundReturnedTransaction(tx *gorm.DB, transactionID uuid.UUID) error {
	original, err := ledger.LockTransaction(tx, transactionID)
	if err != nil {
		return err
	}
	refund, err := ledger.ReverseTransaction(tx, &original, locale.NewMessage("transaction.payment_returned"))
	if err != nil {
		return err
	}
	account, err := ledger.GetAccount(tx, refund.AccountID)
	if err != nil {
		return err
	}
	return notifyCustomer(tx, account.CustomerID, "notification.payment_returned", refund)
}
