package payment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/notification"
)

// PostIncomingCredit posts money that arrived from another institution, and notifies the customer.
func PostIncomingCredit(tx *gorm.DB, credit ledger.Movement) (ledger.Transaction, error) {
	locked, err := ledger.LockAccounts(tx, credit.AccountID)
	if err != nil {
		return ledger.Transaction{}, err
	}
	transaction, err := postToClearing(locked, credit)
	if err != nil {
		return ledger.Transaction{}, err
	}
	return transaction, notifyMoneyReceived(tx, locked.GetAccount(credit.AccountID).CustomerID, transaction)
}

func postToClearing(locked *ledger.LockedAccounts, movement ledger.Movement) (ledger.Transaction, error) {
	transactions, err := locked.PostEntry(ledger.NewEntry(movement, ledger.Clearing))
	if err != nil {
		return ledger.Transaction{}, err
	}
	return transactions[0], nil
}

// postBetweenCustomers posts debit and its matching credit, and returns the payer's transaction.
func postBetweenCustomers(tx *gorm.DB, locked *ledger.LockedAccounts, debit ledger.Movement, recipientAccountID uuid.UUID, creditKind api.TransactionKind) (ledger.Transaction, error) {
	credit := ledger.Movement{
		AccountID:    recipientAccountID,
		Kind:         creditKind,
		AmountCents:  -debit.AmountCents,
		Counterparty: locked.GetAccount(debit.AccountID).GetParty(),
		Description:  debit.Description,
		Details:      debit.Details,
	}
	transactions, err := locked.PostEntry(ledger.Entry{Movements: []ledger.Movement{debit, credit}})
	if err != nil {
		return ledger.Transaction{}, err
	}
	return transactions[0], notifyMoneyReceived(tx, locked.GetAccount(recipientAccountID).CustomerID, transactions[1])
}

func notifyMoneyReceived(tx *gorm.DB, customerID uuid.UUID, credit ledger.Transaction) error {
	return notification.CreateNotifications(tx, notification.Notification{
		CustomerID: customerID,
		Category:   api.NotificationCategoryPayments,
		Message: locale.NewMessage("notification.money_received",
			locale.NewAmountParam("amount", credit.AmountCents),
			locale.NewTextParam("payerName", credit.Counterparty.Name)),
		Link: credit.GetLink(),
	})
}
