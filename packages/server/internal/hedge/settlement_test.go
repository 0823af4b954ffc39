package hedge_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/hedge"
	"porteira/server/internal/ledger"
)

func TestSettlementPostsTheResultOfEachWorkedExample(t *testing.T) {
	h := newHarness(t, apitest.WithBalanceCents(1_000_000_00))
	h.publishPrice("USD", "2027-01-07", "5.2000")
	purchase := apitest.Object{"direction": "buy"}
	for _, testCase := range []struct {
		input         apitest.Object
		price, fixing string
		expectedCents int64
	}{
		{cattleSale, "387.00", "360.00", 108_000_00},
		{cattleSale, "387.00", "410.00", -92_000_00},
		{ndfSale, "5.3200", "5.1000", 110_000_00},
		{ndfSale, "5.3200", "5.5000", -90_000_00},
		{swapSale, "8.00", "5.1000", 30_069_88},
		{swapSale, "8.00", "5.6000", -19_930_12},
		{changeFields(cattleSale, purchase), "387.00", "410.00", 92_000_00},
		{changeFields(swapSale, purchase), "8.00", "5.1000", -30_069_88},
	} {
		h.SetTime("2027-01-08 10:00")
		balanceBeforeCents := h.customer.GetBalanceCents()

		h.settleContract(h.createContract(testCase.input, testCase.price), testCase.fixing)

		assert.Equal(t, testCase.expectedCents, h.customer.GetBalanceCents()-balanceBeforeCents, "input=%v fixing=%s", testCase.input, testCase.fixing)
	}
}

func TestSettlementAppearsInTheStatement(t *testing.T) {
	h := newHarness(t)

	contract := h.settleContract(h.createContract(cattleSale, "387"), "360")

	transaction := h.customer.ListTransactions()[0]
	assert.Equal(t, contract.TransactionID, transaction.ID)
	assert.Equal(t, api.TransactionKindHedge, transaction.Kind)
	assert.Equal(t, "Hedge settlement: Sale of 4,000 arrobas of cattle", transaction.Description)
}

func TestSettlementRunTwicePostsOnce(t *testing.T) {
	h := newHarness(t)
	h.settleContract(h.createContract(cattleSale, "387"), "360")

	h.RunJobs()

	assert.Len(t, h.customer.ListTransactions(), 1)
}

func TestZeroResultSettlesWithoutATransaction(t *testing.T) {
	h := newHarness(t)

	contract := h.settleContract(h.createContract(cattleSale, "387"), "387")

	assert.Equal(t, api.HedgeStatusSettled, contract.Status)
	assert.Empty(t, h.customer.ListTransactions())
}

func TestContractIsNotSettledBeforeMaturity(t *testing.T) {
	h := newHarness(t)
	contract := h.createContract(cattleSale, "387")
	h.SetTime("2027-05-30 23:59")
	h.publishPrice("cattle", "2027-05-28", "360")

	h.RunJobs()

	assert.Equal(t, api.HedgeStatusAccepted, h.reloadRequest(contract).Status)
}

func TestSettlementWaitsForThePriceOfTheExactFixingDate(t *testing.T) {
	h := newHarness(t)
	contract := h.createContract(ndfSale, "5.3200")
	h.SetTime("2027-06-02 10:00")
	h.publishPrice("USD", "2027-05-26", "5.1000")
	h.publishPrice("USD", "2027-05-31", "5.1000")
	h.publishPrice("EUR", "2027-05-28", "6.1000")

	h.RunJobs()

	assert.Equal(t, api.HedgeStatusAccepted, h.reloadRequest(contract).Status)
}

func TestCorrectedFixingLeavesASettledContractUnchanged(t *testing.T) {
	h := newHarness(t)
	contract := h.settleContract(h.createContract(cattleSale, "387"), "360")

	corrected := h.settleContract(contract, "370")

	assert.Equal(t, int64(108_000_00), corrected.Result.AmountCents)
}

func TestSettlementNotificationStatesTheOutcome(t *testing.T) {
	h := newHarness(t)
	for _, testCase := range []struct{ fixing, expectedEnding string }{
		{"360", "you received R$108,000.00."},
		{"387", "there was nothing to pay or receive."},
		{"388", "you paid R$4,000.00."},
		{"410", "the remaining R$42,000.00 will be debited as money arrives."},
	} {
		h.SetTime("2027-01-08 10:00")
		h.customer = h.CreateCustomer(apitest.WithBalanceCents(50_000_00))

		h.settleContract(h.createContract(cattleSale, "387"), testCase.fixing)

		assert.Equal(t, "Sale of 4,000 arrobas of cattle: "+testCase.expectedEnding, h.getLastNotificationBody())
	}
}

// newHarnessWithReceivable settles a loss of R$92,000 against a balance of R$50,000.
func newHarnessWithReceivable(t *testing.T) harness {
	t.Helper()
	h := newHarness(t, apitest.WithBalanceCents(50_000_00))
	h.settleContract(h.createContract(cattleSale, "387"), "410")
	return h
}

func TestLossAboveTheBalanceLeavesAReceivable(t *testing.T) {
	account := newHarnessWithReceivable(t).getAccount()

	assert.Zero(t, account.BalanceCents)
	assert.Equal(t, int64(42_000_00), account.ReceivableCents)
}

func TestLossAboveTheBalanceIsPostedInFullToABalancedLedger(t *testing.T) {
	h := newHarnessWithReceivable(t)

	settledCents, err := ledger.GetInternalBalanceCents(h.DB, hedge.SettlementAccount)

	require.NoError(t, err)
	assert.Equal(t, int64(92_000_00), settledCents)
	assert.NoError(t, ledger.VerifyLedger(h.DB))
}

func TestLossOnAnEmptyAccountIsEntirelyReceivable(t *testing.T) {
	h := newHarness(t)

	contract := h.settleContract(h.createContract(cattleSale, "387"), "410")

	assert.Equal(t, int64(92_000_00), contract.ReceivableCents)
}

func TestIncomingPixPaysPartOfTheReceivable(t *testing.T) {
	h := newHarnessWithReceivable(t)

	h.CreateCustomer(apitest.WithBalanceCents(30_000_00)).SendPixTransfer(h.customer.TaxID, 30_000_00).RequireSuccess()

	assert.Equal(t, int64(12_000_00), h.getAccount().ReceivableCents)
}

func TestCreditAboveTheReceivableLeavesTheRemainder(t *testing.T) {
	h := newHarnessWithReceivable(t)

	require.NoError(t, fixture.CreditAccount(h.DB, h.customer.AccountID, 45_000_00))

	assert.Equal(t, int64(3_000_00), h.customer.GetBalanceCents())
}

func TestReceivableBlocksANewRequest(t *testing.T) {
	h := newHarnessWithReceivable(t)

	assert.Equal(t, "hedge_receivable_outstanding", h.customer.Post("/hedges", swapSale).ErrorCode)
}

func TestReceivableBlocksTheAcceptanceOfAnEarlierRequest(t *testing.T) {
	h := newHarness(t)
	request := h.createRequest(changeFields(cattleSale, apitest.Object{"targetMonth": "2027-10"}))
	h.settleContract(h.createContract(cattleSale, "387"), "410")
	h.submitQuote(request, "415").RequireRedirect()

	assert.Equal(t, "hedge_receivable_outstanding", h.acceptQuote(h.reloadRequest(request)).ErrorCode)
}

func TestPaidReceivableAllowsANewRequest(t *testing.T) {
	h := newHarnessWithReceivable(t)
	require.NoError(t, fixture.CreditAccount(h.DB, h.customer.AccountID, 42_000_00))

	h.customer.Post("/hedges", swapSale).RequireSuccess()
}
