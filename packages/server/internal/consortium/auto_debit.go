package consortium

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/apierror"
	"porteira/server/internal/calendar"
	"porteira/server/internal/ledger"
	"porteira/server/internal/notification"
)

func setAutoDebit(tx *gorm.DB, customerID, quotaID uuid.UUID, isEnabled bool) (QuotaChange, error) {
	quota, err := lockOwnQuota(tx, customerID, quotaID)
	if err != nil {
		return QuotaChange{}, err
	}
	if isEnabled && quota.countDue() == 0 {
		return QuotaChange{}, ErrNoInstalmentDue
	}
	quota.IsAutoDebitEnabled = isEnabled
	err = updateQuota(tx, &quota)
	return QuotaChange{Quota: quota}, err
}

// runAutoDebit makes a quota's one attempt of the day.
func runAutoDebit(tx *gorm.DB, quotaID uuid.UUID) error {
	quota, err := lockQuota(tx, quotaID)
	today := getToday(tx)
	if err != nil || !quota.IsAutoDebitEnabled || quota.AutoDebitAttemptDate == today {
		return err
	}
	switch err := debitDueInstalments(tx, &quota, today); {
	case errors.Is(err, ledger.ErrRecoveryLimit):
		// The cap can end later today, so this does not count as the day's attempt.
	case err != nil:
		return err
	default:
		quota.AutoDebitAttemptDate = today
	}
	return updateQuota(tx, &quota)
}

// debitDueInstalments stops at the first refusal. The member is told only about the first attempt
// since the instalment fell due.
func debitDueInstalments(tx *gorm.DB, quota *Quota, today calendar.Date) error {
	for {
		instalment, exists := quota.GetNextInstalment(today)
		if !exists || instalment.DueDate.After(today) {
			return nil
		}
		_, err := debitInstalment(tx, quota, instalment)
		switch {
		case err == nil:
			continue
		case apierror.FindRefusal(err) == nil || errors.Is(err, ledger.ErrRecoveryLimit):
			return err
		case quota.AutoDebitAttemptDate.Before(instalment.DueDate):
			return notification.CreateNotifications(tx,
				quota.newNotification(quota.GetLink(), "notification.auto_debit_failed", quota.listInstalmentParams(instalment)...))
		default:
			return nil
		}
	}
}
