package investmentpages_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/staff"
)

const priceHeader = "code,date,price\n"

// newServerWithStock lists GRCE3 at R$40.00 on Friday, and moves the clock to Monday 2027-01-11, 18:00.
func newServerWithStock(t *testing.T) (*apitest.Server, *apitest.StaffClient) {
	server := apitest.NewServer(t)
	operator := server.CreateStaff(staff.RoleOperator)
	submitProduct(operator, apitest.Fields{"name": "Grãos do Cerrado", "code": "GRCE3", "instrument": "stock", "unitPrice": "40"}).RequireRedirect()
	server.SetTime("2027-01-11 18:00")
	return server, operator
}

func uploadPrices(operator *apitest.StaffClient, content string) apitest.PageResponse {
	fields, files := apitest.Fields{"dateOrder": "day_first"}, map[string][]byte{"file": []byte(content)}
	return operator.SendRequest(operator.BuildFormRequest("/investment-prices", "investment_price.upload", fields, files))
}

func enterPrice(operator *apitest.StaffClient, pricedAt, unitPrice string) apitest.PageResponse {
	return operator.SubmitForm("/investment-prices", "investment_price.enter", apitest.Fields{"code": "GRCE3", "pricedAt": pricedAt, "unitPrice": unitPrice})
}

func getPreviewPath(submission apitest.PageResponse) string {
	submission.RequireRedirect()
	return strings.TrimPrefix(submission.Header.Get("Location"), backoffice.BasePath)
}

func publishPreview(operator *apitest.StaffClient, submission apitest.PageResponse, fields apitest.Fields) apitest.PageResponse {
	return operator.SubmitForm(getPreviewPath(submission), "investment_price.publish", fields)
}

func getLatestPrice(server *apitest.Server) string {
	return listCatalogue(server)[0].UnitPrice.String()
}

func TestPreviewPublishesNothing(t *testing.T) {
	server, operator := newServerWithStock(t)

	uploadPrices(operator, priceHeader+"GRCE3,2027-01-08,37.40").RequireRedirect()

	assert.Equal(t, "40", getLatestPrice(server))
}

func TestBrazilianSpreadsheetIsPublished(t *testing.T) {
	server, operator := newServerWithStock(t)
	upload := uploadPrices(operator, "\uFEFFCotações de janeiro;;\r\n;;\r\nCÓDIGO;Data;Preço (R$)\r\ngrce3;08/01/2027;37,40\r\n;;\r\n")

	publishPreview(operator, upload, nil).RequireRedirect()

	assert.Equal(t, "37.4", getLatestPrice(server))
}

func TestPriceEnteredInTheFormIsPublished(t *testing.T) {
	server, operator := newServerWithStock(t)

	publishPreview(operator, enterPrice(operator, "2027-01-11T11:30", "41,05"), nil).RequireRedirect()

	assert.Equal(t, "41.05", getLatestPrice(server))
}

func TestFormRefusesAFutureMarketTime(t *testing.T) {
	_, operator := newServerWithStock(t)

	assert.Contains(t, enterPrice(operator, "2027-01-11T18:01", "41").Text, "The market time is in the future.")
}

func TestPreviewFlagsOnlyAChangeAboveTwentyPercent(t *testing.T) {
	_, operator := newServerWithStock(t)
	testCases := []struct {
		name, rows string
		isFlagged  bool
	}{
		{"rise of 20%", "GRCE3,2027-01-08,48.00", false},
		{"rise above 20%", "GRCE3,2027-01-08,48.01", true},
		{"fall of 20%", "GRCE3,2027-01-08,32.00", false},
		{"fall above 20%", "GRCE3,2027-01-08,31.99", true},
		{"two small rises, newest first", "GRCE3,2027-01-11,52\nGRCE3,2027-01-08,46", false},
		{"large change between two rows", "GRCE3,2027-01-08,34\nGRCE3,2027-01-11,46", true},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			page := operator.GetPage(getPreviewPath(uploadPrices(operator, priceHeader+testCase.rows)))

			assert.Equal(t, testCase.isFlagged, strings.Contains(page.Text, "Above 20%"))
		})
	}
}

func TestPreviewMarksARowOlderThanTheLatestPrice(t *testing.T) {
	_, operator := newServerWithStock(t)
	publishPreview(operator, enterPrice(operator, "2027-01-11T11:30", "41"), nil).RequireRedirect()

	page := operator.GetPage(getPreviewPath(uploadPrices(operator, priceHeader+"GRCE3,2027-01-08,39")))

	assert.Contains(t, page.Text, "Older than the latest price")
}

func TestLargeChangeNeedsAConfirmation(t *testing.T) {
	_, operator := newServerWithStock(t)

	page := publishPreview(operator, enterPrice(operator, "2027-01-11T11:30", "400"), nil)

	assert.Equal(t, "price_change_unconfirmed", page.ErrorCode)
}

func TestConfirmedLargeChangeIsPublished(t *testing.T) {
	server, operator := newServerWithStock(t)

	publishPreview(operator, enterPrice(operator, "2027-01-11T11:30", "60"), apitest.Fields{"confirmsLargeChanges": "on"}).RequireRedirect()

	assert.Equal(t, "60", getLatestPrice(server))
}

func TestInvalidFileIsRefusedWithItsRowAndCause(t *testing.T) {
	_, operator := newServerWithStock(t)
	submitCDIRate(operator, "2027-01-11", "13.65").RequireRedirect()
	submitProduct(operator, apitest.Fields{"code": "CDB100", "instrument": "cdb", "cdiPct": "100"}).RequireRedirect()
	testCases := []struct{ name, row, expected string }{
		{"unknown code", "XXXX3,2027-01-11,38", "Row 3, “XXXX3”: No product has this code."},
		{"fixed income", "CDB100,2027-01-11,1000", "Row 3, “CDB100”: Fixed income is priced from the CDI rate"},
		{"future date", "GRCE3,2027-01-12,38", "Row 3, “GRCE3”: The market time is in the future."},
		{"zero price", "GRCE3,2027-01-11,0", "Row 3, “GRCE3”: The price must be from R$0.01"},
		{"fraction of a cent", "GRCE3,2027-01-11,38.1234", "Row 3, “GRCE3”: A stock price has at most 2 decimal places"},
		{"second price for one time", "GRCE3,2027-01-08,38", "Row 3, “GRCE3”: The product already has a different price at this time."},
		{"impossible date", "GRCE3,31/02/2026,38", "Row 3, “31/02/2026”: The date is not valid"},
		{"markup in a cell", "GRCE3,2027-01-11,<b>38</b>", "Row 3, “<b>38</b>”: The price is not a positive number"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Contains(t, uploadPrices(operator, priceHeader+"GRCE3,2027-01-08,37.40\n"+testCase.row).Text, testCase.expected)
		})
	}
}

func TestImportWithAConflictSinceItsPreviewPublishesNoRow(t *testing.T) {
	server, operator := newServerWithStock(t)
	upload := uploadPrices(operator, priceHeader+"GRCE3,2027-01-11,39\nGRCE3,2027-01-08,38")
	publishPreview(operator, enterPrice(operator, "2027-01-08T17:00", "41"), nil).RequireRedirect()

	page := publishPreview(operator, upload, nil)

	assert.Equal(t, "price_file_row_invalid", page.ErrorCode)
	assert.Equal(t, "41", getLatestPrice(server))
}

func TestFileMayRepeatPublishedPrices(t *testing.T) {
	server, operator := newServerWithStock(t)
	publishPreview(operator, uploadPrices(operator, priceHeader+"GRCE3,2027-01-08,38"), nil).RequireRedirect()

	publishPreview(operator, uploadPrices(operator, priceHeader+"GRCE3,2027-01-08,38.00\nGRCE3,2027-01-11,39"), nil).RequireRedirect()

	assert.Equal(t, "39", getLatestPrice(server))
}

func TestFileAboveFiveMebibytesIsRefused(t *testing.T) {
	_, operator := newServerWithStock(t)

	assert.Contains(t, uploadPrices(operator, strings.Repeat("x", 5<<20+1)).Text, "The file is larger than 5 MB.")
}

func TestDashboardCountsOrdersThatWaitForAPrice(t *testing.T) {
	server, operator := newServerWithStock(t)
	customer := server.CreateCustomer(apitest.WithBalanceCents(1_000_00), apitest.WithInvestorProfile(api.InvestorProfileAggressive))

	customer.PostConfirmed("/orders", api.OrderRequest{ProductID: listCatalogue(server)[0].ID, Side: "buy", AmountCents: 1_000_00}).RequireSuccess()

	assert.Contains(t, operator.GetPage("").Text, "Orders waiting for a price 1")
}
