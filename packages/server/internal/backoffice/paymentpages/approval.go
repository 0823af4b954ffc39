package paymentpages

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/clearing"
	"porteira/server/internal/staff"
	"porteira/server/internal/taxid"
)

var (
	approvalStatuses = []clearing.ApprovalStatus{clearing.ApprovalStatusPending, clearing.ApprovalStatusApproved, clearing.ApprovalStatusRejected}
	approvalTones    = map[clearing.ApprovalStatus]backoffice.Tone{
		clearing.ApprovalStatusPending:  backoffice.ToneWarning,
		clearing.ApprovalStatusApproved: backoffice.TonePositive,
		clearing.ApprovalStatusRejected: backoffice.ToneNegative,
	}
)

func buildApprovalQueue[Model any](titleID, path string) backoffice.Queue {
	return backoffice.Queue{TitleID: titleID, Path: path, SelectWaitingTimes: func(db *gorm.DB, _ time.Time) *gorm.DB {
		return db.Model(new(Model)).Select("created_at").Where("status = ?", clearing.ApprovalStatusPending)
	}}
}

// readStatusFilter returns the status that a list at path shows, and the tabs that change it.
func readStatusFilter(request *backoffice.Request, path string) (clearing.ApprovalStatus, []backoffice.Link) {
	selectedStatus := clearing.ApprovalStatus(request.Query.Get("status"))
	if !slices.Contains(approvalStatuses, selectedStatus) {
		selectedStatus = clearing.ApprovalStatusPending
	}
	var filters []backoffice.Link
	for _, status := range approvalStatuses {
		filters = append(filters, backoffice.Link{
			LabelID: getStatusLabelID(status), Path: path + "?status=" + string(status), IsSelected: status == selectedStatus,
		})
	}
	return selectedStatus, filters
}

// buildReviewActions returns the actions "<subject>.approve" and "<subject>.reject".
func buildReviewActions(subject string, reviewRequest func(tx *gorm.DB, requestID uuid.UUID, review clearing.Review) error) map[string]backoffice.Action {
	buildAction := func(status clearing.ApprovalStatus) backoffice.Action {
		return func(request *backoffice.Request) (backoffice.Result, error) {
			return backoffice.Result{}, reviewRequest(request.DB, request.ID, clearing.Review{ReviewerID: request.Member.ID, Status: status})
		}
	}
	return map[string]backoffice.Action{
		subject + ".approve": buildAction(clearing.ApprovalStatusApproved),
		subject + ".reject":  buildAction(clearing.ApprovalStatusRejected),
	}
}

// buildReviewBlocks shows who recorded a request and, while it is pending, the forms of buildReviewActions.
func buildReviewBlocks(request *backoffice.Request, subject string, approval clearing.Approval, requestedAt time.Time) []backoffice.Block {
	history := backoffice.Details{TitleID: "backoffice.settlement_review.title", Items: []backoffice.Item{
		{LabelID: "backoffice.settlement_review.requester", Value: newMemberCell(request, approval.Requester, requestedAt)},
	}}
	if approval.Status != clearing.ApprovalStatusPending {
		history.Items = append(history.Items, backoffice.Item{
			LabelID: "backoffice.settlement_review.reviewer", Value: newMemberCell(request, approval.Reviewer, *approval.ReviewedAt),
		})
		return []backoffice.Block{history}
	}

	var approvalBlock backoffice.Block = backoffice.Form{
		Action: subject + ".approve", HintID: "backoffice.settlement_review.approve_hint", SubmitID: "backoffice.approve",
	}
	if approval.RequesterID == request.Member.ID {
		approvalBlock = backoffice.Notice{Tone: backoffice.ToneAccent, Text: staff.ErrSameOperator.GetMessage().Translate(request.Context)}
	}
	rejectionForm := backoffice.Form{
		Action: subject + ".reject", HintID: "backoffice.settlement_review.reject_hint", SubmitID: "backoffice.reject", IsDestructive: true,
	}
	return []backoffice.Block{history, approvalBlock, rejectionForm}
}

func getStatusLabelID(status clearing.ApprovalStatus) string {
	return "backoffice.settlement_review." + string(status)
}

func newApprovalBadge(request *backoffice.Request, status clearing.ApprovalStatus) backoffice.Cell {
	return request.NewBadgeCell(getStatusLabelID(status), approvalTones[status])
}

func newMemberCell(request *backoffice.Request, member *staff.Member, actedAt time.Time) backoffice.Cell {
	return backoffice.Cell{Text: member.Name, Note: request.Language.FormatTime(actedAt)}
}

// newPartyCell is a link unless path is empty.
func newPartyCell(name, taxID, path string) backoffice.Cell {
	return backoffice.Cell{Text: name, Note: taxid.Format(taxID), Path: path}
}
