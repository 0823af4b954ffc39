package ledger

import (
	"time"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/locale"
)

// Entry is a journal entry. Its movements and internal postings must sum to zero.
type Entry struct {
	Movements        []Movement
	InternalPostings []InternalPosting

	reversedEntryID *uuid.UUID
}

func (e Entry) listAccountIDs() []uuid.UUID {
	accountIDs := make([]uuid.UUID, len(e.Movements))
	for index, movement := range e.Movements {
		accountIDs[index] = movement.AccountID
	}
	return accountIDs
}

// Movement is a posting to a customer's account. It becomes one Transaction.
type Movement struct {
	AccountID                uuid.UUID
	Kind                     api.TransactionKind
	AmountCents              int64
	Counterparty             Party
	IsCounterpartyTaxIDTyped bool
	Description              string
	Label                    locale.Message
	Details                  api.TransactionDetails
	// ExecuteAt, when set, leaves the transaction pending until CompleteTransaction.
	ExecuteAt time.Time

	// isCollection marks a debit of money owed to the bank, which needs no active customer.
	isCollection          bool
	reversedTransactionID *uuid.UUID
}

// InternalPosting is a posting to one of the bank's own accounts. A zero amount is skipped.
type InternalPosting struct {
	Account     InternalAccount
	AmountCents int64
}

// NewEntry returns an entry that balances movement against one internal account.
func NewEntry(movement Movement, account InternalAccount) Entry {
	return Entry{
		Movements:        []Movement{movement},
		InternalPostings: []InternalPosting{{Account: account, AmountCents: -movement.AmountCents}},
	}
}
