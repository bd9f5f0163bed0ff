package team

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
)

// Detail is a team with everything that one viewer may read about it.
type Detail struct {
	Summary
	Members      []Member
	JoinRequests []JoinRequest
}

// Member is what one viewer may read of a model.TeamMember.
type Member struct {
	ID      uuid.UUID
	TeamID  uuid.UUID
	Status  model.TeamMemberStatus
	Role    model.TeamRole
	AddedAt time.Time
	// Email is nil unless the viewer is the captain and typed it.
	Email *string
	// UserID, DisplayName and AvatarImageID are nil for an invitee, with or without an account.
	UserID        *uuid.UUID
	DisplayName   *string
	AvatarImageID *uuid.UUID
}

// JoinRequest is a pending request with the public profile of its user.
type JoinRequest struct {
	model.JoinRequest
	DisplayName   string
	AvatarImageID *uuid.UUID
}

// memberColumnsSQL takes the id of the viewer.
const memberColumnsSQL = `
	team_members.id, team_members.team_id, team_members.status, team_members.role, team_members.added_at,
	CASE WHEN team_members.email_entered_by = teams.captain_id AND teams.captain_id = ?
		THEN team_members.email END AS email,
	users.id AS user_id, nullif(users.display_name, '') AS display_name, users.avatar_image_id`

// GetTeam returns the team teamID as viewer sees it.
func (s *Service) GetTeam(ctx context.Context, viewer model.User, teamID uuid.UUID) (Detail, error) {
	db := s.db.WithContext(ctx)
	summary, err := findSummary(db, viewer, teamID)
	if err != nil {
		return Detail{}, err
	}
	detail := Detail{Summary: summary}
	membersQuery := selectMembers(db, viewer.ID).Where("teams.id = ?", teamID)
	switch summary.ViewerRole {
	case RoleCaptain:
		if detail.JoinRequests, err = listPendingJoinRequests(db, teamID); err != nil {
			return Detail{}, err
		}
	case RoleMember:
		membersQuery = membersQuery.Where("team_members.status = 'active'")
	default:
		membersQuery = membersQuery.Where("team_members.role = 'captain'")
	}
	err = membersQuery.Find(&detail.Members).Error
	return detail, err
}

func findSummary(db *gorm.DB, viewer model.User, teamID uuid.UUID) (Summary, error) {
	var summary Summary
	err := selectSummaries(db, viewer).Take(&summary, "teams.id = ?", teamID).Error
	return summary, apperror.WrapNotFound(err, "team", teamID)
}

// selectMembers selects Member rows: the captain, the active members, then the invitees, oldest first.
func selectMembers(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("team_members").Select(memberColumnsSQL, viewerID).Joins(`
		JOIN teams ON teams.id = team_members.team_id
		LEFT JOIN users ON users.id = team_members.user_id AND team_members.status = 'active'`).
		Order("team_members.role <> 'captain', team_members.status <> 'active', team_members.added_at, team_members.id")
}

func listPendingJoinRequests(db *gorm.DB, teamID uuid.UUID) ([]JoinRequest, error) {
	var requests []JoinRequest
	err := db.Table("join_requests").Select("join_requests.*, users.display_name, users.avatar_image_id").
		Joins("JOIN users ON users.id = join_requests.user_id").
		Order("join_requests.created_at, join_requests.id").Limit(pagination.MaxPageSize).
		Find(&requests, "team_id = ? AND status = 'pending'", teamID).Error
	return requests, err
}
