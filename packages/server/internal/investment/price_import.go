package investment

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/database"
	"porteira/server/internal/investment/pricefile"
)

// PriceImport holds an operator's prices between their preview and their publication.
type PriceImport struct {
	ID          uuid.UUID
	Rows        []pricefile.Row `gorm:"serializer:json"`
	CreatedAt   time.Time
	PublishedAt *time.Time
}

// TableName implements GORM's schema.Tabler.
func (PriceImport) TableName() string { return "investment_price_imports" }

// CreatePriceImport stores rows for a preview. An invalid row gives a *pricefile.RowError.
func CreatePriceImport(tx *gorm.DB, rows []pricefile.Row) (PriceImport, error) {
	if _, err := validatePrices(tx, rows); err != nil {
		return PriceImport{}, err
	}
	priceImport := PriceImport{ID: database.NewID(), Rows: rows}
	if err := tx.Create(&priceImport).Error; err != nil {
		return PriceImport{}, fmt.Errorf("create price import rowCount=%d: %w", len(rows), err)
	}
	return priceImport, nil
}

// GetPriceImport returns an import, published or not.
func GetPriceImport(db *gorm.DB, importID uuid.UUID) (PriceImport, error) {
	var priceImport PriceImport
	if err := db.Where("id = ?", importID).Take(&priceImport).Error; err != nil {
		return PriceImport{}, fmt.Errorf("get price import id=%s: %w", importID, err)
	}
	return priceImport, nil
}

// PublishPriceImport is PublishPrices for a previewed import. Repeating it changes nothing.
func PublishPriceImport(tx *gorm.DB, priceImport PriceImport) error {
	if err := PublishPrices(tx, priceImport.Rows); err != nil {
		return err
	}
	if err := tx.Model(&priceImport).Where("published_at IS NULL").Update("published_at", tx.NowFunc()).Error; err != nil {
		return fmt.Errorf("publish price import id=%s: %w", priceImport.ID, err)
	}
	return nil
}
