// Package customerpages holds the operator's pages for applications, customers and recoveries.
package customerpages

import (
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/customer"
	"porteira/server/internal/staff"
)

const (
	// maxReasonLength is what the audit log keeps of a field.
	maxReasonLength    = 200
	maxQueueRowCount   = 100
	maxHistoryRowCount = 10
)

// Pages builds the pages and runs their actions.
type Pages struct {
	Customers *customer.Service
}

// ListSections returns the customer search and the two review queues.
func (p Pages) ListSections() []backoffice.Section {
	return []backoffice.Section{p.getCustomerSection(), p.getApplicationSection(), p.getRecoverySection()}
}

func (p Pages) getCustomerSection() backoffice.Section {
	return backoffice.Section{TitleID: "backoffice.customers.title", Role: staff.RoleOperator, Routes: []backoffice.Route{
		{Path: "/customers", BuildPage: buildSearchPage},
		{Path: "/customers/:id", BuildPage: buildCustomerPage, Actions: map[string]backoffice.Action{
			"customer.block": p.blockCustomer, "customer.unblock": unblockCustomer,
		}},
		{Path: "/customers/:id/document", BuildFile: p.buildCustomerDocument, AuditAction: "customer.view_document"},
	}}
}

func (p Pages) getApplicationSection() backoffice.Section {
	return backoffice.Section{
		TitleID: "backoffice.applications.title",
		Role:    staff.RoleOperator,
		Routes: []backoffice.Route{
			{Path: "/applications", BuildPage: buildApplicationListPage},
			{Path: "/applications/:id", BuildPage: buildApplicationPage, Actions: map[string]backoffice.Action{
				"application.approve": approveApplication, "application.reject": rejectApplication,
			}},
		},
		Queues: []backoffice.Queue{{
			TitleID: "backoffice.applications.title",
			Path:    "/applications",
			SelectWaitingTimes: func(db *gorm.DB, _ time.Time) *gorm.DB {
				return customer.FilterPendingApplicants(db).Select("submitted_at")
			},
		}},
	}
}

func (p Pages) getRecoverySection() backoffice.Section {
	return backoffice.Section{
		TitleID: "backoffice.recoveries.title",
		Role:    staff.RoleOperator,
		Routes: []backoffice.Route{
			{Path: "/recoveries", BuildPage: buildRecoveryListPage},
			{Path: "/recoveries/:id", BuildPage: buildRecoveryPage, Actions: map[string]backoffice.Action{
				"recovery.approve": p.approveRecovery, "recovery.reject": rejectRecovery,
			}},
			{Path: "/recoveries/:id/document", BuildFile: p.buildRecoveryDocument, AuditAction: "recovery.view_document"},
		},
		Queues: []backoffice.Queue{{
			TitleID: "backoffice.recoveries.title",
			Path:    "/recoveries",
			SelectWaitingTimes: func(db *gorm.DB, now time.Time) *gorm.DB {
				return customer.FilterPendingRecoveries(db, now).Select("created_at")
			},
		}},
	}
}
