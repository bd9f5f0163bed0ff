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

// DateRange holds inclusive Athens dates, or nil for no bound. An event matches on every day that it covers.
type DateRange struct {
	StartDate *time.Time
	EndDate   *time.Time
}

// DiscoverFilter narrows DiscoverEvents. A nil property matches every event.
type DiscoverFilter struct {
	Center   *model.Position
	RadiusKm float64
	Dates    DateRange
	FieldID  *uuid.UUID
}

// DiscoverEvents returns the published events that have not started, soonest first.
func (s *Service) DiscoverEvents(
	ctx context.Context, viewer model.User, filter DiscoverFilter, page pagination.Request,
) (pagination.Page[Summary], error) {
	db := s.db.WithContext(ctx)
	query := s.selectOpenEvents(db, filter.Dates)
	if filter.FieldID != nil {
		query = query.Where("field_id = ?", *filter.FieldID)
	}
	if center := filter.Center; center != nil {
		nearbyFieldIDs := db.Table("fields").Select("id").
			Where("calculate_distance_km(lat, lng, ?, ?) <= ?", center.Lat, center.Lng, filter.RadiusKm)
		// EXISTS skips the scan of events when no field is nearby. With IS TRUE, PostgreSQL hashes the
		// nearby fields once and does not join a field to each event.
		query = query.Where("EXISTS (?) AND field_id IN (?) IS TRUE", nearbyFieldIDs, nearbyFieldIDs)
	}
	return s.listSummaryPage(db, viewer, query, soonestFirst, page)
}

func (s *Service) selectOpenEvents(db *gorm.DB, dates DateRange) *gorm.DB {
	query := db.Table("events").Where("status = 'published' AND start_at > ?", s.clock.Now())
	// The bounds on start_at exclude no match. They shorten the index scan.
	if dates.StartDate != nil {
		rangeStart := clock.GetAthensMidnight(*dates.StartDate)
		query = query.Where("end_at > ? AND start_at > ?", rangeStart, rangeStart.Add(-eventDurationBound))
	}
	if dates.EndDate != nil {
		rangeEnd := clock.GetAthensMidnight(*dates.EndDate).AddDate(0, 0, 1)
		query = query.Where("arrival_at < ? AND start_at < ?", rangeEnd, rangeEnd.Add(eventDurationBound))
	}
	return query
}
