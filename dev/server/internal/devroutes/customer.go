package devroutes

import (
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"porteira/server/internal/apitest/fixture"
)

func (r Routes) registerCustomerRoutes(group *gin.RouterGroup) {
	group.POST("/customer-documents", handleJSON(r.attachSampleDocument))
	group.POST("/recoveries", handleJSON(r.requestRecovery))
}

type sampleDocumentOptions struct {
	CustomerID uuid.UUID `json:"customerId" binding:"required"`
}

func (r Routes) attachSampleDocument(c *gin.Context, options sampleDocumentOptions) (any, error) {
	photo := fixture.DrawDocument(options.CustomerID.String())
	return gin.H{}, r.App.Customers.AttachDocument(r.App.DB.WithContext(c.Request.Context()), options.CustomerID, photo)
}

type recoveryOptions struct {
	TaxID string `json:"taxId" binding:"required"`
}

func (r Routes) requestRecovery(c *gin.Context, options recoveryOptions) (any, error) {
	recovery, err := fixture.RequestRecovery(c.Request.Context(), r.App.Customers, options.TaxID)
	return gin.H{"id": recovery.ID, "code": recovery.Code}, err
}
