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
	previewTransfer := h.Service.PreviewPixTransfer
	if request.Body.Type == api.TransferRequestTypeTed {
		previewTransfer = h.Service.PreviewWire
	}
	preview, err := previewTransfer(ctx, auth.GetPrincipal(ctx).AccountID, *request.Body)
	return api.PreviewTransfer200JSONResponse(preview), err
}

func (h Handler) CreateTransfer(ctx context.Context, request api.CreateTransferRequestObject) (api.CreateTransferResponseObject, error) {
	sendTransfer := SendPixTransfer
	if request.Body.Type == api.TransferRequestTypeTed {
		sendTransfer = SendWire
	}
	response, err := confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.Transaction, error) {
		transaction, err := sendTransfer(tx, auth.GetPrincipal(ctx).AccountID, *request.Body)
		return transaction.ToResponse(ctx), err
	})
	return api.CreateTransfer201JSONResponse(response), err
}

func (h Handler) GetWireOverview(ctx context.Context, _ api.GetWireOverviewRequestObject) (api.GetWireOverviewResponseObject, error) {
	overview, err := h.Service.GetWireOverview(ctx, auth.GetPrincipal(ctx).AccountID)
	return api.GetWireOverview200JSONResponse(overview), err
}

func (h Handler) ResolveWireAccount(ctx context.Context, request api.ResolveWireAccountRequestObject) (api.ResolveWireAccountResponseObject, error) {
	recipient, err := resolveWireRecipient(h.Service.DB.WithContext(ctx), auth.GetPrincipal(ctx).AccountID, *request.Body)
	return api.ResolveWireAccount200JSONResponse(describeWireRecipient(recipient.payee)), err
}

func (h Handler) CancelWire(ctx context.Context, request api.CancelWireRequestObject) (api.CancelWireResponseObject, error) {
	response, err := confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.Transaction, error) {
		refund, err := CancelWire(tx, auth.GetPrincipal(ctx).AccountID, request.ID)
		return refund.ToResponse(ctx), err
	})
	return api.CancelWire200JSONResponse(response), err
}
