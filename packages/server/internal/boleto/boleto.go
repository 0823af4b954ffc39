// Package boleto parses the barcode and the digitable line of FEBRABAN bank slips and collection slips.
package boleto

import (
	"errors"
	"strconv"
	"strings"

	"porteira/server/internal/calendar"
	"porteira/server/internal/usertext"
)

// Kind is a slip's layout.
type Kind string

// A bank issues a bank slip for a payee. Utilities and governments issue their own collection slips.
const (
	KindBank       Kind = "bank"
	KindCollection Kind = "collection"
)

// Slip is what a barcode encodes. AmountCents and DueDate are zero when it has none.
type Slip struct {
	Kind          Kind
	Barcode       string
	DigitableLine string
	AmountCents   int64
	DueDate       calendar.Date
	// BankCode is a bank slip's issuer. ISPB identifies an issuer that has no bank code of its own.
	BankCode string
	ISPB     string
	// Segment and ValueType belong to a collection slip.
	Segment   int
	ValueType int
}

// Errors of Parse.
var (
	ErrEmpty               = errors.New("boleto is empty")
	ErrInvalidCharacter    = errors.New("boleto has a character other than a digit or separator")
	ErrInvalidLength       = errors.New("boleto digit count matches no layout")
	ErrInvalidCheckDigit   = errors.New("boleto check digit does not match")
	ErrUnsupportedCurrency = errors.New("boleto currency code is not 9")
	ErrInvalidValueType    = errors.New("boleto value type is not in 6..9")
	ErrInvalidSegment      = errors.New("boleto segment is 0 or 8")
)

const (
	barcodeLength        = 44
	bankLineLength       = 47
	collectionLineLength = 48
	// Some card invoices print the all-zero last field as 000.
	shortBankLineLength = 36
)

// Parse reads a line or barcode as typed, pasted or scanned. today selects the due-date cycle.
func Parse(input string, today calendar.Date) (Slip, error) {
	digits := RemoveSeparators(input)
	switch {
	case digits == "":
		return Slip{}, ErrEmpty
	case strings.Trim(digits, "0123456789") != "":
		return Slip{}, ErrInvalidCharacter
	case len(digits) == barcodeLength:
		return parseBarcode(digits, today)
	case len(digits) == bankLineLength:
		return parseBankLine(digits, today)
	case len(digits) == shortBankLineLength && strings.HasSuffix(digits, "000"):
		return parseBankLine(digits+strings.Repeat("0", bankLineLength-shortBankLineLength), today)
	case len(digits) == collectionLineLength && digits[0] == collectionProductCode:
		return parseCollectionLine(digits)
	default:
		return Slip{}, ErrInvalidLength
	}
}

// RemoveSeparators returns input without the punctuation and spacing that a printed line may have.
func RemoveSeparators(input string) string {
	return usertext.RemoveCharacters(usertext.CleanCode(input), " .-")
}

// FormatLine punctuates the digitable line as on the printed slip.
func (s Slip) FormatLine() string {
	line := s.DigitableLine
	if s.Kind == KindBank {
		return strings.Join([]string{
			line[0:5] + "." + line[5:10], line[10:15] + "." + line[15:21], line[21:26] + "." + line[26:32], line[32:33], line[33:],
		}, " ")
	}
	return strings.Join([]string{
		line[0:11] + "-" + line[11:12], line[12:23] + "-" + line[23:24], line[24:35] + "-" + line[35:36], line[36:47] + "-" + line[47:],
	}, " ")
}

func parseBarcode(barcode string, today calendar.Date) (Slip, error) {
	// Banks 80x and 810 start with the collection product code, followed by an undefined segment or value type.
	isBankSlip := barcode[0] != collectionProductCode || strings.HasPrefix(barcode, "80") || strings.HasPrefix(barcode, "810")
	if isBankSlip {
		return parseBankBarcode(barcode, today)
	}
	return parseCollectionBarcode(barcode)
}

// parseDigits reads at most 14 digits that Parse has validated, so it cannot fail.
func parseDigits(digits string) int64 {
	number, _ := strconv.ParseInt(digits, 10, 64)
	return number
}
