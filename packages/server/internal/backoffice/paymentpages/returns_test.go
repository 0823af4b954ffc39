package paymentpages_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/clearing"
)

// requestReturn submits a return of the only clearing item.
func (f backOfficeFixture) requestReturn() apitest.PageResponse {
	var item clearing.Item
	require.NoError(f.T, f.DB.Take(&item).Error)
	return f.operator.SubmitForm("/clearing/items/"+item.ID.String(), "return.request", apitest.Fields{"reason": "Account closed"})
}

func (f backOfficeFixture) createPendingReturn() (payment api.Transaction, returnPath string) {
	payment = f.sendExternalPix("Casa do Criador", "")
	f.createBatch().RequireRedirect()
	return payment, getRedirectPath(f.requestReturn())
}

func TestRecordedReturnWaitsWithoutMovingMoney(t *testing.T) {
	fixture := createFixture(t)

	fixture.createPendingReturn()

	assert.Contains(t, fixture.operator.GetPage("/returns").Text, "Casa do Criador Account closed")
	assert.Equal(t, int64(490_00), fixture.customer.GetBalanceCents())
}

func TestApprovedReturnReversesThePayment(t *testing.T) {
	fixture := createFixture(t)
	payment, returnPath := fixture.createPendingReturn()

	fixture.secondOperator.SubmitForm(returnPath, "return.approve", nil).RequireRedirect()

	actual := apitest.DecodeBody[api.Transaction](fixture.customer.Get("/transactions/" + payment.ID.String()))
	assert.Equal(t, api.TransactionStatusReversed, actual.Status)
}

func TestConcurrentApprovalsRefundOnce(t *testing.T) {
	fixture := createFixture(t)
	_, returnPath := fixture.createPendingReturn()

	apitest.RunConcurrently(6, func(int) apitest.PageResponse {
		return fixture.secondOperator.SubmitForm(returnPath, "return.approve", nil)
	})

	assert.Equal(t, int64(500_00), fixture.customer.GetBalanceCents())
}

func TestOperatorCannotApproveTheirOwnReturn(t *testing.T) {
	fixture := createFixture(t)
	_, returnPath := fixture.createPendingReturn()

	assert.Equal(t, "second_operator_required", fixture.operator.SubmitForm(returnPath, "return.approve", nil).ErrorCode)
}

func TestRejectedReturnRefundsNothing(t *testing.T) {
	fixture := createFixture(t)
	_, returnPath := fixture.createPendingReturn()

	fixture.secondOperator.SubmitForm(returnPath, "return.reject", nil).RequireRedirect()

	assert.Equal(t, int64(490_00), fixture.customer.GetBalanceCents())
}

func TestPaymentCannotBeReturnedTwice(t *testing.T) {
	fixture := createFixture(t)
	_, returnPath := fixture.createPendingReturn()
	fixture.secondOperator.SubmitForm(returnPath, "return.approve", nil).RequireRedirect()

	assert.Equal(t, "clearing_return_exists", fixture.requestReturn().ErrorCode)
}

func TestPaymentOutsideABatchCannotBeReturned(t *testing.T) {
	fixture := createFixture(t)
	fixture.sendExternalPix("Casa do Criador", "")

	assert.Equal(t, "clearing_item_not_batched", fixture.requestReturn().ErrorCode)
}
