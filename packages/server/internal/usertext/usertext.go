// Package usertext normalizes text that people type or paste.
package usertext

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Clean removes invisible formatting characters, maps each Unicode space or control character to
// a space, and trims.
func Clean(text string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		switch {
		case unicode.In(character, unicode.Cf, unicode.Variation_Selector):
			return -1
		case unicode.IsSpace(character), unicode.IsControl(character):
			return ' '
		default:
			return character
		}
	}, text))
}

// CleanCode is Clean for identifiers and numbers: it also maps each Unicode dash to a hyphen.
func CleanCode(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Dash, character) {
			return '-'
		}
		return character
	}, Clean(text))
}

// CleanLine is Clean for names and descriptions: it also collapses spaces and composes accents.
func CleanLine(text string) string {
	return norm.NFC.String(strings.Join(strings.Fields(Clean(text)), " "))
}

// RemoveCharacters returns text without any of the characters in characters.
func RemoveCharacters(text, characters string) string {
	return strings.Map(func(character rune) rune {
		if strings.ContainsRune(characters, character) {
			return -1
		}
		return character
	}, text)
}

// FoldText returns text in lower case with no accents, for matching. Its SQL twin is fold_text.
func FoldText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFD.String(CleanLine(text)))
}
