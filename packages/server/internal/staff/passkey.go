package staff

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/auth"
)

// ErrPasskeyRejected is the one refusal of every failed staff ceremony.
var ErrPasskeyRejected = apierror.Define(http.StatusUnauthorized, "staff_passkey_rejected")

const (
	purposeEnrolment auth.Purpose = "staff_enrolment"
	purposeSignIn    auth.Purpose = "staff_sign_in"
)

// Staff passkeys have their own table, so a customer's credential can never be found in it.
type staffPasskey struct {
	MemberID uuid.UUID `gorm:"primaryKey"`
	auth.Credential
}

// ChallengeAnswer is a browser's response to a challenge.
type ChallengeAnswer struct {
	ChallengeID uuid.UUID       `json:"challengeId"`
	Credential  json.RawMessage `json:"credential"`
}

// BeginEnrolment starts the registration of an invited member's passkey.
func (s *Service) BeginEnrolment(db *gorm.DB, invitation string) (api.Challenge, error) {
	member, err := s.GetInvitedMember(db, invitation)
	if err != nil {
		return api.Challenge{}, err
	}
	return s.Auth.BeginRegistration(db, auth.Binding{Purpose: purposeEnrolment, Subject: member.ID.String()}, member.Email)
}

// FinishEnrolment stores the passkey, uses up the invitation and returns a session token.
func (s *Service) FinishEnrolment(tx *gorm.DB, invitation string, answer ChallengeAnswer) (token string, err error) {
	member, err := s.GetInvitedMember(tx, invitation)
	if err != nil {
		return "", err
	}
	challenge, err := s.Auth.ConsumeChallenge(tx, answer.ChallengeID, purposeEnrolment)
	if err != nil {
		return "", err
	}
	if challenge.Subject != member.ID.String() {
		return "", ErrPasskeyRejected
	}
	credential, err := s.Auth.VerifyRegistration(challenge, answer.Credential)
	if err != nil {
		return "", err
	}
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&staffPasskey{MemberID: member.ID, Credential: credential})
	if insertion.Error != nil {
		return "", fmt.Errorf("store staff passkey memberID=%s: %w", member.ID, insertion.Error)
	}
	if insertion.RowsAffected == 0 {
		return "", ErrInvitationInvalid
	}
	if err := RevokeToken(tx, invitation); err != nil {
		return "", err
	}
	return s.CreateSession(tx, member.ID)
}

// BeginSignIn starts a sign-in with any discoverable passkey.
func (s *Service) BeginSignIn(db *gorm.DB) (api.Challenge, error) {
	return s.Auth.BeginAssertion(db, auth.Binding{Purpose: purposeSignIn})
}

// FinishSignIn returns a session token for the active member whose passkey answered.
func (s *Service) FinishSignIn(tx *gorm.DB, answer ChallengeAnswer) (token string, err error) {
	assertion, err := auth.ParseAssertion(answer.Credential)
	if err != nil {
		return "", err
	}
	challenge, err := s.Auth.ConsumeChallenge(tx, answer.ChallengeID, purposeSignIn)
	if err != nil {
		return "", err
	}
	var passkey staffPasskey
	err = tx.Joins("JOIN staff_members ON staff_members.id = member_id").
		Where("credential_id = ? AND deactivated_at IS NULL", assertion.RawID).Take(&passkey).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return "", ErrPasskeyRejected
	}
	if err != nil {
		return "", fmt.Errorf("find staff passkey: %w", err)
	}
	verified, err := s.Auth.VerifyAssertion(challenge, assertion, passkey.Credential)
	if err != nil {
		return "", err
	}
	if err := tx.Model(&passkey).Updates(map[string]any{"flags": verified.Flags, "sign_count": verified.SignCount}).Error; err != nil {
		return "", fmt.Errorf("update staff passkey memberID=%s: %w", passkey.MemberID, err)
	}
	return s.CreateSession(tx, passkey.MemberID)
}
