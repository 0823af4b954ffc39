// Package csvexport writes CSV that Brazilian Excel opens correctly: UTF-8 with a byte order mark,
// semicolons, decimal commas and CRLF.
package csvexport

import (
	"encoding/csv"
	"io"
	"strings"

	"golang.org/x/text/encoding/unicode"

	"porteira/server/internal/money"
)

// ContentType is the media type of an export.
const ContentType = "text/csv; charset=utf-8"

// NewWriter returns a writer that the caller must flush.
func NewWriter(output io.Writer) *csv.Writer {
	writer := csv.NewWriter(unicode.UTF8BOM.NewEncoder().Writer(output))
	writer.Comma, writer.UseCRLF = ';', true
	return writer
}

// EscapeText keeps a person's text from being read as a formula.
func EscapeText(text string) string {
	if trimmed := strings.TrimSpace(text); trimmed != "" && strings.ContainsAny(trimmed[:1], "=+-@") {
		return "'" + text
	}
	return text
}

// FormatCents writes an amount as a number, such as -1170,00.
func FormatCents(amountCents int64) string {
	return strings.Replace(money.ConvertToReais(amountCents).StringFixed(2), ".", ",", 1)
}
