// Package cashbook classifies an account's transactions by category and rural property, totals the
// farm's result, and exports it for the accountant. It never changes the ledger.
package cashbook

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/core"
	"porteira/server/internal/ledger"
	"porteira/server/internal/statement"
	"porteira/server/internal/taxid"
)

const maxDayCount = 366

// farmCategories count in the farm's result: their credits as revenue, their debits as costs.
var farmCategories = []api.CashBookCategory{
	api.CashBookCategoryCattleSale, api.CashBookCategoryGrainSale, api.CashBookCategoryFeed,
	api.CashBookCategorySeedFertilizer, api.CashBookCategoryVeterinary, api.CashBookCategoryFuel,
	api.CashBookCategoryLabour, api.CashBookCategoryMachinery, api.CashBookCategoryLease,
	api.CashBookCategoryTaxes, api.CashBookCategoryOther,
}

func isFarmCategory(category api.CashBookCategory) bool {
	return slices.Contains(farmCategories, category)
}

// Service reads and writes cash books.
type Service struct {
	core.Services
}

// entry is a row of the view cash_book_entries: a transaction with its annotation, if it has one.
type entry struct {
	ledger.Transaction
	Category        api.CashBookCategory
	CounterpartyKey string
	PropertyID      uuid.UUID
	DocumentType    api.AnnotationDocumentType
	DocumentNumber  string
	AddedTaxID      string
}

// TableName implements schema.Tabler.
func (entry) TableName() string { return "cash_book_entries" }

// getVisibleTaxID returns the counterparty's tax ID, or "" when the customer sees it masked.
func (e entry) getVisibleTaxID() string {
	if taxid.IsCPF(e.Counterparty.TaxID) && !e.IsCounterpartyTaxIDTyped {
		return ""
	}
	return e.Counterparty.TaxID
}

func resolvePeriod(db *gorm.DB, from, to calendar.Date) (statement.Period, error) {
	return statement.ResolvePeriod(from, to, calendar.GetDate(db.NowFunc()), maxDayCount)
}

// selectEntries filters by created_at, as the statement does, so that their totals agree.
func selectEntries(db *gorm.DB, accountID uuid.UUID, period statement.Period) *gorm.DB {
	return db.Model(&entry{}).Where("account_id = ? AND created_at >= ? AND created_at < ?", accountID, period.Start, period.End)
}
