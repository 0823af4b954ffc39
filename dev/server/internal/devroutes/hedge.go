package devroutes

import (
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/calendar"
	"porteira/server/internal/hedge"
	"porteira/server/internal/marketdata"
)

func (r Routes) registerHedgeRoutes(group *gin.RouterGroup) {
	group.PUT("/rate-source", handleJSON(r.setRateSource))
	group.POST("/hedges", handleJSON(r.createHedge))
}

type rateSourceSetting struct {
	IsFailing bool `json:"isFailing"`
}

// setRateSource also deletes the rates fetched while the clock was set ahead, which would hide an outage.
func (r Routes) setRateSource(c *gin.Context, setting rateSourceSetting) (any, error) {
	r.RateSource.IsFailing.Store(setting.IsFailing)
	return setting, r.App.DB.WithContext(c.Request.Context()).
		Where("source = ? AND date > ?", marketdata.SourceFeed, calendar.GetDate(r.Clock.Now())).Delete(&marketdata.ReferencePrice{}).Error
}

type hedgeFixture struct {
	fixture.HedgeOptions
	AccountID uuid.UUID `json:"accountId" binding:"required"`
	// BusinessDaysSinceMaturity, when positive, sets a past maturity and backdates the request.
	BusinessDaysSinceMaturity int `json:"businessDaysSinceMaturity"`
	// Fixing, when set, is published for the contract's fixing date.
	Fixing decimal.Decimal `json:"fixing"`
}

func (r Routes) createHedge(c *gin.Context, body hedgeFixture) (any, error) {
	db := r.App.DB.WithContext(c.Request.Context())
	if body.BusinessDaysSinceMaturity > 0 {
		body.Input.Maturity = calendar.AddBusinessDays(calendar.GetDate(r.Clock.Now()), -body.BusinessDaysSinceMaturity)
		db = db.Session(&gorm.Session{NowFunc: func() time.Time { return body.Input.Maturity.AddMonths(-3).ToInstant(10, 0) }})
	}
	var request hedge.Request
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		request, err = fixture.CreateHedge(tx, body.AccountID, body.HedgeOptions)
		if err != nil || body.Fixing.IsZero() {
			return err
		}
		return marketdata.PublishPrice(tx.Session(&gorm.Session{NowFunc: r.Clock.Now}), request.Underlying, request.FixingDate, body.Fixing)
	})
	return gin.H{"id": request.ID}, err
}
