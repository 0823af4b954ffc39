package app_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/app"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":       "postgres:///porteira",
		"PUBLIC_URL":         "https://app.porteira.example/",
		"SESSION_SECRET":     strings.Repeat("s", 32),
		"DOCUMENT_SECRET":    strings.Repeat("d", 32),
		"DOCUMENT_DIRECTORY": "documents",
	}
}

func TestPasskeyDomainIsTheHostOfThePublicURL(t *testing.T) {
	config, err := app.ParseConfig(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "app.porteira.example", config.GetDomain().RelyingPartyID)
}

func TestInvalidConfigurationNamesTheVariable(t *testing.T) {
	testCases := []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"SESSION_SECRET", ""},
		{"SESSION_SECRET", "short"},
		{"DOCUMENT_SECRET", "short"},
		{"PUBLIC_URL", "http://app.porteira.example"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			environment := buildEnvironment()
			environment[testCase.name] = testCase.value

			_, err := app.ParseConfig(environment)

			assert.ErrorContains(t, err, testCase.name)
		})
	}
}
