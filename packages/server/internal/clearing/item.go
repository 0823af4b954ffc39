package clearing

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/database"
)

// SourceKind says what an item's SourceID refers to.
type SourceKind string

// A transfer's and a bill's SourceID is the payer's transaction.
const (
	SourceKindTransfer     SourceKind = "transfer"
	SourceKindBill         SourceKind = "bill"
	SourceKindDisbursement SourceKind = "disbursement"
)

// Payee is where an item's money goes: a Pix key, a bank account or a bill's barcode.
type Payee struct {
	Name          string `json:"name"`
	TaxID         string `json:"taxId,omitempty"`
	PixKey        string `json:"pixKey,omitempty"`
	Txid          string `json:"txid,omitempty"`
	BankCode      string `json:"bankCode,omitempty"`
	Branch        string `json:"branch,omitempty"`
	AccountNumber string `json:"accountNumber,omitempty"`
	Barcode       string `json:"barcode,omitempty"`
}

// Item is one payment to another institution.
type Item struct {
	ID          uuid.UUID
	SourceKind  SourceKind
	SourceID    uuid.UUID
	AmountCents int64
	Payee       Payee `gorm:"serializer:json"`
	Description string
	CreatedAt   time.Time
}

// TableName implements GORM's Tabler.
func (Item) TableName() string { return "clearing_items" }

// AddItem queues item for the next batch, in the transaction that posted its amount to ledger.Clearing.
func AddItem(tx *gorm.DB, item Item) error {
	item.ID = database.NewID()
	if err := tx.Create(&item).Error; err != nil {
		return fmt.Errorf("add clearing item sourceID=%s: %w", item.SourceID, err)
	}
	return nil
}
