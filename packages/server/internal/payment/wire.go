package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/clearing"
	"porteira/server/internal/ledger"
	"porteira/server/internal/usertext"
)

const scheduledWiresLink = "scheduled-wires"

// wire holds the destination of a ted_out transaction.
type wire struct {
	TransactionID uuid.UUID `gorm:"primaryKey"`
	AccountID     uuid.UUID
	Payee         clearing.Payee `gorm:"serializer:json"`
	CreatedAt     time.Time
}

// PreviewWire applies the rules of SendWire without locking or writing.
func (s *Service) PreviewWire(ctx context.Context, payerAccountID uuid.UUID, request api.TransferRequest) (api.TransferPreview, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	recipient, err := resolveWireRecipient(db, payerAccountID, request.WireAccount)
	if err != nil {
		return api.TransferPreview{}, err
	}
	payer, err := ledger.GetAccount(db, payerAccountID)
	if err != nil {
		return api.TransferPreview{}, err
	}
	if err := ledger.CheckDebit(db, payer, request.AmountCents, now); err != nil {
		return api.TransferPreview{}, err
	}
	wasPaidBefore, err := hasPaidBankAccount(db, payerAccountID, recipient.payee)
	return api.TransferPreview{
		BalanceAfterCents: payer.BalanceCents - request.AmountCents,
		IsFirstPayment:    !wasPaidBefore,
		ExecuteAt:         getNextWindowStart(now),
	}, err
}

// SendWire debits the payer and returns their transaction. Outside the wire window the transaction
// is pending, and the amount waits in ledger.Clearing for ExecuteDueWires.
func SendWire(tx *gorm.DB, payerAccountID uuid.UUID, request api.TransferRequest) (ledger.Transaction, error) {
	recipient, err := resolveWireRecipient(tx, payerAccountID, request.WireAccount)
	if err != nil {
		return ledger.Transaction{}, err
	}
	locked, err := recipient.lockAccounts(tx, payerAccountID)
	if err != nil {
		return ledger.Transaction{}, err
	}
	bankName, _ := FindBankName(recipient.payee.BankCode)
	debit := ledger.Movement{
		AccountID:                payerAccountID,
		Kind:                     api.TransactionKindTedOut,
		AmountCents:              -request.AmountCents,
		Counterparty:             ledger.Party{Name: recipient.payee.Name, TaxID: recipient.payee.TaxID, Institution: bankName},
		IsCounterpartyTaxIDTyped: true,
		Description:              usertext.CleanLine(request.Description),
		Details:                  buildDetails(recipient.payee),
		ExecuteAt:                getNextWindowStart(locked.LockedAt),
	}
	if !debit.ExecuteAt.IsZero() {
		debit.Details.Link = scheduledWiresLink
	}

	var sent ledger.Transaction
	if recipient.isCustomer() && debit.ExecuteAt.IsZero() {
		sent, _, err = postBetweenCustomers(tx, locked, debit, recipient.accountID)
	} else {
		sent, err = postToClearing(tx, locked, debit, recipient.payee)
	}
	if err != nil {
		return ledger.Transaction{}, err
	}
	if err := tx.Create(&wire{TransactionID: sent.ID, AccountID: payerAccountID, Payee: recipient.payee}).Error; err != nil {
		return ledger.Transaction{}, fmt.Errorf("store wire transactionID=%s: %w", sent.ID, err)
	}
	return sent, nil
}

// GetWireOverview returns the scheduled wires, the recent recipients and the state of the window.
func (s *Service) GetWireOverview(ctx context.Context, accountID uuid.UUID) (api.WireOverview, error) {
	db := s.DB.WithContext(ctx)
	scheduledWires, err := listScheduledWires(db, accountID)
	if err != nil {
		return api.WireOverview{}, err
	}
	overview := api.WireOverview{ScheduledWires: []api.Transaction{}, NextWindowAt: getNextWindowStart(s.Clock.Now())}
	for _, transaction := range scheduledWires {
		overview.ScheduledWires = append(overview.ScheduledWires, transaction.ToResponse(ctx))
	}
	overview.RecentRecipients, err = listRecentWireRecipients(db, accountID)
	return overview, err
}

// getNextWindowStart returns the zero time while the wire window is open.
func getNextWindowStart(now time.Time) time.Time {
	if executeAt := calendar.GetWireExecutionTime(now); executeAt.After(now) {
		return executeAt
	}
	return time.Time{}
}
