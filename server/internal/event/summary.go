package event

import (
	"gorm.io/gorm"

	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
	"enedra/server/internal/registration"
)

// Summary is an event with the related values that a list row shows. Its Description,
// CancellationReason and CreatedAt are loaded only for a Detail.
type Summary struct {
	model.Event
	FieldName              string
	FieldRegion            string
	FieldLat               float64
	FieldLng               float64
	FieldBoundary          model.Polygon
	FieldParts             []model.FieldPart `gorm:"serializer:json"`
	OccupiedCount          int
	PendingCount           int
	ViewerStatus           *model.RegistrationStatus
	ViewerWaitlistPosition *int
}

// sortOrder is an ORDER BY list over the rows of selectSummariesSQL.
type sortOrder string

const (
	soonestFirst sortOrder = "events.start_at, events.id"
	latestFirst  sortOrder = "events.start_at DESC, events.id DESC"
)

// The subquery has already applied the page limit, so the joins and counts run for one page only.
// LIMIT 1 keeps a join an index lookup; the planner would otherwise hash every field, and every
// registration of the viewer.
const selectSummariesSQL = `
	SELECT events.id, field_id, organizer_id, title, arrival_at, briefing_at, chrono_at, start_at, debrief_at,
		end_at, capacity, fee_cents, approval_mode, events.status, events.archived_at, counts.*,
		fields.name AS field_name, fields.region AS field_region, fields.lat AS field_lat,
		fields.lng AS field_lng, fields.boundary AS field_boundary,
		(
			SELECT json_strip_nulls(json_agg(
				json_build_object('ID', id, 'Name', name, 'Polygon', polygon) ORDER BY sort_index))
			FROM event_field_parts JOIN field_parts ON field_parts.id = field_part_id
			WHERE event_id = events.id
		) AS field_parts,
		registrations.status AS viewer_status,
		` + registration.WaitlistPositionSQL + ` AS viewer_waitlist_position
	FROM (?) AS page
	JOIN events ON events.id = page.id
	CROSS JOIN LATERAL (SELECT * FROM fields WHERE id = events.field_id LIMIT 1) AS fields
	CROSS JOIN LATERAL (
		SELECT count(*) FILTER (WHERE status IN ('approved', 'checked_in')) AS occupied_count,
			count(*) FILTER (WHERE status = 'pending') AS pending_count
		FROM registrations WHERE event_id = events.id
	) AS counts
	LEFT JOIN LATERAL (
		SELECT * FROM registrations WHERE event_id = events.id AND email = ? LIMIT 1
	) AS registrations ON true
	ORDER BY `

// listSummaries returns a Summary, as viewer sees it, for each row of eventsQuery.
func (s *Service) listSummaries(db *gorm.DB, viewer model.User, eventsQuery *gorm.DB, order sortOrder) ([]Summary, error) {
	var summaries []Summary
	err := db.Raw(selectSummariesSQL+string(order), registration.JoinedEventID, eventsQuery.Select("events.id"), viewer.Email).
		Find(&summaries).Error
	now := s.clock.Now()
	for index := range summaries {
		summaries[index].Status = summaries[index].GetStatusAt(now)
	}
	return summaries, err
}

// listSummaryPage applies page and order to eventsQuery and returns the summaries of that page.
func (s *Service) listSummaryPage(
	db *gorm.DB, viewer model.User, eventsQuery *gorm.DB, order sortOrder, page pagination.Request,
) (pagination.Page[Summary], error) {
	pageScope := page.OrderAscending("events.start_at", "events.id")
	if order == latestFirst {
		pageScope = page.OrderDescending("events.start_at", "events.id")
	}
	summaries, err := s.listSummaries(db, viewer, pageScope(eventsQuery), order)
	return pagination.NewPage(summaries, page, func(summary Summary) pagination.Cursor {
		return pagination.Cursor{Time: summary.StartAt, ID: summary.ID}
	}), err
}
