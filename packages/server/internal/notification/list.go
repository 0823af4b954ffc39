package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/database"
)

const maxUnreadCount = 99

// ListNotifications returns one page of a customer's enabled notifications, newest first.
func (s *Service) ListNotifications(ctx context.Context, customerID uuid.UUID, cursor string) (api.NotificationPage, error) {
	page, err := database.FindPage[Notification](selectEnabledNotifications(s.DB.WithContext(ctx), customerID), cursor)
	if err != nil {
		return api.NotificationPage{}, fmt.Errorf("list notifications customerID=%s: %w", customerID, err)
	}
	items := make([]api.Notification, len(page.Rows))
	for index, notification := range page.Rows {
		items[index] = notification.ToResponse(ctx)
	}
	return api.NotificationPage{Items: items, NextCursor: page.NextCursor}, nil
}

// CountUnread counts the unread among a customer's newest maxUnreadCount enabled notifications.
func CountUnread(db *gorm.DB, customerID uuid.UUID) (int, error) {
	newest := selectEnabledNotifications(db, customerID).Select("read_at").Order("created_at DESC, id DESC").Limit(maxUnreadCount)
	var unreadCount int
	if err := db.Raw("SELECT count(*) FROM (?) AS newest WHERE read_at IS NULL", newest).Find(&unreadCount).Error; err != nil {
		return 0, fmt.Errorf("count unread notifications customerID=%s: %w", customerID, err)
	}
	return unreadCount, nil
}

// MarkRead marks newestID and every older notification as read. One that arrived after the
// customer loaded the list stays unread.
func (s *Service) MarkRead(ctx context.Context, customerID, newestID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	var newest Notification
	if err := db.Where("id = ? AND customer_id = ?", newestID, customerID).Take(&newest).Error; err != nil {
		return fmt.Errorf("get notification id=%s: %w", newestID, err)
	}
	err := db.Model(&Notification{}).
		Where("customer_id = ? AND (created_at, id) <= (?, ?) AND read_at IS NULL", customerID, newest.CreatedAt, newest.ID).
		Update("read_at", s.Clock.Now()).Error
	if err != nil {
		return fmt.Errorf("mark notifications read customerID=%s: %w", customerID, err)
	}
	return nil
}

func selectEnabledNotifications(db *gorm.DB, customerID uuid.UUID) *gorm.DB {
	return db.Model(&Notification{}).Where("customer_id = ? AND category NOT IN (?)", customerID, selectDisabledCategories(db, customerID))
}
