package auth

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/database"
	"porteira/server/internal/taxid"
	"porteira/server/internal/usertext"
)

const (
	purposeSignIn   Purpose = "sign_in"
	sessionLifetime         = 12 * time.Hour
)

// Session is one passkey sign-in on one device.
type Session struct {
	ID         uuid.UUID
	CustomerID uuid.UUID
	PasskeyID  uuid.UUID
	DeviceName string
	CreatedAt  time.Time
	RenewedAt  time.Time
	ExpiresAt  time.Time
	RevokedAt  *time.Time
}

// BeginSignIn never looks the tax ID up, so its response cannot reveal who is a customer.
func (s *Service) BeginSignIn(ctx context.Context, typedTaxID string) (api.Challenge, error) {
	taxID, err := taxid.Parse(typedTaxID)
	if err != nil {
		return api.Challenge{}, apierror.ErrInvalidTaxID.WithField("taxId")
	}
	return s.BeginAssertion(s.db.WithContext(ctx), Binding{Purpose: purposeSignIn, Subject: taxID})
}

// FinishSignIn creates a session for the credential's owner, who must hold the claimed tax ID.
func (s *Service) FinishSignIn(ctx context.Context, challengeID uuid.UUID, credentialJSON json.RawMessage, deviceName string) (api.SessionToken, error) {
	var sessionToken api.SessionToken
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		assertion, err := ParseAssertion(credentialJSON)
		if err != nil {
			return err
		}
		challenge, err := s.ConsumeChallenge(tx, challengeID, purposeSignIn)
		if err != nil {
			return err
		}
		passkey, err := findPasskey(tx, assertion)
		if err != nil {
			return err
		}
		if err := s.verifyPasskey(tx, passkey, challenge, assertion); err != nil {
			return err
		}
		if sessionToken, err = s.CreateSession(tx, passkey, deviceName); err != nil {
			return err
		}
		if sessionToken.Customer.TaxID != challenge.Subject {
			return fmt.Errorf("%w: passkey id=%s belongs to another tax ID", ErrCeremonyFailed, passkey.ID)
		}
		return nil
	})
	if err != nil {
		return api.SessionToken{}, ReplaceCeremonyError(err, ErrSignInFailed)
	}
	return sessionToken, nil
}

// CreateSession signs in the owner of a passkey that the caller has verified.
func (s *Service) CreateSession(tx *gorm.DB, passkey Passkey, deviceName string) (api.SessionToken, error) {
	now := s.clock.Now()
	session := Session{
		ID:         database.NewID(),
		CustomerID: passkey.CustomerID,
		PasskeyID:  passkey.ID,
		DeviceName: usertext.CleanLine(deviceName),
		CreatedAt:  now,
		RenewedAt:  now,
		ExpiresAt:  now.Add(sessionLifetime),
	}
	if err := tx.Create(&session).Error; err != nil {
		return api.SessionToken{}, fmt.Errorf("create session customerID=%s: %w", passkey.CustomerID, err)
	}
	principal, err := s.loadPrincipal(tx, session.ID)
	if err != nil {
		return api.SessionToken{}, err
	}
	return s.issueToken(principal)
}

// RenewToken issues a new token for the caller's session.
func (s *Service) RenewToken(ctx context.Context, principal Principal) (api.SessionToken, error) {
	err := s.db.WithContext(ctx).Model(&Session{}).Where("id = ?", principal.SessionID).Update("renewed_at", s.clock.Now()).Error
	if err != nil {
		return api.SessionToken{}, fmt.Errorf("renew session id=%s: %w", principal.SessionID, err)
	}
	return s.issueToken(principal)
}

// RevokeSession ends one of a customer's sessions.
func (s *Service) RevokeSession(db *gorm.DB, customerID, sessionID uuid.UUID) error {
	result := db.Model(&Session{}).Where("id = ? AND customer_id = ?", sessionID, customerID).Update("revoked_at", s.clock.Now())
	if result.Error != nil {
		return fmt.Errorf("revoke session id=%s: %w", sessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apierror.ErrNotFound
	}
	return nil
}

func (s *Service) issueToken(principal Principal) (api.SessionToken, error) {
	token, err := s.tokens.signToken(principal.SessionID)
	return api.SessionToken{Token: token, Customer: principal.ToResponse()}, err
}
