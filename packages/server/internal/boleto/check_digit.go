package boleto

import (
	"strconv"

	"porteira/server/internal/taxid"
)

// calculateModulo10 is the Luhn algorithm.
func calculateModulo10(digits string) string {
	sum := 0
	for distanceFromEnd := range len(digits) {
		product := int(digits[len(digits)-1-distanceFromEnd]-'0') * (2 - distanceFromEnd%2)
		sum += product/10 + product%10
	}
	return strconv.Itoa((10 - sum%10) % 10)
}

// calculateModulo11 is the CNPJ algorithm: weights 2 to 9, and 0 for a remainder of 0 or 1.
func calculateModulo11(digits string) string {
	return taxid.CalculateCheckDigit(digits, 9)
}

// calculateBankCheckDigit returns a bank slip's general check digit, which is never 0.
func calculateBankCheckDigit(digits string) string {
	if checkDigit := calculateModulo11(digits); checkDigit != "0" {
		return checkDigit
	}
	return "1"
}
