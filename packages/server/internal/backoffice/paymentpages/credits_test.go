package paymentpages_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/staff"
	"porteira/server/internal/taxid"
)

// recordCredit submits a wire of R$1,200.50 for the customer.
func (f backOfficeFixture) recordCredit(overrides apitest.Fields) apitest.PageResponse {
	fields := apitest.Fields{
		"kind": "ted_in", "externalReference": "STR001", "recipient": f.customer.TaxID, "amount": "1.200,50",
		"payerName": "Frigorífico Vale Azul", "payerTaxId": "12.345.678/0001-95", "payerBankCode": "1",
	}
	maps.Copy(fields, overrides)
	return f.operator.SubmitForm("/credits/new", "credit.record", fields)
}

func TestRecordedCreditWaitsWithoutMovingMoney(t *testing.T) {
	fixture := createFixture(t)

	fixture.recordCredit(nil).RequireRedirect()

	assert.Contains(t, fixture.operator.GetPage("").Text, "Credits to approve 1")
	assert.Equal(t, int64(500_00), fixture.customer.GetBalanceCents())
}

func TestApprovedCreditArrivesWithItsPayer(t *testing.T) {
	fixture := createFixture(t)
	creditPath := getRedirectPath(fixture.recordCredit(nil))

	fixture.secondOperator.SubmitForm(creditPath, "credit.approve", nil).RequireRedirect()

	credit := fixture.customer.ListTransactions()[0]
	assert.Equal(t, api.TransactionKindTedIn, credit.Kind)
	assert.Equal(t, api.Party{Name: "Frigorífico Vale Azul", TaxID: "12.345.678/0001-95", Institution: "Banco do Brasil S.A."}, credit.Payer)
}

func TestOperatorCannotApproveTheirOwnCredit(t *testing.T) {
	fixture := createFixture(t)
	creditPath := getRedirectPath(fixture.recordCredit(nil))

	assert.Equal(t, "second_operator_required", fixture.operator.SubmitForm(creditPath, "credit.approve", nil).ErrorCode)
}

func TestConcurrentApprovalsCreditOnce(t *testing.T) {
	fixture := createFixture(t)
	creditPath := getRedirectPath(fixture.recordCredit(nil))

	apitest.RunConcurrently(6, func(int) apitest.PageResponse {
		return fixture.secondOperator.SubmitForm(creditPath, "credit.approve", nil)
	})

	assert.Equal(t, int64(1_700_50), fixture.customer.GetBalanceCents())
}

func TestRejectedCreditCannotBeApproved(t *testing.T) {
	fixture := createFixture(t)
	creditPath := getRedirectPath(fixture.recordCredit(nil))
	fixture.operator.SubmitForm(creditPath, "credit.reject", nil).RequireRedirect()

	assert.Equal(t, "clearing_approval_not_pending", fixture.secondOperator.SubmitForm(creditPath, "credit.approve", nil).ErrorCode)
}

func TestRejectionFreesTheReference(t *testing.T) {
	fixture := createFixture(t)
	fixture.operator.SubmitForm(getRedirectPath(fixture.recordCredit(nil)), "credit.reject", nil).RequireRedirect()

	fixture.recordCredit(apitest.Fields{"amount": "1.200,05"}).RequireRedirect()

	assert.Contains(t, fixture.operator.GetPage("/credits").Text, "R$1,200.05")
}

func TestCreditRefusalNamesItsCause(t *testing.T) {
	fixture := createFixture(t)
	fixture.recordCredit(apitest.Fields{"externalReference": "STR777"}).RequireRedirect()
	fieldsByExpectedCode := map[string]apitest.Fields{
		"credit_reference_in_use":    {"externalReference": " str 777"},
		"credit_recipient_not_found": {"recipient": "999999-9"},
		"credit_charge_not_found":    {"txid": "NF2041"},
		"unknown_bank_code":          {"payerBankCode": "998"},
		"validation_failed":          {"amount": "-5"},
	}
	for expected, fields := range fieldsByExpectedCode {
		t.Run(expected, func(t *testing.T) {
			assert.Equal(t, expected, fixture.recordCredit(fields).ErrorCode)
		})
	}
}

func TestCreditFindsItsRecipientByAccountTaxIDOrKey(t *testing.T) {
	fixture := createFixture(t)
	account := apitest.DecodeBody[api.Account](fixture.customer.Get("/account"))
	key := apitest.DecodeBody[api.PixKey](fixture.customer.PostConfirmed("/pix/keys", apitest.Object{"type": "random"}))
	for _, recipient := range []string{account.Number, taxid.Format(fixture.customer.TaxID), key.Value} {
		creditPath := getRedirectPath(fixture.recordCredit(apitest.Fields{"recipient": recipient, "externalReference": recipient}))

		assert.Contains(t, fixture.operator.GetPage(creditPath).Text, "Recipient Marta Albuquerque")
	}
}

func TestApprovedCreditWithATxidPaysTheCharge(t *testing.T) {
	fixture := createFixture(t)
	key := apitest.DecodeBody[api.ReceivingOverview](fixture.customer.Get("/receiving")).Keys[0]
	charge := apitest.DecodeBody[api.PixCharge](fixture.customer.Post("/pix/charges", apitest.Object{"pixKeyId": key.ID, "amountCents": 1_200_50}))
	creditPath := getRedirectPath(fixture.recordCredit(apitest.Fields{"kind": "pix_in", "txid": charge.Txid}))

	fixture.secondOperator.SubmitForm(creditPath, "credit.approve", nil).RequireRedirect()

	assert.Equal(t, api.PixChargeStatusPaid, apitest.DecodeBody[api.PixCharge](fixture.customer.Get("/pix/charges/"+charge.ID.String())).Status)
}

func TestOnlyOperatorsOpenThePaymentPages(t *testing.T) {
	server := apitest.NewServer(t)
	for _, role := range []staff.Role{staff.RoleAdvisor, staff.RoleAdministrator} {
		for _, path := range []string{"/credits", "/clearing", "/returns"} {
			assert.Equal(t, 403, server.CreateStaff(role).GetPage(path).Status, "role=%s path=%s", role, path)
		}
	}
}
