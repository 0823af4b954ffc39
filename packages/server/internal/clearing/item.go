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

// Method is the payment system that carries an item.
type Method string

// The payment systems.
const (
	MethodPix  Method = "pix"
	MethodWire Method = "ted"
	MethodBill Method = "boleto"
)

// GetMethod returns the payment system that reaches the payee.
func (p Payee) GetMethod() Method {
	switch {
	case p.Barcode != "":
		return MethodBill
	case p.PixKey != "":
		return MethodPix
	default:
		return MethodWire
	}
}

// Item is one payment to another institution.
type Item struct {
	ID          uuid.UUID
	SourceKind  SourceKind
	SourceID    uuid.UUID
	AmountCents int64
	Payee       Payee `gorm:"serializer:json"`
	Description string
	// BatchID is nil while the item waits for a batch.
	BatchID *uuid.UUID
	Batch   *Batch
	// Return is loaded by SelectItems, and is nil unless one is pending or approved.
	Return    *Return
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Item) TableName() string { return "clearing_items" }

// GetCursor returns the item's position in a list.
func (i Item) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: i.CreatedAt, ID: i.ID}
}

// SelectItems returns a query that loads each item with its return.
func SelectItems(db *gorm.DB) *gorm.DB {
	return db.Model(&Item{}).Preload("Return", "status <> 'rejected'")
}

// SelectWaitingItems returns a query for the items that are in no batch yet.
func SelectWaitingItems(db *gorm.DB) *gorm.DB {
	return db.Model(&Item{}).Where("batch_id IS NULL")
}

// AddItem queues item for the next batch, in the transaction that posted its amount to ledger.Clearing.
func AddItem(tx *gorm.DB, item Item) error {
	item.ID = database.NewID()
	if err := tx.Create(&item).Error; err != nil {
		return fmt.Errorf("add clearing item sourceID=%s: %w", item.SourceID, err)
	}
	return nil
}

// GetItem reads one item through query, which may preload its associations.
func GetItem(query *gorm.DB, itemID uuid.UUID) (Item, error) {
	var item Item
	if err := query.Where("id = ?", itemID).Take(&item).Error; err != nil {
		return Item{}, fmt.Errorf("get clearing item id=%s: %w", itemID, err)
	}
	return item, nil
}
