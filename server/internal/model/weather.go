package model

import (
	"time"

	"github.com/google/uuid"
)

// WeatherCache is the last forecast of a field and the state of its refresh.
type WeatherCache struct {
	FieldID uuid.UUID `gorm:"primaryKey"`
	// FetchedAt and Forecast are zero until a request has succeeded.
	FetchedAt time.Time
	Forecast  Forecast `gorm:"column:json;serializer:json"`
	// NextRequestAt is the earliest time at which any replica may ask the source again.
	NextRequestAt time.Time
	IsRefreshing  bool
}

// Forecast is the answer of a weather source. A nil value is one that the source lacks.
type Forecast struct {
	Current ForecastPoint `json:"current"`
	// Hours are consecutive, from 72 hours before the current one.
	Hours []ForecastPoint `json:"hours"`
	Days  []ForecastDay   `json:"days"`
}

// ForecastPoint is the weather at one time.
type ForecastPoint struct {
	Time                   time.Time `json:"time"`
	WMOCode                *int      `json:"wmoCode"`
	IsNight                bool      `json:"isNight"`
	TemperatureC           *float64  `json:"temperatureC"`
	HumidityPercent        *float64  `json:"humidityPercent"`
	WindKmh                *float64  `json:"windKmh"`
	RainProbabilityPercent *float64  `json:"rainProbabilityPercent"`
	// RainMm is the precipitation of the hour before Time.
	RainMm *float64 `json:"rainMm"`
}

// ForecastDay is the weather of one Athens date.
type ForecastDay struct {
	// Date is 00:00 UTC on that date.
	Date                   time.Time `json:"date"`
	WMOCode                *int      `json:"wmoCode"`
	MinTemperatureC        *float64  `json:"minTemperatureC"`
	MaxTemperatureC        *float64  `json:"maxTemperatureC"`
	RainProbabilityPercent *float64  `json:"rainProbabilityPercent"`
}
