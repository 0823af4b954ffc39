package money

import (
	"errors"
	"regexp"

	"github.com/shopspring/decimal"

	"porteira/server/internal/usertext"
)

// Errors of ParseAmount and ParseDecimal.
var (
	ErrEmpty           = errors.New("number is empty")
	ErrInvalidFormat   = errors.New("number matches no supported layout")
	ErrAmbiguousNumber = errors.New("separator before three digits can be decimal or grouping")
	ErrNotPositive     = errors.New("number is not positive")
	ErrTooLarge        = errors.New("number has more than 10 whole digits")
)

var (
	prefixPattern    = regexp.MustCompile(`(?i)^([-+]?) *(?:R\$)? *(-?)(.*)$`)
	ambiguousPattern = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)
	lineBreakPattern = regexp.MustCompile(`\d\s*\n\s*\d`)
	percentPattern   = regexp.MustCompile(`\s*%\s*$`)

	// Each layout captures the whole part and the fraction.
	numberLayouts = []*regexp.Regexp{
		regexp.MustCompile(`^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$`),   // 1.234,56
		regexp.MustCompile(`^(\d*)(?:[.,](\d*))?$`),                     // 1234,56 or 1234.56
		regexp.MustCompile(`^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$`), // 1 234,56
		regexp.MustCompile(`^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$`),   // 1,234.56
	}

	numberLimit = decimal.New(1, 10)
)

const maxNumberLength = 40

// ParseAmount reads a positive amount in reais, as typed or pasted. Cents have two digits, so
// 1.234 is one thousand two hundred and thirty-four.
func ParseAmount(input string) (amountCents int64, err error) {
	text, err := removePrefix(input)
	if err != nil {
		return 0, err
	}
	reais, err := matchNumber(text)
	switch {
	case err != nil:
		return 0, err
	case reais.Exponent() < -2:
		return 0, ErrInvalidFormat
	case reais.IsZero():
		return 0, ErrNotPositive
	default:
		return RoundToCents(reais), nil
	}
}

// ParseDecimal reads a price, rate or percentage of zero or more, with either language's
// separators. It refuses 5.412 and 5,412, whose value depends on the writer's language.
func ParseDecimal(input string) (decimal.Decimal, error) {
	text, err := removePrefix(percentPattern.ReplaceAllString(input, ""))
	if err != nil {
		return decimal.Zero, err
	}
	if ambiguousPattern.MatchString(text) {
		return decimal.Zero, ErrAmbiguousNumber
	}
	return matchNumber(text)
}

func removePrefix(input string) (string, error) {
	match := prefixPattern.FindStringSubmatch(usertext.CleanCode(input))
	leadingSign, innerSign, text := match[1], match[2], match[3]
	switch {
	case text == "":
		return "", ErrEmpty
	case lineBreakPattern.MatchString(input) || len(text) > maxNumberLength:
		return "", ErrInvalidFormat
	case leadingSign == "-" || innerSign == "-":
		return "", ErrNotPositive
	default:
		return text, nil
	}
}

func matchNumber(text string) (decimal.Decimal, error) {
	for _, layout := range numberLayouts {
		match := layout.FindStringSubmatch(text)
		if match == nil || match[1]+match[2] == "" {
			continue
		}
		whole, fraction := usertext.RemoveCharacters(match[1], "., "), match[2]
		number := decimal.RequireFromString(whole + fraction).Shift(int32(-len(fraction)))
		if number.GreaterThanOrEqual(numberLimit) {
			return decimal.Zero, ErrTooLarge
		}
		return number, nil
	}
	return decimal.Zero, ErrInvalidFormat
}
