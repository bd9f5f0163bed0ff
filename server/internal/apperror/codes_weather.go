package apperror

import "net/http"

// WeatherUnavailable means that the source gave no forecast and the cache has none.
var WeatherUnavailable = Code{"weather_unavailable", http.StatusServiceUnavailable}
