package notification

import (
	"context"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
)

// Handler serves notifications, their preferences and reminders.
type Handler struct{ Service *Service }

func (h Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	page, err := h.Service.ListNotifications(ctx, auth.GetPrincipal(ctx).CustomerID, request.Params.Cursor)
	return api.ListNotifications200JSONResponse(page), err
}

func (h Handler) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	err := h.Service.MarkRead(ctx, auth.GetPrincipal(ctx).CustomerID, request.Body.NewestID)
	return api.MarkNotificationsRead204Response{}, err
}

func (h Handler) ListNotificationPreferences(ctx context.Context, _ api.ListNotificationPreferencesRequestObject) (api.ListNotificationPreferencesResponseObject, error) {
	preferences, err := h.Service.ListPreferences(ctx, auth.GetPrincipal(ctx).CustomerID)
	return api.ListNotificationPreferences200JSONResponse(preferences), err
}

func (h Handler) UpdateNotificationPreference(ctx context.Context, request api.UpdateNotificationPreferenceRequestObject) (api.UpdateNotificationPreferenceResponseObject, error) {
	customerID := auth.GetPrincipal(ctx).CustomerID
	if err := h.Service.UpdatePreference(ctx, customerID, request.Body.Category, request.Body.IsEnabled); err != nil {
		return nil, err
	}
	preferences, err := h.Service.ListPreferences(ctx, customerID)
	return api.UpdateNotificationPreference200JSONResponse(preferences), err
}

func (h Handler) ListReminders(ctx context.Context, _ api.ListRemindersRequestObject) (api.ListRemindersResponseObject, error) {
	reminders, err := h.Service.ListReminders(ctx, auth.GetPrincipal(ctx))
	return api.ListReminders200JSONResponse(reminders), err
}
