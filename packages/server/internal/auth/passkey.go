package auth

import (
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

// VerifyPasskey returns the unrevoked passkey that signed challenge. The caller checks its owner.
func (s *Service) VerifyPasskey(db *gorm.DB, challenge Challenge, assertion *Assertion) (Passkey, error) {
	var passkey Passkey
	result := db.Where("credential_id = ? AND revoked_at IS NULL", assertion.RawID).Find(&passkey)
	if result.Error != nil {
		return Passkey{}, fmt.Errorf("find passkey: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Passkey{}, fmt.Errorf("%w: credential is unknown or revoked", ErrCeremonyFailed)
	}
	verified, err := s.VerifyAssertion(challenge, assertion, passkey.Credential)
	if err != nil {
		return Passkey{}, err
	}
	if passkey.SignCount > 0 && assertion.Response.AuthenticatorData.Counter <= passkey.SignCount {
		s.logger.WarnContext(db.Statement.Context, "passkey counter did not increase", "passkeyId", passkey.ID)
	}
	if verified.Flags == passkey.Flags && verified.SignCount == passkey.SignCount {
		return passkey, nil
	}
	err = db.Model(&passkey).Updates(map[string]any{"flags": verified.Flags, "sign_count": verified.SignCount}).Error
	if err != nil {
		return Passkey{}, fmt.Errorf("update passkey id=%s: %w", passkey.ID, err)
	}
	return passkey, nil
}
