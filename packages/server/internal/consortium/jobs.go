package consortium

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/job"
)

// ListJobs returns the jobs in the order that suits one pass: money comes in before it is drawn or paid out.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{
		{Name: "debit_due_instalments", Interval: 10 * time.Minute, Run: s.DebitDueInstalments},
		{Name: "mark_defaulted_quotas", Interval: time.Hour, Run: s.markDefaultedQuotas},
		{Name: "pay_quota_refunds", Interval: time.Hour, Run: s.payDueRefunds},
		{Name: "run_due_draws", Interval: time.Minute, Run: s.RunDueDraws},
		{Name: "pay_approved_disbursements", Interval: time.Minute, Run: s.payApprovedDisbursements},
	}
}

// DebitDueInstalments attempts each authorized automatic debit once a day.
func (s *Service) DebitDueInstalments(ctx context.Context) error {
	today := getToday(s.DB)
	return s.processRows(ctx, runAutoDebit, s.DB.Model(&Quota{}).Order("next_due_date, id").
		Where("next_due_date <= ? AND is_auto_debit_enabled AND auto_debit_attempt_date IS DISTINCT FROM ?", today, today))
}

func (s *Service) markDefaultedQuotas(ctx context.Context) error {
	oldestDueDate := GetLatestOverdueDate(getToday(s.DB)).AddMonths(1 - defaultOverdueCount)
	return s.processRows(ctx, markQuotaDefaulted, s.DB.Model(&Quota{}).Where("next_due_date <= ? AND status = 'active'", oldestDueDate))
}

func (s *Service) payDueRefunds(ctx context.Context) error {
	return s.processRows(ctx, payScheduledRefund, s.DB.Model(&Quota{}).Order("refund_date, id").
		Where("refund_date <= ? AND NOT is_refund_paid", getToday(s.DB)))
}

// RunDueDraws holds every draw whose time has come.
func (s *Service) RunDueDraws(ctx context.Context) error {
	return s.processRows(ctx, RunDraw, s.DB.Model(&Group{}).Where("next_draw_at <= ?", s.Clock.Now()))
}

func (s *Service) payApprovedDisbursements(ctx context.Context) error {
	return s.processRows(ctx, payApprovedDisbursement, s.DB.Model(&Disbursement{}).Where("status = 'approved'").Order("created_at, id"))
}

func (s *Service) processRows(ctx context.Context, processRow func(tx *gorm.DB, id uuid.UUID) error, query *gorm.DB) error {
	var ids []uuid.UUID
	if err := query.WithContext(ctx).Pluck("id", &ids).Error; err != nil {
		return fmt.Errorf("list due rows: %w", err)
	}
	return job.ProcessRows(ctx, s.DB, ids, processRow)
}
