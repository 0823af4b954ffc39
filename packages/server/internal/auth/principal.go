package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
)

// Principal is the authenticated customer, as of the start of the request.
type Principal struct {
	SessionID  uuid.UUID
	CustomerID uuid.UUID
	// AccountID is uuid.Nil until the application is approved.
	AccountID uuid.UUID
	TaxID     string
	Kind      api.CustomerKind
	LegalName string
	Status    api.CustomerStatus
	// PasskeyID and Credential are the passkey that signed the session in.
	PasskeyID uuid.UUID
	Credential
}

// ToResponse returns the API form.
func (p Principal) ToResponse() api.SessionCustomer {
	return api.SessionCustomer{ID: p.CustomerID, TaxID: p.TaxID, Kind: p.Kind, LegalName: p.LegalName, Status: p.Status}
}

type principalKey struct{}

// WithPrincipal returns a context that carries the authenticated customer.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalKey{}, principal)
}

// GetPrincipal returns the authenticated customer. It panics in a public operation.
func GetPrincipal(ctx context.Context) Principal {
	return ctx.Value(principalKey{}).(Principal)
}

// AuthenticateToken checks a bearer token against its session row.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Principal, error) {
	sessionID, isExpired, err := s.tokens.parseToken(token)
	if err != nil {
		return Principal{}, ErrUnauthenticated
	}
	principal, err := s.loadPrincipal(s.db.WithContext(ctx), sessionID)
	if err == nil && isExpired {
		return Principal{}, ErrSessionExpired
	}
	return principal, err
}

func (s *Service) loadPrincipal(db *gorm.DB, sessionID uuid.UUID) (Principal, error) {
	var row struct {
		Principal
		ExpiresAt time.Time
		IsRevoked bool
	}
	result := db.Raw(`
		SELECT sessions.id AS session_id, sessions.customer_id, accounts.id AS account_id,
			customers.tax_id, customers.kind, customers.legal_name, customers.status,
			sessions.passkey_id, passkeys.credential_id, passkeys.user_handle, passkeys.public_key, passkeys.flags, passkeys.sign_count,
			sessions.expires_at, coalesce(sessions.revoked_at, passkeys.revoked_at) IS NOT NULL AS is_revoked
		FROM sessions
		JOIN passkeys ON passkeys.id = sessions.passkey_id
		JOIN customers ON customers.id = sessions.customer_id
		LEFT JOIN accounts ON accounts.customer_id = sessions.customer_id
		WHERE sessions.id = ?`, sessionID).Find(&row)
	switch {
	case result.Error != nil:
		return Principal{}, fmt.Errorf("load session id=%s: %w", sessionID, result.Error)
	case result.RowsAffected == 0 || row.IsRevoked:
		return Principal{}, ErrSessionRevoked
	case !s.clock.Now().Before(row.ExpiresAt):
		return Principal{}, ErrSessionExpired
	default:
		return row.Principal, nil
	}
}
