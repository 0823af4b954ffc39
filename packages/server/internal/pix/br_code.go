package pix

import (
	"errors"
	"regexp"
	"strconv"
	"strings"

	"porteira/server/internal/usertext"
)

// BRCode is the content of a Pix QR code, also copied as text ("Pix Copia e Cola").
type BRCode struct {
	// Key is set in a static code, and URL in a dynamic one.
	Key Key
	URL string
	// AmountCents is 0 when the payer chooses the amount.
	AmountCents  int64
	MerchantName string
	MerchantCity string
	Txid         string
	Message      string
}

// Errors of ParseBRCode.
var (
	ErrEmptyBRCode        = errors.New("BR Code is empty")
	ErrNotBRCode          = errors.New("text has no Pix identifier")
	ErrInvalidCRC         = errors.New("BR Code does not end with its CRC")
	ErrMalformedBRCode    = errors.New("BR Code has a malformed or missing field")
	ErrInvalidAmount      = errors.New("BR Code amount is not a decimal number")
	ErrUnsupportedProduct = errors.New("BR Code is a cash withdrawal or a recurring debit")
)

// Top-level tags.
const (
	tagFormat         = 0
	tagFirstAccount   = 26
	tagLastAccount    = 51
	tagCategory       = 52
	tagCurrency       = 53
	tagAmount         = 54
	tagCountry        = 58
	tagMerchantName   = 59
	tagMerchantCity   = 60
	tagAdditionalData = 62
	tagFirstExtension = 80
	tagLastExtension  = 99
)

// Tags inside a template.
const (
	tagIdentifier         = 0
	tagKey                = 1
	tagMessage            = 2
	tagWithdrawalProvider = 3
	tagTxid               = 5
	tagURL                = 25
)

const (
	pixIdentifier = "br.gov.bcb.pix"
	formatVersion = "01"
	currencyBRL   = "986"
	absentTxid    = "***"
)

var amountPattern = regexp.MustCompile(`^([0-9]{0,13})(?:\.([0-9]{0,2}))?$`)

// ParseBRCode reads a code as scanned or pasted. It tolerates what issuers commonly get wrong:
// accents, long names, an irregular txid and a missing additional data field.
func ParseBRCode(input string) (BRCode, error) {
	// Inner spaces are covered by the CRC; line breaks come from the app that displayed the code.
	text := usertext.Clean(usertext.RemoveCharacters(input, "\r\n"))
	switch {
	case text == "":
		return BRCode{}, ErrEmptyBRCode
	case !strings.Contains(strings.ToLower(text), pixIdentifier):
		return BRCode{}, ErrNotBRCode
	case !hasValidCRC(text):
		return BRCode{}, ErrInvalidCRC
	}

	root := decodeFields(text)
	account := findPixTemplate(root, tagFirstAccount, tagLastAccount)
	switch {
	case account[tagWithdrawalProvider] != "", findPixTemplate(root, tagFirstExtension, tagLastExtension) != nil:
		return BRCode{}, ErrUnsupportedProduct
	case root[tagFormat] != formatVersion, root[tagCurrency] != currencyBRL:
		return BRCode{}, ErrMalformedBRCode
	case account[tagURL] != "":
		return BRCode{URL: account[tagURL], MerchantName: root[tagMerchantName], MerchantCity: root[tagMerchantCity]}, nil
	default:
		return parseStaticCode(root, account)
	}
}

func parseStaticCode(root, account fields) (BRCode, error) {
	key, err := ParseStoredKey(account[tagKey])
	if err != nil {
		return BRCode{}, ErrMalformedBRCode
	}
	amountCents, err := parseAmountCents(root[tagAmount])
	if err != nil {
		return BRCode{}, err
	}
	code := BRCode{
		Key:          key,
		AmountCents:  amountCents,
		MerchantName: root[tagMerchantName],
		MerchantCity: root[tagMerchantCity],
		Message:      account[tagMessage],
	}
	if txid := decodeFields(root[tagAdditionalData])[tagTxid]; txid != absentTxid {
		code.Txid = txid
	}
	return code, nil
}

// findPixTemplate returns nil when no template from firstTag to lastTag has the Pix identifier.
func findPixTemplate(root fields, firstTag, lastTag int) fields {
	for tag := firstTag; tag <= lastTag; tag++ {
		if template := decodeFields(root[tag]); strings.EqualFold(template[tagIdentifier], pixIdentifier) {
			return template
		}
	}
	return nil
}

func parseAmountCents(text string) (int64, error) {
	match := amountPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, ErrInvalidAmount
	}
	reais, cents := match[1], (match[2] + "00")[:2]
	return strconv.ParseInt(reais+cents, 10, 64)
}
