package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// RegistrationStatus is the lifecycle state of a Registration.
type RegistrationStatus string

// The values of RegistrationStatus.
const (
	RegistrationPending   RegistrationStatus = "pending"
	RegistrationApproved  RegistrationStatus = "approved"
	RegistrationRejected  RegistrationStatus = "rejected"
	RegistrationCancelled RegistrationStatus = "cancelled"
	RegistrationCheckedIn RegistrationStatus = "checked_in"
)

var (
	// OccupyingStatuses count against the capacity of an event.
	OccupyingStatuses = []RegistrationStatus{RegistrationApproved, RegistrationCheckedIn}
	// ActiveStatuses receive the news of an event.
	ActiveStatuses = []RegistrationStatus{RegistrationPending, RegistrationApproved, RegistrationCheckedIn}
)

// OccupiesCapacity reports whether s is one of OccupyingStatuses.
func (s RegistrationStatus) OccupiesCapacity() bool {
	return slices.Contains(OccupyingStatuses, s)
}

// IsActive reports whether s is one of ActiveStatuses.
func (s RegistrationStatus) IsActive() bool {
	return slices.Contains(ActiveStatuses, s)
}

// Registration is the application of one email to one event.
type Registration struct {
	ID      uuid.UUID
	EventID uuid.UUID
	// UserID is nil until Email signs up. Both are nil after the account is deleted.
	UserID          *uuid.UUID
	Email           *string
	TeamID          *uuid.UUID
	Status          RegistrationStatus
	BookingCode     string
	RejectionReason *string
	CreatedAt       time.Time
	DecidedAt       *time.Time
}

// RegistrationStatusChange records when a registration entered a status.
type RegistrationStatusChange struct {
	RegistrationID uuid.UUID
	Status         RegistrationStatus
	ChangedAt      time.Time
}

// Announcement is a message from the organizer to all registrants.
type Announcement struct {
	ID        uuid.UUID
	EventID   uuid.UUID
	Text      string
	CreatedAt time.Time
}
