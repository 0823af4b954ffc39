package pricefile_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"porteira/server/internal/calendar"
	"porteira/server/internal/investment/pricefile"
)

// parseToText returns each row as "<code> <Brasília time> <price>".
func parseToText(t *testing.T, content string, dateOrder pricefile.DateOrder) []string {
	rows, err := pricefile.Parse([]byte(content), dateOrder)
	require.NoError(t, err)
	texts := make([]string, len(rows))
	for index, row := range rows {
		texts[index] = fmt.Sprintf("%s %s %s", row.Code, row.PricedAt.In(calendar.Location).Format(time.DateTime), row.UnitPrice)
	}
	return texts
}

func TestParseGivesTheSameRowHoweverTheFileWasSaved(t *testing.T) {
	utf16Content, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("Código\tData\tPreço\r\nGRCE3\t07/01/2027\t1237,40\r\n")
	require.NoError(t, err)
	contentsByName := map[string]string{
		"clean":                         "code,date,price\nGRCE3,2027-01-07,1237.40\n",
		"semicolons and decimal commas": "code;date;price\nGRCE3;2027-01-07;1.237,40",
		"quoted decimal comma":          "code,date,price\nGRCE3,2027-01-07,\"1237,40\"",
		"currency symbol":               "code;date;price\nGRCE3;2027-01-07; R$\u00a01.237,40 ",
		"day first":                     "code,date,price\nGRCE3,07/01/2027,1237.40",
		"short date":                    "code,date,price\nGRCE3,7/1/27,1237.40",
		"midnight appended to a date":   "code,date,price\nGRCE3,07/01/2027 00:00,1237.40",
		"time in the date cell":         "code,date,price\nGRCE3,07/01/2027 17:00:00,1237.40",
		"time column":                   "code,date,time,price\nGRCE3,07/01/2027,17h00,1237.40",
		"UTC time":                      "code,date,price\nGRCE3,2027-01-07T20:00:00Z,1237.40",
		"byte order mark":               "\uFEFFcode,date,price\nGRCE3,2027-01-07,1237.40",
		"Windows-1252":                  "C\xf3digo;Data;Cota\xe7\xe3o\r\nGRCE3;07/01/2027;1237,40\r\n",
		"UTF-16 with tabs":              utf16Content,
		"carriage returns":              "code,date,price\rGRCE3,2027-01-07,1237.40\r",
		"title rows":                    "sep=;\nPreços \"de fechamento, janeiro\ncode;date;price\nGRCE3;2027-01-07;1237,40",
		"empty rows":                    "\ncode;date;price\n\n;;\nGRCE3;2027-01-07;1237,40\n ; ;\n",
		"other letter case":             "CÓDIGO;DATA;Preço Unitário (R$)\ngrce3;2027-01-07;1237,40",
		"other columns, in any order":   ";Preço;Nome;Data;Código;\n;1237,40;\"Grãos; ON\";07/01/2027;GRCE3;;",
	}
	for name, content := range contentsByName {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{"GRCE3 2027-01-07 17:00:00 1237.4"}, parseToText(t, content, pricefile.DayFirst))
		})
	}
}

func TestParseKeepsAnIntradayTime(t *testing.T) {
	actual := parseToText(t, "código;data;hora;preço\nGRCE3;07/01/2027;9:05;37,40", pricefile.DayFirst)

	assert.Equal(t, []string{"GRCE3 2027-01-07 09:05:00 37.4"}, actual)
}

func TestParseReadsTheMonthFirstOnRequest(t *testing.T) {
	actual := parseToText(t, "code,date,price\nGRCE3,01/07/2027 16:30:00,37.40", pricefile.MonthFirst)

	assert.Equal(t, []string{"GRCE3 2027-01-07 16:30:00 37.4"}, actual)
}

func TestParseNamesTheInvalidRow(t *testing.T) {
	testCases := []struct {
		name, row     string
		expectedCause pricefile.Cause
	}{
		{"unquoted decimal comma", "GRCE3,07/01/2027,37,40", pricefile.CauseExtraCells},
		{"unclosed quote", "GRCE3,07/01/2027,\"37.40\nBOIV3,07/01/2027,12", pricefile.CauseInvalidQuotes},
		{"short row", "GRCE3,07/01/2027", pricefile.CauseMissingValue},
		{"total row", "Total,,37.40", pricefile.CauseMissingValue},
		{"month first", "GRCE3,12/28/2026,37.40", pricefile.CauseInvalidDate},
		{"date serial number", "GRCE3,46394,37.40", pricefile.CauseInvalidDate},
		{"mistyped year", "GRCE3,07/01/0227,37.40", pricefile.CauseInvalidDate},
		{"formula error", "GRCE3,07/01/2027,#DIV/0!", pricefile.CauseInvalidPrice},
		{"negative price", "GRCE3,07/01/2027,-37.40", pricefile.CauseInvalidPrice},
		{"percentage", "GRCE3,07/01/2027,3740%", pricefile.CauseInvalidPrice},
		{"scientific notation", "GRCE3,07/01/2027,1.24E+03", pricefile.CauseInvalidPrice},
		{"three digits after the only separator", "GRCE3,07/01/2027,1.237", pricefile.CauseAmbiguousPrice},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := pricefile.Parse([]byte("Title\ncode,date,price\n\n"+testCase.row), pricefile.DayFirst)

			var actual *pricefile.RowError
			require.ErrorAs(t, err, &actual)
			assert.Equal(t, 4, actual.RowNumber)
			assert.Equal(t, testCase.expectedCause, actual.Cause)
		})
	}
}

func TestParseRejectsAnUnusableLayout(t *testing.T) {
	testCases := []struct {
		name, content string
		expected      error
	}{
		{"empty file", "", pricefile.ErrNoHeader},
		{"missing column", "code,price\nGRCE3,37.40", pricefile.ErrNoHeader},
		{"only a header", "code,date,price\n,,\n", pricefile.ErrNoRows},
		{"two price columns", "code,date,price,Preço\n", &pricefile.RowError{RowNumber: 1, Cause: pricefile.CauseDuplicateColumn, Value: "Preço"}},
		{
			"decimals under an unnamed column", "code,date,price,\nGRCE3,07/01/2027,37,40",
			&pricefile.RowError{RowNumber: 2, Cause: pricefile.CauseExtraCells, Value: "GRCE3,07/01/2027,37,40"},
		},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := pricefile.Parse([]byte(testCase.content), pricefile.DayFirst)

			assert.Equal(t, testCase.expected, err)
		})
	}
}

func TestParseInfersTheDateOrder(t *testing.T) {
	expectedByContent := map[string]string{
		"Código;Data;Preço\nGRCE3;07/01/2027;37,40": "GRCE3 2027-01-07 17:00:00 37.4",
		"code,date,price\nGRCE3,2027-01-07,37.40":   "GRCE3 2027-01-07 17:00:00 37.4",
		"code,date,price\nGRCE3,15/12/2026,37.40":   "GRCE3 2026-12-15 17:00:00 37.4",
		"code,date,price\nGRCE3,12/15/2026,37.40":   "GRCE3 2026-12-15 17:00:00 37.4",
	}
	for content, expected := range expectedByContent {
		assert.Equal(t, []string{expected}, parseToText(t, content, pricefile.UnknownOrder))
	}
}

func TestParseRefusesDatesThatAreValidInBothOrders(t *testing.T) {
	_, err := pricefile.Parse([]byte("code,date,price\nGRCE3,01/07/2027,37.40"), pricefile.UnknownOrder)

	assert.ErrorIs(t, err, pricefile.ErrAmbiguousDates)
}
