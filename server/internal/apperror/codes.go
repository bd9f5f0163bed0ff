package apperror

import "net/http"

// Codes that any operation can return.
var (
	InvalidInput     = Code{"invalid_input", http.StatusBadRequest}
	Unauthorized     = Code{"unauthorized", http.StatusUnauthorized}
	Forbidden        = Code{"forbidden", http.StatusForbidden}
	NotFound         = Code{"not_found", http.StatusNotFound}
	MethodNotAllowed = Code{"method_not_allowed", http.StatusMethodNotAllowed}
	BodyTooLarge     = Code{"body_too_large", http.StatusRequestEntityTooLarge}
	RateLimited      = Code{"rate_limited", http.StatusTooManyRequests}
	Internal         = Code{"internal", http.StatusInternalServerError}
	Unavailable      = Code{"unavailable", http.StatusServiceUnavailable}
)
