package apperror

import "net/http"

// Codes of the checkin package.
var (
	AlreadyCheckedIn   = Code{"already_checked_in", http.StatusConflict}
	NotCheckedIn       = Code{"not_checked_in", http.StatusConflict}
	UnknownBookingCode = Code{"unknown_booking_code", http.StatusNotFound}
	StaffLimitReached  = Code{"staff_limit_reached", http.StatusConflict}
)
