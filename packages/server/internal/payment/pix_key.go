package payment

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/apierror"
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

// findRecipient is findKeyHolder with the payer's own key refused.
func findRecipient(db *gorm.DB, payerAccountID uuid.UUID, key pix.Key) (*accountHolder, error) {
	holder, err := findKeyHolder(db, key.Value)
	if holder != nil && holder.AccountID == payerAccountID {
		return nil, ErrSelfPayment
	}
	return holder, err
}

// explainKeyError converts an error of pix.ParseKey to a refusal.
func explainKeyError(err error) *apierror.Error {
	switch {
	case errors.Is(err, pix.ErrEmptyKey):
		return ErrEmptyPixKey
	case errors.Is(err, pix.ErrAmbiguousKey):
		return ErrAmbiguousPixKey
	default:
		return ErrInvalidPixKey
	}
}
