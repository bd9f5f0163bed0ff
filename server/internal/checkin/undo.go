package checkin

import (
	"context"

	"github.com/google/uuid"

	"enedra/server/internal/model"
	"enedra/server/internal/registration"
)

// UndoCheckIn returns the registration of checkInID to approved. Undoing twice changes nothing.
func (s *Service) UndoCheckIn(ctx context.Context, organizerID, eventID, checkInID uuid.UUID) (model.CheckIn, error) {
	err := s.registrations.RunWithEventLock(ctx, eventID, func(lock *registration.EventLock) error {
		if err := registration.RequireOrganizer(lock.Event, organizerID); err != nil {
			return err
		}
		checkIn, err := findCheckInByReading(lock.Tx, eventID, checkInID)
		if err != nil || checkIn.UndoneAt != nil {
			return err
		}
		err = lock.Tx.Exec("UPDATE check_ins SET undone_at = ?, revision = DEFAULT WHERE id = ?", lock.Now, checkIn.ID).Error
		if err != nil {
			return err
		}
		return lock.UpdateStatus([]model.Registration{{ID: checkIn.RegistrationID}}, model.RegistrationApproved)
	})
	if err != nil {
		return model.CheckIn{}, err
	}
	return findCheckInByReading(s.db.WithContext(ctx), eventID, checkInID)
}
