package payment

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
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

// ToResponse returns the API form.
func (k PixKey) ToResponse() api.PixKey {
	return api.PixKey{ID: k.ID, AccountID: k.AccountID, Type: api.PixKeyType(k.Type), Value: k.Value}
}

// RegisterPixKey adds the customer's own tax ID or phone number, an e-mail address that they have
// verified, or a random key.
func RegisterPixKey(tx *gorm.DB, accountID uuid.UUID, request api.PixKeyRequest) (PixKey, error) {
	// The lock makes concurrent registrations count each other's keys.
	if _, err := ledger.LockAccounts(tx, accountID); err != nil {
		return PixKey{}, err
	}
	owner, err := getKeyOwner(tx, accountID)
	if err != nil {
		return PixKey{}, err
	}
	key := pix.Key{Type: pix.KeyType(request.Type)}
	switch key.Type {
	case pix.KeyTypeTaxID:
		key.Value = owner.TaxID
	case pix.KeyTypePhone:
		key.Value = owner.Phone
	case pix.KeyTypeRandom:
		key.Value = uuid.NewString()
	case pix.KeyTypeEmail:
		if key.Value, err = consumeEmailCode(tx, accountID, request.EmailCodeID); err != nil {
			return PixKey{}, err
		}
	}
	if err := owner.checkNewKey(key.Value); err != nil {
		return PixKey{}, err
	}
	return StorePixKey(tx, accountID, key)
}

// StorePixKey registers a key whose ownership the caller has proved.
func StorePixKey(tx *gorm.DB, accountID uuid.UUID, key pix.Key) (PixKey, error) {
	pixKey := PixKey{ID: database.NewID(), AccountID: accountID, Type: key.Type, Value: key.Value}
	err := tx.Create(&pixKey).Error
	if database.IsConstraintViolation(err, "pix_keys_value_key") {
		return PixKey{}, ErrPixKeyInUse
	}
	if err != nil {
		return PixKey{}, fmt.Errorf("store pix key accountID=%s type=%s: %w", accountID, key.Type, err)
	}
	return pixKey, nil
}

func deletePixKey(tx *gorm.DB, accountID, pixKeyID uuid.UUID) (PixKey, error) {
	var deleted PixKey
	result := tx.Clauses(clause.Returning{}).Where("id = ? AND account_id = ?", pixKeyID, accountID).Delete(&deleted)
	if result.Error != nil {
		return PixKey{}, fmt.Errorf("delete pix key id=%s: %w", pixKeyID, result.Error)
	}
	if result.RowsAffected == 0 {
		return PixKey{}, apierror.ErrNotFound
	}
	return deleted, nil
}

// DeletePhoneKey removes the key of a phone number that the customer no longer has. The caller
// holds the account lock, so that RegisterPixKey cannot add the old number again.
func DeletePhoneKey(tx *gorm.DB, accountID uuid.UUID) (wasDeleted bool, err error) {
	result := tx.Where("account_id = ? AND type = ?", accountID, pix.KeyTypePhone).Delete(&PixKey{})
	if result.Error != nil {
		return false, fmt.Errorf("delete phone key accountID=%s: %w", accountID, result.Error)
	}
	return result.RowsAffected > 0, nil
}
