package fakestaff

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fixture"
)

func runCustomerReview(server *apitest.Server) {
	fakeStaff := FakeStaff{App: server.App, StartedAt: server.Clock.Now()}
	server.Clock.AdvanceTime(10 * time.Second)
	require.NoError(server.T, fakeStaff.reviewCustomerRequests(server.T.Context()))
}

func TestFakeStaffApprovesAnApplication(t *testing.T) {
	server := apitest.NewServer(t)
	applicant := server.NewClient().SubmitApplication(nil)

	runCustomerReview(server)

	assert.Equal(t, api.CustomerStatusActive, apitest.DecodeBody[api.SessionCustomer](applicant.Get("/auth/session")).Status)
}

func TestFakeStaffRejectsAnApplicationWhoseTaxIDHasAnAccount(t *testing.T) {
	server := apitest.NewServer(t)
	applicant := server.NewClient().SubmitApplication(apitest.Fields{"taxId": server.CreateCustomer().TaxID})

	runCustomerReview(server)

	assert.Equal(t, api.CustomerStatusRejected, apitest.DecodeBody[api.SessionCustomer](applicant.Get("/auth/session")).Status)
}

func TestFakeStaffApprovesARecovery(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()
	_, err := fixture.RequestRecovery(t.Context(), server.Customers, holder.TaxID)
	require.NoError(t, err)

	runCustomerReview(server)

	assert.Equal(t, "session_revoked", holder.Get("/account").ErrorCode)
}
