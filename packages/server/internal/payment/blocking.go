package payment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
)

// CancelAuthorizedPayments refunds the account's scheduled wires. It locks them, and then the account.
func (*Service) CancelAuthorizedPayments(tx *gorm.DB, account ledger.Account) error {
	scheduledWires, err := listScheduledWires(database.LockRows(tx), account.ID)
	if err != nil {
		return err
	}
	for _, scheduled := range scheduledWires {
		if err := revokeWire(tx, account.CustomerID, &scheduled); err != nil {
			return err
		}
	}
	return nil
}

// revokeWire cancels a locked wire on the bank's initiative, and tells the customer.
func revokeWire(tx *gorm.DB, customerID uuid.UUID, scheduled *ledger.Transaction) error {
	refund, err := refundWire(tx, scheduled)
	if err != nil {
		return err
	}
	return notifyCustomer(tx, customerID, "notification.scheduled_wire_revoked", refund)
}
