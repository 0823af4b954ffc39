package consortiumpages

import (
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/consortium"
	"porteira/server/internal/database"
)

// selectLateRefunds selects the closed quotas whose refund the common fund could not pay on its date.
func selectLateRefunds(db *gorm.DB, now time.Time) *gorm.DB {
	return db.Model(&consortium.Quota{}).Where("refund_date < ? AND NOT is_refund_paid", calendar.GetDate(now))
}

func buildRefundListPage(request *backoffice.Request) (backoffice.Page, error) {
	quotas, err := database.FindPage[consortium.Quota](selectLateRefunds(request.DB, request.Now).Preload("Group").Preload("Customer"), request.GetCursor())
	table := backoffice.Table{NextCursor: quotas.NextCursor, ColumnIDs: []string{"backoffice.customer", "backoffice.groups.quota", "backoffice.date", "backoffice.amount"}}
	for _, quota := range quotas.Rows {
		table.AddRow(newCustomerCell(quota.Customer), newQuotaCell(request, quota), request.NewDateCell(quota.RefundDate), request.NewAmountCell(quota.RefundCents))
	}
	return backoffice.Page{
		Title:    request.Translate("backoffice.quota_refunds.title"),
		Subtitle: request.Translate("backoffice.quota_refunds.subtitle"),
		BackPath: groupsPath,
		Blocks:   []backoffice.Block{table},
	}, err
}
