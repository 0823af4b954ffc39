package auth

import (
	"context"

	"porteira/server/internal/api"
)

// Handler serves sign-in and session operations.
type Handler struct{ Service *Service }

func (h Handler) CreateSignInChallenge(ctx context.Context, request api.CreateSignInChallengeRequestObject) (api.CreateSignInChallengeResponseObject, error) {
	challenge, err := h.Service.BeginSignIn(ctx, request.Body.TaxID)
	return api.CreateSignInChallenge200JSONResponse(challenge), err
}

func (h Handler) VerifySignIn(ctx context.Context, request api.VerifySignInRequestObject) (api.VerifySignInResponseObject, error) {
	sessionToken, err := h.Service.FinishSignIn(ctx, request.Body.ChallengeID, request.Body.Credential, request.Body.DeviceName)
	return api.VerifySignIn200JSONResponse(sessionToken), err
}

func (h Handler) RenewSession(ctx context.Context, _ api.RenewSessionRequestObject) (api.RenewSessionResponseObject, error) {
	sessionToken, err := h.Service.RenewToken(ctx, GetPrincipal(ctx))
	return api.RenewSession200JSONResponse(sessionToken), err
}

func (h Handler) GetSessionCustomer(ctx context.Context, _ api.GetSessionCustomerRequestObject) (api.GetSessionCustomerResponseObject, error) {
	return api.GetSessionCustomer200JSONResponse(GetPrincipal(ctx).ToResponse()), nil
}

func (h Handler) DeleteSession(ctx context.Context, _ api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	principal := GetPrincipal(ctx)
	err := h.Service.RevokeSession(h.Service.db.WithContext(ctx), principal.CustomerID, principal.SessionID)
	return api.DeleteSession204Response{}, err
}
