package intent_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/support/intent"
)

func TestClassifyTextReturnsTheIntentOfEachPhrasing(t *testing.T) {
	content, err := os.ReadFile("testdata/phrasings.json")
	require.NoError(t, err)
	var phrasingsByIntent map[intent.Intent][]string
	require.NoError(t, json.Unmarshal(content, &phrasingsByIntent))

	for expected, phrasings := range phrasingsByIntent {
		for _, phrasing := range phrasings {
			assert.Equal(t, expected, intent.ClassifyText(phrasing), "phrasing=%q", phrasing)
		}
	}
}
