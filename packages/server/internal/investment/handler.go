package investment

import (
	"context"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/confirmation"
)

// Handler serves investment operations.
type Handler struct{ Service *Service }

func (h Handler) GetInvestorSuitability(ctx context.Context, _ api.GetInvestorSuitabilityRequestObject) (api.GetInvestorSuitabilityResponseObject, error) {
	suitability, err := h.Service.GetSuitability(ctx, auth.GetPrincipal(ctx).CustomerID)
	return api.GetInvestorSuitability200JSONResponse(suitability), err
}

func (h Handler) SubmitInvestorAnswers(ctx context.Context, request api.SubmitInvestorAnswersRequestObject) (api.SubmitInvestorAnswersResponseObject, error) {
	suitability, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.InvestorSuitability, error) {
		return SubmitAnswers(tx, auth.GetPrincipal(ctx).CustomerID, request.Body.Answers)
	})
	return api.SubmitInvestorAnswers201JSONResponse(suitability), err
}

func (h Handler) ListInvestmentProducts(ctx context.Context, _ api.ListInvestmentProductsRequestObject) (api.ListInvestmentProductsResponseObject, error) {
	catalogue, err := h.Service.GetCatalogue(ctx, auth.GetPrincipal(ctx).CustomerID)
	return api.ListInvestmentProducts200JSONResponse(catalogue), err
}

func (h Handler) GetInvestmentProduct(ctx context.Context, request api.GetInvestmentProductRequestObject) (api.GetInvestmentProductResponseObject, error) {
	detail, err := h.Service.GetProductDetail(ctx, auth.GetPrincipal(ctx).CustomerID, request.ID)
	return api.GetInvestmentProduct200JSONResponse(detail), err
}

func (h Handler) GetPortfolio(ctx context.Context, _ api.GetPortfolioRequestObject) (api.GetPortfolioResponseObject, error) {
	portfolio, err := h.Service.GetPortfolio(ctx, auth.GetPrincipal(ctx).CustomerID)
	return api.GetPortfolio200JSONResponse(portfolio), err
}

func (h Handler) GetInvestmentPosition(ctx context.Context, request api.GetInvestmentPositionRequestObject) (api.GetInvestmentPositionResponseObject, error) {
	detail, err := h.Service.GetPositionDetail(ctx, auth.GetPrincipal(ctx).CustomerID, request.ID)
	return api.GetInvestmentPosition200JSONResponse(detail), err
}

func (h Handler) PreviewOrder(ctx context.Context, request api.PreviewOrderRequestObject) (api.PreviewOrderResponseObject, error) {
	preview, err := h.Service.PreviewOrder(ctx, auth.GetPrincipal(ctx).CustomerID, *request.Body)
	return api.PreviewOrder200JSONResponse(preview), err
}

func (h Handler) PlaceOrder(ctx context.Context, request api.PlaceOrderRequestObject) (api.PlaceOrderResponseObject, error) {
	customerID := auth.GetPrincipal(ctx).CustomerID
	response, err := confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.Order, error) {
		order, err := PlaceOrder(tx, customerID, *request.Body)
		if err != nil {
			return api.Order{}, err
		}
		return getOrderResponse(ctx, tx, customerID, order.ID)
	})
	return api.PlaceOrder201JSONResponse(response), err
}

func (h Handler) ListOrders(ctx context.Context, request api.ListOrdersRequestObject) (api.ListOrdersResponseObject, error) {
	page, err := h.Service.ListOrders(ctx, auth.GetPrincipal(ctx).CustomerID, request.Params.Cursor)
	return api.ListOrders200JSONResponse(page), err
}

func (h Handler) GetOrder(ctx context.Context, request api.GetOrderRequestObject) (api.GetOrderResponseObject, error) {
	response, err := getOrderResponse(ctx, h.Service.DB.WithContext(ctx), auth.GetPrincipal(ctx).CustomerID, request.ID)
	return api.GetOrder200JSONResponse(response), err
}

func (h Handler) CancelOrder(ctx context.Context, request api.CancelOrderRequestObject) (api.CancelOrderResponseObject, error) {
	customerID := auth.GetPrincipal(ctx).CustomerID
	response, err := confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.Order, error) {
		if err := cancelOrder(tx, customerID, request.ID); err != nil {
			return api.Order{}, err
		}
		return getOrderResponse(ctx, tx, customerID, request.ID)
	})
	return api.CancelOrder200JSONResponse(response), err
}
