package auth

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ListActivePasskeys returns a customer's unrevoked passkeys, oldest first.
func ListActivePasskeys(db *gorm.DB, customerID uuid.UUID) ([]Passkey, error) {
	var passkeys []Passkey
	if err := db.Where("customer_id = ? AND revoked_at IS NULL", customerID).Order("id").Find(&passkeys).Error; err != nil {
		return nil, fmt.Errorf("list passkeys customerID=%s: %w", customerID, err)
	}
	return passkeys, nil
}

// ActiveSession is a session that can still authenticate a request.
type ActiveSession struct {
	Session
	PasskeyName string
}

// ListActiveSessions returns a customer's active sessions, most recently used first.
func (s *Service) ListActiveSessions(db *gorm.DB, customerID uuid.UUID) ([]ActiveSession, error) {
	var sessions []ActiveSession
	err := db.Raw(`
		SELECT sessions.*, passkeys.name AS passkey_name
		FROM sessions JOIN passkeys ON passkeys.id = sessions.passkey_id
		WHERE sessions.customer_id = ? AND sessions.expires_at > ?
			AND sessions.revoked_at IS NULL AND passkeys.revoked_at IS NULL
		ORDER BY sessions.renewed_at DESC, sessions.id DESC`, customerID, s.clock.Now()).Find(&sessions).Error
	if err != nil {
		return nil, fmt.Errorf("list sessions customerID=%s: %w", customerID, err)
	}
	return sessions, nil
}
