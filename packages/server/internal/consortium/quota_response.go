package consortium

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/calendar"
)

// ToResponse returns the API form at now, without the open bid.
func (q Quota) ToResponse(ctx context.Context, now time.Time) api.Quota {
	today := calendar.GetDate(now)
	response := api.Quota{
		ID:                   q.ID,
		GroupID:              q.GroupID,
		CustomerID:           q.CustomerID,
		Number:               q.Number,
		Status:               q.Status,
		Group:                q.Group.ToResponse(),
		InstalmentCents:      q.Group.GetInstalmentCents(),
		PaidCount:            q.Group.TermMonths - q.countDue(),
		DueCount:             q.countDue(),
		OverdueCount:         q.countOverdue(today),
		DebtCents:            q.DebtCents,
		IsAutoDebitEnabled:   q.IsAutoDebitEnabled,
		LetterValueCents:     q.LetterValueCents,
		LetterAvailableCents: q.LetterAvailableCents,
	}
	response.NextInstalment, _ = q.GetNextInstalment(today)
	if refusal := apierror.FindRefusal(checkCanBid(q, now)); refusal != nil {
		response.BidRefusal = refusal.ToResponse(ctx)
	}
	if q.isClosed() {
		response.PaidCount, response.DebtCents = q.LastPaidNumber, 0
		response.Refund = api.QuotaRefund{AmountCents: q.RefundCents, Date: q.RefundDate, IsPaid: q.IsRefundPaid}
	}
	return response
}

func listQuotas(ctx context.Context, db *gorm.DB, customerID uuid.UUID) ([]api.Quota, error) {
	var quotas []Quota
	err := selectQuotas(db, customerID).Order("quotas.refund_date IS NOT NULL, quotas.created_at, quotas.id").Find(&quotas).Error
	if err != nil {
		return nil, fmt.Errorf("list quotas customerID=%s: %w", customerID, err)
	}
	return buildQuotaResponses(ctx, db, customerID, quotas...)
}

// buildQuotaResponses returns the API form of a customer's quotas, each with its open bid.
func buildQuotaResponses(ctx context.Context, db *gorm.DB, customerID uuid.UUID, quotas ...Quota) ([]api.Quota, error) {
	bids, err := findBidsByQuota(db.Where("status = 'placed' AND quota_id IN (?)", selectQuotaIDs(db, customerID)))
	if err != nil {
		return nil, err
	}
	responses := make([]api.Quota, len(quotas))
	for index, quota := range quotas {
		responses[index] = quota.ToResponse(ctx, db.NowFunc())
		if bid, hasBid := bids[quota.ID]; hasBid {
			responses[index].Bid = bid.toResponse(quota.Group.Terms)
		}
	}
	return responses, nil
}

func getQuotaDetail(ctx context.Context, db *gorm.DB, customerID, quotaID uuid.UUID) (api.QuotaDetail, error) {
	quota, err := GetQuota(db, customerID, quotaID)
	if err != nil {
		return api.QuotaDetail{}, err
	}
	responses, err := buildQuotaResponses(ctx, db, customerID, quota)
	if err != nil {
		return api.QuotaDetail{}, err
	}
	detail := api.QuotaDetail{
		Quota:             responses[0],
		MaxFreeBidPct:     limitPctToDebt(maxFreeBidPct, quota),
		MaxEmbeddedBidPct: limitPctToDebt(maxEmbeddedBidPct, quota),
	}
	if quota.Status == api.QuotaStatusActive {
		detail.CancellationRefund = quota.getCancellationRefund(getToday(db))
	}
	if detail.NextDrawCommitment, err = getNextDrawCommitment(db, quota.Group); err != nil {
		return api.QuotaDetail{}, err
	}
	detail.Draws, err = listDrawSummaries(db, quota.GroupID)
	return detail, err
}
