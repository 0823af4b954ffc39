package staff

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/apierror"
	"porteira/server/internal/auth"
	"porteira/server/internal/job"
)

// ErrInvitationInvalid refuses an unknown, used or expired invitation.
var ErrInvitationInvalid = apierror.Define(http.StatusGone, "staff_invitation_invalid")

type tokenKind struct {
	name       string
	lifetime   time.Duration
	errInvalid error
}

var (
	invitationToken = tokenKind{"invitation", 24 * time.Hour, ErrInvitationInvalid}
	sessionToken    = tokenKind{"session", 8 * time.Hour, auth.ErrUnauthenticated}
)

type staffToken struct {
	Digest    []byte `gorm:"primaryKey"`
	MemberID  uuid.UUID
	Kind      string
	ExpiresAt time.Time
}

// InviteMember creates a member and returns the one-time token with which they enrol a passkey.
func (s *Service) InviteMember(tx *gorm.DB, name, email string, role Role) (token string, err error) {
	member, err := CreateMember(tx, name, email, role)
	if err != nil {
		return "", err
	}
	return s.issueToken(tx, member.ID, invitationToken)
}

// GetInvitedMember returns the member whom an unused invitation names.
func (s *Service) GetInvitedMember(db *gorm.DB, token string) (Member, error) {
	return s.getTokenMember(db, token, invitationToken)
}

// CreateSession returns a session token for a member whom the caller has authenticated.
func (s *Service) CreateSession(db *gorm.DB, memberID uuid.UUID) (token string, err error) {
	return s.issueToken(db, memberID, sessionToken)
}

// GetSessionMember returns the active member of an unexpired session.
func (s *Service) GetSessionMember(db *gorm.DB, token string) (Member, error) {
	return s.getTokenMember(db, token, sessionToken)
}

// RevokeToken ends a session or an invitation.
func RevokeToken(db *gorm.DB, token string) error {
	if err := db.Where("digest = ?", hashToken(token)).Delete(&staffToken{}).Error; err != nil {
		return fmt.Errorf("revoke staff token: %w", err)
	}
	return nil
}

// ListJobs returns the cleanup of expired tokens.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "delete_expired_staff_tokens", Interval: time.Hour, Run: func(ctx context.Context) error {
		return s.DB.WithContext(ctx).Where("expires_at < ?", s.SessionClock.Now()).Delete(&staffToken{}).Error
	}}}
}

func (s *Service) issueToken(db *gorm.DB, memberID uuid.UUID, kind tokenKind) (string, error) {
	token := rand.Text()
	row := staffToken{Digest: hashToken(token), MemberID: memberID, Kind: kind.name, ExpiresAt: s.SessionClock.Now().Add(kind.lifetime)}
	if err := db.Create(&row).Error; err != nil {
		return "", fmt.Errorf("issue staff token kind=%s memberID=%s: %w", kind.name, memberID, err)
	}
	return token, nil
}

func (s *Service) getTokenMember(db *gorm.DB, token string, kind tokenKind) (Member, error) {
	var member Member
	err := db.Joins("JOIN staff_tokens ON staff_tokens.member_id = staff_members.id").
		Where("digest = ? AND kind = ? AND expires_at > ? AND deactivated_at IS NULL", hashToken(token), kind.name, s.SessionClock.Now()).
		Take(&member).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Member{}, kind.errInvalid
	}
	return member, err
}

func hashToken(token string) []byte {
	digest := sha256.Sum256([]byte(token))
	return digest[:]
}
