package bill

import (
	"fmt"

	"gorm.io/gorm"

	"porteira/server/internal/clearing"
	"porteira/server/internal/payment"
)

// HandleReturn reopens the bill of a returned clearing item and refunds its payer.
func (s *Service) HandleReturn(tx *gorm.DB, item clearing.Item) error {
	if err := tx.Model(&Payment{}).Where("transaction_id = ?", item.SourceID).Update("returned_at", tx.NowFunc()).Error; err != nil {
		return fmt.Errorf("reopen bill transactionID=%s: %w", item.SourceID, err)
	}
	return payment.RefundReturnedTransaction(tx, item.SourceID)
}
