package team

import (
	"enedra/server/internal/clock"
	"enedra/server/internal/realtime"
	"enedra/server/internal/registration"
	"gorm.io/gorm"
)

// TODO: implement.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	publisher     *realtime.Publisher
	registrations *registration.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, publisher *realtime.Publisher, registrations *registration.Service) *Service {
	return &Service{db: db, clock: clock, publisher: publisher, registrations: registrations}
}
