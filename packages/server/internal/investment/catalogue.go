package investment

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
)

const stockSettlementDays = 2

var (
	productCodePattern      = regexp.MustCompile(`^[A-Z][A-Z0-9]{2,11}$`)
	maxCDIPct               = decimal.NewFromInt(300)
	initialFixedIncomePrice = decimal.NewFromInt(1000)
)

// CreateProduct opens a product for purchase. A fund or stock starts at product.UnitPrice, and
// fixed income at R$1,000.
func CreateProduct(tx *gorm.DB, product Product) (Product, error) {
	product.ID, product.Code, product.IsOpen, product.PricedAt = database.NewID(), strings.ToUpper(product.Code), true, tx.NowFunc()
	if product.IsFixedIncome() {
		product.UnitPrice = initialFixedIncomePrice
	}
	if product.isStock() {
		product.SettlementDays = stockSettlementDays
	}
	if err := validateNewProduct(tx, product); err != nil {
		return Product{}, err
	}
	err := tx.Create(&product).Error
	if database.IsConstraintViolation(err, "investment_products_code") {
		return Product{}, ErrProductCodeInUse.WithField("code")
	}
	if err != nil {
		return Product{}, fmt.Errorf("create product code=%s: %w", product.Code, err)
	}
	return product, insertPrices(tx, []Price{product.getLatestPrice()})
}

func validateNewProduct(db *gorm.DB, product Product) error {
	if !productCodePattern.MatchString(product.Code) {
		return ErrProductCodeInvalid.WithField("code")
	}
	if !product.IsFixedIncome() {
		if cause := checkUnitPrice(product, product.UnitPrice); cause != "" {
			return apierror.NewValidationError(map[string]locale.Message{"unitPrice": locale.NewMessage(GetCauseMessageID(cause))})
		}
		return nil
	}
	if !product.CDIPct.IsPositive() || product.CDIPct.GreaterThan(maxCDIPct) {
		return ErrCDIPctOutOfRange.WithParams(locale.NewNumberParam("limit", maxCDIPct)).WithField("cdiPct")
	}
	_, err := listCDIRatesFrom(db, getToday(db))
	return err
}

// UpdateProduct changes the name, risk, minimum and availability. The other fields are terms on
// which customers have already bought.
func UpdateProduct(tx *gorm.DB, product Product) error {
	update := tx.Model(&Product{}).Where("id = ?", product.ID).Select("name", "risk", "min_cents", "is_open").Updates(product)
	if update.Error != nil {
		return fmt.Errorf("update product id=%s: %w", product.ID, update.Error)
	}
	if update.RowsAffected == 0 {
		return apierror.ErrNotFound
	}
	return nil
}

// GetProduct returns a product, open or closed, with its latest price.
func GetProduct(db *gorm.DB, productID uuid.UUID) (Product, error) {
	var product Product
	if err := selectProducts(db).Where("id = ?", productID).Take(&product).Error; err != nil {
		return Product{}, fmt.Errorf("get product id=%s: %w", productID, err)
	}
	return product, nil
}

// ListProducts returns the products that match the conditions of query, lowest risk first.
func ListProducts(query *gorm.DB) ([]Product, error) {
	var products []Product
	if err := selectProducts(query).Order("risk, name, code").Find(&products).Error; err != nil {
		return nil, fmt.Errorf("list products: %w", err)
	}
	return products, nil
}

// GetCatalogue returns the open products as they apply to a customer.
func (s *Service) GetCatalogue(ctx context.Context, customerID uuid.UUID) (api.InvestmentCatalogue, error) {
	db := s.DB.WithContext(ctx)
	holder, err := getInvestor(db, customerID)
	if err != nil {
		return api.InvestmentCatalogue{}, err
	}
	products, err := ListProducts(db.Where("is_open"))
	if err != nil {
		return api.InvestmentCatalogue{}, err
	}
	catalogue := api.InvestmentCatalogue{InvestorProfile: holder.Profile, Products: make([]api.InvestmentProduct, len(products))}
	for index, product := range products {
		catalogue.Products[index] = product.toResponse(ctx, holder)
	}
	return catalogue, nil
}

// GetProductDetail returns a product as it applies to a customer, with its price history.
func (s *Service) GetProductDetail(ctx context.Context, customerID, productID uuid.UUID) (api.InvestmentProductDetail, error) {
	db := s.DB.WithContext(ctx)
	holder, err := getInvestor(db, customerID)
	if err != nil {
		return api.InvestmentProductDetail{}, err
	}
	product, err := GetProduct(db, productID)
	if err != nil {
		return api.InvestmentProductDetail{}, err
	}
	history, err := getPriceHistory(db, productID)
	return api.InvestmentProductDetail{InvestorProfile: holder.Profile, Product: product.toResponse(ctx, holder), History: history}, err
}
