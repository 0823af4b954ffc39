package apitest

import (
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"encoding/json"
	"net/http"

	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/confirmation"
)

// Object is a JSON object.
type Object = map[string]any

// Customer is a signed-in customer and their client.
type Customer struct {
	fixture.Customer
	*Client
}

// CustomerOption changes the customer that CreateCustomer creates.
type CustomerOption func(*fixture.CustomerOptions)

// WithBalanceCents funds the account with one incoming wire.
func WithBalanceCents(balanceCents int64) CustomerOption {
	return func(options *fixture.CustomerOptions) { options.BalanceCents = balanceCents }
}

// WithStatus sets the status; the default is active.
func WithStatus(status api.CustomerStatus) CustomerOption {
	return func(options *fixture.CustomerOptions) { options.Status = status }
}

// WithTaxID sets the tax ID, in its stored form.
func WithTaxID(taxID string) CustomerOption {
	return func(options *fixture.CustomerOptions) { options.TaxID = taxID }
}

// WithKind sets the kind; the default is individual.
func WithKind(kind api.CustomerKind) CustomerOption {
	return func(options *fixture.CustomerOptions) { options.Kind = kind }
}

// WithLegalName sets the name.
func WithLegalName(legalName string) CustomerOption {
	return func(options *fixture.CustomerOptions) { options.LegalName = legalName }
}

// WithInvestorProfile sets the investor profile; the default is none.
func WithInvestorProfile(profile api.InvestorProfile) CustomerOption {
	return func(options *fixture.CustomerOptions) { options.InvestorProfile = profile }
}

// CreateCustomer creates a customer and signs them in.
func (s *Server) CreateCustomer(customerOptions ...CustomerOption) *Customer {
	s.T.Helper()
	var options fixture.CustomerOptions
	for _, applyOption := range customerOptions {
		applyOption(&options)
	}
	created, err := fixture.CreateCustomer(s.DB, options, fake.NewAuthenticator())
	require.NoError(s.T, err)
	client := s.NewClient()
	client.Token = DecodeBody[api.SessionToken](client.SignIn(created.TaxID, created.Authenticator)).Token
	return &Customer{Customer: created, Client: client}
}

// SignIn runs the sign-in ceremony and returns the verification's response.
func (c *Client) SignIn(taxID string, authenticator *fake.Authenticator) Response {
	c.T.Helper()
	challenge := DecodeBody[api.Challenge](c.Post("/auth/passkey/challenge", Object{"taxId": taxID}))
	return c.Post("/auth/passkey/verify", c.AnswerChallenge(challenge, authenticator))
}

// AnswerChallenge returns the JSON {challengeId, credential}.
func (c *Client) AnswerChallenge(challenge api.Challenge, authenticator *fake.Authenticator) []byte {
	c.T.Helper()
	credential, err := authenticator.SignAssertion(challenge.Options)
	require.NoError(c.T, err)
	answer, err := json.Marshal(Object{"challengeId": challenge.ChallengeID, "credential": credential})
	require.NoError(c.T, err)
	return answer
}

// SignRequest returns a copy of request with a new passkey confirmation.
func (c *Customer) SignRequest(request Request) Request {
	c.T.Helper()
	bodyDigest := sha256.Sum256(request.Body)
	challenge := DecodeBody[api.Challenge](c.Post("/auth/confirmations", Object{
		"method":         request.Method,
		"path":           request.Path,
		"idempotencyKey": request.Header.Get(confirmation.IdempotencyKeyHeader),
		"bodySha256":     hex.EncodeToString(bodyDigest[:]),
	}))
	request.Header = request.Header.Clone()
	request.Header.Set(confirmation.PasskeyHeader, base64.RawURLEncoding.EncodeToString(c.AnswerChallenge(challenge, c.Authenticator)))
	return request
}

// BuildConfirmedRequest returns a signed request without sending it.
func (c *Customer) BuildConfirmedRequest(method, path string, body any) Request {
	c.T.Helper()
	return c.SignRequest(c.BuildRequest(method, path, body))
}

// SendConfirmed sends a request with a passkey confirmation.
func (c *Customer) SendConfirmed(method, path string, body any) Response {
	c.T.Helper()
	return c.SendRequest(c.BuildConfirmedRequest(method, path, body))
}

// PostConfirmed sends a POST with a passkey confirmation.
func (c *Customer) PostConfirmed(path string, body any) Response {
	c.T.Helper()
	return c.SendConfirmed(http.MethodPost, path, body)
}

// BuildPixTransfer returns a signed instant transfer without sending it.
func (c *Customer) BuildPixTransfer(pixKey string, amountCents int64) Request {
	c.T.Helper()
	return c.BuildConfirmedRequest(http.MethodPost, "/transfers", Object{"type": "pix", "pixKey": pixKey, "amountCents": amountCents})
}

// SendPixTransfer sends an instant transfer to a key held here.
func (c *Customer) SendPixTransfer(pixKey string, amountCents int64) Response {
	c.T.Helper()
	return c.SendRequest(c.BuildPixTransfer(pixKey, amountCents))
}

// GetBalanceCents reads the balance through the API.
func (c *Customer) GetBalanceCents() int64 {
	c.T.Helper()
	return DecodeBody[api.Account](c.Get("/account")).BalanceCents
}

// ListTransactions returns the first page of the last 30 days, newest first.
func (c *Customer) ListTransactions() []api.Transaction {
	c.T.Helper()
	return DecodeBody[api.TransactionPage](c.Get("/transactions")).Items
}
