package cashbook

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
)

// subtotal sums the entries of one month, category and property.
type subtotal struct {
	MonthStart calendar.Date
	Category   api.CashBookCategory
	PropertyID uuid.UUID
	EntryCount int
	InCount    int
	InCents    int64
	OutCents   int64
}

func (s *Service) getCashBook(ctx context.Context, accountID uuid.UUID, from, to calendar.Date) (api.CashBook, error) {
	db := s.DB.WithContext(ctx)
	period, err := resolvePeriod(db, from, to)
	if err != nil {
		return api.CashBook{}, err
	}
	var subtotals []subtotal
	err = selectEntries(db, accountID, period).
		Select(`date_trunc('month', created_at AT TIME ZONE ?)::date AS month_start, category, property_id,
			count(*) AS entry_count, count(*) FILTER (WHERE amount_cents > 0) AS in_count,
			sum(greatest(amount_cents, 0))::bigint AS in_cents, sum(greatest(-amount_cents, 0))::bigint AS out_cents`, calendar.Location.String()).
		Group("month_start, category, property_id").Find(&subtotals).Error
	if err != nil {
		return api.CashBook{}, fmt.Errorf("sum cash book accountID=%s: %w", accountID, err)
	}
	properties, err := findProperties(db, accountID)
	if err != nil {
		return api.CashBook{}, err
	}

	book := api.CashBook{
		Totals:     sumFarmResult(subtotals, func(subtotal) bool { return true }),
		Months:     sumByMonth(subtotals, calendar.GetDate(period.Start), calendar.GetDate(period.End)),
		Properties: sumByProperty(subtotals, properties),
	}
	book.Categories, book.Unclassified = sumByCategory(subtotals)
	return book, nil
}

func sumFarmResult(subtotals []subtotal, isSelected func(subtotal) bool) api.FarmResult {
	var result api.FarmResult
	for _, row := range subtotals {
		if isSelected(row) && isFarmCategory(row.Category) {
			result.RevenueCents += row.InCents
			result.CostCents += row.OutCents
		}
	}
	result.ResultCents = result.RevenueCents - result.CostCents
	return result
}

// sumByMonth returns every month that overlaps [startDate, endDate), with or without entries.
func sumByMonth(subtotals []subtotal, startDate, endDate calendar.Date) []api.CashBookMonth {
	var months []api.CashBookMonth
	for monthStart := calendar.NewDate(startDate.Year(), startDate.Month(), 1); monthStart.Before(endDate); monthStart = monthStart.AddMonths(1) {
		totals := sumFarmResult(subtotals, func(row subtotal) bool { return row.MonthStart == monthStart })
		months = append(months, api.CashBookMonth{StartDate: monthStart, Totals: totals})
	}
	return months
}

// sumByProperty returns the properties that have farm entries, then the entries with no property.
func sumByProperty(subtotals []subtotal, properties []property) []api.CashBookProperty {
	results := []api.CashBookProperty{}
	for _, property := range append(properties, property{ID: uuid.Nil}) {
		totals := sumFarmResult(subtotals, func(row subtotal) bool { return row.PropertyID == property.ID })
		if totals != (api.FarmResult{}) {
			results = append(results, api.CashBookProperty{Name: property.Name, Totals: totals})
		}
	}
	return results
}

// sumByCategory orders the categories by the amount that they moved, largest first.
func sumByCategory(subtotals []subtotal) (categories []api.CashBookCategoryTotals, unclassified api.CashBookCategoryTotals) {
	totalsByCategory := map[api.CashBookCategory]api.CashBookCategoryTotals{api.CashBookCategoryUnclassified: {}}
	for _, row := range subtotals {
		totals := totalsByCategory[row.Category]
		totals.EntryCount += row.EntryCount
		totals.InCount += row.InCount
		totals.InCents += row.InCents
		totals.OutCents += row.OutCents
		totalsByCategory[row.Category] = totals
	}

	categories = []api.CashBookCategoryTotals{}
	for category, totals := range totalsByCategory {
		totals.Category, totals.IsInResult = category, isFarmCategory(category)
		if category == api.CashBookCategoryUnclassified {
			unclassified = totals
		} else {
			categories = append(categories, totals)
		}
	}
	slices.SortFunc(categories, func(first, second api.CashBookCategoryTotals) int {
		return cmp.Or(cmp.Compare(second.InCents+second.OutCents, first.InCents+first.OutCents), cmp.Compare(first.Category, second.Category))
	})
	return categories, unclassified
}

func (s *Service) listEntries(ctx context.Context, accountID uuid.UUID, params api.ListCashBookEntriesParams) (api.TransactionPage, error) {
	db := s.DB.WithContext(ctx)
	period, err := resolvePeriod(db, params.From, params.To)
	if err != nil {
		return api.TransactionPage{}, err
	}
	query := selectEntries(db, accountID, period).Where("category = ?", params.Category)
	if params.Direction != "" {
		query = query.Where("(amount_cents > 0) = ?", params.Direction == api.TransactionDirectionIn)
	}
	page, err := database.FindPage[entry](query, params.Cursor)
	items := make([]api.Transaction, len(page.Rows))
	for index, row := range page.Rows {
		items[index] = row.ToResponse(ctx)
	}
	return api.TransactionPage{Items: items, NextCursor: page.NextCursor}, err
}
