package checkin

import (
	"context"

	"gorm.io/gorm"

	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
)

// HistoryEntry is a check-in with the names of its event and field, archived or not.
type HistoryEntry struct {
	model.CheckIn
	EventTitle      string
	IsEventArchived bool
	FieldName       string
}

// HistoryTotals summarizes all check-ins of one player.
type HistoryTotals struct {
	CheckInCount int
	FieldCount   int
	// MostFrequentRole counts initial readings. It is nil when CheckInCount is 0.
	MostFrequentRole *string
}

// History is one page of a player's check-ins, with the totals of all pages.
type History struct {
	pagination.Page[HistoryEntry]
	Totals HistoryTotals
}

const (
	historyColumnsSQL = checkInColumnsSQL + `,
		events.title AS event_title, events.archived_at IS NOT NULL AS is_event_archived, fields.name AS field_name`
	totalsColumnsSQL = `
		count(*) AS check_in_count, count(DISTINCT events.field_id) AS field_count,
		mode() WITHIN GROUP (ORDER BY chrono_readings.role) AS most_frequent_role`
)

// GetHistory returns the check-ins of player that are not undone, newest first.
func (s *Service) GetHistory(ctx context.Context, player model.User, page pagination.Request) (History, error) {
	db := s.db.WithContext(ctx)
	filterByPlayer := func(query *gorm.DB) *gorm.DB {
		return query.Joins("JOIN events ON events.id = registrations.event_id").
			Joins("JOIN fields ON fields.id = events.field_id").
			Where("registrations.email = ? AND check_ins.undone_at IS NULL", player.Email)
	}
	var entries []HistoryEntry
	err := selectCheckIns(db).Select(historyColumnsSQL).
		Scopes(filterByPlayer, page.OrderDescending("check_ins.scanned_at", "check_ins.id")).Find(&entries).Error
	if err != nil {
		return History{}, err
	}
	history := History{Page: pagination.NewPage(entries, page, func(entry HistoryEntry) pagination.Cursor {
		return pagination.Cursor{Time: entry.ScannedAt, ID: entry.ID}
	})}
	err = db.Table("check_ins").Select(totalsColumnsSQL).
		Joins("JOIN registrations ON registrations.id = check_ins.registration_id").
		Joins("JOIN chrono_readings ON chrono_readings.id = check_ins.id").
		Scopes(filterByPlayer).Take(&history.Totals).Error
	return history, err
}
