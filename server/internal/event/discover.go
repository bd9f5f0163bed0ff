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
	query := s.selectOpenEvents(db, filter)
	if filter.Center != nil {
		// EXISTS skips the scan of events when no field is nearby. With IS TRUE, PostgreSQL hashes the
		// nearby fields once and does not join a field to each event.
		nearbyFieldIDs := selectNearbyFields(db, filter).Select("id")
		query = query.Where("EXISTS (?) AND field_id IN (?) IS TRUE", nearbyFieldIDs, nearbyFieldIDs)
	}
	return s.listSummaryPage(db, viewer, query, soonestFirst, page)
}

// DiscoverFields returns the fields of the events on every page of DiscoverEvents, by name.
func (s *Service) DiscoverFields(ctx context.Context, filter DiscoverFilter) ([]DiscoverField, error) {
	db := s.db.WithContext(ctx)
	countQuery := s.selectOpenEvents(db, filter).Select("count(*) AS event_count").Where("field_id = fields.id")
	var fields []DiscoverField
	err := selectNearbyFields(db, filter).Select("id, name, region, lat, lng, event_count").
		Joins("JOIN LATERAL (?) AS counts ON event_count > 0", countQuery).Order("name, id").Find(&fields).Error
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
	return query
}

func selectNearbyFields(db *gorm.DB, filter DiscoverFilter) *gorm.DB {
	query := db.Table("fields")
	if center := filter.Center; center != nil {
		query = query.Where("calculate_distance_km(lat, lng, ?, ?) <= ?", center.Lat, center.Lng, filter.RadiusKm)
	}
	return query
}
