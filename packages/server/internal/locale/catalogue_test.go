package locale

import (
	"encoding/json"
	"io/fs"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var paramPattern = regexp.MustCompile(`\{\{\.\w+\}\}`)

// readParamsByMessageID fails the test if two files define one ID.
func readParamsByMessageID(t *testing.T, language Language) map[string][]string {
	paths, err := fs.Glob(messageFiles, "messages/*."+string(language)+".json")
	require.NoError(t, err)
	paramsByID := map[string][]string{}
	for _, path := range paths {
		content, err := messageFiles.ReadFile(path)
		require.NoError(t, err)
		var templates map[string]string
		require.NoError(t, json.Unmarshal(content, &templates))
		for id, template := range templates {
			_, isDuplicate := paramsByID[id]
			require.False(t, isDuplicate, "message id=%s is defined again in path=%s", id, path)
			paramsByID[id] = slices.Compact(slices.Sorted(slices.Values(paramPattern.FindAllString(template, -1))))
		}
	}
	return paramsByID
}

func TestBothLanguagesHaveTheSameMessagesAndParameters(t *testing.T) {
	assert.Equal(t, readParamsByMessageID(t, English), readParamsByMessageID(t, Portuguese))
}

func TestFormatCentsFollowsTheLanguage(t *testing.T) {
	assert.Equal(t, "-R$1,234,567.05", English.FormatCents(-1_234_567_05))
	assert.Equal(t, "R$\u00a01.170,00", Portuguese.FormatCents(1_170_00))
}
