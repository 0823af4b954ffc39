package consortiumpages

import (
	"fmt"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/consortium"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
)

const (
	categoryLabelPrefix = "backoffice.groups.category."
	maxGroupNameLength  = 40
	pctDecimalCount     = 2
)

func buildGroupListPage(request *backoffice.Request) (backoffice.Page, error) {
	groups, err := database.FindPage[consortium.Group](request.DB, request.GetCursor())
	if err != nil {
		return backoffice.Page{}, err
	}
	table := backoffice.Table{NextCursor: groups.NextCursor, ColumnIDs: []string{
		"backoffice.groups.group", "backoffice.groups.credit_value", "backoffice.groups.slots_taken", "backoffice.groups.next_draw",
	}}
	for _, group := range groups.Rows {
		table.AddRow(newGroupCell(request, group), request.NewAmountCell(group.CreditValueCents), newSlotsCell(group), request.NewTimeCell(group.NextDrawAt))
	}
	return backoffice.Page{
		Title:      request.Translate("backoffice.groups.title"),
		Links:      []backoffice.Link{{LabelID: "backoffice.advances.title", Path: advancesPath}},
		Blocks:     []backoffice.Block{table},
		SideBlocks: []backoffice.Block{buildGroupForm(request)},
	}, nil
}

func newSlotsCell(group consortium.Group) backoffice.Cell {
	return backoffice.Cell{Text: fmt.Sprintf("%d / %d", group.SlotsTotal-group.SlotsOpen, group.SlotsTotal), IsNumeric: true}
}

func buildGroupForm(request *backoffice.Request) backoffice.Form {
	categoryOptions := backoffice.ListOptions(request, categoryLabelPrefix, consortium.Categories)
	return backoffice.Form{
		Action:   "group.create",
		TitleID:  "backoffice.groups.new",
		HintID:   "backoffice.groups.new_hint",
		SubmitID: "backoffice.groups.create",
		Fields: []backoffice.Field{
			{Name: "name", LabelID: "backoffice.name"},
			{Name: "category", LabelID: "backoffice.groups.category_label", Type: backoffice.FieldTypeSelect, Options: categoryOptions},
			{Name: "creditValue", LabelID: "backoffice.groups.credit_value", Type: backoffice.FieldTypeNumber},
			{Name: "termMonths", LabelID: "backoffice.groups.term", Type: backoffice.FieldTypeNumber},
			{Name: "adminFeePct", LabelID: "backoffice.groups.admin_fee", Type: backoffice.FieldTypeNumber},
			{Name: "reserveFundPct", LabelID: "backoffice.groups.reserve_pct", Type: backoffice.FieldTypeNumber},
			{Name: "slotsTotal", LabelID: "backoffice.groups.slots", Type: backoffice.FieldTypeNumber},
			{Name: "dueDay", LabelID: "backoffice.groups.due_day", Type: backoffice.FieldTypeNumber},
			{Name: "firstDrawAt", LabelID: "backoffice.groups.first_draw", HintID: "backoffice.groups.first_draw_hint", Type: backoffice.FieldTypeDateTime},
			{Name: "bidCutoffAt", LabelID: "backoffice.groups.bid_cutoff", Type: backoffice.FieldTypeDateTime},
		},
	}
}

func createGroup(request *backoffice.Request) (backoffice.Result, error) {
	form := request.Form
	settings := consortium.GroupSettings{
		Terms: consortium.Terms{
			CreditValueCents: form.GetAmountCents("creditValue"),
			TermMonths:       form.GetInteger("termMonths", consortium.MinTermMonths, consortium.MaxTermMonths),
			AdminFeePct:      form.GetDecimal("adminFeePct", pctDecimalCount),
			ReserveFundPct:   form.GetDecimal("reserveFundPct", pctDecimalCount),
			DueDay:           form.GetInteger("dueDay", 1, consortium.MaxDueDay),
		},
		Name:        form.GetText("name", maxGroupNameLength),
		Category:    backoffice.GetChoice(form, "category", consortium.Categories),
		SlotsTotal:  form.GetInteger("slotsTotal", 1, consortium.MaxSlotCount),
		NextDrawAt:  form.GetTime("firstDrawAt"),
		BidCutoffAt: form.GetTime("bidCutoffAt"),
	}
	if calendar.GetDate(settings.NextDrawAt).Day() > consortium.MaxDueDay {
		form.RejectField("firstDrawAt", "field.draw_day_out_of_range", locale.NewIntegerParam("limit", consortium.MaxDueDay))
	}
	if err := form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	group, err := consortium.CreateGroup(request.DB, settings)
	return backoffice.Result{RedirectPath: buildPath(groupsPath, group.ID)}, err
}
