package consortium

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/clearing"
	"porteira/server/internal/locale"
	"porteira/server/internal/notification"
	"porteira/server/internal/payment"
)

// IsUnpaid reports whether the disbursement still waits for an operator or for the common fund.
func (d Disbursement) IsUnpaid() bool {
	return d.Status == api.DisbursementStatusRequested || d.Status == api.DisbursementStatusApproved
}

func selectUnpaidDisbursements(db *gorm.DB) *gorm.DB {
	return db.Model(&Disbursement{}).Where("status IN ('requested', 'approved')")
}

// lockDisbursement locks a disbursement's group, and then reads the disbursement with its quota.
func lockDisbursement(tx *gorm.DB, disbursementID uuid.UUID) (Disbursement, error) {
	unlocked, err := getDisbursement(tx, disbursementID)
	if err != nil {
		return Disbursement{}, err
	}
	quota, err := lockQuota(tx, unlocked.QuotaID)
	if err != nil {
		return Disbursement{}, err
	}
	disbursement, err := getDisbursement(tx, disbursementID)
	disbursement.Quota = quota
	return disbursement, err
}

// ApproveDisbursement pays the seller if the common fund covers the invoice. Otherwise the
// disbursement stays approved, and a job pays it later.
func ApproveDisbursement(tx *gorm.DB, disbursementID uuid.UUID) error {
	disbursement, err := lockDisbursement(tx, disbursementID)
	if err != nil {
		return err
	}
	if disbursement.Status != api.DisbursementStatusRequested {
		return ErrDisbursementDecided
	}
	if isPaid, err := paySellerIfCovered(tx, disbursement); err != nil || isPaid {
		return err
	}
	return setDisbursementStatus(tx, disbursement, api.DisbursementStatusApproved)
}

func payApprovedDisbursement(tx *gorm.DB, disbursementID uuid.UUID) error {
	disbursement, err := lockDisbursement(tx, disbursementID)
	if err != nil || disbursement.Status != api.DisbursementStatusApproved {
		return err
	}
	_, err = paySellerIfCovered(tx, disbursement)
	return err
}

func paySellerIfCovered(tx *gorm.DB, disbursement Disbursement) (isPaid bool, err error) {
	quota := disbursement.Quota
	if canPay, err := canCommonFundPay(tx, quota.Group, disbursement.InvoiceCents); err != nil || !canPay {
		return false, err
	}
	member, err := getMember(tx, quota)
	if err != nil {
		return false, err
	}
	err = payment.PayFromInternalAccount(tx, payment.Payout{
		Source:      quota.Group.GetCommonFund(),
		AmountCents: disbursement.InvoiceCents,
		Payee:       disbursement.Seller,
		PayerName:   member.LegalName,
		Description: "NF " + disbursement.InvoiceNumber, // NF is the usual abbreviation of nota fiscal.
		SourceKind:  clearing.SourceKindDisbursement,
		SourceID:    disbursement.ID,
	})
	if err != nil {
		return false, err
	}
	if err := setDisbursementStatus(tx, disbursement, api.DisbursementStatusPaid); err != nil {
		return false, err
	}
	return true, closeLetterIfSpent(tx, quota)
}

func closeLetterIfSpent(tx *gorm.DB, quota Quota) error {
	var unpaidCount int64
	if err := selectUnpaidDisbursements(tx).Where("quota_id = ?", quota.ID).Count(&unpaidCount).Error; err != nil {
		return fmt.Errorf("count unpaid disbursements quotaID=%s: %w", quota.ID, err)
	}
	if unpaidCount > 0 || quota.LetterAvailableCents > 0 {
		return nil
	}
	quota.Status = api.QuotaStatusLetterUsed
	return updateQuota(tx, &quota)
}

// RefuseDisbursement refuses an unpaid disbursement with an operator's reason.
func RefuseDisbursement(tx *gorm.DB, disbursementID uuid.UUID, reason string) error {
	return refuseUnpaidDisbursement(tx, disbursementID, locale.NewMessage("disbursement_refusal.operator", locale.NewTextParam("reason", reason)))
}

func refuseUnpaidDisbursement(tx *gorm.DB, disbursementID uuid.UUID, reason locale.Message) error {
	disbursement, err := lockDisbursement(tx, disbursementID)
	if err != nil {
		return err
	}
	if !disbursement.IsUnpaid() {
		return ErrDisbursementDecided
	}
	return reopenLetter(tx, disbursement, reason)
}

// reopenLetter marks a disbursement refused and makes its amount available again.
func reopenLetter(tx *gorm.DB, disbursement Disbursement, reason locale.Message) error {
	quota := disbursement.Quota
	quota.Status = api.QuotaStatusAwarded
	quota.LetterAvailableCents += disbursement.InvoiceCents
	if err := updateQuota(tx, &quota); err != nil {
		return err
	}
	disbursement.RefusalReason = &reason
	return setDisbursementStatus(tx, disbursement, api.DisbursementStatusRefused)
}

// setDisbursementStatus stores the status and notifies the member.
func setDisbursementStatus(tx *gorm.DB, disbursement Disbursement, status api.DisbursementStatus) error {
	disbursement.Status = status
	if err := tx.Select("status", "refusal_reason").Updates(&disbursement).Error; err != nil {
		return fmt.Errorf("update disbursement id=%s status=%s: %w", disbursement.ID, status, err)
	}
	return notification.CreateNotifications(tx, disbursement.Quota.newNotification(
		"disbursements/"+disbursement.ID.String(), "notification.disbursement_"+string(status),
		locale.NewAmountParam("amount", disbursement.InvoiceCents), locale.NewTextParam("seller", disbursement.Seller.Name)))
}
