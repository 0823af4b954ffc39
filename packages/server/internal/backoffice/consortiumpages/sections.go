// Package consortiumpages holds the operators' pages for groups, draws, advances and disbursements.
package consortiumpages

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/consortium"
	"porteira/server/internal/staff"
)

const (
	groupsPath        = "/groups"
	drawsPath         = "/draws"
	advancesPath      = "/group-advances"
	refundsPath       = "/quota-refunds"
	disbursementsPath = "/disbursements"
)

// Pages provides the consortium sections.
type Pages struct {
	Consortiums *consortium.Service
}

// ListSections returns the groups and the disbursement queue.
func (Pages) ListSections() []backoffice.Section {
	return []backoffice.Section{buildGroupSection(), buildDisbursementSection()}
}

func buildGroupSection() backoffice.Section {
	return backoffice.Section{
		TitleID: "backoffice.groups.title",
		Role:    staff.RoleOperator,
		Routes: []backoffice.Route{
			{Path: groupsPath, BuildPage: buildGroupListPage, Actions: map[string]backoffice.Action{"group.create": createGroup}},
			{Path: groupsPath + "/:id", BuildPage: buildGroupPage, Actions: map[string]backoffice.Action{"advance.request": requestAdvance}},
			{Path: drawsPath + "/:id", BuildPage: buildDrawPage},
			{Path: advancesPath, BuildPage: buildAdvanceListPage},
			{Path: advancesPath + "/:id", BuildPage: buildAdvancePage, Actions: map[string]backoffice.Action{
				"advance.approve": approveAdvance, "advance.reject": rejectAdvance,
			}},
			{Path: refundsPath, BuildPage: buildRefundListPage},
		},
		Queues: []backoffice.Queue{
			{TitleID: "backoffice.advances.queue", Path: advancesPath, SelectWaitingTimes: func(db *gorm.DB, _ time.Time) *gorm.DB {
				return db.Model(&consortium.Advance{}).Select("created_at").Where("status = ?", consortium.AdvanceStatusRequested)
			}},
			{TitleID: "backoffice.quota_refunds.title", Path: refundsPath, SelectWaitingTimes: func(db *gorm.DB, now time.Time) *gorm.DB {
				return selectLateRefunds(db, now).Select("refund_date::timestamp AT TIME ZONE ?", calendar.Location.String())
			}},
		},
	}
}

func buildDisbursementSection() backoffice.Section {
	return backoffice.Section{
		TitleID: "backoffice.disbursements.title",
		Role:    staff.RoleOperator,
		Routes: []backoffice.Route{
			{Path: disbursementsPath, BuildPage: buildDisbursementListPage},
			{Path: disbursementsPath + "/:id", BuildPage: buildDisbursementPage, Actions: map[string]backoffice.Action{
				"disbursement.approve": approveDisbursement, "disbursement.refuse": refuseDisbursement,
			}},
		},
		Queues: listDisbursementQueues(),
	}
}

func buildPath(listPath string, id uuid.UUID) string {
	return listPath + "/" + id.String()
}
