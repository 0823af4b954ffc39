package customerpages

import (
	"fmt"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/customer"
)

var recoveryTones = map[customer.RecoveryStatus]backoffice.Tone{
	customer.RecoveryStatusPending:   backoffice.ToneAccent,
	customer.RecoveryStatusApproved:  backoffice.TonePositive,
	customer.RecoveryStatusRejected:  backoffice.ToneNegative,
	customer.RecoveryStatusCancelled: backoffice.ToneWarning,
	customer.RecoveryStatusExpired:   backoffice.ToneNeutral,
}

var recoveryApprovalForm = backoffice.Form{
	Action:   "recovery.approve",
	TitleID:  "backoffice.customers.decision",
	HintID:   "backoffice.recovery.approve.hint",
	SubmitID: "backoffice.recovery.approve.submit",
	Fields: []backoffice.Field{
		{Name: "documentChecked", LabelID: "backoffice.recoveries.document_checked", Type: backoffice.FieldTypeCheckbox},
		{Name: "phoneChecked", LabelID: "backoffice.recoveries.phone_checked", Type: backoffice.FieldTypeCheckbox},
		{Name: "code", LabelID: "backoffice.recoveries.code", HintID: "backoffice.recoveries.code_hint", Type: backoffice.FieldTypeNumber},
	},
}

func buildRecoveryListPage(request *backoffice.Request) (backoffice.Page, error) {
	var recoveries []customer.Recovery
	err := customer.FilterPendingRecoveries(request.DB, request.Now).Preload("Customer").
		Order("created_at").Limit(maxQueueRowCount).Find(&recoveries).Error
	if err != nil {
		return backoffice.Page{}, fmt.Errorf("list pending recoveries: %w", err)
	}
	table := backoffice.Table{
		ColumnIDs: []string{"backoffice.customer", "backoffice.recoveries.device", "backoffice.waiting"},
		EmptyID:   "backoffice.recoveries.empty",
		IsLive:    true,
	}
	for _, recovery := range recoveries {
		table.AddRow(newNameCell(recovery.Customer, getRecoveryPath(recovery)), backoffice.NewTextCell(recovery.DeviceName), request.NewWaitCell(recovery.CreatedAt))
	}
	return newQueuePage(request, "backoffice.recoveries.title", table), nil
}

func buildRecoveryPage(request *backoffice.Request) (backoffice.Page, error) {
	recovery, err := customer.GetRecovery(request.DB, request.ID)
	if err != nil {
		return backoffice.Page{}, err
	}
	holder := recovery.Customer
	history, err := buildRecoveryHistoryTable(request, holder)
	if err != nil {
		return backoffice.Page{}, err
	}
	page := backoffice.Page{
		Title:    holder.LegalName,
		Subtitle: request.Translate("backoffice.recoveries.subtitle"),
		Status:   newRecoveryStatusCell(request, recovery),
		BackPath: "/recoveries",
		Links:    []backoffice.Link{{LabelID: "backoffice.customers.open", Path: getCustomerPath(holder)}},
	}
	if recovery.GetStatus(request.Now) == customer.RecoveryStatusPending {
		page.SideBlocks = []backoffice.Block{recoveryApprovalForm, newReasonForm("recovery.reject")}
		if recovery.ContactPhone != holder.Phone {
			page.Blocks = append(page.Blocks, backoffice.Notice{Tone: backoffice.ToneWarning, Text: request.Translate("backoffice.recoveries.other_phone")})
		}
	}
	newDocument := backoffice.Link{LabelID: "backoffice.recoveries.document", Path: getRecoveryPath(recovery) + "/document"}
	page.Blocks = append(page.Blocks,
		buildDocumentImages(holder, newDocument), buildRecoveryDetails(request, recovery), buildPersonalDetails(request, holder), history)
	return page, nil
}

func buildRecoveryDetails(request *backoffice.Request, recovery customer.Recovery) backoffice.Details {
	return backoffice.Details{TitleID: "backoffice.recoveries.details", Items: []backoffice.Item{
		{LabelID: "backoffice.recoveries.contact_phone", Value: newPhoneCell(recovery.ContactPhone)},
		{LabelID: "backoffice.recoveries.device", Value: backoffice.NewTextCell(recovery.DeviceName)},
		{LabelID: "backoffice.date", Value: request.NewTimeCell(recovery.CreatedAt)},
		{LabelID: "backoffice.recoveries.expires_at", Value: request.NewTimeCell(recovery.ExpiresAt)},
	}}
}

func (p Pages) approveRecovery(request *backoffice.Request) (backoffice.Result, error) {
	if err := requireChecks(request); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{RedirectPath: "/recoveries"}, p.Customers.ApproveRecovery(request.DB, request.ID, request.Form.GetRawText("code"))
}

// rejectRecovery requires a reason for the audit log.
func rejectRecovery(request *backoffice.Request) (backoffice.Result, error) {
	if _, err := readReason(request); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{RedirectPath: "/recoveries"}, customer.RejectRecovery(request.DB, request.ID)
}

func newRecoveryStatusCell(request *backoffice.Request, recovery customer.Recovery) backoffice.Cell {
	status := recovery.GetStatus(request.Now)
	return request.NewBadgeCell("backoffice.recoveries.status."+string(status), recoveryTones[status])
}

func getRecoveryPath(recovery customer.Recovery) string {
	return "/recoveries/" + recovery.ID.String()
}
