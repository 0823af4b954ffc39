package payment

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/database"
	"porteira/server/internal/pix"
)

// PixKey maps a key, in its stored form, to an account.
type PixKey struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	Type      pix.KeyType
	Value     string
	CreatedAt time.Time
}

// StorePixKey registers a key whose ownership the caller has proved.
func StorePixKey(tx *gorm.DB, accountID uuid.UUID, key pix.Key) (PixKey, error) {
	pixKey := PixKey{ID: database.NewID(), AccountID: accountID, Type: key.Type, Value: key.Value}
	if err := tx.Create(&pixKey).Error; err != nil {
		return PixKey{}, fmt.Errorf("store pix key accountID=%s type=%s: %w", accountID, key.Type, err)
	}
	return pixKey, nil
}

type keyHolder struct {
	PixKeyID  uuid.UUID
	AccountID uuid.UUID
	LegalName string
	TaxID     string
}

// findKeyHolder returns nil for a key that is not held here. It refuses the payer's own key.
func findKeyHolder(db *gorm.DB, payerAccountID uuid.UUID, key pix.Key) (*keyHolder, error) {
	var holder keyHolder
	result := db.Raw(`
		SELECT pix_keys.id AS pix_key_id, pix_keys.account_id, customers.legal_name, customers.tax_id
		FROM pix_keys
		JOIN accounts ON accounts.id = pix_keys.account_id
		JOIN customers ON customers.id = accounts.customer_id
		WHERE pix_keys.value = ?`, key.Value).Find(&holder)
	switch {
	case result.Error != nil:
		return nil, fmt.Errorf("find holder of pix key type=%s: %w", key.Type, result.Error)
	case result.RowsAffected == 0:
		return nil, nil
	case holder.AccountID == payerAccountID:
		return nil, ErrSelfPayment
	default:
		return &holder, nil
	}
}

// explainKeyError converts an error of pix.ParseKey to a refusal of the request field fieldName.
func explainKeyError(err error, fieldName string) error {
	switch {
	case errors.Is(err, pix.ErrEmptyKey):
		return ErrEmptyPixKey.WithField(fieldName)
	case errors.Is(err, pix.ErrAmbiguousKey):
		return ErrAmbiguousPixKey.WithField(fieldName)
	default:
		return ErrInvalidPixKey.WithField(fieldName)
	}
}
