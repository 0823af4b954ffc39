package payment

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// accountHolder is the customer behind a Pix key or an account number.
type accountHolder struct {
	// PixKeyID is set only by findKeyHolder.
	PixKeyID  uuid.UUID
	AccountID uuid.UUID
	LegalName string
	TaxID     string
}

// findKeyHolder returns nil for a key, in the stored form, that is not held here.
func findKeyHolder(db *gorm.DB, pixKey string) (*accountHolder, error) {
	return findHolder(db.Raw(`
		SELECT pix_keys.id AS pix_key_id, pix_keys.account_id, customers.legal_name, customers.tax_id
		FROM pix_keys
		JOIN accounts ON accounts.id = pix_keys.account_id
		JOIN customers ON customers.id = accounts.customer_id
		WHERE pix_keys.value = ?`, pixKey))
}

// findAccountHolder returns nil when filter, a condition on accounts and customers, matches no row.
func findAccountHolder(filter *gorm.DB) (*accountHolder, error) {
	return findHolder(filter.Table("accounts").Joins("JOIN customers ON customers.id = accounts.customer_id").
		Select("accounts.id AS account_id, customers.legal_name, customers.tax_id"))
}

func findHolder(query *gorm.DB) (*accountHolder, error) {
	var holder accountHolder
	result := query.Find(&holder)
	switch {
	case result.Error != nil:
		return nil, fmt.Errorf("find account holder: %w", result.Error)
	case result.RowsAffected == 0:
		return nil, nil
	default:
		return &holder, nil
	}
}
