package fakestaff

import (
	"context"
	"math/rand/v2"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/investment"
	"porteira/server/internal/investment/pricefile"
)

const maxPriceMoveBps = 30

// publishPrices moves the price of each product that has an order waiting, so that the order fills.
func (f FakeStaff) publishPrices(ctx context.Context) error {
	db := f.App.DB.WithContext(ctx)
	start, end := f.GetDuePeriod()
	dueProductIDs := investment.SelectUnpricedOrders(db).Where("created_at BETWEEN ? AND ?", start, end).Select("product_id")
	products, err := investment.ListProducts(db.Where("id IN (?)", dueProductIDs))
	if err != nil || len(products) == 0 {
		return err
	}
	rows := make([]pricefile.Row, len(products))
	for index, product := range products {
		moveBps := rand.Int64N(2*maxPriceMoveBps+1) - maxPriceMoveBps
		unitPrice := product.UnitPrice.Mul(decimal.New(10_000+moveBps, -4))
		rows[index] = pricefile.Row{Code: product.Code, PricedAt: f.App.Clock.Now(), UnitPrice: product.RoundPrice(unitPrice)}
	}
	return db.Transaction(func(tx *gorm.DB) error { return investment.PublishPrices(tx, rows) })
}
