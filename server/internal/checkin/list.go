package checkin

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
)

const checkInColumnsSQL = "check_ins.*, registrations.event_id, users.display_name AS scanned_by_name"

// ListCheckIns returns one page of the check-ins of eventID that changed after afterRevision, by
// ascending revision. It includes undone check-ins, so that a device can update its copy.
func (s *Service) ListCheckIns(
	ctx context.Context, user model.User, eventID uuid.UUID, afterRevision int64,
) (checkIns []model.CheckIn, hasMore bool, err error) {
	db := s.db.WithContext(ctx)
	if _, err := findStaffedEvent(db, user, eventID); err != nil {
		return nil, false, err
	}
	err = selectCheckIns(db).Order("revision").Limit(pagination.MaxPageSize+1).
		Find(&checkIns, "registrations.event_id = ? AND revision > ?", eventID, afterRevision).Error
	if len(checkIns) > pagination.MaxPageSize {
		return checkIns[:pagination.MaxPageSize], true, err
	}
	return checkIns, false, err
}

// findCheckInByReading also finds a check-in by its own id, which is that of its initial reading.
func findCheckInByReading(db *gorm.DB, eventID, readingID uuid.UUID) (model.CheckIn, error) {
	var checkIn model.CheckIn
	err := selectCheckIns(db).Where("check_ins.id = (SELECT check_in_id FROM chrono_readings WHERE id = ?)", readingID).
		Take(&checkIn, "registrations.event_id = ?", eventID).Error
	return checkIn, apperror.WrapNotFound(err, "check-in", readingID)
}

func findActiveCheckIn(db *gorm.DB, registrationID uuid.UUID) (model.CheckIn, error) {
	var checkIn model.CheckIn
	err := selectCheckIns(db).Take(&checkIn, "registration_id = ? AND undone_at IS NULL", registrationID).Error
	return checkIn, err
}

func selectCheckIns(db *gorm.DB) *gorm.DB {
	return db.Table("check_ins").Select(checkInColumnsSQL).
		Joins("JOIN registrations ON registrations.id = check_ins.registration_id").
		Joins("LEFT JOIN users ON users.id = check_ins.scanned_by").
		Preload("Readings", func(readings *gorm.DB) *gorm.DB { return readings.Order("measured_at, upload_number") })
}
