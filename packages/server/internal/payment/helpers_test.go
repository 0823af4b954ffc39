package payment_test

import (
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/clearing"
)

var supplierAccount = api.WireAccount{Name: "Sementes Horizonte", TaxID: "12.345.678/0001-95", BankCode: "001", Branch: "1492", AccountNumber: "20871-4"}

func buildWire(account api.WireAccount, amountCents int64) apitest.Object {
	return apitest.Object{"type": "ted", "wireAccount": account, "amountCents": amountCents}
}

func sendWire(payer *apitest.Customer, account api.WireAccount, amountCents int64) api.Transaction {
	return apitest.DecodeBody[api.Transaction](payer.PostConfirmed("/transfers", buildWire(account, amountCents)))
}

func getTransactionStatus(customer *apitest.Customer, transaction api.Transaction) api.TransactionStatus {
	return apitest.DecodeBody[api.Transaction](customer.Get("/transactions/" + transaction.ID.String())).Status
}

func getWireOverview(customer *apitest.Customer) api.WireOverview {
	return apitest.DecodeBody[api.WireOverview](customer.Get("/wires"))
}

func getReceivingOverview(customer *apitest.Customer) api.ReceivingOverview {
	return apitest.DecodeBody[api.ReceivingOverview](customer.Get("/receiving"))
}

func resolvePix(payer *apitest.Customer, pixKeyOrBRCode string) apitest.Response {
	return payer.Post("/pix/resolve", apitest.Object{"pixKeyOrBrCode": pixKeyOrBRCode})
}

func listClearingPayees(server *apitest.Server, transaction api.Transaction) []clearing.Payee {
	var items []clearing.Item
	require.NoError(server.T, server.DB.Where("source_id = ?", transaction.ID).Find(&items).Error)
	var payees []clearing.Payee
	for _, item := range items {
		payees = append(payees, item.Payee)
	}
	return payees
}
