package main

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"enedra/server/internal/model"
	"enedra/server/internal/team"
)

// createTeams returns the team of the demo captain, which has an invitee and a join request. The
// demo player is its member and is invited to another team.
func (s *seeder) createTeams(ctx context.Context, users demoUsers) team.Detail {
	teams, others := s.services.Teams, users.otherPlayers

	wolves := lo.Must(teams.CreateTeam(ctx, users.captain, team.Input{
		Name:        "Attica Wolves",
		Description: "Woodland and milsim. We play most Sundays.",
		Links: []model.TeamLink{
			{Type: "instagram", URL: "https://example.com/instagram"},
			{Type: "web", URL: "https://example.com"},
		},
	}))
	for _, member := range []model.User{users.player, others[0], others[1]} {
		lo.Must(teams.InviteMembers(ctx, users.captain.ID, wolves.ID, []string{member.Email}))
		lo.Must(teams.JoinTeam(ctx, member, wolves.ID))
	}
	lo.Must(teams.InviteMembers(ctx, users.captain.ID, wolves.ID, []string{"alex@example.com"}))
	lo.Must(teams.JoinTeam(ctx, others[3], wolves.ID))

	hawks := lo.Must(teams.CreateTeam(ctx, others[2], team.Input{Name: "Γεράκια Πειραιά"}))
	lo.Must(teams.InviteMembers(ctx, others[2].ID, hawks.ID, []string{users.player.Email}))

	return lo.Must(teams.GetTeam(ctx, users.captain, wolves.ID))
}

// registerTeam returns the registration ids of all members of demoTeam.
func (s *seeder) registerTeam(ctx context.Context, event model.Event, demoTeam team.Detail) []uuid.UUID {
	memberIDs := lo.Map(demoTeam.Members, func(member team.Member, _ int) uuid.UUID { return member.ID })
	result := lo.Must(s.services.Teams.RegisterTeam(ctx, *demoTeam.CaptainID, event.ID, demoTeam.ID, memberIDs))
	return lo.Map(result.Created, func(registration team.Registration, _ int) uuid.UUID { return registration.ID })
}
