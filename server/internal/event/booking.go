package event

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/clock"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
)

// ListBookings returns the bookings of fieldID that overlap the Athens dates from startDate to
// endDate. startDate defaults to today, and endDate to a year after startDate.
func (s *Service) ListBookings(
	ctx context.Context, fieldID uuid.UUID, startDate, endDate *time.Time,
) ([]model.FieldPartBooking, error) {
	db := s.db.WithContext(ctx)
	if err := db.Select("id").Take(&model.Field{}, "id = ? AND archived_at IS NULL", fieldID).Error; err != nil {
		return nil, apperror.WrapNotFound(err, "field", fieldID)
	}
	rangeStart := clock.GetAthensMidnight(lo.FromPtrOr(startDate, s.clock.Now().In(clock.Athens)))
	rangeEnd := clock.GetAthensMidnight(lo.FromPtrOr(endDate, rangeStart.AddDate(1, 0, 0))).AddDate(0, 0, 1)
	if !rangeStart.Before(rangeEnd) {
		return nil, apperror.NewFieldError("endDate", "invalid", nil)
	}
	var bookings []model.FieldPartBooking
	err := selectOverlappingBookings(db, rangeStart, rangeEnd).Find(&bookings, "field_parts.field_id = ?", fieldID).Error
	return bookings, err
}

// bookParts replaces the bookings of event with partIDs, or returns a BookingConflict error.
// The caller holds the lock of the field.
func bookParts(tx *gorm.DB, event model.Event, partIDs []uuid.UUID) error {
	conflicts, err := findBookingConflicts(tx, event, partIDs)
	if err != nil {
		return err
	}
	if len(conflicts) > 0 {
		first := conflicts[0]
		conflictError := apperror.New(apperror.BookingConflict, "event %s overlaps event %s on field part %s",
			event.ID, first.EventID, first.FieldPartID)
		conflictError.Conflicts = conflicts
		return conflictError.WithParams(i18n.Params{"Title": first.EventTitle, "Part": first.FieldPartName})
	}
	bookings := lo.Map(partIDs, func(partID uuid.UUID, _ int) model.FieldPartBooking {
		return model.FieldPartBooking{EventID: event.ID, FieldPartID: partID, ArrivalAt: event.ArrivalAt, EndAt: event.EndAt}
	})
	return replaceEventRows(tx, event.ID, bookings)
}

func findBookingConflicts(tx *gorm.DB, event model.Event, partIDs []uuid.UUID) ([]model.FieldPartBooking, error) {
	var conflicts []model.FieldPartBooking
	err := selectOverlappingBookings(tx, event.ArrivalAt, event.EndAt).
		Find(&conflicts, "bookings.field_part_id IN ? AND bookings.event_id <> ?", partIDs, event.ID).Error
	return conflicts, err
}

func selectOverlappingBookings(db *gorm.DB, rangeStart, rangeEnd time.Time) *gorm.DB {
	return db.Table("field_part_bookings AS bookings").
		Select("bookings.*, events.title AS event_title, field_parts.name AS field_part_name").
		Joins("JOIN events ON events.id = bookings.event_id").
		Joins("JOIN field_parts ON field_parts.id = bookings.field_part_id").
		Where("tstzrange(bookings.arrival_at, bookings.end_at) && tstzrange(?, ?)", rangeStart, rangeEnd).
		Order("bookings.arrival_at, field_parts.sort_index")
}
