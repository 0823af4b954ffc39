// Package notification stores the events that the bell on Home lists.
package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
)

// Notification tells a customer about an event.
type Notification struct {
	ID         uuid.UUID
	CustomerID uuid.UUID
	Category   api.NotificationCategory
	// Message names two catalogue entries, "<ID>.title" and "<ID>.body", which share its parameters.
	Message locale.Message `gorm:"serializer:json"`
	// Link is the app path of the subject, such as "transactions/<id>".
	Link      string
	CreatedAt time.Time
	ReadAt    *time.Time
}

// CreateNotifications stores notifications in the database transaction of their event.
func CreateNotifications(tx *gorm.DB, notifications ...Notification) error {
	if len(notifications) == 0 {
		return nil
	}
	for index := range notifications {
		notifications[index].ID = database.NewID()
	}
	if err := tx.CreateInBatches(&notifications, 1000).Error; err != nil {
		return fmt.Errorf("create notifications messageID=%s: %w", notifications[0].Message.ID, err)
	}
	return nil
}

const maxUnreadCount = 99

// CountUnread counts a customer's unread notifications, up to maxUnreadCount.
func CountUnread(db *gorm.DB, customerID uuid.UUID) (int, error) {
	var unreadCount int
	err := db.Raw(`
		SELECT count(*) FILTER (WHERE read_at IS NULL) FROM (
			SELECT read_at FROM notifications WHERE customer_id = ? ORDER BY created_at DESC, id DESC LIMIT ?
		) AS newest`, customerID, maxUnreadCount).Find(&unreadCount).Error
	if err != nil {
		return 0, fmt.Errorf("count unread notifications customerID=%s: %w", customerID, err)
	}
	return unreadCount, nil
}
