package boleto

const (
	collectionProductCode = '8'
	blockLength           = 11
)

// valueTypes says whether the value field holds cents or a reference quantity, and which algorithm
// gives every check digit.
var valueTypes = map[int]struct {
	holdsCents          bool
	calculateCheckDigit func(digits string) string
}{
	6: {true, calculateModulo10},
	7: {false, calculateModulo10},
	8: {true, calculateModulo11},
	9: {false, calculateModulo11},
}

func parseCollectionLine(line string) (Slip, error) {
	slip, err := parseCollectionBarcode(line[0:11] + line[12:23] + line[24:35] + line[36:47])
	if err == nil && slip.DigitableLine != line {
		return Slip{}, ErrInvalidCheckDigit
	}
	return slip, err
}

func parseCollectionBarcode(barcode string) (Slip, error) {
	slip := Slip{Kind: KindCollection, Barcode: barcode, Segment: int(barcode[1] - '0'), ValueType: int(barcode[2] - '0')}
	checkDigit, value := barcode[3:4], barcode[4:15]
	valueType, isDefined := valueTypes[slip.ValueType]
	switch {
	case !isDefined:
		return Slip{}, ErrInvalidValueType
	case slip.Segment == 0 || slip.Segment == 8:
		return Slip{}, ErrInvalidSegment
	case checkDigit != valueType.calculateCheckDigit(barcode[:3]+barcode[4:]):
		return Slip{}, ErrInvalidCheckDigit
	}

	for offset := 0; offset < barcodeLength; offset += blockLength {
		block := barcode[offset : offset+blockLength]
		slip.DigitableLine += block + valueType.calculateCheckDigit(block)
	}
	if valueType.holdsCents {
		slip.AmountCents = parseDigits(value)
	}
	return slip, nil
}
