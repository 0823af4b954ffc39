package ledger

import (
	"context"
	"time"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/taxid"
)

// Party is one side of a transaction. TaxID is in the stored form; it and Institution may be empty.
type Party struct {
	Name        string
	TaxID       string
	Institution string
}

// Transaction is one line of a customer's statement.
type Transaction struct {
	ID           uuid.UUID
	AccountID    uuid.UUID
	EntryID      uuid.UUID
	Kind         api.TransactionKind
	AmountCents  int64
	Status       api.TransactionStatus
	Holder       Party `gorm:"embedded;embeddedPrefix:holder_"`
	Counterparty Party `gorm:"embedded;embeddedPrefix:counterparty_"`
	// IsCounterpartyTaxIDTyped means that the customer entered the tax ID, so it is not masked.
	IsCounterpartyTaxIDTyped bool
	// Description is a person's text; Label is the bank's, shown when Description is empty.
	Description           string
	Label                 *locale.Message        `gorm:"serializer:json"`
	Details               api.TransactionDetails `gorm:"serializer:json"`
	IdempotencyKey        uuid.UUID
	ReversedTransactionID *uuid.UUID
	CreatedAt             time.Time
	ExecuteAt             *time.Time
	CompletedAt           *time.Time
}

// GetCursor returns the transaction's position in the statement.
func (t Transaction) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: t.CreatedAt, ID: t.ID}
}

// GetLink returns the app path of the receipt.
func (t Transaction) GetLink() string {
	return "transactions/" + t.ID.String()
}

// GetDescription returns the description in the language of ctx.
func (t Transaction) GetDescription(ctx context.Context) string {
	if t.Description == "" && t.Label != nil {
		return t.Label.Translate(ctx)
	}
	return t.Description
}

// FormatCounterpartyTaxID returns the tax ID as the account holder may see it.
func (t Transaction) FormatCounterpartyTaxID() string {
	if t.IsCounterpartyTaxIDTyped {
		return taxid.Format(t.Counterparty.TaxID)
	}
	return taxid.Mask(t.Counterparty.TaxID)
}

// ToResponse returns the API form, in the language of ctx.
func (t Transaction) ToResponse(ctx context.Context) api.Transaction {
	payer := api.Party{Name: t.Holder.Name, TaxID: taxid.Mask(t.Holder.TaxID), Institution: t.Holder.Institution}
	recipient := api.Party{Name: t.Counterparty.Name, TaxID: t.FormatCounterpartyTaxID(), Institution: t.Counterparty.Institution}
	if t.AmountCents > 0 {
		payer, recipient = recipient, payer
	}
	return api.Transaction{
		ID:                    t.ID,
		AccountID:             t.AccountID,
		Kind:                  t.Kind,
		AmountCents:           t.AmountCents,
		Counterparty:          t.Counterparty.Name,
		Description:           t.GetDescription(ctx),
		Status:                t.Status,
		IdempotencyKey:        t.IdempotencyKey,
		CreatedAt:             t.CreatedAt,
		CompletedAt:           database.GetValueOrZero(t.CompletedAt),
		ExecuteAt:             database.GetValueOrZero(t.ExecuteAt),
		ReversedTransactionID: database.GetValueOrZero(t.ReversedTransactionID),
		Payer:                 payer,
		Recipient:             recipient,
		Details:               t.Details,
	}
}

type idempotencyKeyOf struct{ accountID uuid.UUID }

// WithIdempotencyKey makes the transactions posted to accountID under ctx carry the request's key.
// Any other transaction uses its own ID.
func WithIdempotencyKey(ctx context.Context, accountID, key uuid.UUID) context.Context {
	return context.WithValue(ctx, idempotencyKeyOf{accountID}, key)
}
