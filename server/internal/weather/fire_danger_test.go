package weather_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"enedra/server/internal/model"
	"enedra/server/internal/weather"
)

func TestFireScoreIsClampedRoundedHalfUpAndBanded(t *testing.T) {
	t.Parallel()
	for _, scenario := range []struct {
		temperatureC, humidityPercent, windKmh, rainMm float64
		expectedScore                                  int
		expectedBand                                   string
	}{
		{20, 82, 0, 0, 24, "low"},
		{20, 81, 0, 0, 25, "moderate"},
		{25, 46, 0, 0, 50, "high"},
		{16.4, 40, 16.5, 0, 50, "high"}, // 49.49999999999999 in floating point.
		{35, 27, 0, 0, 74, "high"},
		{35, 25, 0, 0, 75, "very_high"},
		{35, 25, 30, 0, 93, "very_high"},
		{35, 25, 30, 12, 45, "moderate"},
		{5, 95, 0, 20, 0, "low"},
		{44, 8, 60, 0, 100, "very_high"},
	} {
		point := model.ForecastPoint{
			TemperatureC: &scenario.temperatureC, HumidityPercent: &scenario.humidityPercent, WindKmh: &scenario.windKmh,
		}

		assert.Equal(t, &weather.FireDanger{Score: scenario.expectedScore, Band: scenario.expectedBand},
			weather.CalculateFireDanger(point, &scenario.rainMm), "%+v", scenario)
	}
}

func TestMissingInputGivesNoFireDanger(t *testing.T) {
	t.Parallel()
	value := new(20.0)

	assert.Nil(t, weather.CalculateFireDanger(model.ForecastPoint{HumidityPercent: value, WindKmh: value}, value))
	assert.Nil(t, weather.CalculateFireDanger(model.ForecastPoint{TemperatureC: value, WindKmh: value}, value))
	assert.Nil(t, weather.CalculateFireDanger(model.ForecastPoint{TemperatureC: value, HumidityPercent: value}, value))
}
