package ledger

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/locale"
)

// DebtCharge is the outcome of ChargeDebt.
type DebtCharge struct {
	// Transaction is nil when the balance was zero.
	Transaction     *Transaction
	ReceivableCents int64
}

// ChargeDebt credits creditAccount with the whole of a debit that the customer owes. It takes what
// the balance covers, also from a blocked customer, and records the rest as a receivable.
func ChargeDebt(tx *gorm.DB, debit Movement, creditAccount InternalAccount) (DebtCharge, error) {
	locked, err := LockAccounts(tx, debit.AccountID)
	if err != nil {
		return DebtCharge{}, err
	}
	owedCents := -debit.AmountCents
	paidCents := min(owedCents, locked.accounts[debit.AccountID].BalanceCents)
	charge := DebtCharge{ReceivableCents: owedCents - paidCents}

	entry := Entry{InternalPostings: []InternalPosting{
		{Account: creditAccount, AmountCents: owedCents},
		{Account: Receivables, AmountCents: -charge.ReceivableCents},
	}}
	if paidCents > 0 {
		debit.AmountCents, debit.isCollection = -paidCents, true
		entry.Movements = []Movement{debit}
	}
	transactions, err := locked.PostEntry(entry)
	if err != nil {
		return DebtCharge{}, err
	}
	if paidCents > 0 {
		charge.Transaction = &transactions[0]
	}
	return charge, locked.addReceivable(debit.AccountID, charge.ReceivableCents)
}

// collectReceivable pays as much of the account's debt as its balance covers.
func (l *LockedAccounts) collectReceivable(accountID uuid.UUID) error {
	account := l.accounts[accountID]
	collectedCents := min(account.ReceivableCents, account.BalanceCents)
	if collectedCents == 0 {
		return nil
	}
	if err := l.addReceivable(accountID, -collectedCents); err != nil {
		return err
	}
	_, err := l.PostEntry(NewEntry(Movement{
		AccountID:    accountID,
		Kind:         api.TransactionKindHedge, // Only a hedge settlement creates a receivable.
		AmountCents:  -collectedCents,
		Counterparty: Party{Name: InstitutionName, Institution: InstitutionName},
		Label:        locale.NewMessage("transaction.receivable_collected"),
		isCollection: true,
	}, Receivables))
	return err
}

func (l *LockedAccounts) addReceivable(accountID uuid.UUID, amountCents int64) error {
	err := l.tx.Exec("UPDATE accounts SET receivable_cents = receivable_cents + ? WHERE id = ?", amountCents, accountID).Error
	if err != nil {
		return fmt.Errorf("update receivable accountID=%s: %w", accountID, err)
	}
	l.accounts[accountID].ReceivableCents += amountCents
	return nil
}
