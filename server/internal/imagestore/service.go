package imagestore

import (
	"enedra/server/internal/clock"
	"gorm.io/gorm"
)

// TODO: implement.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
