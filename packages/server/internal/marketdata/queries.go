package marketdata

import (
	"fmt"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
)

const historyDayCount = 30

// LatestPrices holds the last stored price of each symbol that has one.
type LatestPrices map[api.MarketSymbol]api.ReferencePrice

// ToResponse returns the prices in the order of Symbols.
func (p LatestPrices) ToResponse() []api.ReferencePrice {
	prices := []api.ReferencePrice{}
	for _, symbol := range Symbols {
		if price, isStored := p[symbol]; isStored {
			prices = append(prices, price)
		}
	}
	return prices
}

// The lateral join reads two index entries per symbol, however long the history is.
const latestPricesSQL = `
	SELECT latest.*
	FROM unnest(enum_range(NULL::market_symbol)) AS symbols (symbol), LATERAL (
		SELECT symbol, date, price, lead(price, 1, price) OVER (ORDER BY date DESC) AS previous_price
		FROM reference_prices WHERE symbol = symbols.symbol AND date <= ? ORDER BY date DESC LIMIT 1
	) AS latest`

// GetLatestPrices returns each symbol's last price on or before date, however old it is.
func GetLatestPrices(db *gorm.DB, date calendar.Date) (LatestPrices, error) {
	var rows []struct {
		ReferencePrice
		PreviousPrice decimal.Decimal
	}
	if err := db.Raw(latestPricesSQL, date).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("get latest reference prices date=%s: %w", date, err)
	}
	previousBusinessDay := calendar.AddBusinessDays(date, -1)
	prices := LatestPrices{}
	for _, row := range rows {
		prices[row.Symbol] = api.ReferencePrice{
			Symbol:     row.Symbol,
			Price:      row.Price,
			Date:       row.Date,
			ChangePct:  calculateChangePct(row.PreviousPrice, row.Price),
			IsOutdated: row.Date.Before(previousBusinessDay),
		}
	}
	return prices, nil
}

// GetPrice returns the price of exactly that date. The error wraps gorm.ErrRecordNotFound if there is none.
func GetPrice(db *gorm.DB, symbol api.MarketSymbol, date calendar.Date) (decimal.Decimal, error) {
	var stored ReferencePrice
	if err := db.Where("symbol = ? AND date = ?", symbol, date).Take(&stored).Error; err != nil {
		return decimal.Zero, fmt.Errorf("get reference price symbol=%s date=%s: %w", symbol, date, err)
	}
	return stored.Price, nil
}

// ListHistory returns the historyDayCount days that end at the symbol's last price up to today, newest first.
func ListHistory(db *gorm.DB, symbol api.MarketSymbol, today calendar.Date) ([]ReferencePrice, error) {
	start := db.Model(&ReferencePrice{}).Select("max(date) - ?::integer", historyDayCount).Where("symbol = ? AND date <= ?", symbol, today)
	var prices []ReferencePrice
	err := db.Where("symbol = ? AND date BETWEEN (?) AND ?", symbol, start, today).Order("date DESC").Find(&prices).Error
	if err != nil {
		return nil, fmt.Errorf("list reference prices symbol=%s: %w", symbol, err)
	}
	return prices, nil
}

// ListFxRates is ListHistory for a currency, in the API form.
func ListFxRates(db *gorm.DB, currency api.MarketSymbol, today calendar.Date) ([]api.FxRate, error) {
	prices, err := ListHistory(db, currency, today)
	rates := make([]api.FxRate, len(prices))
	for index, price := range prices {
		rates[index] = api.FxRate{Base: string(currency), Quote: "BRL", Rate: price.Price, Date: price.Date}
	}
	return rates, err
}
