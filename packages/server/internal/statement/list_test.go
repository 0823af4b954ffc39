package statement_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

func getPage(holder *apitest.Customer, query string) api.TransactionPage {
	return apitest.DecodeBody[api.TransactionPage](holder.Get("/transactions?" + query))
}

func listCounterparties(transactions []api.Transaction) (names []string) {
	for _, transaction := range transactions {
		names = append(names, transaction.Counterparty)
	}
	return names
}

func TestStatementListsTheFilteredTransactionsNewestFirst(t *testing.T) {
	_, holder := startWithHistory(t)
	for query, expected := range map[string][]string{
		"":                              {"João", "Nutrição", "Laticínio"},
		"direction=in":                  {"Laticínio"},
		"direction=out":                 {"João", "Nutrição"},
		"from=2027-01-07&to=2027-01-07": {"Nutrição"},
		"from=2027-01-08":               {"João"},
		"to=2026-12-09":                 {"Armazém"},
		"search=pix&direction=in":       {"Laticínio"},
	} {
		assert.Equal(t, expected, listCounterparties(getPage(holder, query).Items), query)
	}
}

func TestSearchReadsTextAsPeopleTypeIt(t *testing.T) {
	_, holder := startWithHistory(t)
	for search, expected := range map[string][]string{
		" LATICINIO\u200b":  {"Laticínio"},
		"mes latic":         {"Laticínio"},
		"leite cerca":       nil,
		"bill":              {"Nutrição"},
		"pix joão":          {"João"},
		"2800":              {"João"},
		"\u2212R$ 1.170,00": {"Nutrição"},
		"10000":             nil,
		"%":                 {"Nutrição"},
		`_'\?`:              nil,
	} {
		assert.Equal(t, expected, listCounterparties(getPage(holder, "search="+url.QueryEscape(search)).Items), search)
	}
}

func TestStatementValidatesItsQuery(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()
	for query, expected := range map[string]string{
		"from=2026-10-11&to=2027-01-08": "",
		"from=2026-10-10&to=2027-01-08": "Choose a period of up to 90 days.",
		"from=2027-01-08&to=2027-01-07": "The first day must not be after the last day.",
		"cursor=abc":                    "This list is out of date. Refresh it.",
	} {
		assert.Equal(t, expected, holder.Get("/transactions?"+query).ErrorMessage, query)
	}
}

func TestTotalsCoverThePeriodInBothDirections(t *testing.T) {
	_, holder := startWithHistory(t)

	assert.Equal(t, &api.StatementTotals{InCents: 5_500_00, OutCents: 3_970_00}, getPage(holder, "direction=in").Totals)
}

func TestLaterPagesHaveNoTotals(t *testing.T) {
	_, holder := startWithLongHistory(t, 200)

	secondPage := getPage(holder, "cursor="+*getPage(holder, "").NextCursor)

	assert.Nil(t, secondPage.Totals)
}

func TestPagesListEachTransactionOnce(t *testing.T) {
	_, holder := startWithLongHistory(t, 200)
	listedIDs := map[uuid.UUID]bool{}

	for cursor := new(""); cursor != nil; {
		query := "from=2026-10-11"
		if *cursor != "" {
			query += "&cursor=" + *cursor
		}
		page := getPage(holder, query)
		for _, transaction := range page.Items {
			require.NotContains(t, listedIDs, transaction.ID)
			listedIDs[transaction.ID] = true
		}
		cursor = page.NextCursor
	}

	assert.Len(t, listedIDs, 201)
}

func TestEmptyPeriodDiffersFromAnEmptyAccount(t *testing.T) {
	server, holder := startWithHistory(t)

	assert.False(t, getPage(holder, "to=2026-01-31").IsAccountEmpty)
	assert.True(t, getPage(server.CreateCustomer(), "to=2026-01-31").IsAccountEmpty)
}

func TestSearchOmitsOtherCustomersTransactions(t *testing.T) {
	server, _ := startWithHistory(t)

	assert.Empty(t, getPage(server.CreateCustomer(), "search=2800").Items)
}

func TestReceiptMasksTheRecipientsCPF(t *testing.T) {
	_, holder := startWithHistory(t)

	receipt := apitest.DecodeBody[api.Transaction](holder.Get("/transactions/" + holder.ListTransactions()[0].ID.String()))

	assert.Equal(t, "***.012.389-**", receipt.Recipient.TaxID)
}

func TestAnotherCustomersReceiptIsNotFound(t *testing.T) {
	server, holder := startWithHistory(t)

	response := server.CreateCustomer().Get("/transactions/" + holder.ListTransactions()[0].ID.String())

	assert.Equal(t, "not_found", response.ErrorCode)
}

func TestRecentTransactionsHaveNoAgeLimit(t *testing.T) {
	server, holder := startWithHistory(t)
	server.SetTime("2028-01-08 10:00")

	home := apitest.DecodeBody[api.Home](holder.Get("/home"))

	assert.Equal(t, []string{"João", "Nutrição", "Laticínio", "Armazém"}, listCounterparties(home.RecentTransactions))
}

func TestDailyBalancesCloseAtMidnightInBrasilia(t *testing.T) {
	_, holder := startWithHistory(t)

	home := apitest.DecodeBody[api.Home](holder.Get("/home"))

	assert.Equal(t, []int64{10_000_00, 15_500_00}, home.DailyBalancesCents[:2])
	assert.Equal(t, []int64{15_500_00, 14_330_00, 11_530_00}, home.DailyBalancesCents[28:])
}
