// Package insurancepages holds the advisors' pages for insurance proposals and claim notices.
package insurancepages

import (
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/insurance"
	"porteira/server/internal/staff"
)

const (
	proposalsPath = "/insurance-proposals"
	claimsPath    = "/insurance-claims"

	maxQueueRowCount = 100
)

// ListSections returns the proposal queue and the claim notices.
func ListSections() []backoffice.Section {
	return []backoffice.Section{
		{
			TitleID: "backoffice.insurance.title",
			Role:    staff.RoleAdvisor,
			Routes: []backoffice.Route{
				{Path: proposalsPath, BuildPage: buildProposalListPage},
				{Path: proposalsPath + "/:id", BuildPage: buildProposalPage, Actions: map[string]backoffice.Action{
					"insurance.quote":   quoteProposal,
					"insurance.decline": declineProposal,
					"insurance.issue":   issuePolicy,
				}},
			},
			Queues: []backoffice.Queue{buildProposalQueue(api.InsuranceStatusSubmitted), buildProposalQueue(api.InsuranceStatusAccepted)},
		},
		{
			TitleID: "backoffice.claims.title",
			Role:    staff.RoleAdvisor,
			Routes: []backoffice.Route{
				{Path: claimsPath, BuildPage: buildClaimListPage},
				{Path: claimsPath + "/:id", BuildPage: buildClaimPage, Actions: map[string]backoffice.Action{"insurance.forward_claim": forwardClaim}},
			},
			Queues: []backoffice.Queue{{
				TitleID: "backoffice.claims.title",
				Path:    claimsPath,
				SelectWaitingTimes: func(db *gorm.DB, _ time.Time) *gorm.DB {
					return db.Model(&insurance.Claim{}).Select("created_at").Where("forwarded_at IS NULL")
				},
			}},
		},
	}
}

func buildProposalQueue(status api.InsuranceStatus) backoffice.Queue {
	return backoffice.Queue{
		TitleID: "backoffice.insurance.queue." + string(status),
		Path:    getProposalListPath(status),
		SelectWaitingTimes: func(db *gorm.DB, _ time.Time) *gorm.DB {
			return db.Model(&insurance.Proposal{}).Select("updated_at").Where("status = ?", status)
		},
	}
}
