package registration

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
)

// Detail is a registration with the related values that screens show.
type Detail struct {
	model.Registration
	DisplayName      *string
	TeamName         *string
	WaitlistPosition *int
	StatusChanges    []model.RegistrationStatusChange `gorm:"serializer:json"`
}

// detailColumnsSQL takes the argument of WaitlistPositionSQL.
const detailColumnsSQL = `
	registrations.*, users.display_name, teams.name AS team_name,
	` + WaitlistPositionSQL + ` AS waitlist_position,
	(
		SELECT json_agg(json_build_object('Status', status, 'ChangedAt', changed_at) ORDER BY id)
		FROM registration_status_changes WHERE registration_id = registrations.id
	) AS status_changes`

const (
	// PostgreSQL skips these joins in a query that reads neither table.
	nameJoinsSQL = `
		LEFT JOIN users ON users.id = registrations.user_id
		LEFT JOIN teams ON teams.id = registrations.team_id`
	detailJoinsSQL = "JOIN events ON events.id = registrations.event_id" + nameJoinsSQL
)

// ListDetails returns the registrations registrationIDs of eventID, oldest first.
func ListDetails(db *gorm.DB, eventID uuid.UUID, registrationIDs []uuid.UUID) ([]Detail, error) {
	var details []Detail
	err := selectDetails(db, eventID).Order("queue_number").Find(&details, "registrations.id IN ?", registrationIDs).Error
	return details, err
}

// ListPlayerDetails returns the registrations of user for eventIDs.
func ListPlayerDetails(db *gorm.DB, user model.User, eventIDs []uuid.UUID) ([]Detail, error) {
	var details []Detail
	err := selectDetails(db, JoinedEventID).
		Find(&details, "registrations.email = ? AND registrations.event_id IN ?", user.Email, eventIDs).Error
	return details, err
}

func findPlayerDetail(db *gorm.DB, user model.User, eventID uuid.UUID) (Detail, error) {
	var detail Detail
	err := selectDetails(db, eventID).
		Take(&detail, "registrations.email = ? AND registrations.event_id = ?", user.Email, eventID).Error
	return detail, apperror.WrapNotFound(err, "registration for event", eventID)
}

func selectDetails(db *gorm.DB, eventID any) *gorm.DB {
	return db.Table("registrations").Select(detailColumnsSQL, eventID).Joins(detailJoinsSQL)
}
