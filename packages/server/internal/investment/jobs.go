package investment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/job"
)

// hasFillPriceSQL reads one index entry per order. EXISTS is planned as a join with every price.
const hasFillPriceSQL = `coalesce(
	(SELECT max(priced_at) FROM investment_prices WHERE product_id = investment_orders.product_id) > investment_orders.created_at,
	false
)`

// ListJobs returns the accrual, fill and settlement jobs.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{
		{Name: "accrue_fixed_income", Interval: 5 * time.Minute, Run: s.accrueFixedIncome},
		{Name: "fill_investment_orders", Interval: time.Minute, Run: s.fillPricedOrders},
		{Name: "settle_investment_sales", Interval: 5 * time.Minute, Run: s.settleDueSales},
	}
}

// SelectUnpricedOrders starts a query for the orders that wait for an operator to publish a price.
func SelectUnpricedOrders(db *gorm.DB) *gorm.DB {
	return db.Model(&Order{}).Where("status = 'placed' AND NOT " + hasFillPriceSQL)
}

func (s *Service) fillPricedOrders(ctx context.Context) error {
	return s.processOrders(ctx, s.DB.Where("status = 'placed' AND "+hasFillPriceSQL), fillPlacedOrder)
}

func (s *Service) settleDueSales(ctx context.Context) error {
	return s.processOrders(ctx, s.DB.Where("settle_on <= ? AND settled_at IS NULL", getToday(s.DB)), settleFilledSale)
}

func (s *Service) processOrders(ctx context.Context, dueQuery *gorm.DB, processOrder func(tx *gorm.DB, orderID uuid.UUID) error) error {
	var orderIDs []uuid.UUID
	if err := dueQuery.WithContext(ctx).Model(&Order{}).Order("created_at, id").Pluck("id", &orderIDs).Error; err != nil {
		return fmt.Errorf("list due orders: %w", err)
	}
	return job.ProcessRows(ctx, s.DB, orderIDs, processOrder)
}
