package event

import (
	"context"
	"time"

	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
)

// Group is one list of the Organize tab.
type Group string

// The values of Group.
const (
	GroupDraft    Group = "draft"
	GroupUpcoming Group = "upcoming"
	// GroupPast holds finished and cancelled events.
	GroupPast Group = "past"
	// GroupStaff holds the events at which the user is a staff member.
	GroupStaff Group = "staff"
)

// staffListRetention keeps an event in GroupStaff after its end, for the review of late uploads.
const staffListRetention = 7 * 24 * time.Hour

// ListManagedEvents returns the events of group that user organizes or staffs.
func (s *Service) ListManagedEvents(
	ctx context.Context, user model.User, group Group, page pagination.Request,
) (pagination.Page[Summary], error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	query, order := db.Table("events").Where("archived_at IS NULL"), soonestFirst
	switch group {
	case GroupDraft:
		query = query.Where("organizer_id = ? AND status = 'draft'", user.ID)
	case GroupUpcoming:
		query = query.Where("organizer_id = ? AND status = 'published' AND end_at > ?", user.ID, now)
	case GroupPast:
		query = query.Where("organizer_id = ? AND status <> 'draft' AND (status = 'cancelled' OR end_at <= ?)", user.ID, now)
		order = latestFirst
	case GroupStaff:
		query = query.Where("status <> 'draft' AND end_at > ?", now.Add(-staffListRetention)).
			Where("id IN (SELECT event_id FROM event_staff_members WHERE email = ?)", user.Email)
	}
	return s.listSummaryPage(db, user, query, order, page)
}

// ListRegisteredEvents returns the events for which user has a registration in any status, latest
// first. endsAfter, when not nil, omits the events that ended at or before it.
func (s *Service) ListRegisteredEvents(
	ctx context.Context, user model.User, endsAfter *time.Time, page pagination.Request,
) (pagination.Page[Detail], error) {
	db := s.db.WithContext(ctx)
	query := db.Table("events").
		Where("archived_at IS NULL AND id IN (SELECT event_id FROM registrations WHERE email = ?)", user.Email)
	if endsAfter != nil {
		query = query.Where("end_at > ?", *endsAfter)
	}
	summaries, err := s.listSummaryPage(db, user, query, latestFirst, page)
	if err != nil {
		return pagination.Page[Detail]{}, err
	}
	details, err := loadDetails(db, user, summaries.Items)
	return pagination.Page[Detail]{Items: details, NextCursor: summaries.NextCursor}, err
}
