package supportpages

import (
	"slices"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/support"
)

var statusTones = map[api.SupportStatus]backoffice.Tone{
	api.SupportStatusBot:       backoffice.ToneNeutral,
	api.SupportStatusWaiting:   backoffice.ToneWarning,
	api.SupportStatusWithAgent: backoffice.ToneAccent,
}

func (p Pages) buildConversationPage(request *backoffice.Request) (backoffice.Page, error) {
	conversation, err := support.GetHandedOverConversation(request.DB, request.ID)
	if err != nil {
		return backoffice.Page{}, err
	}
	page, err := buildThreadPage(request, conversation)
	if err != nil {
		return backoffice.Page{}, err
	}
	if err := addForms(request, &page, conversation); err != nil {
		return backoffice.Page{}, err
	}
	err = p.addCustomerContext(request, &page, *conversation.Customer)
	return page, err
}

func buildThreadPage(request *backoffice.Request, conversation support.Conversation) (backoffice.Page, error) {
	messages, err := conversation.FindMessagePage(request.DB, 0, request.GetCursor())
	if err != nil {
		return backoffice.Page{}, err
	}
	agentName := locale.NewTextParam("name", database.GetValueOrZero(conversation.Agent).Name)
	page := backoffice.Page{
		Title:    conversation.Customer.LegalName,
		Subtitle: newReasonCell(request, conversation).Text,
		Status: backoffice.Cell{
			Text: request.Translate("backoffice.support.status."+string(conversation.Status), agentName), Tone: statusTones[conversation.Status],
		},
		BackPath: inboxPath,
	}
	path := getConversationPath(conversation.CustomerID)
	if messages.NextCursor != nil {
		page.Links = append(page.Links, backoffice.Link{LabelID: "backoffice.support.earlier_messages", Path: path + "?cursor=" + *messages.NextCursor})
	}
	if request.GetCursor() != "" {
		page.Links = append(page.Links, backoffice.Link{LabelID: "backoffice.support.latest_messages", Path: path})
	}
	if conversation.IsUrgent() && conversation.ClosedAt == nil {
		page.Blocks = append(page.Blocks, backoffice.Notice{Tone: backoffice.ToneNegative, Text: request.Translate("backoffice.support.urgent_hint")})
	}
	page.Blocks = append(page.Blocks, buildThread(request, conversation, messages.Rows))
	return page, nil
}

func buildThread(request *backoffice.Request, conversation support.Conversation, messages []support.Message) backoffice.Thread {
	var thread backoffice.Thread
	for _, message := range slices.Backward(messages) {
		authorNames := map[api.SupportAuthor]string{
			api.SupportAuthorCustomer: conversation.Customer.LegalName,
			api.SupportAuthorBot:      request.Translate("backoffice.support.assistant"),
			api.SupportAuthorAgent:    database.GetValueOrZero(message.Agent).Name,
		}
		thread.Messages = append(thread.Messages, backoffice.ThreadMessage{
			Author:     authorNames[message.Author],
			Time:       request.Language.FormatTime(message.SentAt),
			Text:       message.GetText(request.Context),
			IsOutgoing: message.Author != api.SupportAuthorCustomer,
		})
	}
	return thread
}
