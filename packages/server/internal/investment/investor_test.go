package investment_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/investment"
)

func submitAnswers(customer *apitest.Customer, answers string) apitest.Response {
	return customer.Post("/investor-profile", apitest.Object{"answers": strings.Split(answers, "")})
}

func TestAnswersDetermineTheProfile(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()
	testCases := []struct {
		name, answers     string
		expectedProfile   api.InvestorProfile
		expectedScore     int
		expectedCapReason api.InvestorCapReason
	}{
		{"all a", "aaaaaaaa", "conservative", 0, ""},
		{"highest conservative score", "bbbbbaaa", "conservative", 6, ""},
		{"lowest moderate score", "bbbbbbaa", "moderate", 7, ""},
		{"all b", "bbbbbbbb", "moderate", 9, ""},
		{"highest moderate score", "cbcbbbbb", "moderate", 12, ""},
		{"lowest aggressive score", "cccbbbbb", "aggressive", 13, ""},
		{"all c", "cccccccc", "aggressive", 18, ""},
		{"all c except 3a", "ccaccccc", "conservative", 14, "no_loss_tolerance"},
		{"all c except 1a and 6a", "accccacc", "conservative", 14, "short_term_need"},
		{"all c except 1a", "accccccc", "aggressive", 16, ""},
		{"all c except 3b", "ccbccccc", "moderate", 16, "partial_loss_tolerance"},
		{"all c except 7a", "ccccccac", "moderate", 16, "no_experience"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := apitest.DecodeBody[api.InvestorSuitability](submitAnswers(customer, testCase.answers))

			assert.Equal(t, testCase.expectedProfile, actual.InvestorProfile)
			assert.Equal(t, testCase.expectedScore, actual.Assessment.Score)
			assert.Equal(t, testCase.expectedCapReason, actual.Assessment.CapReason)
		})
	}
}

func TestNewCustomerHasNoProfile(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	assert.JSONEq(t, "{}", string(customer.Get("/investor-profile").Body))
}

func TestQuestionnaireNeedsEightAnswers(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	assert.Equal(t, "validation_failed", submitAnswers(customer, "bbbbbbb").ErrorCode)
}

func TestRetakingTheQuestionnaireReplacesTheProfile(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()
	submitAnswers(customer, "aaaaaaaa").RequireSuccess()

	submitAnswers(customer, "cccccccc").RequireSuccess()

	actual := apitest.DecodeBody[api.InvestorSuitability](customer.Get("/investor-profile"))
	assert.Equal(t, api.InvestorProfileAggressive, actual.InvestorProfile)
	assert.Equal(t, 18, actual.Assessment.Score)
}

func TestEveryQuestionnaireIsStored(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()

	submitAnswers(customer, "abcabcab").RequireSuccess()
	submitAnswers(customer, "bbbbbbbb").RequireSuccess()

	var storedAnswers []string
	require.NoError(t, server.DB.Raw(`SELECT translate(answers::text, '[]", ', '') FROM investor_assessments ORDER BY id`).Find(&storedAnswers).Error)
	assert.Equal(t, []string{"abcabcab", "bbbbbbbb"}, storedAnswers)
}

func TestOrderNeedsAProfile(t *testing.T) {
	bank := newTestBank(t, fund, apitest.WithInvestorProfile(""))

	assert.Equal(t, "investor_profile_required", bank.sendOrder(bank.buildBuy(1_000_00)).ErrorCode)
}

func TestBuyAboveTheProfileNeedsAnAcknowledgement(t *testing.T) {
	bank := newTestBank(t, stock)
	testCases := []struct {
		profile      api.InvestorProfile
		risk         int
		expectedCode string
	}{
		{"conservative", 2, ""},
		{"conservative", 3, "risk_acknowledgement_required"},
		{"conservative", 4, "risk_acknowledgement_required"},
		{"moderate", 3, ""},
		{"moderate", 4, "risk_acknowledgement_required"},
		{"aggressive", 5, ""},
	}
	for _, testCase := range testCases {
		t.Run(fmt.Sprintf("%s with risk %d", testCase.profile, testCase.risk), func(t *testing.T) {
			bank.product.Risk = testCase.risk
			require.NoError(t, investment.UpdateProduct(bank.DB, bank.product))

			response := bank.withInvestor(apitest.WithInvestorProfile(testCase.profile)).sendOrder(bank.buildBuy(1_000_00))

			assert.Equal(t, testCase.expectedCode, response.ErrorCode)
		})
	}
}

func TestPreviewReportsThatAnAcknowledgementIsNeeded(t *testing.T) {
	bank := newTestBank(t, stock, apitest.WithInvestorProfile(api.InvestorProfileConservative))

	assert.True(t, bank.previewOrder(bank.buildBuy(1_000_00)).RequiresAcknowledgement)
}

func TestAcknowledgementIsStoredWithTheOrder(t *testing.T) {
	bank := newTestBank(t, stock, apitest.WithInvestorProfile(api.InvestorProfileConservative))
	request := bank.buildBuy(1_000_00)
	request.RiskAcknowledged = true

	order := bank.placeOrder(request)

	var actual string
	require.NoError(t, bank.DB.Raw("SELECT profile || ' ' || product_risk FROM investment_risk_acknowledgements WHERE order_id = ?", order.ID).Find(&actual).Error)
	assert.Equal(t, "conservative 4", actual)
}

func TestSaleAboveTheProfileNeedsNoAcknowledgement(t *testing.T) {
	bank := newTestBank(t, stock)
	bank.fillOrder(bank.buildBuy(1_000_00), "40")
	submitAnswers(bank.investor, "aaaaaaaa").RequireSuccess()

	bank.sendOrder(bank.buildFullSale()).RequireSuccess()
}
