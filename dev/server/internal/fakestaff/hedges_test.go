package fakestaff

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

// createAnsweredHedge returns a request, maturing on 2027-05-31, after FakeStaff has handled it.
func createAnsweredHedge(server *apitest.Server, customer *apitest.Customer, kind, underlying string) (FakeStaff, api.HedgeRequest) {
	fakeStaff := FakeStaff{App: server.App, StartedAt: server.Clock.Now()}
	input := apitest.Object{"kind": kind, "underlying": underlying, "direction": "sell", "quantity": "4000", "targetMonth": "2027-05"}
	request := apitest.DecodeBody[api.HedgeRequest](customer.Post("/hedges", input))
	server.Clock.AdvanceTime(responseDelay)
	require.NoError(server.T, fakeStaff.quoteHedges(server.T.Context()))
	return fakeStaff, reloadHedge(customer, request)
}

func reloadHedge(customer *apitest.Customer, request api.HedgeRequest) api.HedgeRequest {
	return apitest.DecodeBody[api.HedgeRequest](customer.Get("/hedges/" + request.ID.String()))
}

func TestFakeStaffQuotesANewHedgeRequest(t *testing.T) {
	server := apitest.NewServer(t)

	_, request := createAnsweredHedge(server, server.CreateCustomer(), "ndf", "USD")

	assert.Equal(t, api.HedgeStatusQuoted, request.Status)
}

func TestFakeStaffDeclinesASwapWithNoInitialPTAX(t *testing.T) {
	server := apitest.NewServer(t)

	_, request := createAnsweredHedge(server, server.CreateCustomer(), "swap", "USD")

	assert.Equal(t, api.HedgeStatusCancelled, request.Status)
}

func TestFakeStaffPublishesAFixingThatTheClockSkipped(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	fakeStaff, request := createAnsweredHedge(server, customer, "commodity", "cattle")
	customer.PostConfirmed("/quotes/"+request.Quote.ID.String()+"/accept", apitest.Object{"isRiskAcknowledged": true}).RequireSuccess()
	server.SetTime("2027-06-15 10:00")

	require.NoError(t, fakeStaff.quoteHedges(t.Context()))
	server.RunJobs()

	assert.Equal(t, api.HedgeStatusSettled, reloadHedge(customer, request).Status)
}
