package event

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/clock"
	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
)

// DefaultRadiusKm is the Discover radius of a request that has a position and no radius.
const DefaultRadiusKm = 100

// eventDurationBound exceeds the duration of every event, also across a clock change.
const eventDurationBound = (model.MaxScheduleDays + 1) * 24 * time.Hour

// DiscoverFilter narrows DiscoverEvents and DiscoverFields. A nil property matches every event.
type DiscoverFilter struct {
	Center   *model.Position
	RadiusKm float64
	// StartDate and EndDate are inclusive Athens dates. An event matches on every day that it covers.
	StartDate *time.Time
	EndDate   *time.Time
	FieldID   *uuid.UUID
}

// DiscoverField is a field with the number of its events that match a DiscoverFilter.
type DiscoverField struct {
	ID         uuid.UUID
	Name       string
	Region     string
	Lat        float64
	Lng        float64
	EventCount int
}

// DiscoverEvents returns the published events that have not started, soonest first.
func (s *Service) DiscoverEvents(
	ctx context.Context, viewer model.User, filter DiscoverFilter, page pagination.Request,
) (pagination.Page[Summary], error) {
	db := s.db.WithContext(ctx)
	return s.listSummaryPage(db, viewer, s.selectOpenEvents(db, filter), soonestFirst, page)
}

// DiscoverFields returns the fields of the events on every page of DiscoverEvents, by name.
func (s *Service) DiscoverFields(ctx context.Context, filter DiscoverFilter) ([]DiscoverField, error) {
	db := s.db.WithContext(ctx)
	countsQuery := s.selectOpenEvents(db, filter).Select("field_id, count(*) AS event_count").Group("field_id")
	var fields []DiscoverField
	err := db.Raw(`
		SELECT id, name, region, lat, lng, event_count
		FROM (?) AS counts JOIN fields ON fields.id = field_id
		ORDER BY name, id`, countsQuery).Find(&fields).Error
	return fields, err
}

func (s *Service) selectOpenEvents(db *gorm.DB, filter DiscoverFilter) *gorm.DB {
	query := db.Table("events").Where("status = 'published' AND start_at > ?", s.clock.Now())
	// The bounds on start_at exclude no match. They shorten the index scan.
	if filter.StartDate != nil {
		rangeStart := clock.GetAthensMidnight(*filter.StartDate)
		query = query.Where("end_at > ? AND start_at > ?", rangeStart, rangeStart.Add(-eventDurationBound))
	}
	if filter.EndDate != nil {
		rangeEnd := clock.GetAthensMidnight(*filter.EndDate).AddDate(0, 0, 1)
		query = query.Where("arrival_at < ? AND start_at < ?", rangeEnd, rangeEnd.Add(eventDurationBound))
	}
	if filter.FieldID != nil {
		query = query.Where("field_id = ?", *filter.FieldID)
	}
	if center := filter.Center; center != nil {
		// With IS TRUE, PostgreSQL hashes the nearby fields once and does not join a field to each event.
		query = query.Where("field_id IN (SELECT id FROM fields WHERE calculate_distance_km(lat, lng, ?, ?) <= ?) IS TRUE",
			center.Lat, center.Lng, filter.RadiusKm)
	}
	return query
}
