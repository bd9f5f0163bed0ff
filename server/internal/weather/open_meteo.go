package weather

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"

	"enedra/server/internal/clock"
	"enedra/server/internal/model"
)

const maxResponseBytes = 1 << 20

type openMeteoSource struct {
	baseURL string
}

// NewOpenMeteoSource returns the Source for the Open-Meteo server at baseURL. With an empty baseURL,
// every call fails without a request.
func NewOpenMeteoSource(baseURL string) Source {
	return openMeteoSource{baseURL: strings.TrimRight(baseURL, "/")}
}

// FetchForecast implements Source.
func (s openMeteoSource) FetchForecast(ctx context.Context, position model.Position) (model.Forecast, error) {
	if s.baseURL == "" {
		return model.Forecast{}, errors.New("WEATHER_API_URL is not set")
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, s.buildForecastURL(position), nil)
	if err != nil {
		return model.Forecast{}, err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return model.Forecast{}, err
	}
	defer func() { _ = response.Body.Close() }()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return model.Forecast{}, err
	}

	switch response.StatusCode {
	case http.StatusOK:
		return decodeOpenMeteoResponse(body)
	case http.StatusTooManyRequests:
		// A missing or invalid header gives 0.
		delaySeconds, _ := strconv.Atoi(response.Header.Get("Retry-After"))
		return model.Forecast{}, RateLimitError{RetryAfter: time.Duration(delaySeconds) * time.Second}
	default:
		return model.Forecast{}, fmt.Errorf("forecast response has status %d: %.200q", response.StatusCode, body)
	}
}

func (s openMeteoSource) buildForecastURL(position model.Position) string {
	const pointVariables = "temperature_2m,relative_humidity_2m,wind_speed_10m,weather_code,is_day"
	query := url.Values{
		"latitude":       {strconv.FormatFloat(position.Lat, 'f', -1, 64)},
		"longitude":      {strconv.FormatFloat(position.Lng, 'f', -1, 64)},
		"timezone":       {clock.Athens.String()},
		"current":        {pointVariables},
		"hourly":         {pointVariables + ",precipitation,precipitation_probability"},
		"daily":          {"weather_code,temperature_2m_max,temperature_2m_min,precipitation_probability_max"},
		"past_hours":     {strconv.Itoa(PastHourCount)},
		"forecast_hours": {strconv.Itoa(ForecastDayCount * 24)},
		"forecast_days":  {strconv.Itoa(ForecastDayCount)},
	}
	return s.baseURL + "/v1/forecast?" + query.Encode()
}
