package bill

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/boleto"
	"porteira/server/internal/calendar"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/money"
	"porteira/server/internal/taxid"
)

// PreviewBill applies the rules of PayBill without locking or writing. A refusal of the total is
// part of the preview, so that the payer still sees what the bill costs.
func (s *Service) PreviewBill(ctx context.Context, accountID uuid.UUID, request api.BillPreviewRequest) (api.BillPreview, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	today := calendar.GetDate(now)
	slip, err := ParseLine(request.DigitableLine, today)
	if err != nil {
		return api.BillPreview{}, err
	}
	quote, err := quoteSlip(db, slip, request.AmountCents, today)
	if err != nil {
		return api.BillPreview{}, err
	}
	preview := buildPreview(slip, quote)
	if quote.amountCents == 0 {
		return preview, nil
	}

	account, err := ledger.GetAccount(db, accountID)
	if err != nil {
		return api.BillPreview{}, err
	}
	totalCents := quote.charges.TotalCents
	preview.AmountCents, preview.TotalCents, preview.BalanceAfterCents = &quote.amountCents, &totalCents, new(account.BalanceCents-totalCents)
	err = checkTotal(db, account, totalCents, now)
	if refusal := apierror.FindRefusal(err); refusal != nil {
		preview.Refusal = refusal.ToResponse(ctx)
		return preview, nil
	}
	return preview, err
}

func checkTotal(db *gorm.DB, account ledger.Account, totalCents int64, now time.Time) error {
	if totalCents > money.MaxAmountCents {
		return ErrTotalTooLarge.WithParams(locale.NewAmountParam("limit", money.MaxAmountCents))
	}
	return ledger.CheckDebit(db, account, totalCents, now)
}

func buildPreview(slip boleto.Slip, quote quote) api.BillPreview {
	preview := api.BillPreview{
		Barcode:            slip.Barcode,
		DigitableLine:      slip.FormatLine(),
		Payee:              api.Party{Name: quote.payee.Name, TaxID: taxid.Mask(quote.payee.TaxID), Institution: quote.payee.Institution},
		IsRegistered:       quote.isRegistered,
		DaysLate:           quote.daysLate,
		FinePct:            quote.lateTerms.FinePct,
		FineCents:          quote.charges.FineCents,
		MonthlyInterestPct: quote.lateTerms.MonthlyInterestPct,
		InterestCents:      quote.charges.InterestCents,
	}
	if !quote.dueDate.IsZero() {
		preview.DueDate = &quote.dueDate
	}
	return preview
}
