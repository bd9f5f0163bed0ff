package incident

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
	"enedra/server/internal/team"
)

// Detail is an incident with the related values that screens show to one viewer.
type Detail struct {
	model.Incident
	EventTitle *string
	TeamName   *string
	AuthorName *string
	IsEditable bool
}

// ownerIDSQL is the user who may change an incident: the current captain, or the organizer who wrote it.
const ownerIDSQL = "CASE incidents.visibility WHEN 'team' THEN teams.captain_id ELSE incidents.author_id END"

// GetIncident returns incidentID, or NotFound unless viewerID may read it.
func (s *Service) GetIncident(ctx context.Context, viewerID, incidentID uuid.UUID) (Detail, error) {
	var detail Detail
	err := selectReadable(s.db.WithContext(ctx), viewerID).Take(&detail, "incidents.id = ?", incidentID).Error
	return detail, apperror.WrapNotFound(err, "incident", incidentID)
}

// ListTeamIncidents returns the incidents of teamID to its captain, latest first.
func (s *Service) ListTeamIncidents(
	ctx context.Context, captainID, teamID uuid.UUID, page pagination.Request,
) (pagination.Page[Detail], error) {
	db := s.db.WithContext(ctx)
	if _, err := team.FindCaptainedTeam(db, captainID, teamID); err != nil {
		return pagination.Page[Detail]{}, err
	}
	return listPage(selectReadable(db, captainID).Where("incidents.team_id = ?", teamID), page)
}

// ListEventIncidents returns to the organizer of eventID their own incidents and the linked team
// incidents, latest first.
func (s *Service) ListEventIncidents(
	ctx context.Context, organizerID, eventID uuid.UUID, page pagination.Request,
) (pagination.Page[Detail], error) {
	db := s.db.WithContext(ctx)
	if err := requireOrganizer(db, organizerID, eventID); err != nil {
		return pagination.Page[Detail]{}, err
	}
	return listPage(selectReadable(db, organizerID).Where("incidents.event_id = ?", eventID), page)
}

func listPage(query *gorm.DB, page pagination.Request) (pagination.Page[Detail], error) {
	var details []Detail
	err := query.Scopes(page.OrderDescending("incidents.occurred_at", "incidents.id")).Find(&details).Error
	return pagination.NewPage(details, page, func(detail Detail) pagination.Cursor {
		return pagination.Cursor{Time: detail.OccurredAt, ID: detail.ID}
	}), err
}

// selectReadable selects the incidents that viewerID owns, and the team incidents linked to their events.
func selectReadable(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("incidents").
		Select(`incidents.*, events.title AS event_title, teams.name AS team_name, users.display_name AS author_name,
			(`+ownerIDSQL+` = ?) IS TRUE AS is_editable`, viewerID).
		Joins(`
			LEFT JOIN events ON events.id = incidents.event_id
			LEFT JOIN teams ON teams.id = incidents.team_id
			LEFT JOIN users ON users.id = incidents.author_id`).
		Where("("+ownerIDSQL+" = ? OR (incidents.visibility = 'team' AND events.organizer_id = ?))", viewerID, viewerID)
}
