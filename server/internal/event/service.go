// Package event implements the lifecycle of events, their field bookings and the event lists.
package event

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/clock"
	"enedra/server/internal/job"
	"enedra/server/internal/model"
	"enedra/server/internal/realtime"
	"enedra/server/internal/registration"
)

// Service implements the event operations.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	publisher     *realtime.Publisher
	registrations *registration.Service
	fieldLists    *fieldListCache
}

// NewService returns a Service.
func NewService(
	db *gorm.DB, clock clock.Clock, publisher *realtime.Publisher, registrations *registration.Service,
) *Service {
	return &Service{
		db: db, clock: clock, publisher: publisher, registrations: registrations, fieldLists: newFieldListCache(),
	}
}

// ListJobs returns the scheduled work of this package.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "finish_events", Schedule: "@every 1m", Run: s.finishEvents}}
}

func (s *Service) finishEvents(ctx context.Context) error {
	// SKIP LOCKED leaves an event that another replica or a request holds to the next run.
	return s.db.WithContext(ctx).Exec(`
		UPDATE events SET status = 'finished' WHERE id IN (
			SELECT id FROM events WHERE status = 'published' AND start_at < @now AND end_at <= @now
			FOR NO KEY UPDATE SKIP LOCKED
		)`, map[string]any{"now": s.clock.Now()}).Error
}

// changeEvent calls change in a transaction that holds the locks of the organizer's fields and of
// eventID, then publishes what changed. change keeps lock.Event equal to the stored row.
func (s *Service) changeEvent(
	ctx context.Context, organizerID, eventID uuid.UUID, change func(*registration.EventLock) error,
) error {
	var lock *registration.EventLock
	var previousStatus model.EventStatus
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := lockOwnedFields(tx, organizerID); err != nil {
			return err
		}
		if lock, err = registration.LockEvent(tx, s.clock, eventID); err != nil {
			return err
		}
		if err := registration.RequireOrganizer(lock.Event, organizerID); err != nil {
			return err
		}
		previousStatus = lock.Event.Status
		return change(lock)
	})
	if err != nil {
		return err
	}
	s.registrations.PublishChanges(ctx, lock)
	if status := lock.Event.Status; status != model.EventDraft {
		s.publisher.PublishToAll(ctx, realtime.Message{Type: getMessageType(previousStatus, status), EventID: &eventID})
	}
	return nil
}

// lockOwnedFields serializes all booking changes of ownerID, who alone creates events on these
// fields. With the exclusion constraint alone, concurrent publishes deadlock.
func lockOwnedFields(tx *gorm.DB, ownerID uuid.UUID) error {
	return tx.Exec("SELECT FROM fields WHERE owner_id = ? ORDER BY id FOR NO KEY UPDATE", ownerID).Error
}

func getMessageType(previousStatus, status model.EventStatus) realtime.MessageType {
	switch status {
	case previousStatus:
		return realtime.EventUpdated
	case model.EventCancelled:
		return realtime.EventCancelled
	default:
		return realtime.EventPublished
	}
}

// saveEvent writes every column of lock.Event, including the zero values that Updates would skip.
func saveEvent(lock *registration.EventLock) error {
	return lock.Tx.Select("*").Updates(&lock.Event).Error
}
