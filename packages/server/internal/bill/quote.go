package bill

import (
	"cmp"
	"context"
	"fmt"
	"strconv"

	"gorm.io/gorm"

	"porteira/server/internal/boleto"
	"porteira/server/internal/calendar"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/money"
	"porteira/server/internal/referencedata"
)

// quote is what paying a slip costs on one day.
type quote struct {
	payee        ledger.Party
	isRegistered bool
	// isOpenAmount means that the payer supplies amountCents, which is 0 until then.
	isOpenAmount bool
	amountCents  int64
	dueDate      calendar.Date
	daysLate     int
	lateTerms    money.LateTerms
	charges      money.LateCharges
}

// quoteSlip completes slip from the registry. It refuses a bill that is already paid.
func quoteSlip(db *gorm.DB, slip boleto.Slip, payerAmountCents int64, today calendar.Date) (quote, error) {
	if err := checkUnpaid(db, slip.Barcode); err != nil {
		return quote{}, err
	}
	var registered RegisteredBill
	lookup := db.Where("barcode = ?", slip.Barcode).Find(&registered)
	if lookup.Error != nil {
		return quote{}, fmt.Errorf("find registered bill: %w", lookup.Error)
	}

	result := quote{
		payee:        describeIssuer(db.Statement.Context, slip),
		isRegistered: lookup.RowsAffected > 0,
		isOpenAmount: slip.AmountCents == 0 && registered.AmountCents == 0,
		amountCents:  cmp.Or(slip.AmountCents, registered.AmountCents, payerAmountCents),
		dueDate:      cmp.Or(registered.DueDate, slip.DueDate),
		lateTerms:    money.StandardLateTerms,
	}
	if result.isRegistered {
		result.payee.Name, result.payee.TaxID = registered.PayeeName, registered.PayeeTaxID
		result.lateTerms = registered.LateTerms
	}
	if !result.dueDate.IsZero() {
		result.daysLate = calendar.CountDaysLate(result.dueDate, today)
	}
	result.charges = money.CalculateLateCharges(result.amountCents, result.daysLate, result.lateTerms)
	return result, nil
}

// describeIssuer returns all that a barcode says about its payee: the collection segment or the issuing bank.
func describeIssuer(ctx context.Context, slip boleto.Slip) ledger.Party {
	if slip.Kind == boleto.KindCollection {
		return ledger.Party{Name: locale.NewMessage("bill.segment." + strconv.Itoa(slip.Segment)).Translate(ctx)}
	}
	bank, isListed := referencedata.FindBank(slip.BankCode)
	if !isListed {
		bank.Name = locale.NewMessage("bill.unlisted_issuer", locale.NewTextParam("code", cmp.Or(slip.ISPB, slip.BankCode))).Translate(ctx)
	}
	return ledger.Party{Name: bank.Name, Institution: bank.Name}
}
