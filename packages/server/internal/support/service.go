// Package support runs each customer's conversation with the bot and, after a handoff, with an agent.
package support

import (
	"context"
	"errors"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/auth"
	"porteira/server/internal/core"
	"porteira/server/internal/database"
	"porteira/server/internal/hedge"
	"porteira/server/internal/support/intent"
)

// Refusals of support.
var (
	ErrBlankMessage       = apierror.Define(http.StatusUnprocessableEntity, "support_message_blank")
	ErrAssignedToOther    = apierror.Define(http.StatusConflict, "conversation_assigned_to_other")
	ErrUnansweredMessage  = apierror.Define(http.StatusConflict, "conversation_unanswered")
	ErrConversationClosed = apierror.Define(http.StatusConflict, "conversation_closed")
)

// Service is the customer's side of a conversation.
type Service struct {
	core.Services
	Hedges *hedge.Service
}

// Inquiry is a customer's message with the bot's answers, before either is stored.
type Inquiry struct {
	customerID uuid.UUID
	text       string
	intent     intent.Intent
	answers    []Message
}

// PrepareInquiry classifies a message and reads the data that answers it. Call it outside a
// database transaction, because it takes its own connections.
func (s *Service) PrepareInquiry(ctx context.Context, customerID uuid.UUID, request api.SupportMessageRequest) (Inquiry, error) {
	text, err := cleanText(request.Text)
	if err != nil {
		return Inquiry{}, err
	}
	inquiry := Inquiry{customerID: customerID, text: text, intent: intent.ClassifyText(text)}
	if request.IsHandoffRequest && !slices.Contains(urgentIntents, inquiry.intent) {
		inquiry.intent = intent.Agent
	}
	inquiry.answers, err = s.buildAnswers(ctx, customerID, inquiry.intent)
	return inquiry, err
}

// StoreInquiry appends the customer's message, which it returns, and whatever the bot says to it.
func StoreInquiry(tx *gorm.DB, inquiry Inquiry, idempotencyKey uuid.UUID) (Message, error) {
	if err := createConversationIfMissing(tx, inquiry.customerID); err != nil {
		return Message{}, err
	}
	conversation, err := getConversation(database.LockRows(tx), inquiry.customerID)
	if err != nil {
		return Message{}, err
	}
	messages := []Message{{Author: api.SupportAuthorCustomer, Text: inquiry.text, IdempotencyKey: &idempotencyKey}}
	messages = append(messages, conversation.applyInquiry(inquiry, tx.NowFunc())...)
	if err := conversation.saveWithMessages(tx, messages); err != nil {
		return Message{}, err
	}
	return messages[0], nil
}

// ListMessages returns one page of the customer's thread, with the state of the conversation.
func (s *Service) ListMessages(ctx context.Context, principal auth.Principal, params api.ListMessagesParams) (api.SupportMessagePage, error) {
	db := s.DB.WithContext(ctx)
	conversation, err := getConversation(db.Joins("Agent"), principal.CustomerID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		conversation = newConversation(principal.CustomerID)
	} else if err != nil {
		return api.SupportMessagePage{}, err
	}
	page, err := conversation.FindMessagePage(db, params.After, params.Cursor)
	if err != nil {
		return api.SupportMessagePage{}, err
	}

	response := api.SupportMessagePage{
		Conversation: api.SupportConversation{Status: conversation.Status, AgentName: getFirstName(conversation.Agent), SuggestedQuestions: []string{}},
		Items:        make([]api.SupportMessage, len(page.Rows)),
		NextCursor:   page.NextCursor,
	}
	if conversation.Status == api.SupportStatusBot {
		response.Conversation.SuggestedQuestions = listSuggestedQuestions(ctx, principal.Status)
	}
	for index, message := range page.Rows {
		response.Items[index] = message.ToResponse(ctx)
	}
	return response, nil
}
