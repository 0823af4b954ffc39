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
	"porteira/server/internal/money"
)

// Position is a customer's holding of one product. Its row is the lock for its lots and orders.
type Position struct {
	ID           uuid.UUID
	CustomerID   uuid.UUID
	CustomerKind api.CustomerKind
	AccountID    uuid.UUID
	ProductID    uuid.UUID
	Product      Product `gorm:"->"`
	// Lots are those not fully sold, oldest first.
	Lots []Lot `gorm:"->"`
}

// TableName implements GORM's schema.Tabler.
func (Position) TableName() string { return "investment_positions" }

// Lot is what remains of one purchase.
type Lot struct {
	ID          uuid.UUID
	PositionID  uuid.UUID
	Quantity    decimal.Decimal
	CostCents   int64
	PurchasedAt time.Time
	// ReleaseOn is the first day on which the lot can be sold, or zero for a product with no lock.
	ReleaseOn calendar.Date
}

// TableName implements GORM's schema.Tabler.
func (Lot) TableName() string { return "investment_lots" }

func (l Lot) isLocked(today calendar.Date) bool {
	return l.ReleaseOn.After(today)
}

// selectPositions starts a query for positions with their product and lots.
func selectPositions(db *gorm.DB) *gorm.DB {
	return db.Preload("Product", selectProducts).Preload("Lots", func(lots *gorm.DB) *gorm.DB {
		return lots.Where("quantity > 0").Order("purchased_at, id")
	})
}

func calculateValueCents(quantity, unitPrice decimal.Decimal) int64 {
	return money.RoundToCents(quantity.Mul(unitPrice))
}

// availability is how much of a position can be sold.
type availability struct {
	availableQuantity decimal.Decimal
	// reservedQuantity belongs to sell orders that wait for a price.
	reservedQuantity decimal.Decimal
	// nextReleaseDate is zero when no lot is locked.
	nextReleaseDate calendar.Date
}

func getAvailability(db *gorm.DB, position Position) (availability, error) {
	var reserved struct{ Quantity decimal.Decimal }
	err := db.Model(&Order{}).Select("coalesce(sum(quantity), 0) AS quantity").
		Where("position_id = ? AND side = 'sell' AND status = 'placed'", position.ID).Find(&reserved).Error
	if err != nil {
		return availability{}, fmt.Errorf("sum reserved quantity positionID=%s: %w", position.ID, err)
	}
	result := availability{availableQuantity: reserved.Quantity.Neg(), reservedQuantity: reserved.Quantity}
	for _, lot := range position.Lots {
		if lot.isLocked(getToday(db)) {
			// Lots are released in purchase order, so the rest are locked too.
			result.nextReleaseDate = lot.ReleaseOn
			break
		}
		result.availableQuantity = result.availableQuantity.Add(lot.Quantity)
	}
	return result, nil
}

func (p Position) toResponse(ctx context.Context, holder investor) api.InvestmentPosition {
	response := api.InvestmentPosition{ID: p.ID, CustomerID: p.CustomerID, ProductID: p.ProductID, Product: p.Product.toResponse(ctx, holder)}
	for _, lot := range p.Lots {
		response.Quantity = response.Quantity.Add(lot.Quantity)
		response.CostCents += lot.CostCents
	}
	response.MarketValueCents = calculateValueCents(response.Quantity, p.Product.UnitPrice)
	response.GainCents = response.MarketValueCents - response.CostCents
	return response
}

func (p Position) toLotResponses(today calendar.Date) []api.InvestmentLot {
	responses := make([]api.InvestmentLot, len(p.Lots))
	for index, lot := range p.Lots {
		responses[index] = api.InvestmentLot{
			ID:               lot.ID,
			PurchasedAt:      lot.PurchasedAt,
			Quantity:         lot.Quantity,
			CostCents:        lot.CostCents,
			MarketValueCents: calculateValueCents(lot.Quantity, p.Product.UnitPrice),
			ReleaseDate:      lot.ReleaseOn,
			IsLocked:         lot.isLocked(today),
		}
	}
	return responses
}
