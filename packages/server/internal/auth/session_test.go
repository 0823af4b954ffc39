package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/app"
	"porteira/server/internal/auth"
)

func renewToken(customer *apitest.Customer) {
	customer.Token = apitest.DecodeBody[api.SessionToken](customer.Post("/auth/session/renew", nil)).Token
}

func TestTokenExpiresAfter15Minutes(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()

	server.SessionClock.AdvanceTime(15 * time.Minute)

	assert.Equal(t, "session_expired", customer.Get("/account").ErrorCode)
}

func TestRenewedTokenOutlivesTheFirst(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	server.SessionClock.AdvanceTime(14 * time.Minute)
	renewToken(customer)

	server.SessionClock.AdvanceTime(14 * time.Minute)

	assert.Equal(t, http.StatusOK, customer.Get("/account").Status)
}

func TestRenewalEnds12HoursAfterSignIn(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	for range 71 {
		server.SessionClock.AdvanceTime(10 * time.Minute)
		renewToken(customer)
	}

	server.SessionClock.AdvanceTime(10 * time.Minute)

	assert.Equal(t, "session_expired", customer.Post("/auth/session/renew", nil).ErrorCode)
}

func TestSignOutRevokesTheToken(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	customer.SendJSON(http.MethodDelete, "/auth/session", nil).RequireSuccess()

	assert.Equal(t, "session_revoked", customer.Get("/account").ErrorCode)
}

func TestExpiredTokenOfARevokedSessionReportsTheRevocation(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	customer.SendJSON(http.MethodDelete, "/auth/session", nil).RequireSuccess()

	server.SessionClock.AdvanceTime(48 * time.Hour)

	assert.Equal(t, "session_revoked", customer.Get("/account").ErrorCode)
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	otherServer := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.SessionSecret = []byte("another secret") })
	client := apitest.NewServer(t).NewClient()
	client.Token = otherServer.CreateCustomer().Token

	assert.Equal(t, "unauthenticated", client.Get("/account").ErrorCode)
}

func TestCleanupDeletesOnlyExpiredChallenges(t *testing.T) {
	server := apitest.NewServer(t)
	server.NewClient().Post("/auth/passkey/challenge", apitest.Object{"taxId": "98765432100"})
	server.SessionClock.AdvanceTime(2 * time.Hour)
	server.NewClient().Post("/auth/passkey/challenge", apitest.Object{"taxId": "12345678909"})

	server.RunJobs()

	var subjects []string
	assert.NoError(t, server.DB.Model(&auth.Challenge{}).Pluck("subject", &subjects).Error)
	assert.Equal(t, []string{"12345678909"}, subjects)
}
