package clearing

import (
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/calendar"
	"porteira/server/internal/csvexport"
	"porteira/server/internal/database"
	"porteira/server/internal/staff"
)

// maxBatchItemCount keeps a batch's creation and download within the request timeout.
const maxBatchItemCount = 10_000

// Totals sums a set of items.
type Totals struct {
	ItemCount  int
	TotalCents int64
}

// Batch is the items of one file for the settlement bank. It never changes.
type Batch struct {
	ID uuid.UUID
	// Number has no gaps, so that the settlement bank can detect a missing file.
	Number int
	Totals
	CreatorID uuid.UUID
	Creator   *staff.Member
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Batch) TableName() string { return "clearing_batches" }

// GetCursor returns the batch's position in a list.
func (b Batch) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: b.CreatedAt, ID: b.ID}
}

// SumWaitingItems totals the items that are in no batch yet.
func SumWaitingItems(db *gorm.DB) (Totals, error) {
	var totals Totals
	err := SelectWaitingItems(db).Select("count(*) AS item_count, coalesce(sum(amount_cents), 0)::bigint AS total_cents").Find(&totals).Error
	if err != nil {
		return Totals{}, fmt.Errorf("sum waiting clearing items: %w", err)
	}
	return totals, nil
}

// CreateBatch puts the oldest waiting items in a new batch.
func CreateBatch(tx *gorm.DB, operatorID uuid.UUID) (Batch, error) {
	// One batch is created at a time, so no item enters two. Reads and payments do not wait for this lock.
	if err := tx.Exec("LOCK TABLE clearing_batches IN SHARE ROW EXCLUSIVE MODE").Error; err != nil {
		return Batch{}, fmt.Errorf("lock clearing batches: %w", err)
	}
	var items []Item
	if err := SelectWaitingItems(tx).Select("id", "amount_cents").Order("created_at, id").Limit(maxBatchItemCount).Find(&items).Error; err != nil {
		return Batch{}, fmt.Errorf("list waiting clearing items: %w", err)
	}
	if len(items) == 0 {
		return Batch{}, ErrNoWaitingItems
	}

	batch := Batch{ID: database.NewID(), CreatorID: operatorID, Totals: Totals{ItemCount: len(items)}}
	itemIDs := make([]uuid.UUID, len(items))
	for index, item := range items {
		itemIDs[index] = item.ID
		batch.TotalCents += item.AmountCents
	}
	if err := tx.Model(&Batch{}).Select("coalesce(max(number), 0) + 1").Find(&batch.Number).Error; err != nil {
		return Batch{}, fmt.Errorf("allocate batch number: %w", err)
	}
	if err := tx.Create(&batch).Error; err != nil {
		return Batch{}, fmt.Errorf("create batch number=%d: %w", batch.Number, err)
	}
	if err := tx.Model(&Item{}).Where("id IN ?", itemIDs).Update("batch_id", batch.ID).Error; err != nil {
		return Batch{}, fmt.Errorf("assign items to batch number=%d: %w", batch.Number, err)
	}
	return batch, nil
}

// GetBatch returns a batch with its creator.
func GetBatch(db *gorm.DB, batchID uuid.UUID) (Batch, error) {
	var batch Batch
	if err := db.Preload("Creator").Where("id = ?", batchID).Take(&batch).Error; err != nil {
		return Batch{}, fmt.Errorf("get batch id=%s: %w", batchID, err)
	}
	return batch, nil
}

// WriteBatchCSV writes one row per item of a batch, oldest first.
func WriteBatchCSV(db *gorm.DB, batchID uuid.UUID, output io.Writer) error {
	var items []Item
	if err := db.Where("batch_id = ?", batchID).Order("created_at, id").Find(&items).Error; err != nil {
		return fmt.Errorf("list items batchID=%s: %w", batchID, err)
	}
	rows := [][]string{{
		"item_id", "created_at", "method", "amount", "payee_name", "payee_tax_id",
		"pix_key", "txid", "bank_code", "branch", "account_number", "barcode", "description",
	}}
	for _, item := range items {
		payee := item.Payee
		rows = append(rows, []string{
			item.ID.String(), item.CreatedAt.In(calendar.Location).Format(time.RFC3339), string(payee.GetMethod()),
			csvexport.FormatCents(item.AmountCents), csvexport.EscapeText(payee.Name), payee.TaxID,
			csvexport.EscapeText(payee.PixKey), csvexport.EscapeText(payee.Txid), payee.BankCode, payee.Branch,
			payee.AccountNumber, payee.Barcode, csvexport.EscapeText(item.Description),
		})
	}
	return csvexport.NewWriter(output).WriteAll(rows)
}
