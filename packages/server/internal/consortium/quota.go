package consortium

import (
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/notification"
)

// Quota is one customer's share of a group.
type Quota struct {
	ID         uuid.UUID
	GroupID    uuid.UUID
	Group      Group `gorm:"->"`
	CustomerID uuid.UUID
	// Customer is read only by a query that preloads it.
	Customer  Customer `gorm:"->"`
	AccountID uuid.UUID
	Number    int
	Status    api.QuotaStatus

	// DebtCents is the part of the contract total that has not been paid.
	DebtCents        int64
	LateChargesCents int64
	LastPaidNumber   int
	// NextDueDate indexes the schedule for jobs and lists. It is zero when nothing is left to pay.
	NextDueDate          calendar.Date
	IsAutoDebitEnabled   bool
	AutoDebitAttemptDate calendar.Date

	LetterValueCents int64
	// LetterAvailableCents is the letter less unrefused disbursements and LetterAppliedCents.
	LetterAvailableCents int64
	LetterAppliedCents   int64

	// IsFullRefundForfeited means that the quota entered a draw within fullRefundDayCount days of joining.
	IsFullRefundForfeited bool
	RefundCents           int64
	RefundDate            calendar.Date
	IsRefundPaid          bool

	CreatedAt time.Time
}

// newQuota returns the next quota of group, with no holder and nothing paid.
func newQuota(group Group, now time.Time) Quota {
	return Quota{
		ID:        database.NewID(),
		GroupID:   group.ID,
		Group:     group,
		Number:    group.LastQuotaNumber + 1,
		Status:    api.QuotaStatusActive,
		DebtCents: group.GetTotalCents(),
		CreatedAt: now,
	}
}

// TableName implements GORM's Tabler, whose default takes "quota" for a plural.
func (Quota) TableName() string { return "quotas" }

// GetCursor returns the quota's position in a list.
func (q Quota) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: q.CreatedAt, ID: q.ID}
}

// GetLink returns the app path of the quota.
func (q Quota) GetLink() string {
	return "quotas/" + q.ID.String()
}

func (q Quota) isClosed() bool {
	return q.Status == api.QuotaStatusCancelled || q.Status == api.QuotaStatusDefaulted
}

func (q Quota) getPaidCents() int64 {
	return q.Group.GetTotalCents() - q.DebtCents
}

// newMessage returns a message that can also read {{.groupName}} and {{.quotaNumber}}.
func (q Quota) newMessage(messageID string, params ...locale.Param) locale.Message {
	return locale.NewMessage(messageID, append(params,
		locale.NewTextParam("groupName", q.Group.Name), locale.NewTextParam("quotaNumber", strconv.Itoa(q.Number)))...)
}

func (q Quota) newNotification(link, messageID string, params ...locale.Param) notification.Notification {
	return notification.Notification{
		CustomerID: q.CustomerID,
		Category:   api.NotificationCategoryConsortium,
		Message:    q.newMessage(messageID, params...),
		Link:       link,
	}
}

// newMovement returns a posting between the member's account and the group.
func (q Quota) newMovement(amountCents int64, label locale.Message) ledger.Movement {
	return ledger.Movement{
		AccountID:    q.AccountID,
		Kind:         api.TransactionKindConsortium,
		AmountCents:  amountCents,
		Counterparty: ledger.Party{Name: q.Group.Name, Institution: ledger.InstitutionName},
		Label:        label,
		Details:      api.TransactionDetails{Link: q.GetLink()},
	}
}

// selectQuotas starts a query for a customer's quotas, each with its group.
func selectQuotas(db *gorm.DB, customerID uuid.UUID) *gorm.DB {
	return db.InnerJoins("Group").Where("quotas.customer_id = ?", customerID)
}

// selectQuotaIDs is the subquery that limits bids and disbursements to their owner.
func selectQuotaIDs(db *gorm.DB, customerID uuid.UUID) *gorm.DB {
	return db.Model(&Quota{}).Select("id").Where("customer_id = ?", customerID)
}

// GetQuota reads one of a customer's quotas, with its group.
func GetQuota(db *gorm.DB, customerID, quotaID uuid.UUID) (Quota, error) {
	var quota Quota
	if err := selectQuotas(db, customerID).Where("quotas.id = ?", quotaID).Take(&quota).Error; err != nil {
		return Quota{}, fmt.Errorf("get quota id=%s: %w", quotaID, err)
	}
	return quota, nil
}

// lockOwnQuota is lockQuota for a member's request.
func lockOwnQuota(tx *gorm.DB, customerID, quotaID uuid.UUID) (Quota, error) {
	return lockMatchingQuota(tx, map[string]any{"id": quotaID, "customer_id": customerID})
}

// lockQuota locks a quota's group, and then reads the quota.
func lockQuota(tx *gorm.DB, quotaID uuid.UUID) (Quota, error) {
	return lockMatchingQuota(tx, map[string]any{"id": quotaID})
}

func lockMatchingQuota(tx *gorm.DB, filter map[string]any) (Quota, error) {
	var group Group
	err := database.LockRows(tx).Where("id = (?)", tx.Model(&Quota{}).Select("group_id").Where(filter)).Take(&group).Error
	if err != nil {
		return Quota{}, fmt.Errorf("lock group of quota id=%s: %w", filter["id"], err)
	}
	var quota Quota
	if err := tx.Where(filter).Take(&quota).Error; err != nil {
		return Quota{}, fmt.Errorf("read locked quota id=%s: %w", filter["id"], err)
	}
	quota.Group = group
	return quota, nil
}

// updateQuota stores a locked quota, with NextDueDate derived from its schedule.
func updateQuota(tx *gorm.DB, quota *Quota) error {
	quota.NextDueDate = calendar.Date{}
	if quota.countDue() > 0 {
		quota.NextDueDate = quota.getDueDate(quota.LastPaidNumber + 1)
	}
	err := tx.Select(
		"status", "debt_cents", "late_charges_cents", "last_paid_number", "next_due_date",
		"is_auto_debit_enabled", "auto_debit_attempt_date",
		"letter_value_cents", "letter_available_cents", "letter_applied_cents",
		"refund_cents", "refund_date", "is_refund_paid",
	).Updates(quota).Error
	if err != nil {
		return fmt.Errorf("update quota id=%s: %w", quota.ID, err)
	}
	return nil
}
