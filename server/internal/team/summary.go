package team

import (
	"context"
	"strings"

	"gorm.io/gorm"

	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
)

// ViewerRole is the relation of a user to a team.
type ViewerRole string

// The values of ViewerRole.
const (
	RoleCaptain   ViewerRole = "captain"
	RoleMember    ViewerRole = "member"
	RoleInvitee   ViewerRole = "invitee"
	RoleRequester ViewerRole = "requester"
	RoleNone      ViewerRole = "none"
)

// Summary is a team with the related values that a list row shows to one viewer.
type Summary struct {
	model.Team
	CaptainName string
	ViewerRole  ViewerRole
	// MemberCount includes invitees only for the captain.
	MemberCount int
	// JoinRequestCount is 0 except for the captain.
	JoinRequestCount int
}

const summaryColumnsSQL = `
	teams.*, captains.display_name AS captain_name,
	CASE
		WHEN viewer_members.status = 'active' THEN viewer_members.role
		WHEN viewer_members.id IS NOT NULL THEN 'invitee'
		WHEN viewer_requests.id IS NOT NULL THEN 'requester'
		ELSE 'none'
	END AS viewer_role,
	(
		SELECT count(*) FROM team_members
		WHERE team_id = teams.id AND (status = 'active' OR viewer_members.role = 'captain')
	) AS member_count,
	(
		SELECT count(*) FROM join_requests
		WHERE team_id = teams.id AND status = 'pending' AND viewer_members.role = 'captain'
	) AS join_request_count`

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// SearchTeams returns, newest first, the teams whose name contains every word of searchText.
func (s *Service) SearchTeams(
	ctx context.Context, viewer model.User, searchText string, page pagination.Request,
) (pagination.Page[Summary], error) {
	db := s.db.WithContext(ctx)
	matchingIDs := db.Table("teams").Select("id").Where("archived_at IS NULL")
	for word := range strings.FieldsSeq(searchText) {
		// The subquery normalizes word once, not once per team.
		pattern := "%" + likeEscaper.Replace(word) + "%"
		matchingIDs = matchingIDs.Where("search_name LIKE (SELECT normalize_search_text(?))", pattern)
	}
	// The joins of a Summary run for one page only.
	pageIDs := page.OrderDescending("created_at", "id")(matchingIDs)
	return listSummaryPage(selectSummaries(db, viewer).Where("teams.id IN (?)", pageIDs), page)
}

// ListUserTeams returns, newest first, the teams that user is in, is invited to or asked to join.
func (s *Service) ListUserTeams(
	ctx context.Context, user model.User, page pagination.Request,
) (pagination.Page[Summary], error) {
	query := selectSummaries(s.db.WithContext(ctx), user).Where(`teams.id IN (
		SELECT team_id FROM team_members WHERE email = ?
		UNION SELECT team_id FROM join_requests WHERE user_id = ? AND status = 'pending')`, user.Email, user.ID)
	return listSummaryPage(query, page)
}

func listSummaryPage(query *gorm.DB, page pagination.Request) (pagination.Page[Summary], error) {
	var summaries []Summary
	err := query.Scopes(page.OrderDescending("teams.created_at", "teams.id")).Find(&summaries).Error
	return pagination.NewPage(summaries, page, func(summary Summary) pagination.Cursor {
		return pagination.Cursor{Time: summary.CreatedAt, ID: summary.ID}
	}), err
}

func selectSummaries(db *gorm.DB, viewer model.User) *gorm.DB {
	return db.Table("teams").Select(summaryColumnsSQL).Where("teams.archived_at IS NULL").Joins(`
		JOIN users AS captains ON captains.id = teams.captain_id
		LEFT JOIN team_members AS viewer_members
			ON viewer_members.team_id = teams.id AND viewer_members.email = ?
		LEFT JOIN join_requests AS viewer_requests
			ON viewer_requests.team_id = teams.id AND viewer_requests.user_id = ?
			AND viewer_requests.status = 'pending'`, viewer.Email, viewer.ID)
}
