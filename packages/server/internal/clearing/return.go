package clearing

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/database"
)

// Return is an operator's record that the other institution sent an item back.
type Return struct {
	ID     uuid.UUID
	ItemID uuid.UUID
	Item   *Item
	Reason string
	Approval
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Return) TableName() string { return "clearing_returns" }

// GetCursor returns the return's position in a list.
func (r Return) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: r.CreatedAt, ID: r.ID}
}

// RequestReturn stores a return of a batched item. It moves no money until it is approved.
func RequestReturn(tx *gorm.DB, itemID, operatorID uuid.UUID, reason string) (Return, error) {
	item, err := GetItem(tx, itemID)
	if err != nil {
		return Return{}, err
	}
	if item.BatchID == nil {
		return Return{}, ErrItemNotBatched
	}
	request := Return{ID: database.NewID(), ItemID: itemID, Reason: reason, Approval: NewApproval(operatorID)}
	err = tx.Create(&request).Error
	if database.IsConstraintViolation(err, "clearing_returns_one_per_item") {
		return Return{}, ErrReturnExists
	}
	if err != nil {
		return Return{}, fmt.Errorf("request return itemID=%s: %w", itemID, err)
	}
	return request, nil
}

// ReviewReturn records an operator's decision. An approval undoes the item's payment.
func (s *Service) ReviewReturn(tx *gorm.DB, returnID uuid.UUID, review Review) error {
	var request Return
	if err := RecordReview(tx, &request, returnID, review); err != nil || review.Status != ApprovalStatusApproved {
		return err
	}
	item, err := GetItem(tx, request.ItemID)
	if err != nil {
		return err
	}
	return s.ReturnHandlers[item.SourceKind].HandleReturn(tx, item)
}
