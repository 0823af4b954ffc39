package bill_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/bill"
	"porteira/server/internal/calendar"
	"porteira/server/internal/clearing"
)

func startWithPayer(t *testing.T) (*apitest.Server, *apitest.Customer) {
	server := apitest.NewServer(t)
	return server, server.CreateCustomer(apitest.WithBalanceCents(5_000_00))
}

func payBill(payer *apitest.Customer, line string, totalCents int64) apitest.Response {
	return payer.PostConfirmed("/bills/pay", apitest.Object{"digitableLine": line, "totalCents": totalCents})
}

func getClearingItem(server *apitest.Server) clearing.Item {
	var item clearing.Item
	require.NoError(server.T, server.DB.Where("source_kind = ?", clearing.SourceKindBill).Take(&item).Error)
	return item
}

func returnPayment(server *apitest.Server) {
	item := getClearingItem(server)
	server.RunTransaction(func(tx *gorm.DB) error { return server.Bills.HandleReturn(tx, item) })
}

func TestPaymentDebitsTheTotalWithLateCharges(t *testing.T) {
	server, payer := startWithPayer(t)
	server.SetTime("2027-01-23 10:00")

	payBill(payer, bankLine, 1_199_25).RequireSuccess()

	assert.Equal(t, int64(3_800_75), payer.GetBalanceCents())
}

func TestReceiptItemizesLateCharges(t *testing.T) {
	server, payer := startWithPayer(t)
	server.SetTime("2027-01-23 10:00")

	transaction := apitest.DecodeBody[api.Transaction](payBill(payer, bankBarcode, 1_199_25))

	expected := api.TransactionDetails{DigitableLine: bankLine, DueDate: calendar.NewDate(2027, time.January, 8), FineCents: 23_40, InterestCents: 5_85}
	assert.Equal(t, expected, transaction.Details)
}

func TestPaymentIsQueuedForClearing(t *testing.T) {
	server, payer := startWithPayer(t)
	registerBill(server, bankLine, bill.Registration{})

	payBill(payer, bankLine, 1_170_00).RequireSuccess()

	expected := clearing.Payee{Name: "Sebastião Prado", TaxID: "28001238938", BankCode: "748", Barcode: bankBarcode}
	assert.Equal(t, expected, getClearingItem(server).Payee)
}

func TestPaymentIsRefusedWhenTheTotalChangedAfterTheReview(t *testing.T) {
	server, payer := startWithPayer(t)
	server.SetTime("2027-01-09 00:00")

	response := payBill(payer, bankLine, 1_170_00)

	assert.Equal(t, "bill_total_changed", response.ErrorCode)
	assert.Contains(t, response.ErrorMessage, "R$1,193.79")
}

func TestPaymentIsRefusedAboveTheBalance(t *testing.T) {
	payer := apitest.NewServer(t).CreateCustomer(apitest.WithBalanceCents(1_169_99))

	assert.Equal(t, "insufficient_balance", payBill(payer, bankLine, 1_170_00).ErrorCode)
}

func TestPaymentRequiresThePasskey(t *testing.T) {
	_, payer := startWithPayer(t)

	response := payer.Post("/bills/pay", apitest.Object{"digitableLine": bankLine, "totalCents": 1_170_00})

	assert.Equal(t, "confirmation_failed", response.ErrorCode)
}

func TestNightLimitDoesNotApplyToBills(t *testing.T) {
	server, payer := startWithPayer(t)
	server.SetTime("2027-01-08 23:00")

	assert.Equal(t, http.StatusCreated, payBill(payer, bankLine, 1_170_00).Status)
}

func TestRetryWithTheSameKeyReturnsTheFirstPayment(t *testing.T) {
	_, payer := startWithPayer(t)
	request := payer.BuildConfirmedRequest(http.MethodPost, "/bills/pay", apitest.Object{"digitableLine": bankLine, "totalCents": 1_170_00})
	expected := apitest.DecodeBody[api.Transaction](payer.SendRequest(request))

	actual := apitest.DecodeBody[api.Transaction](payer.SendRequest(request))

	assert.Equal(t, expected.ID, actual.ID)
}

func TestPreviewOfABarcodeIsRefusedAfterItsLineWasPaid(t *testing.T) {
	_, payer := startWithPayer(t)
	payBill(payer, bankLine, 1_170_00).RequireSuccess()

	assert.Equal(t, "bill_already_paid", previewBill(payer, bankBarcode).ErrorCode)
}

func TestBillPaidConcurrentlyIsPaidOnce(t *testing.T) {
	server, firstPayer := startWithPayer(t)
	payers := []*apitest.Customer{firstPayer, server.CreateCustomer(apitest.WithBalanceCents(5_000_00))}

	responses := apitest.RunConcurrently(20, func(index int) apitest.Response { return payBill(payers[index%2], bankLine, 1_170_00) })

	assert.Equal(t, map[string]int{"ok": 1, "bill_already_paid": 19}, apitest.CountOutcomes(responses))
}

func TestBillWithoutAnAmountAsksForOne(t *testing.T) {
	_, payer := startWithPayer(t)

	assert.Equal(t, "bill_amount_required", payBill(payer, openAmountLine, 50_00).ErrorCode)
}

func TestBillWithoutAnAmountCanBePaidAgain(t *testing.T) {
	_, payer := startWithPayer(t)
	body := apitest.Object{"digitableLine": openAmountLine, "amountCents": 50_00, "totalCents": 50_00}
	payer.PostConfirmed("/bills/pay", body).RequireSuccess()

	assert.Equal(t, http.StatusCreated, payer.PostConfirmed("/bills/pay", body).Status)
}

func TestBillWithARegisteredAmountIsPaidOnce(t *testing.T) {
	server, payer := startWithPayer(t)
	registerBill(server, openAmountLine, bill.Registration{AmountCents: 80_00})
	payBill(payer, openAmountLine, 80_00).RequireSuccess()

	assert.Equal(t, "bill_already_paid", payBill(payer, openAmountLine, 80_00).ErrorCode)
}

func TestReturnRefundsThePayer(t *testing.T) {
	server, payer := startWithPayer(t)
	payBill(payer, bankLine, 1_170_00).RequireSuccess()

	returnPayment(server)

	assert.Equal(t, int64(5_000_00), payer.GetBalanceCents())
}

func TestReturnReopensTheBill(t *testing.T) {
	server, payer := startWithPayer(t)
	payBill(payer, bankLine, 1_170_00).RequireSuccess()

	returnPayment(server)

	assert.Equal(t, http.StatusCreated, payBill(payer, bankLine, 1_170_00).Status)
}
