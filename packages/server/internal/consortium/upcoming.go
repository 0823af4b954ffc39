package consortium

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
)

// NextInstalment is an unpaid instalment and its quota.
type NextInstalment struct {
	api.Instalment
	Quota Quota
}

// FindNextInstalment returns the customer's oldest unpaid instalment, overdue or not, or nil.
func FindNextInstalment(db *gorm.DB, customerID uuid.UUID) (*NextInstalment, error) {
	quota, err := findFirstQuota(selectQuotas(db, customerID).Where("next_due_date IS NOT NULL").Order("next_due_date"))
	if quota == nil {
		return nil, err
	}
	instalment, _ := quota.GetNextInstalment(getToday(db))
	return &NextInstalment{Instalment: instalment, Quota: *quota}, nil
}

// FindNextDrawQuota returns the customer's active quota with the earliest Group.NextDrawAt, or nil.
func FindNextDrawQuota(db *gorm.DB, customerID uuid.UUID) (*Quota, error) {
	return findFirstQuota(selectQuotas(db, customerID).Where("status = 'active'").Order("next_draw_at"))
}

func findFirstQuota(query *gorm.DB) (*Quota, error) {
	var quotas []Quota
	if err := query.Order("quotas.id").Limit(1).Find(&quotas).Error; err != nil {
		return nil, fmt.Errorf("find first quota: %w", err)
	}
	if len(quotas) == 0 {
		return nil, nil
	}
	return &quotas[0], nil
}

// FutureMovement is money that will leave (negative) or reach the member's account.
type FutureMovement struct {
	// Date is never in the past: what is late is dated today, with today's late charges.
	Date        calendar.Date
	AmountCents int64
	GroupName   string
	Label       locale.Message
	Link        string
}

// ListFutureMovements returns each of the customer's unpaid instalments and scheduled refunds, by quota.
func ListFutureMovements(db *gorm.DB, customerID uuid.UUID) ([]FutureMovement, error) {
	var quotas []Quota
	if err := selectQuotas(db, customerID).Order("quotas.id").Find(&quotas).Error; err != nil {
		return nil, fmt.Errorf("list quotas for forecast customerID=%s: %w", customerID, err)
	}
	var movements []FutureMovement
	for _, quota := range quotas {
		movements = append(movements, quota.listFutureMovements(getToday(db), quota.GetLink())...)
	}
	return movements, nil
}

// ListNewQuotaMovements returns every instalment, the first included, of a quota bought now.
func ListNewQuotaMovements(db *gorm.DB, groupID uuid.UUID) ([]FutureMovement, error) {
	group, err := GetGroup(db, groupID)
	if err != nil {
		return nil, err
	}
	return newQuota(group, db.NowFunc()).listFutureMovements(getToday(db), "groups/"+groupID.String()), nil
}

func (q Quota) listFutureMovements(today calendar.Date, link string) []FutureMovement {
	var movements []FutureMovement
	addMovement := func(date calendar.Date, amountCents int64, label locale.Message) {
		if date.Before(today) {
			date = today
		}
		movements = append(movements, FutureMovement{Date: date, AmountCents: amountCents, GroupName: q.Group.Name, Label: label, Link: link})
	}
	for _, instalment := range q.listUnpaidInstalments(today, q.Group.TermMonths) {
		addMovement(instalment.DueDate, -instalment.TotalCents, q.newInstalmentLabel(instalment))
	}
	if q.isClosed() && !q.IsRefundPaid {
		addMovement(q.RefundDate, q.RefundCents, q.newRefundMovement().Label)
	}
	return movements
}
