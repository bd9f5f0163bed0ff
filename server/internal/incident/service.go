// Package incident implements the private reports of captains and organizers.
package incident

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/clock"
	"enedra/server/internal/registration"
)

// Service implements the incident operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

func requireOrganizer(db *gorm.DB, userID, eventID uuid.UUID) error {
	event, err := registration.FindEvent(db, eventID)
	if err != nil {
		return err
	}
	return registration.RequireOrganizer(event, userID)
}
