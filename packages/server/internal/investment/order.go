package investment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
)

// Order is a buy or a sale. While it is placed, the fields that depend on the price are estimates
// at the last price before it; only the amount of a buy and the quantity of a sale are fixed.
type Order struct {
	ID         uuid.UUID
	PositionID uuid.UUID
	CustomerID uuid.UUID
	ProductID  uuid.UUID
	Product    Product `gorm:"->"`
	Side       api.OrderSide
	Status     api.OrderStatus
	// AmountCents is the debit of a buy or the gross value of a sale.
	AmountCents int64
	Quantity    decimal.Decimal
	UnitPrice   decimal.Decimal
	// RefundCents is the part of a buy that does not pay for a whole share.
	RefundCents int64
	// CostCents is the purchase cost of Quantity.
	CostCents      int64
	IOFCents       int64 `gorm:"column:iof_cents"`
	IncomeTaxCents int64
	TransactionID  *uuid.UUID
	CreatedAt      time.Time
	FilledAt       *time.Time
	// SettleOn is the payment date of a filled sale.
	SettleOn  calendar.Date
	SettledAt *time.Time
}

// TableName implements GORM's schema.Tabler.
func (Order) TableName() string { return "investment_orders" }

// GetCursor returns the order's position in the history.
func (o Order) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: o.CreatedAt, ID: o.ID}
}

func (o Order) getLink() string {
	return "investments/orders/" + o.ID.String()
}

func (o Order) getTaxCents() int64 {
	return o.IOFCents + o.IncomeTaxCents
}

func (o Order) getNetCents() int64 {
	return o.AmountCents - o.getTaxCents()
}

func (o Order) isCancellable(today calendar.Date) bool {
	hasFillPrice := o.Product.PricedAt.After(o.CreatedAt)
	return o.Status == api.OrderStatusPlaced && calendar.GetDate(o.CreatedAt) == today && !hasFillPrice
}

func (o Order) isEstimate() bool {
	return o.Status == api.OrderStatusPlaced && !o.Product.IsFixedIncome()
}

// getPaymentDate assumes that a sale which waits for a price gets it on the first business day from today.
func (o Order) getPaymentDate(today calendar.Date) calendar.Date {
	if !o.SettleOn.IsZero() {
		return o.SettleOn
	}
	fillDate := today
	if o.isEstimate() && !calendar.IsBusinessDay(today) {
		fillDate = calendar.AddBusinessDays(today, 1)
	}
	return calendar.AddBusinessDays(fillDate, o.Product.SettlementDays)
}

func (o Order) toExecution(today calendar.Date) api.OrderExecution {
	execution := api.OrderExecution{IsEstimate: o.isEstimate(), Quantity: o.Quantity, UnitPrice: o.UnitPrice, RefundCents: o.RefundCents}
	if o.Side == api.OrderSideBuy {
		execution.ReleaseDate = o.Product.getReleaseDate(o.CreatedAt)
		return execution
	}
	execution.Proceeds = api.OrderProceeds{
		IofCents:       o.IOFCents,
		IncomeTaxCents: o.IncomeTaxCents,
		NetCents:       o.getNetCents(),
		PaymentDate:    o.getPaymentDate(today),
		IsPaid:         o.SettledAt != nil,
	}
	return execution
}

func (o Order) toResponse(ctx context.Context, holder investor, today calendar.Date) api.Order {
	response := api.Order{
		ID:            o.ID,
		ProductID:     o.ProductID,
		Product:       o.Product.toResponse(ctx, holder),
		Side:          o.Side,
		AmountCents:   o.AmountCents,
		Status:        o.Status,
		IsCancellable: o.isCancellable(today),
		TransactionID: database.GetValueOrZero(o.TransactionID),
		CreatedAt:     o.CreatedAt,
		FilledAt:      database.GetValueOrZero(o.FilledAt),
	}
	if o.Status == api.OrderStatusPlaced || o.Status == api.OrderStatusFilled {
		response.Execution = o.toExecution(today)
	}
	return response
}

func selectOrders(db *gorm.DB) *gorm.DB {
	return db.Preload("Product", selectProducts)
}

// lockOrder locks an order's position, and then reads both.
func lockOrder(tx *gorm.DB, orderID uuid.UUID) (Position, Order, error) {
	var position Position
	err := selectPositions(database.LockRows(tx)).Where("id = (SELECT position_id FROM investment_orders WHERE id = ?)", orderID).Take(&position).Error
	if err != nil {
		return Position{}, Order{}, fmt.Errorf("lock position orderID=%s: %w", orderID, err)
	}
	var order Order
	if err := tx.Where("id = ?", orderID).Take(&order).Error; err != nil {
		return Position{}, Order{}, fmt.Errorf("read locked order id=%s: %w", orderID, err)
	}
	order.Product = position.Product
	return position, order, nil
}

// updateOrder writes the columns that change after an order is placed.
func updateOrder(tx *gorm.DB, order *Order) error {
	err := tx.Model(order).Select(
		"status", "amount_cents", "quantity", "unit_price", "refund_cents", "cost_cents", "iof_cents", "income_tax_cents",
		"transaction_id", "filled_at", "settle_on", "settled_at",
	).Updates(order).Error
	if err != nil {
		return fmt.Errorf("update order id=%s status=%s: %w", order.ID, order.Status, err)
	}
	return nil
}
