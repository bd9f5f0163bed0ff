package weather

import (
	"context"
	"fmt"
	"time"

	"enedra/server/internal/model"
)

// The range that a Source covers.
const (
	PastHourCount    = 72
	ForecastDayCount = 10
)

// Source provides forecasts.
type Source interface {
	// FetchForecast must return when ctx ends.
	FetchForecast(ctx context.Context, position model.Position) (model.Forecast, error)
}

// RateLimitError is the error of a Source that has received too many requests.
type RateLimitError struct {
	// RetryAfter is zero when the source names no delay.
	RetryAfter time.Duration
}

func (e RateLimitError) Error() string {
	return fmt.Sprintf("rate limit exceeded, retry after %s", e.RetryAfter)
}
