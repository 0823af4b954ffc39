package pix

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type vector[Expected any] struct {
	Description string
	Input       string
	Expected    Expected
}

func loadVectors[Expected any](t testing.TB, path string) []vector[Expected] {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var vectors []vector[Expected]
	require.NoError(t, json.Unmarshal(content, &vectors))
	return vectors
}

func TestParseKeyMatchesTheVectors(t *testing.T) {
	type expectedKey struct {
		Key
		Error string
	}
	errorsByName := map[string]error{"empty": ErrEmptyKey, "invalid_key": ErrInvalidKey, "ambiguous_key": ErrAmbiguousKey}
	for _, vector := range loadVectors[expectedKey](t, "testdata/pix_key.json") {
		t.Run(vector.Description, func(t *testing.T) {
			actual, err := ParseKey(vector.Input)

			assert.Equal(t, errorsByName[vector.Expected.Error], err)
			assert.Equal(t, vector.Expected.Key, actual)
		})
	}
}

func TestParseStoredKeyReadsAmbiguousDigitsAsACPF(t *testing.T) {
	actual, err := ParseStoredKey(" 65999900026\n")

	require.NoError(t, err)
	assert.Equal(t, Key{KeyTypeTaxID, "65999900026"}, actual)
}
