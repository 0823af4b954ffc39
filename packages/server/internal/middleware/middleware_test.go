package middleware_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/apitest"
	"porteira/server/internal/app"
)

var challengeBody = apitest.Object{"taxId": "12345678909"}

func allowOneStrictRequest(dependencies *app.Dependencies) {
	dependencies.RateLimits.StrictPerMinute = 1
}

func TestSignInAboveTheStrictRateIsToldWhenToRetry(t *testing.T) {
	client := apitest.NewServer(t, allowOneStrictRequest).NewClient()
	client.Post("/auth/passkey/challenge", challengeBody).RequireSuccess()

	response := client.Post("/auth/passkey/challenge", challengeBody)

	assert.Equal(t, http.StatusTooManyRequests, response.Status)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestForwardedAddressFromAnUntrustedPeerIsIgnored(t *testing.T) {
	client := apitest.NewServer(t, allowOneStrictRequest).NewClient()
	client.Post("/auth/passkey/challenge", challengeBody).RequireSuccess()
	request := client.BuildRequest(http.MethodPost, "/auth/passkey/challenge", challengeBody)
	request.Header.Set("X-Forwarded-For", "203.0.113.7")

	assert.Equal(t, "rate_limited", client.SendRequest(request).ErrorCode)
}

func TestErrorMessageFollowsAcceptLanguage(t *testing.T) {
	client := apitest.NewServer(t).NewClient()
	request := client.BuildRequest(http.MethodGet, "/account", nil)
	request.Header.Set("Accept-Language", "pt-PT,pt;q=0.9,en;q=0.5")

	assert.Equal(t, "Entre para continuar.", client.SendRequest(request).ErrorMessage)
}

func TestUnknownRouteHasAnErrorCode(t *testing.T) {
	assert.Equal(t, "not_found", apitest.NewServer(t).NewClient().Get("/unknown").ErrorCode)
}

func TestLogLineCarriesTheResponsesRequestID(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.NewClient().Get("/account")

	assert.Contains(t, server.Logs.String(), "requestId="+response.Header.Get("X-Request-Id")+" method=GET route=/account status=401")
}

func TestInternalErrorRevealsNoDetail(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec("DROP TABLE challenges").Error)

	response := server.NewClient().Post("/auth/passkey/challenge", challengeBody)

	assert.JSONEq(t, `{"code":"internal_error","message":"Something went wrong on our side. Try again shortly."}`, string(response.Body))
}

func TestFailedQueryLogsNoParameter(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec("ALTER TABLE challenges ADD CONSTRAINT rejects_all CHECK (false)").Error)

	server.NewClient().Post("/auth/passkey/challenge", challengeBody)

	require.Contains(t, server.Logs.String(), "rejects_all")
	assert.NotContains(t, server.Logs.String(), "12345678909")
}

func TestEscapedBackslashBeforeU0000IsOrdinaryText(t *testing.T) {
	response := apitest.NewServer(t).NewClient().Post("/auth/passkey/challenge", apitest.Object{"taxId": `\u0000`})

	assert.Equal(t, "invalid_tax_id", response.ErrorCode)
}
