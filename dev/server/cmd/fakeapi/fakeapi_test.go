package main

import (
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server"
	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/example"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/clock"
	"porteira/server/internal/middleware"
)

// newClient validates each response against openapi.yaml.
func newClient(t *testing.T, requested simulation) *apitest.Client {
	router, err := newRouter(fake.NewStoppedClock(apitest.ParseTime(t, "2027-03-10 10:00")))
	require.NoError(t, err)
	client := &apitest.Client{T: t, Handler: router}
	client.SendJSON(http.MethodPut, "/dev/simulation", requested).RequireSuccess()
	return client
}

func TestEveryOperationAnswersItsExampleRequest(t *testing.T) {
	document, err := server.LoadOpenAPI()
	require.NoError(t, err)
	client := newClient(t, simulation{})

	for name, operation := range middleware.IndexOperations(document) {
		route := operation.Route
		response := client.SendJSON(route.Method, example.BuildPath(route, uuid.NewString()), example.FindRequestBody(route))

		assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", name, response.Body)
	}
}

func TestTimestampsFollowTheClock(t *testing.T) {
	account := apitest.DecodeBody[api.Account](newClient(t, simulation{}).Get("/account"))

	assert.Equal(t, "2027-03-10T12:41:07Z", account.UpdatedAt.Format(time.RFC3339))
}

func TestEveryErrorCodeCanBeSimulated(t *testing.T) {
	for _, expected := range apierror.ListDefined() {
		response := newClient(t, simulation{ErrorCode: expected.Code}).Get("/account")

		assert.Equal(t, expected.Code, response.ErrorCode)
		assert.Equal(t, expected.Status, response.Status)
	}
}

func TestSimulationOfOneRouteLeavesTheOthers(t *testing.T) {
	client := newClient(t, simulation{Route: "GET /home", ErrorCode: "unavailable"})

	assert.Equal(t, []int{503, 200}, []int{client.Get("/home").Status, client.Get("/account").Status})
}

func TestSimulatedDelayPostponesTheResponse(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client := newClient(t, simulation{DelayMs: 16_000})
		startedAt := clock.System{}.Now()

		client.Get("/account").RequireSuccess()

		assert.Equal(t, 16*time.Second, time.Since(startedAt))
	})
}
