package consortium

import (
	"fmt"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/clearing"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

// HandleReturn puts a payment that the seller's bank returned back in the common fund, and reopens the letter.
func (s *Service) HandleReturn(tx *gorm.DB, item clearing.Item) error {
	disbursement, err := lockDisbursement(tx, item.SourceID)
	if err != nil {
		return err
	}
	if disbursement.Status != api.DisbursementStatusPaid {
		return fmt.Errorf("return disbursement id=%s status=%s: %w", disbursement.ID, disbursement.Status, ErrDisbursementDecided)
	}
	if err := creditCommonFund(tx, disbursement.Quota.Group, ledger.Clearing, disbursement.InvoiceCents); err != nil {
		return err
	}
	return reopenLetter(tx, disbursement, locale.NewMessage("disbursement_refusal.returned"))
}
