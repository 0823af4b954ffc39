package database

import (
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/apierror"
)

// PageSize is the number of rows in a full page.
const PageSize = 50

// Cursor is a row's position in the order (created_at, id).
type Cursor struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// Page is one page of rows. NextCursor is nil on the last page.
type Page[Row any] struct {
	Rows       []Row
	NextCursor *string
}

// FindPage returns the rows of query that follow encodedCursor, newest first. An empty
// encodedCursor selects the first page.
func FindPage[Row interface{ GetCursor() Cursor }](query *gorm.DB, encodedCursor string) (Page[Row], error) {
	var page Page[Row]
	if encodedCursor != "" {
		cursor, err := decodeCursor(encodedCursor)
		if err != nil {
			return page, apierror.ErrInvalidCursor.WithField("cursor")
		}
		query = query.Where("(created_at, id) < (?, ?)", cursor.CreatedAt, cursor.ID)
	}
	if err := query.Order("created_at DESC, id DESC").Limit(PageSize + 1).Find(&page.Rows).Error; err != nil {
		return page, fmt.Errorf("find page: %w", err)
	}
	if len(page.Rows) > PageSize {
		page.Rows = page.Rows[:PageSize]
		page.NextCursor = new(encodeCursor(page.Rows[PageSize-1].GetCursor()))
	}
	return page, nil
}

func encodeCursor(cursor Cursor) string {
	return fmt.Sprintf("%d_%s", cursor.CreatedAt.UnixMicro(), cursor.ID)
}

func decodeCursor(encodedCursor string) (Cursor, error) {
	timeText, idText, _ := strings.Cut(encodedCursor, "_")
	microseconds, err := strconv.ParseInt(timeText, 10, 64)
	if err != nil {
		return Cursor{}, err
	}
	id, err := uuid.Parse(idText)
	return Cursor{CreatedAt: time.UnixMicro(microseconds), ID: id}, err
}
