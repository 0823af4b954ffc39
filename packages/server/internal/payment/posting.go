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

var creditKindsByDebitKind = map[api.TransactionKind]api.TransactionKind{
	api.TransactionKindPixOut: api.TransactionKindPixIn,
	api.TransactionKindTedOut: api.TransactionKindTedIn,
}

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

// postToClearing posts debit and, unless it is scheduled, queues it for the settlement bank.
func postToClearing(tx *gorm.DB, locked *ledger.LockedAccounts, debit ledger.Movement, payee clearing.Payee) (ledger.Transaction, error) {
	transactions, err := locked.PostEntry(ledger.NewEntry(debit, ledger.Clearing))
	if err != nil {
		return ledger.Transaction{}, err
	}
	if transactions[0].Status == api.TransactionStatusPending {
		return transactions[0], nil
	}
	return transactions[0], addClearingItem(tx, transactions[0], payee)
}

func addClearingItem(tx *gorm.DB, debit ledger.Transaction, payee clearing.Payee) error {
	return clearing.AddItem(tx, clearing.Item{
		SourceKind:  clearing.SourceKindTransfer,
		SourceID:    debit.ID,
		AmountCents: -debit.AmountCents,
		Payee:       payee,
		Description: debit.Description,
	})
}

// postBetweenCustomers posts debit and its matching credit in one entry.
func postBetweenCustomers(tx *gorm.DB, locked *ledger.LockedAccounts, debit ledger.Movement, recipientAccountID uuid.UUID) (sent, received ledger.Transaction, err error) {
	credit := ledger.Movement{
		AccountID:    recipientAccountID,
		Kind:         creditKindsByDebitKind[debit.Kind],
		AmountCents:  -debit.AmountCents,
		Counterparty: locked.GetAccount(debit.AccountID).GetParty(),
		Description:  debit.Description,
		Details:      debit.Details,
	}
	transactions, err := locked.PostEntry(ledger.Entry{Movements: []ledger.Movement{debit, credit}})
	if err != nil {
		return ledger.Transaction{}, ledger.Transaction{}, err
	}
	return transactions[0], transactions[1], notifyMoneyReceived(tx, locked, transactions[1])
}

// buildDetails omits the key of a payment that has a txid, which the Pix rules do not let the payer see.
func buildDetails(payee clearing.Payee) api.TransactionDetails {
	if payee.Txid != "" {
		return api.TransactionDetails{Txid: payee.Txid}
	}
	return api.TransactionDetails{PixKey: payee.PixKey, Branch: payee.Branch, AccountNumber: payee.AccountNumber}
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
