package consortium

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
)

// Limits of a new group.
const (
	MinTermMonths = 2
	MaxTermMonths = 240
	MaxDueDay     = 28
	MaxSlotCount  = 10_000

	// The smallest credit keeps the last instalment positive over the longest term.
	minCreditValueCents = 1_000_00
	maxCreditValueCents = 100_000_000_00
	maxChargePct        = 50
)

// Categories lists what a group can buy, in catalogue order.
var Categories = []api.ConsortiumCategory{
	api.ConsortiumCategoryCattle, api.ConsortiumCategoryTractor, api.ConsortiumCategoryVehicle, api.ConsortiumCategoryProperty,
}

// GroupSettings are what an operator chooses for a new group.
type GroupSettings struct {
	Terms
	Name        string
	Category    api.ConsortiumCategory
	SlotsTotal  int
	NextDrawAt  time.Time
	BidCutoffAt time.Time
}

// Group is a purchase pool.
type Group struct {
	ID uuid.UUID
	GroupSettings
	SlotsOpen int
	// LastQuotaNumber only grows: a slot that is sold again gets a new number.
	LastQuotaNumber int
	// OwedFeeCents and OwedReserveCents are shares of payments from credit letters that the common
	// fund could not pass on yet.
	OwedFeeCents     int64
	OwedReserveCents int64
	CreatedAt        time.Time
}

// TableName implements GORM's Tabler.
func (Group) TableName() string { return "consortium_groups" }

// GetCursor returns the group's position in a list.
func (g Group) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: g.CreatedAt, ID: g.ID}
}

// ToResponse returns the API form.
func (g Group) ToResponse() api.ConsortiumGroup {
	return api.ConsortiumGroup{
		ID:               g.ID,
		Name:             g.Name,
		Category:         g.Category,
		CreditValueCents: g.CreditValueCents,
		TermMonths:       g.TermMonths,
		AdminFeePct:      g.AdminFeePct,
		ReserveFundPct:   g.ReserveFundPct,
		InstalmentCents:  g.GetInstalmentCents(),
		SlotsTotal:       g.SlotsTotal,
		SlotsOpen:        g.SlotsOpen,
		NextDrawAt:       g.NextDrawAt,
		BidCutoffAt:      g.BidCutoffAt,
	}
}

// CreateGroup opens a group and schedules its first draw.
func CreateGroup(tx *gorm.DB, settings GroupSettings) (Group, error) {
	if err := validateGroupSettings(settings, tx.NowFunc()); err != nil {
		return Group{}, err
	}
	group := Group{ID: database.NewID(), GroupSettings: settings, SlotsOpen: settings.SlotsTotal}
	if err := tx.Create(&group).Error; err != nil {
		return Group{}, fmt.Errorf("create group: %w", err)
	}
	return group, createDraw(tx, group)
}

func validateGroupSettings(settings GroupSettings, now time.Time) error {
	fields := map[string]locale.Message{}
	if settings.CreditValueCents < minCreditValueCents {
		fields["creditValue"] = locale.NewMessage("field.too_small", locale.NewAmountParam("limit", minCreditValueCents))
	}
	if settings.CreditValueCents > maxCreditValueCents {
		fields["creditValue"] = locale.NewMessage("field.too_large", locale.NewAmountParam("limit", maxCreditValueCents))
	}
	for name, pct := range map[string]decimal.Decimal{"adminFeePct": settings.AdminFeePct, "reserveFundPct": settings.ReserveFundPct} {
		if pct.GreaterThan(decimal.NewFromInt(maxChargePct)) {
			fields[name] = locale.NewMessage("field.too_large", locale.NewIntegerParam("limit", maxChargePct))
		}
	}
	// The same lead applies every month, so a long one would leave no time to bid.
	const maxCutoffLead = 14 * 24 * time.Hour
	if cutoffLead := settings.NextDrawAt.Sub(settings.BidCutoffAt); !settings.BidCutoffAt.After(now) || cutoffLead <= 0 || cutoffLead > maxCutoffLead {
		fields["bidCutoffAt"] = locale.NewMessage("field.bid_cutoff_out_of_range")
	}
	if len(fields) > 0 {
		return apierror.NewValidationError(fields)
	}
	return nil
}

// GetGroup reads a group.
func GetGroup(db *gorm.DB, groupID uuid.UUID) (Group, error) {
	var group Group
	if err := db.Where("id = ?", groupID).Take(&group).Error; err != nil {
		return Group{}, fmt.Errorf("get group id=%s: %w", groupID, err)
	}
	return group, nil
}

func lockGroup(tx *gorm.DB, groupID uuid.UUID) (Group, error) {
	return GetGroup(database.LockRows(tx), groupID)
}

func updateGroup(tx *gorm.DB, group *Group) error {
	err := tx.Select("slots_open", "last_quota_number", "next_draw_at", "bid_cutoff_at", "owed_fee_cents", "owed_reserve_cents").
		Updates(group).Error
	if err != nil {
		return fmt.Errorf("update group id=%s: %w", group.ID, err)
	}
	return nil
}

// listOpenGroups returns the catalogue. An empty category selects all of them.
func listOpenGroups(db *gorm.DB, category api.ConsortiumCategory) ([]api.ConsortiumGroup, error) {
	query := db.Where("slots_open > 0").Order("credit_value_cents, id")
	if category != "" {
		query = query.Where("category = ?", category)
	}
	var groups []Group
	if err := query.Find(&groups).Error; err != nil {
		return nil, fmt.Errorf("list open groups category=%s: %w", category, err)
	}
	responses := make([]api.ConsortiumGroup, len(groups))
	for index, group := range groups {
		responses[index] = group.ToResponse()
	}
	return responses, nil
}

func getGroupDetail(ctx context.Context, db *gorm.DB, groupID uuid.UUID) (api.ConsortiumGroupDetail, error) {
	group, err := GetGroup(db, groupID)
	if err != nil {
		return api.ConsortiumGroupDetail{}, err
	}
	draws, err := listDrawSummaries(db, groupID)
	quota := newQuota(group, db.NowFunc())
	return api.ConsortiumGroupDetail{
		Group:           group.ToResponse(),
		InstalmentSplit: group.splitTotal(group.GetInstalmentCents()),
		TotalCents:      group.GetTotalCents(),
		CostPct:         group.GetCostPct(),
		SecondDueDate:   quota.getDueDate(2),
		LastDueDate:     quota.getTermEndDate(),
		Draws:           draws,
		ContractClauses: buildContractClauses(ctx, group),
	}, err
}
