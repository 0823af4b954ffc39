package customer

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/auth"
	"porteira/server/internal/locale"
	"porteira/server/internal/taxid"
)

// ErrEnrolmentFailed refuses a new passkey whose challenge has expired or whose response is invalid.
var ErrEnrolmentFailed = apierror.Define(http.StatusUnprocessableEntity, "passkey_enrolment_failed")

const purposeEnrolment auth.Purpose = "customer_enrolment"

// The challenge must outlast several upload attempts on a weak signal, because each expiry leaves
// an unusable passkey on the phone.
const enrolmentLifetime = 30 * time.Minute

// Enrolment is a signed-out phone's unverified answer to BeginEnrolment.
type Enrolment struct {
	ChallengeID    uuid.UUID
	CredentialJSON json.RawMessage
	DeviceName     string
}

// BeginEnrolment creates the challenge for a new passkey. It never looks the tax ID up.
func (s *Service) BeginEnrolment(ctx context.Context, typedTaxID string) (api.Challenge, error) {
	taxID, err := taxid.Parse(typedTaxID)
	if err != nil {
		return api.Challenge{}, apierror.ErrInvalidTaxID.WithField("taxId")
	}
	// The time tells this passkey from older ones in the phone's passkey picker.
	displayName := taxid.Format(taxID) + " · " + locale.GetLanguage(ctx).FormatTime(s.Clock.Now())
	db := s.DB.WithContext(ctx)
	challenge, err := s.Auth.BeginRegistration(db, auth.Binding{Purpose: purposeEnrolment, Subject: taxID}, displayName)
	if err != nil {
		return api.Challenge{}, err
	}
	expiresAt := gorm.Expr("expires_at + make_interval(secs => ?)", (enrolmentLifetime - auth.ChallengeLifetime).Seconds())
	if err := db.Model(&auth.Challenge{ID: challenge.ChallengeID}).Update("expires_at", expiresAt).Error; err != nil {
		return api.Challenge{}, fmt.Errorf("extend challenge id=%s: %w", challenge.ChallengeID, err)
	}
	return challenge, nil
}

func (s *Service) verifyEnrolment(tx *gorm.DB, enrolment Enrolment, taxID string) (auth.Credential, error) {
	challenge, err := s.Auth.ConsumeChallenge(tx, enrolment.ChallengeID, purposeEnrolment)
	if err != nil {
		return auth.Credential{}, err
	}
	if challenge.Subject != taxID {
		return auth.Credential{}, fmt.Errorf("%w: challenge id=%s is for another tax ID", auth.ErrCeremonyFailed, challenge.ID)
	}
	return s.Auth.VerifyRegistration(challenge, enrolment.CredentialJSON)
}
