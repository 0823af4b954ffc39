package hedge

import (
	"context"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/calendar"
	"porteira/server/internal/confirmation"
)

// Handler serves hedge operations.
type Handler struct{ Service *Service }

func (h Handler) GetHedgeOverview(ctx context.Context, _ api.GetHedgeOverviewRequestObject) (api.GetHedgeOverviewResponseObject, error) {
	overview, err := h.Service.GetOverview(ctx, auth.GetPrincipal(ctx).AccountID)
	return api.GetHedgeOverview200JSONResponse(overview), err
}

func (h Handler) GetHedgeMaturities(context.Context, api.GetHedgeMaturitiesRequestObject) (api.GetHedgeMaturitiesResponseObject, error) {
	return api.GetHedgeMaturities200JSONResponse(listMaturities(calendar.GetDate(h.Service.Clock.Now()))), nil
}

func (h Handler) PreviewHedge(ctx context.Context, request api.PreviewHedgeRequestObject) (api.PreviewHedgeResponseObject, error) {
	preview, err := h.Service.PreviewRequest(ctx, auth.GetPrincipal(ctx).AccountID, *request.Body)
	return api.PreviewHedge200JSONResponse(preview), err
}

func (h Handler) ListHedges(ctx context.Context, request api.ListHedgesRequestObject) (api.ListHedgesResponseObject, error) {
	page, err := h.Service.ListRequests(ctx, auth.GetPrincipal(ctx).CustomerID, request.Params.Cursor)
	return api.ListHedges200JSONResponse(page), err
}

func (h Handler) GetHedge(ctx context.Context, request api.GetHedgeRequestObject) (api.GetHedgeResponseObject, error) {
	response, err := h.Service.GetCustomerRequest(ctx, auth.GetPrincipal(ctx).CustomerID, request.ID)
	return api.GetHedge200JSONResponse(response), err
}

func (h Handler) CreateHedge(ctx context.Context, request api.CreateHedgeRequestObject) (api.CreateHedgeResponseObject, error) {
	response, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, buildEffect(func(tx *gorm.DB) (Request, error) {
		return CreateRequest(tx, auth.GetPrincipal(ctx).AccountID, *request.Body)
	}))
	return api.CreateHedge201JSONResponse(response), err
}

func (h Handler) CancelHedge(ctx context.Context, request api.CancelHedgeRequestObject) (api.CancelHedgeResponseObject, error) {
	response, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, buildEffect(func(tx *gorm.DB) (Request, error) {
		return CancelRequest(tx, auth.GetPrincipal(ctx).CustomerID, request.ID)
	}))
	return api.CancelHedge200JSONResponse(response), err
}

func (h Handler) RequoteHedge(ctx context.Context, request api.RequoteHedgeRequestObject) (api.RequoteHedgeResponseObject, error) {
	response, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, buildEffect(func(tx *gorm.DB) (Request, error) {
		return RequestNewQuote(tx, auth.GetPrincipal(ctx).CustomerID, request.ID)
	}))
	return api.RequoteHedge200JSONResponse(response), err
}

func (h Handler) AcceptHedgeQuote(ctx context.Context, request api.AcceptHedgeQuoteRequestObject) (api.AcceptHedgeQuoteResponseObject, error) {
	response, err := confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, buildEffect(func(tx *gorm.DB) (Request, error) {
		return AcceptQuote(tx, auth.GetPrincipal(ctx).CustomerID, request.ID, request.Body.IsRiskAcknowledged)
	}))
	return api.AcceptHedgeQuote200JSONResponse(response), err
}

// buildEffect returns an effect that responds with the request that writeRequest stored.
func buildEffect(writeRequest func(tx *gorm.DB) (Request, error)) confirmation.Effect[api.HedgeRequest] {
	return func(tx *gorm.DB) (api.HedgeRequest, error) {
		request, err := writeRequest(tx)
		if err != nil {
			return api.HedgeRequest{}, err
		}
		return loadResponse(tx, request)
	}
}
