// Package taxid parses, formats and masks CPF and CNPJ numbers.
package taxid

import (
	"errors"
	"regexp"
	"strings"

	"porteira/server/internal/usertext"
)

// Errors of Parse.
var (
	ErrEmpty             = errors.New("tax ID is empty")
	ErrInvalidCharacter  = errors.New("tax ID has an invalid character")
	ErrInvalidLength     = errors.New("tax ID length is neither 11 nor 14")
	ErrInvalidCheckDigit = errors.New("tax ID check digits do not match")
	ErrRepeatedDigits    = errors.New("tax ID is one repeated digit")
)

const (
	cpfLength  = 11
	cnpjLength = 14
)

var (
	alphanumericPattern = regexp.MustCompile(`^[0-9A-Za-z]+$`)
	layoutPattern       = regexp.MustCompile(`^([0-9]{9}|[0-9A-Z]{12})[0-9]{2}$`)
)

// Parse returns the stored form of a CPF or CNPJ as typed: upper case, with no separators.
func Parse(input string) (string, error) {
	compact := usertext.RemoveCharacters(usertext.CleanCode(input), " .-/")
	taxID := strings.ToUpper(compact)
	switch {
	case compact == "":
		return "", ErrEmpty
	case !alphanumericPattern.MatchString(compact):
		return "", ErrInvalidCharacter
	case len(taxID) != cpfLength && len(taxID) != cnpjLength:
		return "", ErrInvalidLength
	case !layoutPattern.MatchString(taxID):
		return "", ErrInvalidCharacter
	case strings.Count(taxID, taxID[:1]) == len(taxID):
		return "", ErrRepeatedDigits
	case AppendCheckDigits(taxID[:len(taxID)-2]) != taxID:
		return "", ErrInvalidCheckDigit
	}
	return taxID, nil
}

// AppendCheckDigits completes a 9-digit CPF base or a 12-character CNPJ base.
func AppendCheckDigits(base string) string {
	maxWeight := 9
	if len(base) == cpfLength-2 {
		maxWeight = 11
	}
	base += CalculateCheckDigit(base, maxWeight)
	return base + CalculateCheckDigit(base, maxWeight)
}

// CalculateCheckDigit returns the modulo 11 digit of text, with weights 2 to maxWeight repeating
// from the right. A character's value is its ASCII code minus 48 (IN RFB 2.229/2024).
func CalculateCheckDigit(text string, maxWeight int) string {
	sum, weight := 0, 2
	for index := len(text) - 1; index >= 0; index-- {
		sum += int(text[index]-'0') * weight
		if weight++; weight > maxWeight {
			weight = 2
		}
	}
	const digitsByRemainder = "00987654321"
	return string(digitsByRemainder[sum%11])
}

// IsCPF reports whether a stored tax ID is an individual's.
func IsCPF(taxID string) bool {
	return len(taxID) == cpfLength
}

// Format adds the separators to a stored tax ID. It returns any other text unchanged.
func Format(taxID string) string {
	switch len(taxID) {
	case cpfLength:
		return taxID[:3] + "." + taxID[3:6] + "." + taxID[6:9] + "-" + taxID[9:]
	case cnpjLength:
		return taxID[:2] + "." + taxID[2:5] + "." + taxID[5:8] + "/" + taxID[8:12] + "-" + taxID[12:]
	default:
		return taxID
	}
}

// Mask is Format with the first three and last two digits of a CPF hidden. A CNPJ is public.
func Mask(taxID string) string {
	if !IsCPF(taxID) {
		return Format(taxID)
	}
	return Format("***" + taxID[3:9] + "**")
}
