package test

import (
	"context"
	"math"
	"sync/atomic"
	"time"

	"enedra/server/internal/clock"
	"enedra/server/internal/model"
	"enedra/server/internal/weather"
)

// WeatherInterceptor can change forecast, block, or return the error of the request.
type WeatherInterceptor func(ctx context.Context, forecast *model.Forecast) error

// FakeWeatherSource is a weather.Source whose synthetic forecast follows the season, the hour and
// the latitude.
type FakeWeatherSource struct {
	Clock        clock.Clock
	requestCount atomic.Int64
	interceptor  atomic.Pointer[WeatherInterceptor]
}

// fakeDayPattern is the weather of one day, relative to the season.
type fakeDayPattern struct {
	wmoCode                int
	temperatureOffsetC     float64
	humidityPercent        float64
	windKmh                float64
	rainProbabilityPercent float64
	hourlyRainMm           float64
}

var fakeDayPatterns = []fakeDayPattern{
	{0, 1, 52, 9, 0, 0},
	{0, 3, 44, 18, 0, 0},
	{2, 1, 60, 11, 10, 0},
	{2, 0, 64, 8, 20, 0},
	{3, -1, 72, 10, 40, 0},
	{61, -3, 85, 16, 80, 0.3},
	{1, -1, 62, 12, 5, 0},
}

// FetchForecast implements weather.Source.
func (s *FakeWeatherSource) FetchForecast(ctx context.Context, position model.Position) (model.Forecast, error) {
	s.requestCount.Add(1)
	forecast := buildFakeForecast(s.Clock.Now(), position.Lat)
	if interceptor := s.interceptor.Load(); interceptor != nil {
		if err := (*interceptor)(ctx, &forecast); err != nil {
			return model.Forecast{}, err
		}
	}
	return forecast, nil
}

// SetInterceptor passes every later forecast through interceptor.
func (s *FakeWeatherSource) SetInterceptor(interceptor WeatherInterceptor) {
	s.interceptor.Store(&interceptor)
}

// SetError makes every later request fail with err, or succeed when err is nil.
func (s *FakeWeatherSource) SetError(err error) {
	s.SetInterceptor(func(context.Context, *model.Forecast) error { return err })
}

// CountRequests returns the number of calls to FetchForecast.
func (s *FakeWeatherSource) CountRequests() int {
	return int(s.requestCount.Load())
}

func buildFakeForecast(now time.Time, lat float64) model.Forecast {
	currentHour := now.Truncate(time.Hour)
	forecast := model.Forecast{Current: buildFakePoint(currentHour, lat)}
	for hourOffset := -weather.PastHourCount; hourOffset < weather.ForecastDayCount*24; hourOffset++ {
		forecast.Hours = append(forecast.Hours, buildFakePoint(currentHour.Add(time.Duration(hourOffset)*time.Hour), lat))
	}
	year, month, day := now.In(clock.Athens).Date()
	for dayOffset := range weather.ForecastDayCount {
		coldest := buildFakePoint(time.Date(year, month, day+dayOffset, 3, 0, 0, 0, clock.Athens), lat)
		warmest := buildFakePoint(time.Date(year, month, day+dayOffset, 15, 0, 0, 0, clock.Athens), lat)
		forecast.Days = append(forecast.Days, model.ForecastDay{
			Date:                   time.Date(year, month, day+dayOffset, 0, 0, 0, 0, time.UTC),
			WMOCode:                warmest.WMOCode,
			MinTemperatureC:        coldest.TemperatureC,
			MaxTemperatureC:        warmest.TemperatureC,
			RainProbabilityPercent: warmest.RainProbabilityPercent,
		})
	}
	return forecast
}

func buildFakePoint(pointTime time.Time, lat float64) model.ForecastPoint {
	localTime := pointTime.In(clock.Athens)
	pattern := fakeDayPatterns[localTime.YearDay()%len(fakeDayPatterns)]
	// Both factors run from -1 to 1, and peak in late July and at 15:00.
	seasonFactor := math.Cos(float64(localTime.YearDay()-205) / 365 * 2 * math.Pi)
	hourFactor := math.Cos(float64(localTime.Hour()-15) / 24 * 2 * math.Pi)
	return model.ForecastPoint{
		Time:                   pointTime,
		WMOCode:                &pattern.wmoCode,
		IsNight:                localTime.Hour() < 7 || localTime.Hour() > 18,
		TemperatureC:           new(math.Round(19 + 9*seasonFactor + 4*hourFactor + pattern.temperatureOffsetC - (lat - 38))),
		HumidityPercent:        new(math.Round(pattern.humidityPercent - 10*hourFactor)),
		WindKmh:                new(math.Round(pattern.windKmh + 3*hourFactor)),
		RainProbabilityPercent: new(math.Round(pattern.rainProbabilityPercent * (3 + hourFactor) / 4)),
		RainMm:                 &pattern.hourlyRainMm,
	}
}
