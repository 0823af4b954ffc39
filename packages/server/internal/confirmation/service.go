// Package confirmation executes a write at most once per idempotency key and, for money moves
// and security changes, only with a passkey assertion bound to that exact request.
package confirmation

import (
	"bytes"
	"context"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/auth"
	"porteira/server/internal/clock"
)

// Errors of confirmed requests. Neither is stored as the key's result.
var (
	ErrConfirmationFailed = apierror.Define(http.StatusForbidden, "confirmation_failed")
	ErrKeyReused          = apierror.Define(http.StatusConflict, "idempotency_key_reused")
)

const purposeConfirmation auth.Purpose = "confirmation"

// Service creates and verifies confirmations.
type Service struct {
	db           *gorm.DB
	auth         *auth.Service
	sessionClock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, authService *auth.Service, sessionClock clock.Clock) *Service {
	return &Service{db: db, auth: authService, sessionClock: sessionClock}
}

// CreateChallenge binds a random challenge to the customer and to one request.
func (s *Service) CreateChallenge(ctx context.Context, principal auth.Principal, request api.CreateConfirmationJSONRequestBody) (api.Challenge, error) {
	return s.auth.BeginAssertion(s.db.WithContext(ctx), auth.Binding{
		Purpose:        purposeConfirmation,
		Subject:        principal.CustomerID.String(),
		IdempotencyKey: &request.IdempotencyKey,
		RequestDigest:  hashRequest(request.Method, request.Path, request.BodySha256),
	}, principal.CredentialID)
}

// verifyConfirmation consumes the request's challenge and checks the assertion and every bound field.
func (s *Service) verifyConfirmation(tx *gorm.DB, principal auth.Principal, request capturedRequest) error {
	challengeID, assertion, err := parsePasskeyHeader(request.passkeyHeader)
	if err != nil {
		return ErrConfirmationFailed
	}
	challenge, err := s.auth.ConsumeChallenge(tx, challengeID, purposeConfirmation)
	if err != nil {
		return auth.ReplaceCeremonyError(err, ErrConfirmationFailed)
	}
	isBoundToRequest := challenge.Subject == principal.CustomerID.String() &&
		*challenge.IdempotencyKey == request.idempotencyKey &&
		bytes.Equal(challenge.RequestDigest, request.digest)
	if !isBoundToRequest {
		return ErrConfirmationFailed
	}
	return auth.ReplaceCeremonyError(s.auth.VerifyOwnPasskey(tx, principal, challenge, assertion), ErrConfirmationFailed)
}

func parsePasskeyHeader(header string) (uuid.UUID, *auth.Assertion, error) {
	headerJSON, err := base64.RawURLEncoding.DecodeString(header)
	if err != nil {
		return uuid.Nil, nil, fmt.Errorf("decode %s: %w", PasskeyHeader, err)
	}
	var content struct {
		ChallengeID uuid.UUID       `json:"challengeId"`
		Credential  json.RawMessage `json:"credential"`
	}
	if err := json.Unmarshal(headerJSON, &content); err != nil {
		return uuid.Nil, nil, fmt.Errorf("parse %s: %w", PasskeyHeader, err)
	}
	assertion, err := auth.ParseAssertion(content.Credential)
	return content.ChallengeID, assertion, err
}
