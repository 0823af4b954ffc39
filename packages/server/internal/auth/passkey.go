package auth

import (
	"bytes"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/database"
)

// Passkey is a customer's credential.
type Passkey struct {
	ID         uuid.UUID
	CustomerID uuid.UUID
	Name       string
	Credential
	CreatedAt time.Time
	RevokedAt *time.Time
}

// AddPasskey stores a verified credential for a customer.
func AddPasskey(tx *gorm.DB, customerID uuid.UUID, name string, credential Credential) (Passkey, error) {
	passkey := Passkey{ID: database.NewID(), CustomerID: customerID, Name: name, Credential: credential}
	err := tx.Create(&passkey).Error
	if database.IsConstraintViolation(err, "passkeys_credential_id_key") {
		return Passkey{}, fmt.Errorf("%w: credential ID is already registered", ErrCeremonyFailed)
	}
	if err != nil {
		return Passkey{}, fmt.Errorf("add passkey customerID=%s: %w", customerID, err)
	}
	return passkey, nil
}

// LockPasskeys must precede the account lock in code that revokes a passkey, because a confirmed
// request updates its passkey's counter before it locks the account.
func LockPasskeys(tx *gorm.DB, customerID uuid.UUID) error {
	if err := tx.Exec("SELECT FROM passkeys WHERE customer_id = ? ORDER BY id FOR NO KEY UPDATE", customerID).Error; err != nil {
		return fmt.Errorf("lock passkeys customerID=%s: %w", customerID, err)
	}
	return nil
}

// VerifyOwnPasskey checks that one of the signed-in customer's passkeys signed challenge.
func (s *Service) VerifyOwnPasskey(db *gorm.DB, principal Principal, challenge Challenge, assertion *Assertion) (err error) {
	// Authentication has already loaded the session's passkey, which is nearly always the one used.
	passkey := Passkey{ID: principal.PasskeyID, Credential: principal.Credential}
	if !bytes.Equal(assertion.RawID, passkey.CredentialID) {
		if passkey, err = findPasskey(db.Where("customer_id = ?", principal.CustomerID), assertion); err != nil {
			return err
		}
	}
	return s.verifyPasskey(db, passkey, challenge, assertion)
}

func findPasskey(query *gorm.DB, assertion *Assertion) (Passkey, error) {
	var passkey Passkey
	result := query.Where("credential_id = ? AND revoked_at IS NULL", assertion.RawID).Find(&passkey)
	if result.Error != nil {
		return Passkey{}, fmt.Errorf("find passkey: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Passkey{}, fmt.Errorf("%w: credential is unknown or revoked", ErrCeremonyFailed)
	}
	return passkey, nil
}

// verifyPasskey also stores the passkey's flags and counter when they change.
func (s *Service) verifyPasskey(db *gorm.DB, passkey Passkey, challenge Challenge, assertion *Assertion) error {
	verified, err := s.VerifyAssertion(challenge, assertion, passkey.Credential)
	if err != nil {
		return err
	}
	if passkey.SignCount > 0 && assertion.Response.AuthenticatorData.Counter <= passkey.SignCount {
		s.logger.WarnContext(db.Statement.Context, "passkey counter did not increase", "passkeyId", passkey.ID)
	}
	if verified.Flags == passkey.Flags && verified.SignCount == passkey.SignCount {
		return nil
	}
	err = db.Model(&passkey).Updates(map[string]any{"flags": verified.Flags, "sign_count": verified.SignCount}).Error
	if err != nil {
		return fmt.Errorf("update passkey id=%s: %w", passkey.ID, err)
	}
	return nil
}
