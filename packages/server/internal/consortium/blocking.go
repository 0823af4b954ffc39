package consortium

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

// CancelAuthorizedPayments withdraws the customer's open bids and refuses their unpaid
// disbursements. It locks their groups and no account.
func (s *Service) CancelAuthorizedPayments(tx *gorm.DB, account ledger.Account) error {
	var groups []Group
	err := database.LockRows(tx).Where("id IN (SELECT group_id FROM quotas WHERE customer_id = ?)", account.CustomerID).Order("id").Find(&groups).Error
	if err != nil {
		return fmt.Errorf("lock groups customerID=%s: %w", account.CustomerID, err)
	}
	if err := withdrawOpenBids(tx.Where("quota_id IN (?)", selectQuotaIDs(tx, account.CustomerID))); err != nil {
		return err
	}

	var disbursementIDs []uuid.UUID
	err = selectUnpaidDisbursements(tx).Where("quota_id IN (?)", selectQuotaIDs(tx, account.CustomerID)).Pluck("id", &disbursementIDs).Error
	if err != nil {
		return fmt.Errorf("list unpaid disbursements customerID=%s: %w", account.CustomerID, err)
	}
	for _, disbursementID := range disbursementIDs {
		if err := refuseUnpaidDisbursement(tx, disbursementID, locale.NewMessage("disbursement_refusal.security")); err != nil {
			return err
		}
	}
	return nil
}
