package auth

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/database"
)

// Purpose keeps a challenge created for one operation from authorizing another.
type Purpose string

// Binding is what a challenge authorizes.
type Binding struct {
	Purpose Purpose
	// Subject is who may answer: a claimed tax ID, a customer ID or a staff ID.
	Subject        string
	IdempotencyKey *uuid.UUID
	RequestDigest  []byte
}

// Challenge is a stored, single-use WebAuthn challenge.
type Challenge struct {
	ID uuid.UUID
	Binding
	SessionData webauthn.SessionData `gorm:"serializer:json"`
	ExpiresAt   time.Time
}

func (r *RelyingParty) storeChallenge(db *gorm.DB, binding Binding, sessionData *webauthn.SessionData, options any) (api.Challenge, error) {
	challenge := Challenge{
		ID:          database.NewID(),
		Binding:     binding,
		SessionData: *sessionData,
		ExpiresAt:   r.clock.Now().Add(ChallengeLifetime),
	}
	if err := db.Create(&challenge).Error; err != nil {
		return api.Challenge{}, fmt.Errorf("store challenge purpose=%s: %w", binding.Purpose, err)
	}
	optionsJSON, err := json.Marshal(options)
	return api.Challenge{ChallengeID: challenge.ID, Options: optionsJSON}, err
}

// ConsumeChallenge deletes and returns an unexpired challenge. The caller compares its Binding.
func (r *RelyingParty) ConsumeChallenge(db *gorm.DB, challengeID uuid.UUID, purpose Purpose) (Challenge, error) {
	var challenge Challenge
	result := db.Raw("DELETE FROM challenges WHERE id = ? AND purpose = ? AND expires_at > ? RETURNING *",
		challengeID, purpose, r.clock.Now()).Find(&challenge)
	if result.Error != nil {
		return Challenge{}, fmt.Errorf("consume challenge id=%s: %w", challengeID, result.Error)
	}
	if result.RowsAffected == 0 {
		return Challenge{}, fmt.Errorf("%w: challenge id=%s is unknown, used or expired", ErrCeremonyFailed, challengeID)
	}
	return challenge, nil
}
