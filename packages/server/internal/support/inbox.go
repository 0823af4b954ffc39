package support

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/database"
)

// MaxInboxRowCount is the number of open conversations that the inbox lists at a time.
const MaxInboxRowCount = 100

// InboxEntry is a conversation with the last thing that its customer wrote.
type InboxEntry struct {
	Conversation
	LastCustomerText string `gorm:"->"`
}

// GetCursor returns a closed conversation's position in a list.
func (e InboxEntry) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: *e.ClosedAt, ID: e.CustomerID}
}

// SelectOpen returns the query of the conversations that wait for an agent or have one.
func SelectOpen(db *gorm.DB) *gorm.DB {
	return db.Model(&Conversation{}).Where("support_conversations.status <> 'bot'")
}

// SelectUrgent narrows SelectOpen to reports of a fraud or a lost phone.
func SelectUrgent(db *gorm.DB) *gorm.DB {
	return SelectOpen(db).Where("handoff_reason IN ?", urgentIntents)
}

// ListInboxEntries returns the conversations of query: longest wait first, answered ones last.
func ListInboxEntries(query *gorm.DB) ([]InboxEntry, error) {
	var entries []InboxEntry
	if err := selectInboxColumns(query).Order("waiting_since, customer_id").Limit(MaxInboxRowCount).Find(&entries).Error; err != nil {
		return nil, fmt.Errorf("list open conversations: %w", err)
	}
	return entries, nil
}

// FindClosedPage returns one page of closed conversations, most recently closed first.
func FindClosedPage(db *gorm.DB, cursor string) (database.Page[InboxEntry], error) {
	closed := db.Model(&Conversation{}).Select("*, closed_at AS created_at, customer_id AS id").Where("closed_at IS NOT NULL")
	return database.FindPage[InboxEntry](selectInboxColumns(db.Table("(?) AS support_conversations", closed)), cursor)
}

// GetHandedOverConversation reads a conversation for an agent, with its customer and its agent.
func GetHandedOverConversation(db *gorm.DB, customerID uuid.UUID) (Conversation, error) {
	return getConversation(filterHandedOver(db).Joins("Customer").Joins("Agent"), customerID)
}

// filterHandedOver hides from staff a thread that has only ever been with the bot.
func filterHandedOver(query *gorm.DB) *gorm.DB {
	return query.Where("handoff_reason <> ''")
}

func selectInboxColumns(query *gorm.DB) *gorm.DB {
	return query.Model(&InboxEntry{}).Preload("Customer").Preload("Agent").Select(`support_conversations.*, (
		SELECT text FROM support_messages
		WHERE support_messages.customer_id = support_conversations.customer_id AND author = 'customer'
		ORDER BY sequence_number DESC LIMIT 1
	) AS last_customer_text`)
}
