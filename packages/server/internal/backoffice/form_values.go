package backoffice

import (
	"errors"
	"io"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"porteira/server/internal/apierror"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
	"porteira/server/internal/money"
	"porteira/server/internal/taxid"
	"porteira/server/internal/usertext"
)

// FormValues parses submitted fields as people type them. Each getter records its field's error;
// call Err after reading them all.
type FormValues struct {
	request     *http.Request
	fieldErrors map[string]locale.Message
}

// Err returns a refusal that lists every invalid field, or nil.
func (f *FormValues) Err() error {
	if len(f.fieldErrors) == 0 {
		return nil
	}
	return apierror.NewValidationError(f.fieldErrors)
}

// RejectField records a field's error, unless it already has one.
func (f *FormValues) RejectField(name, messageID string, params ...locale.Param) {
	if _, hasError := f.fieldErrors[name]; !hasError {
		f.fieldErrors[name] = locale.NewMessage(messageID, params...)
	}
}

// GetRawText returns a field exactly as submitted.
func (f *FormValues) GetRawText(name string) string {
	return f.request.PostForm.Get(name)
}

// HasValue reports whether an optional field is filled in, or a checkbox is checked.
func (f *FormValues) HasValue(name string) bool {
	return usertext.Clean(f.GetRawText(name)) != ""
}

// GetText returns a required line of text.
func (f *FormValues) GetText(name string, maxLength int) string {
	return f.checkLength(name, usertext.CleanLine(f.getRequired(name)), maxLength)
}

// GetOptionalText returns a line of text that may be empty.
func (f *FormValues) GetOptionalText(name string, maxLength int) string {
	return f.checkLength(name, usertext.CleanLine(f.GetRawText(name)), maxLength)
}

// GetMultilineText returns required text with its line breaks.
func (f *FormValues) GetMultilineText(name string, maxLength int) string {
	return f.checkLength(name, strings.TrimSpace(strings.ReplaceAll(f.getRequired(name), "\r\n", "\n")), maxLength)
}

// GetAmountCents returns an amount from R$0.01 to the limit of one operation.
func (f *FormValues) GetAmountCents(name string) int64 {
	amountCents, err := money.ParseAmount(f.getRequired(name))
	switch {
	case errors.Is(err, money.ErrNotPositive):
		f.RejectField(name, "field.too_small", locale.NewAmountParam("limit", 1))
	case errors.Is(err, money.ErrTooLarge) || amountCents > money.MaxAmountCents:
		f.RejectField(name, "field.too_large", locale.NewAmountParam("limit", money.MaxAmountCents))
	case err != nil:
		f.RejectField(name, "field.invalid_number")
	}
	return amountCents
}

// GetDecimal returns a number of zero or more.
func (f *FormValues) GetDecimal(name string, maxDecimalCount int) decimal.Decimal {
	number, err := money.ParseDecimal(f.getRequired(name))
	switch {
	case errors.Is(err, money.ErrAmbiguousNumber):
		f.RejectField(name, "field.ambiguous_number")
	case errors.Is(err, money.ErrNotPositive):
		f.RejectField(name, "field.too_small", locale.NewIntegerParam("limit", 0))
	case err != nil:
		f.RejectField(name, "field.invalid_number")
	case !number.Equal(number.Truncate(int32(maxDecimalCount))):
		f.RejectField(name, "field.too_many_decimals", locale.NewIntegerParam("limit", maxDecimalCount))
	}
	return number
}

// GetInteger returns a whole number from minValue to maxValue.
func (f *FormValues) GetInteger(name string, minValue, maxValue int) int {
	integer := parseField(f, name, "field.invalid_integer", strconv.Atoi)
	if integer < minValue {
		f.RejectField(name, "field.too_small", locale.NewIntegerParam("limit", minValue))
	}
	if integer > maxValue {
		f.RejectField(name, "field.too_large", locale.NewIntegerParam("limit", maxValue))
	}
	return integer
}

// GetDate returns the value of a FieldTypeDate.
func (f *FormValues) GetDate(name string) calendar.Date {
	return parseField(f, name, "field.invalid", calendar.ParseDate)
}

// DateTimeLayout is the format of a FieldTypeDateTime, in Brasília time.
const DateTimeLayout = "2006-01-02T15:04"

// GetTime returns the value of a FieldTypeDateTime.
func (f *FormValues) GetTime(name string) time.Time {
	return parseField(f, name, "field.invalid", func(text string) (time.Time, error) {
		return time.ParseInLocation(DateTimeLayout, text, calendar.Location)
	}).UTC()
}

// GetTaxID returns a CPF or CNPJ in its stored form.
func (f *FormValues) GetTaxID(name string) string {
	return parseField(f, name, "error.invalid_tax_id", taxid.Parse)
}

// GetUUID returns the ID chosen in a select or held in a hidden field.
func (f *FormValues) GetUUID(name string) uuid.UUID {
	return parseField(f, name, "field.invalid", uuid.Parse)
}

// GetChoice returns one of allowedValues.
func GetChoice[Value ~string](f *FormValues, name string, allowedValues []Value) Value {
	value := Value(f.getRequired(name))
	if !slices.Contains(allowedValues, value) {
		f.RejectField(name, "field.invalid")
	}
	return value
}

// GetFile returns the content of a FieldTypeFile.
func (f *FormValues) GetFile(name string, maxMebibytes int) []byte {
	file, header, err := f.request.FormFile(name)
	if err != nil {
		f.RejectField(name, "field.file_required")
		return nil
	}
	defer file.Close()
	if header.Size > int64(maxMebibytes)<<20 {
		f.RejectField(name, "field.file_too_large", locale.NewIntegerParam("limit", maxMebibytes))
		return nil
	}
	content, err := io.ReadAll(file)
	if err != nil {
		f.RejectField(name, "field.invalid")
	}
	return content
}

func parseField[Value any](f *FormValues, name, errorMessageID string, parseText func(string) (Value, error)) Value {
	value, err := parseText(usertext.Clean(f.getRequired(name)))
	if err != nil {
		f.RejectField(name, errorMessageID)
	}
	return value
}

func (f *FormValues) getRequired(name string) string {
	if !f.HasValue(name) {
		f.RejectField(name, "field.required")
	}
	return f.GetRawText(name)
}

func (f *FormValues) checkLength(name, text string, maxLength int) string {
	if utf8.RuneCountInString(text) > maxLength {
		f.RejectField(name, "field.too_long", locale.NewIntegerParam("limit", maxLength))
	}
	return text
}
