// Package systemtest holds the tests that need every feature at once.
package systemtest

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	openapi "porteira/server"
	"porteira/server/dev/internal/crawl"
	"porteira/server/dev/internal/login"
	"porteira/server/dev/internal/seed"
	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/example"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/app"
	"porteira/server/internal/middleware"
)

// Groups and products are the bank's catalogue, which every customer can read.
var cataloguePaths = []string{"/groups/{id}", "/products/{id}"}

type seededServer struct {
	*apitest.Server
	logins map[string]login.Login
}

func newSeededServer(t *testing.T, currentTime string) seededServer {
	logins, err := login.ReadLogins("../../../logins.json")
	require.NoError(t, err)
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.RateSource = fake.NewRateSource(dependencies.Clock) })
	server.SetTime(currentTime)
	require.NoError(t, seed.CreateData(t.Context(), server.App, server.Clock, logins))
	server.SetTime(currentTime)
	return seededServer{Server: server, logins: logins}
}

func (s seededServer) signIn(loginID string) *apitest.Customer {
	authenticator, err := s.logins[loginID].ToAuthenticator()
	require.NoError(s.T, err)
	customer := &apitest.Customer{Client: s.NewClient()}
	customer.Authenticator = authenticator
	customer.Token = apitest.DecodeBody[api.SessionToken](customer.SignIn(s.logins[loginID].TaxID, authenticator)).Token
	return customer
}

func sendExample(customer *apitest.Customer, operation middleware.Operation, id string) apitest.Response {
	request := customer.BuildRequest(operation.Route.Method, example.BuildPath(operation.Route, id), example.FindRequestBody(operation.Route))
	if operation.HasIdempotencyKey {
		request = customer.SignRequest(request)
	}
	return customer.SendRequest(request)
}

func TestSeedWorksAtNightOnAHoliday(t *testing.T) {
	server := newSeededServer(t, "2028-02-29 02:00")

	server.RunJobs()

	assert.Equal(t, int64(500_00), server.signIn("smallBalance").GetBalanceCents())
}

func TestAnotherCustomersResourceIsNotFound(t *testing.T) {
	server := newSeededServer(t, "2027-01-08 10:00")
	owner := server.signIn("rancher")
	stranger := server.CreateCustomer(apitest.WithBalanceCents(1_000_000_00), apitest.WithInvestorProfile(api.InvestorProfileAggressive))
	ownerIDs := listOneIDPerTable(t, server, owner)
	document, err := openapi.LoadOpenAPI()
	require.NoError(t, err)

	for name, operation := range middleware.IndexOperations(document) {
		if !strings.Contains(operation.Route.Path, "{id}") || slices.Contains(cataloguePaths, operation.Route.Path) {
			continue
		}
		t.Run(name, func(t *testing.T) {
			expected := sendExample(stranger, operation, uuid.NewString())
			require.GreaterOrEqual(t, expected.Status, http.StatusBadRequest)
			for _, id := range ownerIDs {
				assert.Equal(t, string(expected.Body), string(sendExample(stranger, operation, id).Body))
			}
		})
	}
}

// listOneIDPerTable returns, for each table, the ID of one row that owner's responses mention.
func listOneIDPerTable(t *testing.T, server seededServer, owner *apitest.Customer) []string {
	routes, err := crawl.ListAPIRoutes()
	require.NoError(t, err)
	seenIDs := crawl.CrawlRoutes(routes, func(path string) ([]byte, bool) {
		response := owner.Get(path)
		return response.Body, response.Status == http.StatusOK
	}).SeenIDs

	var tableNames, ids []string
	require.NoError(t, server.DB.Raw("SELECT table_name FROM information_schema.columns WHERE column_name = 'id' AND data_type = 'uuid'").Find(&tableNames).Error)
	for _, tableName := range tableNames {
		var tableIDs []string
		require.NoError(t, server.DB.Table(tableName).Where("id IN ?", seenIDs).Limit(1).Pluck("id", &tableIDs).Error)
		ids = append(ids, tableIDs...)
	}
	require.Greater(t, len(ids), 15)
	return ids
}
