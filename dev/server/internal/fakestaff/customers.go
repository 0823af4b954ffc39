package fakestaff

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/customer"
	"porteira/server/internal/job"
)

const duplicateRejectionReason = "Não conseguimos confirmar seus dados. Fale com o suporte."

func (f FakeStaff) reviewCustomerRequests(ctx context.Context) error {
	return errors.Join(f.reviewApplications(ctx), f.approveRecoveries(ctx))
}

// reviewApplications approves every application whose tax ID has no account, and rejects the rest.
func (f FakeStaff) reviewApplications(ctx context.Context) error {
	start, end := f.GetDuePeriod()
	var customerIDs []uuid.UUID
	err := customer.FilterPendingApplicants(f.App.DB.WithContext(ctx)).
		Where("submitted_at BETWEEN ? AND ?", start, end).Pluck("id", &customerIDs).Error
	if err != nil {
		return fmt.Errorf("list due applications: %w", err)
	}
	return job.ProcessRows(ctx, f.App.DB, customerIDs, func(tx *gorm.DB, customerID uuid.UUID) error {
		err := tx.Transaction(func(savepoint *gorm.DB) error { return customer.ApproveApplication(savepoint, customerID) })
		if errors.Is(err, customer.ErrTaxIDHasAccount) {
			return customer.RejectApplication(tx, customerID, duplicateRejectionReason)
		}
		return err
	})
}

func (f FakeStaff) approveRecoveries(ctx context.Context) error {
	start, end := f.GetDuePeriod()
	var recoveryIDs []uuid.UUID
	err := customer.FilterPendingRecoveries(f.App.DB.WithContext(ctx), f.App.Clock.Now()).
		Where("created_at BETWEEN ? AND ?", start, end).Pluck("id", &recoveryIDs).Error
	if err != nil {
		return fmt.Errorf("list due recoveries: %w", err)
	}
	return job.ProcessRows(ctx, f.App.DB, recoveryIDs, func(tx *gorm.DB, recoveryID uuid.UUID) error {
		recovery, err := customer.GetRecovery(tx, recoveryID)
		if err != nil || recovery.Status != customer.RecoveryStatusPending {
			return err
		}
		return f.App.Customers.ApproveRecovery(tx, recoveryID, recovery.Code)
	})
}
