package team

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"enedra/server/internal/model"
	"enedra/server/internal/registration"
)

// Roster is a team with the registrations of its members for one event.
type Roster struct {
	Team    Summary
	Members []RosterMember
}

// RosterMember is a member with what the captain may read of their registration.
type RosterMember struct {
	Member
	// Registration is nil unless this team made it.
	Registration *Registration `gorm:"serializer:json"`
	// IsRegisteredSeparately is true for an active member who registered alone or with another team.
	IsRegisteredSeparately bool
}

// rosterColumnsSQL takes the ids of the viewer and of the event.
const rosterColumnsSQL = memberColumnsSQL + `,
	CASE WHEN registrations.team_id = teams.id THEN json_build_object(
		'ID', registrations.id, 'MemberID', team_members.id, 'Status', registrations.status,
		'WaitlistPosition', ` + registration.WaitlistPositionSQL + `
	) END AS registration,
	(
		team_members.status = 'active' AND registrations.team_id IS DISTINCT FROM teams.id
		AND registrations.status IN ('pending', 'approved', 'checked_in')
	) IS TRUE AS is_registered_separately`

// ListRosters returns a Roster for eventID of each team that user captains, oldest team first.
func (s *Service) ListRosters(ctx context.Context, user model.User, eventID uuid.UUID) ([]Roster, error) {
	db := s.db.WithContext(ctx)
	event, err := registration.FindEvent(db, eventID)
	if err != nil {
		return nil, err
	}
	if err := registration.RequireVisible(event, user.ID); err != nil {
		return nil, err
	}
	var teams []Summary
	err = selectSummaries(db, user).Order("teams.created_at, teams.id").Find(&teams, "teams.captain_id = ?", user.ID).Error
	if err != nil || len(teams) == 0 {
		return nil, err
	}
	var members []RosterMember
	err = selectMembers(db, user.ID).Select(rosterColumnsSQL, user.ID, eventID).Joins(`
		LEFT JOIN registrations ON registrations.email = team_members.email AND registrations.event_id = ?
		LEFT JOIN events ON events.id = registrations.event_id`, eventID).
		Find(&members, "teams.captain_id = ?", user.ID).Error
	membersByTeamID := lo.GroupBy(members, func(member RosterMember) uuid.UUID { return member.TeamID })
	return lo.Map(teams, func(team Summary, _ int) Roster { return Roster{team, membersByTeamID[team.ID]} }), err
}
