package support

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/api"
	"porteira/server/internal/customer"
	"porteira/server/internal/database"
	"porteira/server/internal/staff"
	"porteira/server/internal/support/intent"
)

// maxUnmatchedCount is the number of consecutive unmatched messages that causes a handoff.
const maxUnmatchedCount = 2

var urgentIntents = []intent.Intent{intent.Fraud, intent.LostPhone}

// Conversation is the state of a customer's only thread. Every writer locks it first, so sequence
// numbers follow the commit order.
type Conversation struct {
	CustomerID         uuid.UUID          `gorm:"primaryKey"`
	Customer           *customer.Customer `gorm:"->"`
	Status             api.SupportStatus
	AgentID            *uuid.UUID
	Agent              *staff.Member `gorm:"->"`
	LastSequenceNumber int
	UnmatchedCount     int
	// HandoffReason is the intent that caused the latest handoff. It is empty before the first.
	HandoffReason intent.Intent
	// WaitingSince is the time of the oldest message that an agent has yet to answer.
	WaitingSince *time.Time
	// ClosedAt is set from an agent's closing until the next handoff.
	ClosedAt *time.Time
}

// TableName implements GORM's schema.Tabler.
func (Conversation) TableName() string { return "support_conversations" }

// IsUrgent reports whether the customer reported a fraud or a lost phone.
func (c Conversation) IsUrgent() bool {
	return slices.Contains(urgentIntents, c.HandoffReason)
}

// applyInquiry updates the state for a customer's message, and returns what the bot says to it.
func (c *Conversation) applyInquiry(inquiry Inquiry, now time.Time) []Message {
	isUrgent := slices.Contains(urgentIntents, inquiry.intent)
	if c.Status != api.SupportStatusBot {
		if c.WaitingSince == nil {
			c.WaitingSince = &now
		}
		if isUrgent {
			c.HandoffReason = inquiry.intent
		}
		return nil
	}

	if inquiry.intent == intent.Unknown {
		c.UnmatchedCount++
	} else {
		c.UnmatchedCount = 0
	}
	if c.UnmatchedCount == maxUnmatchedCount {
		c.startHandoff(intent.Unknown, now)
		return []Message{newBotMessage("unknown_again", "")}
	}
	if isUrgent || inquiry.intent == intent.Agent {
		c.startHandoff(inquiry.intent, now)
	}
	return inquiry.answers
}

func (c *Conversation) startHandoff(reason intent.Intent, now time.Time) {
	c.Status, c.HandoffReason, c.WaitingSince = api.SupportStatusWaiting, reason, &now
	c.UnmatchedCount, c.ClosedAt = 0, nil
}

// saveWithMessages numbers and stores messages in place, and stores the locked conversation.
func (c *Conversation) saveWithMessages(tx *gorm.DB, messages []Message) error {
	for index := range messages {
		c.LastSequenceNumber++
		message := &messages[index]
		message.ID, message.CustomerID = database.NewID(), c.CustomerID
		message.SequenceNumber, message.SentAt = c.LastSequenceNumber, tx.NowFunc()
	}
	if err := tx.Create(&messages).Error; err != nil {
		return fmt.Errorf("create support messages customerID=%s: %w", c.CustomerID, err)
	}
	columns := []string{"status", "agent_id", "last_sequence_number", "unmatched_count", "handoff_reason", "waiting_since", "closed_at"}
	if err := tx.Select(columns).Updates(c).Error; err != nil {
		return fmt.Errorf("save conversation customerID=%s: %w", c.CustomerID, err)
	}
	return nil
}

func newConversation(customerID uuid.UUID) Conversation {
	return Conversation{CustomerID: customerID, Status: api.SupportStatusBot}
}

func createConversationIfMissing(tx *gorm.DB, customerID uuid.UUID) error {
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(new(newConversation(customerID))).Error; err != nil {
		return fmt.Errorf("create conversation customerID=%s: %w", customerID, err)
	}
	return nil
}

func getConversation(query *gorm.DB, customerID uuid.UUID) (Conversation, error) {
	var conversation Conversation
	if err := query.Where("customer_id = ?", customerID).Take(&conversation).Error; err != nil {
		return Conversation{}, fmt.Errorf("get conversation customerID=%s: %w", customerID, err)
	}
	return conversation, nil
}
