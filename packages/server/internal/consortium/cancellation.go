package consortium

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/notification"
)

const (
	fullRefundDayCount = 7
	// defaultOverdueCount overdue instalments put an unawarded quota in default.
	defaultOverdueCount = 3
)

// getFullRefundStart returns the earliest join time that still has a full refund today.
func getFullRefundStart(today calendar.Date) time.Time {
	return today.AddDays(-fullRefundDayCount).ToInstant(0, 0)
}

func (q Quota) getCancellationRefund(today calendar.Date) api.QuotaRefund {
	if q.IsFullRefundForfeited || q.CreatedAt.Before(getFullRefundStart(today)) {
		return api.QuotaRefund{AmountCents: q.Group.splitTotal(q.getPaidCents()).CommonFundCents, Date: q.getTermEndDate()}
	}
	return api.QuotaRefund{AmountCents: q.getPaidCents() + q.LateChargesCents, Date: today, IsPaid: true}
}

func (q Quota) splitFullRefund() api.ConsortiumPaymentSplit {
	split := q.Group.splitTotal(q.getPaidCents())
	split.ReserveFundCents += q.LateChargesCents
	return split
}

func (q Quota) newRefundMovement() ledger.Movement {
	return q.newMovement(q.RefundCents, q.newMessage("transaction.consortium_refund"))
}

// CancelQuota closes an unawarded quota, if its refund is still the one that the member reviewed.
func CancelQuota(tx *gorm.DB, customerID, quotaID uuid.UUID, expectedRefundCents int64) (QuotaChange, error) {
	quota, err := lockOwnQuota(tx, customerID, quotaID)
	if err != nil {
		return QuotaChange{}, err
	}
	if quota.Status != api.QuotaStatusActive {
		return QuotaChange{}, ErrQuotaNotActive
	}
	refund := quota.getCancellationRefund(getToday(tx))
	if refund.AmountCents != expectedRefundCents {
		return QuotaChange{}, ErrQuotaAmountChanged
	}
	if err := closeQuota(tx, &quota, api.QuotaStatusCancelled, refund); err != nil || !refund.IsPaid {
		return QuotaChange{Quota: quota}, err
	}
	transactions, err := ledger.PostEntry(tx, quota.Group.newEntry(quota.newRefundMovement(), quota.splitFullRefund()))
	if err != nil {
		return QuotaChange{}, err
	}
	return QuotaChange{Quota: quota, TransactionID: transactions[0].ID}, nil
}

func markQuotaDefaulted(tx *gorm.DB, quotaID uuid.UUID) error {
	quota, err := lockQuota(tx, quotaID)
	today := getToday(tx)
	if err != nil || quota.Status != api.QuotaStatusActive || quota.countOverdue(today) < defaultOverdueCount {
		return err
	}
	refund := quota.getCancellationRefund(today)
	if err := closeQuota(tx, &quota, api.QuotaStatusDefaulted, refund); err != nil {
		return err
	}
	return notification.CreateNotifications(tx, quota.newNotification(quota.GetLink(), "notification.quota_defaulted",
		locale.NewAmountParam("amount", refund.AmountCents), locale.NewDateParam("refundDate", refund.Date)))
}

// closeQuota ends the schedule, withdraws the open bid and returns the slot to the group.
func closeQuota(tx *gorm.DB, quota *Quota, status api.QuotaStatus, refund api.QuotaRefund) error {
	quota.Status, quota.IsAutoDebitEnabled = status, false
	quota.RefundCents, quota.RefundDate, quota.IsRefundPaid = refund.AmountCents, refund.Date, refund.IsPaid
	if err := updateQuota(tx, quota); err != nil {
		return err
	}
	if err := withdrawOpenBids(tx.Where("quota_id = ?", quota.ID)); err != nil {
		return err
	}
	quota.Group.SlotsOpen++
	return updateGroup(tx, &quota.Group)
}

// payScheduledRefund pays a closed quota's refund, unless the common fund cannot cover it yet.
func payScheduledRefund(tx *gorm.DB, quotaID uuid.UUID) error {
	quota, err := lockQuota(tx, quotaID)
	if err != nil || quota.IsRefundPaid {
		return err
	}
	if canPay, err := canCommonFundPay(tx, quota.Group, quota.RefundCents); err != nil || !canPay {
		return err
	}
	transaction, err := ledger.PostMovement(tx, quota.newRefundMovement(), quota.Group.GetCommonFund())
	if err != nil {
		return err
	}
	quota.IsRefundPaid, quota.RefundDate = true, getToday(tx)
	if err := updateQuota(tx, &quota); err != nil {
		return err
	}
	return notification.CreateNotifications(tx,
		quota.newNotification(transaction.GetLink(), "notification.quota_refunded", locale.NewAmountParam("amount", quota.RefundCents)))
}
