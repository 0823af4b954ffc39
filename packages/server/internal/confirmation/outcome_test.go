package confirmation_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/confirmation"
)

func getOutcome(customer *apitest.Customer, request apitest.Request) api.Outcome {
	return apitest.DecodeBody[api.Outcome](customer.Get("/idempotency-keys/" + request.Header.Get(confirmation.IdempotencyKeyHeader)))
}

func TestOutcomeHoldsTheResultOfACompletedRequest(t *testing.T) {
	_, payer, request := prepareTransfer(t)
	response := payer.SendRequest(request)

	assert.JSONEq(t, string(response.Body), string(getOutcome(payer, request).Result))
}

func TestOutcomeHoldsTheErrorOfARefusedRequest(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateCustomer()
	request := payer.BuildPixTransfer(server.CreateCustomer().TaxID, 100_00)
	payer.SendRequest(request)

	assert.Equal(t, "insufficient_balance", getOutcome(payer, request).Error.Code)
}

func TestOutcomeIsPendingWhileARequestCouldStillCommit(t *testing.T) {
	server, payer, request := prepareTransfer(t)
	server.SessionClock.AdvanceTime(5*time.Minute + 10*time.Second)

	assert.Equal(t, api.OutcomeStatusPending, getOutcome(payer, request).Status)
}

func TestOutcomeIsNotExecutedAfterTheChallengeExpires(t *testing.T) {
	server, payer, request := prepareTransfer(t)
	server.SessionClock.AdvanceTime(6 * time.Minute)

	assert.Equal(t, api.OutcomeStatusNotExecuted, getOutcome(payer, request).Status)
}

func TestOutcomeIsHiddenFromAnotherCustomer(t *testing.T) {
	server, payer, request := prepareTransfer(t)
	payer.SendRequest(request).RequireSuccess()

	assert.Equal(t, api.Outcome{Status: api.OutcomeStatusNotExecuted}, getOutcome(server.CreateCustomer(), request))
}
