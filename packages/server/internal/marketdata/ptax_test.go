package marketdata_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/marketdata"
)

const emptyBody = `{"@odata.context":"odata$metadata#_CotacaoMoedaPeriodo","value":[]}`

// newPTAXClient returns a client of a loopback server that answers with handler.
func newPTAXClient(t *testing.T, handler http.HandlerFunc) *marketdata.PTAXClient {
	t.Helper()
	feed := httptest.NewServer(handler)
	t.Cleanup(feed.Close)
	client, err := marketdata.NewPTAXClient(feed.URL + "/odata/")
	require.NoError(t, err)
	return client
}

func servePeriodFixture(writer http.ResponseWriter, request *http.Request) {
	http.ServeFile(writer, request, "testdata/ptax_period.json")
}

func buildHandler(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body) // The client disconnects from an oversized body.
	}
}

// fetchDollarRates returns each rate as "<date> <price>".
func fetchDollarRates(ctx context.Context, client *marketdata.PTAXClient) (rates []string, err error) {
	prices, err := client.FetchRates(ctx, api.MarketSymbolUSD, calendar.NewDate(2026, time.December, 29), calendar.NewDate(2027, time.January, 8))
	for _, price := range prices {
		rates = append(rates, price.Date.String()+" "+price.Price.String())
	}
	return rates, err
}

func TestPTAXClientRequestsThePeriodWithQuotedMonthFirstDates(t *testing.T) {
	requestURLs := make(chan *url.URL, 1)
	client := newPTAXClient(t, func(writer http.ResponseWriter, request *http.Request) {
		requestURLs <- request.URL
		servePeriodFixture(writer, request)
	})

	_, err := fetchDollarRates(t.Context(), client)

	require.NoError(t, err)
	expected := "/odata/CotacaoMoedaPeriodo(moeda=@currency,dataInicial=@start,dataFinalCotacao=@end)" +
		"?@currency='USD'&@start='12-29-2026'&@end='01-08-2027'&$format=json"
	assert.Equal(t, expected, (<-requestURLs).RequestURI())
}

func TestPTAXClientKeepsOnlyClosingSellingRates(t *testing.T) {
	rates, err := fetchDollarRates(t.Context(), newPTAXClient(t, servePeriodFixture))

	require.NoError(t, err)
	assert.Equal(t, []string{"2027-01-07 5.412", "2027-01-06 5.3894"}, rates)
}

func TestPTAXClientKeepsTheNewestClosingBulletinOfADate(t *testing.T) {
	body := `{"value":[
		{"cotacaoVenda":5.41200,"dataHoraCotacao":"2027-01-07 13:08:02.417093","tipoBoletim":"Fechamento"},
		{"cotacaoVenda":5.41350,"dataHoraCotacao":"2027-01-07 22:15:00","tipoBoletim":"Fechamento PTAX"}]}`

	rates, err := fetchDollarRates(t.Context(), newPTAXClient(t, buildHandler(http.StatusOK, body)))

	require.NoError(t, err)
	assert.Equal(t, []string{"2027-01-07 5.4135"}, rates)
}

func TestPTAXClientReturnsNoRatesForAnEmptyList(t *testing.T) {
	rates, err := fetchDollarRates(t.Context(), newPTAXClient(t, buildHandler(http.StatusOK, emptyBody)))

	require.NoError(t, err)
	assert.Empty(t, rates)
}

func TestPTAXClientRejectsAnInvalidResponse(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"server error":   buildHandler(http.StatusServiceUnavailable, emptyBody),
		"HTML page":      buildHandler(http.StatusOK, "<html>Em manutenção</html>"),
		"truncated body": buildHandler(http.StatusOK, `{"value":[{"cotacaoVenda":5.4`),
		"oversized body": buildHandler(http.StatusOK, strings.Repeat(" ", 2<<20)+emptyBody),
		"null rate":      buildHandler(http.StatusOK, `{"value":[{"cotacaoVenda":null,"dataHoraCotacao":"2027-01-07 13:08:02","tipoBoletim":"Fechamento"}]}`),
		"invalid time":   buildHandler(http.StatusOK, `{"value":[{"cotacaoVenda":5.412,"dataHoraCotacao":"07/01/2027","tipoBoletim":"Fechamento"}]}`),
	} {
		_, err := fetchDollarRates(t.Context(), newPTAXClient(t, handler))

		assert.Error(t, err, name)
	}
}

func TestPTAXClientTimesOutWhenTheServerHangs(t *testing.T) {
	client := newPTAXClient(t, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
	client.HTTPClient.Timeout = 20 * time.Millisecond

	_, err := fetchDollarRates(t.Context(), client)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestNewPTAXClientRejectsAnAddressThatIsNotAnHTTPURL(t *testing.T) {
	for _, baseURL := range []string{"", "odata", "/odata", "https://", "%"} {
		_, err := marketdata.NewPTAXClient(baseURL)

		assert.ErrorContains(t, err, "FX_SOURCE_URL", "baseURL=%q", baseURL)
	}
}
