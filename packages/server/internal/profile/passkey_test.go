package profile_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/auth"
)

// buildRegistration answers a new registration challenge of holder with authenticator.
func buildRegistration(holder *apitest.Customer, authenticator *fake.Authenticator) api.AddProfilePasskeyJSONRequestBody {
	challenge := apitest.DecodeBody[api.Challenge](holder.Post("/profile/passkey-challenges", nil))
	credential, err := authenticator.CreateRegistration(challenge.Options)
	require.NoError(holder.T, err)
	return api.AddProfilePasskeyJSONRequestBody{ChallengeID: challenge.ChallengeID, Credential: credential, Name: "Tablet"}
}

func addPasskey(holder *apitest.Customer) *fake.Authenticator {
	authenticator := fake.NewAuthenticator()
	holder.PostConfirmed("/profile/passkeys", buildRegistration(holder, authenticator)).RequireSuccess()
	return authenticator
}

// getPasskeyPath returns the path of holder's passkey at index, oldest first.
func getPasskeyPath(holder *apitest.Customer, index int) string {
	return "/profile/passkeys/" + getProfile(holder).Passkeys[index].ID.String()
}

func TestAddedPasskeySignsIn(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()

	authenticator := addPasskey(holder)

	assert.Equal(t, http.StatusOK, server.NewClient().SignIn(holder.TaxID, authenticator).Status)
}

func TestAddedPasskeyNotifiesTheCustomer(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()

	addPasskey(holder)

	assert.Contains(t, getNewestNotification(holder).Body, "The passkey “Tablet” was added.")
}

func TestAddPasskeyRefusals(t *testing.T) {
	type registration = api.AddProfilePasskeyJSONRequestBody
	server := apitest.NewServer(t)
	holder, otherHolder := server.CreateCustomer(), server.CreateCustomer()
	testCases := []struct {
		name         string
		alterRequest func(request *registration)
		expectedCode string
	}{
		{"a blank name", func(request *registration) { request.Name = " \u200b" }, "passkey_name_required"},
		{"an empty credential", func(request *registration) { request.Credential = []byte("{}") }, "new_passkey_rejected"},
		{"another customer's challenge", func(request *registration) {
			*request = buildRegistration(otherHolder, fake.NewAuthenticator())
		}, "new_passkey_rejected"},
		{"a registered credential ID", func(request *registration) {
			*request = buildRegistration(holder, otherHolder.Authenticator)
		}, "new_passkey_rejected"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			request := buildRegistration(holder, fake.NewAuthenticator())
			testCase.alterRequest(&request)

			assert.Equal(t, testCase.expectedCode, holder.PostConfirmed("/profile/passkeys", request).ErrorCode)
		})
	}
}

func TestPasskeyRevokedDuringTheRequestAddsNoOther(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()
	principal, err := server.Auth.AuthenticateToken(t.Context(), holder.Token)
	require.NoError(t, err)
	request := buildRegistration(holder, fake.NewAuthenticator())
	addPasskey(holder)
	holder.SendConfirmed(http.MethodDelete, getPasskeyPath(holder, 0), nil).RequireSuccess()

	err = server.DB.Transaction(func(tx *gorm.DB) error { return server.Profiles.FinishPasskeyRegistration(tx, principal, request) })

	assert.ErrorIs(t, err, auth.ErrSessionRevoked)
}

func TestEleventhPasskeyIsRefusedBeforeItIsCreated(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()
	for range 9 {
		_, err := fixture.AddPasskey(server.DB, holder.ID, "Tablet")
		require.NoError(t, err)
	}

	assert.Equal(t, "passkey_limit", holder.Post("/profile/passkey-challenges", nil).ErrorCode)
}

func TestLastPasskeyCannotBeRemoved(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()

	assert.Equal(t, "last_passkey", holder.SendConfirmed(http.MethodDelete, getPasskeyPath(holder, 0), nil).ErrorCode)
}

func TestConcurrentRemovalsLeaveOnePasskey(t *testing.T) {
	const deviceCount = 6
	server := apitest.NewServer(t)
	devices := []*apitest.Customer{server.CreateCustomer()}
	for len(devices) < deviceCount {
		devices = append(devices, signInOnAnotherDevice(server, devices[0], addPasskey(devices[0])))
	}
	var requests []apitest.Request
	for index, device := range devices {
		requests = append(requests, device.BuildConfirmedRequest(http.MethodDelete, getPasskeyPath(device, index), nil))
	}

	responses := apitest.RunConcurrently(deviceCount, func(index int) apitest.Response { return devices[index].SendRequest(requests[index]) })

	assert.Equal(t, map[string]int{"ok": 5, "last_passkey": 1}, apitest.CountOutcomes(responses))
}

func TestRemovingAPasskeyEndsOnlyItsSessions(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()
	otherDevice := signInOnAnotherDevice(server, holder, addPasskey(holder))

	holder.SendConfirmed(http.MethodDelete, getPasskeyPath(holder, 1), nil).RequireSuccess()

	assert.Equal(t, "session_revoked", otherDevice.Get("/account").ErrorCode)
	assert.Len(t, getProfile(holder).Devices, 1)
}

func TestRemovedPasskeyCannotSignIn(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()
	authenticator := addPasskey(holder)

	holder.SendConfirmed(http.MethodDelete, getPasskeyPath(holder, 1), nil).RequireSuccess()

	assert.Equal(t, "sign_in_failed", server.NewClient().SignIn(holder.TaxID, authenticator).ErrorCode)
}

func TestRemovalDoesNotFindAnotherCustomersPasskey(t *testing.T) {
	server := apitest.NewServer(t)
	holder, otherHolder := server.CreateCustomer(), server.CreateCustomer()
	addPasskey(otherHolder)

	assert.Equal(t, "not_found", holder.SendConfirmed(http.MethodDelete, getPasskeyPath(otherHolder, 1), nil).ErrorCode)
}
