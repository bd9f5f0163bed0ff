// Package weather caches the forecast of each field and estimates its fire danger.
package weather

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/clock"
	"enedra/server/internal/model"
)

const cacheLifetime = time.Hour

// Service implements the weather operations.
type Service struct {
	db           *gorm.DB
	clock        clock.Clock
	source       Source
	logger       *slog.Logger
	refreshGroup singleflight.Group
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, source Source, logger *slog.Logger) *Service {
	return &Service{db: db, clock: clock, source: source, logger: logger}
}

// GetReport returns the weather of the field fieldID. It refreshes an expired forecast first, and
// uses the expired one when that fails.
func (s *Service) GetReport(ctx context.Context, fieldID uuid.UUID) (Report, error) {
	var field model.Field
	err := s.db.WithContext(ctx).Select("id", "lat", "lng").Take(&field, "id = ? AND archived_at IS NULL", fieldID).Error
	if err != nil {
		return Report{}, apperror.WrapNotFound(err, "field", fieldID)
	}
	cache, err := s.readCache(ctx, field)
	if err != nil {
		return Report{}, err
	}
	if isExpired(cache, s.clock.Now()) {
		if err := s.refreshCache(ctx, field); err != nil {
			s.logger.Warn("weather refresh failed", "error", err)
		}
		if cache, err = s.readCache(ctx, field); err != nil {
			return Report{}, err
		}
	}
	return buildReport(cache, s.clock.Now())
}

// readCache returns the zero value when nothing is cached for the position of field.
func (s *Service) readCache(ctx context.Context, field model.Field) (model.WeatherCache, error) {
	var cache model.WeatherCache
	err := s.selectCache(ctx, field).Find(&cache).Error
	return cache, err
}

func (s *Service) selectCache(ctx context.Context, field model.Field) *gorm.DB {
	return s.db.WithContext(ctx).Model(&model.WeatherCache{}).
		Where("field_id = ? AND lat = ? AND lng = ?", field.ID, field.Lat, field.Lng)
}

func isExpired(cache model.WeatherCache, now time.Time) bool {
	return now.Sub(cache.FetchedAt) >= cacheLifetime
}
