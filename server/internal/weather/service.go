package weather

import (
	"enedra/server/internal/clock"
	"enedra/server/internal/job"
	"gorm.io/gorm"
	"log/slog"
)

// TODO: implement.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	source Source
	logger *slog.Logger
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, source Source, logger *slog.Logger) *Service {
	return &Service{db: db, clock: clock, source: source, logger: logger}
}

type Source any

func NewOpenMeteoSource(baseURL string) Source { return baseURL }

func (s *Service) ListJobs() []job.Job { return nil }
