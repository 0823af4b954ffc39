package hedgepages_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/apitest"
	"porteira/server/internal/staff"
)

func submitPrice(server *apitest.Server, symbol, date, price string) apitest.PageResponse {
	fields := apitest.Fields{"symbol": symbol, "date": date, "price": price}
	return server.CreateStaff(staff.RoleOperator).SubmitForm("/reference-prices", "reference_price.publish", fields)
}

func TestManualRateReachesTheCustomer(t *testing.T) {
	server := apitest.NewServer(t)

	submitPrice(server, "USD", "2027-01-07", "5,4120").RequireRedirect()

	assert.JSONEq(t, `[{"base":"USD","quote":"BRL","rate":"5.412","date":"2027-01-07"}]`, string(server.CreateCustomer().Get("/fx-rates").Body))
}

func TestPriceReplacesTheOneOfTheSameDate(t *testing.T) {
	server := apitest.NewServer(t)
	submitPrice(server, "coffee", "2027-01-07", "1.895,00").RequireRedirect()

	submitPrice(server, "coffee", "2027-01-07", "1.985,00").RequireRedirect()

	page := server.CreateStaff(staff.RoleOperator).GetPage("/reference-prices?symbol=coffee")
	assert.Contains(t, page.Text, "7 Jan 2027 Operator 1,985.00")
	assert.NotContains(t, page.Text, "1,895.00")
}

func TestInvalidPriceIsRefused(t *testing.T) {
	server := apitest.NewServer(t)
	submitPrice(server, "cattle", "2027-01-06", "322.50").RequireRedirect()
	for _, testCase := range []struct{ symbol, date, price, expectedCode string }{
		{"cattle", "2027-01-11", "322.50", "reference_date_invalid"},
		{"cattle", "2027-01-01", "322.50", "reference_date_invalid"},
		{"cattle", "2027-01-07", "32.25", "reference_price_deviation"},
		{"soy", "2027-01-07", "0", "reference_price_out_of_range"},
		{"soy", "2027-01-07", "100000.01", "reference_price_out_of_range"},
		{"wheat", "2027-01-07", "80", "validation_failed"},
	} {
		page := submitPrice(server, testCase.symbol, testCase.date, testCase.price)

		assert.Equal(t, testCase.expectedCode, page.ErrorCode, "%+v", testCase)
	}
}

func TestOperatorConfirmsAnUnusualPrice(t *testing.T) {
	server := apitest.NewServer(t)
	submitPrice(server, "coffee", "2027-01-06", "1985").RequireRedirect()
	fields := apitest.Fields{"symbol": "coffee", "date": "2027-01-07", "price": "2600", "isDeviationConfirmed": "on"}

	server.CreateStaff(staff.RoleOperator).SubmitForm("/reference-prices", "reference_price.publish", fields).RequireRedirect()
}

func newServerWithMaturedContract(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	createCattleContract(server, server.CreateCustomer())
	server.SetTime("2027-05-31 10:00")
	return server
}

func TestMissingFixingsNameThePriceToEnter(t *testing.T) {
	page := newServerWithMaturedContract(t).CreateStaff(staff.RoleOperator).GetPage("/missing-fixings")

	assert.Contains(t, page.Text, "Cattle on 28 May 2027 Sale of 4,000 arrobas of cattle")
}

func TestDashboardCountsMissingFixings(t *testing.T) {
	page := newServerWithMaturedContract(t).CreateStaff(staff.RoleOperator).GetPage("")

	assert.Contains(t, page.Text, "Missing fixings 1 Oldest has waited 10 h")
}

func TestPublishedFixingIsNoLongerMissing(t *testing.T) {
	server := newServerWithMaturedContract(t)

	submitPrice(server, "cattle", "2027-05-28", "360").RequireRedirect()

	assert.Contains(t, server.CreateStaff(staff.RoleOperator).GetPage("/missing-fixings").Text, "No contract is waiting for a price.")
}
