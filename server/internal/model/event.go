package model

import (
	"time"

	"github.com/google/uuid"
)

// EventStatus is the lifecycle state of an Event.
type EventStatus string

// The values of EventStatus.
const (
	EventDraft     EventStatus = "draft"
	EventPublished EventStatus = "published"
	EventCancelled EventStatus = "cancelled"
	EventFinished  EventStatus = "finished"
)

// ApprovalMode says whether the organizer or the remaining capacity decides on registrations.
type ApprovalMode string

// The values of ApprovalMode.
const (
	ApprovalManual ApprovalMode = "manual"
	ApprovalAuto   ApprovalMode = "auto"
)

// Event is one game on one field.
type Event struct {
	ID      uuid.UUID
	FieldID uuid.UUID
	// OrganizerID is nil after the organizer deletes their account.
	OrganizerID *uuid.UUID
	Title       string
	Description string
	Schedule
	Capacity           int
	FeeCents           int
	ApprovalMode       ApprovalMode
	Status             EventStatus
	CancellationReason *string
	CreatedAt          time.Time
	ArchivedAt         *time.Time
}

// IsOrganizer reports whether userID organizes e.
func (e Event) IsOrganizer(userID uuid.UUID) bool {
	return e.OrganizerID != nil && *e.OrganizerID == userID
}

// IsVisibleTo reports whether userID may know that e exists.
func (e Event) IsVisibleTo(userID uuid.UUID) bool {
	return e.ArchivedAt == nil && (e.Status != EventDraft || e.IsOrganizer(userID))
}

// EventHasNoHistorySQL matches the rows of "events" that may be deleted and need not be archived.
const EventHasNoHistorySQL = `
	NOT EXISTS (SELECT FROM registrations WHERE event_id = events.id)
	AND NOT EXISTS (SELECT FROM incidents WHERE event_id = events.id)`

// GetStatusAt returns the status at now, without waiting for the job that stores EventFinished.
func (e Event) GetStatusAt(now time.Time) EventStatus {
	if e.Status == EventPublished && !now.Before(e.EndAt) {
		return EventFinished
	}
	return e.Status
}

// EventFieldPart says that an event uses a field part.
type EventFieldPart struct {
	EventID     uuid.UUID
	FieldPartID uuid.UUID
}

// FieldPartBooking reserves a field part for the half-open range [ArrivalAt, EndAt).
type FieldPartBooking struct {
	EventID       uuid.UUID
	FieldPartID   uuid.UUID
	ArrivalAt     time.Time
	EndAt         time.Time
	EventTitle    string `gorm:"->"`
	FieldPartName string `gorm:"->"`
}

// EventStaffMember lets the account with Email check players in at one event.
type EventStaffMember struct {
	ID      uuid.UUID
	EventID uuid.UUID
	Email   string
	AddedAt time.Time
}

// EventTerms holds the properties of an event whose change is announced to its registrants.
type EventTerms struct {
	Schedule     Schedule      `json:"schedule"`
	PartNames    []string      `json:"partNames"`
	FeeCents     int           `json:"feeCents"`
	WeaponRules  []WeaponRule  `json:"weaponRules"`
	GrenadeRules []GrenadeRule `json:"grenadeRules"`
}
