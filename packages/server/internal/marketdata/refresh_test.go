package marketdata_test

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/calendar"
	"porteira/server/internal/marketdata"
)

// newRefreshedServer has stored the period fixture, whose last closing rate is of 2027-01-07.
func newRefreshedServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	server.MarketData.RateSource = newPTAXClient(t, servePeriodFixture)
	server.RunJobs()
	return server
}

func listRates(server *apitest.Server) []api.FxRate {
	return apitest.DecodeBody[[]api.FxRate](server.CreateCustomer().Get("/fx-rates"))
}

func getDollarPrice(server *apitest.Server) api.ReferencePrice {
	return apitest.DecodeBody[api.HedgeOverview](server.CreateCustomer().Get("/hedge-overview")).ReferencePrices[0]
}

var lastFixtureRate = api.FxRate{Base: "USD", Quote: "BRL", Rate: decimal.RequireFromString("5.412"), Date: calendar.NewDate(2027, time.January, 7)}

func TestRatesAreServedNewestFirstWithTheirDates(t *testing.T) {
	assert.Equal(t, lastFixtureRate, listRates(newRefreshedServer(t))[0])
}

func TestRatesAreEmptyWithoutARateSource(t *testing.T) {
	server := apitest.NewServer(t)

	server.RunJobs()

	assert.Empty(t, listRates(server))
}

func TestLastStoredRateIsServedWhileTheSourceReturnsNothing(t *testing.T) {
	server := newRefreshedServer(t)
	server.SetTime("2027-03-15 14:00")
	for name, handler := range map[string]http.HandlerFunc{
		"server error":       buildHandler(http.StatusInternalServerError, ""),
		"empty list":         buildHandler(http.StatusOK, emptyBody),
		"dropped connection": func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
	} {
		server.MarketData.RateSource = newPTAXClient(t, handler)

		server.RunJobs()

		assert.Equal(t, lastFixtureRate, listRates(server)[0], name)
	}
}

func TestSourceIsCalledOnlyWhenAClosingRateIsMissing(t *testing.T) {
	server := newRefreshedServer(t)
	var wasCalled atomic.Bool
	server.MarketData.RateSource = newPTAXClient(t, func(writer http.ResponseWriter, request *http.Request) {
		wasCalled.Store(true)
		servePeriodFixture(writer, request)
	})
	for currentTime, expected := range map[string]bool{"2027-01-08 13:29": false, "2027-01-08 13:30": true, "2027-01-09 08:00": true} {
		server.SetTime(currentTime)

		server.RunJobs()

		assert.Equal(t, expected, wasCalled.Swap(false), currentTime)
	}
}

func TestRefreshFillsTheGapOfALongOutage(t *testing.T) {
	server := newRefreshedServer(t)
	server.SetTime("2027-04-15 14:00")
	server.MarketData.RateSource = fake.NewRateSource(server.Clock)

	server.RunJobs()

	_, err := marketdata.GetPrice(server.DB, api.MarketSymbolUSD, calendar.NewDate(2027, time.January, 8))
	assert.NoError(t, err)
}

func TestRatesCoverThirtyDays(t *testing.T) {
	server := newRefreshedServer(t)
	server.SetTime("2027-04-15 14:00")
	server.MarketData.RateSource = fake.NewRateSource(server.Clock)
	server.RunJobs()

	rates := listRates(server)

	assert.Equal(t, "2027-03-16", rates[len(rates)-1].Date.String())
}

func TestFeedReplacesAnOperatorsRate(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, marketdata.PublishPrice(server.DB, api.MarketSymbolUSD, lastFixtureRate.Date, decimal.RequireFromString("5.5")))
	server.MarketData.RateSource = newPTAXClient(t, servePeriodFixture)

	server.RunJobs()

	assert.Equal(t, lastFixtureRate, listRates(server)[0])
}

func TestReferencePriceShowsItsChangeFromThePreviousOne(t *testing.T) {
	assert.Equal(t, "0.42", getDollarPrice(newRefreshedServer(t)).ChangePct.String())
}

func TestReferencePriceIsOutdatedAfterOneBusinessDay(t *testing.T) {
	server := newRefreshedServer(t)
	for currentTime, expected := range map[string]bool{"2027-01-08 23:59": false, "2027-01-09 00:00": true} {
		server.SetTime(currentTime)

		assert.Equal(t, expected, getDollarPrice(server).IsOutdated, currentTime)
	}
}
