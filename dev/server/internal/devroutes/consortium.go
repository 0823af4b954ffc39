package devroutes

import (
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/dev/internal/seed"
	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/calendar"
	"porteira/server/internal/consortium"
)

func (r Routes) registerConsortiumRoutes(group *gin.RouterGroup) {
	group.POST("/groups", handleJSON(r.createGroup))
	group.POST("/quotas", handleJSON(r.createQuota))
}

// createGroup opens the example group with one slot, and its first draw two days from now.
func (r Routes) createGroup(c *gin.Context, _ struct{}) (any, error) {
	group, err := createSingleSlotGroup(r.App.DB.WithContext(c.Request.Context()), calendar.GetDate(r.Clock.Now()).AddDays(2))
	return group.ToResponse(), err
}

// createSingleSlotGroup returns a group that leaves the catalogue when its one quota is sold.
func createSingleSlotGroup(tx *gorm.DB, firstDrawDate calendar.Date) (consortium.Group, error) {
	settings := fixture.BuildGroupSettings(firstDrawDate)
	settings.Name, settings.SlotsTotal = "Nelore 100", 1
	// The due day follows the opening day, so that instalment 2 is due about a month later.
	settings.DueDay = min(calendar.GetDate(tx.NowFunc()).Day(), consortium.MaxDueDay)
	return consortium.CreateGroup(tx, settings)
}

type quotaFixture struct {
	AccountID uuid.UUID `json:"accountId" binding:"required"`
	State     string    `json:"state" binding:"oneof=active overdue awarded"`
}

// quotaFixtureDays holds the days from today on which each state joins and has its first draw.
var quotaFixtureDays = map[string]struct{ join, draw int }{
	"active":  {join: 0, draw: 2},
	"overdue": {join: -45, draw: 2},
	"awarded": {join: -10, draw: -1},
}

// createQuota gives an account the only quota of a new example group. An overdue quota has one
// late instalment; an awarded one has a letter of R$70,000 that the group's fund covers.
func (r Routes) createQuota(c *gin.Context, request quotaFixture) (any, error) {
	ctx, now, days := c.Request.Context(), r.Clock.Now(), quotaFixtureDays[request.State]
	var change consortium.QuotaChange
	err := r.App.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		tx = withCurrentTime(tx, now.AddDate(0, 0, days.join))
		group, err := createSingleSlotGroup(tx, calendar.GetDate(now).AddDays(days.draw))
		if err != nil {
			return err
		}
		change, err = consortium.JoinGroup(ctx, tx, request.AccountID, api.QuotaRequest{GroupID: group.ID})
		if err != nil || request.State != "awarded" {
			return err
		}
		return awardQuota(tx, change.Quota)
	})
	return gin.H{"id": change.ID, "drawAt": change.Group.NextDrawAt}, err
}

func awardQuota(tx *gorm.DB, quota consortium.Quota) error {
	team, err := seed.GetTeam(tx)
	if err != nil {
		return err
	}
	if err := fixture.AdvanceToGroup(tx, quota.GroupID, quota.Group.CreditValueCents, team.Operator.ID, team.SecondOperator.ID); err != nil {
		return err
	}
	if err := fixture.PlaceEmbeddedBid(tx, quota, 30); err != nil {
		return err
	}
	return consortium.RunDraw(withCurrentTime(tx, quota.Group.NextDrawAt), quota.GroupID)
}

// withCurrentTime backdates the writes of tx without moving the clock that other requests read.
func withCurrentTime(tx *gorm.DB, currentTime time.Time) *gorm.DB {
	return tx.Session(&gorm.Session{NowFunc: func() time.Time { return currentTime }})
}
