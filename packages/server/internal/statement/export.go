package statement

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
)

const exportBatchSize = 1000

// export is a validated request for a statement file. Its rows are read while the file is written.
type export struct {
	db                  *gorm.DB
	accountID           uuid.UUID
	accountNumber       string
	period              Period
	openingBalanceCents int64
	createdAt           time.Time
}

func (s *Service) prepareExport(ctx context.Context, accountID uuid.UUID, from, to calendar.Date) (export, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	period, err := ResolvePeriod(from, to, calendar.GetDate(now), maxExportDayCount)
	if err != nil {
		return export{}, err
	}
	prepared := export{db: db, accountID: accountID, period: period, createdAt: now}
	// One statement, so that the balance and the sum see the same payments.
	err = db.Raw(`
		SELECT number, balance_cents - (
			SELECT coalesce(sum(amount_cents), 0)::bigint FROM transactions WHERE account_id = accounts.id AND created_at >= ?
		) FROM accounts WHERE id = ?`, period.Start, accountID).Row().Scan(&prepared.accountNumber, &prepared.openingBalanceCents)
	if err != nil {
		return export{}, fmt.Errorf("read opening balance accountID=%s: %w", accountID, err)
	}
	return prepared, nil
}

// visitTransactions calls visit for each transaction, oldest first. It reads in batches, so a slow
// download holds one batch in memory and no database connection.
func (e export) visitTransactions(visit func(ledger.Transaction) error) error {
	cursor := database.Cursor{CreatedAt: e.period.Start}
	for {
		var batch []ledger.Transaction
		err := e.db.Omit("details").
			Where("account_id = ? AND (created_at, id) > (?, ?) AND created_at < ?", e.accountID, cursor.CreatedAt, cursor.ID, e.period.End).
			Order("created_at, id").Limit(exportBatchSize).Find(&batch).Error
		if err != nil {
			return fmt.Errorf("read export batch accountID=%s: %w", e.accountID, err)
		}
		for _, transaction := range batch {
			if err := visit(transaction); err != nil {
				return err
			}
		}
		if len(batch) < exportBatchSize {
			return nil
		}
		cursor = batch[exportBatchSize-1].GetCursor()
	}
}

func (e export) getFileName(extension string) string {
	return fmt.Sprintf("porteira_%s_%s.%s", calendar.GetDate(e.period.Start), calendar.GetDate(e.period.End).AddDays(-1), extension)
}
