package insurance

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/confirmation"
)

// Handler serves insurance operations.
type Handler struct{ Service *Service }

func (h Handler) GetInsuranceOverview(ctx context.Context, _ api.GetInsuranceOverviewRequestObject) (api.GetInsuranceOverviewResponseObject, error) {
	overview, err := h.Service.GetOverview(ctx, auth.GetPrincipal(ctx))
	return api.GetInsuranceOverview200JSONResponse(overview), err
}

func (h Handler) ListInsuranceProposals(ctx context.Context, request api.ListInsuranceProposalsRequestObject) (api.ListInsuranceProposalsResponseObject, error) {
	page, err := h.Service.ListProposals(ctx, auth.GetPrincipal(ctx).CustomerID, request.Params.Cursor)
	return api.ListInsuranceProposals200JSONResponse(page), err
}

func (h Handler) GetInsuranceProposal(ctx context.Context, request api.GetInsuranceProposalRequestObject) (api.GetInsuranceProposalResponseObject, error) {
	response, err := getOwnProposal(ctx, h.Service.DB.WithContext(ctx), request.ID)
	return api.GetInsuranceProposal200JSONResponse(response), err
}

func (h Handler) CreateInsuranceProposal(ctx context.Context, request api.CreateInsuranceProposalRequestObject) (api.CreateInsuranceProposalResponseObject, error) {
	response, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.InsuranceProposal, error) {
		proposalID, err := CreateProposal(tx, auth.GetPrincipal(ctx).CustomerID, *request.Body)
		if err != nil {
			return api.InsuranceProposal{}, err
		}
		return getOwnProposal(ctx, tx, proposalID)
	})
	return api.CreateInsuranceProposal201JSONResponse(response), err
}

func (h Handler) UpdateInsuranceDraft(ctx context.Context, request api.UpdateInsuranceDraftRequestObject) (api.UpdateInsuranceDraftResponseObject, error) {
	response, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, buildProposalEffect(ctx, request.ID, func(tx *gorm.DB) error {
		return UpdateDraft(tx, auth.GetPrincipal(ctx).CustomerID, request.ID, *request.Body)
	}))
	return api.UpdateInsuranceDraft200JSONResponse(response), err
}

func (h Handler) DeleteInsuranceDraft(ctx context.Context, request api.DeleteInsuranceDraftRequestObject) (api.DeleteInsuranceDraftResponseObject, error) {
	return confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.DeleteInsuranceDraft204Response, error) {
		return api.DeleteInsuranceDraft204Response{}, DeleteDraft(tx, auth.GetPrincipal(ctx).CustomerID, request.ID)
	})
}

func (h Handler) AcceptInsuranceQuote(ctx context.Context, request api.AcceptInsuranceQuoteRequestObject) (api.AcceptInsuranceQuoteResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	response, err := confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, buildProposalEffect(ctx, request.ID, func(tx *gorm.DB) error {
		return AcceptQuote(tx, principal.CustomerID, principal.AccountID, request.ID, request.Body.QuoteID)
	}))
	return api.AcceptInsuranceQuote200JSONResponse(response), err
}

func (h Handler) WithdrawInsuranceProposal(ctx context.Context, request api.WithdrawInsuranceProposalRequestObject) (api.WithdrawInsuranceProposalResponseObject, error) {
	response, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, buildProposalEffect(ctx, request.ID, func(tx *gorm.DB) error {
		return WithdrawProposal(tx, auth.GetPrincipal(ctx).CustomerID, request.ID)
	}))
	return api.WithdrawInsuranceProposal200JSONResponse(response), err
}

func (h Handler) ResubmitInsuranceProposal(ctx context.Context, request api.ResubmitInsuranceProposalRequestObject) (api.ResubmitInsuranceProposalResponseObject, error) {
	response, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, buildProposalEffect(ctx, request.ID, func(tx *gorm.DB) error {
		return ResubmitProposal(tx, auth.GetPrincipal(ctx).CustomerID, request.ID)
	}))
	return api.ResubmitInsuranceProposal200JSONResponse(response), err
}

func (h Handler) CreateInsuranceClaim(ctx context.Context, request api.CreateInsuranceClaimRequestObject) (api.CreateInsuranceClaimResponseObject, error) {
	response, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.InsuranceClaim, error) {
		claim, err := CreateClaim(tx, auth.GetPrincipal(ctx).CustomerID, request.ID, *request.Body)
		return claim.ToResponse(), err
	})
	return api.CreateInsuranceClaim201JSONResponse(response), err
}

// buildProposalEffect returns an effect that runs changeProposal and responds with the changed proposal.
func buildProposalEffect(ctx context.Context, proposalID uuid.UUID, changeProposal func(tx *gorm.DB) error) confirmation.Effect[api.InsuranceProposal] {
	return func(tx *gorm.DB) (api.InsuranceProposal, error) {
		if err := changeProposal(tx); err != nil {
			return api.InsuranceProposal{}, err
		}
		return getOwnProposal(ctx, tx, proposalID)
	}
}

func getOwnProposal(ctx context.Context, db *gorm.DB, proposalID uuid.UUID) (api.InsuranceProposal, error) {
	proposal, err := GetProposal(filterByCustomer(db, auth.GetPrincipal(ctx).CustomerID), proposalID)
	if err != nil {
		return api.InsuranceProposal{}, err
	}
	return proposal.ToResponse(ctx, getToday(db)), nil
}
