package staffpages

import (
	"maps"
	"slices"
	"strings"

	"gorm.io/gorm"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/database"
	"porteira/server/internal/staff"
)

func buildAuditLogPage(request *backoffice.Request) (backoffice.Page, error) {
	table, err := buildAuditTable(request, request.DB)
	return backoffice.Page{
		Title:    request.Translate("backoffice.audit_log.title"),
		Subtitle: request.Translate("backoffice.audit_log.subtitle"),
		Blocks:   []backoffice.Block{table},
	}, err
}

func buildAuditTable(request *backoffice.Request, query *gorm.DB) (backoffice.Table, error) {
	page, err := database.FindPage[staff.AuditEvent](query.Preload("Member"), request.GetCursor())
	if err != nil {
		return backoffice.Table{}, err
	}
	table := backoffice.Table{
		ColumnIDs:  []string{"backoffice.date", "backoffice.audit_log.action", "backoffice.audit_log.fields"},
		NextCursor: page.NextCursor,
	}
	for _, event := range page.Rows {
		table.AddRow(
			backoffice.Cell{Text: request.Language.FormatTime(event.CreatedAt), Note: event.Member.Name},
			backoffice.Cell{Text: request.Translate("backoffice.audit." + event.Action), Note: event.Path},
			backoffice.NewTextCell(formatFields(event.Fields)),
		)
	}
	return table, nil
}

func formatFields(fields map[string]string) string {
	var pairs []string
	for _, name := range slices.Sorted(maps.Keys(fields)) {
		pairs = append(pairs, name+": "+fields[name])
	}
	return strings.Join(pairs, " · ")
}
