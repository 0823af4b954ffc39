package clearing

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/database"
	"porteira/server/internal/staff"
)

// ApprovalStatus is the state of a request that needs two operators.
type ApprovalStatus string

// The approval statuses.
const (
	ApprovalStatusPending  ApprovalStatus = "pending"
	ApprovalStatusApproved ApprovalStatus = "approved"
	ApprovalStatusRejected ApprovalStatus = "rejected"
)

// Approval is embedded by a request that credits a customer on the settlement bank's word.
type Approval struct {
	Status      ApprovalStatus
	RequesterID uuid.UUID
	Requester   *staff.Member
	ReviewerID  *uuid.UUID
	Reviewer    *staff.Member
	ReviewedAt  *time.Time
}

// NewApproval returns a pending approval.
func NewApproval(requesterID uuid.UUID) Approval {
	return Approval{Status: ApprovalStatusPending, RequesterID: requesterID}
}

// Review is an operator's decision: approved or rejected.
type Review struct {
	ReviewerID uuid.UUID
	Status     ApprovalStatus
}

// checkReview lets the requester reject their own request, since that moves no money.
func (a Approval) checkReview(review Review) error {
	if a.Status != ApprovalStatusPending {
		return ErrApprovalNotPending
	}
	if review.Status == ApprovalStatusApproved && review.ReviewerID == a.RequesterID {
		return staff.ErrSameOperator
	}
	return nil
}

// Reviewable is a pointer to a model that embeds Approval.
type Reviewable interface {
	checkReview(review Review) error
}

// RecordReview locks the row with requestID, loads it into request, and stores the decision.
func RecordReview(tx *gorm.DB, request Reviewable, requestID uuid.UUID, review Review) error {
	if err := database.LockRows(tx).Where("id = ?", requestID).Take(request).Error; err != nil {
		return fmt.Errorf("lock request id=%s: %w", requestID, err)
	}
	if err := request.checkReview(review); err != nil {
		return err
	}
	err := tx.Model(request).Updates(map[string]any{"status": review.Status, "reviewer_id": review.ReviewerID, "reviewed_at": tx.NowFunc()}).Error
	if err != nil {
		return fmt.Errorf("record review requestID=%s: %w", requestID, err)
	}
	return nil
}
