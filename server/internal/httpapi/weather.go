package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"enedra/server/api"
	"enedra/server/internal/model"
	"enedra/server/internal/weather"
)

func (h *Handlers) GetFieldWeather(
	ctx context.Context, request api.GetFieldWeatherRequestObject,
) (api.GetFieldWeatherResponseObject, error) {
	report, err := h.Weather.GetReport(ctx, request.FieldID)
	if err != nil {
		return nil, err
	}
	return api.GetFieldWeather200JSONResponse{
		FetchedAt:    report.FetchedAt,
		Current:      convertForecastPoint(report.Current),
		RecentRainMm: report.RecentRainMm,
		FireDanger:   convertFireDanger(report.FireDanger),
		Hours:        convertSlice(report.Hours, convertForecastPoint),
		Days:         convertSlice(report.Days, convertWeatherDay),
	}, nil
}

func convertForecastPoint(point model.ForecastPoint) api.WeatherPoint {
	return api.WeatherPoint{
		Time:                   point.Time,
		Condition:              api.WeatherCondition(weather.GetCondition(point.WMOCode)),
		IsNight:                point.IsNight,
		TemperatureC:           point.TemperatureC,
		HumidityPercent:        point.HumidityPercent,
		WindKmh:                point.WindKmh,
		RainProbabilityPercent: point.RainProbabilityPercent,
	}
}

func convertWeatherDay(day weather.ReportDay) api.WeatherDay {
	return api.WeatherDay{
		Date:                   types.Date{Time: day.Date},
		Condition:              api.WeatherCondition(weather.GetCondition(day.WMOCode)),
		MinTemperatureC:        day.MinTemperatureC,
		MaxTemperatureC:        day.MaxTemperatureC,
		RainProbabilityPercent: day.RainProbabilityPercent,
		FireDanger:             convertFireDanger(day.FireDanger),
	}
}

func convertFireDanger(danger *weather.FireDanger) *api.FireDanger {
	if danger == nil {
		return nil
	}
	return &api.FireDanger{Score: danger.Score, Band: api.FireDangerBand(danger.Band)}
}
