package model

import (
	"time"

	"github.com/google/uuid"
)

// IncidentVisibility says who owns an Incident.
type IncidentVisibility string

// The values of IncidentVisibility.
const (
	// IncidentVisibilityTeam is readable by the captain and by the organizer of the linked event.
	IncidentVisibilityTeam IncidentVisibility = "team"
	// IncidentVisibilityOrganizer is readable by its author only.
	IncidentVisibilityOrganizer IncidentVisibility = "organizer"
)

// Incident is a private report by a captain or an organizer.
type Incident struct {
	ID      uuid.UUID
	EventID *uuid.UUID
	TeamID  *uuid.UUID
	// AuthorID is nil after the author deletes their account.
	AuthorID   *uuid.UUID
	OccurredAt time.Time
	Severity   string
	Text       string
	Visibility IncidentVisibility
	CreatedAt  time.Time
}
