package investment

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/notification"
)

// fillPlacedOrder fills an order at the first price after it was placed.
func fillPlacedOrder(tx *gorm.DB, orderID uuid.UUID) error {
	position, order, err := lockOrder(tx, orderID)
	if err != nil || order.Status != api.OrderStatusPlaced {
		return err
	}
	var price Price
	if err := tx.Where("product_id = ? AND priced_at > ?", order.ProductID, order.CreatedAt).Order("priced_at").Take(&price).Error; err != nil {
		return fmt.Errorf("get fill price productID=%s: %w", order.ProductID, err)
	}
	return fillOrder(tx, position, &order, price)
}

func fillOrder(tx *gorm.DB, position Position, order *Order, price Price) error {
	if order.Side == api.OrderSideBuy {
		return fillBuy(tx, position, order, price)
	}
	return fillSale(tx, position, order, price)
}

func fillBuy(tx *gorm.DB, position Position, order *Order, price Price) error {
	priceBuy(order, price.UnitPrice)
	if order.Quantity.IsZero() {
		return rejectBuy(tx, order)
	}
	lot := Lot{
		ID:          database.NewID(),
		PositionID:  position.ID,
		Quantity:    order.Quantity,
		CostCents:   order.CostCents,
		PurchasedAt: price.PricedAt,
		ReleaseOn:   order.Product.getReleaseDate(price.PricedAt),
	}
	if err := tx.Create(&lot).Error; err != nil {
		return fmt.Errorf("create lot orderID=%s: %w", order.ID, err)
	}
	if order.RefundCents > 0 {
		if err := refundRemainder(tx, position, *order); err != nil {
			return err
		}
	}
	order.Status, order.FilledAt = api.OrderStatusFilled, &price.PricedAt
	return recordOrderEvent(tx, order, "notification.investment_bought", order.CostCents)
}

func rejectBuy(tx *gorm.DB, order *Order) error {
	if err := reverseBuy(tx, *order, "transaction.investment_rejected"); err != nil {
		return err
	}
	order.Status = api.OrderStatusRejected
	return recordOrderEvent(tx, order, "notification.investment_rejected", order.AmountCents)
}

func fillSale(tx *gorm.DB, position Position, order *Order, price Price) error {
	for _, lot := range priceSale(order, position, price) {
		if err := tx.Model(&lot).Select("quantity", "cost_cents").Updates(&lot).Error; err != nil {
			return fmt.Errorf("reduce lot id=%s: %w", lot.ID, err)
		}
	}
	order.Status, order.FilledAt = api.OrderStatusFilled, &price.PricedAt
	order.SettleOn = calendar.AddBusinessDays(calendar.GetDate(price.PricedAt), order.Product.SettlementDays)
	if order.SettleOn.After(getToday(tx)) {
		return recordOrderEvent(tx, order, "notification.investment_sold", order.getNetCents())
	}
	return settleSale(tx, position, order)
}

func settleFilledSale(tx *gorm.DB, orderID uuid.UUID) error {
	position, order, err := lockOrder(tx, orderID)
	if err != nil || order.SettledAt != nil {
		return err
	}
	return settleSale(tx, position, &order)
}

func settleSale(tx *gorm.DB, position Position, order *Order) error {
	if err := creditProceeds(tx, position, order); err != nil {
		return err
	}
	order.SettledAt = new(tx.NowFunc())
	return recordOrderEvent(tx, order, "notification.investment_paid", order.getNetCents())
}

// cancelOrder refunds a buy or releases the quantity of a sale. An order whose price is already
// published is refused, so that nobody can cancel after seeing that price.
func cancelOrder(tx *gorm.DB, customerID, orderID uuid.UUID) error {
	if _, err := getCustomerOrder(tx, customerID, orderID); err != nil {
		return err
	}
	_, order, err := lockOrder(tx, orderID)
	if err != nil {
		return err
	}
	if !order.isCancellable(getToday(tx)) {
		return ErrOrderNotCancellable
	}
	if order.Side == api.OrderSideBuy {
		if err := reverseBuy(tx, order, "transaction.investment_cancelled"); err != nil {
			return err
		}
	}
	order.Status = api.OrderStatusCancelled
	return updateOrder(tx, &order)
}

// recordOrderEvent stores the order's new state and notifies the customer.
func recordOrderEvent(tx *gorm.DB, order *Order, messageID string, amountCents int64) error {
	if err := updateOrder(tx, order); err != nil {
		return err
	}
	return notification.CreateNotifications(tx, notification.Notification{
		CustomerID: order.CustomerID,
		Category:   api.NotificationCategoryInvestments,
		Message: locale.NewMessage(messageID,
			locale.NewTextParam("productName", order.Product.Name),
			locale.NewAmountParam("amount", amountCents),
			locale.NewDateParam("paymentDate", order.SettleOn)),
		Link: order.getLink(),
	})
}
