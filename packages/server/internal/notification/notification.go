// Package notification stores the events that the bell on Home lists, and collects the reminders
// that the phone schedules.
package notification

import (
	"context"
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

// GetCursor returns the notification's position in a list.
func (n Notification) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: n.CreatedAt, ID: n.ID}
}

// ToResponse returns the API form, in the language of ctx.
func (n Notification) ToResponse(ctx context.Context) api.Notification {
	return api.Notification{
		ID:        n.ID,
		Category:  n.Category,
		Title:     locale.NewMessage(n.Message.ID+".title", n.Message.Params...).Translate(ctx),
		Body:      locale.NewMessage(n.Message.ID+".body", n.Message.Params...).Translate(ctx),
		Link:      n.Link,
		CreatedAt: n.CreatedAt,
		IsRead:    n.ReadAt != nil,
	}
}

// CreateNotifications stores notifications in the database transaction of their event. Every
// payment calls it, so preferences are applied when reading and cost it no query.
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
