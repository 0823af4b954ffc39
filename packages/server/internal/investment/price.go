package investment

import (
	"cmp"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/database"
	"porteira/server/internal/investment/pricefile"
)

// Why a well-formed row cannot be published.
const (
	CauseUnknownProduct  pricefile.Cause = "unknown_product"
	CauseFixedIncome     pricefile.Cause = "fixed_income"
	CauseFutureTime      pricefile.Cause = "future_time"
	CausePriceOutOfRange pricefile.Cause = "price_out_of_range"
	CauseTooManyDecimals pricefile.Cause = "too_many_decimals"
	CauseConflict        pricefile.Cause = "conflict"
)

const (
	stockPriceDecimalCount = 2
	fundPriceDecimalCount  = 8
)

var (
	minUnitPrice = decimal.New(1, -2)
	// Up to maxUnitPrice, rounding a quantity changes its value by less than half a cent.
	maxUnitPrice     = decimal.NewFromInt(100_000)
	largeChangeRatio = decimal.New(20, -2)
)

// Price is a product's unit price in reais. PricedAt is the market time, not the time of entry.
// A stored price never changes, because orders may have filled at it.
type Price struct {
	ProductID uuid.UUID       `json:"product_id"`
	PricedAt  time.Time       `json:"priced_at"`
	UnitPrice decimal.Decimal `json:"unit_price"`
}

// TableName implements GORM's schema.Tabler.
func (Price) TableName() string { return "investment_prices" }

func (p Product) getLatestPrice() Price {
	return Price{ProductID: p.ID, PricedAt: p.PricedAt, UnitPrice: p.UnitPrice}
}

// PriceChange compares a row with the product's last price at or before the row's time, whether
// stored or in another row. Previous is zero when there is none.
type PriceChange struct {
	pricefile.Row
	Product  *Product
	Previous Price
}

// IsRepeated reports whether the product already has a price at this time.
func (c PriceChange) IsRepeated() bool {
	return c.Previous.PricedAt.Equal(c.PricedAt)
}

// IsConflict reports whether the product already has a different price at this time.
func (c PriceChange) IsConflict() bool {
	return c.IsRepeated() && !c.Previous.UnitPrice.Equal(c.UnitPrice)
}

// HasPrevious reports whether there is a price to compare with.
func (c PriceChange) HasPrevious() bool {
	return !c.Previous.PricedAt.IsZero()
}

// IsLarge reports whether the price moves by more than 20%.
func (c PriceChange) IsLarge() bool {
	return c.HasPrevious() && c.UnitPrice.Sub(c.Previous.UnitPrice).Abs().GreaterThan(c.Previous.UnitPrice.Mul(largeChangeRatio))
}

// GetChangePct requires HasPrevious.
func (c PriceChange) GetChangePct() decimal.Decimal {
	return calculateChangePct(c.Previous.UnitPrice, c.UnitPrice)
}

func (c PriceChange) toPrice() Price {
	return Price{ProductID: c.Product.ID, PricedAt: c.PricedAt, UnitPrice: c.UnitPrice}
}

// GetCauseMessageID returns the catalogue entry that explains cause to an operator.
func GetCauseMessageID(cause pricefile.Cause) string {
	return "field.investment_price." + string(cause)
}

// PublishPrices stores every row, or none if it returns a *pricefile.RowError. A row that is
// already stored is skipped.
func PublishPrices(tx *gorm.DB, rows []pricefile.Row) error {
	// The lock keeps a concurrent publication from passing the conflict check too.
	if err := database.LockRows(tx).Select("id").Order("id").Find(&[]Product{}).Error; err != nil {
		return fmt.Errorf("lock products: %w", err)
	}
	changes, err := validatePrices(tx, rows)
	if err != nil {
		return err
	}
	return insertPrices(tx, listPrices(changes))
}

func validatePrices(db *gorm.DB, rows []pricefile.Row) ([]PriceChange, error) {
	changes, err := ComparePrices(db, rows)
	if err != nil {
		return nil, err
	}
	if index := slices.IndexFunc(changes, PriceChange.IsConflict); index >= 0 {
		return nil, &pricefile.RowError{RowNumber: changes[index].Number, Cause: CauseConflict, Value: changes[index].Code}
	}
	return changes, nil
}

// ComparePrices returns the change that each row makes, ordered by product code and time. An
// invalid row gives a *pricefile.RowError.
func ComparePrices(db *gorm.DB, rows []pricefile.Row) ([]PriceChange, error) {
	changes, err := resolveProducts(db, rows)
	if err != nil {
		return nil, err
	}
	slices.SortStableFunc(changes, func(first, second PriceChange) int {
		return cmp.Or(cmp.Compare(first.Code, second.Code), first.PricedAt.Compare(second.PricedAt))
	})
	prices := listPrices(changes)
	storedPrices, err := findPrecedingPrices(db, prices)
	if err != nil {
		return nil, err
	}
	for index, stored := range storedPrices {
		changes[index].Previous = stored
		if index > 0 && prices[index-1].ProductID == prices[index].ProductID && prices[index-1].PricedAt.After(stored.PricedAt) {
			changes[index].Previous = prices[index-1]
		}
	}
	return changes, nil
}

func resolveProducts(db *gorm.DB, rows []pricefile.Row) ([]PriceChange, error) {
	products, err := ListProducts(db)
	if err != nil {
		return nil, err
	}
	productsByCode := map[string]*Product{}
	for _, product := range products {
		productsByCode[product.Code] = &product
	}
	changes := make([]PriceChange, len(rows))
	for index, row := range rows {
		changes[index] = PriceChange{Row: row, Product: productsByCode[row.Code]}
		if cause := checkPriceChange(changes[index], db.NowFunc()); cause != "" {
			return nil, &pricefile.RowError{RowNumber: row.Number, Cause: cause, Value: row.Code}
		}
	}
	return changes, nil
}

// checkPriceChange returns the empty cause for a valid change.
func checkPriceChange(change PriceChange, now time.Time) pricefile.Cause {
	switch {
	case change.Product == nil:
		return CauseUnknownProduct
	case change.Product.IsFixedIncome():
		return CauseFixedIncome
	case change.PricedAt.After(now):
		return CauseFutureTime
	default:
		return checkUnitPrice(*change.Product, change.UnitPrice)
	}
}

func checkUnitPrice(product Product, unitPrice decimal.Decimal) pricefile.Cause {
	switch {
	case unitPrice.LessThan(minUnitPrice) || unitPrice.GreaterThan(maxUnitPrice):
		return CausePriceOutOfRange
	case !unitPrice.Equal(product.RoundPrice(unitPrice)):
		return CauseTooManyDecimals
	default:
		return ""
	}
}

// RoundPrice rounds to the precision at which the price of a fund or stock is published.
func (p Product) RoundPrice(unitPrice decimal.Decimal) decimal.Decimal {
	if p.isStock() {
		return unitPrice.Round(stockPriceDecimalCount)
	}
	return unitPrice.Round(fundPriceDecimalCount)
}

func listPrices(changes []PriceChange) []Price {
	prices := make([]Price, len(changes))
	for index, change := range changes {
		prices[index] = change.toPrice()
	}
	return prices
}

// findPrecedingPrices returns, by index, the last stored price at or before each of prices.
func findPrecedingPrices(db *gorm.DB, prices []Price) ([]Price, error) {
	pricesJSON, err := json.Marshal(prices)
	if err != nil {
		return nil, err
	}
	var storedPrices []Price
	err = db.Raw(`
		SELECT candidate.product_id, stored.priced_at, coalesce(stored.unit_price, 0) AS unit_price
		FROM json_populate_recordset(NULL::investment_prices, ?) WITH ORDINALITY AS candidate
		LEFT JOIN LATERAL (
			SELECT priced_at, unit_price FROM investment_prices
			WHERE product_id = candidate.product_id AND priced_at <= candidate.priced_at ORDER BY priced_at DESC LIMIT 1
		) AS stored ON true
		ORDER BY candidate.ordinality`, string(pricesJSON)).Find(&storedPrices).Error
	if err != nil {
		return nil, fmt.Errorf("find preceding prices count=%d: %w", len(prices), err)
	}
	return storedPrices, nil
}

func insertPrices(tx *gorm.DB, prices []Price) error {
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(prices, 5000).Error; err != nil {
		return fmt.Errorf("insert prices count=%d: %w", len(prices), err)
	}
	return nil
}
