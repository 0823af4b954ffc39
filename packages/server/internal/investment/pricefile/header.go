package pricefile

import (
	"regexp"
	"slices"

	"porteira/server/internal/usertext"
)

// maxHeaderRowNumber bounds the search in a large file that has no header.
const maxHeaderRowNumber = 50

type column int

const (
	codeColumn column = iota
	dateColumn
	timeColumn
	priceColumn
)

var (
	delimiters = []rune{';', ',', '\t', '|'}

	// A dot stands for an accented letter, which is U+FFFD in a file saved as Windows-1252. Codes,
	// dates and prices are ASCII, so such a file loses nothing else.
	columnNamePatterns = map[column]*regexp.Regexp{
		codeColumn:  regexp.MustCompile(`^(c.digo|c.digodoproduto|code|productcode|ticker)$`),
		dateColumn:  regexp.MustCompile(`^(data|datae?hora|date|datetime|pricedat)$`),
		timeColumn:  regexp.MustCompile(`^(hora|hor.rio|time)$`),
		priceColumn: regexp.MustCompile(`^(pre.o|pre.ounit.rio|cota.{1,2}o|valordacota|price|unitprice)$`),
	}

	// A unit in parentheses, as in "Preço (R$)", and word separators are not part of a column's name.
	nameNoisePattern = regexp.MustCompile(`\(.*\)|[ _/:*-]`)
)

type header struct {
	rowNumber int
	delimiter rune
	names     []string
	indexes   map[column]int
	// duplicateName is a second name for one column, if the row has one.
	duplicateName string
}

// findHeader returns the first row that names the required columns under one of the delimiters.
func findHeader(lines []string) (header, error) {
	for index, line := range lines[:min(len(lines), maxHeaderRowNumber)] {
		for _, delimiter := range delimiters {
			names, err := newReader(line, delimiter).Read()
			candidate := newHeader(index+1, delimiter, names)
			if err != nil || !candidate.hasColumn(codeColumn) || !candidate.hasColumn(dateColumn) || !candidate.hasColumn(priceColumn) {
				continue
			}
			if candidate.duplicateName != "" {
				return header{}, &RowError{RowNumber: candidate.rowNumber, Cause: CauseDuplicateColumn, Value: candidate.duplicateName}
			}
			return candidate, nil
		}
	}
	return header{}, ErrNoHeader
}

func newHeader(rowNumber int, delimiter rune, names []string) header {
	result := header{rowNumber: rowNumber, delimiter: delimiter, names: names, indexes: map[column]int{}}
	for index, name := range names {
		foldedName := nameNoisePattern.ReplaceAllString(usertext.FoldText(name), "")
		for namedColumn, pattern := range columnNamePatterns {
			if !pattern.MatchString(foldedName) {
				continue
			}
			if result.hasColumn(namedColumn) {
				result.duplicateName = name
			}
			result.indexes[namedColumn] = index
		}
	}
	return result
}

func (h header) hasColumn(namedColumn column) bool {
	_, isPresent := h.indexes[namedColumn]
	return isPresent
}

// getCell returns the empty string for a column that the header or the row lacks.
func (h header) getCell(cells []string, namedColumn column) string {
	if index := h.indexes[namedColumn]; h.hasColumn(namedColumn) && index < len(cells) {
		return usertext.CleanCode(cells[index])
	}
	return ""
}

// hasExtraCells detects an unquoted decimal comma in a comma-delimited file, which would otherwise
// turn 37,40 into 37, and any other value that overflows the header.
func (h header) hasExtraCells(cells []string) bool {
	if len(cells) > len(h.names) {
		return h.delimiter == ',' || slices.ContainsFunc(cells[len(h.names):], hasText)
	}
	nextIndex := h.indexes[priceColumn] + 1
	return nextIndex < len(cells) && hasText(cells[nextIndex]) && !hasText(h.names[nextIndex])
}
