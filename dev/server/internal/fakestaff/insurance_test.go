package fakestaff

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

// handleInsuranceWork runs, at 10:05, a FakeStaff that started at startTime.
func handleInsuranceWork(server *apitest.Server, startTime string) {
	fakeStaff := FakeStaff{App: server.App, StartedAt: apitest.ParseTime(server.T, startTime)}
	server.SetTime("2027-01-08 10:05")
	require.NoError(server.T, fakeStaff.handleProposals(server.T.Context()))
}

func TestFakeStaffAdvancesAWaitingInsuranceProposal(t *testing.T) {
	for status, expected := range map[api.InsuranceStatus]api.InsuranceStatus{"submitted": "quoted", "accepted": "issued"} {
		server := apitest.NewServer(t)
		customer := server.CreateCustomer(apitest.WithBalanceCents(100_000_00))
		proposal := server.CreateInsuranceProposal(customer, "crop", status)

		handleInsuranceWork(server, "2027-01-08 09:00")

		assert.Equal(t, expected, customer.GetInsuranceProposal(proposal.ID).Status)
	}
}

func TestFakeStaffLeavesAnEarlierInsuranceProposal(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	proposal := server.CreateInsuranceProposal(customer, "crop", "submitted")

	handleInsuranceWork(server, "2027-01-08 10:01")

	assert.Equal(t, api.InsuranceStatusSubmitted, customer.GetInsuranceProposal(proposal.ID).Status)
}

func TestFakeStaffForwardsAClaimNotice(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer(apitest.WithBalanceCents(100_000_00))
	policy := server.CreateInsuranceProposal(customer, "crop", "issued")
	notice := apitest.Object{"event": "hail", "eventDate": "2027-01-08", "description": "Granizo."}
	customer.Post("/insurance/proposals/"+policy.ID.String()+"/claims", notice).RequireSuccess()

	handleInsuranceWork(server, "2027-01-08 09:00")

	assert.NotEmpty(t, customer.GetInsuranceProposal(policy.ID).Policy.Claims[0].InsurerReference)
}
