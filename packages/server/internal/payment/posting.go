package payment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/clearing"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/notification"
)

// PostIncomingCredit posts money that arrived from another institution, and notifies the customer.
func PostIncomingCredit(tx *gorm.DB, credit ledger.Movement) (ledger.Transaction, error) {
	return postCredit(tx, ledger.Clearing, credit)
}

func postCredit(tx *gorm.DB, source ledger.InternalAccount, credit ledger.Movement) (ledger.Transaction, error) {
	locked, err := ledger.LockAccounts(tx, credit.AccountID)
	if err != nil {
		return ledger.Transaction{}, err
	}
	transactions, err := locked.PostEntry(ledger.NewEntry(credit, source))
	if err != nil {
		return ledger.Transaction{}, err
	}
	return transactions[0], notifyMoneyReceived(tx, locked, transactions[0])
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
	return transactions[0], notifyMoneyReceived(tx, locked, transactions[1])
}

func buildDetails(payee clearing.Payee) api.TransactionDetails {
	return api.TransactionDetails{PixKey: payee.PixKey, Txid: payee.Txid, Branch: payee.Branch, AccountNumber: payee.AccountNumber}
}

func notifyMoneyReceived(tx *gorm.DB, locked *ledger.LockedAccounts, credit ledger.Transaction) error {
	return notifyCustomer(tx, locked.GetAccount(credit.AccountID).CustomerID, "notification.money_received", credit)
}

// notifyCustomer links to the receipt of transaction. The message may show its amount and counterparty.
func notifyCustomer(tx *gorm.DB, customerID uuid.UUID, messageID string, transaction ledger.Transaction) error {
	return notification.CreateNotifications(tx, notification.Notification{
		CustomerID: customerID,
		Category:   api.NotificationCategoryPayments,
		Message: locale.NewMessage(messageID,
			locale.NewAmountParam("amount", max(transaction.AmountCents, -transaction.AmountCents)),
			locale.NewTextParam("counterparty", transaction.Counterparty.Name)),
		Link: transaction.GetLink(),
	})
}
