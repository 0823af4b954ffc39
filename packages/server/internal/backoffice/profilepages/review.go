package profilepages

import (
	"fmt"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/customer"
	"porteira/server/internal/locale"
	"porteira/server/internal/profile"
	"porteira/server/internal/taxid"
)

const (
	maxReasonLength   = 300
	maxDuplicateCount = 5
)

var decisionForms = []backoffice.Block{
	backoffice.Form{
		Action:   approveAction,
		HintID:   "backoffice.phone_change.approve_hint",
		Fields:   []backoffice.Field{{Name: "hasCalled", LabelID: "backoffice.phone_change.has_called", Type: backoffice.FieldTypeCheckbox}},
		SubmitID: "backoffice.approve",
	},
	backoffice.Form{
		Action:        rejectAction,
		Fields:        []backoffice.Field{{Name: "reason", LabelID: "backoffice.reason", HintID: "backoffice.phone_change.reason_hint", Type: backoffice.FieldTypeTextArea}},
		SubmitID:      "backoffice.reject",
		IsDestructive: true,
	},
}

func buildReviewPage(request *backoffice.Request) (backoffice.Page, error) {
	var change profile.PhoneChange
	if err := request.DB.Preload("Customer").Where("id = ?", request.ID).Take(&change).Error; err != nil {
		return backoffice.Page{}, fmt.Errorf("get phone change id=%s: %w", request.ID, err)
	}
	page := backoffice.Page{
		Title:    change.Customer.LegalName,
		Subtitle: request.Translate("backoffice.phone_change.review_subtitle"),
		Status:   request.NewBadgeCell(statusLabelPrefix+string(change.Status), statusTones[change.Status]),
		BackPath: listPath,
	}
	if change.Status == api.PhoneChangeStatusPending {
		warnings, err := listWarnings(request, change)
		if err != nil {
			return backoffice.Page{}, err
		}
		page.Blocks, page.SideBlocks = warnings, decisionForms
	}
	page.Blocks = append(page.Blocks, buildChangeDetails(request, change), buildCustomerDetails(request, *change.Customer))
	return page, nil
}

// listWarnings returns the signs of an account takeover: a block, and a number that others also use.
func listWarnings(request *backoffice.Request, change profile.PhoneChange) ([]backoffice.Block, error) {
	var warnings []backoffice.Block
	if change.Customer.Status == api.CustomerStatusBlocked {
		warnings = append(warnings, backoffice.Notice{Tone: backoffice.ToneNegative, Text: request.Translate("backoffice.phone_change.blocked")})
	}
	var duplicateNames []string
	err := request.DB.Model(&customer.Customer{}).Where("phone = ? AND status IN ('active', 'blocked')", change.NewPhone).
		Order("id").Limit(maxDuplicateCount).Pluck("legal_name", &duplicateNames).Error
	if err != nil {
		return nil, fmt.Errorf("list customers with the number of phone change id=%s: %w", change.ID, err)
	}
	for _, name := range duplicateNames {
		text := request.Translate("backoffice.phone_change.duplicate", locale.NewTextParam("name", name))
		warnings = append(warnings, backoffice.Notice{Tone: backoffice.ToneWarning, Text: text})
	}
	return warnings, nil
}

func buildChangeDetails(request *backoffice.Request, change profile.PhoneChange) backoffice.Details {
	items := []backoffice.Item{
		{LabelID: "backoffice.phone_change.new_phone", Value: newPhoneCell(change.NewPhone)},
		{LabelID: "backoffice.phone_change.old_phone", Value: newPhoneCell(change.OldPhone)},
		{LabelID: "backoffice.phone_change.requested_at", Value: request.NewTimeCell(change.CreatedAt)},
	}
	if change.ClosedAt != nil {
		items = append(items, backoffice.Item{LabelID: "backoffice.phone_change.closed_at", Value: request.NewTimeCell(*change.ClosedAt)})
	}
	if change.RejectionReason != "" {
		items = append(items, backoffice.Item{LabelID: "backoffice.reason", Value: backoffice.NewTextCell(change.RejectionReason)})
	}
	return backoffice.Details{TitleID: "backoffice.phone_change.request", Items: items}
}

func buildCustomerDetails(request *backoffice.Request, holder customer.Customer) backoffice.Details {
	return backoffice.Details{TitleID: "backoffice.customer", Items: []backoffice.Item{
		{LabelID: "backoffice.name", Value: backoffice.Cell{Text: holder.LegalName, Path: "/customers/" + holder.ID.String()}},
		{LabelID: "backoffice.tax_id", Value: backoffice.NewTextCell(taxid.Format(holder.TaxID))},
		{LabelID: "backoffice.phone_change.birth_date", Value: request.NewDateCell(holder.BirthDate)},
	}}
}

func (p Pages) approveChange(request *backoffice.Request) (backoffice.Result, error) {
	if !request.Form.HasValue("hasCalled") {
		request.Form.RejectField("hasCalled", "backoffice.phone_change.call_required")
		return backoffice.Result{}, request.Form.Err()
	}
	return backoffice.Result{RedirectPath: listPath}, p.Profiles.ApprovePhoneChange(request.DB, request.ID)
}

func (p Pages) rejectChange(request *backoffice.Request) (backoffice.Result, error) {
	reason := request.Form.GetText("reason", maxReasonLength)
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{RedirectPath: listPath}, p.Profiles.RejectPhoneChange(request.DB, request.ID, reason)
}
