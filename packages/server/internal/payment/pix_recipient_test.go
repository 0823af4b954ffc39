package payment_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/clearing"
)

const supplierBRCode = "00020126480014br.gov.bcb.pix0111123456789090211Sal mineral5204000053039865406170.005802BR5915Casa do Criador6005SINOP62100506NF20416304050A"

func paySupplierBRCode(payer *apitest.Customer) api.Transaction {
	return apitest.DecodeBody[api.Transaction](payer.PostConfirmed("/transfers", apitest.Object{
		"type": "pix", "pixKey": "12345678909", "txid": "NF2041", "amountCents": 170_00, "recipientName": "Casa do Criador",
	}))
}

func TestResolvePixReadsABRCodeOfAnotherInstitution(t *testing.T) {
	actual := apitest.DecodeBody[api.PixResolution](resolvePix(apitest.NewServer(t).CreateCustomer(), supplierBRCode))

	assert.Equal(t, api.PixResolution{
		KeyType: "taxId", PixKey: "12345678909", AmountCents: new(int64(170_00)), Txid: "NF2041", IsFromBrCode: true,
		RecipientName: "Casa do Criador", Description: "Sal mineral",
	}, actual)
}

func TestResolvePixPrefersTheKeyHoldersNameToTheBRCodes(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateCustomer(apitest.WithTaxID("12345678909"), apitest.WithLegalName("Jonas Ribeiro"))

	resolution := apitest.DecodeBody[api.PixResolution](resolvePix(server.CreateCustomer(), supplierBRCode))

	assert.Equal(t, "Jonas Ribeiro", resolution.Recipient.Name)
	assert.Empty(t, resolution.RecipientName)
}

func TestResolvePixReturnsNullsForABareKeyHeldElsewhere(t *testing.T) {
	response := resolvePix(apitest.NewServer(t).CreateCustomer(), "(66) 99900-0142")

	assert.JSONEq(t, `{"keyType": "phone", "pixKey": "+5566999000142", "amountCents": null, "recipient": null}`, string(response.Body))
}

func TestResolvePixRefusalNamesItsCause(t *testing.T) {
	payer := apitest.NewServer(t).CreateCustomer()
	inputsByExpectedCode := map[string]string{
		"empty_pix_key":          " ",
		"invalid_pix_key":        "fazenda",
		"ambiguous_pix_key":      "65999900026",
		"incomplete_br_code":     supplierBRCode[:90],
		"malformed_br_code":      "00020126330014br.gov.bcb.pix0111123456789095204000053038405802BR5915Casa do Criador6005SINOP62070503***6304A685",
		"invalid_br_code_amount": "00020126330014br.gov.bcb.pix011112345678909520400005303986540510,505802BR5915Casa do Criador6005SINOP62070503***63045778",
		"dynamic_br_code":        "00020126350014br.gov.bcb.pix2513pix.example/15204000053039865802BR5915Casa do Criador6005SINOP62070503***63044594",
		"unsupported_br_code":    "00020126450014br.gov.bcb.pix0111123456789090308123456785204000053039865802BR5915Casa do Criador6005SINOP62070503***6304CEA6",
	}
	for expected, input := range inputsByExpectedCode {
		t.Run(expected, func(t *testing.T) {
			assert.Equal(t, expected, resolvePix(payer, input).ErrorCode)
		})
	}
}

func TestPixToAnotherInstitutionIsQueuedForClearing(t *testing.T) {
	server := apitest.NewServer(t)

	transaction := paySupplierBRCode(server.CreateCustomer(apitest.WithBalanceCents(500_00)))

	expected := clearing.Payee{Name: "Casa do Criador", TaxID: "12345678909", PixKey: "12345678909", Txid: "NF2041"}
	assert.Equal(t, []clearing.Payee{expected}, listClearingPayees(server, transaction))
}

func TestReceiptOfAPixWithATxidHidesTheKey(t *testing.T) {
	transaction := paySupplierBRCode(apitest.NewServer(t).CreateCustomer(apitest.WithBalanceCents(500_00)))

	assert.Equal(t, api.TransactionDetails{Txid: "NF2041"}, transaction.Details)
	assert.Equal(t, "***.456.789-**", transaction.Recipient.TaxID)
}

func TestRecentRecipientsLeaveOutAPixWithATxid(t *testing.T) {
	server := apitest.NewServer(t)
	payer, recipient := server.CreateCustomer(apitest.WithBalanceCents(500_00)), server.CreateCustomer()
	payer.SendPixTransfer(recipient.TaxID, 1_00).RequireSuccess()
	paySupplierBRCode(payer)

	actual := apitest.DecodeBody[[]api.RecentRecipient](payer.Get("/pix/recent-recipients"))

	assert.Equal(t, []api.RecentRecipient{{Name: recipient.LegalName, PixKey: recipient.TaxID}}, actual)
}
