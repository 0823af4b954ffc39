package fakestaff

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/dev/internal/seed"
	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/staff"
)

// startConversation hands a customer over at 10:00 to a FakeStaff that started at startTime. The
// returned function runs FakeStaff at currentTime.
func startConversation(t *testing.T, startTime string) (*apitest.Customer, func(currentTime string)) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	customer.RequestAgent()
	fakeStaff := FakeStaff{App: server.App, Team: seed.Team{Advisor: server.CreateStaff(staff.RoleAdvisor).Member}, StartedAt: apitest.ParseTime(t, startTime)}
	return customer, func(currentTime string) {
		server.SetTime(currentTime)
		require.NoError(t, fakeStaff.replyToConversations(t.Context()))
	}
}

func TestFakeStaffRepliesToAWaitingConversation(t *testing.T) {
	customer, runFakeStaff := startConversation(t, "2027-01-08 09:00")

	runFakeStaff("2027-01-08 10:01")

	assert.Equal(t, api.SupportAuthorAgent, customer.ListMessages().Items[0].Author)
}

func TestFakeStaffClosesAConversationAfterTheNextMessage(t *testing.T) {
	customer, runFakeStaff := startConversation(t, "2027-01-08 09:00")
	runFakeStaff("2027-01-08 10:01")
	customer.SendMessage("São 200 bois.")

	runFakeStaff("2027-01-08 10:02")

	assert.Equal(t, api.SupportStatusBot, customer.ListMessages().Conversation.Status)
}

func TestFakeStaffLeavesAnEarlierConversation(t *testing.T) {
	customer, runFakeStaff := startConversation(t, "2027-01-08 10:01")

	runFakeStaff("2027-01-08 10:05")

	assert.Equal(t, api.SupportStatusWaiting, customer.ListMessages().Conversation.Status)
}
