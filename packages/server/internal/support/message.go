package support

import (
	"context"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/staff"
	"porteira/server/internal/usertext"
)

// MaxTextLength is the number of characters that a person can send in one message.
const MaxTextLength = 2000

// Message is one entry of a customer's thread.
type Message struct {
	ID             uuid.UUID
	CustomerID     uuid.UUID
	SequenceNumber int
	Author         api.SupportAuthor
	AgentID        *uuid.UUID
	Agent          *staff.Member `gorm:"->"`
	// Text is what a person wrote. The bot writes a Template, which follows the reader's language.
	Text     string
	Template *locale.Message `gorm:"serializer:json"`
	// IsEvent marks a report that an agent joined or closed the conversation.
	IsEvent bool
	// Link is an app path. Its label is the catalogue entry "<Template.ID>.link".
	Link           string
	IdempotencyKey *uuid.UUID
	SentAt         time.Time
}

// TableName implements GORM's schema.Tabler.
func (Message) TableName() string { return "support_messages" }

// GetText returns what a reader in the language of ctx sees.
func (m Message) GetText(ctx context.Context) string {
	if m.Template == nil {
		return m.Text
	}
	return m.Template.Translate(ctx)
}

// ToResponse returns the API form, in the language of ctx.
func (m Message) ToResponse(ctx context.Context) api.SupportMessage {
	response := api.SupportMessage{
		ID:             m.ID,
		CustomerID:     m.CustomerID,
		SequenceNumber: m.SequenceNumber,
		Author:         m.Author,
		AgentName:      getFirstName(m.Agent),
		Text:           m.GetText(ctx),
		IsEvent:        m.IsEvent,
		Link:           m.Link,
		IdempotencyKey: database.GetValueOrZero(m.IdempotencyKey),
		SentAt:         m.SentAt,
	}
	if m.Link != "" {
		response.LinkLabel = locale.NewMessage(m.Template.ID + ".link").Translate(ctx)
	}
	return response
}

// FindMessagePage returns the messages numbered above afterNumber that follow cursor, newest
// first. It leaves out those that were added after the conversation was read.
func (c Conversation) FindMessagePage(db *gorm.DB, afterNumber int, cursor string) (database.Page[Message], error) {
	var page database.Page[Message]
	query := db.Joins("Agent").Where("customer_id = ? AND sequence_number > ? AND sequence_number <= ?", c.CustomerID, afterNumber, c.LastSequenceNumber)
	if cursor != "" {
		beforeNumber, err := strconv.ParseInt(cursor, 10, 32)
		if err != nil {
			return page, apierror.ErrInvalidCursor.WithField("cursor")
		}
		query = query.Where("sequence_number < ?", beforeNumber)
	}
	if err := query.Order("sequence_number DESC").Limit(database.PageSize + 1).Find(&page.Rows).Error; err != nil {
		return page, fmt.Errorf("list support messages customerID=%s: %w", c.CustomerID, err)
	}
	if len(page.Rows) > database.PageSize {
		page.Rows = page.Rows[:database.PageSize]
		page.NextCursor = new(strconv.Itoa(page.Rows[database.PageSize-1].SequenceNumber))
	}
	return page, nil
}

func newBotMessage(name, link string, params ...locale.Param) Message {
	return Message{Author: api.SupportAuthorBot, Template: new(locale.NewMessage("support.bot."+name, params...)), Link: link}
}

func newAgentEvent(name string, agent staff.Member) Message {
	event := newBotMessage(name, "", locale.NewTextParam("name", getFirstName(&agent)))
	event.IsEvent = true
	return event
}

// getFirstName returns all that a customer learns of an agent's name, or "" for nil.
func getFirstName(agent *staff.Member) string {
	firstName, _, _ := strings.Cut(database.GetValueOrZero(agent).Name, " ")
	return firstName
}

// cleanText normalizes each line of a person's text, and refuses a blank text.
func cleanText(text string) (string, error) {
	var lines []string
	for line := range strings.Lines(text) {
		lines = append(lines, usertext.CleanLine(line))
	}
	cleanedText := strings.TrimSpace(strings.Join(lines, "\n"))
	if cleanedText == "" {
		return "", ErrBlankMessage.WithField("text")
	}
	return cleanedText, nil
}
