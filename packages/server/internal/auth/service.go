// Package auth verifies passkeys and manages customer sessions.
package auth

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/apierror"
	"porteira/server/internal/job"
)

// Errors of sign-in and authentication.
var (
	ErrSignInFailed    = apierror.Define(http.StatusUnauthorized, "sign_in_failed")
	ErrUnauthenticated = apierror.Define(http.StatusUnauthorized, "unauthenticated")
	ErrSessionExpired  = apierror.Define(http.StatusUnauthorized, "session_expired")
	ErrSessionRevoked  = apierror.Define(http.StatusUnauthorized, "session_revoked")
)

// Service manages customers' passkeys and sessions. Its clock is separate from the business clock.
type Service struct {
	*RelyingParty
	db     *gorm.DB
	tokens *TokenSigner
	logger *slog.Logger
}

// NewService returns a Service that signs session tokens with sessionSecret.
func NewService(db *gorm.DB, relyingParty *RelyingParty, sessionSecret []byte, logger *slog.Logger) *Service {
	return &Service{
		RelyingParty: relyingParty,
		db:           db,
		tokens:       NewTokenSigner(sessionSecret, relyingParty.clock),
		logger:       logger,
	}
}

// ListJobs returns the cleanup of expired rows.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "delete_expired_auth_rows", Interval: time.Hour, Run: s.deleteExpiredRows}}
}

// An expired session is kept for a year, so that a phone that reconnects late still learns
// whether it was revoked.
const (
	challengeRetention = time.Hour
	sessionRetention   = 366 * 24 * time.Hour
)

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if err := db.Where("expires_at < ?", now.Add(-challengeRetention)).Delete(&Challenge{}).Error; err != nil {
		return fmt.Errorf("delete expired challenges: %w", err)
	}
	if err := db.Where("expires_at < ?", now.Add(-sessionRetention)).Delete(&Session{}).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}
