package payment

import (
	"context"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/confirmation"
)

// Handler serves payment operations.
type Handler struct{ Service *Service }

func (h Handler) ResolvePix(ctx context.Context, request api.ResolvePixRequestObject) (api.ResolvePixResponseObject, error) {
	resolution, err := h.Service.ResolvePix(ctx, auth.GetPrincipal(ctx).AccountID, request.Body.PixKeyOrBrCode)
	return api.ResolvePix200JSONResponse(resolution), err
}

func (h Handler) ListRecentRecipients(ctx context.Context, _ api.ListRecentRecipientsRequestObject) (api.ListRecentRecipientsResponseObject, error) {
	recipients, err := h.Service.ListRecentRecipients(ctx, auth.GetPrincipal(ctx).AccountID)
	return api.ListRecentRecipients200JSONResponse(recipients), err
}

func (h Handler) PreviewTransfer(ctx context.Context, request api.PreviewTransferRequestObject) (api.PreviewTransferResponseObject, error) {
	preview, err := h.Service.PreviewPixTransfer(ctx, auth.GetPrincipal(ctx).AccountID, *request.Body)
	return api.PreviewTransfer200JSONResponse(preview), err
}

func (h Handler) CreateTransfer(ctx context.Context, request api.CreateTransferRequestObject) (api.CreateTransferResponseObject, error) {
	response, err := confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.Transaction, error) {
		transaction, err := SendPixTransfer(tx, auth.GetPrincipal(ctx).AccountID, *request.Body)
		return transaction.ToResponse(ctx), err
	})
	return api.CreateTransfer201JSONResponse(response), err
}
