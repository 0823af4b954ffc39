package payment_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porteira/server/internal/apitest"
	"porteira/server/internal/clearing"
	"porteira/server/internal/ledger"
	"porteira/server/internal/payment"
)

func payFromFees(server *apitest.Server, payee clearing.Payee) {
	server.RunTransaction(func(tx *gorm.DB) error {
		return payment.PayFromInternalAccount(tx, payment.Payout{Source: ledger.Fees, AmountCents: 100_00, Payee: payee, PayerName: "Gado 100"})
	})
}

func TestPayoutCreditsAPayeeWhoIsACustomer(t *testing.T) {
	server := apitest.NewServer(t)
	seller := server.CreateCustomer()

	payFromFees(server, clearing.Payee{TaxID: seller.TaxID, PixKey: seller.TaxID})

	assert.Equal(t, int64(100_00), seller.GetBalanceCents())
}

func TestPayoutToAnotherInstitutionIsQueuedForClearing(t *testing.T) {
	server := apitest.NewServer(t)

	payFromFees(server, clearing.Payee{TaxID: "12345678909", PixKey: "venda@example.com"})

	totals, err := clearing.SumWaitingItems(server.DB)
	require.NoError(t, err)
	assert.Equal(t, clearing.Totals{ItemCount: 1, TotalCents: 100_00}, totals)
}

func TestParsePayeeReadsAmbiguousDigitsByThePayeesTaxID(t *testing.T) {
	server := apitest.NewServer(t)
	for taxID, expectedKey := range map[string]string{"659.999.000-26": "65999900026", "123.456.789-09": "+5565999900026"} {
		payee, err := payment.ParsePayee(server.DB, clearing.Payee{Name: "Jonas Ribeiro", TaxID: taxID, PixKey: "65999900026"})

		require.NoError(t, err)
		assert.Equal(t, expectedKey, payee.PixKey)
	}
}

func TestParsePayeeRejectsAKeyHeldByAnotherTaxID(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()
	addKey(holder, "phone").RequireSuccess()

	_, err := payment.ParsePayee(server.DB, clearing.Payee{Name: "Jonas Ribeiro", TaxID: "12345678909", PixKey: holder.Phone})

	assert.ErrorIs(t, err, payment.ErrPayeeKeyMismatch)
}
