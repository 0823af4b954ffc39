package customerpages

import (
	"fmt"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/customer"
	"porteira/server/internal/ledger"
	"porteira/server/internal/staff"
)

func listLatestRows[Row any](query *gorm.DB) ([]Row, error) {
	var rows []Row
	if err := query.Order("created_at DESC, id DESC").Limit(maxHistoryRowCount).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list latest rows type=%T: %w", rows, err)
	}
	return rows, nil
}

func buildTransactionTable(request *backoffice.Request, account ledger.Account) (backoffice.Table, error) {
	transactions, err := listLatestRows[ledger.Transaction](request.DB.Where("account_id = ?", account.ID))
	table := backoffice.Table{
		TitleID:   "backoffice.customers.transactions",
		ColumnIDs: []string{"backoffice.date", "backoffice.description", "backoffice.amount"},
	}
	for _, transaction := range transactions {
		response := transaction.ToResponse(request.Context)
		amount := request.NewAmountCell(response.AmountCents)
		if response.Status != api.TransactionStatusCompleted {
			amount.Note = request.Translate("backoffice.customers.transaction_status." + string(response.Status))
		}
		table.AddRow(request.NewTimeCell(response.CreatedAt), backoffice.Cell{Text: response.Counterparty, Note: response.Description}, amount)
	}
	return table, err
}

func buildRecoveryHistoryTable(request *backoffice.Request, holder customer.Customer) (backoffice.Table, error) {
	recoveries, err := listLatestRows[customer.Recovery](request.DB.Where("customer_id = ?", holder.ID))
	table := backoffice.Table{
		TitleID:   "backoffice.recoveries.history",
		ColumnIDs: []string{"backoffice.date", "backoffice.recoveries.device", "backoffice.status"},
	}
	for _, recovery := range recoveries {
		date := backoffice.Cell{Text: request.Language.FormatTime(recovery.CreatedAt), Path: getRecoveryPath(recovery)}
		table.AddRow(date, backoffice.NewTextCell(recovery.DeviceName), newRecoveryStatusCell(request, recovery))
	}
	return table, err
}

// buildDecisionTable reads approvals, rejections, blocks and unblocks from the audit log.
func buildDecisionTable(request *backoffice.Request, subject customer.Customer) (backoffice.Table, error) {
	paths := []string{getApplicationPath(subject), getCustomerPath(subject)}
	events, err := listLatestRows[staff.AuditEvent](request.DB.Preload("Member").Where("path IN ?", paths))
	table := backoffice.Table{
		TitleID:   "backoffice.customers.decisions",
		ColumnIDs: []string{"backoffice.date", "backoffice.customers.decision"},
	}
	for _, event := range events {
		table.AddRow(
			backoffice.Cell{Text: request.Language.FormatTime(event.CreatedAt), Note: event.Member.Name},
			backoffice.Cell{Text: request.Translate("backoffice.audit." + event.Action), Note: event.Fields["reason"]},
		)
	}
	return table, err
}
