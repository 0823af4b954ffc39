// Package profilepages holds the operator's review of phone changes.
package profilepages

import (
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/profile"
	"porteira/server/internal/staff"
)

const (
	listPath      = "/phone-changes"
	titleID       = "backoffice.phone_change.title"
	approveAction = "phone_change.approve"
	rejectAction  = "phone_change.reject"
)

// Pages reviews the requests of Profiles.
type Pages struct {
	Profiles *profile.Service
}

// ListSections returns the phone change queue.
func (p Pages) ListSections() []backoffice.Section {
	return []backoffice.Section{{
		TitleID: titleID,
		Role:    staff.RoleOperator,
		Routes: []backoffice.Route{
			{Path: listPath, BuildPage: buildListPage},
			{Path: listPath + "/:id", BuildPage: buildReviewPage, Actions: map[string]backoffice.Action{
				approveAction: p.approveChange,
				rejectAction:  p.rejectChange,
			}},
		},
		Queues: []backoffice.Queue{{TitleID: titleID, Path: listPath, SelectWaitingTimes: selectWaitingTimes}},
	}}
}

func selectWaitingTimes(db *gorm.DB, _ time.Time) *gorm.DB {
	return profile.SelectPendingPhoneChanges(db).Select("created_at")
}
