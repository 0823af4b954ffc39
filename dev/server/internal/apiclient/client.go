// Package apiclient calls a running server as the app does.
package apiclient

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/confirmation"
)

// The transport has no proxy, so requests go only to BaseURL.
var httpClient = &http.Client{Timeout: 2 * time.Minute, Transport: &http.Transport{MaxIdleConnsPerHost: 64}}

// Object is a JSON object.
type Object = map[string]any

// Client is signed in when Token is set.
type Client struct {
	BaseURL       string
	Token         string
	Authenticator *fake.Authenticator
}

// StatusError is a response with a status of 400 or more.
type StatusError struct {
	Path   string
	Status int
	Body   []byte
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("request path=%s failed: status=%d body=%.300s", e.Path, e.Status, e.Body)
}

// SendRequest returns the response body.
func (c Client) SendRequest(ctx context.Context, method, path string, header http.Header, body []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Accept-Language", "pt-BR")
	request.Header.Set("Authorization", "Bearer "+c.Token)
	maps.Copy(request.Header, header)
	response, err := httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	if err == nil && response.StatusCode >= http.StatusBadRequest {
		return nil, &StatusError{Path: path, Status: response.StatusCode, Body: responseBody}
	}
	return responseBody, err
}

// GetJSON decodes the response to a GET.
func GetJSON[Result any](ctx context.Context, client Client, path string) (Result, error) {
	return DecodeJSON[Result](client.SendRequest(ctx, http.MethodGet, path, nil, nil))
}

// PostJSON decodes the response to a POST that needs no idempotency key.
func PostJSON[Result any](ctx context.Context, client Client, path string, body any) (result Result, err error) {
	bodyJSON, err := json.Marshal(body)
	if err != nil {
		return result, err
	}
	return DecodeJSON[Result](client.SendRequest(ctx, http.MethodPost, path, nil, bodyJSON))
}

// DecodeJSON decodes the results of a function that returns a response body.
func DecodeJSON[Result any](responseBody []byte, requestErr error) (result Result, err error) {
	if requestErr != nil {
		return result, requestErr
	}
	err = json.Unmarshal(responseBody, &result)
	return result, err
}

// SignIn returns a signed-in copy of the client.
func (c Client) SignIn(ctx context.Context, taxID string, authenticator *fake.Authenticator) (Client, error) {
	c.Authenticator = authenticator
	answer, err := c.answerChallenge(ctx, "/auth/passkey/challenge", Object{"taxId": taxID})
	if err != nil {
		return Client{}, err
	}
	session, err := PostJSON[api.SessionToken](ctx, c, "/auth/passkey/verify", answer)
	c.Token = session.Token
	return c, err
}

// PostConfirmed makes both requests of a confirmed write. A nil body sends none.
func (c Client) PostConfirmed(ctx context.Context, path string, idempotencyKey uuid.UUID, body any) (responseBody []byte, err error) {
	var bodyJSON []byte
	if body != nil {
		if bodyJSON, err = json.Marshal(body); err != nil {
			return nil, err
		}
	}
	bodyDigest := sha256.Sum256(bodyJSON)
	answer, err := c.answerChallenge(ctx, "/auth/confirmations", api.CreateConfirmationJSONRequestBody{
		Method: http.MethodPost, Path: path, IdempotencyKey: idempotencyKey, BodySha256: hex.EncodeToString(bodyDigest[:]),
	})
	if err != nil {
		return nil, err
	}
	return c.SendRequest(ctx, http.MethodPost, path, http.Header{
		confirmation.IdempotencyKeyHeader: {idempotencyKey.String()},
		confirmation.PasskeyHeader:        {base64.RawURLEncoding.EncodeToString(answer)},
	}, bodyJSON)
}

func (c Client) answerChallenge(ctx context.Context, path string, body any) (json.RawMessage, error) {
	challenge, err := PostJSON[api.Challenge](ctx, c, path, body)
	if err != nil {
		return nil, err
	}
	credential, err := c.Authenticator.SignAssertion(challenge.Options)
	if err != nil {
		return nil, err
	}
	return json.Marshal(api.VerifySignInJSONRequestBody{ChallengeID: challenge.ChallengeID, Credential: credential})
}
