package cashbook

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/ledger"
	"porteira/server/internal/statement"
)

const (
	maxGroupCount   = 50
	insertBatchSize = 1000
)

// counterpartyGroup is the unclassified transactions of one counterparty and direction.
type counterpartyGroup struct {
	Latest          ledger.Transaction `gorm:"embedded"`
	EntryCount      int
	TotalCents      int64
	TotalEntryCount int
}

func selectUnclassified(db *gorm.DB, accountID uuid.UUID, period statement.Period) *gorm.DB {
	return selectEntries(db, accountID, period).Where("category = ?", api.CashBookCategoryUnclassified)
}

func findCounterpartyGroups(db *gorm.DB, accountID uuid.UUID, period statement.Period) ([]counterpartyGroup, error) {
	totals := selectUnclassified(db, accountID, period).
		Select(`(array_agg(id ORDER BY created_at DESC, id DESC))[1] AS id, count(*) AS entry_count,
			sum(amount_cents)::bigint AS total_cents, (sum(count(*)) OVER ())::bigint AS total_entry_count`).
		Group("counterparty_key").Order("abs(sum(amount_cents)) DESC, counterparty_key").Limit(maxGroupCount)
	var groups []counterpartyGroup
	err := db.Raw("SELECT * FROM (?) AS totals JOIN transactions USING (id) ORDER BY abs(total_cents) DESC, id", totals).Find(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("group unclassified entries accountID=%s: %w", accountID, err)
	}
	return groups, nil
}

func (s *Service) getUnclassifiedOverview(ctx context.Context, accountID uuid.UUID, from, to calendar.Date) (api.UnclassifiedOverview, error) {
	db := s.DB.WithContext(ctx)
	period, err := resolvePeriod(db, from, to)
	if err != nil {
		return api.UnclassifiedOverview{}, err
	}
	groups, err := findCounterpartyGroups(db, accountID, period)
	if err != nil {
		return api.UnclassifiedOverview{}, err
	}
	latestIDs := make([]uuid.UUID, len(groups))
	for index, group := range groups {
		latestIDs[index] = group.Latest.ID
	}
	suggestions, err := findSuggestions(db, latestIDs)
	if err != nil {
		return api.UnclassifiedOverview{}, err
	}

	overview := api.UnclassifiedOverview{Counterparties: make([]api.UnclassifiedCounterparty, len(groups))}
	for index, group := range groups {
		overview.EntryCount = group.TotalEntryCount
		overview.Counterparties[index] = api.UnclassifiedCounterparty{
			TransactionID: group.Latest.ID,
			Name:          group.Latest.Counterparty.Name,
			Description:   group.Latest.GetDescription(ctx),
			EntryCount:    group.EntryCount,
			AmountCents:   group.TotalCents,
			Suggestion:    suggestions[group.Latest.ID],
		}
	}
	overview.Properties, err = listProperties(db, accountID)
	return overview, err
}

// classifyCounterparty returns the number of transactions that it annotated. The request identifies
// the counterparty by a transaction, because the counterparty key can hold a masked CPF.
func classifyCounterparty(tx *gorm.DB, accountID uuid.UUID, request api.CounterpartyClassificationRequest) (int64, error) {
	period, err := resolvePeriod(tx, request.From, request.To)
	if err != nil {
		return 0, err
	}
	subject, err := getEntry(tx, accountID, request.TransactionID)
	if err != nil {
		return 0, err
	}
	propertyID, err := lockOptionalProperty(tx, accountID, request.PropertyID)
	if err != nil {
		return 0, err
	}
	// INSERT ... SELECT would join the table that it fills, which PostgreSQL can plan in quadratic time.
	var annotations []annotation
	err = selectUnclassified(tx, accountID, period).Where("counterparty_key = ?", subject.CounterpartyKey).
		Select("id AS transaction_id, account_id, counterparty_key").Order("id").Find(&annotations).Error
	if err != nil {
		return 0, fmt.Errorf("list unclassified entries transactionID=%s: %w", subject.ID, err)
	}
	for index := range annotations {
		annotations[index].Category, annotations[index].PropertyID = request.Category, propertyID
	}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(annotations, insertBatchSize)
	if result.Error != nil {
		return 0, fmt.Errorf("classify counterparty transactionID=%s: %w", subject.ID, result.Error)
	}
	return result.RowsAffected, nil
}
