package event

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/database"
	"enedra/server/internal/model"
	"enedra/server/internal/notification"
	"enedra/server/internal/registration"
)

// CreateDraft stores input as a draft, which books nothing and is visible to organizer alone.
// When input.ID exists, the request is a retry and updates that event.
func (s *Service) CreateDraft(ctx context.Context, organizer model.User, input Input) (Detail, error) {
	event := model.Event{
		ID: cmp.Or(input.ID, model.NewID()), OrganizerID: &organizer.ID, Status: model.EventDraft, CreatedAt: s.clock.Now(),
	}
	applyInput(&event, input)
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockOwnedFields(tx, organizer.ID); err != nil {
			return err
		}
		if err := validateInput(tx, organizer.ID, input); err != nil {
			return err
		}
		if err := tx.Create(&event).Error; err != nil {
			return err
		}
		return replacePartsAndRules(tx, event.ID, input)
	})
	if database.IsDuplicateID(err, "events") {
		return s.UpdateEvent(ctx, organizer, event.ID, input)
	}
	if err != nil {
		return Detail{}, err
	}
	return s.GetEvent(ctx, organizer, event.ID)
}

// PublishEvent books the parts of the draft eventID and publishes it. Publishing twice changes nothing.
func (s *Service) PublishEvent(ctx context.Context, organizer model.User, eventID uuid.UUID) (Detail, error) {
	err := s.changeEvent(ctx, organizer.ID, eventID, func(lock *registration.EventLock) error {
		if lock.Event.Status != model.EventDraft {
			return registration.RequirePublished(lock.Event, lock.Now)
		}
		if err := requireFutureStart(lock.Event.Schedule, lock.Now); err != nil {
			return err
		}
		var partIDs []uuid.UUID
		err := lock.Tx.Model(&model.EventFieldPart{}).Where("event_id = ?", eventID).Pluck("field_part_id", &partIDs).Error
		if err != nil {
			return err
		}
		// The field or a part may have been archived since the draft was saved.
		if err := requireOwnedParts(lock.Tx, organizer.ID, lock.Event.FieldID, partIDs); err != nil {
			return err
		}
		if err := bookParts(lock.Tx, lock.Event, partIDs); err != nil {
			return err
		}
		lock.Event.Status = model.EventPublished
		if err := saveEvent(lock); err != nil {
			return err
		}
		return notification.EnqueueEventPublished(lock.Tx, lock.Now, lock.Event)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetEvent(ctx, organizer, eventID)
}

func requireFutureStart(schedule model.Schedule, now time.Time) error {
	if !now.Before(schedule.StartAt) {
		return apperror.New(apperror.StartInPast, "startAt %s is not after %s", schedule.StartAt, now)
	}
	return nil
}
