package customerpages

import (
	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/customer"
	"porteira/server/internal/locale"
	"porteira/server/internal/phone"
	"porteira/server/internal/taxid"
)

var statusTones = map[api.CustomerStatus]backoffice.Tone{
	api.CustomerStatusPendingReview: backoffice.ToneAccent,
	api.CustomerStatusActive:        backoffice.TonePositive,
	api.CustomerStatusRejected:      backoffice.ToneNeutral,
	api.CustomerStatusBlocked:       backoffice.ToneNegative,
}

// newCustomerPage returns a page with the customer's heading, and the reason for a rejection or block.
func newCustomerPage(request *backoffice.Request, subject customer.Customer, backPath string) backoffice.Page {
	page := backoffice.Page{
		Title:    subject.LegalName,
		Subtitle: request.Translate("backoffice.customers.kind." + string(subject.Kind)),
		Status:   newStatusCell(request, subject),
		BackPath: backPath,
	}
	if subject.StatusReason != "" {
		reason := request.Translate("backoffice.customers.status_reason", locale.NewTextParam("reason", subject.StatusReason))
		page.Blocks = append(page.Blocks, backoffice.Notice{Tone: backoffice.ToneWarning, Text: reason})
	}
	return page
}

func newStatusCell(request *backoffice.Request, subject customer.Customer) backoffice.Cell {
	return request.NewBadgeCell("backoffice.customers.status."+string(subject.Status), statusTones[subject.Status])
}

func newNameCell(subject customer.Customer, path string) backoffice.Cell {
	return backoffice.Cell{Text: subject.LegalName, Note: taxid.Format(subject.TaxID), Path: path}
}

func newPhoneCell(number string) backoffice.Cell {
	return backoffice.NewTextCell(phone.Format(number))
}

func newActivityCell(request *backoffice.Request, subject customer.Customer) backoffice.Cell {
	return backoffice.NewTextCell(request.Translate("backoffice.customers.activity." + string(subject.Activity)))
}

func getCustomerPath(subject customer.Customer) string {
	return "/customers/" + subject.ID.String()
}

func getApplicationPath(subject customer.Customer) string {
	return "/applications/" + subject.ID.String()
}

func buildPersonalDetails(request *backoffice.Request, subject customer.Customer) backoffice.Details {
	return backoffice.Details{TitleID: "backoffice.customers.details", Items: []backoffice.Item{
		{LabelID: "backoffice.tax_id", Value: backoffice.NewTextCell(taxid.Format(subject.TaxID))},
		{LabelID: "backoffice.customers.date." + string(subject.Kind), Value: request.NewDateCell(subject.BirthDate)},
		{LabelID: "backoffice.phone", Value: newPhoneCell(subject.Phone)},
		{LabelID: "backoffice.customers.main_activity", Value: newActivityCell(request, subject)},
		{LabelID: "backoffice.customers.submitted_at", Value: request.NewTimeCell(subject.SubmittedAt)},
	}}
}

func buildCustomerTable(request *backoffice.Request, titleID string, customers []customer.Customer) backoffice.Table {
	table := backoffice.Table{
		TitleID:   titleID,
		ColumnIDs: []string{"backoffice.name", "backoffice.phone", "backoffice.customers.submitted_at", "backoffice.status"},
	}
	for _, row := range customers {
		table.AddRow(newNameCell(row, getCustomerPath(row)), newPhoneCell(row.Phone), request.NewTimeCell(row.SubmittedAt), newStatusCell(request, row))
	}
	return table
}

// newReasonForm returns a form whose texts are the entries "backoffice.<action>.submit" and ".hint".
func newReasonForm(action string) backoffice.Form {
	return backoffice.Form{
		Action:        action,
		SubmitID:      "backoffice." + action + ".submit",
		IsDestructive: true,
		Fields: []backoffice.Field{
			{Name: "reason", LabelID: "backoffice.reason", HintID: "backoffice." + action + ".hint", Type: backoffice.FieldTypeTextArea},
		},
	}
}

func readReason(request *backoffice.Request) (string, error) {
	reason := request.Form.GetText("reason", maxReasonLength)
	return reason, request.Form.Err()
}

// requireChecks refuses an approval until the operator has confirmed the document and the call.
func requireChecks(request *backoffice.Request) error {
	for _, name := range []string{"documentChecked", "phoneChecked"} {
		if !request.Form.HasValue(name) {
			request.Form.RejectField(name, "field.application.check_required")
		}
	}
	return request.Form.Err()
}

func newQueuePage(request *backoffice.Request, titleID string, table backoffice.Table) backoffice.Page {
	return backoffice.Page{
		Title:    request.Translate(titleID),
		Subtitle: request.Translate("backoffice.customers.queue_order", locale.NewIntegerParam("limit", maxQueueRowCount)),
		Blocks:   []backoffice.Block{table},
	}
}
