package test

import (
	"net/http"

	"github.com/google/uuid"

	"enedra/server/api"
)

// BuildIncidentInput returns an incident of medium severity at StartTime. eventID may be nil.
func BuildIncidentInput(text string, eventID *uuid.UUID) api.IncidentInput {
	return api.IncidentInput{OccurredAt: StartTime, Severity: api.IncidentSeverityMedium, Text: text, EventID: eventID}
}

// CreateIncident records text as the captain, linked to eventID unless that is nil.
func (team Team) CreateIncident(t T, text string, eventID *uuid.UUID) api.Incident {
	t.Helper()
	response := team.Captain.Post(t, team.BuildPath("/incidents"), BuildIncidentInput(text, eventID))
	return Decode[api.Incident](t, response, http.StatusCreated)
}

// CreateOrganizerIncident records text for event as s.Organizer.
func (s *Server) CreateOrganizerIncident(t T, event api.Event, text string) api.Incident {
	t.Helper()
	response := s.Organizer.Post(t, BuildEventPath(event, "/incidents"), BuildIncidentInput(text, nil))
	return Decode[api.Incident](t, response, http.StatusCreated)
}
