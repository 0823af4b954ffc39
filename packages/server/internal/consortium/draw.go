package consortium

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
)

const recentDrawCount = 12

// Draw is one monthly assembly of a group. Its Seed is secret until IsHeld, so only held draws
// leave this package.
type Draw struct {
	ID      uuid.UUID
	GroupID uuid.UUID
	Group   Group `gorm:"->"`
	DrawAt  time.Time
	Seed    string
	IsHeld  bool
	// LotteryOrder holds every eligible quota number.
	LotteryOrder []int           `gorm:"serializer:json"`
	Awards       []api.DrawAward `gorm:"serializer:json"`
	// WinningBidPct is zero when no bid won.
	WinningBidPct decimal.Decimal
	CreatedAt     time.Time
}

// GetCommitment returns the digest that members see before the draw.
func (d Draw) GetCommitment() string {
	return hashText(d.Seed)
}

// GetCursor returns the draw's position in a list.
func (d Draw) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: d.CreatedAt, ID: d.ID}
}

// createDraw fixes the seed of the group's next draw.
func createDraw(tx *gorm.DB, group Group) error {
	draw := Draw{ID: database.NewID(), GroupID: group.ID, DrawAt: group.NextDrawAt, Seed: generateSeed()}
	if err := tx.Create(&draw).Error; err != nil {
		return fmt.Errorf("create draw groupID=%s: %w", group.ID, err)
	}
	return nil
}

// scheduleNextDraw moves the draw and its cutoff a month on. After an outage it skips the months
// that have passed, since members must be able to see a commitment before its draw.
func scheduleNextDraw(tx *gorm.DB, group *Group) error {
	heldAt, cutoffLead := group.NextDrawAt.In(calendar.Location), group.NextDrawAt.Sub(group.BidCutoffAt)
	for monthCount := 1; !group.NextDrawAt.After(tx.NowFunc()); monthCount++ {
		group.NextDrawAt = calendar.GetDate(heldAt).AddMonths(monthCount).ToInstant(heldAt.Hour(), heldAt.Minute())
	}
	group.BidCutoffAt = group.NextDrawAt.Add(-cutoffLead)
	if err := updateGroup(tx, group); err != nil {
		return err
	}
	return createDraw(tx, *group)
}

func getNextDraw(db *gorm.DB, group Group) (Draw, error) {
	var draw Draw
	if err := db.Where("group_id = ? AND draw_at = ?", group.ID, group.NextDrawAt).Take(&draw).Error; err != nil {
		return Draw{}, fmt.Errorf("get next draw groupID=%s: %w", group.ID, err)
	}
	return draw, nil
}

func getNextDrawCommitment(db *gorm.DB, group Group) (string, error) {
	draw, err := getNextDraw(db, group)
	return draw.GetCommitment(), err
}

// GetHeldDraw reads a held draw, with its group.
func GetHeldDraw(db *gorm.DB, drawID uuid.UUID) (Draw, error) {
	var draw Draw
	if err := db.InnerJoins("Group").Where("draws.id = ? AND is_held", drawID).Take(&draw).Error; err != nil {
		return Draw{}, fmt.Errorf("get held draw id=%s: %w", drawID, err)
	}
	return draw, nil
}

// SelectHeldDraws starts a query for a group's held draws, without their lottery order.
func SelectHeldDraws(db *gorm.DB, groupID uuid.UUID) *gorm.DB {
	return db.Omit("lottery_order").Where("group_id = ? AND is_held", groupID)
}

func listDrawSummaries(db *gorm.DB, groupID uuid.UUID) ([]api.DrawSummary, error) {
	var draws []Draw
	if err := SelectHeldDraws(db, groupID).Order("draw_at DESC").Limit(recentDrawCount).Find(&draws).Error; err != nil {
		return nil, fmt.Errorf("list draws groupID=%s: %w", groupID, err)
	}
	summaries := make([]api.DrawSummary, len(draws))
	for index, draw := range draws {
		summaries[index] = api.DrawSummary{ID: draw.ID, DrawAt: draw.DrawAt, AwardCount: len(draw.Awards), WinningBidPct: draw.WinningBidPct}
	}
	return summaries, nil
}

func getDrawResult(db *gorm.DB, customerID, drawID uuid.UUID) (api.DrawResult, error) {
	draw, err := GetHeldDraw(db.Where("group_id IN (SELECT group_id FROM quotas WHERE customer_id = ?)", customerID), drawID)
	if err != nil {
		return api.DrawResult{}, err
	}
	ownQuotas, err := listOwnDrawQuotas(db, customerID, draw)
	return api.DrawResult{
		ID:            draw.ID,
		GroupName:     draw.Group.Name,
		DrawAt:        draw.DrawAt,
		Commitment:    draw.GetCommitment(),
		Seed:          draw.Seed,
		LotteryOrder:  draw.LotteryOrder,
		Awards:        draw.Awards,
		WinningBidPct: draw.WinningBidPct,
		OwnQuotas:     ownQuotas,
	}, err
}

// listOwnDrawQuotas returns the customer's quotas in the draw's group, with their bids in that draw.
func listOwnDrawQuotas(db *gorm.DB, customerID uuid.UUID, draw Draw) ([]api.DrawOwnQuota, error) {
	var quotas []Quota
	if err := db.Where("customer_id = ? AND group_id = ?", customerID, draw.GroupID).Order("number").Find(&quotas).Error; err != nil {
		return nil, fmt.Errorf("list own quotas drawID=%s: %w", draw.ID, err)
	}
	bids, err := findBidsByQuota(db.Where("draw_at = ? AND status <> 'withdrawn' AND quota_id IN (?)", draw.DrawAt, selectQuotaIDs(db, customerID)))
	if err != nil {
		return nil, err
	}
	ownQuotas := make([]api.DrawOwnQuota, len(quotas))
	for index, quota := range quotas {
		ownQuotas[index] = api.DrawOwnQuota{ID: quota.ID, Number: quota.Number}
		if ownBid, hasBid := bids[quota.ID]; hasBid {
			ownQuotas[index].Bid = ownBid.toResponse(draw.Group.Terms)
		}
	}
	return ownQuotas, nil
}
