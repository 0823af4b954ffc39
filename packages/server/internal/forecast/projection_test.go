package forecast_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/calendar"
)

// startWithTwoNegativePeriods plans balances of -50, -150, 0 and -100 reais, from 50.
func startWithTwoNegativePeriods(t *testing.T) *apitest.Customer {
	customer := apitest.NewServer(t).CreateCustomer(apitest.WithBalanceCents(50_00))
	createEntry(customer, apitest.Object{"startDate": "2027-02-02"})
	createEntry(customer, apitest.Object{"startDate": "2027-04-10"})
	createEntry(customer, apitest.Object{"startDate": "2027-05-31", "direction": "in", "amountCents": 150_00})
	createEntry(customer, apitest.Object{"startDate": "2027-07-08"})
	return customer
}

func TestForecastReportsTheFirstDayOfTheLowestBalance(t *testing.T) {
	forecast := getForecast(startWithTwoNegativePeriods(t), 6)

	assert.EqualValues(t, -150_00, forecast.LowestBalanceCents)
	assert.Equal(t, "2027-04-10", forecast.LowestBalanceDate.String())
}

func TestForecastReportsEachNegativePeriod(t *testing.T) {
	forecast := getForecast(startWithTwoNegativePeriods(t), 6)

	assert.Equal(t, []api.ForecastNegativePeriod{
		{StartDate: calendar.NewDate(2027, 2, 2), LowestBalanceCents: -150_00, RecoveryDate: calendar.NewDate(2027, 5, 31)},
		{StartDate: calendar.NewDate(2027, 7, 8), LowestBalanceCents: -100_00},
	}, forecast.NegativePeriods)
}

func TestMovementsOfOneDayOffsetEachOther(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()
	createEntry(customer, apitest.Object{"direction": "out"})
	createEntry(customer, apitest.Object{"direction": "in"})

	assert.Empty(t, getForecast(customer, 6).NegativePeriods)
}

func TestPreviewOfALockedInvestment(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer(apitest.WithBalanceCents(500_00))
	createEntry(customer, apitest.Object{"startDate": "2027-07-07"})
	expectedBodies := map[string]string{
		"debitCents=40000&untilDate=2027-07-08": `{}`,
		"debitCents=40001&untilDate=2027-07-08": `{"negativePeriod": {"startDate": "2027-07-07", "lowestBalanceCents": -1}}`,
		"debitCents=40001&untilDate=2027-07-07": `{}`,
	}
	for query, expected := range expectedBodies {
		assert.JSONEq(t, expected, string(customer.Get("/forecast/preview?"+query).Body), query)
	}
}

func TestPreviewOfANewQuotaCountsItsInstalmentsFromToday(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer(apitest.WithBalanceCents(2_340_00))

	preview := apitest.DecodeBody[api.ForecastPreview](customer.Get("/forecast/preview?groupId=" + createGroup(server, 100).ID.String()))

	assert.Equal(t, api.ForecastNegativePeriod{StartDate: calendar.NewDate(2027, 3, 15), LowestBalanceCents: -11_700_00}, preview.NegativePeriod)
}
