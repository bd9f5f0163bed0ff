package registration

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
)

const (
	listOrderSQL = "group_number, queue_number"
	// cursorFormat holds the values of listOrderSQL for the last row of the previous page.
	cursorFormat = "%d-%d"
)

const listItemColumnsSQL = `
	users.avatar_image_id,
	(
		SELECT count(*) FROM registrations AS earlier
		JOIN events AS earlier_event ON earlier_event.id = earlier.event_id
		WHERE earlier.email = registrations.email AND earlier.status = 'checked_in'
			AND earlier_event.field_id = events.field_id AND earlier_event.start_at < events.start_at
	) AS earlier_check_in_count`

// numberedRegistrationsSQL replaces the table. Joined to it, the window would be computed once per
// row while the planner's statistics underestimate a new event.
const numberedRegistrationsSQL = `(
	SELECT *, CASE WHEN team_id IS NULL THEN ? ELSE min(queue_number) OVER (PARTITION BY team_id) END group_number
	FROM registrations WHERE event_id = ?
) AS registrations`

// ListItem is a registration as the organizer sees it.
type ListItem struct {
	Detail
	AvatarImageID *uuid.UUID
	// EarlierCheckInCount counts the player's check-ins at earlier events on the same field.
	EarlierCheckInCount int
	// GroupNumber is the lowest QueueNumber of the player's team, or math.MaxInt64 without a team.
	GroupNumber int64
	QueueNumber int64
}

// ListRequest selects one page. Cursor is nil for the first page.
type ListRequest struct {
	Filter
	Cursor   *string
	PageSize int
}

// ListResult is one page of the organizer's list.
type ListResult struct {
	pagination.Page[ListItem]
	// StatusCounts counts the matches of Filter.Search in every status.
	StatusCounts map[model.RegistrationStatus]int
}

// ListRegistrations returns the registrations of eventID to its organizer userID: each team in the
// order of its first registration, then the players without a team. Each group is oldest first.
func (s *Service) ListRegistrations(
	ctx context.Context, userID, eventID uuid.UUID, request ListRequest,
) (ListResult, error) {
	db := s.db.WithContext(ctx)
	if err := authorizeOrganizer(db, userID, eventID); err != nil {
		return ListResult{}, err
	}
	page, err := findListPage(db, eventID, request)
	if err != nil {
		return ListResult{}, err
	}
	statusCounts, err := countByStatus(db, eventID, request.Search)
	return ListResult{Page: page, StatusCounts: statusCounts}, err
}

// ListDecidableRegistrations returns to the organizer userID every match of filter that a Decision
// can change, oldest first, with only its ID, TeamID, Status and CreatedAt.
func (s *Service) ListDecidableRegistrations(
	ctx context.Context, userID, eventID uuid.UUID, filter Filter,
) ([]model.Registration, error) {
	db := s.db.WithContext(ctx)
	if err := authorizeOrganizer(db, userID, eventID); err != nil {
		return nil, err
	}
	var registrations []model.Registration
	err := selectMatches(db, eventID, filter).Select("registrations.id, team_id, status, registrations.created_at").
		Where("registrations.status IN ('pending', 'approved', 'rejected')").
		Order("queue_number").Find(&registrations).Error
	return registrations, err
}

// selectMatches selects the registrations of eventID that match filter.
func selectMatches(db *gorm.DB, eventID uuid.UUID, filter Filter) *gorm.DB {
	return filter.applyConditions(db.Table("registrations").Joins(nameJoinsSQL).Where("event_id = ?", eventID))
}

// selectNumberedRegistrations selects the registrations of eventID with the columns of listOrderSQL.
func selectNumberedRegistrations(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Table(numberedRegistrationsSQL, int64(math.MaxInt64), eventID)
}

func findListPage(db *gorm.DB, eventID uuid.UUID, request ListRequest) (pagination.Page[ListItem], error) {
	var page pagination.Page[ListItem]
	query := request.applyConditions(selectNumberedRegistrations(db, eventID).Joins(nameJoinsSQL))
	if request.Cursor != nil {
		var groupNumber, queueNumber int64
		if _, err := fmt.Sscanf(*request.Cursor, cursorFormat, &groupNumber, &queueNumber); err != nil {
			return page, apperror.NewFieldError("cursor", "invalid", nil)
		}
		query = query.Where("("+listOrderSQL+") > (?, ?)", groupNumber, queueNumber)
	}
	// The details are joined to one page only.
	pageQuery := query.Select("registrations.id, group_number").Order(listOrderSQL).Limit(request.PageSize + 1)
	err := db.Table("(?) AS page", pageQuery).Joins("JOIN registrations USING (id)").Joins(detailJoinsSQL).
		Select("group_number,"+detailColumnsSQL+","+listItemColumnsSQL, eventID).Order(listOrderSQL).Find(&page.Items).Error
	if len(page.Items) > request.PageSize {
		page.Items = page.Items[:request.PageSize]
		lastItem := page.Items[request.PageSize-1]
		page.NextCursor = new(fmt.Sprintf(cursorFormat, lastItem.GroupNumber, lastItem.QueueNumber))
	}
	return page, err
}

func countByStatus(db *gorm.DB, eventID uuid.UUID, search string) (map[model.RegistrationStatus]int, error) {
	type statusCount struct {
		Status model.RegistrationStatus
		Count  int
	}
	var rows []statusCount
	err := selectMatches(db, eventID, Filter{Search: search}).Select("registrations.status, count(*)").
		Group("registrations.status").Find(&rows).Error
	return lo.SliceToMap(rows, func(row statusCount) (model.RegistrationStatus, int) { return row.Status, row.Count }), err
}
