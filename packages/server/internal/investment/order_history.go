package investment

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
)

// PendingProceeds is the money of a sale that has not been credited yet.
type PendingProceeds struct {
	OrderID     uuid.UUID
	ProductName string
	// PaymentDate is in the past only while the settlement job is behind.
	PaymentDate calendar.Date
	// NetCents is after withheld tax.
	NetCents int64
	// IsEstimate means that the sale waits for its price, so the amount and the date can change.
	IsEstimate bool
	// Link is the app path of the order.
	Link string
}

// ListPendingProceeds returns a customer's sales that wait for a price or for payment, newest first.
func ListPendingProceeds(db *gorm.DB, customerID uuid.UUID) ([]PendingProceeds, error) {
	sales, err := listOpenOrders(db.Where("side = 'sell'"), customerID)
	if err != nil {
		return nil, err
	}
	proceeds := make([]PendingProceeds, len(sales))
	for index, sale := range sales {
		proceeds[index] = PendingProceeds{
			OrderID:     sale.ID,
			ProductName: sale.Product.Name,
			PaymentDate: sale.getPaymentDate(getToday(db)),
			NetCents:    sale.getNetCents(),
			IsEstimate:  sale.isEstimate(),
			Link:        sale.getLink(),
		}
	}
	return proceeds, nil
}

func listOpenOrders(db *gorm.DB, customerID uuid.UUID) ([]Order, error) {
	var orders []Order
	err := selectOrders(db).Where("customer_id = ? AND (status = 'placed' OR (settle_on IS NOT NULL AND settled_at IS NULL))", customerID).
		Order("created_at DESC, id DESC").Find(&orders).Error
	if err != nil {
		return nil, fmt.Errorf("list open orders customerID=%s: %w", customerID, err)
	}
	return orders, nil
}

// ListOrders returns one page of a customer's orders, newest first.
func (s *Service) ListOrders(ctx context.Context, customerID uuid.UUID, cursor string) (api.OrderPage, error) {
	db := s.DB.WithContext(ctx)
	holder, err := getInvestor(db, customerID)
	if err != nil {
		return api.OrderPage{}, err
	}
	page, err := database.FindPage[Order](selectOrders(db).Where("customer_id = ?", customerID), cursor)
	return api.OrderPage{Items: toOrderResponses(ctx, holder, page.Rows, getToday(db)), NextCursor: page.NextCursor}, err
}

func getCustomerOrder(db *gorm.DB, customerID, orderID uuid.UUID) (Order, error) {
	var order Order
	if err := selectOrders(db).Where("id = ? AND customer_id = ?", orderID, customerID).Take(&order).Error; err != nil {
		return Order{}, fmt.Errorf("get order id=%s: %w", orderID, err)
	}
	return order, nil
}

func getOrderResponse(ctx context.Context, db *gorm.DB, customerID, orderID uuid.UUID) (api.Order, error) {
	order, err := getCustomerOrder(db, customerID, orderID)
	if err != nil {
		return api.Order{}, err
	}
	holder, err := getInvestor(db, customerID)
	return order.toResponse(ctx, holder, getToday(db)), err
}

func toOrderResponses(ctx context.Context, holder investor, orders []Order, today calendar.Date) []api.Order {
	responses := make([]api.Order, len(orders))
	for index, order := range orders {
		responses[index] = order.toResponse(ctx, holder, today)
	}
	return responses
}
