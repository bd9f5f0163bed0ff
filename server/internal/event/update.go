package event

import (
	"context"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
	"enedra/server/internal/registration"
)

// UpdateEvent replaces the properties of eventID with input. A published event is checked for
// conflicts again and keeps its registrations, whose players are told what changed.
func (s *Service) UpdateEvent(ctx context.Context, organizer model.User, eventID uuid.UUID, input Input) (Detail, error) {
	err := s.changeEvent(ctx, organizer.ID, eventID, func(lock *registration.EventLock) error {
		if err := validateInput(lock.Tx, organizer.ID, input); err != nil {
			return err
		}
		if lock.Event.Status == model.EventDraft {
			return storeInput(lock, input)
		}
		return updatePublishedEvent(lock, input)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetEvent(ctx, organizer, eventID)
}

func updatePublishedEvent(lock *registration.EventLock, input Input) error {
	if err := validatePublishedChange(lock, input); err != nil {
		return err
	}
	previousTerms, err := loadTerms(lock.Tx, lock.Event.ID)
	if err != nil {
		return err
	}
	if err := storeInput(lock, input); err != nil {
		return err
	}
	if err := bookParts(lock.Tx, lock.Event, input.FieldPartIDs); err != nil {
		return err
	}
	if err := notifyChangedTerms(lock, previousTerms); err != nil {
		return err
	}
	return lock.PromoteWaitlist()
}

func validatePublishedChange(lock *registration.EventLock, input Input) error {
	event := lock.Event
	if err := registration.RequirePublished(event, lock.Now); err != nil {
		return err
	}
	if input.FieldID != event.FieldID {
		return apperror.New(apperror.EventFieldImmutable, "event %s is published on field %s", event.ID, event.FieldID)
	}
	staysInProgress := !lock.Now.Before(event.StartAt) && lock.Now.Before(input.Schedule.EndAt)
	if !staysInProgress {
		if err := requireFutureStart(input.Schedule, lock.Now); err != nil {
			return err
		}
	}
	occupiedCount, err := lock.CountOccupied()
	if err != nil {
		return err
	}
	if input.Capacity < occupiedCount {
		return apperror.New(apperror.CapacityBelowOccupied, "capacity %d is below occupiedCount %d",
			input.Capacity, occupiedCount).WithParams(i18n.Params{"OccupiedCount": occupiedCount})
	}
	return nil
}

func storeInput(lock *registration.EventLock, input Input) error {
	applyInput(&lock.Event, input)
	if err := saveEvent(lock); err != nil {
		return err
	}
	return replacePartsAndRules(lock.Tx, lock.Event.ID, input)
}

func notifyChangedTerms(lock *registration.EventLock, previousTerms model.EventTerms) error {
	currentTerms, err := loadTerms(lock.Tx, lock.Event.ID)
	if err != nil || reflect.DeepEqual(previousTerms, currentTerms) {
		return err
	}
	payload := model.NewEventPayload(model.NotificationEventChanged, lock.Event)
	payload.PreviousTerms, payload.CurrentTerms = &previousTerms, &currentTerms
	return lock.NotifyRegistrants(payload)
}

// loadTerms reads every value from the database, so that equal terms have equal representations.
func loadTerms(tx *gorm.DB, eventID uuid.UUID) (model.EventTerms, error) {
	event, err := registration.FindEvent(tx, eventID)
	if err != nil {
		return model.EventTerms{}, err
	}
	terms := model.EventTerms{Schedule: event.Schedule, FeeCents: event.FeeCents}
	err = tx.Model(&model.FieldPart{}).
		Joins("JOIN event_field_parts ON field_part_id = field_parts.id AND event_id = ?", eventID).
		Order("sort_index").Pluck("name", &terms.PartNames).Error
	if err != nil {
		return model.EventTerms{}, err
	}
	terms.WeaponRules, terms.GrenadeRules, err = listRules(tx, []uuid.UUID{eventID})
	return terms, err
}
