package fakestaff

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/investment"
)

func TestPublishPricesLetsAWaitingOrderFill(t *testing.T) {
	server := apitest.NewServer(t)
	fakeStaff := FakeStaff{App: server.App, StartedAt: server.Clock.Now()}
	stock, err := fixture.CreateInvestmentProduct(server.DB, investment.Product{Instrument: api.InvestmentInstrumentStock, UnitPrice: decimal.NewFromInt(40)})
	require.NoError(t, err)
	customer := server.CreateCustomer(apitest.WithBalanceCents(1_000_00), apitest.WithInvestorProfile(api.InvestorProfileAggressive))
	order := apitest.DecodeBody[api.Order](customer.PostConfirmed("/orders", api.OrderRequest{ProductID: stock.ID, Side: api.OrderSideBuy, AmountCents: 1_000_00}))
	server.Clock.AdvanceTime(responseDelay)

	require.NoError(t, fakeStaff.publishPrices(t.Context()))
	server.RunJobs()

	assert.Equal(t, api.OrderStatusFilled, apitest.DecodeBody[api.Order](customer.Get("/orders/"+order.ID.String())).Status)
}
