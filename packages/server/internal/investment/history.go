package investment

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
)

// maxIntervalCount gives a year's chart one point a week, which keeps the response small on a weak signal.
const maxIntervalCount = 52

func getPriceHistory(db *gorm.DB, productID uuid.UUID) (api.InvestmentHistory, error) {
	startQuery := db.Raw("SELECT min(priced_at) FROM investment_prices WHERE product_id = ?", productID)
	valueQuery := db.Raw(`
		SELECT round(unit_price, 8) FROM investment_prices
		WHERE product_id = ? AND priced_at < sample.ends_at ORDER BY priced_at DESC LIMIT 1`, productID)
	return getHistory(db, startQuery, valueQuery)
}

// getValueHistory returns the total market value of positions over time.
func getValueHistory(db *gorm.DB, positionIDs []uuid.UUID) (api.InvestmentHistory, error) {
	startQuery := db.Raw("SELECT min(filled_at) FROM investment_orders WHERE position_id IN ?", positionIDs)
	valueQuery := db.Raw(`
		SELECT sum(round(held.quantity * price.unit_price, 2))
		FROM (
			SELECT product_id, sum(CASE side WHEN 'buy' THEN quantity ELSE -quantity END) AS quantity
			FROM investment_orders WHERE position_id IN ? AND filled_at < sample.ends_at GROUP BY product_id
		) AS held
		CROSS JOIN LATERAL (
			SELECT unit_price FROM investment_prices
			WHERE product_id = held.product_id AND priced_at < sample.ends_at ORDER BY priced_at DESC LIMIT 1
		) AS price`, positionIDs)
	return getHistory(db, startQuery, valueQuery)
}

// getHistory samples a value over each chart period. startQuery selects the time of the first value,
// or NULL for no history. valueQuery selects the value just before the instant sample.ends_at.
func getHistory(db, startQuery, valueQuery *gorm.DB) (api.InvestmentHistory, error) {
	var start struct{ Min *time.Time }
	if err := startQuery.Find(&start).Error; err != nil {
		return nil, fmt.Errorf("find start of history: %w", err)
	}
	if start.Min == nil {
		return api.InvestmentHistory{}, nil
	}
	firstDate, today := calendar.GetDate(*start.Min), getToday(db)
	history := api.InvestmentHistory{
		{Period: api.InvestmentPeriodSixMonths, Points: listSamplePoints(today.AddMonths(-6), firstDate, today)},
		{Period: api.InvestmentPeriodOneYear, Points: listSamplePoints(today.AddMonths(-12), firstDate, today)},
		{Period: api.InvestmentPeriodAll, Points: listSamplePoints(firstDate, firstDate, today)},
	}
	valuesByDate, err := sampleValues(db, history, valueQuery)
	if err != nil {
		return nil, err
	}
	for _, series := range history {
		for index, point := range series.Points {
			series.Points[index].Value = valuesByDate[point.Date]
		}
	}
	return history, nil
}

// listSamplePoints spreads dates evenly from the later of periodStart and firstDate to today.
func listSamplePoints(periodStart, firstDate, today calendar.Date) []api.InvestmentPoint {
	dayCount := min(today.CountDaysSince(periodStart), today.CountDaysSince(firstDate))
	intervalCount := min(dayCount, maxIntervalCount)
	var points []api.InvestmentPoint
	for remainingCount := intervalCount; remainingCount > 0; remainingCount-- {
		points = append(points, api.InvestmentPoint{Date: today.AddDays(-dayCount * remainingCount / intervalCount)})
	}
	return append(points, api.InvestmentPoint{Date: today})
}

func sampleValues(db *gorm.DB, history api.InvestmentHistory, valueQuery *gorm.DB) (map[calendar.Date]decimal.Decimal, error) {
	endTimesByDate := map[calendar.Date]time.Time{}
	for _, series := range history {
		for _, point := range series.Points {
			endTimesByDate[point.Date] = point.Date.AddDays(1).ToInstant(0, 0)
		}
	}
	endTimesJSON, err := json.Marshal(endTimesByDate)
	if err != nil {
		return nil, err
	}
	var points []api.InvestmentPoint
	err = db.Raw(`
		WITH sample AS MATERIALIZED (SELECT key::date AS date, value::timestamptz AS ends_at FROM json_each_text(?))
		SELECT sample.date, coalesce((?), 0) AS value FROM sample`, string(endTimesJSON), valueQuery).Find(&points).Error
	if err != nil {
		return nil, fmt.Errorf("sample history dateCount=%d: %w", len(endTimesByDate), err)
	}
	valuesByDate := map[calendar.Date]decimal.Decimal{}
	for _, point := range points {
		valuesByDate[point.Date] = point.Value
	}
	return valuesByDate, nil
}
