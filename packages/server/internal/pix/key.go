// Package pix parses Pix keys, and reads and writes BR Codes.
package pix

import (
	"errors"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"porteira/server/internal/phone"
	"porteira/server/internal/taxid"
	"porteira/server/internal/usertext"
)

// KeyType is the kind of a Pix key.
type KeyType string

// The four kinds of key.
const (
	KeyTypeTaxID  KeyType = "taxId"
	KeyTypePhone  KeyType = "phone"
	KeyTypeEmail  KeyType = "email"
	KeyTypeRandom KeyType = "random"
)

// Key is a Pix key in its stored form.
type Key struct {
	Type  KeyType
	Value string
}

// Errors of ParseKey.
var (
	ErrEmptyKey     = errors.New("pix key is empty")
	ErrInvalidKey   = errors.New("pix key matches no key type")
	ErrAmbiguousKey = errors.New("pix key is valid as both a CPF and a phone number")
)

const (
	maxEmailLength = 77
	domainLabel    = `[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?`
)

var (
	emailPattern     = regexp.MustCompile("^[a-z0-9.!#$'*+/=?^_`{|}~-]+@" + domainLabel + `(?:\.` + domainLabel + `)+$`)
	randomKeyPattern = regexp.MustCompile(`^(?:[0-9a-f]{32}|[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$`)
	phoneMaskPattern = regexp.MustCompile(`^\+|[()]|[0-9]{4}[- ][0-9]{4}$`)
	cpfMaskPattern   = regexp.MustCompile(`[-/. ][0-9]{2}$|^[0-9]{3}\.[0-9]{3}\.`)
)

// ParseKey reads a key as typed or pasted. Eleven digits can be both a CPF and a mobile number;
// their punctuation decides, and with none the result is ErrAmbiguousKey.
func ParseKey(input string) (Key, error) {
	text := strings.ToLower(usertext.CleanCode(input))
	switch {
	case text == "":
		return Key{}, ErrEmptyKey
	case len(text) <= maxEmailLength && emailPattern.MatchString(text):
		return Key{KeyTypeEmail, text}, nil
	case randomKeyPattern.MatchString(text):
		return Key{KeyTypeRandom, uuid.MustParse(text).String()}, nil
	}

	taxID, taxIDErr := taxid.Parse(text)
	phoneNumber, phoneErr := phone.Parse(text)
	isTaxID := taxIDErr == nil && !phoneMaskPattern.MatchString(text)
	isPhone := phoneErr == nil && !cpfMaskPattern.MatchString(text)
	switch {
	case isTaxID && isPhone:
		return Key{}, ErrAmbiguousKey
	case isTaxID:
		return Key{KeyTypeTaxID, taxID}, nil
	case isPhone:
		return Key{KeyTypePhone, phoneNumber}, nil
	default:
		return Key{}, ErrInvalidKey
	}
}

// ParseStoredKey is ParseKey for text in the stored form, where a phone number starts with +55 and
// eleven digits are therefore a CPF.
func ParseStoredKey(input string) (Key, error) {
	key, err := ParseKey(input)
	if errors.Is(err, ErrAmbiguousKey) {
		cpf, err := taxid.Parse(input)
		return Key{KeyTypeTaxID, cpf}, err
	}
	return key, err
}
