package apitest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/confirmation"
)

// Request is an HTTP request that a test can alter or send again.
type Request struct {
	Method string
	Path   string
	Header http.Header
	Body   []byte
}

// Client sends requests, with Token as the bearer token if it is set.
type Client struct {
	T       testing.TB
	Handler http.Handler
	Token   string
}

// NewClient returns a signed-out client.
func (s *Server) NewClient() *Client {
	return &Client{T: s.T, Handler: s.Handler}
}

// BuildRequest encodes body as JSON; a []byte is sent as is, and nil is no body. A write gets a
// new idempotency key.
func (c *Client) BuildRequest(method, path string, body any) Request {
	c.T.Helper()
	request := Request{Method: method, Path: path, Header: http.Header{}}
	if method != http.MethodGet {
		request.Header.Set(confirmation.IdempotencyKeyHeader, uuid.NewString())
	}
	if body == nil {
		return request
	}
	request.Header.Set("Content-Type", "application/json")
	if rawBody, isRaw := body.([]byte); isRaw {
		request.Body = rawBody
		return request
	}
	var err error
	request.Body, err = json.Marshal(body)
	require.NoError(c.T, err)
	return request
}

// SendRequest sends request and validates the response against openapi.yaml.
func (c *Client) SendRequest(request Request) Response {
	c.T.Helper()
	httpRequest := httptest.NewRequestWithContext(c.T.Context(), request.Method, request.Path, bytes.NewReader(request.Body))
	httpRequest.Header = request.Header.Clone()
	if c.Token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+c.Token)
	}
	recorder := httptest.NewRecorder()
	c.Handler.ServeHTTP(recorder, httpRequest)
	return newResponse(c.T, httpRequest, recorder)
}

// Get sends a GET.
func (c *Client) Get(path string) Response {
	c.T.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST with no passkey confirmation.
func (c *Client) Post(path string, body any) Response {
	c.T.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// SendJSON builds and sends a request with no passkey confirmation.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.T.Helper()
	return c.SendRequest(c.BuildRequest(method, path, body))
}
