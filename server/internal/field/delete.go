package field

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/database"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
)

// DeleteField deletes fieldID with its drafts, or archives it when other events refer to it.
func (s *Service) DeleteField(ctx context.Context, ownerID, fieldID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := lockOwnedField(tx, ownerID, fieldID); err != nil {
			return err
		}
		return deleteLockedFields(tx, s.clock.Now(), []uuid.UUID{fieldID})
	})
}

// DeleteOwnedFields does what DeleteField does to every field of ownerID, inside tx, after deleting
// their past and cancelled events that nobody has history with. Call it before locking any event.
func DeleteOwnedFields(tx *gorm.DB, now time.Time, ownerID uuid.UUID) error {
	var fieldIDs []uuid.UUID
	err := tx.Model(&model.Field{}).Clauses(database.RowLock).
		Where("owner_id = ?", ownerID).Order("id").Pluck("id", &fieldIDs).Error
	if err != nil {
		return err
	}
	err = tx.Where("status = 'cancelled' OR end_at <= ?", now).Where(model.EventHasNoHistorySQL).
		Delete(&model.Event{}, "field_id IN ?", fieldIDs).Error
	if err != nil {
		return err
	}
	return deleteLockedFields(tx, now, fieldIDs)
}

func deleteLockedFields(tx *gorm.DB, now time.Time, fieldIDs []uuid.UUID) error {
	if err := requireNoUpcomingBooking(tx.Where("events.field_id IN ?", fieldIDs), now, apperror.FieldHasEvents); err != nil {
		return err
	}
	var draftIDs []uuid.UUID
	err := tx.Model(&model.Event{}).Where("field_id IN ? AND status = 'draft'", fieldIDs).Pluck("id", &draftIDs).Error
	if err != nil {
		return err
	}
	if err := deleteOrArchive[model.Event](tx, now, draftIDs, "SELECT FROM incidents WHERE event_id = events.id"); err != nil {
		return err
	}
	return deleteOrArchive[model.Field](tx, now, fieldIDs, "SELECT FROM events WHERE field_id = fields.id")
}

// requireNoUpcomingBooking returns an error with code when a booking that matches the conditions of
// query ends after now. The conditions may use the tables events and field_parts.
func requireNoUpcomingBooking(query *gorm.DB, now time.Time, code apperror.Code) error {
	var booking model.FieldPartBooking
	result := query.Table("field_part_bookings AS bookings").
		Select("bookings.*, events.title AS event_title, field_parts.name AS field_part_name").
		Joins("JOIN events ON events.id = bookings.event_id").
		Joins("JOIN field_parts ON field_parts.id = bookings.field_part_id").
		Order("bookings.arrival_at").Limit(1).Find(&booking, "bookings.end_at > ?", now)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return apperror.New(code, "event %s books field part %s until %s", booking.EventID, booking.FieldPartID, booking.EndAt).
		WithParams(i18n.Params{"Title": booking.EventTitle, "Part": booking.FieldPartName})
}

// deleteOrArchive archives the rows ids of the table of Row for which the subquery referencesSQL
// returns a row, and deletes the others.
func deleteOrArchive[Row any](tx *gorm.DB, now time.Time, ids []uuid.UUID, referencesSQL string) error {
	if err := tx.Where("NOT EXISTS (?)", gorm.Expr(referencesSQL)).Delete(new(Row), "id IN ?", ids).Error; err != nil {
		return err
	}
	return tx.Model(new(Row)).Where("id IN ?", ids).Update("archived_at", now).Error
}
