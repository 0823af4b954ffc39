package apitest

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fixture"
)

// CreateInsuranceProposal gives holder a sample proposal that has reached status.
func (s *Server) CreateInsuranceProposal(holder *Customer, insuranceType api.InsuranceType, status api.InsuranceStatus) api.InsuranceProposal {
	s.T.Helper()
	var proposalID uuid.UUID
	s.RunTransaction(func(tx *gorm.DB) (err error) {
		proposalID, err = fixture.CreateInsuranceProposal(tx, fixture.InsuranceProposalOptions{
			CustomerID: holder.ID, AccountID: holder.AccountID, Type: insuranceType, Status: status,
		})
		return err
	})
	return holder.GetInsuranceProposal(proposalID)
}

// GetInsuranceProposal reads a proposal through the API.
func (c *Customer) GetInsuranceProposal(proposalID uuid.UUID) api.InsuranceProposal {
	c.T.Helper()
	return DecodeBody[api.InsuranceProposal](c.Get("/insurance/proposals/" + proposalID.String()))
}
