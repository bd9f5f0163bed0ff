// Package team implements teams, their members and join requests, and team registration.
package team

import (
	"gorm.io/gorm"

	"enedra/server/internal/clock"
	"enedra/server/internal/realtime"
	"enedra/server/internal/registration"
)

// Service implements the team operations.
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
