package registration

import (
	"context"

	"github.com/google/uuid"

	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
)

// ListRegistrations returns the registrations of eventID to its organizer userID, oldest first.
// A nil status matches every status.
func (s *Service) ListRegistrations(
	ctx context.Context, userID, eventID uuid.UUID, status *model.RegistrationStatus, page pagination.Request,
) (pagination.Page[Detail], error) {
	db := s.db.WithContext(ctx)
	event, err := FindEvent(db, eventID)
	if err != nil {
		return pagination.Page[Detail]{}, err
	}
	if err := RequireOrganizer(event, userID); err != nil {
		return pagination.Page[Detail]{}, err
	}
	query := selectDetails(db).Where("registrations.event_id = ?", eventID)
	if status != nil {
		query = query.Where("registrations.status = ?", *status)
	}
	var details []Detail
	err = query.Scopes(page.OrderAscending("registrations.created_at", "registrations.id")).Find(&details).Error
	return pagination.NewPage(details, page, func(detail Detail) pagination.Cursor {
		return pagination.Cursor{Time: detail.CreatedAt, ID: detail.ID}
	}), err
}
