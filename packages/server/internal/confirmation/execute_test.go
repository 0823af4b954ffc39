package confirmation_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/auth"
	"porteira/server/internal/confirmation"
)

// prepareTransfer returns a payer with R$500 and their signed, unsent transfer of R$100.
func prepareTransfer(t *testing.T) (*apitest.Server, *apitest.Customer, apitest.Request) {
	server := apitest.NewServer(t)
	payer := server.CreateCustomer(apitest.WithBalanceCents(500_00))
	return server, payer, payer.BuildPixTransfer(server.CreateCustomer().TaxID, 100_00)
}

func changeAmount(request apitest.Request) apitest.Request {
	request.Body = bytes.Replace(request.Body, []byte(`"amountCents":10000`), []byte(`"amountCents":40000`), 1)
	return request
}

func TestRetryReturnsTheFirstResult(t *testing.T) {
	_, payer, request := prepareTransfer(t)
	expected := apitest.DecodeBody[api.Transaction](payer.SendRequest(request))

	actual := apitest.DecodeBody[api.Transaction](payer.SendRequest(request))

	assert.Equal(t, expected, actual)
}

func TestConcurrentRequestsWithOneKeyDebitOnce(t *testing.T) {
	_, payer, request := prepareTransfer(t)

	responses := apitest.RunConcurrently(50, func(int) apitest.Response { return payer.SendRequest(request) })

	assert.Equal(t, map[string]int{"ok": 50}, apitest.CountOutcomes(responses))
	assert.Equal(t, int64(400_00), payer.GetBalanceCents())
}

func TestRetryReturnsAStoredRefusal(t *testing.T) {
	server := apitest.NewServer(t)
	payer, funder := server.CreateCustomer(), server.CreateCustomer(apitest.WithBalanceCents(500_00))
	request := payer.BuildPixTransfer(funder.TaxID, 100_00)
	payer.SendRequest(request)
	funder.SendPixTransfer(payer.TaxID, 500_00).RequireSuccess()

	response := payer.SendRequest(payer.SignRequest(request))

	assert.Equal(t, "Insufficient balance. You have R$0.00 available.", response.ErrorMessage)
}

func TestKeyCannotBeReusedForAnotherBody(t *testing.T) {
	_, payer, request := prepareTransfer(t)
	payer.SendRequest(request).RequireSuccess()

	response := payer.SendRequest(payer.SignRequest(changeAmount(request)))

	assert.Equal(t, "idempotency_key_reused", response.ErrorCode)
}

func TestAnotherCustomersKeyDoesNotReplayTheirResult(t *testing.T) {
	server, payer, request := prepareTransfer(t)
	payer.SendRequest(request).RequireSuccess()

	assert.Equal(t, "confirmation_failed", server.CreateCustomer().SendRequest(request).ErrorCode)
}

func TestMissingConfirmationIsForbidden(t *testing.T) {
	_, payer, request := prepareTransfer(t)
	request.Header.Del(confirmation.PasskeyHeader)

	assert.Equal(t, http.StatusForbidden, payer.SendRequest(request).Status)
}

func TestReplayedAssertionIsRefused(t *testing.T) {
	_, payer, request := prepareTransfer(t)
	payer.SendRequest(request).RequireSuccess()
	request.Header.Set(confirmation.IdempotencyKeyHeader, uuid.NewString())

	assert.Equal(t, "confirmation_failed", payer.SendRequest(request).ErrorCode)
}

func TestAssertionForAnotherKeyIsRefused(t *testing.T) {
	_, payer, request := prepareTransfer(t)
	request.Header.Set(confirmation.IdempotencyKeyHeader, uuid.NewString())

	assert.Equal(t, "confirmation_failed", payer.SendRequest(request).ErrorCode)
}

func TestAssertionForAnotherBodyIsRefused(t *testing.T) {
	_, payer, request := prepareTransfer(t)

	assert.Equal(t, "confirmation_failed", payer.SendRequest(changeAmount(request)).ErrorCode)
}

func TestExpiredAssertionIsRefused(t *testing.T) {
	server, payer, request := prepareTransfer(t)
	server.SessionClock.AdvanceTime(5 * time.Minute)

	assert.Equal(t, "confirmation_failed", payer.SendRequest(request).ErrorCode)
}

func TestAnotherCustomersPasskeyIsRefused(t *testing.T) {
	server, payer, request := prepareTransfer(t)
	payer.Authenticator = server.CreateCustomer().Authenticator

	assert.Equal(t, "confirmation_failed", payer.SendRequest(payer.SignRequest(request)).ErrorCode)
}

func TestAssertionWithoutUserVerificationIsRefused(t *testing.T) {
	_, payer, request := prepareTransfer(t)
	payer.Authenticator.Flags &^= protocol.FlagUserVerified

	assert.Equal(t, "confirmation_failed", payer.SendRequest(payer.SignRequest(request)).ErrorCode)
}

func TestFailedConfirmationLeavesTheKeyUsable(t *testing.T) {
	_, payer, request := prepareTransfer(t)
	payer.SendRequest(changeAmount(request))

	assert.Equal(t, http.StatusCreated, payer.SendRequest(payer.SignRequest(request)).Status)
}

func TestCustomersOtherPasskeyConfirms(t *testing.T) {
	server, payer, request := prepareTransfer(t)
	payer.Authenticator = fake.NewAuthenticator()
	credential, err := payer.Authenticator.GetCredential()
	require.NoError(t, err)
	_, err = auth.AddPasskey(server.DB, payer.ID, "Tablet", credential)
	require.NoError(t, err)

	assert.Equal(t, http.StatusCreated, payer.SendRequest(payer.SignRequest(request)).Status)
}

func TestSignatureFromAnotherKeyIsRefused(t *testing.T) {
	_, payer, request := prepareTransfer(t)
	payer.Authenticator.PrivateKey = fake.NewAuthenticator().PrivateKey

	assert.Equal(t, "confirmation_failed", payer.SendRequest(payer.SignRequest(request)).ErrorCode)
}
