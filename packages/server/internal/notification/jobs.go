package notification

import (
	"context"
	"fmt"
	"time"

	"porteira/server/internal/job"
)

const (
	retention = 180 * 24 * time.Hour
	// deletionBatchSize keeps each statement short when many rows are due.
	deletionBatchSize = 1_000
)

// ListJobs returns the cleanup of old notifications.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "delete_old_notifications", Interval: time.Hour, Run: s.deleteOldNotifications}}
}

func (s *Service) deleteOldNotifications(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	oldIDs := db.Model(&Notification{}).Select("id").Where("created_at < ?", s.Clock.Now().Add(-retention)).
		Order("created_at").Limit(deletionBatchSize)
	for {
		result := db.Where("id IN (?)", oldIDs).Delete(&Notification{})
		if result.Error != nil {
			return fmt.Errorf("delete old notifications: %w", result.Error)
		}
		if result.RowsAffected < deletionBatchSize {
			return nil
		}
	}
}
