package supportpages

import (
	"fmt"
	"slices"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/staff"
	"porteira/server/internal/support"
)

// addForms always adds the reply form, so that a refused reply is shown again with its text.
func addForms(request *backoffice.Request, page *backoffice.Page, conversation support.Conversation) error {
	page.Blocks = append(page.Blocks, buildReplyForm(conversation))
	if conversation.ClosedAt != nil {
		return nil
	}
	assignmentForm, err := buildAssignmentForm(request)
	page.SideBlocks = append(page.SideBlocks, assignmentForm)
	if conversation.IsAssignedTo(request.Member) {
		page.SideBlocks = append(page.SideBlocks, backoffice.Form{
			Action: "support.close", HintID: "backoffice.support.close_hint", SubmitID: "backoffice.support.close", IsDestructive: true,
		})
	}
	return err
}

func buildReplyForm(conversation support.Conversation) backoffice.Form {
	textField := backoffice.Field{Name: "text", LabelID: "backoffice.support.reply", Type: backoffice.FieldTypeTextArea}
	if conversation.ClosedAt != nil {
		textField.HintID = "backoffice.support.reopen_hint"
	}
	return backoffice.Form{Action: "support.reply", SubmitID: "backoffice.support.send", Fields: []backoffice.Field{textField}}
}

func buildAssignmentForm(request *backoffice.Request) (backoffice.Form, error) {
	advisors, err := listActiveAdvisors(request)
	agentField := backoffice.Field{Name: "agentId", LabelID: "backoffice.role.advisor", Type: backoffice.FieldTypeSelect, Value: request.Member.ID.String()}
	for _, advisor := range advisors {
		agentField.Options = append(agentField.Options, backoffice.Option{Value: advisor.ID.String(), Label: advisor.Name})
	}
	return backoffice.Form{
		Action: "support.assign", TitleID: "backoffice.support.assignment", SubmitID: "backoffice.support.assign", Fields: []backoffice.Field{agentField},
	}, err
}

func listActiveAdvisors(request *backoffice.Request) ([]staff.Member, error) {
	var advisors []staff.Member
	if err := request.DB.Where("role = ? AND deactivated_at IS NULL", staff.RoleAdvisor).Order("name, id").Find(&advisors).Error; err != nil {
		return nil, fmt.Errorf("list active advisors: %w", err)
	}
	return advisors, nil
}

func assignConversation(request *backoffice.Request) (backoffice.Result, error) {
	advisors, err := listActiveAdvisors(request)
	if err != nil {
		return backoffice.Result{}, err
	}
	agentID := request.Form.GetUUID("agentId")
	agentIndex := slices.IndexFunc(advisors, func(advisor staff.Member) bool { return advisor.ID == agentID })
	if agentIndex < 0 {
		request.Form.RejectField("agentId", "field.invalid")
		return backoffice.Result{}, request.Form.Err()
	}
	return backoffice.Result{}, support.AssignConversation(request.DB, request.ID, advisors[agentIndex])
}

func sendReply(request *backoffice.Request) (backoffice.Result, error) {
	text := request.Form.GetMultilineText("text", support.MaxTextLength)
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	// The redirect drops any cursor, so that the page shows the reply.
	return backoffice.Result{RedirectPath: getConversationPath(request.ID)}, support.SendReply(request.DB, request.ID, request.Member, text)
}

func closeConversation(request *backoffice.Request) (backoffice.Result, error) {
	return backoffice.Result{RedirectPath: inboxPath}, support.CloseConversation(request.DB, request.ID, request.Member)
}
