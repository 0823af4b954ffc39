package consortium

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/staff"
)

// advancesAccount is the other side of the money that the bank has advanced to groups.
const advancesAccount ledger.InternalAccount = "consortium_advances"

// AdvanceSource is where an advance's money comes from.
type AdvanceSource string

// The bank's own money, or the group's reserve fund.
const (
	AdvanceSourceBank    AdvanceSource = "bank"
	AdvanceSourceReserve AdvanceSource = "reserve"
)

// AdvanceStatus is the stage of an advance's review.
type AdvanceStatus string

// The statuses of an advance.
const (
	AdvanceStatusRequested AdvanceStatus = "requested"
	AdvanceStatusApproved  AdvanceStatus = "approved"
	AdvanceStatusRejected  AdvanceStatus = "rejected"
)

// Advance adds money to a group's common fund. One operator requests it and another approves it.
type Advance struct {
	ID          uuid.UUID
	GroupID     uuid.UUID
	Group       Group `gorm:"->"`
	Source      AdvanceSource
	AmountCents int64
	Reason      string
	Status      AdvanceStatus
	RequesterID uuid.UUID
	Requester   staff.Member `gorm:"->"`
	ReviewerID  *uuid.UUID
	CreatedAt   time.Time
}

// TableName implements GORM's Tabler.
func (Advance) TableName() string { return "group_advances" }

// GetCursor returns the advance's position in a list.
func (a Advance) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: a.CreatedAt, ID: a.ID}
}

// RequestAdvance stores advance for a second operator's review, and returns its ID.
func RequestAdvance(tx *gorm.DB, advance Advance) (uuid.UUID, error) {
	if _, err := GetGroup(tx, advance.GroupID); err != nil {
		return uuid.Nil, err
	}
	advance.ID, advance.Status = database.NewID(), AdvanceStatusRequested
	if err := tx.Create(&advance).Error; err != nil {
		return uuid.Nil, fmt.Errorf("create advance groupID=%s: %w", advance.GroupID, err)
	}
	return advance.ID, nil
}

// ApproveAdvance moves the money into the common fund.
func ApproveAdvance(tx *gorm.DB, advanceID, reviewerID uuid.UUID) error {
	advance, err := decideAdvance(tx, advanceID, reviewerID, AdvanceStatusApproved)
	if err != nil {
		return err
	}
	group, err := lockGroup(tx, advance.GroupID)
	if err != nil {
		return err
	}
	if advance.Source == AdvanceSourceBank {
		return creditCommonFund(tx, group, advancesAccount, advance.AmountCents)
	}
	funds, err := GetFunds(tx, group)
	if err != nil {
		return err
	}
	if funds.SpendableReserveCents < advance.AmountCents {
		return ErrGroupFundInsufficient
	}
	return creditCommonFund(tx, group, group.GetReserveFund(), advance.AmountCents)
}

// RejectAdvance closes a request. Its own requester may do so.
func RejectAdvance(tx *gorm.DB, advanceID, reviewerID uuid.UUID) error {
	_, err := decideAdvance(tx, advanceID, reviewerID, AdvanceStatusRejected)
	return err
}

func decideAdvance(tx *gorm.DB, advanceID, reviewerID uuid.UUID, status AdvanceStatus) (Advance, error) {
	var advance Advance
	if err := database.LockRows(tx).Where("id = ?", advanceID).Take(&advance).Error; err != nil {
		return Advance{}, fmt.Errorf("lock advance id=%s: %w", advanceID, err)
	}
	if advance.Status != AdvanceStatusRequested {
		return Advance{}, ErrAdvanceDecided
	}
	if status == AdvanceStatusApproved && reviewerID == advance.RequesterID {
		return Advance{}, staff.ErrSameOperator
	}
	if err := tx.Model(&advance).Updates(map[string]any{"status": status, "reviewer_id": reviewerID}).Error; err != nil {
		return Advance{}, fmt.Errorf("update advance id=%s status=%s: %w", advanceID, status, err)
	}
	return advance, nil
}
