package insurancepages

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/insurance"
)

// listedStatuses are the tabs of the list. A draft is private to the customer.
var listedStatuses = []api.InsuranceStatus{
	api.InsuranceStatusSubmitted, api.InsuranceStatusAccepted, api.InsuranceStatusQuoted, api.InsuranceStatusIssued, api.InsuranceStatusDeclined,
}

var statusTones = map[api.InsuranceStatus]backoffice.Tone{
	api.InsuranceStatusSubmitted: backoffice.ToneWarning,
	api.InsuranceStatusAccepted:  backoffice.ToneWarning,
	api.InsuranceStatusQuoted:    backoffice.ToneAccent,
	api.InsuranceStatusIssued:    backoffice.TonePositive,
	api.InsuranceStatusDeclined:  backoffice.ToneNegative,
}

func getProposalListPath(status api.InsuranceStatus) string {
	return proposalsPath + "?status=" + string(status)
}

func getProposalPath(proposalID uuid.UUID) string {
	return proposalsPath + "/" + proposalID.String()
}

func isWaitingForAdvisor(status api.InsuranceStatus) bool {
	return status == api.InsuranceStatusSubmitted || status == api.InsuranceStatusAccepted
}

func buildProposalListPage(request *backoffice.Request) (backoffice.Page, error) {
	selectedStatus := cmp.Or(api.InsuranceStatus(request.Query.Get("status")), api.InsuranceStatusSubmitted)
	if !slices.Contains(listedStatuses, selectedStatus) {
		return backoffice.Page{}, apierror.ErrNotFound
	}
	page, err := findProposals(request, selectedStatus)
	if err != nil {
		return backoffice.Page{}, fmt.Errorf("list insurance proposals status=%s: %w", selectedStatus, err)
	}

	timeColumnID, newTimeCell := "backoffice.date", request.NewTimeCell
	if isWaitingForAdvisor(selectedStatus) {
		timeColumnID, newTimeCell = "backoffice.waiting", request.NewWaitCell
	}
	table := backoffice.Table{
		ColumnIDs:  []string{"backoffice.customer", "backoffice.insurance.subject", "backoffice.status", timeColumnID},
		EmptyID:    "backoffice.insurance.empty",
		NextCursor: page.NextCursor,
		IsLive:     isWaitingForAdvisor(selectedStatus),
	}
	for _, status := range listedStatuses {
		table.Filters = append(table.Filters, backoffice.Link{
			LabelID: "backoffice.insurance.filter." + string(status), Path: getProposalListPath(status), IsSelected: status == selectedStatus,
		})
	}
	for _, proposal := range page.Rows {
		table.AddRow(
			backoffice.Cell{Text: proposal.Customer.LegalName, Note: getTypeName(request, proposal), Path: getProposalPath(proposal.ID)},
			newSubjectCell(request, proposal),
			newStatusCell(request, proposal),
			newTimeCell(proposal.UpdatedAt),
		)
	}
	return backoffice.Page{
		Title:    request.Translate("backoffice.insurance.title"),
		Subtitle: request.Translate("backoffice.insurance.subtitle"),
		Blocks:   []backoffice.Block{table},
	}, nil
}

// findProposals returns waiting work oldest first, and any other status newest first, by page.
func findProposals(request *backoffice.Request, status api.InsuranceStatus) (page database.Page[insurance.Proposal], err error) {
	query := request.DB.Preload("Customer").Preload("Quote").Where("status = ?", status)
	if !isWaitingForAdvisor(status) {
		return database.FindPage[insurance.Proposal](query, request.GetCursor())
	}
	err = query.Order("updated_at, id").Limit(maxQueueRowCount).Find(&page.Rows).Error
	return page, err
}

func getTypeName(request *backoffice.Request, proposal insurance.Proposal) string {
	return request.Translate("insurance.type." + string(proposal.Type))
}

func newSubjectCell(request *backoffice.Request, proposal insurance.Proposal) backoffice.Cell {
	return backoffice.Cell{Text: proposal.GetTitle(request.Context), Note: proposal.GetSubtitle(request.Context)}
}

func newStatusCell(request *backoffice.Request, proposal insurance.Proposal) backoffice.Cell {
	return request.NewBadgeCell(proposal.GetStatusLabelID(calendar.GetDate(request.Now)), statusTones[proposal.Status])
}
