package main

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"enedra/server/internal/clock"
	"enedra/server/internal/event"
	"enedra/server/internal/model"
	"enedra/server/internal/registration"
	"enedra/server/internal/team"
)

// demoEvent describes an event relative to today in Athens.
type demoEvent struct {
	title         string
	field         model.Field
	partIndex     int
	dayOffset     int
	arrivalHour   int
	durationHours int
	capacity      int
	feeCents      int
	approvalMode  model.ApprovalMode
}

// createEvents gives the demo player one registration in every status.
func (s *seeder) createEvents(ctx context.Context, users demoUsers, fields demoFields, demoTeam team.Detail) {
	organizer, player, others := users.organizer, users.player, users.otherPlayers
	const manual, auto = model.ApprovalManual, model.ApprovalAuto

	s.rewindClock(72 * time.Hour)
	pineRidge := s.publishEvent(ctx, organizer, demoEvent{"Operation Pine Ridge", fields.woods, 0, 1, 9, 6, 16, 1500, manual})
	warehouse := s.publishEvent(ctx, organizer, demoEvent{"Warehouse CQB", fields.depot, 0, 1, 16, 4, 12, 1200, auto})
	milsim := s.publishEvent(ctx, organizer, demoEvent{"Quarry 24h Milsim", fields.quarry, 0, 7, 10, 26, 120, 4000, manual})
	beginners := s.publishEvent(ctx, organizer, demoEvent{"Beginners' Morning", fields.woods, 1, 7, 11, 3, 30, 0, auto})
	s.publishEvent(ctx, organizer, demoEvent{"Sunday Skirmish", fields.woods, 0, 8, 9, 6, 60, 1000, auto})
	nightRaid := s.publishEvent(ctx, organizer, demoEvent{"Night Raid", fields.depot, 1, 15, 22, 8, 6, 2000, auto})
	sniperDuel := s.publishEvent(ctx, organizer, demoEvent{"Sniper Duel", fields.ridge, 0, 21, 9, 5, 20, 1800, manual})
	convoy := s.publishEvent(ctx, organizer, demoEvent{"Convoy Escort", fields.quarry, 0, 22, 9, 6, 50, 1500, auto})
	draft := demoEvent{"Spring Offensive", fields.woods, 0, 40, 9, 7, 100, 2000, manual}
	lo.Must(s.services.Events.CreateDraft(ctx, organizer, buildEventInput(draft)))

	s.rewindClock(48 * time.Hour)
	approvedIDs := append(s.registerTeam(ctx, pineRidge, demoTeam), s.registerPlayers(ctx, pineRidge, others[2:7]...)...)
	s.registerPlayers(ctx, warehouse, others[:9]...)
	s.registerPlayers(ctx, nightRaid, others[:7]...)
	s.registerPlayers(ctx, nightRaid, player)
	s.registerPlayers(ctx, convoy, player)
	rejectedIDs := s.registerPlayers(ctx, sniperDuel, player)
	cancelledIDs := s.registerPlayers(ctx, beginners, player)

	s.rewindClock(26 * time.Hour)
	s.applyDecision(ctx, pineRidge, registration.Decision{RegistrationIDs: approvedIDs, Status: model.RegistrationApproved})
	s.applyDecision(ctx, sniperDuel, registration.Decision{
		RegistrationIDs: rejectedIDs, Status: model.RegistrationRejected, Reason: "Bolt-action rifles only",
	})
	lo.Must(s.services.Registrations.CancelRegistration(ctx, player, cancelledIDs[0]))
	lo.Must(s.services.Events.CancelEvent(ctx, organizer, convoy.ID, "The access road is closed for repairs."))

	s.rewindClock(2 * time.Hour)
	s.registerPlayers(ctx, pineRidge, others[7:]...)
	s.registerTeam(ctx, milsim, demoTeam)
	lo.Must(s.services.CheckIns.AddStaffMember(ctx, organizer, warehouse.ID, users.captain.Email))
	lo.Must(s.services.Registrations.CreateAnnouncement(ctx, organizer.ID, pineRidge.ID, "Park at the lower gate."))
}

func (s *seeder) publishEvent(ctx context.Context, organizer model.User, demo demoEvent) model.Event {
	draft := lo.Must(s.services.Events.CreateDraft(ctx, organizer, buildEventInput(demo)))
	return lo.Must(s.services.Events.PublishEvent(ctx, organizer, draft.ID)).Event
}

// registerPlayers returns the registration ids of players.
func (s *seeder) registerPlayers(ctx context.Context, event model.Event, players ...model.User) []uuid.UUID {
	return lo.Map(players, func(player model.User, _ int) uuid.UUID {
		s.clock.Advance(11 * time.Minute)
		return lo.Must(s.services.Registrations.RegisterPlayer(ctx, player, event.ID)).ID
	})
}

func (s *seeder) applyDecision(ctx context.Context, event model.Event, decision registration.Decision) {
	lo.Must(s.services.Registrations.DecideRegistrations(ctx, *event.OrganizerID, event.ID, decision))
}

func buildEventInput(demo demoEvent) event.Input {
	today := time.Now().In(clock.Athens)
	arrivalAt := time.Date(today.Year(), today.Month(), today.Day()+demo.dayOffset, demo.arrivalHour, 0, 0, 0, clock.Athens)
	endAt := arrivalAt.Add(time.Duration(demo.durationHours) * time.Hour)
	return event.Input{
		FieldID:      demo.field.ID,
		FieldPartIDs: []uuid.UUID{demo.field.Parts[demo.partIndex].ID},
		Title:        demo.title,
		Description:  "Two factions, three objectives. Meet at the main gate. Full-seal eye protection and biodegradable BBs only.",
		Schedule: model.Schedule{
			ArrivalAt:  arrivalAt,
			BriefingAt: arrivalAt.Add(20 * time.Minute),
			ChronoAt:   arrivalAt.Add(35 * time.Minute),
			StartAt:    arrivalAt.Add(time.Hour),
			DebriefAt:  endAt.Add(-30 * time.Minute),
			EndAt:      endAt,
		},
		Capacity:     demo.capacity,
		FeeCents:     demo.feeCents,
		ApprovalMode: demo.approvalMode,
		WeaponRules: []model.WeaponRule{
			{Category: "pistol", MaxFPS: 330, MagCapacity: new(25)},
			{Category: "smg", MaxFPS: 350, MagCapacity: new(120)},
			{Category: "ar", MaxFPS: 400, MinEngagementM: 10},
			{Category: "dmr", MaxFPS: 450, MinEngagementM: 20, MagCapacity: new(80)},
			{Category: "lmg", MaxFPS: 400, MinEngagementM: 15, MagCapacity: new(2500)},
			{Category: "sniper", MaxFPS: 500, MinEngagementM: 30, MagCapacity: new(50)},
		},
		GrenadeRules: []model.GrenadeRule{
			{Kind: "grenade", Type: "spring", Allowed: true},
			{Kind: "grenade", Type: "gas", Allowed: true, Note: new("Underarm throws only")},
			{Kind: "launcher", Type: "spring", Allowed: true},
		},
	}
}
