package weather

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/samber/lo"

	"enedra/server/internal/model"
)

// openMeteoResponse is the body of GET /v1/forecast. Any weather value can be null.
type openMeteoResponse struct {
	UTCOffsetSeconds int `json:"utc_offset_seconds"`
	Current          struct {
		Time        string   `json:"time"`
		WeatherCode *int     `json:"weather_code"`
		IsDay       *int     `json:"is_day"`
		Temperature *float64 `json:"temperature_2m"`
		Humidity    *float64 `json:"relative_humidity_2m"`
		WindSpeed   *float64 `json:"wind_speed_10m"`
	} `json:"current"`
	Hourly struct {
		Time                     []string   `json:"time"`
		WeatherCode              []*int     `json:"weather_code"`
		IsDay                    []*int     `json:"is_day"`
		Temperature              []*float64 `json:"temperature_2m"`
		Humidity                 []*float64 `json:"relative_humidity_2m"`
		WindSpeed                []*float64 `json:"wind_speed_10m"`
		Precipitation            []*float64 `json:"precipitation"`
		PrecipitationProbability []*float64 `json:"precipitation_probability"`
	} `json:"hourly"`
	Daily struct {
		Time                     []string   `json:"time"`
		WeatherCode              []*int     `json:"weather_code"`
		MinTemperature           []*float64 `json:"temperature_2m_min"`
		MaxTemperature           []*float64 `json:"temperature_2m_max"`
		PrecipitationProbability []*float64 `json:"precipitation_probability_max"`
	} `json:"daily"`
}

func decodeOpenMeteoResponse(body []byte) (model.Forecast, error) {
	var response openMeteoResponse
	if err := json.Unmarshal(body, &response); err != nil {
		return model.Forecast{}, fmt.Errorf("decode forecast response: %w", err)
	}
	if hourCount, dayCount := len(response.Hourly.Time), len(response.Daily.Time); hourCount == 0 || dayCount == 0 {
		return model.Forecast{}, fmt.Errorf("forecast response has %d hours and %d days", hourCount, dayCount)
	}
	current, err := response.convertCurrent()
	if err != nil {
		return model.Forecast{}, err
	}
	hours, err := response.convertHours()
	if err != nil {
		return model.Forecast{}, err
	}
	days, err := response.convertDays()
	return model.Forecast{Current: current, Hours: hours, Days: days}, err
}

func (r openMeteoResponse) convertCurrent() (model.ForecastPoint, error) {
	pointTime, err := r.parseTime(r.Current.Time)
	return model.ForecastPoint{
		Time:            pointTime,
		WMOCode:         r.Current.WeatherCode,
		IsNight:         isNight(r.Current.IsDay),
		TemperatureC:    r.Current.Temperature,
		HumidityPercent: r.Current.Humidity,
		WindKmh:         r.Current.WindSpeed,
	}, err
}

func (r openMeteoResponse) convertHours() ([]model.ForecastPoint, error) {
	hours := make([]model.ForecastPoint, len(r.Hourly.Time))
	for index, timeText := range r.Hourly.Time {
		pointTime, err := r.parseTime(timeText)
		if err != nil {
			return nil, err
		}
		hours[index] = model.ForecastPoint{
			Time:                   pointTime,
			WMOCode:                lo.NthOrEmpty(r.Hourly.WeatherCode, index),
			IsNight:                isNight(lo.NthOrEmpty(r.Hourly.IsDay, index)),
			TemperatureC:           lo.NthOrEmpty(r.Hourly.Temperature, index),
			HumidityPercent:        lo.NthOrEmpty(r.Hourly.Humidity, index),
			WindKmh:                lo.NthOrEmpty(r.Hourly.WindSpeed, index),
			RainProbabilityPercent: lo.NthOrEmpty(r.Hourly.PrecipitationProbability, index),
			RainMm:                 lo.NthOrEmpty(r.Hourly.Precipitation, index),
		}
	}
	return hours, nil
}

func (r openMeteoResponse) convertDays() ([]model.ForecastDay, error) {
	days := make([]model.ForecastDay, len(r.Daily.Time))
	for index, dateText := range r.Daily.Time {
		date, err := time.Parse(time.DateOnly, dateText)
		if err != nil {
			return nil, err
		}
		days[index] = model.ForecastDay{
			Date:                   date,
			WMOCode:                lo.NthOrEmpty(r.Daily.WeatherCode, index),
			MinTemperatureC:        lo.NthOrEmpty(r.Daily.MinTemperature, index),
			MaxTemperatureC:        lo.NthOrEmpty(r.Daily.MaxTemperature, index),
			RainProbabilityPercent: lo.NthOrEmpty(r.Daily.PrecipitationProbability, index),
		}
	}
	return days, nil
}

// parseTime applies the one offset that every time of a response has, even after a clock change.
func (r openMeteoResponse) parseTime(text string) (time.Time, error) {
	parsedTime, err := time.ParseInLocation("2006-01-02T15:04", text, time.FixedZone("", r.UTCOffsetSeconds))
	return parsedTime.UTC(), err
}

func isNight(isDay *int) bool {
	return isDay != nil && *isDay == 0
}
