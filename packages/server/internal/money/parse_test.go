package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/money"
)

func TestParseAmountReadsTypedAndPastedText(t *testing.T) {
	testCases := []struct {
		name, input   string
		expectedCents int64
	}{
		{"dot before one digit is decimal", "120.1", 12010},
		{"non-breaking space from Intl.NumberFormat", "R$\u00a01.170,00", 117000},
		{"lower-case symbol", "r$ 600,00", 60000},
		{"direction marks and a line break", "\u200e\u202aR$ 1.200,00\u202c\n", 120000},
		{"spaces as grouping", "1\u202f234 567,89", 123456789},
		{"leading comma", ",50", 50},
		{"trailing comma", "100,", 10000},
		{"leading zeros", "007,50", 750},
		{"floating-point truncation gives 1998", "19,99", 1999},
		{"floating-point truncation gives 114", "1,15", 115},
		{"one cent above int32", "21.474.836,48", 2147483648},
		{"largest Pix amount", "9.999.999.999,99", 999999999999},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actualCents, err := money.ParseAmount(testCase.input)

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedCents, actualCents)
		})
	}
}

func TestParseAmountNamesTheCause(t *testing.T) {
	testCases := []struct {
		name, input string
		expected    error
	}{
		{"comma before three digits", "1,234", money.ErrInvalidFormat},
		{"four decimal digits", "5,2079", money.ErrInvalidFormat},
		{"zero before a grouping dot", "0.500", money.ErrInvalidFormat},
		{"irregular grouping", "1.23,45", money.ErrInvalidFormat},
		{"magnitude word", "10 mil", money.ErrInvalidFormat},
		{"foreign currency symbol", "US$ 100,00", money.ErrInvalidFormat},
		{"two amounts on separate lines", "100\n200", money.ErrInvalidFormat},
		{"instalment phrase", "3x de R$ 100,00", money.ErrInvalidFormat},
		{"Unicode minus sign", "−R$ 50,00", money.ErrNotPositive},
		{"above the largest Pix amount", "10.000.000.000,00", money.ErrTooLarge},
		{"symbol only", "R$ ", money.ErrEmpty},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := money.ParseAmount(testCase.input)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestParseDecimalReadsEitherLanguage(t *testing.T) {
	testCases := []struct {
		input, expected string
	}{
		{"5,4120", "5.412"},
		{"5.4120", "5.412"},
		{"1.985,50", "1985.5"},
		{"1,985.50", "1985.5"},
		{"0,125", "0.125"},
		{"13,65 %", "13.65"},
		{"R$ 322,50", "322.5"},
		{"0", "0"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.input, func(t *testing.T) {
			actual, err := money.ParseDecimal(testCase.input)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual.String())
		})
	}
}

func TestParseDecimalRefusesASeparatorBeforeThreeDigits(t *testing.T) {
	_, err := money.ParseDecimal("5.412")

	assert.ErrorIs(t, err, money.ErrAmbiguousNumber)
}
