package paymentpages_test

import (
	"fmt"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

var itemIDPattern = regexp.MustCompile(`(?m)^[0-9a-f-]{36}`)

// sendExternalPix pays R$10.00 from the customer to another institution.
func (f backOfficeFixture) sendExternalPix(recipientName, description string) api.Transaction {
	return apitest.DecodeBody[api.Transaction](f.customer.PostConfirmed("/transfers", apitest.Object{
		"type": "pix", "pixKey": "venda@example.com", "amountCents": 10_00, "recipientName": recipientName, "description": description,
	}))
}

func (f backOfficeFixture) createBatch() apitest.PageResponse {
	return f.operator.SubmitForm("/clearing", "clearing.create_batch", nil)
}

func (f backOfficeFixture) downloadBatch(creation apitest.PageResponse) string {
	return string(f.operator.GetPage(getRedirectPath(creation) + "/csv").Body)
}

func TestBatchFileHasOneRowPerPayment(t *testing.T) {
	fixture := createFixture(t)
	fixture.sendExternalPix("Casa do Criador", "Ração; sal")
	fixture.customer.PostConfirmed("/transfers", apitest.Object{"type": "ted", "amountCents": 93_50, "wireAccount": api.WireAccount{
		Name: "Sementes Horizonte", TaxID: "12345678000195", BankCode: "001", Branch: "812", AccountNumber: "208714",
	}}).RequireSuccess()

	actual := itemIDPattern.ReplaceAllString(fixture.downloadBatch(fixture.createBatch()), "ID")

	assert.Equal(t, "\ufeffitem_id;created_at;method;amount;payee_name;payee_tax_id;pix_key;txid;bank_code;branch;account_number;barcode;description\r\n"+
		"ID;2027-01-08T10:00:00-03:00;pix;10,00;Casa do Criador;;venda@example.com;;;;;;\"Ração; sal\"\r\n"+
		"ID;2027-01-08T10:00:00-03:00;ted;93,50;Sementes Horizonte;12345678000195;;;001;0812;20871-4;;\r\n", actual)
}

func TestBatchFileKeepsAFormulaAsText(t *testing.T) {
	fixture := createFixture(t)
	fixture.sendExternalPix("@SUM(A1)", "=SUM(A1)")

	assert.Regexp(t, `;'@SUM\(A1\);.*;'=SUM\(A1\)\r`, fixture.downloadBatch(fixture.createBatch()))
}

func TestItemPageKeepsMarkupAsText(t *testing.T) {
	fixture := createFixture(t)
	fixture.sendExternalPix("Casa do Criador", "<b>x</b>")
	itemID := itemIDPattern.FindString(fixture.downloadBatch(fixture.createBatch()))

	assert.Contains(t, fixture.operator.GetPage("/clearing/items/"+itemID).Text, "Description <b>x</b>")
}

func TestBatchHoldsOnlyThePaymentsSinceTheLastOne(t *testing.T) {
	fixture := createFixture(t)
	fixture.sendExternalPix("Casa do Criador", "")
	fixture.createBatch().RequireRedirect()
	fixture.sendExternalPix("Posto Trevo", "")
	fixture.sendExternalPix("Posto Trevo", "")

	page := fixture.operator.GetPage(getRedirectPath(fixture.createBatch()))

	assert.Regexp(t, `Batch 2 .* Payments 2 Total R\$20\.00`, page.Text)
}

func TestBatchNeedsAWaitingPayment(t *testing.T) {
	assert.Equal(t, "no_waiting_clearing_items", createFixture(t).createBatch().ErrorCode)
}

func TestConcurrentBatchesHoldEachPaymentExactlyOnce(t *testing.T) {
	fixture := createFixture(t)

	creations := apitest.RunConcurrently(20, func(int) apitest.PageResponse {
		fixture.sendExternalPix("Casa do Criador", "")
		return fixture.createBatch()
	})

	var itemIDs []string
	for _, creation := range creations {
		if creation.ErrorCode != "no_waiting_clearing_items" {
			batchItemIDs := itemIDPattern.FindAllString(fixture.downloadBatch(creation), -1)
			assert.Contains(t, fixture.operator.GetPage(getRedirectPath(creation)).Text, fmt.Sprintf("Payments %d Total", len(batchItemIDs)))
			itemIDs = append(itemIDs, batchItemIDs...)
		}
	}
	slices.Sort(itemIDs)
	assert.Len(t, itemIDs, 20)
	assert.Len(t, slices.Compact(itemIDs), 20)
}

func TestItemSearchFindsAPaymentByTheIDInItsBatchFile(t *testing.T) {
	fixture := createFixture(t)
	fixture.sendExternalPix("Casa do Criador", "")
	itemID := itemIDPattern.FindString(fixture.downloadBatch(fixture.createBatch()))

	assert.Contains(t, fixture.operator.GetPage("/clearing/items?itemId="+itemID).Text, "Casa do Criador")
}

func TestItemSearchFindsNothingForAMalformedID(t *testing.T) {
	assert.Contains(t, createFixture(t).operator.GetPage("/clearing/items?itemId=%27%00").Text, "No payment found.")
}
