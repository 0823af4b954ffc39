package supportpages

import (
	"cmp"

	"github.com/google/uuid"

	"porteira/server/internal/apierror"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/support"
)

const maxExcerptLength = 90

// inboxFilter is a tab of the inbox.
type inboxFilter string

const (
	filterOpen     inboxFilter = "open"
	filterUrgent   inboxFilter = "urgent"
	filterAssigned inboxFilter = "assigned"
	filterClosed   inboxFilter = "closed"
)

func (f inboxFilter) getPath() string {
	return inboxPath + "?filter=" + string(f)
}

func getConversationPath(customerID uuid.UUID) string {
	return inboxPath + "/" + customerID.String()
}

func buildInboxPage(request *backoffice.Request) (backoffice.Page, error) {
	selectedFilter := cmp.Or(inboxFilter(request.Query.Get("filter")), filterOpen)
	entries, err := findEntries(request, selectedFilter)
	if err != nil {
		return backoffice.Page{}, err
	}

	page := backoffice.Page{Title: request.Translate("backoffice.support.title")}
	timeColumnID := "backoffice.support.closed_at"
	if selectedFilter != filterClosed {
		timeColumnID = "backoffice.waiting"
		page.Subtitle = request.Translate("backoffice.customers.queue_order", locale.NewIntegerParam("limit", support.MaxInboxRowCount))
	}
	table := backoffice.Table{
		ColumnIDs:  []string{"backoffice.customer", "backoffice.reason", "backoffice.role.advisor", timeColumnID},
		EmptyID:    "backoffice.support.empty",
		NextCursor: entries.NextCursor,
		IsLive:     selectedFilter != filterClosed,
	}
	for _, filter := range []inboxFilter{filterOpen, filterUrgent, filterAssigned, filterClosed} {
		table.Filters = append(table.Filters, backoffice.Link{
			LabelID: "backoffice.support.filter." + string(filter), Path: filter.getPath(), IsSelected: filter == selectedFilter,
		})
	}
	for _, entry := range entries.Rows {
		table.AddRow(
			backoffice.Cell{Text: entry.Customer.LegalName, Note: truncateText(entry.LastCustomerText), Path: getConversationPath(entry.CustomerID)},
			newReasonCell(request, entry.Conversation),
			newAgentCell(request, entry.Conversation),
			newWaitCell(request, entry.Conversation),
		)
	}
	page.Blocks = []backoffice.Block{table}
	return page, nil
}

func findEntries(request *backoffice.Request, filter inboxFilter) (page database.Page[support.InboxEntry], err error) {
	switch filter {
	case filterOpen:
		page.Rows, err = support.ListInboxEntries(support.SelectOpen(request.DB))
	case filterUrgent:
		page.Rows, err = support.ListInboxEntries(support.SelectUrgent(request.DB))
	case filterAssigned:
		page.Rows, err = support.ListInboxEntries(support.SelectOpen(request.DB).Where("agent_id = ?", request.Member.ID))
	case filterClosed:
		page, err = support.FindClosedPage(request.DB, request.GetCursor())
	default:
		err = apierror.ErrNotFound
	}
	return page, err
}

func truncateText(text string) string {
	if characters := []rune(text); len(characters) > maxExcerptLength {
		return string(characters[:maxExcerptLength]) + "…"
	}
	return text
}

func newReasonCell(request *backoffice.Request, conversation support.Conversation) backoffice.Cell {
	tone := backoffice.ToneNeutral
	if conversation.IsUrgent() {
		tone = backoffice.ToneNegative
	}
	return request.NewBadgeCell("backoffice.support.reason."+string(conversation.HandoffReason), tone)
}

func newAgentCell(request *backoffice.Request, conversation support.Conversation) backoffice.Cell {
	if conversation.Agent == nil {
		return backoffice.NewTextCell(request.Translate("backoffice.support.unassigned"))
	}
	return backoffice.NewTextCell(conversation.Agent.Name)
}

func newWaitCell(request *backoffice.Request, conversation support.Conversation) backoffice.Cell {
	switch {
	case conversation.ClosedAt != nil:
		return request.NewTimeCell(*conversation.ClosedAt)
	case conversation.WaitingSince != nil:
		return request.NewWaitCell(*conversation.WaitingSince)
	default:
		return request.NewBadgeCell("backoffice.support.answered", backoffice.TonePositive)
	}
}
