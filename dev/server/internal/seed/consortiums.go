package seed

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/calendar"
	"porteira/server/internal/consortium"
	"porteira/server/internal/locale"
)

// The days of a seeded group's month.
const (
	groupOpeningDay = 5
	groupDueDay     = 15
	groupBidDay     = 18
	groupDrawDay    = 20
)

var groupMemberNames = []string{"Osvaldo Prates", "Neusa Camargo", "Valdir Schuster", "Iracema Lobato"}

// seededGroup is a catalogue entry and its history.
type seededGroup struct {
	name             string
	category         api.ConsortiumCategory
	creditValueCents int64
	termMonths       int
	adminFeePct      int64
	slotCount        int
	// quotaCount quotas belong to the people of groupMemberNames.
	quotaCount int
	// bidPcts has the embedded bid of one of those quotas for each past draw, oldest first.
	bidPcts []int64

	id     uuid.UUID
	quotas []consortium.Quota
}

func (t *timeline) addConsortiums() {
	const cattle, tractor, vehicle, property = api.ConsortiumCategoryCattle, api.ConsortiumCategoryTractor, api.ConsortiumCategoryVehicle, api.ConsortiumCategoryProperty
	cattleGroup := &seededGroup{name: "Gado 100", category: cattle, creditValueCents: 100_000_00, termMonths: 100, adminFeePct: 15, slotCount: 50, quotaCount: 11, bidPcts: []int64{30, 28, 29, 24, 27, 25}}
	tractorGroup := &seededGroup{name: "Trator 320", category: tractor, creditValueCents: 320_000_00, termMonths: 120, adminFeePct: 14, slotCount: 60, quotaCount: 4, bidPcts: []int64{27, 23, 20}}
	vehicleGroup := &seededGroup{name: "Picape 180", category: vehicle, creditValueCents: 180_000_00, termMonths: 80, adminFeePct: 14, slotCount: 40, quotaCount: 5, bidPcts: []int64{26, 22, 24}}
	groups := []*seededGroup{
		cattleGroup, tractorGroup, vehicleGroup,
		{name: "Recria 60", category: cattle, creditValueCents: 60_000_00, termMonths: 48, adminFeePct: 12, slotCount: 24, quotaCount: 3, bidPcts: []int64{21, 18}},
		{name: "Matrizes 250", category: cattle, creditValueCents: 250_000_00, termMonths: 80, adminFeePct: 13, slotCount: 8, quotaCount: 5, bidPcts: []int64{29, 26}},
		{name: "Colheitadeira 900", category: tractor, creditValueCents: 900_000_00, termMonths: 144, adminFeePct: 13, slotCount: 30, quotaCount: 2, bidPcts: []int64{28}},
		{name: "Terra 1200", category: property, creditValueCents: 1_200_000_00, termMonths: 200, adminFeePct: 18, slotCount: 100, quotaCount: 3, bidPcts: []int64{30, 27}},
	}

	members := t.addGroupMembers()
	for _, group := range groups {
		t.addGroupHistory(group, members)
	}
	t.addQuota(cattleGroup, &t.customers.rancher, true)
	t.addAwardedQuota(tractorGroup, &t.customers.rancher)
	t.addOverdueQuota(vehicleGroup, &t.customers.conservativeInvestor)
	t.addConsortiumQueueItems(cattleGroup)
}

func (t *timeline) addGroupMembers() []fixture.Customer {
	members := make([]fixture.Customer, len(groupMemberNames))
	for index, name := range groupMemberNames {
		t.addTransaction(t.getPastTime(historyDayCount-2, 8, index), func(tx *gorm.DB) (err error) {
			members[index], err = fixture.CreateCustomer(tx, fixture.CustomerOptions{LegalName: name, BalanceCents: 260_000_00}, fake.NewAuthenticator())
			return err
		})
	}
	return members
}

// getGroupDate returns a day in the month of one of the group's draws. The last past draw is at
// least two days old, which leaves time for the events that follow it.
func (t *timeline) getGroupDate(group *seededGroup, drawIndex, day int) calendar.Date {
	lastDrawMonth := t.today.AddDays(-groupDrawDay - 1)
	return calendar.NewDate(lastDrawMonth.Year(), lastDrawMonth.Month(), day).AddMonths(drawIndex + 1 - len(group.bidPcts))
}

func (t *timeline) addGroupHistory(group *seededGroup, members []fixture.Customer) {
	t.addTransaction(t.getGroupDate(group, 0, groupOpeningDay).ToInstant(9, 0), func(tx *gorm.DB) error { return t.openGroup(tx, group, members) })
	for drawIndex, pct := range group.bidPcts {
		t.addTransaction(t.getGroupDate(group, drawIndex, groupBidDay).ToInstant(11, 0), func(tx *gorm.DB) error {
			return fixture.PlaceEmbeddedBid(tx, group.quotas[drawIndex], pct)
		})
	}
	// The extra month is the current one, whose debit or draw may have passed.
	for drawIndex := range len(group.bidPcts) + 1 {
		t.addEvent(t.getGroupDate(group, drawIndex, groupDueDay).ToInstant(0, 10), t.app.Consortiums.DebitDueInstalments)
		t.addEvent(t.getGroupDate(group, drawIndex, groupDrawDay).ToInstant(19, 0), t.app.Consortiums.RunDueDraws)
	}
}

func (t *timeline) openGroup(tx *gorm.DB, group *seededGroup, members []fixture.Customer) error {
	settings := fixture.BuildGroupSettings(t.getGroupDate(group, 0, groupDrawDay))
	settings.Name, settings.Category, settings.SlotsTotal, settings.DueDay = group.name, group.category, group.slotCount, groupDueDay
	settings.CreditValueCents, settings.TermMonths, settings.AdminFeePct = group.creditValueCents, group.termMonths, decimal.NewFromInt(group.adminFeePct)
	created, err := consortium.CreateGroup(tx, settings)
	if err != nil {
		return err
	}
	group.id = created.ID
	for index := range group.quotaCount {
		quota, err := joinGroup(tx, group, &members[index%len(members)], true)
		if err != nil {
			return err
		}
		group.quotas = append(group.quotas, quota)
	}
	return nil
}

func joinGroup(tx *gorm.DB, group *seededGroup, member *fixture.Customer, isAutoDebitEnabled bool) (consortium.Quota, error) {
	ctx := locale.WithLanguage(context.Background(), locale.Portuguese)
	change, err := consortium.JoinGroup(ctx, tx, member.AccountID, api.QuotaRequest{GroupID: group.id, IsAutoDebitEnabled: isAutoDebitEnabled})
	return change.Quota, err
}
