// Package pricefile parses a CSV file of product prices, as spreadsheets save it.
package pricefile

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"github.com/shopspring/decimal"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"porteira/server/internal/money"
	"porteira/server/internal/usertext"
)

// Errors of a file as a whole.
var (
	ErrNoHeader       = errors.New("no row names the code, date and price columns")
	ErrAmbiguousDates = errors.New("the dates are valid both day first and month first")
	ErrNoRows         = errors.New("no price row follows the header")
)

// Cause is why a row is invalid.
type Cause string

// The causes that parsing finds.
const (
	CauseDuplicateColumn Cause = "duplicate_column"
	CauseInvalidQuotes   Cause = "invalid_quotes"
	CauseExtraCells      Cause = "extra_cells"
	CauseMissingValue    Cause = "missing_value"
	CauseInvalidDate     Cause = "invalid_date"
	CauseInvalidPrice    Cause = "invalid_price"
	CauseAmbiguousPrice  Cause = "ambiguous_price"
)

// RowError names an invalid row and the text that makes it so.
type RowError struct {
	RowNumber int
	Cause     Cause
	Value     string
}

func (e *RowError) Error() string {
	return fmt.Sprintf("invalid price row: rowNumber=%d cause=%s", e.RowNumber, e.Cause)
}

// Row is one price.
type Row struct {
	// Number is the row's line in the file, from 1.
	Number int `json:"number"`
	// Code is in upper case.
	Code      string          `json:"code"`
	PricedAt  time.Time       `json:"pricedAt"`
	UnitPrice decimal.Decimal `json:"unitPrice"`
}

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// Parse returns every price in content, or an error of the whole file, or the first *RowError. It skips
// empty rows and anything above the header.
func Parse(content []byte, dateOrder DateOrder) ([]Row, error) {
	text, _, err := transform.String(unicode.BOMOverride(unicode.UTF8.NewDecoder()), string(content))
	if err != nil {
		return nil, fmt.Errorf("decode price file byteCount=%d: %w", len(content), err)
	}
	lines := strings.Split(lineEndingReplacer.Replace(text), "\n")
	fileHeader, err := findHeader(lines)
	if err != nil {
		return nil, err
	}
	if dateOrder == UnknownOrder {
		if dateOrder, err = inferDateOrder(fileHeader, lines); err != nil {
			return nil, err
		}
	}
	rows, err := parseRows(fileHeader, lines, dateOrder)
	if err == nil && len(rows) == 0 {
		return nil, ErrNoRows
	}
	return rows, err
}

func newReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord = delimiter, -1
	reader.TrimLeadingSpace = delimiter != '\t' // Trimming a tab would drop an empty cell.
	return reader
}

// inferDateOrder reads a file with semicolons day first, as Brazilian spreadsheets write it. Any
// other file must be valid in only one order, or mean the same in both.
func inferDateOrder(fileHeader header, lines []string) (DateOrder, error) {
	if fileHeader.delimiter == ';' {
		return DayFirst, nil
	}
	dayFirstRows, dayFirstErr := parseRows(fileHeader, lines, DayFirst)
	monthFirstRows, monthFirstErr := parseRows(fileHeader, lines, MonthFirst)
	isDayFirstValid, isMonthFirstValid := dayFirstErr == nil, monthFirstErr == nil
	hasSameTime := func(first, second Row) bool { return first.PricedAt.Equal(second.PricedAt) }
	switch {
	case !isMonthFirstValid || slices.EqualFunc(dayFirstRows, monthFirstRows, hasSameTime):
		return DayFirst, nil
	case !isDayFirstValid:
		return MonthFirst, nil
	default:
		return UnknownOrder, ErrAmbiguousDates
	}
}

func parseRows(fileHeader header, lines []string, dateOrder DateOrder) ([]Row, error) {
	reader := newReader(strings.Join(lines[fileHeader.rowNumber:], "\n"), fileHeader.delimiter)
	var rows []Row
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if parseErr, ok := errors.AsType[*csv.ParseError](err); ok {
			rowNumber := fileHeader.rowNumber + parseErr.StartLine
			return nil, &RowError{RowNumber: rowNumber, Cause: CauseInvalidQuotes, Value: lines[rowNumber-1]}
		}
		if !slices.ContainsFunc(cells, hasText) {
			continue
		}
		lineNumber, _ := reader.FieldPos(0)
		row, err := parseRow(fileHeader, cells, fileHeader.rowNumber+lineNumber, dateOrder)
		if err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
}

func hasText(cell string) bool {
	return usertext.Clean(cell) != ""
}

func parseRow(fileHeader header, cells []string, rowNumber int, dateOrder DateOrder) (Row, error) {
	rejectRow := func(cause Cause, value string) (Row, error) {
		return Row{}, &RowError{RowNumber: rowNumber, Cause: cause, Value: value}
	}
	rowText := strings.Join(cells, string(fileHeader.delimiter))
	if fileHeader.hasExtraCells(cells) {
		return rejectRow(CauseExtraCells, rowText)
	}
	code, dateText, priceText := fileHeader.getCell(cells, codeColumn), fileHeader.getCell(cells, dateColumn), fileHeader.getCell(cells, priceColumn)
	if code == "" || dateText == "" || priceText == "" {
		return rejectRow(CauseMissingValue, rowText)
	}
	marketTimeText := usertext.CleanLine(dateText + " " + fileHeader.getCell(cells, timeColumn))
	pricedAt, isValid := parseMarketTime(marketTimeText, dateOrder)
	if !isValid {
		return rejectRow(CauseInvalidDate, marketTimeText)
	}
	unitPrice, err := money.ParseDecimal(priceText)
	if errors.Is(err, money.ErrAmbiguousNumber) {
		return rejectRow(CauseAmbiguousPrice, priceText)
	}
	// ParseDecimal also reads percentages, and a cell formatted as one shows 100 times its value.
	if err != nil || strings.HasSuffix(priceText, "%") {
		return rejectRow(CauseInvalidPrice, priceText)
	}
	return Row{Number: rowNumber, Code: strings.ToUpper(code), PricedAt: pricedAt, UnitPrice: unitPrice}, nil
}
