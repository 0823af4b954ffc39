package support

import (
	"context"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/confirmation"
)

// Handler serves support operations.
type Handler struct{ Service *Service }

func (h Handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	page, err := h.Service.ListMessages(ctx, auth.GetPrincipal(ctx), request.Params)
	return api.ListMessages200JSONResponse(page), err
}

func (h Handler) CreateMessage(ctx context.Context, request api.CreateMessageRequestObject) (api.CreateMessageResponseObject, error) {
	inquiry, err := h.Service.PrepareInquiry(ctx, auth.GetPrincipal(ctx).CustomerID, *request.Body)
	if err != nil {
		return nil, err
	}
	response, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.SupportMessage, error) {
		message, err := StoreInquiry(tx, inquiry, request.Params.IdempotencyKey)
		return message.ToResponse(ctx), err
	})
	return api.CreateMessage201JSONResponse(response), err
}
