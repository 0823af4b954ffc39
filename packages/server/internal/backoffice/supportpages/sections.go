// Package supportpages holds the advisors' conversation inbox.
package supportpages

import (
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/staff"
	"porteira/server/internal/support"
)

const inboxPath = "/conversations"

// Pages holds the service that the pages belong to.
type Pages struct {
	Support *support.Service
}

// ListSections returns the inbox. The ID of a conversation is that of its customer.
func (p Pages) ListSections() []backoffice.Section {
	return []backoffice.Section{{
		TitleID: "backoffice.support.title",
		Role:    staff.RoleAdvisor,
		Routes: []backoffice.Route{
			{Path: inboxPath, BuildPage: buildInboxPage},
			{Path: inboxPath + "/:id", BuildPage: p.buildConversationPage, Actions: map[string]backoffice.Action{
				"support.assign": assignConversation,
				"support.reply":  sendReply,
				"support.close":  closeConversation,
			}},
		},
		Queues: []backoffice.Queue{
			buildQueue("backoffice.support.urgent_queue", filterUrgent, support.SelectUrgent),
			buildQueue("backoffice.support.title", filterOpen, support.SelectOpen),
		},
	}}
}

func buildQueue(titleID string, filter inboxFilter, selectConversations func(*gorm.DB) *gorm.DB) backoffice.Queue {
	return backoffice.Queue{
		TitleID: titleID,
		Path:    filter.getPath(),
		SelectWaitingTimes: func(db *gorm.DB, _ time.Time) *gorm.DB {
			return selectConversations(db).Select("waiting_since").Where("waiting_since IS NOT NULL")
		},
	}
}
