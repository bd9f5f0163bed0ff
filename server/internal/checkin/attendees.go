package checkin

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
	"enedra/server/internal/registration"
)

// Attendee is an approved or checked-in registration. It has no status, so a check-in leaves the
// attendee list unchanged.
type Attendee struct {
	ID          uuid.UUID
	BookingCode string
	DisplayName *string
	// Email is set only for the organizer, and only when DisplayName is nil.
	Email    *string
	TeamName *string
}

// AttendeeList is what a device needs to check players in without a connection.
type AttendeeList struct {
	Event       model.Event
	WeaponRules []model.WeaponRule
	Attendees   []Attendee
	// Digest is the SHA-256 hash of Attendees.
	Digest string
}

// GetAttendeeList returns the attendee list of eventID to its organizer or staff.
func (s *Service) GetAttendeeList(ctx context.Context, user model.User, eventID uuid.UUID) (AttendeeList, error) {
	db := s.db.WithContext(ctx)
	event, err := findStaffedEvent(db, user, eventID)
	if err != nil {
		return AttendeeList{}, err
	}
	event.Status = event.GetStatusAt(s.clock.Now())
	list := AttendeeList{Event: event}
	if list.WeaponRules, err = listWeaponRules(db, eventID); err != nil {
		return AttendeeList{}, err
	}
	if err := selectAttendees(db, event, user.ID).Order("registrations.id").Find(&list.Attendees).Error; err != nil {
		return AttendeeList{}, err
	}
	encodedAttendees, err := json.Marshal(list.Attendees)
	list.Digest = fmt.Sprintf("%x", sha256.Sum256(encodedAttendees))
	return list, err
}

// ReissueBookingCode replaces the booking code of the attendee registrationID and notifies the player.
func (s *Service) ReissueBookingCode(ctx context.Context, organizerID, eventID, registrationID uuid.UUID) (Attendee, error) {
	var attendee Attendee
	err := s.registrations.RunWithEventLock(ctx, eventID, func(lock *registration.EventLock) error {
		if err := registration.RequireOrganizer(lock.Event, organizerID); err != nil {
			return err
		}
		if err := registration.RequirePublished(lock.Event, lock.Now); err != nil {
			return err
		}
		if err := replaceBookingCode(lock, registrationID); err != nil {
			return err
		}
		return selectAttendees(lock.Tx, lock.Event, organizerID).Take(&attendee, "registrations.id = ?", registrationID).Error
	})
	return attendee, err
}

func replaceBookingCode(lock *registration.EventLock, registrationID uuid.UUID) error {
	var ticket model.Registration
	err := lock.Tx.Where("event_id = ? AND status IN ?", lock.Event.ID, model.OccupyingStatuses).
		Take(&ticket, "id = ?", registrationID).Error
	if err != nil {
		return apperror.WrapNotFound(err, "attendee", registrationID)
	}
	if err := lock.Tx.Model(&ticket).Update("booking_code", registration.GenerateBookingCode()).Error; err != nil {
		return err
	}
	lock.MarkChanged(ticket.ID)
	payload := model.NewEventPayload(model.NotificationBookingCodeReissued, lock.Event)
	return lock.NotifyPlayers([]model.Registration{ticket}, payload)
}

// The parameter says whether the viewer may read emails.
const attendeeColumnsSQL = `
	registrations.id, registrations.booking_code, teams.name AS team_name,
	nullif(users.display_name, '') AS display_name,
	CASE WHEN ? AND coalesce(users.display_name, '') = '' THEN registrations.email END AS email`

func selectAttendees(db *gorm.DB, event model.Event, viewerID uuid.UUID) *gorm.DB {
	return db.Table("registrations").Select(attendeeColumnsSQL, event.IsOrganizer(viewerID)).
		Joins("LEFT JOIN users ON users.id = registrations.user_id").
		Joins("LEFT JOIN teams ON teams.id = registrations.team_id").
		Where("registrations.event_id = ? AND registrations.status IN ?", event.ID, model.OccupyingStatuses)
}
