package hedgepages_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/staff"
)

// createCattleRequest returns the request's path, which is the same in the API and the back office.
func createCattleRequest(customer *apitest.Customer) string {
	input := apitest.Object{"kind": "commodity", "underlying": "cattle", "direction": "sell", "quantity": "4000", "targetMonth": "2027-05"}
	return "/hedges/" + apitest.DecodeBody[api.HedgeRequest](customer.Post("/hedges", input)).ID.String()
}

func getQuote(customer *apitest.Customer, path string) api.HedgeQuote {
	return apitest.DecodeBody[api.HedgeRequest](customer.Get(path)).Quote
}

// createCattleContract returns the path of a sale at 387.00, whose fixing date is 2027-05-28.
func createCattleContract(server *apitest.Server, customer *apitest.Customer) string {
	path := createCattleRequest(customer)
	server.CreateStaff(staff.RoleAdvisor).SubmitForm(path, "hedge.quote", apitest.Fields{"price": "387"}).RequireRedirect()
	customer.PostConfirmed("/quotes/"+getQuote(customer, path).ID.String()+"/accept", apitest.Object{"isRiskAcknowledged": true}).RequireSuccess()
	return path
}

func TestQueueListsTheLongestWaitFirst(t *testing.T) {
	server := apitest.NewServer(t)
	createCattleRequest(server.CreateCustomer(apitest.WithLegalName("Marta Albuquerque")))
	server.Clock.AdvanceTime(time.Minute)
	createCattleRequest(server.CreateCustomer(apitest.WithLegalName("Jonas Ribeiro")))

	page := server.CreateStaff(staff.RoleAdvisor).GetPage("/hedges")

	assert.Regexp(t, "Sale of 4,000 arrobas of cattle Price hedge Marta Albuquerque .* Jonas Ribeiro", page.Text)
}

func TestDashboardCountsRequestsThatWaitForAQuote(t *testing.T) {
	server := apitest.NewServer(t)
	createCattleRequest(server.CreateCustomer())
	server.Clock.AdvanceTime(7 * time.Minute)

	assert.Contains(t, server.CreateStaff(staff.RoleAdvisor).GetPage("").Text, "Hedge quotes 1 Oldest has waited 7 min")
}

func TestStatusFilterListsAcceptedContracts(t *testing.T) {
	server := apitest.NewServer(t)
	createCattleContract(server, server.CreateCustomer())

	assert.Contains(t, server.CreateStaff(staff.RoleAdvisor).GetPage("/hedges?status=accepted").Text, "Sale of 4,000 arrobas of cattle")
}

func TestRequestPageShowsTheExposureAtTheReferencePrice(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	submitPrice(server, "cattle", "2027-01-07", "380").RequireRedirect()
	createCattleContract(server, customer)

	page := server.CreateStaff(staff.RoleAdvisor).GetPage(createCattleRequest(customer))

	assert.Contains(t, page.Text, "Reference price (R$) 380.00 7 Jan 2027 Value at that price R$1,520,000.00 Open exposure R$1,548,000.00 Result today: R$28,000.00")
}

func TestRequestPageShowsASettledResult(t *testing.T) {
	server := apitest.NewServer(t)
	path := createCattleContract(server, server.CreateCustomer())
	server.SetTime("2027-05-31 10:00")
	submitPrice(server, "cattle", "2027-05-28", "360").RequireRedirect()
	server.RunJobs()

	assert.Contains(t, server.CreateStaff(staff.RoleAdvisor).GetPage(path).Text, "Fixing (R$) 360.00 Customer's result R$108,000.00")
}

func TestQuoteReadsAPriceTypedInPortuguese(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	path := createCattleRequest(customer)

	server.CreateStaff(staff.RoleAdvisor).SubmitForm(path, "hedge.quote", apitest.Fields{"price": " R$ 387,50 "}).RequireRedirect()

	assert.Equal(t, "387.5", getQuote(customer, path).Price.String())
}

func TestAdvisorChoosesTheValidity(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	path := createCattleRequest(customer)

	server.CreateStaff(staff.RoleAdvisor).SubmitForm(path, "hedge.quote", apitest.Fields{"price": "387", "validityMinutes": "45"}).RequireRedirect()

	assert.Equal(t, apitest.ParseTime(t, "2027-01-08 10:45"), getQuote(customer, path).ExpiresAt)
}

func TestInvalidQuoteIsNotSent(t *testing.T) {
	server := apitest.NewServer(t)
	customer, advisor := server.CreateCustomer(), server.CreateStaff(staff.RoleAdvisor)
	submitPrice(server, "cattle", "2027-01-07", "380").RequireRedirect()
	path := createCattleRequest(customer)
	for expectedMessage, fields := range map[string]apitest.Fields{
		"Fill in this field.":               {"price": ""},
		"The price must be above zero":      {"price": "0"},
		"Use at most 2 decimal places.":     {"price": "387.0001"},
		"more than 25% away":                {"price": "3870"},
		"The maximum is 240.":               {"price": "387", "validityMinutes": "241"},
		"could mean thousands or decimals.": {"price": "1.985"},
	} {
		page := advisor.SubmitForm(path, "hedge.quote", fields)

		assert.Contains(t, page.Text, expectedMessage)
		assert.Zero(t, getQuote(customer, path))
	}
}

func TestSwapRateAboveTheLimitIsRefused(t *testing.T) {
	server := apitest.NewServer(t)
	input := apitest.Object{"kind": "swap", "underlying": "USD", "direction": "sell", "quantity": "100000", "maturity": "2027-07-08"}
	request := apitest.DecodeBody[api.HedgeRequest](server.CreateCustomer().Post("/hedges", input))

	page := server.CreateStaff(staff.RoleAdvisor).SubmitForm("/hedges/"+request.ID.String(), "hedge.quote", apitest.Fields{"price": "80"})

	assert.Equal(t, "swap_rate_out_of_range", page.ErrorCode)
}

func TestDeclineNeedsAReason(t *testing.T) {
	server := apitest.NewServer(t)
	path := createCattleRequest(server.CreateCustomer())

	page := server.CreateStaff(staff.RoleAdvisor).SubmitForm(path, "hedge.decline", apitest.Fields{"reason": " "})

	assert.Equal(t, "validation_failed", page.ErrorCode)
}

func TestPagesRefuseAnotherRole(t *testing.T) {
	server := apitest.NewServer(t)
	for path, role := range map[string]staff.Role{"/hedges": staff.RoleOperator, "/reference-prices": staff.RoleAdvisor, "/missing-fixings": staff.RoleAdvisor} {
		assert.Equal(t, http.StatusForbidden, server.CreateStaff(role).GetPage(path).Status, path)
	}
}
