package apperror

import "net/http"

// Codes of the team package.
var (
	TeamFull            = Code{"team_full", http.StatusConflict}
	CaptainCannotLeave  = Code{"captain_cannot_leave", http.StatusConflict}
	TeamMemberNotActive = Code{"team_member_not_active", http.StatusConflict}
	JoinRequestDecided  = Code{"join_request_decided", http.StatusConflict}
	InvitationLimit     = Code{"invitation_limit", http.StatusTooManyRequests}
)
