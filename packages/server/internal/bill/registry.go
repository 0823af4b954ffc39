package bill

import (
	"cmp"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/apierror"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/money"
)

// Refusals of a registration.
var (
	ErrAlreadyRegistered = apierror.Define(http.StatusConflict, "bill_already_registered")
	ErrAmountMismatch    = apierror.Define(http.StatusUnprocessableEntity, "bill_amount_mismatch")
	ErrLatePctTooHigh    = apierror.Define(http.StatusUnprocessableEntity, "bill_late_pct_too_high")
)

// maxLatePct catches a misplaced decimal separator in a fine or a monthly rate.
var maxLatePct = decimal.NewFromInt(20)

// Registration is what an operator records about a barcode. A zero AmountCents or DueDate takes the
// barcode's. A due date may differ from the barcode's, since a payee can extend it; an amount may not.
type Registration struct {
	PayeeName   string
	PayeeTaxID  string
	AmountCents int64
	DueDate     calendar.Date
	money.LateTerms
}

// RegisteredBill is one entry of the registry.
type RegisteredBill struct {
	ID      uuid.UUID
	Barcode string
	Registration
	CreatedAt time.Time
}

// GetCursor returns the bill's position in the registry.
func (b RegisteredBill) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: b.CreatedAt, ID: b.ID}
}

// RegisterBill adds the bill of a line or barcode to the registry.
func RegisterBill(tx *gorm.DB, digitableLine string, registration Registration) (RegisteredBill, error) {
	registered := RegisteredBill{ID: database.NewID()}
	if err := registered.applyRegistration(digitableLine, registration, tx.NowFunc()); err != nil {
		return RegisteredBill{}, err
	}
	err := tx.Create(&registered).Error
	if database.IsConstraintViolation(err, "registered_bills_barcode") {
		return RegisteredBill{}, ErrAlreadyRegistered.WithField("digitableLine")
	}
	if err != nil {
		return RegisteredBill{}, fmt.Errorf("register bill id=%s: %w", registered.ID, err)
	}
	return registered, nil
}

// GetRegisteredBill returns one entry of the registry.
func GetRegisteredBill(db *gorm.DB, billID uuid.UUID) (RegisteredBill, error) {
	var registered RegisteredBill
	if err := db.Where("id = ?", billID).Take(&registered).Error; err != nil {
		return RegisteredBill{}, fmt.Errorf("get registered bill id=%s: %w", billID, err)
	}
	return registered, nil
}

// UpdateRegisteredBill replaces a bill's registration. Earlier payments keep their receipts.
func UpdateRegisteredBill(tx *gorm.DB, billID uuid.UUID, registration Registration) error {
	registered, err := GetRegisteredBill(tx, billID)
	if err != nil {
		return err
	}
	if err := registered.applyRegistration(registered.Barcode, registration, tx.NowFunc()); err != nil {
		return err
	}
	err = tx.Select("payee_name", "payee_tax_id", "amount_cents", "due_date", "fine_pct", "monthly_interest_pct").Updates(&registered).Error
	if err != nil {
		return fmt.Errorf("update registered bill id=%s: %w", billID, err)
	}
	return nil
}

// RemoveRegisteredBill makes a bill unregistered again. It stays paid if it was paid.
func RemoveRegisteredBill(tx *gorm.DB, billID uuid.UUID) error {
	if err := tx.Where("id = ?", billID).Delete(&RegisteredBill{}).Error; err != nil {
		return fmt.Errorf("remove registered bill id=%s: %w", billID, err)
	}
	return nil
}

func (b *RegisteredBill) applyRegistration(digitableLine string, registration Registration, now time.Time) error {
	slip, err := ParseLine(digitableLine, calendar.GetDate(now))
	pctRefusal := ErrLatePctTooHigh.WithParams(locale.NewNumberParam("limit", maxLatePct))
	switch {
	case err != nil:
		return err
	case slip.AmountCents != 0 && registration.AmountCents != 0 && registration.AmountCents != slip.AmountCents:
		return ErrAmountMismatch.WithParams(locale.NewAmountParam("amount", slip.AmountCents)).WithField("amount")
	case registration.FinePct.GreaterThan(maxLatePct):
		return pctRefusal.WithField("finePct")
	case registration.MonthlyInterestPct.GreaterThan(maxLatePct):
		return pctRefusal.WithField("monthlyInterestPct")
	}
	b.Barcode, b.Registration = slip.Barcode, registration
	b.AmountCents = cmp.Or(registration.AmountCents, slip.AmountCents)
	b.DueDate = cmp.Or(registration.DueDate, slip.DueDate)
	return nil
}
