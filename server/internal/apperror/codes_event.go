package apperror

import "net/http"

// Codes of the event package.
var (
	BookingConflict       = Code{"booking_conflict", http.StatusConflict}
	EventNotPublished     = Code{"event_not_published", http.StatusConflict}
	EventStarted          = Code{"event_started", http.StatusConflict}
	EventEnded            = Code{"event_ended", http.StatusConflict}
	EventCancelled        = Code{"event_cancelled", http.StatusConflict}
	StartInPast           = Code{"start_in_past", http.StatusConflict}
	EventFieldImmutable   = Code{"event_field_immutable", http.StatusConflict}
	CapacityBelowOccupied = Code{"capacity_below_occupied", http.StatusConflict}
	EventHasPlayers       = Code{"event_has_players", http.StatusConflict}
)
