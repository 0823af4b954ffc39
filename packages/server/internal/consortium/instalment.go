package consortium

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/ledger"
)

type instalmentPayment struct {
	QuotaID       uuid.UUID
	Number        int
	AmountCents   int64
	FineCents     int64
	InterestCents int64
	TransactionID uuid.UUID
}

// PayInstalment pays the oldest unpaid instalment. The request names the number and total that the
// member reviewed, so a payment that races automatic debit cannot pay the following month.
func PayInstalment(tx *gorm.DB, customerID, quotaID uuid.UUID, request api.InstalmentPaymentRequest) (ledger.Transaction, error) {
	quota, err := lockOwnQuota(tx, customerID, quotaID)
	if err != nil {
		return ledger.Transaction{}, err
	}
	instalment, exists := quota.GetNextInstalment(getToday(tx))
	switch {
	case request.Number <= quota.LastPaidNumber:
		return ledger.Transaction{}, ErrInstalmentAlreadyPaid
	case !exists:
		return ledger.Transaction{}, ErrNoInstalmentDue
	case request.Number != instalment.Number || request.TotalCents != instalment.TotalCents:
		return ledger.Transaction{}, ErrQuotaAmountChanged
	}
	return debitInstalment(tx, &quota, instalment)
}

// debitInstalment pays a locked quota's next instalment from the member's account. A refused debit
// changes neither the database nor quota.
func debitInstalment(tx *gorm.DB, quota *Quota, instalment api.Instalment) (ledger.Transaction, error) {
	debit := quota.newMovement(-instalment.TotalCents, quota.newInstalmentLabel(instalment))
	debit.Details.DueDate, debit.Details.FineCents, debit.Details.InterestCents = instalment.DueDate, instalment.FineCents, instalment.InterestCents
	lateChargesCents := instalment.FineCents + instalment.InterestCents
	split := quota.Group.splitPayment(quota.getPaidCents(), instalment.AmountCents)
	split.ReserveFundCents += lateChargesCents
	transactions, err := ledger.PostEntry(tx, quota.Group.newEntry(debit, split))
	if err != nil {
		return ledger.Transaction{}, err
	}

	payment := instalmentPayment{
		QuotaID:       quota.ID,
		Number:        instalment.Number,
		AmountCents:   instalment.AmountCents,
		FineCents:     instalment.FineCents,
		InterestCents: instalment.InterestCents,
		TransactionID: transactions[0].ID,
	}
	if err := tx.Create(&payment).Error; err != nil {
		return ledger.Transaction{}, fmt.Errorf("record payment quotaID=%s number=%d: %w", quota.ID, instalment.Number, err)
	}
	quota.LastPaidNumber = instalment.Number
	quota.DebtCents -= instalment.AmountCents
	quota.LateChargesCents += lateChargesCents
	return transactions[0], updateQuota(tx, quota)
}

// listInstalments returns the paid, unpaid and prepaid instalments, which is their order by number.
func listInstalments(db *gorm.DB, customerID, quotaID uuid.UUID) ([]api.Instalment, error) {
	quota, err := GetQuota(db, customerID, quotaID)
	if err != nil {
		return nil, err
	}
	instalments, err := listPaidInstalments(db, quota)
	if err != nil || quota.isClosed() {
		return instalments, err
	}
	termMonths := quota.Group.TermMonths
	instalments = append(instalments, quota.listUnpaidInstalments(getToday(db), termMonths)...)
	contractSchedule := newQuota(quota.Group, quota.CreatedAt).listUnpaidInstalments(quota.getDueDate(1), termMonths)
	for _, instalment := range contractSchedule[len(instalments):] {
		instalment.Status = api.InstalmentStatusPrepaid
		instalments = append(instalments, instalment)
	}
	return instalments, nil
}

func listPaidInstalments(db *gorm.DB, quota Quota) ([]api.Instalment, error) {
	var payments []instalmentPayment
	if err := db.Where("quota_id = ?", quota.ID).Order("number").Find(&payments).Error; err != nil {
		return nil, fmt.Errorf("list payments quotaID=%s: %w", quota.ID, err)
	}
	instalments := make([]api.Instalment, len(payments))
	for index, payment := range payments {
		instalments[index] = api.Instalment{
			Number:        payment.Number,
			DueDate:       quota.getDueDate(payment.Number),
			Status:        api.InstalmentStatusPaid,
			AmountCents:   payment.AmountCents,
			FineCents:     payment.FineCents,
			InterestCents: payment.InterestCents,
			TotalCents:    payment.AmountCents + payment.FineCents + payment.InterestCents,
			TransactionID: payment.TransactionID,
		}
	}
	return instalments, nil
}
