package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
)

const listColumnsSQL = `notifications.*, (
	SELECT registrations.id FROM registrations JOIN events ON events.id = registrations.event_id
	WHERE registrations.user_id = notifications.user_id AND event_id = (payload ->> 'eventId')::uuid AND end_at > ?
) AS registration_id`

// ListNotifications returns the notifications of userID, newest first.
func (s *Service) ListNotifications(
	ctx context.Context, userID uuid.UUID, isUnreadOnly bool, page pagination.Request,
) (pagination.Page[model.Notification], error) {
	query := s.buildUserQuery(ctx, userID).Select(listColumnsSQL, s.clock.Now())
	if isUnreadOnly {
		query = query.Where("read_at IS NULL")
	}
	var notifications []model.Notification
	err := query.Scopes(page.OrderDescending("created_at", "id")).Find(&notifications).Error
	return pagination.NewPage(notifications, page, func(notification model.Notification) pagination.Cursor {
		return pagination.Cursor{Time: notification.CreatedAt, ID: notification.ID}
	}), err
}

// MarkRead marks notificationID as read. Marking it twice keeps the first time.
func (s *Service) MarkRead(ctx context.Context, userID, notificationID uuid.UUID) error {
	update := s.buildUserQuery(ctx, userID).Where("id = ?", notificationID).
		Update("read_at", gorm.Expr("coalesce(read_at, ?)", s.clock.Now()))
	if update.Error == nil && update.RowsAffected == 0 {
		return apperror.NewNotFound("notification", notificationID)
	}
	return update.Error
}

// MarkAllRead marks every notification of userID as read.
func (s *Service) MarkAllRead(ctx context.Context, userID uuid.UUID) error {
	return s.buildUserQuery(ctx, userID).Where("read_at IS NULL").Update("read_at", s.clock.Now()).Error
}

func (s *Service) buildUserQuery(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Model(&model.Notification{}).Where("user_id = ?", userID)
}
