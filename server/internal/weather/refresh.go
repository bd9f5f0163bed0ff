package weather

import (
	"context"
	"errors"
	"fmt"
	"time"

	"enedra/server/internal/job"
	"enedra/server/internal/model"
)

const (
	sourceTimeout = 5 * time.Second
	// refreshInterval is shorter than cacheLifetime by more than the period of the job, so the job
	// replaces a forecast before it expires.
	refreshInterval = 45 * time.Minute
	minRetryDelay   = time.Minute
	maxRetryDelay   = 24 * time.Hour
	pollInterval    = 100 * time.Millisecond
)

// A lease, not a lock: no database connection is held while the source answers.
const acquireLeaseSQL = `
	INSERT INTO weather_caches (field_id, lat, lng, next_request_at, is_refreshing) VALUES (?, ?, ?, ?, true)
	ON CONFLICT (field_id) DO UPDATE SET next_request_at = excluded.next_request_at, is_refreshing = true
	WHERE weather_caches.next_request_at <= ?`

// ListJobs returns the scheduled work of the package.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "refresh_weather", Schedule: "@every 10m", Run: s.refreshUpcomingFields}}
}

// refreshUpcomingFields refreshes each field that has a published event within the forecast range.
func (s *Service) refreshUpcomingFields(ctx context.Context) error {
	now := s.clock.Now()
	var fields []model.Field
	err := s.db.WithContext(ctx).Select("id", "lat", "lng").
		Where("id IN (SELECT field_id FROM events WHERE status = 'published' AND end_at > ? AND start_at < ?)",
			now, now.AddDate(0, 0, ForecastDayCount)).
		Where("id NOT IN (SELECT field_id FROM weather_caches WHERE next_request_at > ?)", now).
		Find(&fields).Error
	if err != nil {
		return err
	}
	var refreshErrors []error
	for _, field := range fields {
		err := s.refreshCache(ctx, field)
		refreshErrors = append(refreshErrors, err)
		if _, isRateLimited := errors.AsType[RateLimitError](err); isRateLimited {
			break
		}
	}
	return errors.Join(refreshErrors...)
}

// refreshCache makes at most one request for field among all concurrent callers on all replicas,
// and returns when that request has ended.
func (s *Service) refreshCache(ctx context.Context, field model.Field) error {
	_, err, _ := s.refreshGroup.Do(field.ID.String(), func() (any, error) {
		hasLease, err := s.acquireLease(ctx, field)
		if err != nil {
			return nil, err
		}
		if !hasLease {
			return nil, s.waitForRefresh(ctx, field)
		}
		return nil, s.fetchAndStoreForecast(ctx, field)
	})
	if err != nil {
		return fmt.Errorf("refresh the forecast of field %s: %w", field.ID, err)
	}
	return nil
}

// acquireLease reports whether the caller may ask the source. It drops the row of a moved field first.
func (s *Service) acquireLease(ctx context.Context, field model.Field) (bool, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	err := db.Delete(&model.WeatherCache{}, "field_id = ? AND (lat, lng) <> (?, ?)", field.ID, field.Lat, field.Lng).Error
	if err != nil {
		return false, err
	}
	result := db.Exec(acquireLeaseSQL, field.ID, field.Lat, field.Lng, now.Add(minRetryDelay), now)
	return result.RowsAffected == 1, result.Error
}

// waitForRefresh returns when no replica is refreshing field.
func (s *Service) waitForRefresh(ctx context.Context, field model.Field) error {
	ctx, cancel := context.WithTimeout(ctx, sourceTimeout)
	defer cancel()
	for {
		var refreshCount int64
		err := s.selectCache(ctx, field).Where("is_refreshing").Count(&refreshCount).Error
		if err != nil || refreshCount == 0 {
			return err
		}
		time.Sleep(pollInterval)
	}
}

// fetchAndStoreForecast asks the source and releases the lease, whatever the answer.
func (s *Service) fetchAndStoreForecast(ctx context.Context, field model.Field) error {
	sourceContext, cancel := context.WithTimeout(ctx, sourceTimeout)
	defer cancel()
	forecast, sourceError := s.source.FetchForecast(sourceContext, model.Position{Lat: field.Lat, Lng: field.Lng})
	now := s.clock.Now()
	if sourceError != nil {
		update := map[string]any{"next_request_at": now.Add(getRetryDelay(sourceError)), "is_refreshing": false}
		return errors.Join(sourceError, s.selectCache(ctx, field).Updates(update).Error)
	}
	return s.selectCache(ctx, field).Select("FetchedAt", "Forecast", "NextRequestAt", "IsRefreshing").
		Updates(model.WeatherCache{FetchedAt: now, Forecast: forecast, NextRequestAt: now.Add(refreshInterval)}).Error
}

func getRetryDelay(sourceError error) time.Duration {
	if rateLimitError, isRateLimited := errors.AsType[RateLimitError](sourceError); isRateLimited {
		return min(max(rateLimitError.RetryAfter, minRetryDelay), maxRetryDelay)
	}
	return minRetryDelay
}
