package support

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/notification"
	"porteira/server/internal/staff"
)

// AssignConversation gives an open conversation to agent, also when another agent has it.
func AssignConversation(tx *gorm.DB, customerID uuid.UUID, agent staff.Member) error {
	conversation, err := lockHandedOverConversation(tx, customerID)
	switch {
	case err != nil:
		return err
	case conversation.Status == api.SupportStatusBot:
		return ErrConversationClosed
	case conversation.IsAssignedTo(agent):
		return nil
	}
	return conversation.saveWithMessages(tx, []Message{conversation.assignAgent(agent)})
}

// SendReply appends agent's message and notifies the customer. It assigns to agent a conversation
// that has no agent, which reopens a closed one.
func SendReply(tx *gorm.DB, customerID uuid.UUID, agent staff.Member, text string) error {
	text, err := cleanText(text)
	if err != nil {
		return err
	}
	conversation, err := lockHandedOverConversation(tx, customerID)
	if err != nil {
		return err
	}
	var messages []Message
	if conversation.AgentID == nil {
		messages = append(messages, conversation.assignAgent(agent))
	}
	if !conversation.IsAssignedTo(agent) {
		return ErrAssignedToOther
	}
	conversation.WaitingSince = nil
	messages = append(messages, Message{Author: api.SupportAuthorAgent, AgentID: &agent.ID, Text: text})
	if err := conversation.saveWithMessages(tx, messages); err != nil {
		return err
	}
	return notification.CreateNotifications(tx, notification.Notification{
		CustomerID: customerID,
		Category:   api.NotificationCategorySupport,
		Message:    locale.NewMessage("notification.support_reply", locale.NewTextParam("name", getFirstName(&agent))),
		Link:       "support",
	})
}

// CloseConversation returns agent's conversation to the bot. It refuses while a message is
// unanswered, so one that arrives just before the closing cannot leave the inbox unread.
func CloseConversation(tx *gorm.DB, customerID uuid.UUID, agent staff.Member) error {
	conversation, err := lockHandedOverConversation(tx, customerID)
	switch {
	case err != nil:
		return err
	case conversation.Status == api.SupportStatusBot:
		return ErrConversationClosed
	case conversation.WaitingSince != nil:
		return ErrUnansweredMessage
	case !conversation.IsAssignedTo(agent):
		return ErrAssignedToOther
	}
	conversation.Status, conversation.AgentID = api.SupportStatusBot, nil
	conversation.UnmatchedCount, conversation.ClosedAt = 0, new(tx.NowFunc())
	return conversation.saveWithMessages(tx, []Message{newAgentEvent("agent_closed", agent)})
}

// IsAssignedTo reports whether agent has the conversation.
func (c Conversation) IsAssignedTo(agent staff.Member) bool {
	return c.AgentID != nil && *c.AgentID == agent.ID
}

// assignAgent returns the event that tells the customer.
func (c *Conversation) assignAgent(agent staff.Member) Message {
	c.Status, c.AgentID, c.ClosedAt = api.SupportStatusWithAgent, &agent.ID, nil
	return newAgentEvent("agent_joined", agent)
}

func lockHandedOverConversation(tx *gorm.DB, customerID uuid.UUID) (Conversation, error) {
	return getConversation(filterHandedOver(database.LockRows(tx)), customerID)
}
