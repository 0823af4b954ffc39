package ledger

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/database"
)

// PostEntry locks the entry's accounts and posts it. It returns one transaction per movement, in order.
func PostEntry(tx *gorm.DB, entry Entry) ([]Transaction, error) {
	locked, err := LockAccounts(tx, entry.listAccountIDs()...)
	if err != nil {
		return nil, err
	}
	return locked.PostEntry(entry)
}

// PostMovement posts movement against one internal account.
func PostMovement(tx *gorm.DB, movement Movement, account InternalAccount) (Transaction, error) {
	transactions, err := PostEntry(tx, NewEntry(movement, account))
	if err != nil {
		return Transaction{}, err
	}
	return transactions[0], nil
}

// PostEntry checks each debit, writes the entry, and collects any debt from the credits. It
// returns one transaction per movement, in order. A refused entry writes nothing.
func (l *LockedAccounts) PostEntry(entry Entry) ([]Transaction, error) {
	if err := l.checkDebits(entry.Movements); err != nil {
		return nil, err
	}
	entryID := database.NewID()
	transactions := make([]Transaction, len(entry.Movements))
	for index, movement := range entry.Movements {
		transactions[index] = l.buildTransaction(entryID, movement)
	}
	if err := l.writeEntry(entryID, entry, transactions); err != nil {
		return nil, err
	}
	for _, movement := range entry.Movements {
		l.accounts[movement.AccountID].BalanceCents += movement.AmountCents
	}
	for _, movement := range entry.Movements {
		if err := l.collectReceivable(movement.AccountID); err != nil {
			return nil, err
		}
	}
	return transactions, nil
}

func (l *LockedAccounts) checkDebits(movements []Movement) error {
	debitCents := map[uuid.UUID]int64{}
	for _, movement := range movements {
		if movement.AmountCents < 0 && !movement.isCollection {
			debitCents[movement.AccountID] -= movement.AmountCents
		}
	}
	for accountID, amountCents := range debitCents {
		account := l.accounts[accountID]
		if account.HolderStatus != api.CustomerStatusActive {
			return ErrCustomerBlocked
		}
		if err := CheckDebit(l.tx, account.Account, amountCents, l.LockedAt); err != nil {
			return err
		}
	}
	return nil
}

func (l *LockedAccounts) buildTransaction(entryID uuid.UUID, movement Movement) Transaction {
	transactionID := database.NewID()
	transaction := Transaction{
		ID:                       transactionID,
		AccountID:                movement.AccountID,
		EntryID:                  entryID,
		Kind:                     movement.Kind,
		AmountCents:              movement.AmountCents,
		Holder:                   l.accounts[movement.AccountID].GetParty(),
		Counterparty:             movement.Counterparty,
		IsCounterpartyTaxIDTyped: movement.IsCounterpartyTaxIDTyped,
		Description:              movement.Description,
		Details:                  movement.Details,
		IdempotencyKey:           transactionID,
		ReversedTransactionID:    movement.reversedTransactionID,
		CreatedAt:                l.LockedAt,
	}
	if key, ok := l.tx.Statement.Context.Value(idempotencyKeyOf{movement.AccountID}).(uuid.UUID); ok {
		transaction.IdempotencyKey = key
	}
	if movement.Label.ID != "" {
		transaction.Label = &movement.Label
	}
	if movement.ExecuteAt.IsZero() {
		transaction.Status, transaction.CompletedAt = api.TransactionStatusCompleted, &l.LockedAt
	} else {
		transaction.Status, transaction.ExecuteAt = api.TransactionStatusPending, &movement.ExecuteAt
	}
	return transaction
}
