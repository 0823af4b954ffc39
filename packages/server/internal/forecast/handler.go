package forecast

import (
	"context"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/confirmation"
)

// Handler serves forecast and planned entry operations.
type Handler struct{ Service *Service }

func (h Handler) GetForecast(ctx context.Context, request api.GetForecastRequestObject) (api.GetForecastResponseObject, error) {
	forecast, err := h.Service.getForecast(ctx, auth.GetPrincipal(ctx).AccountID, request.Params.MonthCount)
	return api.GetForecast200JSONResponse(forecast), err
}

func (h Handler) PreviewForecast(ctx context.Context, request api.PreviewForecastRequestObject) (api.PreviewForecastResponseObject, error) {
	preview, err := h.Service.previewForecast(ctx, auth.GetPrincipal(ctx).AccountID, request.Params)
	return api.PreviewForecast200JSONResponse(preview), err
}

func (h Handler) CreatePlannedEntry(ctx context.Context, request api.CreatePlannedEntryRequestObject) (api.CreatePlannedEntryResponseObject, error) {
	entry, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.PlannedEntry, error) {
		return CreatePlannedEntry(tx, auth.GetPrincipal(ctx).AccountID, *request.Body)
	})
	return api.CreatePlannedEntry201JSONResponse(entry), err
}

func (h Handler) UpdatePlannedEntry(ctx context.Context, request api.UpdatePlannedEntryRequestObject) (api.UpdatePlannedEntryResponseObject, error) {
	var entry api.PlannedEntry
	err := h.Service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		entry, err = updatePlannedEntry(tx, auth.GetPrincipal(ctx).AccountID, request.ID, *request.Body)
		return err
	})
	return api.UpdatePlannedEntry200JSONResponse(entry), err
}

func (h Handler) DeletePlannedEntry(ctx context.Context, request api.DeletePlannedEntryRequestObject) (api.DeletePlannedEntryResponseObject, error) {
	return confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.DeletePlannedEntry204Response, error) {
		return api.DeletePlannedEntry204Response{}, deletePlannedEntry(tx, auth.GetPrincipal(ctx).AccountID, request.ID)
	})
}
