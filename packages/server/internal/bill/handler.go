package bill

import (
	"context"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/confirmation"
)

// Handler serves bill operations.
type Handler struct{ Service *Service }

func (h Handler) PreviewBill(ctx context.Context, request api.PreviewBillRequestObject) (api.PreviewBillResponseObject, error) {
	preview, err := h.Service.PreviewBill(ctx, auth.GetPrincipal(ctx).AccountID, *request.Body)
	return api.PreviewBill200JSONResponse(preview), err
}

func (h Handler) PayBill(ctx context.Context, request api.PayBillRequestObject) (api.PayBillResponseObject, error) {
	response, err := confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.Transaction, error) {
		transaction, err := PayBill(tx, auth.GetPrincipal(ctx).AccountID, *request.Body)
		return transaction.ToResponse(ctx), err
	})
	return api.PayBill201JSONResponse(response), err
}
