package profile_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fake"
)

func getProfile(holder *apitest.Customer) api.Profile {
	return apitest.DecodeBody[api.Profile](holder.Get("/profile"))
}

func getNewestNotification(holder *apitest.Customer) api.Notification {
	return apitest.DecodeBody[api.NotificationPage](holder.Get("/notifications")).Items[0]
}

// signInOnAnotherDevice returns holder with a second session, opened by authenticator.
func signInOnAnotherDevice(server *apitest.Server, holder *apitest.Customer, authenticator *fake.Authenticator) *apitest.Customer {
	otherDevice := &apitest.Customer{Customer: holder.Customer, Client: server.NewClient()}
	otherDevice.Authenticator = authenticator
	otherDevice.Token = apitest.DecodeBody[api.SessionToken](otherDevice.SignIn(holder.TaxID, authenticator)).Token
	return otherDevice
}

func getCurrentDevicePath(holder *apitest.Customer) string {
	for _, device := range getProfile(holder).Devices {
		if device.IsCurrent {
			return "/profile/devices/" + device.ID.String()
		}
	}
	require.FailNow(holder.T, "no device has isCurrent=true")
	return ""
}

func TestProfileHoldsTheAccountDetails(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()

	actual := getProfile(holder)

	assert.Equal(t, []string{"Ana Ferreira", "0001", "100001-2"}, []string{actual.LegalName, actual.Branch, actual.AccountNumber})
}

func TestActivityChangesAtOnce(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()

	holder.SendConfirmed(http.MethodPut, "/profile/activity", apitest.Object{"activity": "crops"}).RequireSuccess()

	assert.Equal(t, api.ActivityCrops, getProfile(holder).Activity)
}

func TestEveryChangeNeedsAPasskeyConfirmation(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()
	const id = "019b9d7e-52c1-7a40-8f3e-6d1c0b7a9202"
	testCases := []struct {
		method, path string
		body         any
	}{
		{http.MethodPut, "/profile/activity", apitest.Object{"activity": "crops"}},
		{http.MethodPost, "/profile/phone-change", apitest.Object{"phone": "65999000311"}},
		{http.MethodDelete, "/profile/phone-change", nil},
		{http.MethodPost, "/profile/night-limit-change", apitest.Object{"limitCents": 5_000_00}},
		{http.MethodDelete, "/profile/night-limit-change", nil},
		{http.MethodPost, "/profile/passkeys", apitest.Object{"challengeId": uuid.New(), "credential": apitest.Object{}, "name": "Tablet"}},
		{http.MethodDelete, "/profile/passkeys/" + id, nil},
		{http.MethodDelete, "/profile/devices/" + id, nil},
	}
	for _, testCase := range testCases {
		t.Run(testCase.method+" "+testCase.path, func(t *testing.T) {
			assert.Equal(t, "confirmation_failed", holder.SendJSON(testCase.method, testCase.path, testCase.body).ErrorCode)
		})
	}
}

func TestDeviceListOmitsAnExpiredSession(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()
	server.SessionClock.AdvanceTime(12 * time.Hour)

	otherDevice := signInOnAnotherDevice(server, holder, holder.Authenticator)

	assert.Len(t, getProfile(otherDevice).Devices, 1)
}

func TestRemoteSignOutEndsTheOtherSession(t *testing.T) {
	server := apitest.NewServer(t)
	for _, status := range []api.CustomerStatus{api.CustomerStatusActive, api.CustomerStatusBlocked} {
		t.Run(string(status), func(t *testing.T) {
			holder := server.CreateCustomer(apitest.WithStatus(status))
			otherDevice := signInOnAnotherDevice(server, holder, holder.Authenticator)

			holder.SendConfirmed(http.MethodDelete, getCurrentDevicePath(otherDevice), nil).RequireSuccess()

			assert.Equal(t, "session_revoked", otherDevice.Get("/account").ErrorCode)
			assert.Len(t, getProfile(holder).Devices, 1)
		})
	}
}

func TestRemoteSignOutDoesNotFindAnotherCustomersDevice(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.CreateCustomer().SendConfirmed(http.MethodDelete, getCurrentDevicePath(server.CreateCustomer()), nil)

	assert.Equal(t, "not_found", response.ErrorCode)
}
