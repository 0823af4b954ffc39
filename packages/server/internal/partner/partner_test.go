package partner_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/partner"
)

func startServerWithPartners(t *testing.T) *apitest.Server {
	server := apitest.NewServer(t)
	for _, fields := range []partner.Partner{
		{Kind: api.PartnerKindAuctionHouse, Name: "Zebu Leilões", Region: "Goiás", PixKey: "pix@example.com", WebsiteURL: "https://zebu.example.com"},
		{Kind: api.PartnerKindAuctionHouse, Name: "Boi Forte", Region: "Mato Grosso"},
		{Kind: api.PartnerKindAssociation, Name: "Águas Claras", Region: "Goiás"},
	} {
		_, err := fixture.CreatePartner(server.DB, fields)
		require.NoError(t, err)
	}
	return server
}

func listPartnerNames(customer *apitest.Customer, query string) []string {
	names := []string{}
	for _, listedPartner := range apitest.DecodeBody[[]api.Partner](customer.Get("/partners" + query)) {
		names = append(names, listedPartner.Name)
	}
	return names
}

func TestListPartnersOrdersByNameIgnoringAccents(t *testing.T) {
	customer := startServerWithPartners(t).CreateCustomer()

	assert.Equal(t, []string{"Águas Claras", "Boi Forte", "Zebu Leilões"}, listPartnerNames(customer, ""))
}

func TestListPartnersAppliesFilters(t *testing.T) {
	customer := startServerWithPartners(t).CreateCustomer()

	for query, expected := range map[string][]string{
		"?kind=association":                {"Águas Claras"},
		"?region=Mato+Grosso":              {"Boi Forte"},
		"?kind=auction_house&region=GOIAS": {"Zebu Leilões"},
		"?region=%25":                      {},
	} {
		assert.Equal(t, expected, listPartnerNames(customer, query), "query=%s", query)
	}
}

func TestListPartnersOmitsPaymentDetails(t *testing.T) {
	customer := startServerWithPartners(t).CreateCustomer()

	assert.NotContains(t, string(customer.Get("/partners").Body), "pix@example.com")
}

func TestApplicantCanListPartners(t *testing.T) {
	applicant := startServerWithPartners(t).CreateCustomer(apitest.WithStatus(api.CustomerStatusPendingReview))

	assert.Len(t, listPartnerNames(applicant, ""), 3)
}
