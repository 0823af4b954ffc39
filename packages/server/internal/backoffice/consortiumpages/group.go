package consortiumpages

import (
	"cmp"
	"fmt"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/consortium"
	"porteira/server/internal/database"
)

// The tabs of a group's page.
const (
	viewMembers = "members"
	viewArrears = "arrears"
	viewDraws   = "draws"
)

var quotaTones = map[api.QuotaStatus]backoffice.Tone{
	api.QuotaStatusActive:     backoffice.TonePositive,
	api.QuotaStatusAwarded:    backoffice.ToneAccent,
	api.QuotaStatusLetterUsed: backoffice.ToneNeutral,
	api.QuotaStatusCancelled:  backoffice.ToneNeutral,
	api.QuotaStatusDefaulted:  backoffice.ToneNegative,
}

func buildGroupPage(request *backoffice.Request) (backoffice.Page, error) {
	group, err := consortium.GetGroup(request.DB, request.ID)
	if err != nil {
		return backoffice.Page{}, err
	}
	figures, err := buildFundFigures(request, group)
	if err != nil {
		return backoffice.Page{}, err
	}
	table, err := buildGroupTable(request, group)
	if err != nil {
		return backoffice.Page{}, err
	}
	return backoffice.Page{
		Title:      group.Name,
		Subtitle:   newGroupCell(request, group).Note,
		BackPath:   groupsPath,
		Blocks:     []backoffice.Block{figures, table},
		SideBlocks: []backoffice.Block{buildTermsDetails(request, group), buildAdvanceForm(request)},
	}, nil
}

func buildFundFigures(request *backoffice.Request, group consortium.Group) (backoffice.Figures, error) {
	funds, err := consortium.GetFunds(request.DB, group)
	if err != nil {
		return backoffice.Figures{}, err
	}
	unpaidLetterCents, err := consortium.SumUnpaidLetters(request.DB, group)
	if err != nil {
		return backoffice.Figures{}, err
	}
	arrearsCents, err := sumArrears(request, group)
	return backoffice.Figures{Items: []backoffice.Item{
		{LabelID: "backoffice.groups.common_fund", Value: request.NewAmountCell(funds.CommonCents)},
		{LabelID: "backoffice.groups.reserve_fund", Value: request.NewAmountCell(funds.ReserveCents)},
		{LabelID: "backoffice.groups.unpaid_letters", Value: request.NewAmountCell(unpaidLetterCents)},
		{LabelID: "backoffice.groups.view.arrears", Value: request.NewAmountCell(arrearsCents)},
	}}, err
}

func selectGroupQuotas(request *backoffice.Request, group consortium.Group) *gorm.DB {
	return request.DB.Preload("Group").Where("group_id = ?", group.ID)
}

func selectOverdueQuotas(request *backoffice.Request, group consortium.Group) *gorm.DB {
	return selectGroupQuotas(request, group).Where("next_due_date <= ?", consortium.GetLatestOverdueDate(calendar.GetDate(request.Now)))
}

func sumArrears(request *backoffice.Request, group consortium.Group) (arrearsCents int64, err error) {
	var quotas []consortium.Quota
	if err := selectOverdueQuotas(request, group).Find(&quotas).Error; err != nil {
		return 0, fmt.Errorf("list overdue quotas groupID=%s: %w", group.ID, err)
	}
	for _, quota := range quotas {
		arrearsCents += quota.GetArrearsCents(calendar.GetDate(request.Now))
	}
	return arrearsCents, nil
}

func buildGroupTable(request *backoffice.Request, group consortium.Group) (table backoffice.Table, err error) {
	selectedView := cmp.Or(request.Query.Get("view"), viewMembers)
	switch selectedView {
	case viewDraws:
		table, err = buildDrawTable(request, group)
	case viewArrears:
		table, err = buildMemberTable(request, selectOverdueQuotas(request, group))
		table.EmptyID = "backoffice.groups.no_arrears"
	default:
		table, err = buildMemberTable(request, selectGroupQuotas(request, group))
	}
	for _, view := range []string{viewMembers, viewArrears, viewDraws} {
		table.Filters = append(table.Filters, backoffice.Link{
			LabelID: "backoffice.groups.view." + view, Path: buildViewPath(group, view), IsSelected: view == selectedView,
		})
	}
	return table, err
}

func buildViewPath(group consortium.Group, view string) string {
	return buildPath(groupsPath, group.ID) + "?view=" + view
}

func buildMemberTable(request *backoffice.Request, query *gorm.DB) (backoffice.Table, error) {
	quotas, err := database.FindPage[consortium.Quota](query.Preload("Customer"), request.GetCursor())
	table := backoffice.Table{NextCursor: quotas.NextCursor, ColumnIDs: []string{
		"backoffice.customer", "backoffice.status", "backoffice.groups.paid_count", "backoffice.groups.overdue_count", "backoffice.groups.view.arrears",
	}}
	for _, quota := range quotas.Rows {
		summary := quota.ToResponse(request.Context, request.Now)
		customerCell := newCustomerCell(quota.Customer)
		customerCell.Note = formatQuotaNumber(request, quota.Number)
		table.AddRow(
			customerCell,
			request.NewBadgeCell("backoffice.groups.quota_status."+string(quota.Status), quotaTones[quota.Status]),
			request.NewCountCell(summary.PaidCount),
			request.NewCountCell(summary.OverdueCount),
			request.NewAmountCell(quota.GetArrearsCents(calendar.GetDate(request.Now))),
		)
	}
	return table, err
}

func buildTermsDetails(request *backoffice.Request, group consortium.Group) backoffice.Details {
	return backoffice.Details{TitleID: "backoffice.groups.terms", Items: []backoffice.Item{
		{LabelID: "backoffice.groups.credit_value", Value: request.NewAmountCell(group.CreditValueCents)},
		{LabelID: "backoffice.groups.term", Value: request.NewCountCell(group.TermMonths)},
		{LabelID: "backoffice.groups.instalment", Value: request.NewAmountCell(group.GetInstalmentCents())},
		{LabelID: "backoffice.groups.admin_fee", Value: request.NewNumberCell(group.AdminFeePct, 0)},
		{LabelID: "backoffice.groups.reserve_pct", Value: request.NewNumberCell(group.ReserveFundPct, 0)},
		{LabelID: "backoffice.groups.due_day", Value: request.NewCountCell(group.DueDay)},
		{LabelID: "backoffice.groups.slots_taken", Value: newSlotsCell(group)},
		{LabelID: "backoffice.groups.bid_cutoff", Value: request.NewTimeCell(group.BidCutoffAt)},
		{LabelID: "backoffice.groups.next_draw", Value: request.NewTimeCell(group.NextDrawAt)},
	}}
}
