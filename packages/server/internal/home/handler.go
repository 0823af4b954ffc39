package home

import (
	"context"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/ledger"
)

// Handler serves the account and the Home summary.
type Handler struct{ Service *Service }

func (h Handler) GetHome(ctx context.Context, _ api.GetHomeRequestObject) (api.GetHomeResponseObject, error) {
	home, err := h.Service.GetHome(ctx, auth.GetPrincipal(ctx))
	return api.GetHome200JSONResponse(home), err
}

func (h Handler) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := ledger.GetAccount(h.Service.DB.WithContext(ctx), auth.GetPrincipal(ctx).AccountID)
	return api.GetAccount200JSONResponse(account.ToResponse()), err
}
