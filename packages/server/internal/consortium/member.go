package consortium

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/ledger"
)

// Customer is what this package reads about a quota's holder.
type Customer struct {
	ID        uuid.UUID
	LegalName string
	TaxID     string
	Status    api.CustomerStatus
}

func getMember(db *gorm.DB, quota Quota) (Customer, error) {
	var member Customer
	if err := db.Where("id = ?", quota.CustomerID).Take(&member).Error; err != nil {
		return Customer{}, fmt.Errorf("get holder of quota id=%s: %w", quota.ID, err)
	}
	return member, nil
}

// getActiveMember refuses a blocked holder. Blocking locks the holder's groups, so under the
// group's lock this cannot miss a concurrent block.
func getActiveMember(db *gorm.DB, quota Quota) (Customer, error) {
	member, err := getMember(db, quota)
	if err == nil && member.Status != api.CustomerStatusActive {
		return Customer{}, ledger.ErrCustomerBlocked
	}
	return member, err
}
