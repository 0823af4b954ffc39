package boleto_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/boleto"
	"porteira/server/internal/calendar"
)

var today = calendar.NewDate(2027, time.January, 8)

var errorsByCause = map[string]error{
	"empty":                boleto.ErrEmpty,
	"invalid_character":    boleto.ErrInvalidCharacter,
	"invalid_length":       boleto.ErrInvalidLength,
	"invalid_check_digit":  boleto.ErrInvalidCheckDigit,
	"unsupported_currency": boleto.ErrUnsupportedCurrency,
	"invalid_value_type":   boleto.ErrInvalidValueType,
	"invalid_segment":      boleto.ErrInvalidSegment,
}

type testCase struct {
	Description string
	Input       string
	Expected    struct {
		boleto.Slip
		Error string
	}
}

func loadTestCases(t testing.TB) []testCase {
	content, err := os.ReadFile("testdata/slips.json")
	require.NoError(t, err)
	var testCases []testCase
	require.NoError(t, json.Unmarshal(content, &testCases))
	return testCases
}

func TestParseReturnsTheSlipOrTheCauseOfRejection(t *testing.T) {
	for _, testCase := range loadTestCases(t) {
		t.Run(testCase.Description, func(t *testing.T) {
			actual, err := boleto.Parse(testCase.Input, today)

			assert.Equal(t, errorsByCause[testCase.Expected.Error], err)
			assert.Equal(t, testCase.Expected.Slip, actual)
		})
	}
}

func TestFormatLineMatchesThePrintedSlip(t *testing.T) {
	for _, expected := range []string{
		"74891.23450 00000.678904 00000.010108 1 16850000117000",
		"83680000000-9 66780123000-0 00000012345-5 67890001010-2",
	} {
		slip, err := boleto.Parse(expected, today)

		require.NoError(t, err)
		assert.Equal(t, expected, slip.FormatLine())
	}
}

func FuzzParseGivesTheSameSlipForItsLineAndItsBarcode(f *testing.F) {
	for _, testCase := range loadTestCases(f) {
		f.Add(testCase.Input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		expected, err := boleto.Parse(input, today)
		if err != nil {
			return
		}
		for _, code := range []string{expected.Barcode, expected.FormatLine()} {
			actual, err := boleto.Parse(code, today)
			require.NoError(t, err)
			require.Equal(t, expected, actual)
		}
	})
}
