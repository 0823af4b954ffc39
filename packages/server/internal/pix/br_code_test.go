package pix

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type expectedBRCode struct {
	Key, URL, MerchantName, MerchantCity, Txid, Message, Error string
	AmountCents                                                int64
}

var brCodeErrorNames = map[error]string{
	nil:                   "",
	ErrEmptyBRCode:        "empty",
	ErrNotBRCode:          "not_pix",
	ErrInvalidCRC:         "invalid_crc",
	ErrMalformedBRCode:    "malformed_tlv",
	ErrInvalidAmount:      "invalid_amount",
	ErrUnsupportedProduct: "unsupported_product",
}

// payloadWithoutCRC is a valid static code for the key 12345678909.
const payloadWithoutCRC = "00020126330014br.gov.bcb.pix01111234567890952040000530398654071170.005802BR5913Fulano de Tal6008BRASILIA62070503***"

func TestParseBRCodeMatchesTheVectors(t *testing.T) {
	for _, vector := range loadVectors[expectedBRCode](t, "testdata/br_code.json") {
		t.Run(vector.Description, func(t *testing.T) {
			code, err := ParseBRCode(vector.Input)

			assert.Equal(t, vector.Expected, expectedBRCode{
				Key: code.Key.Value, URL: code.URL, MerchantName: code.MerchantName, MerchantCity: code.MerchantCity,
				Txid: code.Txid, Message: code.Message, AmountCents: code.AmountCents, Error: brCodeErrorNames[err],
			})
		})
	}
}

func TestParseBRCodeRejectsOneChangedField(t *testing.T) {
	testCases := []struct {
		name, original, replacement string
		expected                    error
	}{
		{"currency other than BRL", "5303986", "5303840", ErrMalformedBRCode},
		{"key with wrong check digits", "12345678909", "12345678900", ErrMalformedBRCode},
		{"second amount", "5802BR", "54041.005802BR", ErrMalformedBRCode},
		{"negative amount", "54071170.00", "5407-170.00", ErrInvalidAmount},
		{"cash withdrawal provider", "26330014br.gov.bcb.pix", "26450014br.gov.bcb.pix030812345678", ErrUnsupportedProduct},
		{"recurring debit", "0503***", "0503***80330014br.gov.bcb.pix2511pix.example", ErrUnsupportedProduct},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := ParseBRCode(appendCRC(strings.Replace(payloadWithoutCRC, testCase.original, testCase.replacement, 1)))

			assert.Equal(t, testCase.expected, err)
		})
	}
}

func TestCalculateCRCGivesTheStandardCheckValue(t *testing.T) {
	assert.Equal(t, uint16(0x29B1), calculateCRC("123456789"))
}

func TestFormatBRCodeWritesTheStandardLayout(t *testing.T) {
	code := BRCode{Key: Key{KeyTypeTaxID, "12345678909"}, AmountCents: 1_170_00, MerchantName: "Fulano de Tal", MerchantCity: "BRASILIA"}

	assert.Equal(t, payloadWithoutCRC+"63045806", FormatBRCode(code))
}

func TestFormatBRCodeReducesTextsToTruncatedASCII(t *testing.T) {
	key := Key{KeyTypeRandom, "123e4567-e12b-12d1-a456-426655440000"}

	actual, err := ParseBRCode(FormatBRCode(BRCode{
		Key: key, MerchantName: "Agropecuária São João do Araguaia", MerchantCity: "Lucas do Rio Verde",
		Message: "1ª parcela 🐂 do leilão de bezerros nelore de março",
	}))

	require.NoError(t, err)
	assert.Equal(t, BRCode{
		Key: key, MerchantName: "Agropecuaria Sao Joao do", MerchantCity: "Lucas do Rio Ve", Message: "1a parcela do leilao de bezerros nelo",
	}, actual)
}

func TestFormatBRCodeOmitsTheMessageBesideTheLongestKey(t *testing.T) {
	key := Key{KeyTypeEmail, strings.Repeat("a", 65) + "@example.com"}

	actual, err := ParseBRCode(FormatBRCode(BRCode{Key: key, Message: "Frete"}))

	require.NoError(t, err)
	assert.Equal(t, BRCode{Key: key}, actual)
}

// The CRC is appended to each input, so that mutations reach the field decoder.
func FuzzParseBRCode(f *testing.F) {
	for _, vector := range loadVectors[expectedBRCode](f, "testdata/br_code.json") {
		f.Add(vector.Input[:max(0, len(vector.Input)-crcFieldLength)])
	}
	f.Fuzz(func(t *testing.T, payload string) {
		code, err := ParseBRCode(appendCRC(payload))
		require.Contains(t, brCodeErrorNames, err)
		if err != nil || code.URL != "" {
			return
		}

		rewritten, err := ParseBRCode(FormatBRCode(BRCode{Key: code.Key, AmountCents: code.AmountCents, MerchantName: code.MerchantName, Message: code.Message}))

		require.NoError(t, err)
		assert.Equal(t, code.Key, rewritten.Key)
		assert.Equal(t, code.AmountCents, rewritten.AmountCents)
	})
}
