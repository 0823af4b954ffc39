package customerpages

import (
	"fmt"
	"slices"
	"time"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/customer"
	"porteira/server/internal/database"
)

func buildApplicationListPage(request *backoffice.Request) (backoffice.Page, error) {
	var applicants []customer.Customer
	if err := customer.FilterPendingApplicants(request.DB).Order("submitted_at").Limit(maxQueueRowCount).Find(&applicants).Error; err != nil {
		return backoffice.Page{}, fmt.Errorf("list pending applicants: %w", err)
	}
	table := backoffice.Table{
		ColumnIDs: []string{"backoffice.name", "backoffice.phone", "backoffice.customers.main_activity", "backoffice.waiting"},
		EmptyID:   "backoffice.applications.empty",
		IsLive:    true,
	}
	for _, applicant := range applicants {
		table.AddRow(newNameCell(applicant, getApplicationPath(applicant)), newPhoneCell(applicant.Phone),
			newActivityCell(request, applicant), request.NewWaitCell(applicant.SubmittedAt))
	}
	return newQueuePage(request, "backoffice.applications.title", table), nil
}

func buildApplicationPage(request *backoffice.Request) (backoffice.Page, error) {
	applicant, err := customer.GetCustomer(request.DB, request.ID)
	if err != nil {
		return backoffice.Page{}, err
	}
	duplicateBlocks, err := buildDuplicateBlocks(request, applicant)
	if err != nil {
		return backoffice.Page{}, err
	}
	page := newCustomerPage(request, applicant, "/applications")
	page.Links = []backoffice.Link{{LabelID: "backoffice.customers.open", Path: getCustomerPath(applicant)}}
	page.Blocks = append(page.Blocks, duplicateBlocks...)
	page.Blocks = append(page.Blocks, buildDocumentImages(applicant))
	page.SideBlocks = []backoffice.Block{buildPersonalDetails(request, applicant)}
	if applicant.Status == api.CustomerStatusPendingReview {
		page.SideBlocks = append(page.SideBlocks, buildApplicationForms(applicant)...)
	}
	return page, nil
}

// buildDuplicateBlocks lists the others who have the applicant's tax ID or phone, account holders first.
func buildDuplicateBlocks(request *backoffice.Request, applicant customer.Customer) ([]backoffice.Block, error) {
	var duplicates []customer.Customer
	err := request.DB.Where("(tax_id = ? OR phone = ?) AND id <> ?", applicant.TaxID, applicant.Phone, applicant.ID).
		Order("status IN ('active', 'blocked') DESC, submitted_at DESC").Limit(database.PageSize).Find(&duplicates).Error
	if err != nil {
		return nil, fmt.Errorf("list duplicates customerID=%s: %w", applicant.ID, err)
	}
	var blocks []backoffice.Block
	if slices.ContainsFunc(duplicates, func(other customer.Customer) bool { return other.HasAccount() && other.TaxID == applicant.TaxID }) {
		blocks = append(blocks, backoffice.Notice{Tone: backoffice.ToneNegative, Text: request.Translate("backoffice.applications.has_account")})
	}
	if len(duplicates) > 0 {
		blocks = append(blocks, buildCustomerTable(request, "backoffice.applications.duplicates", duplicates))
	}
	return blocks, nil
}

func buildApplicationForms(applicant customer.Customer) []backoffice.Block {
	submission := backoffice.Field{Name: "submittedAt", Type: backoffice.FieldTypeHidden, Value: formatSubmissionTime(applicant)}
	approval := backoffice.Form{
		Action: "application.approve", TitleID: "backoffice.customers.decision", SubmitID: "backoffice.application.approve.submit",
		Fields: []backoffice.Field{
			submission,
			{Name: "documentChecked", LabelID: "backoffice.applications.document_checked", Type: backoffice.FieldTypeCheckbox},
			{Name: "phoneChecked", LabelID: "backoffice.applications.phone_checked", Type: backoffice.FieldTypeCheckbox},
		},
	}
	rejection := newReasonForm("application.reject")
	rejection.Fields = append(rejection.Fields, submission)
	return []backoffice.Block{approval, rejection}
}

func approveApplication(request *backoffice.Request) (backoffice.Result, error) {
	if err := requireChecks(request); err != nil {
		return backoffice.Result{}, err
	}
	if err := lockReviewedSubmission(request); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{RedirectPath: "/applications"}, customer.ApproveApplication(request.DB, request.ID)
}

func rejectApplication(request *backoffice.Request) (backoffice.Result, error) {
	reason, err := readReason(request)
	if err != nil {
		return backoffice.Result{}, err
	}
	if err := lockReviewedSubmission(request); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{RedirectPath: "/applications"}, customer.RejectApplication(request.DB, request.ID, reason)
}

// lockReviewedSubmission refuses a decision made on a page that a resubmission has outdated.
func lockReviewedSubmission(request *backoffice.Request) error {
	applicant, err := customer.GetCustomer(database.LockRows(request.DB), request.ID)
	if err == nil && request.Form.GetRawText("submittedAt") != formatSubmissionTime(applicant) {
		return customer.ErrStatusChanged
	}
	return err
}

func formatSubmissionTime(applicant customer.Customer) string {
	return applicant.SubmittedAt.Format(time.RFC3339Nano)
}
