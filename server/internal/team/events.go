package team

import (
	"context"

	"github.com/google/uuid"

	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
)

// Event is an event with the counts of the registrations that one team made for it.
type Event struct {
	model.Event
	OccupiedCount int
	PendingCount  int
}

const eventColumnsSQL = `
	events.*,
	count(*) FILTER (WHERE registrations.status IN ('approved', 'checked_in')) AS occupied_count,
	count(*) FILTER (WHERE registrations.status = 'pending') AS pending_count`

// ListTeamEvents returns to captainID the events that teamID registered for, latest first.
func (s *Service) ListTeamEvents(
	ctx context.Context, captainID, teamID uuid.UUID, page pagination.Request,
) (pagination.Page[Event], error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if _, err := FindCaptainedTeam(db, captainID, teamID); err != nil {
		return pagination.Page[Event]{}, err
	}
	var events []Event
	err := db.Table("events").Select(eventColumnsSQL).
		Joins("JOIN registrations ON registrations.event_id = events.id").
		Where("registrations.team_id = ? AND events.archived_at IS NULL", teamID).
		Group("events.id").Scopes(page.OrderDescending("events.start_at", "events.id")).Find(&events).Error
	for index := range events {
		events[index].Status = events[index].GetStatusAt(now)
	}
	return pagination.NewPage(events, page, func(event Event) pagination.Cursor {
		return pagination.Cursor{Time: event.StartAt, ID: event.ID}
	}), err
}
