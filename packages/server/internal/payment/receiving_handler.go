package payment

import (
	"context"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/confirmation"
)

func (h Handler) GetReceivingOverview(ctx context.Context, _ api.GetReceivingOverviewRequestObject) (api.GetReceivingOverviewResponseObject, error) {
	overview, err := h.Service.GetReceivingOverview(ctx, auth.GetPrincipal(ctx).AccountID)
	return api.GetReceivingOverview200JSONResponse(overview), err
}

func (h Handler) CreatePixKey(ctx context.Context, request api.CreatePixKeyRequestObject) (api.CreatePixKeyResponseObject, error) {
	response, err := confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.PixKey, error) {
		pixKey, err := RegisterPixKey(tx, auth.GetPrincipal(ctx).AccountID, *request.Body)
		return pixKey.ToResponse(), err
	})
	return api.CreatePixKey201JSONResponse(response), err
}

func (h Handler) DeletePixKey(ctx context.Context, request api.DeletePixKeyRequestObject) (api.DeletePixKeyResponseObject, error) {
	response, err := confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.PixKey, error) {
		pixKey, err := deletePixKey(tx, auth.GetPrincipal(ctx).AccountID, request.ID)
		return pixKey.ToResponse(), err
	})
	return api.DeletePixKey200JSONResponse(response), err
}

func (h Handler) SendPixEmailCode(ctx context.Context, request api.SendPixEmailCodeRequestObject) (api.SendPixEmailCodeResponseObject, error) {
	response, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.PixEmailCode, error) {
		code, err := h.Service.sendEmailCode(tx, auth.GetPrincipal(ctx).AccountID, request.Body.Email)
		return code.toResponse(), err
	})
	return api.SendPixEmailCode201JSONResponse(response), err
}

func (h Handler) VerifyPixEmailCode(ctx context.Context, request api.VerifyPixEmailCodeRequestObject) (api.VerifyPixEmailCodeResponseObject, error) {
	code, err := h.Service.verifyEmailCode(ctx, auth.GetPrincipal(ctx).AccountID, request.ID, request.Body.Code)
	return api.VerifyPixEmailCode200JSONResponse(code.toResponse()), err
}

func (h Handler) ListPixCharges(ctx context.Context, request api.ListPixChargesRequestObject) (api.ListPixChargesResponseObject, error) {
	page, err := h.Service.ListCharges(ctx, auth.GetPrincipal(ctx).AccountID, request.Params.Cursor)
	return api.ListPixCharges200JSONResponse(page), err
}

func (h Handler) CreatePixCharge(ctx context.Context, request api.CreatePixChargeRequestObject) (api.CreatePixChargeResponseObject, error) {
	response, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.PixCharge, error) {
		charge, err := CreateCharge(tx, auth.GetPrincipal(ctx).AccountID, *request.Body)
		return charge.ToResponse(ctx), err
	})
	return api.CreatePixCharge201JSONResponse(response), err
}

func (h Handler) GetPixCharge(ctx context.Context, request api.GetPixChargeRequestObject) (api.GetPixChargeResponseObject, error) {
	charge, err := h.Service.GetCharge(ctx, auth.GetPrincipal(ctx).AccountID, request.ID)
	return api.GetPixCharge200JSONResponse(charge.ToResponse(ctx)), err
}

func (h Handler) CancelPixCharge(ctx context.Context, request api.CancelPixChargeRequestObject) (api.CancelPixChargeResponseObject, error) {
	charge, err := h.Service.CancelCharge(ctx, auth.GetPrincipal(ctx).AccountID, request.ID)
	return api.CancelPixCharge200JSONResponse(charge.ToResponse(ctx)), err
}
