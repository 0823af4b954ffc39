package payment

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/clearing"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/pix"
	"porteira/server/internal/usertext"
)

// IncomingCredit is money from another institution, which one operator records and another approves.
type IncomingCredit struct {
	ID uuid.UUID
	// ExternalReference is the settlement bank's identifier of the payment.
	ExternalReference string
	AccountID         uuid.UUID
	Account           *ledger.Account
	Kind              api.TransactionKind
	AmountCents       int64
	RecipientName     string
	RecipientTaxID    string
	Payer             ledger.Party `gorm:"embedded;embeddedPrefix:payer_"`
	Description       string
	// Txid names the recipient's charge that the credit pays, if any.
	Txid string
	clearing.Approval
	CreatedAt time.Time
}

// GetCursor returns the credit's position in a list.
func (c IncomingCredit) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: c.CreatedAt, ID: c.ID}
}

// CreditRequest is what an operator enters. Refusals name the fields externalReference, recipient,
// payerBankCode and txid.
type CreditRequest struct {
	ExternalReference string
	// Recipient is an account number, a tax ID or a Pix key, as typed.
	Recipient     string
	Kind          api.TransactionKind
	AmountCents   int64
	PayerName     string
	PayerTaxID    string
	PayerBankCode string
	Description   string
	Txid          string
}

// RecordCredit stores a credit that waits for approval. It moves no money.
func RecordCredit(tx *gorm.DB, operatorID uuid.UUID, request CreditRequest) (IncomingCredit, error) {
	recipient, err := findCreditRecipient(tx, request.Recipient)
	if err != nil {
		return IncomingCredit{}, err
	}
	if recipient == nil {
		return IncomingCredit{}, ErrCreditRecipientNotFound.WithField("recipient")
	}
	bankName, isBankFound := FindBankName(padBankCode(request.PayerBankCode))
	if !isBankFound {
		return IncomingCredit{}, ErrUnknownBank.WithField("payerBankCode")
	}
	credit := IncomingCredit{
		ID:                database.NewID(),
		ExternalReference: usertext.RemoveCharacters(usertext.CleanCode(request.ExternalReference), " "),
		AccountID:         recipient.AccountID,
		Kind:              request.Kind,
		AmountCents:       request.AmountCents,
		RecipientName:     recipient.LegalName,
		RecipientTaxID:    recipient.TaxID,
		Payer:             ledger.Party{Name: request.PayerName, TaxID: request.PayerTaxID, Institution: bankName},
		Description:       request.Description,
		Txid:              request.Txid,
		Approval:          clearing.NewApproval(operatorID),
	}
	if _, err := credit.findCharge(tx); err != nil {
		return IncomingCredit{}, err
	}
	err = tx.Create(&credit).Error
	if database.IsConstraintViolation(err, "incoming_credits_reference") {
		return IncomingCredit{}, ErrCreditReferenceInUse.WithField("externalReference")
	}
	if err != nil {
		return IncomingCredit{}, fmt.Errorf("record credit accountID=%s: %w", credit.AccountID, err)
	}
	return credit, nil
}

// ReviewCredit records an operator's decision. An approval posts the credit and marks its charge paid.
func ReviewCredit(tx *gorm.DB, creditID uuid.UUID, review clearing.Review) error {
	var credit IncomingCredit
	if err := clearing.RecordReview(tx, &credit, creditID, review); err != nil || review.Status != clearing.ApprovalStatusApproved {
		return err
	}
	charge, err := credit.findCharge(tx)
	if err != nil {
		return err
	}
	received, err := PostIncomingCredit(tx, ledger.Movement{
		AccountID:    credit.AccountID,
		Kind:         credit.Kind,
		AmountCents:  credit.AmountCents,
		Counterparty: credit.Payer,
		Description:  credit.Description,
		Details:      api.TransactionDetails{Txid: credit.Txid},
	})
	if err != nil || charge == nil {
		return err
	}
	return markChargePaid(tx, charge, received)
}

// findCharge returns nil for a credit with no txid.
func (c IncomingCredit) findCharge(tx *gorm.DB) (*Charge, error) {
	if c.Txid == "" {
		return nil, nil
	}
	charge, err := findPayableCharge(tx.Where("txid = upper(?) AND account_id = ?", c.Txid, c.AccountID), c.AmountCents)
	if err == nil && charge == nil {
		return nil, ErrCreditChargeNotFound.WithField("txid")
	}
	return charge, err
}

// findCreditRecipient returns nil when input names no customer. A tax ID need not be a Pix key.
func findCreditRecipient(db *gorm.DB, input string) (*accountHolder, error) {
	key, keyErr := pix.ParseStoredKey(input)
	accountNumber, accountNumberErr := parseAccountNumber(input)
	switch {
	case key.Type == pix.KeyTypeTaxID:
		return findAccountHolder(db.Where("customers.tax_id = ? AND customers.status IN ('active', 'blocked')", key.Value))
	case keyErr == nil:
		return findKeyHolder(db, key.Value)
	case accountNumberErr == nil:
		return findAccountHolder(db.Where("accounts.number = ?", accountNumber))
	default:
		return nil, nil
	}
}
