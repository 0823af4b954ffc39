package locale

import (
	"strings"
	"time"

	"github.com/shopspring/decimal"

	"porteira/server/internal/calendar"
	"porteira/server/internal/money"
)

// FormatNumber groups thousands and writes every significant decimal, padded to minDecimalCount.
func (l Language) FormatNumber(number decimal.Decimal, minDecimalCount int) string {
	groupSeparator, decimalSeparator := ",", "."
	if l == Portuguese {
		groupSeparator, decimalSeparator = ".", ","
	}
	text, fraction, _ := strings.Cut(number.Abs().String(), ".")
	for index := len(text) - 3; index > 0; index -= 3 {
		text = text[:index] + groupSeparator + text[index:]
	}
	fraction += strings.Repeat("0", max(0, minDecimalCount-len(fraction)))
	if fraction != "" {
		text += decimalSeparator + fraction
	}
	if number.IsNegative() {
		return "-" + text
	}
	return text
}

// FormatCents writes R$1,170.00 in English and R$ 1.170,00 in Portuguese.
func (l Language) FormatCents(amountCents int64) string {
	prefix := "R$"
	if l == Portuguese {
		prefix = "R$\u00a0"
	}
	if amountCents < 0 {
		prefix = "-" + prefix
	}
	return prefix + l.FormatNumber(money.ConvertToReais(amountCents).Abs(), 2)
}

// FormatDate writes 8 Jan 2027 in English and 08/01/2027 in Portuguese.
func (l Language) FormatDate(date calendar.Date) string {
	if l == Portuguese {
		return date.Format("02/01/2006")
	}
	return date.Format("2 Jan 2006")
}

// FormatTime writes the Brasília date and time of instant, to the minute.
func (l Language) FormatTime(instant time.Time) string {
	return l.FormatDate(calendar.GetDate(instant)) + instant.In(calendar.Location).Format(", 15:04")
}
