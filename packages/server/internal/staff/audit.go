package staff

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/database"
)

// AuditEvent records one staff write or document view.
type AuditEvent struct {
	ID       uuid.UUID
	MemberID uuid.UUID
	Member   Member `gorm:"->"`
	Action   string
	// Path is the back-office page, which names the subject.
	Path      string
	Fields    map[string]string `gorm:"serializer:json"`
	CreatedAt time.Time
}

// GetCursor returns the event's position in the log.
func (e AuditEvent) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: e.CreatedAt, ID: e.ID}
}

// RecordAuditEvent stores event in the transaction of its action. isNew is false if its ID exists.
func RecordAuditEvent(tx *gorm.DB, event AuditEvent) (isNew bool, err error) {
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&event)
	if insertion.Error != nil {
		return false, fmt.Errorf("record audit event action=%s: %w", event.Action, insertion.Error)
	}
	return insertion.RowsAffected == 1, nil
}
