// Package paymentpages holds the operators' pages for money that crosses to and from other institutions.
package paymentpages

import (
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/clearing"
	"porteira/server/internal/payment"
	"porteira/server/internal/staff"
)

const (
	creditsPath  = "/credits"
	clearingPath = "/clearing"
	batchesPath  = clearingPath + "/batches"
	itemsPath    = clearingPath + "/items"
	returnsPath  = "/returns"
)

// Pages needs Clearing to undo the payment behind an approved return.
type Pages struct {
	Clearing *clearing.Service
}

// ListSections returns incoming credits, clearing and returns.
func (p Pages) ListSections() []backoffice.Section {
	return []backoffice.Section{
		{
			TitleID: "backoffice.credits.title",
			Role:    staff.RoleOperator,
			Routes: []backoffice.Route{
				{Path: creditsPath, BuildPage: buildCreditListPage},
				{Path: creditsPath + "/new", BuildPage: buildNewCreditPage, Actions: map[string]backoffice.Action{"credit.record": recordCredit}},
				{Path: creditsPath + "/:id", BuildPage: buildCreditPage, Actions: buildReviewActions("credit", payment.ReviewCredit)},
			},
			Queues: []backoffice.Queue{buildApprovalQueue[payment.IncomingCredit]("backoffice.credits.queue", creditsPath)},
		},
		{
			TitleID: "backoffice.clearing.title",
			Role:    staff.RoleOperator,
			Routes: []backoffice.Route{
				{Path: clearingPath, BuildPage: buildClearingPage, Actions: map[string]backoffice.Action{"clearing.create_batch": createBatch}},
				{Path: batchesPath + "/:id", BuildPage: buildBatchPage},
				{Path: batchesPath + "/:id/csv", BuildFile: buildBatchFile, AuditAction: "clearing.download_batch"},
				{Path: itemsPath, BuildPage: buildItemListPage},
				{Path: itemsPath + "/:id", BuildPage: buildItemPage, Actions: map[string]backoffice.Action{"return.request": requestReturn}},
			},
			Queues: []backoffice.Queue{{TitleID: "backoffice.clearing.waiting_items", Path: clearingPath, SelectWaitingTimes: selectItemWaitingTimes}},
		},
		{
			TitleID: "backoffice.returns.title",
			Role:    staff.RoleOperator,
			Routes: []backoffice.Route{
				{Path: returnsPath, BuildPage: buildReturnListPage},
				{Path: returnsPath + "/:id", BuildPage: buildReturnPage, Actions: buildReviewActions("return", p.Clearing.ReviewReturn)},
			},
			Queues: []backoffice.Queue{buildApprovalQueue[clearing.Return]("backoffice.returns.queue", returnsPath)},
		},
	}
}

func selectItemWaitingTimes(db *gorm.DB, _ time.Time) *gorm.DB {
	return clearing.SelectWaitingItems(db).Select("created_at")
}
