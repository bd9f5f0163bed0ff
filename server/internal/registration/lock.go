package registration

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"enedra/server/internal/clock"
	"enedra/server/internal/database"
	"enedra/server/internal/model"
	"enedra/server/internal/notification"
)

// EventLock is a transaction that holds the row lock of one event. Every change of a registration's
// status goes through it, which is what keeps an event within its capacity.
type EventLock struct {
	Tx    *gorm.DB
	Event model.Event
	// Now is the time at which the lock was acquired.
	Now        time.Time
	changedIDs []uuid.UUID
	// hasQueueMoved is true once an existing registration has entered or left the pending status.
	hasQueueMoved bool
}

// LockEvent locks the event eventID until tx ends. The lock order is field, event, registration.
func LockEvent(tx *gorm.DB, clock clock.Clock, eventID uuid.UUID) (*EventLock, error) {
	event, err := FindEvent(tx.Clauses(database.RowLock), eventID)
	if err != nil {
		return nil, err
	}
	return &EventLock{Tx: tx, Event: event, Now: clock.Now()}, nil
}

// CountOccupied returns the number of approved and checked-in registrations. It must stay a
// separate statement: one that also took the lock would count from a snapshot made before the wait.
func (l *EventLock) CountOccupied() (int, error) {
	var occupiedCount int64
	// The statuses are literals, so that the statement can use the index registrations_occupying.
	err := l.Tx.Model(&model.Registration{}).
		Where("event_id = ? AND status IN ('approved', 'checked_in')", l.Event.ID).
		Count(&occupiedCount).Error
	return int(occupiedCount), err
}

// UpdateStatus moves registrations to status and records the change. It checks no capacity and
// notifies nobody.
func (l *EventLock) UpdateStatus(registrations []model.Registration, status model.RegistrationStatus) error {
	return l.updateRegistrations(registrations, status, map[string]any{})
}

// MarkChanged includes registrationID in PublishChanges after a change that is not one of status.
func (l *EventLock) MarkChanged(registrationID uuid.UUID) {
	l.changedIDs = append(l.changedIDs, registrationID)
}

// NotifyPlayers enqueues payload for the players of registrations.
func (l *EventLock) NotifyPlayers(registrations []model.Registration, payload model.NotificationPayload) error {
	emails := lo.FilterMap(registrations, func(registration model.Registration, _ int) (string, bool) {
		return lo.FromPtr(registration.Email), registration.Email != nil
	})
	return notification.Enqueue(l.Tx, l.Now, emails, payload)
}

// NotifyRegistrants enqueues payload for every pending, approved and checked-in player.
func (l *EventLock) NotifyRegistrants(payload model.NotificationPayload) error {
	var registrations []model.Registration
	err := l.Tx.Select("email").
		Find(&registrations, "event_id = ? AND status IN ?", l.Event.ID, model.ActiveStatuses).Error
	if err != nil {
		return err
	}
	return l.NotifyPlayers(registrations, payload)
}

func (l *EventLock) countRemainingCapacity() (int, error) {
	occupiedCount, err := l.CountOccupied()
	return l.Event.Capacity - occupiedCount, err
}

// updateRegistrations sets status and otherColumns on registrations in one statement.
func (l *EventLock) updateRegistrations(
	registrations []model.Registration, status model.RegistrationStatus, otherColumns map[string]any,
) error {
	if len(registrations) == 0 {
		return nil
	}
	columns := lo.Assign(otherColumns, map[string]any{"status": status})
	err := l.Tx.Model(&model.Registration{}).Where("id IN ?", collectIDs(registrations)).Updates(columns).Error
	if err != nil {
		return err
	}
	for index, registration := range registrations {
		if registration.Status == model.RegistrationPending || status == model.RegistrationPending {
			l.hasQueueMoved = true
		}
		registrations[index].Status = status
	}
	return l.recordStatusChanges(registrations)
}

func (l *EventLock) recordStatusChanges(registrations []model.Registration) error {
	l.changedIDs = append(l.changedIDs, collectIDs(registrations)...)
	changes := lo.Map(registrations, func(registration model.Registration, _ int) model.RegistrationStatusChange {
		return model.RegistrationStatusChange{RegistrationID: registration.ID, Status: registration.Status, ChangedAt: l.Now}
	})
	return l.Tx.Create(&changes).Error
}

func collectIDs(registrations []model.Registration) []uuid.UUID {
	return lo.Map(registrations, func(registration model.Registration, _ int) uuid.UUID { return registration.ID })
}
