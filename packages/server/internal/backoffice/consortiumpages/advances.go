package consortiumpages

import (
	"fmt"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/consortium"
	"porteira/server/internal/database"
)

const (
	sourceLabelPrefix = "backoffice.advances.source."
	maxReasonLength   = 300
)

var (
	advanceSources = []consortium.AdvanceSource{consortium.AdvanceSourceBank, consortium.AdvanceSourceReserve}
	advanceTones   = map[consortium.AdvanceStatus]backoffice.Tone{
		consortium.AdvanceStatusRequested: backoffice.ToneWarning,
		consortium.AdvanceStatusApproved:  backoffice.TonePositive,
		consortium.AdvanceStatusRejected:  backoffice.ToneNegative,
	}
)

func buildAdvanceForm(request *backoffice.Request) backoffice.Form {
	sourceOptions := backoffice.ListOptions(request, sourceLabelPrefix, advanceSources)
	return backoffice.Form{
		Action:   "advance.request",
		TitleID:  "backoffice.advances.new",
		HintID:   "backoffice.advances.new_hint",
		SubmitID: "backoffice.advances.request",
		Fields: []backoffice.Field{
			{Name: "source", LabelID: "backoffice.advances.source_label", Type: backoffice.FieldTypeSelect, Options: sourceOptions},
			{Name: "amount", LabelID: "backoffice.amount", Type: backoffice.FieldTypeNumber},
			{Name: "reason", LabelID: "backoffice.reason"},
		},
	}
}

func requestAdvance(request *backoffice.Request) (backoffice.Result, error) {
	advance := consortium.Advance{
		GroupID:     request.ID,
		Source:      backoffice.GetChoice(request.Form, "source", advanceSources),
		AmountCents: request.Form.GetAmountCents("amount"),
		Reason:      request.Form.GetText("reason", maxReasonLength),
		RequesterID: request.Member.ID,
	}
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	advanceID, err := consortium.RequestAdvance(request.DB, advance)
	return backoffice.Result{RedirectPath: buildPath(advancesPath, advanceID)}, err
}

func buildAdvanceListPage(request *backoffice.Request) (backoffice.Page, error) {
	advances, err := database.FindPage[consortium.Advance](request.DB.Preload("Group"), request.GetCursor())
	table := backoffice.Table{NextCursor: advances.NextCursor, ColumnIDs: []string{
		"backoffice.date", "backoffice.groups.group", "backoffice.advances.source_label", "backoffice.amount", "backoffice.status",
	}}
	for _, advance := range advances.Rows {
		timeCell := request.NewTimeCell(advance.CreatedAt)
		timeCell.Path = buildPath(advancesPath, advance.ID)
		table.AddRow(timeCell, newGroupCell(request, advance.Group), newSourceCell(request, advance),
			request.NewAmountCell(advance.AmountCents), newAdvanceStatusCell(request, advance))
	}
	return backoffice.Page{Title: request.Translate("backoffice.advances.title"), BackPath: groupsPath, Blocks: []backoffice.Block{table}}, err
}

func buildAdvancePage(request *backoffice.Request) (backoffice.Page, error) {
	var advance consortium.Advance
	if err := request.DB.Preload("Group").Preload("Requester").Where("id = ?", request.ID).Take(&advance).Error; err != nil {
		return backoffice.Page{}, fmt.Errorf("get advance id=%s: %w", request.ID, err)
	}
	page := backoffice.Page{
		Title:    request.Translate("backoffice.advances.new"),
		Status:   newAdvanceStatusCell(request, advance),
		BackPath: advancesPath,
		Blocks: []backoffice.Block{backoffice.Details{Items: []backoffice.Item{
			{LabelID: "backoffice.groups.group", Value: newGroupCell(request, advance.Group)},
			{LabelID: "backoffice.amount", Value: request.NewAmountCell(advance.AmountCents)},
			{LabelID: "backoffice.advances.source_label", Value: newSourceCell(request, advance)},
			{LabelID: "backoffice.reason", Value: backoffice.NewTextCell(advance.Reason)},
			{LabelID: "backoffice.advances.requester", Value: backoffice.Cell{Text: advance.Requester.Name, Note: request.Language.FormatTime(advance.CreatedAt)}},
		}}},
	}
	if advance.Status == consortium.AdvanceStatusRequested {
		page.SideBlocks = []backoffice.Block{
			backoffice.Form{Action: "advance.approve", HintID: "backoffice.advances.new_hint", SubmitID: "backoffice.approve"},
			backoffice.Form{Action: "advance.reject", SubmitID: "backoffice.reject", IsDestructive: true},
		}
	}
	return page, nil
}

func approveAdvance(request *backoffice.Request) (backoffice.Result, error) {
	return backoffice.Result{}, consortium.ApproveAdvance(request.DB, request.ID, request.Member.ID)
}

func rejectAdvance(request *backoffice.Request) (backoffice.Result, error) {
	return backoffice.Result{}, consortium.RejectAdvance(request.DB, request.ID, request.Member.ID)
}

func newSourceCell(request *backoffice.Request, advance consortium.Advance) backoffice.Cell {
	return backoffice.NewTextCell(request.Translate(sourceLabelPrefix + string(advance.Source)))
}

func newAdvanceStatusCell(request *backoffice.Request, advance consortium.Advance) backoffice.Cell {
	return request.NewBadgeCell("backoffice.advances.status."+string(advance.Status), advanceTones[advance.Status])
}
