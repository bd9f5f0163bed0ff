package main

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"enedra/server/internal/checkin"
	"enedra/server/internal/incident"
	"enedra/server/internal/model"
	"enedra/server/internal/team"
)

// The last measurement is over the limit.
var demoMeasurements = []model.ChronoMeasurement{
	{Role: "ar", FPS: 335, BBWeightG: 0.25},
	{Role: "smg", FPS: 318, BBWeightG: 0.20},
	{Role: "dmr", FPS: 360, BBWeightG: 0.30},
	{Role: "ar", FPS: 420, BBWeightG: 0.20},
}

// createHistory creates finished events at which demoTeam checked in, and incidents at the latest one.
func (s *seeder) createHistory(ctx context.Context, users demoUsers, fields demoFields, demoTeam team.Detail) {
	var event model.Event
	for eventIndex, demo := range []demoEvent{
		{"Quarry Skirmish", fields.quarry, 0, -27, 9, 6, 60, 1500, model.ApprovalAuto},
		{"Depot Breach", fields.depot, 0, -13, 16, 4, 24, 1200, model.ApprovalAuto},
		{"Operation Cold Front", fields.woods, 0, -5, 9, 6, 80, 1500, model.ApprovalAuto},
	} {
		event = s.publishEvent(ctx, users.organizer, demo)
		s.registerTeam(ctx, event, demoTeam)
		s.clock.Set(event.ChronoAt)
		for index, attendee := range lo.Must(s.services.CheckIns.GetAttendeeList(ctx, users.organizer, event.ID)).Attendees {
			s.clock.Advance(2 * time.Minute)
			lo.Must(s.services.CheckIns.CreateCheckIn(ctx, users.organizer, event.ID, checkin.Scan{
				ID:          uuid.New(),
				BookingCode: attendee.BookingCode,
				Measurement: demoMeasurements[(eventIndex+index)%len(demoMeasurements)],
				ScannedAt:   s.clock.Now(),
			}))
		}
	}

	s.clock.Set(event.EndAt)
	lo.Must(s.services.Incidents.CreateTeamIncident(ctx, users.captain.ID, demoTeam.ID, incident.Input{
		OccurredAt: event.StartAt, Severity: "medium", EventID: &event.ID,
		Text: "One of ours was shot from inside the minimum distance near the village.",
	}))
	lo.Must(s.services.Incidents.CreateEventIncident(ctx, users.organizer.ID, event.ID, incident.Input{
		OccurredAt: event.DebriefAt, Severity: "low", Text: "Twisted ankle on the north path. First aid given.",
	}))
}
