package taxid_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/taxid"
)

func TestParseReturnsTheStoredForm(t *testing.T) {
	testCases := []struct {
		name, input, expected string
	}{
		{"CPF with a slash before the check digits", "123456789/09", "12345678909"},
		{"CPF with direction marks", "\u202a123.456.789-09\u202c\u200e", "12345678909"},
		{"CPF with a non-breaking space and line break", "\u00a0123.456.789-09\r\n", "12345678909"},
		{"CPF with an en dash", "123.456.789–09", "12345678909"},
		{"CNPJ with isolates and a non-breaking hyphen", "\u206812.ABC.345/01DE‑35\u2069", "12ABC34501DE35"},
		{"CNPJ split by a line break and zero-width space", "12.ABC.345/\n\u200b01DE-35", "12ABC34501DE35"},
		{"CPF with leading zeros", "00123456797", "00123456797"},
		{"CPF with check digits 00", "98765432100", "98765432100"},
		{"CNPJ that is also valid scientific notation", "12345678E00131", "12345678E00131"},
		{"CNPJ that becomes a valid CPF when letters are stripped", "AEG12345678909", "AEG12345678909"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual, err := taxid.Parse(testCase.input)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestParseNamesTheCause(t *testing.T) {
	testCases := []struct {
		name, input string
		expected    error
	}{
		{"CPF with a wrong first check digit", "123.456.789-19", taxid.ErrInvalidCheckDigit},
		{"CPF with transposed digits", "123.465.789-09", taxid.ErrInvalidCheckDigit},
		{"CPF without its leading zeros is not padded", "123456797", taxid.ErrInvalidLength},
		{"CPF with letter O", "123.456.789-O9", taxid.ErrInvalidCharacter},
		{"letter in a CNPJ check digit", "12.ABC.345/01DE-3A", taxid.ErrInvalidCharacter},
		{"accented letter in a CNPJ", "12.ABÇ.345/01DE-35", taxid.ErrInvalidCharacter},
		{"extra letters inside a numeric CNPJ", "12.345.agsvs678/0001-95", taxid.ErrInvalidLength},
		{"one repeated digit", "777.777.777-77", taxid.ErrRepeatedDigits},
		{"only spaces", "  ", taxid.ErrEmpty},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := taxid.Parse(testCase.input)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestFormatAddsTheSeparators(t *testing.T) {
	testCases := []struct {
		taxID, expected string
	}{
		{"00123456797", "001.234.567-97"},
		{"12345678909", "123.456.789-09"},
		{"12345678E00131", "12.345.678/E001-31"},
		{"12ABC34501DE35", "12.ABC.345/01DE-35"},
		{"98765432100", "987.654.321-00"},
		{"AEG12345678909", "AE.G12.345/6789-09"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.taxID, func(t *testing.T) {
			assert.Equal(t, testCase.expected, taxid.Format(testCase.taxID))
		})
	}
}

func TestMaskHidesOnlyACPF(t *testing.T) {
	testCases := []struct {
		taxID, expected string
	}{
		{"00123456797", "***.234.567-**"},
		{"12345678909", "***.456.789-**"},
		{"12345678E00131", "12.345.678/E001-31"},
		{"12ABC34501DE35", "12.ABC.345/01DE-35"},
		{"98765432100", "***.654.321-**"},
		{"AEG12345678909", "AE.G12.345/6789-09"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.taxID, func(t *testing.T) {
			assert.Equal(t, testCase.expected, taxid.Mask(testCase.taxID))
		})
	}
}
