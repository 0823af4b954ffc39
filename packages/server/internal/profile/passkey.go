package profile

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/auth"
	"porteira/server/internal/locale"
	"porteira/server/internal/usertext"
)

// Refusals of a passkey change.
var (
	ErrLastPasskey         = apierror.Define(http.StatusConflict, "last_passkey")
	ErrPasskeyLimit        = apierror.Define(http.StatusConflict, "passkey_limit")
	ErrPasskeyNameRequired = apierror.Define(http.StatusUnprocessableEntity, "passkey_name_required")
	ErrNewPasskeyRejected  = apierror.Define(http.StatusUnprocessableEntity, "new_passkey_rejected")
)

const purposeAddPasskey auth.Purpose = "add_passkey"

const (
	maxPasskeyCount = 10
	passkeysLink    = "profile/passkeys"
)

// BeginPasskeyRegistration checks the passkey limit first, so that the phone does not create a
// passkey that would be refused.
func (s *Service) BeginPasskeyRegistration(ctx context.Context, principal auth.Principal) (api.Challenge, error) {
	db := s.DB.WithContext(ctx)
	if err := checkCanAddPasskey(db, principal); err != nil {
		return api.Challenge{}, err
	}
	return s.Auth.BeginRegistration(db, auth.Binding{Purpose: purposeAddPasskey, Subject: principal.CustomerID.String()}, principal.LegalName)
}

// FinishPasskeyRegistration verifies and stores a new passkey.
func (s *Service) FinishPasskeyRegistration(tx *gorm.DB, principal auth.Principal, request api.AddProfilePasskeyJSONRequestBody) error {
	name := usertext.CleanLine(request.Name)
	if name == "" {
		return ErrPasskeyNameRequired.WithField("name")
	}
	challenge, err := s.Auth.ConsumeChallenge(tx, request.ChallengeID, purposeAddPasskey)
	if err != nil {
		return auth.ReplaceCeremonyError(err, ErrNewPasskeyRejected)
	}
	if challenge.Subject != principal.CustomerID.String() {
		return ErrNewPasskeyRejected
	}
	credential, err := s.Auth.VerifyRegistration(challenge, request.Credential)
	if err != nil {
		return auth.ReplaceCeremonyError(err, ErrNewPasskeyRejected)
	}
	if _, err := lockAccount(tx, principal.AccountID); err != nil {
		return err
	}
	if err := checkCanAddPasskey(tx, principal); err != nil {
		return err
	}
	_, err = StorePasskey(tx, principal.CustomerID, name, credential)
	return auth.ReplaceCeremonyError(err, ErrNewPasskeyRejected)
}

// StorePasskey adds a verified credential and notifies the customer.
func StorePasskey(tx *gorm.DB, customerID uuid.UUID, name string, credential auth.Credential) (auth.Passkey, error) {
	passkey, err := auth.AddPasskey(tx, customerID, name, credential)
	if err != nil {
		return auth.Passkey{}, err
	}
	message := locale.NewMessage("notification.passkey_added", locale.NewTextParam("name", name))
	return passkey, createSecurityNotice(tx, customerID, passkeysLink, message)
}

// RemovePasskey revokes a passkey. Its sessions end with it, since authentication checks both rows.
func RemovePasskey(tx *gorm.DB, principal auth.Principal, passkeyID uuid.UUID) error {
	if err := auth.LockPasskeys(tx, principal.CustomerID); err != nil {
		return err
	}
	if _, err := lockAccount(tx, principal.AccountID); err != nil {
		return err
	}
	passkeys, err := listPasskeys(tx, principal)
	if err != nil {
		return err
	}
	index := slices.IndexFunc(passkeys, func(passkey api.ProfilePasskey) bool { return passkey.ID == passkeyID })
	if index < 0 {
		return apierror.ErrNotFound
	}
	if !passkeys[index].IsRemovable {
		return ErrLastPasskey
	}
	if err := tx.Model(&auth.Passkey{ID: passkeyID}).Update("revoked_at", tx.NowFunc()).Error; err != nil {
		return fmt.Errorf("revoke passkey id=%s: %w", passkeyID, err)
	}
	return createSecurityNotice(tx, principal.CustomerID, passkeysLink, locale.NewMessage("notification.passkey_removed"))
}

func checkCanAddPasskey(db *gorm.DB, principal auth.Principal) error {
	passkeys, err := listPasskeys(db, principal)
	if err != nil {
		return err
	}
	// A recovery or a removal may have revoked the session's passkey since the request began.
	if !slices.ContainsFunc(passkeys, func(passkey api.ProfilePasskey) bool { return passkey.IsCurrent }) {
		return auth.ErrSessionRevoked
	}
	if len(passkeys) >= maxPasskeyCount {
		return ErrPasskeyLimit.WithParams(locale.NewIntegerParam("limit", maxPasskeyCount))
	}
	return nil
}

func listPasskeys(db *gorm.DB, principal auth.Principal) ([]api.ProfilePasskey, error) {
	passkeys, err := auth.ListActivePasskeys(db, principal.CustomerID)
	if err != nil {
		return nil, err
	}
	responses := make([]api.ProfilePasskey, len(passkeys))
	for index, passkey := range passkeys {
		responses[index] = api.ProfilePasskey{
			ID:          passkey.ID,
			Name:        passkey.Name,
			CreatedAt:   passkey.CreatedAt,
			IsCurrent:   bytes.Equal(passkey.CredentialID, principal.CredentialID),
			IsRemovable: len(passkeys) > 1,
		}
	}
	return responses, nil
}
