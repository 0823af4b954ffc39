package pix

import (
	"fmt"
	"strconv"
	"strings"
)

// fields holds EMV data objects by tag. Each is encoded as a 2-digit tag, a 2-digit length in
// characters, and the value.
type fields map[int]string

const (
	fieldHeaderLength = 4
	crcFieldHeader    = "6304"
	crcFieldLength    = 8
)

// decodeFields returns nil unless text is a sequence of whole fields with distinct tags.
func decodeFields(text string) fields {
	decoded := fields{}
	for remainder := []rune(text); len(remainder) > 0; {
		if len(remainder) < fieldHeaderLength {
			return nil
		}
		header, err := strconv.ParseUint(string(remainder[:fieldHeaderLength]), 10, 16)
		tag, endIndex := int(header/100), fieldHeaderLength+int(header%100)
		if _, isRepeated := decoded[tag]; err != nil || isRepeated || endIndex > len(remainder) {
			return nil
		}
		decoded[tag], remainder = string(remainder[fieldHeaderLength:endIndex]), remainder[endIndex:]
	}
	return decoded
}

// encodeField takes an ASCII value, and omits the field when it is empty.
func encodeField(tag int, value string) string {
	if value == "" {
		return ""
	}
	return fmt.Sprintf("%02d%02d%s", tag, len(value), value)
}

func appendCRC(payload string) string {
	payload += crcFieldHeader
	return fmt.Sprintf("%s%04X", payload, calculateCRC(payload))
}

func hasValidCRC(text string) bool {
	return len(text) >= crcFieldLength && strings.EqualFold(text, appendCRC(text[:len(text)-crcFieldLength]))
}

// calculateCRC is CRC-16/CCITT-FALSE over the UTF-8 bytes of text.
func calculateCRC(text string) uint16 {
	const polynomial = 0x1021
	crc := uint16(0xFFFF)
	for _, octet := range []byte(text) {
		crc ^= uint16(octet) << 8
		for range 8 {
			if crc&0x8000 == 0 {
				crc <<= 1
			} else {
				crc = crc<<1 ^ polynomial
			}
		}
	}
	return crc
}
