package marketdata

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/shopspring/decimal"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
)

const (
	ptaxTimeout = 10 * time.Second
	// A business day is five bulletins, about 1 KiB.
	maxPTAXBodyBytes = 2 << 20
	// The service answers any other date layout with an empty list instead of an error.
	ptaxDateLayout = "'01-02-2006'"
	// The resource that lists closing rates alone returns only the last one of a period.
	ptaxPeriodResource = "CotacaoMoedaPeriodo(moeda=@currency,dataInicial=@start,dataFinalCotacao=@end)"
)

// PTAXClient reads a feed in the OData format of Banco Central do Brasil's PTAX service.
type PTAXClient struct {
	resourceURL url.URL
	HTTPClient  *http.Client
}

// bulletin is one of a day's published rates.
type bulletin struct {
	SellingRate decimal.Decimal `json:"cotacaoVenda"`
	// PublishedAt is Brasília time, as "2006-01-02 15:04:05.999999".
	PublishedAt string `json:"dataHoraCotacao"`
	Type        string `json:"tipoBoletim"`
}

// NewPTAXClient returns a client of the OData service whose root is baseURL.
func NewPTAXClient(baseURL string) (*PTAXClient, error) {
	root, err := url.Parse(baseURL)
	if err != nil || root.Host == "" || (root.Scheme != "https" && root.Scheme != "http") {
		return nil, errors.New("FX_SOURCE_URL is malformed: expected the http or https root of a PTAX OData service")
	}
	return &PTAXClient{resourceURL: *root.JoinPath(ptaxPeriodResource), HTTPClient: &http.Client{Timeout: ptaxTimeout}}, nil
}

// FetchRates implements RateSource. It returns the rates newest first.
func (c *PTAXClient) FetchRates(ctx context.Context, currency api.MarketSymbol, start, end calendar.Date) ([]ReferencePrice, error) {
	requestURL := c.resourceURL
	requestURL.RawQuery = fmt.Sprintf("@currency='%s'&@start=%s&@end=%s&$format=json",
		currency, start.Format(ptaxDateLayout), end.Format(ptaxDateLayout))
	bulletins, err := c.fetchBulletins(ctx, requestURL.String())
	if err != nil {
		return nil, fmt.Errorf("fetch PTAX currency=%s start=%s end=%s: %w", currency, start, end, err)
	}
	return selectClosingRates(currency, bulletins)
}

func (c *PTAXClient) fetchBulletins(ctx context.Context, requestURL string) ([]bulletin, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, nil)
	if err != nil {
		return nil, err
	}
	response, err := c.HTTPClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("unexpected status=%d", response.StatusCode)
	}
	var body struct {
		Bulletins []bulletin `json:"value"`
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxPTAXBodyBytes)).Decode(&body); err != nil {
		return nil, fmt.Errorf("decode body maxBytes=%d: %w", maxPTAXBodyBytes, err)
	}
	return body.Bulletins, nil
}

// selectClosingRates keeps each date's newest closing bulletin. One invalid closing bulletin fails them all.
func selectClosingRates(currency api.MarketSymbol, bulletins []bulletin) ([]ReferencePrice, error) {
	slices.SortFunc(bulletins, func(first, second bulletin) int { return strings.Compare(second.PublishedAt, first.PublishedAt) })
	var rates []ReferencePrice
	for _, published := range bulletins {
		if !strings.HasPrefix(published.Type, "Fechamento") {
			continue
		}
		publishedAt, err := time.ParseInLocation(time.DateTime, published.PublishedAt, calendar.Location)
		if err != nil || ValidatePrice(published.SellingRate) != nil {
			return nil, fmt.Errorf("invalid PTAX bulletin dataHoraCotacao=%q cotacaoVenda=%s", published.PublishedAt, published.SellingRate)
		}
		rates = append(rates, ReferencePrice{Symbol: currency, Date: calendar.GetDate(publishedAt), Price: published.SellingRate, Source: SourceFeed})
	}
	return slices.CompactFunc(rates, func(first, second ReferencePrice) bool { return first.Date == second.Date }), nil
}
