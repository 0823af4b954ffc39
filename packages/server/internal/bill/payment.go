package bill

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/boleto"
	"porteira/server/internal/calendar"
	"porteira/server/internal/clearing"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/usertext"
)

// Payment links a barcode to the transaction that paid it.
type Payment struct {
	TransactionID uuid.UUID `gorm:"primaryKey"`
	Barcode       string
	TotalCents    int64
	// IsRepeatable marks a bill with no amount of its own, such as a card invoice, which stays open.
	IsRepeatable bool
	CreatedAt    time.Time
	ReturnedAt   *time.Time
}

// TableName implements GORM's Tabler.
func (Payment) TableName() string { return "bill_payments" }

// PayBill debits a bill's total, queues it for clearing and returns the payer's transaction.
func PayBill(tx *gorm.DB, accountID uuid.UUID, request api.BillPaymentRequest) (ledger.Transaction, error) {
	today := calendar.GetDate(tx.NowFunc())
	slip, err := ParseLine(request.DigitableLine, today)
	if err != nil {
		return ledger.Transaction{}, err
	}
	// An unregistered bill has no row to lock, so payers of one barcode queue on an advisory lock.
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", slip.Barcode).Error; err != nil {
		return ledger.Transaction{}, fmt.Errorf("lock barcode: %w", err)
	}
	quote, err := quoteSlip(tx, slip, request.AmountCents, today)
	switch {
	case err != nil:
		return ledger.Transaction{}, err
	case quote.amountCents == 0:
		return ledger.Transaction{}, ErrAmountRequired.WithField("amountCents")
	case quote.charges.TotalCents != request.TotalCents:
		return ledger.Transaction{}, ErrTotalChanged.WithParams(locale.NewAmountParam("total", quote.charges.TotalCents))
	}
	return postPayment(tx, accountID, slip, quote, usertext.CleanLine(request.Description))
}

func postPayment(tx *gorm.DB, accountID uuid.UUID, slip boleto.Slip, quote quote, description string) (ledger.Transaction, error) {
	totalCents := quote.charges.TotalCents
	transaction, err := ledger.PostMovement(tx, ledger.Movement{
		AccountID:    accountID,
		Kind:         api.TransactionKindBill,
		AmountCents:  -totalCents,
		Counterparty: quote.payee,
		Description:  description,
		Details: api.TransactionDetails{
			DigitableLine: slip.FormatLine(),
			DueDate:       quote.dueDate,
			FineCents:     quote.charges.FineCents,
			InterestCents: quote.charges.InterestCents,
		},
	}, ledger.Clearing)
	if err != nil {
		return ledger.Transaction{}, err
	}
	payment := Payment{TransactionID: transaction.ID, Barcode: slip.Barcode, TotalCents: totalCents, IsRepeatable: quote.isOpenAmount}
	if err := tx.Create(&payment).Error; err != nil {
		return ledger.Transaction{}, fmt.Errorf("create bill payment transactionID=%s: %w", transaction.ID, err)
	}
	return transaction, clearing.AddItem(tx, clearing.Item{
		SourceKind:  clearing.SourceKindBill,
		SourceID:    transaction.ID,
		AmountCents: totalCents,
		Payee:       clearing.Payee{Name: quote.payee.Name, TaxID: quote.payee.TaxID, BankCode: slip.BankCode, Barcode: slip.Barcode},
	})
}

// ListPaidBarcodes returns those of barcodes that cannot be paid again.
func ListPaidBarcodes(db *gorm.DB, barcodes ...string) ([]string, error) {
	var paidBarcodes []string
	err := db.Model(&Payment{}).Where("barcode IN ? AND NOT is_repeatable AND returned_at IS NULL", barcodes).Pluck("barcode", &paidBarcodes).Error
	if err != nil {
		return nil, fmt.Errorf("list paid barcodes count=%d: %w", len(barcodes), err)
	}
	return paidBarcodes, nil
}

func checkUnpaid(db *gorm.DB, barcode string) error {
	paidBarcodes, err := ListPaidBarcodes(db, barcode)
	if len(paidBarcodes) > 0 {
		return ErrAlreadyPaid
	}
	return err
}
