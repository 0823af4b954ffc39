package hedgepages

import (
	"slices"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/database"
	"porteira/server/internal/hedge"
)

var filterStatuses = []api.HedgeStatus{
	api.HedgeStatusRequested, api.HedgeStatusQuoted, api.HedgeStatusAccepted, api.HedgeStatusSettled, api.HedgeStatusCancelled,
}

func buildRequestListPage(request *backoffice.Request) (backoffice.Page, error) {
	status := api.HedgeStatus(request.Query.Get("status"))
	if !slices.Contains(filterStatuses, status) {
		status = api.HedgeStatusRequested
	}
	page, err := findRequestPage(request, status)
	if err != nil {
		return backoffice.Page{}, err
	}
	customerCells, err := loadCustomerCells(request.DB, page.Rows...)
	if err != nil {
		return backoffice.Page{}, err
	}

	table := backoffice.Table{
		Filters:    listStatusFilters(status),
		ColumnIDs:  []string{"backoffice.hedges.request", "backoffice.customer", "backoffice.hedges.maturity", "backoffice.hedges.requested_at", "backoffice.status"},
		NextCursor: page.NextCursor,
		IsLive:     true,
	}
	for _, row := range page.Rows {
		table.AddRow(newTermsCell(request, row.Terms, getRequestPath(row)), customerCells[row.CustomerID],
			request.NewDateCell(row.Maturity), request.NewTimeCell(row.RequestedAt), newStatusCell(request, row))
	}
	return backoffice.Page{
		Title:    request.Translate("backoffice.hedges.title"),
		Subtitle: request.Translate("backoffice.hedges.subtitle"),
		Blocks:   []backoffice.Block{table},
	}, nil
}

func findRequestPage(request *backoffice.Request, status api.HedgeStatus) (database.Page[hedge.Request], error) {
	if status == api.HedgeStatusRequested {
		queue, err := hedge.ListWaitingForQuote(request.DB)
		return database.Page[hedge.Request]{Rows: queue}, err
	}
	return hedge.FindPageByStatus(request.DB, status, request.GetCursor())
}

func listStatusFilters(selectedStatus api.HedgeStatus) []backoffice.Link {
	filters := make([]backoffice.Link, len(filterStatuses))
	for index, status := range filterStatuses {
		filters[index] = backoffice.Link{
			LabelID:    "backoffice.hedges.status." + string(status),
			Path:       requestsPath + "?status=" + string(status),
			IsSelected: status == selectedStatus,
		}
	}
	return filters
}
