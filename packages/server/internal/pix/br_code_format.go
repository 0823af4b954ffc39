package pix

import (
	"cmp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"porteira/server/internal/money"
	"porteira/server/internal/usertext"
)

const (
	maxMerchantNameLength = 25
	maxMerchantCityLength = 15
	// The account template holds 99 characters, less its identifier and three field headers.
	maxKeyAndMessageLength = 73
)

// FormatBRCode writes a static code. Its texts are reduced to ASCII, because some banks reject
// accents, and truncated to their fields. Txid must have at most 25 letters and digits.
func FormatBRCode(code BRCode) string {
	account := encodeField(tagIdentifier, pixIdentifier) +
		encodeField(tagKey, code.Key.Value) +
		encodeField(tagMessage, truncateToASCII(code.Message, max(0, maxKeyAndMessageLength-len(code.Key.Value))))
	var amount string
	if code.AmountCents > 0 {
		amount = money.ConvertToReais(code.AmountCents).StringFixed(2)
	}
	return appendCRC(encodeField(tagFormat, formatVersion) +
		encodeField(tagFirstAccount, account) +
		encodeField(tagCategory, "0000") +
		encodeField(tagCurrency, currencyBRL) +
		encodeField(tagAmount, amount) +
		encodeField(tagCountry, "BR") +
		encodeField(tagMerchantName, truncateToASCII(code.MerchantName, maxMerchantNameLength)) +
		encodeField(tagMerchantCity, truncateToASCII(code.MerchantCity, maxMerchantCityLength)) +
		encodeField(tagAdditionalData, encodeField(tagTxid, cmp.Or(code.Txid, absentTxid))))
}

func truncateToASCII(text string, maxLength int) string {
	ascii := usertext.CleanLine(strings.Map(func(character rune) rune {
		if character > unicode.MaxASCII {
			return -1
		}
		return character
	}, norm.NFKD.String(text)))
	return strings.TrimSpace(ascii[:min(len(ascii), maxLength)])
}
