package fakestaff

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"porteira/server/internal/job"
	"porteira/server/internal/profile"
)

func (f FakeStaff) approvePhoneChanges(ctx context.Context) error {
	start, end := f.GetDuePeriod()
	var changeIDs []uuid.UUID
	err := profile.SelectPendingPhoneChanges(f.App.DB.WithContext(ctx)).
		Where("created_at BETWEEN ? AND ?", start, end).Pluck("id", &changeIDs).Error
	if err != nil {
		return fmt.Errorf("list pending phone changes: %w", err)
	}
	return job.ProcessRows(ctx, f.App.DB, changeIDs, f.App.Profiles.ApprovePhoneChange)
}
