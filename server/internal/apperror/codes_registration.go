package apperror

import "net/http"

// Codes of the registration package.
var (
	EventFull         = Code{"event_full", http.StatusConflict}
	InvalidTransition = Code{"invalid_transition", http.StatusConflict}
	AnnouncementLimit = Code{"announcement_limit", http.StatusTooManyRequests}
)
