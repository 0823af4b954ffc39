package investment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/api"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

// riskAcknowledgement records that a customer accepted a risk above their profile, with both as they were then.
type riskAcknowledgement struct {
	OrderID     uuid.UUID
	Profile     api.InvestorProfile
	ProductRisk int
	CreatedAt   time.Time
}

// TableName implements GORM's schema.Tabler.
func (riskAcknowledgement) TableName() string { return "investment_risk_acknowledgements" }

// PreviewOrder applies the rules of PlaceOrder without placing the order. It reports the need for
// a risk acknowledgement instead of refusing.
func (s *Service) PreviewOrder(ctx context.Context, customerID uuid.UUID, request api.OrderRequest) (api.OrderPreview, error) {
	db := s.DB.WithContext(ctx)
	holder, product, err := resolveOrderRequest(db, customerID, request)
	if err != nil {
		return api.OrderPreview{}, err
	}
	position, err := findPosition(db, holder, product)
	if err != nil {
		return api.OrderPreview{}, err
	}
	order, err := buildOrder(db, position, request)
	if err != nil {
		return api.OrderPreview{}, err
	}
	if order.Side == api.OrderSideBuy {
		account, err := ledger.GetAccount(db, holder.AccountID)
		if err != nil {
			return api.OrderPreview{}, err
		}
		if err := ledger.CheckDebit(db, account, order.AmountCents, order.CreatedAt); err != nil {
			return api.OrderPreview{}, err
		}
	}
	return api.OrderPreview{
		Product:                 product.toResponse(ctx, holder),
		Side:                    order.Side,
		AmountCents:             order.AmountCents,
		Execution:               order.toExecution(getToday(db)),
		InvestorProfile:         holder.Profile,
		RequiresAcknowledgement: requiresAcknowledgement(holder, order),
	}, nil
}

// PlaceOrder debits a buy or reserves the quantity of a sale. Fixed income also fills at once.
func PlaceOrder(tx *gorm.DB, customerID uuid.UUID, request api.OrderRequest) (Order, error) {
	holder, product, err := resolveOrderRequest(tx, customerID, request)
	if err != nil {
		return Order{}, err
	}
	position, err := lockPosition(tx, holder, product)
	if err != nil {
		return Order{}, err
	}
	order, err := buildOrder(tx, position, request)
	if err != nil {
		return Order{}, err
	}
	if requiresAcknowledgement(holder, order) && !request.RiskAcknowledged {
		return Order{}, ErrAcknowledgementRequired
	}
	if order.Side == api.OrderSideBuy {
		if err := debitBuy(tx, position, &order); err != nil {
			return Order{}, err
		}
	}
	if err := insertOrder(tx, holder, order); err != nil {
		return Order{}, err
	}
	if product.IsFixedIncome() {
		err = fillOrder(tx, position, &order, Price{PricedAt: order.CreatedAt, UnitPrice: order.UnitPrice})
	}
	return order, err
}

func requiresAcknowledgement(holder investor, order Order) bool {
	return order.Side == api.OrderSideBuy && holder.isRiskAboveProfile(order.Product.Risk)
}

// resolveOrderRequest returns the investor and the product of a valid request.
func resolveOrderRequest(db *gorm.DB, customerID uuid.UUID, request api.OrderRequest) (investor, Product, error) {
	holder, err := getInvestor(db, customerID)
	if err != nil {
		return investor{}, Product{}, err
	}
	product, err := GetProduct(db, request.ProductID)
	if err != nil {
		return investor{}, Product{}, err
	}
	// Accruing here keeps an order from filling at a stale price while the job is behind.
	if err := accrueProduct(db, &product); err != nil {
		return investor{}, Product{}, err
	}
	return holder, product, validateOrderRequest(holder, product, request)
}

// validateOrderRequest applies the rules that depend on neither the position nor the balance.
func validateOrderRequest(holder investor, product Product, request api.OrderRequest) error {
	isBuy, hasAmount := request.Side == api.OrderSideBuy, request.AmountCents > 0
	switch {
	case holder.Profile == "":
		return ErrProfileRequired
	case hasAmount == request.SellAll, isBuy && request.SellAll:
		return ErrAmountRequired.WithField("amountCents")
	case isBuy && !product.IsOpen:
		return ErrProductClosed
	case isBuy && request.AmountCents < product.MinCents:
		return ErrBelowMinimum.WithParams(locale.NewAmountParam("minimum", product.MinCents)).WithField("amountCents")
	default:
		return nil
	}
}

func newPosition(holder investor, product Product) Position {
	return Position{
		ID:           database.NewID(),
		CustomerID:   holder.CustomerID,
		CustomerKind: holder.Kind,
		AccountID:    holder.AccountID,
		ProductID:    product.ID,
		Product:      product,
	}
}

// findPosition returns an empty, unsaved position if the customer has never ordered the product.
func findPosition(db *gorm.DB, holder investor, product Product) (Position, error) {
	var positions []Position
	if err := selectPositions(db).Where("customer_id = ? AND product_id = ?", holder.CustomerID, product.ID).Find(&positions).Error; err != nil {
		return Position{}, fmt.Errorf("find position customerID=%s productID=%s: %w", holder.CustomerID, product.ID, err)
	}
	if len(positions) == 0 {
		return newPosition(holder, product), nil
	}
	return positions[0], nil
}

// lockPosition creates the position on the customer's first order for the product.
func lockPosition(tx *gorm.DB, holder investor, product Product) (Position, error) {
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(new(newPosition(holder, product))).Error; err != nil {
		return Position{}, fmt.Errorf("create position customerID=%s productID=%s: %w", holder.CustomerID, product.ID, err)
	}
	return findPosition(database.LockRows(tx), holder, product)
}

// buildOrder prices request at the product's latest price.
func buildOrder(db *gorm.DB, position Position, request api.OrderRequest) (Order, error) {
	order := Order{
		ID:          database.NewID(),
		PositionID:  position.ID,
		CustomerID:  position.CustomerID,
		ProductID:   position.ProductID,
		Product:     position.Product,
		Side:        request.Side,
		Status:      api.OrderStatusPlaced,
		AmountCents: request.AmountCents,
		CreatedAt:   db.NowFunc(),
	}
	if order.Side == api.OrderSideBuy {
		priceBuy(&order, order.Product.UnitPrice)
		return order, nil
	}
	holding, err := getAvailability(db, position)
	if err != nil {
		return Order{}, err
	}
	if order.Quantity, err = calculateSaleQuantity(request, order.Product, holding); err != nil {
		return Order{}, err
	}
	priceSale(&order, position, Price{PricedAt: order.CreatedAt, UnitPrice: order.Product.UnitPrice})
	return order, nil
}

func insertOrder(tx *gorm.DB, holder investor, order Order) error {
	if err := tx.Create(&order).Error; err != nil {
		return fmt.Errorf("create order positionID=%s: %w", order.PositionID, err)
	}
	if !requiresAcknowledgement(holder, order) {
		return nil
	}
	if err := tx.Create(&riskAcknowledgement{OrderID: order.ID, Profile: holder.Profile, ProductRisk: order.Product.Risk}).Error; err != nil {
		return fmt.Errorf("create risk acknowledgement orderID=%s: %w", order.ID, err)
	}
	return nil
}
