package bill

import (
	"net/http"

	"porteira/server/internal/apierror"
	"porteira/server/internal/boleto"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
)

var refusalsByParseError = map[error]*apierror.Error{
	boleto.ErrEmpty:               apierror.Define(http.StatusUnprocessableEntity, "bill_line_empty"),
	boleto.ErrInvalidCharacter:    apierror.Define(http.StatusUnprocessableEntity, "bill_line_invalid_character"),
	boleto.ErrInvalidLength:       apierror.Define(http.StatusUnprocessableEntity, "bill_line_invalid_length"),
	boleto.ErrInvalidCheckDigit:   apierror.Define(http.StatusUnprocessableEntity, "bill_line_invalid_check_digit"),
	boleto.ErrUnsupportedCurrency: apierror.Define(http.StatusUnprocessableEntity, "bill_line_unsupported_currency"),
	boleto.ErrInvalidValueType:    apierror.Define(http.StatusUnprocessableEntity, "bill_line_invalid_value_type"),
	boleto.ErrInvalidSegment:      apierror.Define(http.StatusUnprocessableEntity, "bill_line_invalid_segment"),
}

// ParseLine is boleto.Parse, with each error as a refusal of the field digitableLine.
func ParseLine(input string, today calendar.Date) (boleto.Slip, error) {
	slip, err := boleto.Parse(input, today)
	if err != nil {
		digitCount := locale.NewIntegerParam("digitCount", len(boleto.RemoveSeparators(input)))
		return boleto.Slip{}, refusalsByParseError[err].WithParams(digitCount).WithField("digitableLine")
	}
	return slip, nil
}
