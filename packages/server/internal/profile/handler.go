package profile

import (
	"context"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/confirmation"
)

// Handler serves the profile and its changes.
type Handler struct{ Service *Service }

func (h Handler) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := h.Service.GetProfile(h.Service.DB.WithContext(ctx), auth.GetPrincipal(ctx))
	return api.GetProfile200JSONResponse(profile), err
}

func (h Handler) CreateProfilePasskeyChallenge(ctx context.Context, _ api.CreateProfilePasskeyChallengeRequestObject) (api.CreateProfilePasskeyChallengeResponseObject, error) {
	challenge, err := h.Service.BeginPasskeyRegistration(ctx, auth.GetPrincipal(ctx))
	return api.CreateProfilePasskeyChallenge200JSONResponse(challenge), err
}

func (h Handler) UpdateProfileActivity(ctx context.Context, request api.UpdateProfileActivityRequestObject) (api.UpdateProfileActivityResponseObject, error) {
	profile, err := h.executeChange(ctx, func(tx *gorm.DB, principal auth.Principal) error {
		return UpdateActivity(tx, principal.AccountID, request.Body.Activity)
	})
	return api.UpdateProfileActivity200JSONResponse(profile), err
}

func (h Handler) RequestPhoneChange(ctx context.Context, request api.RequestPhoneChangeRequestObject) (api.RequestPhoneChangeResponseObject, error) {
	profile, err := h.executeChange(ctx, func(tx *gorm.DB, principal auth.Principal) error {
		return RequestPhoneChange(tx, principal.AccountID, request.Body.Phone)
	})
	return api.RequestPhoneChange200JSONResponse(profile), err
}

func (h Handler) CancelPhoneChange(ctx context.Context, _ api.CancelPhoneChangeRequestObject) (api.CancelPhoneChangeResponseObject, error) {
	profile, err := h.executeChange(ctx, func(tx *gorm.DB, principal auth.Principal) error {
		return CancelPhoneChange(tx, principal.AccountID)
	})
	return api.CancelPhoneChange200JSONResponse(profile), err
}

func (h Handler) RequestNightLimitChange(ctx context.Context, request api.RequestNightLimitChangeRequestObject) (api.RequestNightLimitChangeResponseObject, error) {
	profile, err := h.executeChange(ctx, func(tx *gorm.DB, principal auth.Principal) error {
		return RequestNightLimitChange(tx, principal.AccountID, request.Body.LimitCents)
	})
	return api.RequestNightLimitChange200JSONResponse(profile), err
}

func (h Handler) CancelNightLimitChange(ctx context.Context, _ api.CancelNightLimitChangeRequestObject) (api.CancelNightLimitChangeResponseObject, error) {
	profile, err := h.executeChange(ctx, func(tx *gorm.DB, principal auth.Principal) error {
		return CancelNightLimitChange(tx, principal.AccountID)
	})
	return api.CancelNightLimitChange200JSONResponse(profile), err
}

func (h Handler) AddProfilePasskey(ctx context.Context, request api.AddProfilePasskeyRequestObject) (api.AddProfilePasskeyResponseObject, error) {
	profile, err := h.executeChange(ctx, func(tx *gorm.DB, principal auth.Principal) error {
		return h.Service.FinishPasskeyRegistration(tx, principal, *request.Body)
	})
	return api.AddProfilePasskey200JSONResponse(profile), err
}

func (h Handler) RemoveProfilePasskey(ctx context.Context, request api.RemoveProfilePasskeyRequestObject) (api.RemoveProfilePasskeyResponseObject, error) {
	profile, err := h.executeChange(ctx, func(tx *gorm.DB, principal auth.Principal) error {
		return RemovePasskey(tx, principal, request.ID)
	})
	return api.RemoveProfilePasskey200JSONResponse(profile), err
}

func (h Handler) SignOutDevice(ctx context.Context, request api.SignOutDeviceRequestObject) (api.SignOutDeviceResponseObject, error) {
	profile, err := h.executeChange(ctx, func(tx *gorm.DB, principal auth.Principal) error {
		return h.Service.Auth.RevokeSession(tx, principal.CustomerID, request.ID)
	})
	return api.SignOutDevice200JSONResponse(profile), err
}

// executeChange runs applyChange after the passkey confirmation, and returns the changed profile.
func (h Handler) executeChange(ctx context.Context, applyChange func(tx *gorm.DB, principal auth.Principal) error) (api.Profile, error) {
	principal := auth.GetPrincipal(ctx)
	return confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.Profile, error) {
		if err := applyChange(tx, principal); err != nil {
			return api.Profile{}, err
		}
		return h.Service.GetProfile(tx, principal)
	})
}
