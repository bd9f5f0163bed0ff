package weather

import (
	"slices"
	"time"

	"github.com/samber/lo"

	"enedra/server/internal/apperror"
	"enedra/server/internal/clock"
	"enedra/server/internal/model"
)

const reportHourCount = 24

// Report is the part of a forecast that has not passed, with its fire danger.
type Report struct {
	FetchedAt    time.Time
	Current      model.ForecastPoint
	RecentRainMm *float64
	FireDanger   *FireDanger
	Hours        []model.ForecastPoint
	Days         []ReportDay
}

// ReportDay is a day with the fire danger of its worst remaining hour.
type ReportDay struct {
	model.ForecastDay
	FireDanger *FireDanger
}

func buildReport(cache model.WeatherCache, now time.Time) (Report, error) {
	forecast, currentHour := cache.Forecast, now.Truncate(time.Hour)
	index := slices.IndexFunc(forecast.Hours, func(hour model.ForecastPoint) bool { return hour.Time.Equal(currentHour) })
	if index < 0 {
		return Report{}, apperror.New(apperror.WeatherUnavailable, "no cached forecast covers %s", currentHour)
	}
	current := forecast.Current
	if isExpired(cache, now) {
		current = forecast.Hours[index]
	}
	recentRainMm := sumRecentRain(forecast.Hours, index)
	return Report{
		FetchedAt:    cache.FetchedAt,
		Current:      current,
		RecentRainMm: recentRainMm,
		FireDanger:   CalculateFireDanger(current, recentRainMm),
		Hours:        lo.Subset(forecast.Hours, index, reportHourCount),
		Days:         listRemainingDays(forecast, currentHour),
	}, nil
}

func listRemainingDays(forecast model.Forecast, currentHour time.Time) []ReportDay {
	var days []ReportDay
	for _, day := range forecast.Days {
		start := clock.GetAthensMidnight(day.Date)
		if end := start.AddDate(0, 0, 1); end.After(currentHour) {
			fireDanger := findPeakFireDanger(forecast.Hours, lo.Latest(start, currentHour), end)
			days = append(days, ReportDay{ForecastDay: day, FireDanger: fireDanger})
		}
	}
	return days
}
