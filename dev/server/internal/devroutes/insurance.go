package devroutes

import (
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/apitest/fixture"
)

type insuranceProposalRequest struct {
	fixture.InsuranceProposalOptions
	// AgeDayCount dates the proposal in the past, to give an expired quote or an expiring policy.
	AgeDayCount int `json:"ageDayCount"`
}

func (r Routes) registerInsuranceRoutes(group *gin.RouterGroup) {
	group.POST("/insurance-proposals", handleJSON(r.createInsuranceProposal))
}

func (r Routes) createInsuranceProposal(c *gin.Context, request insuranceProposalRequest) (any, error) {
	createdAt := r.Clock.Now().AddDate(0, 0, -request.AgeDayCount)
	db := r.App.DB.Session(&gorm.Session{Context: c.Request.Context(), NowFunc: func() time.Time { return createdAt }})
	var proposalID uuid.UUID
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		proposalID, err = fixture.CreateInsuranceProposal(tx, request.InsuranceProposalOptions)
		return err
	})
	return gin.H{"id": proposalID}, err
}
