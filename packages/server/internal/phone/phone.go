// Package phone parses and formats Brazilian mobile numbers.
package phone

import (
	"errors"
	"regexp"

	"porteira/server/internal/usertext"
)

// ErrInvalid means that the input is not a Brazilian mobile number.
var ErrInvalid = errors.New("phone is not a Brazilian mobile number")

const areaCodes = `1[1-9]|2[12478]|3[1-578]|4[1-9]|5[13-5]|6[1-9]|7[13-579]|8[1-9]|9[1-9]`

// 55 is also an area code, so the pattern tells the country code from it by length.
var mobilePattern = regexp.MustCompile(`^(?:\+?55)?0?((?:` + areaCodes + `)9[0-9]{8})$`)

// Parse returns the stored form of a number as typed: +55, the area code and nine digits.
func Parse(input string) (string, error) {
	match := mobilePattern.FindStringSubmatch(usertext.RemoveCharacters(usertext.CleanCode(input), " ().-"))
	if match == nil {
		return "", ErrInvalid
	}
	return "+55" + match[1], nil
}

// Format writes a stored number as (66) 99900-0142.
func Format(number string) string {
	return "(" + number[3:5] + ") " + number[5:10] + "-" + number[10:]
}
