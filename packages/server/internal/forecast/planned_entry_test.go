package forecast_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/apitest"
)

func TestMonthlyEntryReturnsToItsDayAfterAShortMonth(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	createEntry(customer, apitest.Object{"startDate": "2026-10-31", "isMonthly": true})

	assert.Equal(t, []string{"2027-01-31 planned -10000", "2027-02-28 planned -10000", "2027-03-31 planned -10000"},
		describeMovements(getForecast(customer, 3)))
}

func TestMonthlyEntryStopsAfterItsEndDate(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	createEntry(customer, apitest.Object{"startDate": "2027-01-08", "isMonthly": true, "endDate": "2027-02-08"})

	assert.Equal(t, []string{"2027-01-08 planned -10000", "2027-02-08 planned -10000"}, describeMovements(getForecast(customer, 6)))
}

func TestPastEntryStaysListedWithNoMovement(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	createEntry(customer, nil)
	server.SetTime("2027-02-03 00:00")

	forecast := getForecast(customer, 6)

	assert.Empty(t, forecast.Movements)
	assert.Zero(t, forecast.PlannedEntries[0].NextDate)
}

func TestUpdatedEntryReplacesItsMovements(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()
	path := "/planned-entries/" + createEntry(customer, apitest.Object{"isMonthly": true, "endDate": "2027-03-02"}).ID.String()

	customer.SendJSON(http.MethodPut, path, buildEntry(apitest.Object{"direction": "in", "startDate": "2027-05-31"})).RequireSuccess()

	assert.Equal(t, []string{"2027-05-31 planned 10000"}, describeMovements(getForecast(customer, 6)))
}

func TestDeletedEntryLeavesTheForecast(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	customer.SendJSON(http.MethodDelete, "/planned-entries/"+createEntry(customer, nil).ID.String(), nil).RequireSuccess()

	assert.Empty(t, getForecast(customer, 6).PlannedEntries)
}

func TestAnotherCustomersEntryIsNotFound(t *testing.T) {
	server := apitest.NewServer(t)
	path := "/planned-entries/" + createEntry(server.CreateCustomer(), nil).ID.String()
	customer := server.CreateCustomer()

	responses := []apitest.Response{customer.SendJSON(http.MethodPut, path, buildEntry(nil)), customer.SendJSON(http.MethodDelete, path, nil)}

	assert.Equal(t, map[string]int{"not_found": 2}, apitest.CountOutcomes(responses))
}

func TestInvalidEntryIsRefusedUnderItsField(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()
	testCases := []struct {
		overrides                   apitest.Object
		expectedCode, expectedField string
	}{
		{apitest.Object{"description": " \u200b"}, "planned_description_empty", "description"},
		{apitest.Object{"startDate": "2027-01-07"}, "planned_date_past", "startDate"},
		{apitest.Object{"startDate": "2072-01-08"}, "planned_date_too_far", "startDate"},
		{apitest.Object{"startDate": "0001-01-01", "isMonthly": true}, "planned_date_too_far", "startDate"},
		{apitest.Object{"isMonthly": true, "endDate": "2027-02-01"}, "planned_end_before_next", "endDate"},
	}
	for _, testCase := range testCases {
		response := customer.Post("/planned-entries", buildEntry(testCase.overrides))

		assert.Equal(t, testCase.expectedCode, response.ErrorCode, testCase.overrides)
		assert.Contains(t, response.ErrorFields, testCase.expectedField, testCase.overrides)
	}
}

func TestEntryAboveTheLimitIsRefused(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()
	for range 100 {
		createEntry(customer, nil)
	}

	assert.Equal(t, "planned_entry_limit", customer.Post("/planned-entries", buildEntry(nil)).ErrorCode)
}
