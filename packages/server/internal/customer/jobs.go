package customer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/database"
	"porteira/server/internal/job"
)

// ListJobs returns the expiry of recovery requests.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "expire_recoveries", Interval: time.Hour, Run: s.expireRecoveries}}
}

func (s *Service) expireRecoveries(ctx context.Context) error {
	var recoveryIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&Recovery{}).
		Where("status = 'pending' AND expires_at <= ?", s.Clock.Now()).Pluck("id", &recoveryIDs).Error
	if err != nil {
		return fmt.Errorf("list expired recoveries: %w", err)
	}
	return job.ProcessRows(ctx, s.DB, recoveryIDs, s.expireRecovery)
}

// expireRecovery also erases the personal data of a requester who is not a customer.
func (s *Service) expireRecovery(tx *gorm.DB, recoveryID uuid.UUID) error {
	var recovery Recovery
	if err := database.LockRows(tx).Where("id = ?", recoveryID).Take(&recovery).Error; err != nil {
		return err
	}
	if recovery.Status != RecoveryStatusPending {
		return nil
	}
	columns := map[string]any{"status": RecoveryStatusExpired}
	if recovery.CustomerID == nil {
		columns["contact_phone"], columns["device_name"] = "", ""
		if err := s.Documents.DeleteDocument(recovery.DocumentID); err != nil {
			return err
		}
	}
	return tx.Model(&recovery).Updates(columns).Error
}
