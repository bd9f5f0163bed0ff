package event

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
	"enedra/server/internal/registration"
)

// ViewerRole is the relation of the caller to an event.
type ViewerRole string

// The values of ViewerRole.
const (
	RoleOrganizer ViewerRole = "organizer"
	RoleStaff     ViewerRole = "staff"
	RolePlayer    ViewerRole = "player"
)

// Detail is an event with everything that one viewer may read about it.
type Detail struct {
	Summary
	OrganizerName      string
	ViewerRole         ViewerRole
	WeaponRules        []model.WeaponRule
	GrenadeRules       []model.GrenadeRule
	Announcements      []model.Announcement
	ViewerRegistration *registration.Detail
}

// GetEvent returns the event eventID as viewer sees it.
func (s *Service) GetEvent(ctx context.Context, viewer model.User, eventID uuid.UUID) (Detail, error) {
	db := s.db.WithContext(ctx)
	summaries, err := s.listSummaries(db, viewer, db.Table("events").Where("id = ?", eventID), soonestFirst)
	if err != nil {
		return Detail{}, err
	}
	if len(summaries) == 0 || !summaries[0].IsVisibleTo(viewer.ID) {
		return Detail{}, apperror.NewNotFound("event", eventID)
	}
	details, err := loadDetails(db, viewer, summaries)
	if err != nil {
		return Detail{}, err
	}
	return details[0], nil
}

// loadDetails completes summaries with a number of queries that does not depend on their count.
func loadDetails(db *gorm.DB, viewer model.User, summaries []Summary) ([]Detail, error) {
	eventIDs := lo.Map(summaries, func(summary Summary, _ int) uuid.UUID { return summary.ID })
	rows, err := loadRelatedRows(db, viewer, eventIDs)
	if err != nil {
		return nil, err
	}
	return lo.Map(summaries, func(summary Summary, _ int) Detail { return buildDetail(summary, viewer, rows) }), nil
}

// relatedRows holds the rows that belong to a set of events. Its maps are keyed by event id.
type relatedRows struct {
	detailColumns map[uuid.UUID]detailColumns
	weaponRules   map[uuid.UUID][]model.WeaponRule
	grenadeRules  map[uuid.UUID][]model.GrenadeRule
	announcements map[uuid.UUID][]model.Announcement
	registrations map[uuid.UUID]registration.Detail
	staffEventIDs []uuid.UUID
}

// detailColumns holds the values of one event that a Summary lacks.
type detailColumns struct {
	ID                 uuid.UUID
	Description        string
	CancellationReason *string
	CreatedAt          time.Time
	OrganizerName      string
}

const selectDetailColumnsSQL = `
	SELECT events.id, description, cancellation_reason, events.created_at, users.display_name AS organizer_name
	FROM events LEFT JOIN users ON users.id = events.organizer_id
	WHERE events.id IN ?`

func loadRelatedRows(db *gorm.DB, viewer model.User, eventIDs []uuid.UUID) (relatedRows, error) {
	weaponRules, grenadeRules, err := listRules(db, eventIDs)
	if err != nil {
		return relatedRows{}, err
	}
	registrations, err := registration.ListPlayerDetails(db, viewer, eventIDs)
	if err != nil {
		return relatedRows{}, err
	}
	var announcements []model.Announcement
	var columns []detailColumns
	var staffEventIDs []uuid.UUID
	err = errors.Join(
		db.Order("created_at DESC, id DESC").Find(&announcements, "event_id IN ?", eventIDs).Error,
		db.Raw(selectDetailColumnsSQL, eventIDs).Find(&columns).Error,
		db.Model(&model.EventStaffMember{}).Where("email = ? AND event_id IN ?", viewer.Email, eventIDs).
			Pluck("event_id", &staffEventIDs).Error,
	)
	return relatedRows{
		weaponRules:   lo.GroupBy(weaponRules, func(row model.WeaponRule) uuid.UUID { return row.EventID }),
		grenadeRules:  lo.GroupBy(grenadeRules, func(row model.GrenadeRule) uuid.UUID { return row.EventID }),
		announcements: lo.GroupBy(announcements, func(row model.Announcement) uuid.UUID { return row.EventID }),
		registrations: lo.KeyBy(registrations, func(row registration.Detail) uuid.UUID { return row.EventID }),
		detailColumns: lo.KeyBy(columns, func(row detailColumns) uuid.UUID { return row.ID }),
		staffEventIDs: staffEventIDs,
	}, err
}

func buildDetail(summary Summary, viewer model.User, rows relatedRows) Detail {
	columns := rows.detailColumns[summary.ID]
	summary.Description = columns.Description
	summary.CancellationReason = columns.CancellationReason
	summary.CreatedAt = columns.CreatedAt
	detail := Detail{
		Summary:       summary,
		OrganizerName: columns.OrganizerName,
		ViewerRole:    RolePlayer,
		WeaponRules:   rows.weaponRules[summary.ID],
		GrenadeRules:  rows.grenadeRules[summary.ID],
	}
	if summary.IsOrganizer(viewer.ID) {
		detail.ViewerRole = RoleOrganizer
	} else if slices.Contains(rows.staffEventIDs, summary.ID) {
		detail.ViewerRole = RoleStaff
	}
	viewerRegistration, isRegistered := rows.registrations[summary.ID]
	if isRegistered {
		detail.ViewerRegistration = &viewerRegistration
	}
	if detail.ViewerRole != RolePlayer || viewerRegistration.Status.IsActive() {
		detail.Announcements = rows.announcements[summary.ID]
	}
	return detail
}

// listRules returns the rules of eventIDs in the order in which screens show them.
func listRules(db *gorm.DB, eventIDs []uuid.UUID) ([]model.WeaponRule, []model.GrenadeRule, error) {
	var weaponRules []model.WeaponRule
	var grenadeRules []model.GrenadeRule
	err := errors.Join(
		db.Order("array_position('{pistol,smg,ar,dmr,lmg,mmg,hmg,sniper}', category::text)").
			Find(&weaponRules, "event_id IN ?", eventIDs).Error,
		db.Order("kind, array_position('{spring,gas,pyro}', type)").
			Find(&grenadeRules, "event_id IN ?", eventIDs).Error,
	)
	return weaponRules, grenadeRules, err
}
