package fakestaff

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/consortium"
	"porteira/server/internal/job"
)

func (f FakeStaff) approveDisbursements(ctx context.Context) error {
	start, end := f.GetDuePeriod()
	var disbursementIDs []uuid.UUID
	err := f.App.DB.WithContext(ctx).Model(&consortium.Disbursement{}).
		Where("status = 'requested' AND created_at BETWEEN ? AND ?", start, end).Pluck("id", &disbursementIDs).Error
	if err != nil {
		return fmt.Errorf("list requested disbursements: %w", err)
	}
	return job.ProcessRows(ctx, f.App.DB, disbursementIDs, f.payDisbursement)
}

// payDisbursement first advances what the common fund lacks, so that the approval pays the seller.
func (f FakeStaff) payDisbursement(tx *gorm.DB, disbursementID uuid.UUID) error {
	var disbursement consortium.Disbursement
	if err := tx.Preload("Quota.Group").Where("id = ?", disbursementID).Take(&disbursement).Error; err != nil {
		return fmt.Errorf("get disbursement id=%s: %w", disbursementID, err)
	}
	group := disbursement.Quota.Group
	funds, err := consortium.GetFunds(tx, group)
	if err != nil {
		return err
	}
	if missingCents := disbursement.InvoiceCents - funds.SpendableCommonCents; missingCents > 0 {
		if err := fixture.AdvanceToGroup(tx, group.ID, missingCents, f.Team.Operator.ID, f.Team.SecondOperator.ID); err != nil {
			return err
		}
	}
	return consortium.ApproveDisbursement(tx, disbursementID)
}
