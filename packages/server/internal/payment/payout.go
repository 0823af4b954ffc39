package payment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/clearing"
	"porteira/server/internal/ledger"
)

// Payout is a payment from one of the bank's own accounts.
type Payout struct {
	Source      ledger.InternalAccount
	AmountCents int64
	// Payee is in the stored form that ParsePayee returns.
	Payee clearing.Payee
	// PayerName is what a payee who is a customer sees in their statement.
	PayerName   string
	Description string
	// SourceKind and SourceID select what a return of the payment reopens.
	SourceKind clearing.SourceKind
	SourceID   uuid.UUID
}

// PayFromInternalAccount credits a payee who is a customer, which locks their account. For any
// other payee it posts to ledger.Clearing and adds a clearing item.
func PayFromInternalAccount(tx *gorm.DB, payout Payout) error {
	accountID, err := FindPayeeAccountID(tx, payout.Payee)
	if err != nil {
		return err
	}
	if accountID == uuid.Nil {
		return sendPayoutToClearing(tx, payout)
	}
	kind := api.TransactionKindTedIn
	if payout.Payee.PixKey != "" {
		kind = api.TransactionKindPixIn
	}
	_, err = postCredit(tx, payout.Source, ledger.Movement{
		AccountID:    accountID,
		Kind:         kind,
		AmountCents:  payout.AmountCents,
		Counterparty: ledger.Party{Name: payout.PayerName, Institution: ledger.InstitutionName},
		Description:  payout.Description,
		Details:      buildDetails(payout.Payee),
	})
	return err
}

func sendPayoutToClearing(tx *gorm.DB, payout Payout) error {
	_, err := ledger.PostEntry(tx, ledger.Entry{InternalPostings: []ledger.InternalPosting{
		{Account: payout.Source, AmountCents: -payout.AmountCents},
		{Account: ledger.Clearing, AmountCents: payout.AmountCents},
	}})
	if err != nil {
		return err
	}
	return clearing.AddItem(tx, clearing.Item{
		SourceKind:  payout.SourceKind,
		SourceID:    payout.SourceID,
		AmountCents: payout.AmountCents,
		Payee:       payout.Payee,
		Description: payout.Description,
	})
}
