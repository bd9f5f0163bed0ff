// Package checkin implements attendee lists, check-ins with chrono readings, event staff and History.
package checkin

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/clock"
	"enedra/server/internal/model"
	"enedra/server/internal/realtime"
	"enedra/server/internal/registration"
)

// Service implements the check-in operations.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	publisher     *realtime.Publisher
	registrations *registration.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, publisher *realtime.Publisher, registrations *registration.Service) *Service {
	return &Service{db: db, clock: clock, publisher: publisher, registrations: registrations}
}

// requireOrganizerOrStaff returns NotFound or Forbidden unless user organizes or staffs event.
func requireOrganizerOrStaff(db *gorm.DB, event model.Event, user model.User) error {
	if err := registration.RequireVisible(event, user.ID); err != nil {
		return err
	}
	if event.IsOrganizer(user.ID) {
		return nil
	}
	var memberCount int64
	err := db.Model(&model.EventStaffMember{}).Where("event_id = ? AND email = ?", event.ID, user.Email).
		Count(&memberCount).Error
	if err != nil {
		return err
	}
	if memberCount == 0 {
		return apperror.New(apperror.Forbidden, "user %s neither organizes nor staffs event %s", user.ID, event.ID)
	}
	return nil
}

// findStaffedEvent returns the event eventID when user organizes or staffs it.
func findStaffedEvent(db *gorm.DB, user model.User, eventID uuid.UUID) (model.Event, error) {
	event, err := registration.FindEvent(db, eventID)
	if err != nil {
		return model.Event{}, err
	}
	return event, requireOrganizerOrStaff(db, event, user)
}

func listWeaponRules(db *gorm.DB, eventID uuid.UUID) ([]model.WeaponRule, error) {
	var rules []model.WeaponRule
	err := db.Order("category").Find(&rules, "event_id = ?", eventID).Error
	return rules, err
}
