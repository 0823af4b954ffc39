package consortium

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/locale"
	"porteira/server/internal/notification"
)

// drawEntrant is an active quota at a draw.
type drawEntrant struct {
	QuotaID    uuid.UUID
	CustomerID uuid.UUID
	AccountID  uuid.UUID
	Number     int
	DebtCents  int64
	IsEligible bool

	bid *bid
	// letterValueCents is positive once the quota is awarded.
	letterValueCents int64
}

// drawRun is the state of one draw. It reads and writes quotas, bids and notifications as sets.
type drawRun struct {
	tx       *gorm.DB
	group    Group
	draw     Draw
	entrants []*drawEntrant
	// eligibleEntrants are in lottery order.
	eligibleEntrants []*drawEntrant
}

// RunDraw holds a group's next draw if its time has come, and schedules the following one.
func RunDraw(tx *gorm.DB, groupID uuid.UUID) error {
	group, err := lockGroup(tx, groupID)
	if err != nil || group.NextDrawAt.After(tx.NowFunc()) {
		return err
	}
	draw, err := getNextDraw(tx, group)
	if err != nil {
		return err
	}
	draw.IsHeld, draw.Awards = true, []api.DrawAward{}
	run := &drawRun{tx: tx, group: group, draw: draw}
	for _, runStep := range []func() error{run.loadEntrants, run.settleBids, run.awardFromFund, run.publishResult} {
		if err := runStep(); err != nil {
			return fmt.Errorf("run draw id=%s: %w", draw.ID, err)
		}
	}
	if err := payOwedShares(tx, &run.group); err != nil {
		return err
	}
	return scheduleNextDraw(tx, &run.group)
}

// Entering a draw ends a quota's right to a full refund, so the statement that selects the
// entrants also marks those that are recent enough to have it.
const loadEntrantsSQL = `
	WITH entrant AS (
		SELECT quotas.id AS quota_id, customer_id, account_id, number, debt_cents, quotas.created_at,
			customers.status = 'active' AND (next_due_date IS NULL OR next_due_date > ?) AS is_eligible
		FROM quotas JOIN customers ON customers.id = customer_id
		WHERE group_id = ? AND quotas.status = 'active'
	), forfeiture AS (
		UPDATE quotas SET is_full_refund_forfeited = true
		WHERE id IN (SELECT quota_id FROM entrant WHERE is_eligible AND created_at >= ?)
	)
	SELECT quota_id, customer_id, account_id, number, debt_cents, is_eligible FROM entrant`

func (r *drawRun) loadEntrants() error {
	today := getToday(r.tx)
	err := r.tx.Raw(loadEntrantsSQL, GetLatestOverdueDate(today), r.group.ID, getFullRefundStart(today)).Find(&r.entrants).Error
	if err != nil {
		return fmt.Errorf("list active quotas: %w", err)
	}
	bids, err := findBidsByQuota(r.tx.Where("status = 'placed' AND quota_id IN (SELECT id FROM quotas WHERE group_id = ?)", r.group.ID))
	for _, entrant := range r.entrants {
		entrant.bid = bids[entrant.QuotaID]
	}
	r.orderEligibleEntrants()
	return err
}

func (r *drawRun) orderEligibleEntrants() {
	entrantsByNumber := make(map[int]*drawEntrant, len(r.entrants))
	for _, entrant := range r.entrants {
		if entrant.IsEligible {
			entrantsByNumber[entrant.Number] = entrant
		}
	}
	r.draw.LotteryOrder = CalculateLotteryOrder(r.draw.Seed, slices.Collect(maps.Keys(entrantsByNumber)))
	for _, number := range r.draw.LotteryOrder {
		r.eligibleEntrants = append(r.eligibleEntrants, entrantsByNumber[number])
	}
}

// awardFromFund awards every fully paid quota, and then others in lottery order while the common
// fund, less the letters awarded and unpaid, covers a whole letter.
func (r *drawRun) awardFromFund() error {
	funds, err := GetFunds(r.tx, r.group)
	if err != nil {
		return err
	}
	unpaidCents, err := SumUnpaidLetters(r.tx, r.group)
	if err != nil {
		return err
	}
	creditValueCents := r.group.CreditValueCents
	coveredCount := int((funds.SpendableCommonCents - unpaidCents) / creditValueCents)

	var awardedNumbers []int
	for _, entrant := range r.eligibleEntrants {
		if entrant.letterValueCents == 0 && entrant.DebtCents == 0 {
			r.recordAward(entrant, api.DrawAwardKindPaidOff, creditValueCents)
			awardedNumbers = append(awardedNumbers, entrant.Number)
		}
	}
	for _, entrant := range r.eligibleEntrants {
		if entrant.letterValueCents == 0 && len(awardedNumbers) < coveredCount {
			r.recordAward(entrant, api.DrawAwardKindLottery, creditValueCents)
			awardedNumbers = append(awardedNumbers, entrant.Number)
		}
	}
	return r.tx.Model(&Quota{}).Where("group_id = ? AND number IN ?", r.group.ID, awardedNumbers).Updates(map[string]any{
		"status": api.QuotaStatusAwarded, "letter_value_cents": creditValueCents, "letter_available_cents": creditValueCents,
	}).Error
}

func (r *drawRun) recordAward(entrant *drawEntrant, kind api.DrawAwardKind, letterValueCents int64) {
	entrant.letterValueCents = letterValueCents
	r.draw.Awards = append(r.draw.Awards, api.DrawAward{QuotaNumber: entrant.Number, Kind: kind})
}

func (r *drawRun) publishResult() error {
	if err := r.tx.Select("is_held", "lottery_order", "awards", "winning_bid_pct").Updates(&r.draw).Error; err != nil {
		return fmt.Errorf("store result: %w", err)
	}
	notifications := make([]notification.Notification, len(r.entrants))
	for index, entrant := range r.entrants {
		notifications[index] = r.buildNotification(entrant)
	}
	return notification.CreateNotifications(r.tx, notifications...)
}

func (r *drawRun) buildNotification(entrant *drawEntrant) notification.Notification {
	quota, link := Quota{CustomerID: entrant.CustomerID, Number: entrant.Number, Group: r.group}, "draws/"+r.draw.ID.String()
	switch {
	case entrant.letterValueCents > 0:
		return quota.newNotification(link, "notification.quota_awarded", locale.NewAmountParam("amount", entrant.letterValueCents))
	case !entrant.IsEligible:
		return quota.newNotification(link, "notification.draw_missed")
	case entrant.bid != nil:
		return quota.newNotification(link, "notification.bid_lost", locale.NewTermParam("reason", "bid_loss_reason."+string(entrant.bid.LossReason)))
	default:
		return quota.newNotification(link, "notification.draw_held")
	}
}
