package devroutes

import (
	"github.com/gin-gonic/gin"

	"porteira/server/internal/calendar"
)

func (r Routes) registerPaymentRoutes(group *gin.RouterGroup) {
	group.GET("/mail/:address", handleJSON(r.getLastMail))
	group.PUT("/clock/wire-window", handleJSON(r.openWireWindow))
}

func (r Routes) getLastMail(c *gin.Context, _ struct{}) (any, error) {
	return r.MailSender.GetLastMessage(c.Param("address")), nil
}

// openWireWindow sets the clock to 10:00 on the latest day with settlement.
func (r Routes) openWireWindow(c *gin.Context, _ struct{}) (any, error) {
	date := calendar.GetDate(r.Clock.Now())
	for !calendar.HasSettlement(date) {
		date = date.AddDays(-1)
	}
	return r.setClock(c, clockSetting{CurrentTime: date.ToInstant(10, 0)})
}
