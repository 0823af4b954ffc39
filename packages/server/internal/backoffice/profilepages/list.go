package profilepages

import (
	"fmt"
	"slices"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/database"
	"porteira/server/internal/phone"
	"porteira/server/internal/profile"
	"porteira/server/internal/taxid"
)

const statusLabelPrefix = "backoffice.phone_change.status."

var (
	statuses = []api.PhoneChangeStatus{
		api.PhoneChangeStatusPending, api.PhoneChangeStatusApproved, api.PhoneChangeStatusRejected, api.PhoneChangeStatusCancelled,
	}
	statusTones = map[api.PhoneChangeStatus]backoffice.Tone{
		api.PhoneChangeStatusPending:   backoffice.ToneWarning,
		api.PhoneChangeStatusApproved:  backoffice.TonePositive,
		api.PhoneChangeStatusRejected:  backoffice.ToneNegative,
		api.PhoneChangeStatusCancelled: backoffice.ToneNeutral,
	}
)

func buildListPage(request *backoffice.Request) (backoffice.Page, error) {
	selectedStatus := api.PhoneChangeStatus(request.Query.Get("status"))
	if !slices.Contains(statuses, selectedStatus) {
		selectedStatus = api.PhoneChangeStatusPending
	}
	changes, err := database.FindPage[profile.PhoneChange](request.DB.Preload("Customer").Where("status = ?", selectedStatus), request.GetCursor())
	if err != nil {
		return backoffice.Page{}, fmt.Errorf("list phone changes status=%s: %w", selectedStatus, err)
	}
	table := backoffice.Table{
		Filters:    listStatusFilters(selectedStatus),
		ColumnIDs:  []string{"backoffice.customer", "backoffice.phone_change.old_phone", "backoffice.phone_change.new_phone", "backoffice.phone_change.requested_at"},
		EmptyID:    "backoffice.phone_change.empty",
		NextCursor: changes.NextCursor,
	}
	for _, change := range changes.Rows {
		table.AddRow(
			backoffice.Cell{Text: change.Customer.LegalName, Note: taxid.Format(change.Customer.TaxID), Path: listPath + "/" + change.ID.String()},
			newPhoneCell(change.OldPhone),
			newPhoneCell(change.NewPhone),
			request.NewTimeCell(change.CreatedAt),
		)
	}
	return backoffice.Page{
		Title:    request.Translate(titleID),
		Subtitle: request.Translate("backoffice.phone_change.subtitle"),
		Blocks:   []backoffice.Block{table},
	}, nil
}

func listStatusFilters(selectedStatus api.PhoneChangeStatus) []backoffice.Link {
	filters := make([]backoffice.Link, len(statuses))
	for index, status := range statuses {
		filters[index] = backoffice.Link{
			LabelID:    statusLabelPrefix + string(status),
			Path:       listPath + "?status=" + string(status),
			IsSelected: status == selectedStatus,
		}
	}
	return filters
}

func newPhoneCell(number string) backoffice.Cell {
	return backoffice.NewTextCell(phone.Format(number))
}
