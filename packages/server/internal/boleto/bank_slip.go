package boleto

import (
	"time"

	"porteira/server/internal/calendar"
)

const (
	currencyBRL = "9"
	// With ispbBankCode and ispbCurrency, the amount field holds the issuer's ISPB.
	ispbBankCode = "988"
	ispbCurrency = "0"

	// The due-date factor returns from 9999 to 1000, so each factor recurs every cycle.
	factorCycleDayCount = 9000
	maxDaysUntilDueDate = 5500
)

var factorBaseDate = calendar.NewDate(1997, time.October, 7)

func parseBankLine(line string, today calendar.Date) (Slip, error) {
	slip, err := parseBankBarcode(line[0:4]+line[32:47]+line[4:9]+line[10:20]+line[21:31], today)
	if err == nil && slip.DigitableLine != line {
		return Slip{}, ErrInvalidCheckDigit
	}
	return slip, err
}

func parseBankBarcode(barcode string, today calendar.Date) (Slip, error) {
	bankCode, currency, checkDigit := barcode[0:3], barcode[3:4], barcode[4:5]
	factor, amount, freeField := barcode[5:9], barcode[9:19], barcode[19:44]
	if checkDigit != calculateBankCheckDigit(barcode[:4]+barcode[5:]) {
		return Slip{}, ErrInvalidCheckDigit
	}

	slip := Slip{Kind: KindBank, Barcode: barcode, BankCode: bankCode}
	for _, field := range []string{bankCode + currency + freeField[0:5], freeField[5:15], freeField[15:25]} {
		slip.DigitableLine += field + calculateModulo10(field)
	}
	slip.DigitableLine += checkDigit + factor + amount

	switch {
	case bankCode == ispbBankCode && currency == ispbCurrency:
		slip.ISPB = amount[2:]
	case currency != currencyBRL:
		return Slip{}, ErrUnsupportedCurrency
	case factor[0] == '0': // No due date; an amount above 10 digits extends into the factor.
		slip.AmountCents = parseDigits(factor + amount)
	default:
		slip.AmountCents, slip.DueDate = parseDigits(amount), resolveDueDate(int(parseDigits(factor)), today)
	}
	return slip, nil
}

// resolveDueDate returns the latest date of factor that is at most maxDaysUntilDueDate after today.
func resolveDueDate(factor int, today calendar.Date) calendar.Date {
	firstCycleDate := factorBaseDate.AddDays(factor)
	cycleCount := today.AddDays(maxDaysUntilDueDate).CountDaysSince(firstCycleDate) / factorCycleDayCount
	return firstCycleDate.AddDays(cycleCount * factorCycleDayCount)
}
