package partner

import (
	"context"

	"porteira/server/internal/api"
)

// Handler serves partner operations.
type Handler struct{ Service *Service }

func (h Handler) ListPartners(ctx context.Context, request api.ListPartnersRequestObject) (api.ListPartnersResponseObject, error) {
	partners, err := h.Service.ListPartners(ctx, request.Params)
	response := make(api.ListPartners200JSONResponse, len(partners))
	for index, partner := range partners {
		response[index] = partner.ToResponse()
	}
	return response, err
}
