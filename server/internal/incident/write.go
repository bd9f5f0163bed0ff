package incident

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/database"
	"enedra/server/internal/model"
	"enedra/server/internal/team"
)

// maxClockSkew is how far ahead of the server the clock of a phone may be.
const maxClockSkew = 24 * time.Hour

// Input holds the properties of an incident that its author enters.
type Input struct {
	// ID is read only on creation, which generates one when it is uuid.Nil.
	ID         uuid.UUID
	OccurredAt time.Time
	Severity   string
	Text       string
	// EventID links a team incident to an event. An organizer incident ignores it.
	EventID *uuid.UUID
}

// CreateTeamIncident records an incident of teamID by its captain.
func (s *Service) CreateTeamIncident(ctx context.Context, captainID, teamID uuid.UUID, input Input) (Detail, error) {
	incident := model.Incident{TeamID: &teamID, Visibility: model.IncidentVisibilityTeam}
	return s.createIncident(ctx, captainID, incident, input, func(tx *gorm.DB) error {
		_, err := team.FindCaptainedTeam(tx.Clauses(database.RowLock), captainID, teamID)
		return err
	})
}

// CreateEventIncident records an incident of eventID that only its organizer can read.
func (s *Service) CreateEventIncident(ctx context.Context, organizerID, eventID uuid.UUID, input Input) (Detail, error) {
	incident := model.Incident{EventID: &eventID, Visibility: model.IncidentVisibilityOrganizer}
	return s.createIncident(ctx, organizerID, incident, input, func(tx *gorm.DB) error {
		return requireOrganizer(tx.Clauses(database.RowLock), organizerID, eventID)
	})
}

// UpdateIncident replaces the properties of incidentID with input.
func (s *Service) UpdateIncident(ctx context.Context, userID, incidentID uuid.UUID, input Input) (Detail, error) {
	db := s.db.WithContext(ctx)
	incident, err := s.findEditableIncident(ctx, userID, incidentID)
	if err != nil {
		return Detail{}, err
	}
	if err := s.applyInput(db, &incident, input); err != nil {
		return Detail{}, err
	}
	if err := db.Select("occurred_at", "severity", "text", "event_id").Updates(&incident).Error; err != nil {
		return Detail{}, err
	}
	return s.GetIncident(ctx, userID, incidentID)
}

// DeleteIncident deletes incidentID.
func (s *Service) DeleteIncident(ctx context.Context, userID, incidentID uuid.UUID) error {
	incident, err := s.findEditableIncident(ctx, userID, incidentID)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Delete(&incident).Error
}

// createIncident completes and inserts incident if authorize, which locks its team or event, succeeds.
// When input.ID exists, the request is a retry and updates that incident.
func (s *Service) createIncident(
	ctx context.Context, authorID uuid.UUID, incident model.Incident, input Input, authorize func(*gorm.DB) error,
) (Detail, error) {
	incident.ID, incident.AuthorID, incident.CreatedAt = cmp.Or(input.ID, model.NewID()), &authorID, s.clock.Now()
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := authorize(tx); err != nil {
			return err
		}
		if err := s.applyInput(tx, &incident, input); err != nil {
			return err
		}
		return tx.Create(&incident).Error
	})
	if database.IsDuplicateID(err, "incidents") {
		return s.UpdateIncident(ctx, authorID, incident.ID, input)
	}
	if err != nil {
		return Detail{}, err
	}
	return s.GetIncident(ctx, authorID, incident.ID)
}

func (s *Service) findEditableIncident(ctx context.Context, userID, incidentID uuid.UUID) (model.Incident, error) {
	detail, err := s.GetIncident(ctx, userID, incidentID)
	if err != nil {
		return model.Incident{}, err
	}
	if !detail.IsEditable {
		return model.Incident{}, apperror.New(apperror.Forbidden, "user %s may only read incident %s", userID, incidentID)
	}
	return detail.Incident, nil
}

// applyInput validates input and copies it to incident.
func (s *Service) applyInput(db *gorm.DB, incident *model.Incident, input Input) error {
	if input.OccurredAt.After(s.clock.Now().Add(maxClockSkew)) {
		return apperror.NewFieldError("occurredAt", "incident_date", nil)
	}
	incident.OccurredAt, incident.Severity, incident.Text = input.OccurredAt, input.Severity, input.Text
	if incident.Visibility == model.IncidentVisibilityOrganizer {
		return nil
	}
	// An existing link stays valid after its event is archived or its members register again alone.
	if input.EventID != nil && (incident.EventID == nil || *incident.EventID != *input.EventID) {
		if err := requireTeamRegistration(db, *incident.TeamID, *input.EventID); err != nil {
			return err
		}
	}
	incident.EventID = input.EventID
	return nil
}

func requireTeamRegistration(db *gorm.DB, teamID, eventID uuid.UUID) error {
	var registrationCount int64
	err := db.Table("registrations").Joins("JOIN events ON events.id = event_id").
		Where("team_id = ? AND event_id = ? AND events.archived_at IS NULL", teamID, eventID).
		Count(&registrationCount).Error
	if err == nil && registrationCount == 0 {
		return apperror.NewFieldError("eventId", "incident_event", nil)
	}
	return err
}
