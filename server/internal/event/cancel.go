package event

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
	"enedra/server/internal/registration"
)

// CancelEvent frees the parts of eventID and tells its registrants reason. Registrations and
// check-ins stay. Cancelling twice changes nothing.
func (s *Service) CancelEvent(ctx context.Context, organizer model.User, eventID uuid.UUID, reason string) (Detail, error) {
	err := s.changeEvent(ctx, organizer.ID, eventID, func(lock *registration.EventLock) error {
		if lock.Event.Status == model.EventDraft {
			return apperror.New(apperror.EventNotPublished, "event %s is a draft; delete it instead", eventID)
		}
		return cancelLockedEvent(lock, reason)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetEvent(ctx, organizer, eventID)
}

// DeleteEvent deletes eventID, or archives it when registrations or incidents refer to it.
func (s *Service) DeleteEvent(ctx context.Context, organizerID, eventID uuid.UUID) error {
	return s.changeEvent(ctx, organizerID, eventID, func(lock *registration.EventLock) error {
		occupiedCount, err := lock.CountOccupied()
		if err != nil {
			return err
		}
		if occupiedCount > 0 && lock.Event.Status != model.EventCancelled {
			return apperror.New(apperror.EventHasPlayers, "event %s has occupiedCount %d", eventID, occupiedCount)
		}
		if lock.Event.Status != model.EventDraft {
			if err := cancelLockedEvent(lock, ""); err != nil {
				return err
			}
		}
		deletion := lock.Tx.Where(model.EventHasNoHistorySQL).Delete(&lock.Event)
		if deletion.Error != nil || deletion.RowsAffected == 1 {
			return deletion.Error
		}
		lock.Event.ArchivedAt = &lock.Now
		return saveEvent(lock)
	})
}

func cancelLockedEvent(lock *registration.EventLock, reason string) error {
	previousStatus := lock.Event.GetStatusAt(lock.Now)
	if previousStatus == model.EventCancelled {
		return nil
	}
	lock.Event.Status, lock.Event.CancellationReason = model.EventCancelled, lo.EmptyableToPtr(reason)
	if err := saveEvent(lock); err != nil {
		return err
	}
	if err := lock.Tx.Delete(&model.FieldPartBooking{}, "event_id = ?", lock.Event.ID).Error; err != nil {
		return err
	}
	if previousStatus == model.EventFinished {
		return nil
	}
	payload := model.NewEventPayload(model.NotificationEventCancelled, lock.Event)
	payload.Text = reason
	return lock.NotifyRegistrants(payload)
}
