package weather_test

import (
	"context"
	_ "embed"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"enedra/server/internal/model"
	"enedra/server/internal/weather"
	"enedra/server/test"
)

//go:embed testdata/synthetic_forecast.json
var syntheticResponse string

// fetchFromHandler asks a local server, whose address ends in a slash, for a forecast.
func fetchFromHandler(ctx context.Context, handler http.HandlerFunc) (model.Forecast, error) {
	server := httptest.NewServer(handler)
	defer server.Close()
	return weather.NewOpenMeteoSource(server.URL+"/").FetchForecast(ctx, model.Position{Lat: 38.08, Lng: 23.73})
}

func buildHandler(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func fetchSyntheticForecast(t *testing.T) model.Forecast {
	t.Helper()
	forecast, err := fetchFromHandler(t.Context(), buildHandler(http.StatusOK, syntheticResponse))
	require.NoError(t, err)
	return forecast
}

func TestOpenMeteoRequestNamesPositionRangeAndVariables(t *testing.T) {
	t.Parallel()
	var requestURL *url.URL

	_, err := fetchFromHandler(t.Context(), func(writer http.ResponseWriter, request *http.Request) {
		requestURL = request.URL
		_, _ = io.WriteString(writer, syntheticResponse)
	})

	require.NoError(t, err)
	assert.Equal(t, "/v1/forecast", requestURL.Path)
	assert.Equal(t, url.Values{
		"latitude": {"38.08"}, "longitude": {"23.73"}, "timezone": {"Europe/Athens"},
		"past_hours": {"72"}, "forecast_hours": {"240"}, "forecast_days": {"10"},
		"current": {"temperature_2m,relative_humidity_2m,wind_speed_10m,weather_code,is_day"},
		"hourly":  {"temperature_2m,relative_humidity_2m,wind_speed_10m,weather_code,is_day,precipitation,precipitation_probability"},
		"daily":   {"weather_code,temperature_2m_max,temperature_2m_min,precipitation_probability_max"},
	}, requestURL.Query())
}

func TestOpenMeteoValuesAreDecoded(t *testing.T) {
	t.Parallel()

	forecast := fetchSyntheticForecast(t)

	assert.Equal(t, model.ForecastPoint{
		Time: test.ParseAthensTime("2027-03-28 02:15"), WMOCode: new(2), IsNight: true,
		TemperatureC: new(11.4), HumidityPercent: new(71.0), WindKmh: new(6.8),
	}, forecast.Current)
	assert.Equal(t, model.ForecastPoint{
		Time: test.ParseAthensTime("2027-03-28 02:00"), WMOCode: new(61), IsNight: true,
		TemperatureC: new(11.5), HumidityPercent: new(70.0), WindKmh: new(7.2),
		RainProbabilityPercent: new(35.0), RainMm: new(0.3),
	}, forecast.Hours[0])
	assert.Equal(t, model.ForecastDay{
		Date: time.Date(2027, time.March, 28, 0, 0, 0, 0, time.UTC), WMOCode: new(61),
		MinTemperatureC: new(9.7), MaxTemperatureC: new(18.2), RainProbabilityPercent: new(35.0),
	}, forecast.Days[0])
}

func TestOpenMeteoNullsStayMissing(t *testing.T) {
	t.Parallel()

	forecast := fetchSyntheticForecast(t)

	assert.Equal(t, model.ForecastPoint{Time: forecast.Hours[1].Time}, forecast.Hours[1])
	assert.Equal(t, model.ForecastDay{Date: forecast.Days[1].Date}, forecast.Days[1])
}

func TestOpenMeteoTimesKeepOneOffsetAcrossClockChange(t *testing.T) {
	t.Parallel()

	forecast := fetchSyntheticForecast(t)

	assert.Equal(t, test.ParseAthensTime("2027-03-28 04:00"), forecast.Hours[1].Time)
	assert.Equal(t, test.ParseAthensTime("2027-03-28 05:00"), forecast.Hours[2].Time)
}

func TestOpenMeteoRateLimitCarriesRetryAfter(t *testing.T) {
	t.Parallel()

	_, err := fetchFromHandler(t.Context(), func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", "600")
		writer.WriteHeader(http.StatusTooManyRequests)
	})

	assert.Equal(t, weather.RateLimitError{RetryAfter: 10 * time.Minute}, err)
}

func TestOpenMeteoUnusableResponseIsAnError(t *testing.T) {
	t.Parallel()
	for expectedMessage, handler := range map[string]http.HandlerFunc{
		"decode forecast response": buildHandler(http.StatusOK, `{"latitude":nan}`),
		"0 hours and 0 days":       buildHandler(http.StatusOK, `{}`),
		"parsing time":             buildHandler(http.StatusOK, `{"hourly":{"time":["noon"]},"daily":{"time":["today"]}}`),
		"Invalid latitude":         buildHandler(http.StatusBadRequest, `{"error":true,"reason":"Invalid latitude"}`),
		"status 503":               buildHandler(http.StatusServiceUnavailable, ""),
	} {
		_, err := fetchFromHandler(t.Context(), handler)

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestOpenMeteoRequestEndsAtTheDeadline(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	_, err := fetchFromHandler(ctx, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestOpenMeteoWithoutAddressNamesTheVariable(t *testing.T) {
	t.Parallel()

	_, err := weather.NewOpenMeteoSource("").FetchForecast(t.Context(), model.Position{})

	assert.ErrorContains(t, err, "WEATHER_API_URL")
}
