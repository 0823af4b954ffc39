package consortium

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/confirmation"
)

// Handler serves consortium operations.
type Handler struct{ Service *Service }

func getCustomerID(ctx context.Context) uuid.UUID {
	return auth.GetPrincipal(ctx).CustomerID
}

// confirmQuotaChange runs a confirmed write whose response is the changed quota.
func (s *Service) confirmQuotaChange(ctx context.Context, changeQuota func(tx *gorm.DB) (QuotaChange, error)) (api.Quota, error) {
	return confirmation.ExecuteConfirmed(ctx, s.Confirmations, func(tx *gorm.DB) (api.Quota, error) {
		change, err := changeQuota(tx)
		if err != nil {
			return api.Quota{}, err
		}
		responses, err := buildQuotaResponses(ctx, tx, change.CustomerID, change.Quota)
		if err != nil {
			return api.Quota{}, err
		}
		responses[0].TransactionID = change.TransactionID
		return responses[0], nil
	})
}

func (h Handler) ListGroups(ctx context.Context, request api.ListGroupsRequestObject) (api.ListGroupsResponseObject, error) {
	groups, err := listOpenGroups(h.Service.DB.WithContext(ctx), request.Params.Category)
	return api.ListGroups200JSONResponse(groups), err
}

func (h Handler) GetGroup(ctx context.Context, request api.GetGroupRequestObject) (api.GetGroupResponseObject, error) {
	detail, err := getGroupDetail(ctx, h.Service.DB.WithContext(ctx), request.ID)
	return api.GetGroup200JSONResponse(detail), err
}

func (h Handler) ListQuotas(ctx context.Context, _ api.ListQuotasRequestObject) (api.ListQuotasResponseObject, error) {
	quotas, err := listQuotas(ctx, h.Service.DB.WithContext(ctx), getCustomerID(ctx))
	return api.ListQuotas200JSONResponse(quotas), err
}

func (h Handler) CreateQuota(ctx context.Context, request api.CreateQuotaRequestObject) (api.CreateQuotaResponseObject, error) {
	quota, err := h.Service.confirmQuotaChange(ctx, func(tx *gorm.DB) (QuotaChange, error) {
		return JoinGroup(ctx, tx, auth.GetPrincipal(ctx).AccountID, *request.Body)
	})
	return api.CreateQuota201JSONResponse(quota), err
}

func (h Handler) GetQuota(ctx context.Context, request api.GetQuotaRequestObject) (api.GetQuotaResponseObject, error) {
	detail, err := getQuotaDetail(ctx, h.Service.DB.WithContext(ctx), getCustomerID(ctx), request.ID)
	return api.GetQuota200JSONResponse(detail), err
}

func (h Handler) GetQuotaContract(ctx context.Context, request api.GetQuotaContractRequestObject) (api.GetQuotaContractResponseObject, error) {
	contract, err := getContract(h.Service.DB.WithContext(ctx), getCustomerID(ctx), request.ID)
	return api.GetQuotaContract200JSONResponse(contract), err
}

func (h Handler) ListInstalments(ctx context.Context, request api.ListInstalmentsRequestObject) (api.ListInstalmentsResponseObject, error) {
	instalments, err := listInstalments(h.Service.DB.WithContext(ctx), getCustomerID(ctx), request.ID)
	return api.ListInstalments200JSONResponse(instalments), err
}

func (h Handler) PayInstalment(ctx context.Context, request api.PayInstalmentRequestObject) (api.PayInstalmentResponseObject, error) {
	response, err := confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.Transaction, error) {
		transaction, err := PayInstalment(tx, getCustomerID(ctx), request.ID, *request.Body)
		return transaction.ToResponse(ctx), err
	})
	return api.PayInstalment201JSONResponse(response), err
}

func (h Handler) SetAutoDebit(ctx context.Context, request api.SetAutoDebitRequestObject) (api.SetAutoDebitResponseObject, error) {
	quota, err := h.Service.confirmQuotaChange(ctx, func(tx *gorm.DB) (QuotaChange, error) {
		return setAutoDebit(tx, getCustomerID(ctx), request.ID, request.Body.IsEnabled)
	})
	return api.SetAutoDebit200JSONResponse(quota), err
}

func (h Handler) CancelQuota(ctx context.Context, request api.CancelQuotaRequestObject) (api.CancelQuotaResponseObject, error) {
	quota, err := h.Service.confirmQuotaChange(ctx, func(tx *gorm.DB) (QuotaChange, error) {
		return CancelQuota(tx, getCustomerID(ctx), request.ID, request.Body.AmountCents)
	})
	return api.CancelQuota200JSONResponse(quota), err
}

func (h Handler) GetCreditLetter(ctx context.Context, request api.GetCreditLetterRequestObject) (api.GetCreditLetterResponseObject, error) {
	letter, err := getCreditLetter(ctx, h.Service.DB.WithContext(ctx), getCustomerID(ctx), request.ID)
	return api.GetCreditLetter200JSONResponse(letter), err
}

func (h Handler) ApplyLetterRemainder(ctx context.Context, request api.ApplyLetterRemainderRequestObject) (api.ApplyLetterRemainderResponseObject, error) {
	quota, err := h.Service.confirmQuotaChange(ctx, func(tx *gorm.DB) (QuotaChange, error) {
		return ApplyLetterRemainder(tx, getCustomerID(ctx), request.ID, request.Body.AmountCents)
	})
	return api.ApplyLetterRemainder200JSONResponse(quota), err
}

func (h Handler) PreviewBid(ctx context.Context, request api.PreviewBidRequestObject) (api.PreviewBidResponseObject, error) {
	preview, err := previewBid(h.Service.DB.WithContext(ctx), getCustomerID(ctx), *request.Body)
	return api.PreviewBid200JSONResponse(preview), err
}

func (h Handler) CreateBid(ctx context.Context, request api.CreateBidRequestObject) (api.CreateBidResponseObject, error) {
	response, err := confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.Bid, error) {
		return PlaceBid(tx, getCustomerID(ctx), *request.Body)
	})
	return api.CreateBid201JSONResponse(response), err
}

func (h Handler) WithdrawBid(ctx context.Context, request api.WithdrawBidRequestObject) (api.WithdrawBidResponseObject, error) {
	err := h.Service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return withdrawBid(tx, getCustomerID(ctx), request.ID) })
	return api.WithdrawBid204Response{}, err
}

func (h Handler) GetDraw(ctx context.Context, request api.GetDrawRequestObject) (api.GetDrawResponseObject, error) {
	result, err := getDrawResult(h.Service.DB.WithContext(ctx), getCustomerID(ctx), request.ID)
	return api.GetDraw200JSONResponse(result), err
}

func (h Handler) PreviewDisbursement(ctx context.Context, request api.PreviewDisbursementRequestObject) (api.PreviewDisbursementResponseObject, error) {
	preview, err := previewDisbursement(ctx, h.Service.DB.WithContext(ctx), getCustomerID(ctx), *request.Body)
	return api.PreviewDisbursement200JSONResponse(preview), err
}

func (h Handler) CreateDisbursement(ctx context.Context, request api.CreateDisbursementRequestObject) (api.CreateDisbursementResponseObject, error) {
	response, err := confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.Disbursement, error) {
		disbursement, err := RequestDisbursement(tx, getCustomerID(ctx), *request.Body)
		return disbursement.ToResponse(ctx), err
	})
	return api.CreateDisbursement201JSONResponse(response), err
}

func (h Handler) GetDisbursement(ctx context.Context, request api.GetDisbursementRequestObject) (api.GetDisbursementResponseObject, error) {
	disbursement, err := getOwnDisbursement(h.Service.DB.WithContext(ctx), getCustomerID(ctx), request.ID)
	return api.GetDisbursement200JSONResponse(disbursement.ToResponse(ctx)), err
}
