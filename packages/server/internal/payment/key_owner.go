package payment

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/locale"
)

// maxKeyCounts are the limits per account of the Pix key directory (DICT).
var maxKeyCounts = map[api.CustomerKind]int{api.CustomerKindIndividual: 5, api.CustomerKindCompany: 20}

// keyOwner is a customer with their account number and Pix keys, oldest first.
type keyOwner struct {
	Kind          api.CustomerKind
	LegalName     string
	TaxID         string
	Phone         string
	Branch        string
	AccountNumber string
	Keys          []PixKey `gorm:"-"`
}

func getKeyOwner(db *gorm.DB, accountID uuid.UUID) (keyOwner, error) {
	var owner keyOwner
	err := db.Raw(`
		SELECT kind, legal_name, tax_id, phone, branch, number AS account_number
		FROM accounts JOIN customers ON customers.id = accounts.customer_id
		WHERE accounts.id = ?`, accountID).Take(&owner).Error
	if err != nil {
		return keyOwner{}, fmt.Errorf("get key owner accountID=%s: %w", accountID, err)
	}
	if err := db.Where("account_id = ?", accountID).Order("created_at, id").Find(&owner.Keys).Error; err != nil {
		return keyOwner{}, fmt.Errorf("list pix keys accountID=%s: %w", accountID, err)
	}
	return owner, nil
}

// checkNewKey refuses a key that the owner already has, or has no room for.
func (o keyOwner) checkNewKey(value string) error {
	if slices.ContainsFunc(o.Keys, func(key PixKey) bool { return key.Value == value }) {
		return ErrPixKeyAlreadyOwned
	}
	if maxKeyCount := maxKeyCounts[o.Kind]; len(o.Keys) >= maxKeyCount {
		return ErrPixKeyLimit.WithParams(locale.NewIntegerParam("limit", maxKeyCount))
	}
	return nil
}
