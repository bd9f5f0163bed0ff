package httpapi

import (
	"context"

	"github.com/samber/lo"

	"enedra/server/api"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
	"enedra/server/internal/notification"
	"enedra/server/internal/pagination"
)

func (h *Handlers) ListMyNotifications(
	ctx context.Context, request api.ListMyNotificationsRequestObject,
) (api.ListMyNotificationsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	isUnreadOnly := lo.FromPtr(request.Params.UnreadOnly)
	page, err := h.Notifications.ListNotifications(ctx, getUser(ctx).ID, isUnreadOnly, pageRequest)
	if err != nil {
		return nil, err
	}
	locale := getClient(ctx).Locale
	items := convertSlice(page.Items, func(item model.Notification) api.Notification {
		return convertNotification(item, locale)
	})
	return api.ListMyNotifications200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h *Handlers) MarkNotificationRead(
	ctx context.Context, request api.MarkNotificationReadRequestObject,
) (api.MarkNotificationReadResponseObject, error) {
	return api.MarkNotificationRead204Response{}, h.Notifications.MarkRead(ctx, getUser(ctx).ID, request.NotificationID)
}

func (h *Handlers) MarkAllNotificationsRead(
	ctx context.Context, _ api.MarkAllNotificationsReadRequestObject,
) (api.MarkAllNotificationsReadResponseObject, error) {
	return api.MarkAllNotificationsRead204Response{}, h.Notifications.MarkAllRead(ctx, getUser(ctx).ID)
}

func convertNotification(stored model.Notification, locale i18n.Locale) api.Notification {
	text := notification.RenderText(locale, stored.Payload)
	return api.Notification{
		ID:     stored.ID,
		UserID: stored.UserID,
		Kind:   api.NotificationKind(stored.Kind),
		Payload: api.NotificationPayload{
			Type:           api.NotificationType(stored.Payload.Type),
			EventID:        stored.Payload.EventID,
			RegistrationID: stored.RegistrationID,
			TeamID:         stored.Payload.TeamID,
		},
		Title:     text.Title,
		Body:      text.Body,
		CreatedAt: stored.CreatedAt,
		ReadAt:    stored.ReadAt,
	}
}
