package confirmation

import (
	"context"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
)

// Handler serves confirmation challenges and outcomes.
type Handler struct{ Service *Service }

func (h Handler) CreateConfirmation(ctx context.Context, request api.CreateConfirmationRequestObject) (api.CreateConfirmationResponseObject, error) {
	challenge, err := h.Service.CreateChallenge(ctx, auth.GetPrincipal(ctx), *request.Body)
	return api.CreateConfirmation200JSONResponse(challenge), err
}

func (h Handler) GetIdempotencyKey(ctx context.Context, request api.GetIdempotencyKeyRequestObject) (api.GetIdempotencyKeyResponseObject, error) {
	outcome, err := h.Service.GetOutcome(ctx, auth.GetPrincipal(ctx).CustomerID, request.Key)
	return api.GetIdempotencyKey200JSONResponse(outcome), err
}
