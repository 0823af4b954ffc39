// Package devroutes serves the unauthenticated /dev routes with which tests arrange their data.
package devroutes

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"porteira/server/dev/internal/login"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/app"
	"porteira/server/internal/job"
)

// Routes holds the app and the fakes that the routes control.
type Routes struct {
	App        *app.App
	Clock      *fake.Clock
	MailSender *fake.MailSender
	RateSource *fake.RateSource
}

// RegisterRoutes adds the routes under /dev.
func (r Routes) RegisterRoutes(router gin.IRouter) {
	group := router.Group("/dev")
	group.POST("/customers", handleJSON(r.createCustomer))
	group.PUT("/clock", handleJSON(r.setClock))
	group.POST("/jobs/run", handleJSON(r.runJobs))
	group.GET("/staff/:loginId", r.signInStaff)
	r.registerCustomerRoutes(group)
	r.registerProfileRoutes(group)
	r.registerPaymentRoutes(group)
	r.registerBillRoutes(group)
	r.registerConsortiumRoutes(group)
	r.registerInvestmentRoutes(group)
	r.registerHedgeRoutes(group)
	r.registerInsuranceRoutes(group)
}

// handleJSON decodes an optional JSON body and reports any error in full.
func handleJSON[Body any](handleBody func(c *gin.Context, body Body) (any, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		var body Body
		if c.Request.ContentLength != 0 {
			if err := c.ShouldBindJSON(&body); err != nil {
				c.JSON(http.StatusBadRequest, gin.H{"code": "malformed_request", "message": err.Error()})
				return
			}
		}
		response, err := handleBody(c, body)
		if err != nil {
			c.JSON(http.StatusInternalServerError, gin.H{"code": "internal_error", "message": err.Error()})
			return
		}
		c.JSON(http.StatusOK, response)
	}
}

func (r Routes) createCustomer(c *gin.Context, options fixture.CustomerOptions) (any, error) {
	customer, err := fixture.CreateCustomer(r.App.DB.WithContext(c.Request.Context()), options, fake.NewAuthenticator())
	if err != nil {
		return nil, err
	}
	created, err := login.ExportPasskey(customer.Authenticator)
	created.ID, created.TaxID, created.LegalName = customer.ID.String(), customer.TaxID, customer.LegalName
	return struct {
		login.Login
		AccountID string `json:"accountId"`
	}{created, customer.AccountID.String()}, err
}

type clockSetting struct {
	CurrentTime time.Time `json:"currentTime" binding:"required"`
}

func (r Routes) setClock(_ *gin.Context, setting clockSetting) (any, error) {
	r.Clock.SetTime(setting.CurrentTime)
	return setting, nil
}

func (r Routes) runJobs(c *gin.Context, _ struct{}) (any, error) {
	return gin.H{}, job.RunAll(c.Request.Context(), r.App.ListJobs())
}
