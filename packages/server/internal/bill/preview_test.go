package bill_test

import (
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/bill"
	"porteira/server/internal/calendar"
	"porteira/server/internal/money"
)

const (
	// R$1,170.00 at bank 748, due on 2027-01-08.
	bankLine    = "74891.23450 00000.678904 00000.010108 1 16850000117000"
	bankBarcode = "74891168500001170001234500000678900000001010"
	// R$66.78 for electricity, with no due date.
	utilityLine = "836800000009667801230000000000123455678900010102"
	// No amount and no due date.
	openAmountLine = "34191234540000067890400000010108100000000000000"
)

func previewBill(payer *apitest.Customer, line string) apitest.Response {
	return payer.Post("/bills/preview", apitest.Object{"digitableLine": line})
}

func getPreview(payer *apitest.Customer, line string) api.BillPreview {
	return apitest.DecodeBody[api.BillPreview](previewBill(payer, line))
}

func getCharges(preview api.BillPreview) money.LateCharges {
	return money.LateCharges{FineCents: preview.FineCents, InterestCents: preview.InterestCents, TotalCents: *preview.TotalCents}
}

func registerBill(server *apitest.Server, line string, registration bill.Registration) {
	registration.PayeeName, registration.PayeeTaxID = "Sebastião Prado", "28001238938"
	_, err := bill.RegisterBill(server.DB, line, registration)
	require.NoError(server.T, err)
}

func TestPreviewDecodesAPastedLine(t *testing.T) {
	payer := apitest.NewServer(t).CreateCustomer()

	actual := apitest.DecodeBody[apitest.Object](previewBill(payer, "\u2068"+bankLine+"\u2069\n"))

	assert.Subset(t, actual, apitest.Object{
		"barcode": bankBarcode, "amountCents": 117000.0, "dueDate": "2027-01-08", "fineCents": 0.0, "interestCents": 0.0, "totalCents": 117000.0,
	})
}

func TestPreviewReturnsNullForWhatTheBarcodeOmits(t *testing.T) {
	payer := apitest.NewServer(t).CreateCustomer()

	actual := apitest.DecodeBody[apitest.Object](previewBill(payer, openAmountLine))

	assert.Subset(t, actual, apitest.Object{"amountCents": nil, "dueDate": nil, "totalCents": nil})
}

func TestPreviewNamesTheCauseOfAnInvalidLine(t *testing.T) {
	payer := apitest.NewServer(t).CreateCustomer()
	for _, testCase := range []struct{ line, expectedCode, expectedText string }{
		{" \u200e\n", "bill_line_empty", "Enter the numbers"},
		{"748912345O0000067890400000010108417000001234567", "bill_line_invalid_character", "only digits"},
		{"74891.23450 00000", "bill_line_invalid_length", "we counted 15"},
		{"74891234510000067890400000010108417000001234567", "bill_line_invalid_check_digit", "check digits"},
		{"74876168500001170001234500000678900000001010", "bill_line_unsupported_currency", "another currency"},
		{"83580000000667801230000000001234567890001010", "bill_line_invalid_value_type", "type of amount"},
		{"88680000000667801230000000001234567890001010", "bill_line_invalid_segment", "type of biller"},
	} {
		response := previewBill(payer, testCase.line)

		assert.Equal(t, testCase.expectedCode, response.ErrorCode)
		assert.Contains(t, response.ErrorFields["digitableLine"], testCase.expectedText)
	}
}

func TestPreviewNamesTheIssuerOfAnUnregisteredBill(t *testing.T) {
	payer := apitest.NewServer(t).CreateCustomer()
	for line, expected := range map[string]string{
		fixture.BuildBankBarcode("001", 1_00, calendar.Date{}, 1): "Banco do Brasil S.A.",
		fixture.BuildBankBarcode("002", 1_00, calendar.Date{}, 1): "Institution 002",
		"98804000000123456780000000000000000000000000":            "Institution 12345678",
		utilityLine: "Electricity or gas",
	} {
		preview := getPreview(payer, line)

		assert.Equal(t, expected, preview.Payee.Name)
		assert.False(t, preview.IsRegistered)
	}
}

func TestPreviewShowsARegisteredPayeeWithAMaskedCPF(t *testing.T) {
	server := apitest.NewServer(t)
	registerBill(server, utilityLine, bill.Registration{})

	preview := getPreview(server.CreateCustomer(), utilityLine)

	assert.Equal(t, api.Party{Name: "Sebastião Prado", TaxID: "***.012.389-**"}, preview.Payee)
	assert.True(t, preview.IsRegistered)
}

func TestPreviewAppliesTheStandardLateTerms(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateCustomer()
	onTime := money.LateCharges{TotalCents: 1_170_00}
	for _, testCase := range []struct {
		name, dueDate, now string
		expected           money.LateCharges
	}{
		{"last minute of the due date", "2027-01-08", "2027-01-08 23:59", onTime},
		{"15 days late", "2027-01-08", "2027-01-23 10:00", money.LateCharges{FineCents: 23_40, InterestCents: 5_85, TotalCents: 1_199_25}},
		{"due on Saturday, paid on Monday", "2027-01-09", "2027-01-11 10:00", onTime},
		{"due on Saturday, paid on Tuesday", "2027-01-09", "2027-01-12 10:00", money.LateCharges{FineCents: 23_40, InterestCents: 1_17, TotalCents: 1_194_57}},
		{"due in Carnival, paid on Ash Wednesday", "2027-02-08", "2027-02-10 10:00", onTime},
		{"due on 31 December, paid on the next business day", "2026-12-31", "2027-01-04 10:00", onTime},
	} {
		dueDate, err := calendar.ParseDate(testCase.dueDate)
		require.NoError(t, err)
		server.SetTime(testCase.now)

		preview := getPreview(payer, fixture.BuildBankBarcode("001", 1_170_00, dueDate, 1))

		assert.Equal(t, testCase.expected, getCharges(preview), testCase.name)
	}
}

func TestPreviewAppliesTheRegisteredLateTerms(t *testing.T) {
	server := apitest.NewServer(t)
	registerBill(server, utilityLine, bill.Registration{
		DueDate:   calendar.NewDate(2026, time.December, 9),
		LateTerms: money.LateTerms{FinePct: decimal.NewFromInt(10), MonthlyInterestPct: decimal.NewFromInt(3)},
	})

	preview := getPreview(server.CreateCustomer(), utilityLine)

	assert.Equal(t, money.LateCharges{FineCents: 6_67, InterestCents: 2_00, TotalCents: 75_45}, getCharges(preview))
}

func TestPreviewReadsThePayersAmountOnlyForABillWithoutOne(t *testing.T) {
	payer := apitest.NewServer(t).CreateCustomer()
	for line, expected := range map[string]int64{openAmountLine: 50_00, bankLine: 1_170_00} {
		response := payer.Post("/bills/preview", apitest.Object{"digitableLine": line, "amountCents": 50_00})

		assert.Equal(t, expected, *apitest.DecodeBody[api.BillPreview](response).TotalCents)
	}
}

func TestPreviewReportsTheRefusalThatPayingWouldGet(t *testing.T) {
	payer := apitest.NewServer(t).CreateCustomer(apitest.WithBalanceCents(66_78))
	for line, expected := range map[string]string{
		utilityLine: "",
		bankLine:    "insufficient_balance",
		"23798002000000000000000000000000000000000000": "bill_total_too_large",
	} {
		assert.Equal(t, expected, getPreview(payer, line).Refusal.Code)
	}
}
