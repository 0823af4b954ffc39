package investment_test

import (
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/investment"
	"porteira/server/internal/investment/pricefile"
	"porteira/server/internal/job"
	"porteira/server/internal/ledger"
)

const initialBalanceCents int64 = 200_000_00

var (
	cdb   = investment.Product{Instrument: api.InvestmentInstrumentCdb, CDIPct: decimal.NewFromInt(100)}
	lca   = investment.Product{Instrument: api.InvestmentInstrumentLca, CDIPct: decimal.NewFromInt(92)}
	fund  = investment.Product{Instrument: api.InvestmentInstrumentFund, Risk: 3, MinCents: 100_00, SettlementDays: 1, UnitPrice: decimal.NewFromInt(2)}
	stock = investment.Product{Instrument: api.InvestmentInstrumentStock, Risk: 4, SettlementDays: 2, UnitPrice: decimal.NewFromInt(40)}
)

// testBank is a server with one product and an aggressive investor who has initialBalanceCents.
type testBank struct {
	*apitest.Server
	product  investment.Product
	investor *apitest.Customer
}

func newTestBank(t *testing.T, product investment.Product, options ...apitest.CustomerOption) testBank {
	return testBank{Server: apitest.NewServer(t)}.withProduct(product).withInvestor(options...)
}

// withProduct returns the same server and investor with a new product.
func (b testBank) withProduct(product investment.Product) testBank {
	var err error
	b.product, err = fixture.CreateInvestmentProduct(b.DB, product)
	require.NoError(b.T, err)
	return b
}

// withInvestor returns the same server and product with a new investor.
func (b testBank) withInvestor(options ...apitest.CustomerOption) testBank {
	defaults := []apitest.CustomerOption{apitest.WithBalanceCents(initialBalanceCents), apitest.WithInvestorProfile(api.InvestorProfileAggressive)}
	b.investor = b.CreateCustomer(append(defaults, options...)...)
	return b
}

func (b testBank) buildBuy(amountCents int64) api.OrderRequest {
	return api.OrderRequest{ProductID: b.product.ID, Side: api.OrderSideBuy, AmountCents: amountCents}
}

func (b testBank) buildSale(amountCents int64) api.OrderRequest {
	return api.OrderRequest{ProductID: b.product.ID, Side: api.OrderSideSell, AmountCents: amountCents}
}

func (b testBank) buildFullSale() api.OrderRequest {
	return api.OrderRequest{ProductID: b.product.ID, Side: api.OrderSideSell, SellAll: true}
}

func (b testBank) sendOrder(request api.OrderRequest) apitest.Response {
	return b.investor.PostConfirmed("/orders", request)
}

func (b testBank) placeOrder(request api.OrderRequest) api.Order {
	return apitest.DecodeBody[api.Order](b.sendOrder(request))
}

func (b testBank) previewOrder(request api.OrderRequest) api.OrderPreview {
	return apitest.DecodeBody[api.OrderPreview](b.investor.Post("/orders/preview", request))
}

// fillOrder places an order and returns it after it has been processed at unitPrice.
func (b testBank) fillOrder(request api.OrderRequest, unitPrice string) api.Order {
	order := b.placeOrder(request)
	b.publishPrice(unitPrice)
	b.runInvestmentJobs()
	return b.reloadOrder(order)
}

func (b testBank) reloadOrder(order api.Order) api.Order {
	return apitest.DecodeBody[api.Order](b.investor.Get("/orders/" + order.ID.String()))
}

func (b testBank) cancelOrder(order api.Order) apitest.Response {
	return b.investor.PostConfirmed("/orders/"+order.ID.String()+"/cancel", nil)
}

// publishPrice moves the clock one second and publishes a price at that time.
func (b testBank) publishPrice(unitPrice string) {
	b.Clock.AdvanceTime(time.Second)
	b.publishPriceAt(b.Clock.Now(), unitPrice)
}

func (b testBank) publishPriceAt(pricedAt time.Time, unitPrice string) {
	b.RunTransaction(func(tx *gorm.DB) error {
		return investment.PublishPrices(tx, []pricefile.Row{{Code: b.product.Code, PricedAt: pricedAt, UnitPrice: decimal.RequireFromString(unitPrice)}})
	})
}

func (b testBank) runInvestmentJobs() {
	require.NoError(b.T, job.RunAll(b.T.Context(), b.Investments.ListJobs()))
}

func (b testBank) getPortfolio() api.Portfolio {
	return apitest.DecodeBody[api.Portfolio](b.investor.Get("/portfolio"))
}

func (b testBank) getPosition() api.InvestmentPositionDetail {
	return apitest.DecodeBody[api.InvestmentPositionDetail](b.investor.Get("/positions/" + b.getPortfolio().Positions[0].ID.String()))
}

func (b testBank) getInternalBalanceCents(account ledger.InternalAccount) int64 {
	balanceCents, err := ledger.GetInternalBalanceCents(b.DB, account)
	require.NoError(b.T, err)
	return balanceCents
}
