package seed

import (
	"context"
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/bill"
	"porteira/server/internal/calendar"
	"porteira/server/internal/ledger"
	"porteira/server/internal/money"
)

const (
	powerSegment   = 3
	telecomSegment = 4
)

var (
	powerUtility     = newCompany("Energia Rural do Cerrado", "81ERC174", "")
	internetProvider = newCompany("Conecta Campo Internet", "82CCI285", "")
	partsStore       = newCompany("Agropeças Rio Claro", "83ARC396", "")
)

type seededBill struct {
	payee   ledger.Party
	barcode string
	dueDate calendar.Date
}

func (t *timeline) addBills() {
	for monthIndex := range 12 {
		dayCount, serialNumber := 30*monthIndex, int64(7_305_100+monthIndex)
		variationCents := int64(monthIndex*5%7) * 61_37
		dueDate := t.today.AddDays(-dayCount - 2)

		powerBarcode := fixture.BuildCollectionBarcode(powerSegment, 1_184_62+variationCents, serialNumber)
		t.addPaidBill(t.getPastTime(dayCount+4, 8, 25), seededBill{powerUtility, powerBarcode, dueDate}, "Energia da sede e da ordenha")
		internetBarcode := fixture.BuildCollectionBarcode(telecomSegment, 249_90, serialNumber)
		t.addPaidBill(t.getPastTime(dayCount+4, 8, 31), seededBill{internetProvider, internetBarcode, dueDate}, "Internet da fazenda")
		partsBarcode := fixture.BuildBankBarcode("748", 1_730_00+4*variationCents, dueDate, serialNumber)
		t.addPaidBill(t.getPastTime(dayCount+2, 11, 5), seededBill{partsStore, partsBarcode, dueDate}, "Peças do trator")
	}

	// These barcodes hold no due date, so their lines are the same on any day. docs/bills.md lists them.
	registeredAt := t.getPastTime(1, 7, 0)
	t.addRegisteredBill(registeredAt, seededBill{powerUtility, fixture.BuildCollectionBarcode(powerSegment, 1_342_18, 1), t.today.AddDays(9)})
	t.addRegisteredBill(registeredAt, seededBill{feedSupplier, fixture.BuildBankBarcode("237", 1_170_00, calendar.Date{}, 1), t.today.AddDays(-15)})
	t.addRegisteredBill(registeredAt, seededBill{fuelStation, fixture.BuildBankBarcode("104", 0, calendar.Date{}, 1), calendar.Date{}})
}

func (t *timeline) addRegisteredBill(eventTime time.Time, seeded seededBill) {
	t.addTransaction(eventTime, func(tx *gorm.DB) error {
		_, err := bill.RegisterBill(tx, seeded.barcode, bill.Registration{
			PayeeName: seeded.payee.Name, PayeeTaxID: seeded.payee.TaxID, DueDate: seeded.dueDate, LateTerms: money.StandardLateTerms,
		})
		return err
	})
}

// addPaidBill registers a bill, which the rancher pays a week later.
func (t *timeline) addPaidBill(paidAt time.Time, seeded seededBill, description string) {
	t.addRegisteredBill(paidAt.AddDate(0, 0, -7), seeded)
	t.addEvent(paidAt, func(ctx context.Context) error {
		accountID := t.customers.rancher.AccountID
		preview, err := t.app.Bills.PreviewBill(ctx, accountID, api.BillPreviewRequest{DigitableLine: seeded.barcode})
		if err != nil {
			return err
		}
		return t.app.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			_, err := bill.PayBill(tx, accountID, api.BillPaymentRequest{DigitableLine: seeded.barcode, TotalCents: *preview.TotalCents, Description: description})
			return err
		})
	})
}
