package payment

import (
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

// checkNightLimit must run after the account lock, as its own statement: only then does its
// snapshot include the transfers that committed while this one waited.
func checkNightLimit(db *gorm.DB, account ledger.Account, amountCents int64, now time.Time) error {
	nightStart, isNight := calendar.GetNightStart(now)
	if !isNight {
		return nil
	}
	sentCents, err := ledger.SumDebitsSince(db.Where("kind = ?", api.TransactionKindPixOut), account.ID, nightStart)
	if err != nil {
		return err
	}
	limitCents := account.GetNightLimitCents(now)
	if sentCents+amountCents > limitCents {
		return ErrNightLimit.WithParams(
			locale.NewAmountParam("limit", limitCents),
			locale.NewAmountParam("remaining", max(0, limitCents-sentCents)))
	}
	return nil
}
