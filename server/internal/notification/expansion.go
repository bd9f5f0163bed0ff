package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/model"
	"enedra/server/internal/realtime"
)

const nearbyRadiusKm = 100

var toggleColumnsByKind = map[model.NotificationKind]string{
	model.NotificationKindApproval:    "notify_approvals",
	model.NotificationKindTeamRequest: "notify_team",
	model.NotificationKindNewEvent:    "notify_events",
}

// An id is the time half of one version 7 UUID and a random half, so that notifications with equal
// created_at sort in the order of their creation.
const insertNotificationsSQL = `
	INSERT INTO notifications (id, user_id, kind, payload, created_at)
	SELECT (left(?, 19) || right(gen_random_uuid()::text, 17))::uuid, recipients.id, ?, ?, ?
	FROM (?) AS recipients
	RETURNING user_id`

// expandOutboxEntry stores one notification and, for some types, one mail per recipient of entryID.
func (s *Service) expandOutboxEntry(ctx context.Context, tx *gorm.DB, entryID int64) error {
	var entry model.NotificationOutboxEntry
	if err := tx.Take(&entry, entryID).Error; err != nil {
		return err
	}
	kind, isKnownType := model.NotificationKindsByType[entry.Payload.Type]
	if !isKnownType {
		return fmt.Errorf("notification type %q is unknown", entry.Payload.Type)
	}
	if err := addEventDetails(tx, &entry.Payload); err != nil {
		return err
	}
	recipientQuery := s.buildRecipientQuery(tx, entry).Select("users.id").Where(toggleColumnsByKind[kind])
	var userIDs []uuid.UUID
	err := tx.Raw(insertNotificationsSQL, model.NewID().String(), kind, entry.Payload, entry.CreatedAt, recipientQuery).
		Pluck("user_id", &userIDs).Error
	if err != nil {
		return err
	}
	// PostgreSQL sends a NOTIFY of tx at the commit. A failed one aborts tx, so the entry is retried.
	realtime.NewPublisher(tx, s.logger).PublishToUsers(ctx, userIDs, realtime.Message{Type: realtime.NotificationCreated})
	return enqueueMails(tx, entry, kind)
}

func addEventDetails(tx *gorm.DB, payload *model.NotificationPayload) error {
	if payload.EventID == nil {
		return nil
	}
	var details struct {
		FieldName string
		ArrivalAt time.Time
	}
	err := tx.Table("events").Select("fields.name AS field_name", "arrival_at").
		Joins("JOIN fields ON fields.id = events.field_id").Find(&details, "events.id = ?", payload.EventID).Error
	payload.FieldName, payload.ArrivalAt = details.FieldName, details.ArrivalAt
	return err
}

// buildRecipientQuery selects the users that entry addresses, whatever their toggles.
func (s *Service) buildRecipientQuery(tx *gorm.DB, entry model.NotificationOutboxEntry) *gorm.DB {
	if entry.Payload.Type != model.NotificationEventPublished {
		return tx.Table("users").Where("email IN ?", entry.RecipientEmails)
	}
	return tx.Table("users").
		Joins("JOIN events ON events.id = ?", entry.Payload.EventID).
		Joins("JOIN fields ON fields.id = events.field_id").
		Where("events.status = 'published' AND events.start_at > ?", s.clock.Now()).
		Where("users.id <> events.organizer_id").
		Where("home_lat IS NULL OR calculate_distance_km(home_lat, home_lng, lat, lng) <= ?", nearbyRadiusKm)
}
