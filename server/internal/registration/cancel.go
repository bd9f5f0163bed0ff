package registration

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/clock"
	"enedra/server/internal/model"
)

// CancelRegistration cancels the registration of user and promotes the oldest waitlisted one.
// Cancelling twice changes nothing.
func (s *Service) CancelRegistration(ctx context.Context, user model.User, registrationID uuid.UUID) (Detail, error) {
	db := s.db.WithContext(ctx)
	var registration model.Registration
	if err := db.Take(&registration, "id = ? AND email = ?", registrationID, user.Email).Error; err != nil {
		return Detail{}, apperror.WrapNotFound(err, "registration", registrationID)
	}
	err := s.RunWithEventLock(ctx, registration.EventID, func(lock *EventLock) error {
		if err := RequireOpen(lock.Event, user.ID, lock.Now); err != nil {
			return err
		}
		// The status may have changed during the wait for the lock.
		if err := lock.Tx.Take(&registration).Error; err != nil {
			return err
		}
		switch registration.Status {
		case model.RegistrationPending, model.RegistrationApproved:
			return lock.CancelRegistrations([]model.Registration{registration})
		case model.RegistrationCancelled:
			return nil
		default:
			return apperror.New(apperror.InvalidTransition, "registration %s is %s", registrationID, registration.Status)
		}
	})
	if err != nil {
		return Detail{}, err
	}
	return findPlayerDetail(db, user, registration.EventID)
}

// CancelRegistrations cancels registrations and gives the freed capacity to the waitlist.
func (l *EventLock) CancelRegistrations(registrations []model.Registration) error {
	if err := l.UpdateStatus(registrations, model.RegistrationCancelled); err != nil {
		return err
	}
	return l.PromoteWaitlist()
}

// CancelFutureRegistrations cancels the pending and approved registrations that equal match in its
// non-zero properties, at events that have not started. Pass each lock to PublishChanges after the commit.
func CancelFutureRegistrations(tx *gorm.DB, clock clock.Clock, match model.Registration) ([]*EventLock, error) {
	selectCancellable := func() *gorm.DB {
		return tx.Model(&model.Registration{}).Where(&match).Where("status IN ('pending', 'approved')")
	}
	var eventIDs []uuid.UUID
	err := tx.Model(&model.Event{}).Order("id").
		Where("status = 'published' AND start_at > ? AND id IN (?)", clock.Now(), selectCancellable().Select("event_id")).
		Pluck("id", &eventIDs).Error
	if err != nil {
		return nil, err
	}
	var locks []*EventLock
	for _, eventID := range eventIDs {
		lock, err := LockEvent(tx, clock, eventID)
		if err != nil {
			return nil, err
		}
		var registrations []model.Registration
		if err := selectCancellable().Find(&registrations, "event_id = ?", eventID).Error; err != nil {
			return nil, err
		}
		if err := lock.CancelRegistrations(registrations); err != nil {
			return nil, err
		}
		locks = append(locks, lock)
	}
	return locks, nil
}
