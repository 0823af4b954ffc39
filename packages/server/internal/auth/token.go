package auth

import (
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"porteira/server/internal/clock"
)

const (
	tokenIssuer   = "porteira"
	tokenAudience = "customer"
	tokenLifetime = 15 * time.Minute
)

// TokenSigner issues and verifies the JWTs that name a customer session.
type TokenSigner struct {
	secret []byte
	clock  clock.Clock
	parser *jwt.Parser
}

// NewTokenSigner returns a signer for HS256 tokens.
func NewTokenSigner(secret []byte, sessionClock clock.Clock) *TokenSigner {
	return &TokenSigner{secret: secret, clock: sessionClock, parser: jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithAudience(tokenAudience),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(sessionClock.Now),
	)}
}

func (s *TokenSigner) signToken(sessionID uuid.UUID) (string, error) {
	now := s.clock.Now()
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Issuer:    tokenIssuer,
		Audience:  jwt.ClaimStrings{tokenAudience},
		Subject:   sessionID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
	}).SignedString(s.secret)
}

// parseToken also returns the session of an expired token, whose signature the parser has
// verified by then, so that the caller can report a revocation instead of the expiry.
func (s *TokenSigner) parseToken(token string) (sessionID uuid.UUID, isExpired bool, err error) {
	var claims jwt.RegisteredClaims
	_, err = s.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil })
	isExpired = errors.Is(err, jwt.ErrTokenExpired)
	if err != nil && !isExpired {
		return uuid.Nil, false, err
	}
	sessionID, err = uuid.Parse(claims.Subject)
	return sessionID, isExpired, err
}
