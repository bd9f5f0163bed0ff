package weather

import (
	"math"
	"time"

	"enedra/server/internal/model"
)

// FireDanger is an estimate from 0 to 100.
type FireDanger struct {
	Score int
	// Band is "low", "moderate", "high" or "very_high".
	Band string
}

// CalculateFireDanger returns the estimate at point, or nil when an input is missing.
// recentRainMm is the rain of the 72 hours before point.
func CalculateFireDanger(point model.ForecastPoint, recentRainMm *float64) *FireDanger {
	if point.TemperatureC == nil || point.HumidityPercent == nil || point.WindKmh == nil || recentRainMm == nil {
		return nil
	}
	temperatureC, humidityPercent, windKmh, rainMm := *point.TemperatureC, *point.HumidityPercent, *point.WindKmh, *recentRainMm
	rawScore := (temperatureC-10)*1.5 + (100-humidityPercent)*0.5 + windKmh*0.6 - rainMm*4
	// In binary floating point, an exact half can come out just under it and round down.
	const tolerance = 1e-9
	score := int(math.Round(min(max(rawScore, 0), 100) + tolerance))
	return &FireDanger{Score: score, Band: getFireDangerBand(score)}
}

func getFireDangerBand(score int) string {
	switch {
	case score < 25:
		return "low"
	case score < 50:
		return "moderate"
	case score < 75:
		return "high"
	default:
		return "very_high"
	}
}

// sumRecentRain returns the rain of the 72 hours before hours[index], or nil when a value is missing.
func sumRecentRain(hours []model.ForecastPoint, index int) *float64 {
	startIndex := index + 1 - PastHourCount
	if startIndex < 0 {
		return nil
	}
	var totalMm float64
	for _, hour := range hours[startIndex : index+1] {
		if hour.RainMm == nil {
			return nil
		}
		totalMm += *hour.RainMm
	}
	return &totalMm
}

// findPeakFireDanger returns the highest estimate of the hours in [start, end), or nil when one of
// them has none.
func findPeakFireDanger(hours []model.ForecastPoint, start, end time.Time) *FireDanger {
	var peak *FireDanger
	for index, hour := range hours {
		if hour.Time.Before(start) || !hour.Time.Before(end) {
			continue
		}
		danger := CalculateFireDanger(hour, sumRecentRain(hours, index))
		if danger == nil {
			return nil
		}
		if peak == nil || danger.Score > peak.Score {
			peak = danger
		}
	}
	return peak
}
