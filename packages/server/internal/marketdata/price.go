package marketdata

import (
	"fmt"
	"slices"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
)

// The symbols, in display order.
var (
	Currencies  = []api.MarketSymbol{api.MarketSymbolUSD, api.MarketSymbolEUR}
	Commodities = []api.MarketSymbol{api.MarketSymbolCattle, api.MarketSymbolSoy, api.MarketSymbolCorn, api.MarketSymbolCoffee}
	Symbols     = slices.Concat(Currencies, Commodities)
)

var (
	maxPrice        = decimal.NewFromInt(100_000)
	maxDeviationPct = decimal.NewFromInt(25)
)

// Source is where a price came from.
type Source string

// The sources.
const (
	SourceFeed     Source = "feed"
	SourceOperator Source = "operator"
)

// ReferencePrice is the closing price of a symbol on a date, in BRL per unit.
type ReferencePrice struct {
	Symbol api.MarketSymbol `gorm:"primaryKey"`
	Date   calendar.Date    `gorm:"primaryKey"`
	Price  decimal.Decimal
	Source Source
}

// GetDecimalCount returns the number of decimals with which symbol is priced.
func GetDecimalCount(symbol api.MarketSymbol) int {
	if slices.Contains(Currencies, symbol) {
		return 4
	}
	return 2
}

// PublishPrice stores an operator's price, replacing any other of that symbol and date.
func PublishPrice(tx *gorm.DB, symbol api.MarketSymbol, date calendar.Date, price decimal.Decimal) error {
	if date.After(calendar.GetDate(tx.NowFunc())) || !calendar.IsBusinessDay(date) {
		return ErrDateInvalid.WithField("date")
	}
	if err := ValidatePrice(price); err != nil {
		return err
	}
	return storePrices(tx, []ReferencePrice{{Symbol: symbol, Date: date, Price: price, Source: SourceOperator}})
}

// ValidatePrice refuses a unit price that is not in (0, maxPrice].
func ValidatePrice(price decimal.Decimal) error {
	if !price.IsPositive() || price.GreaterThan(maxPrice) {
		return ErrPriceOutOfRange.WithParams(locale.NewNumberParam("limit", maxPrice)).WithField("price")
	}
	return nil
}

// CheckDeviation refuses a price more than maxDeviationPct away from the last one up to date. It
// catches a misplaced separator before a contract or a settlement makes the price final.
func CheckDeviation(db *gorm.DB, symbol api.MarketSymbol, date calendar.Date, price decimal.Decimal) error {
	latestPrices, err := GetLatestPrices(db, date)
	if err != nil {
		return err
	}
	latest, isStored := latestPrices[symbol]
	if isStored && calculateChangePct(latest.Price, price).Abs().GreaterThan(maxDeviationPct) {
		return ErrPriceDeviation.WithParams(locale.NewNumberParam("pct", maxDeviationPct)).WithField("price")
	}
	return nil
}

func calculateChangePct(previous, current decimal.Decimal) decimal.Decimal {
	return current.Sub(previous).Shift(2).DivRound(previous, 2)
}

func storePrices(db *gorm.DB, prices []ReferencePrice) error {
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&prices).Error; err != nil {
		return fmt.Errorf("store reference prices symbol=%s count=%d: %w", prices[0].Symbol, len(prices), err)
	}
	return nil
}
