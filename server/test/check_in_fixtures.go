package test

import (
	"net/http"

	"github.com/google/uuid"

	"enedra/server/api"
)

// BuildScan returns a scan of the ticket of player, made now: an AR at 350 FPS with 0.20 g BBs.
func (s *Server) BuildScan(t T, player Player) api.ScanInput {
	t.Helper()
	return api.ScanInput{
		ID:          uuid.New(),
		BookingCode: *player.GetRegistration(t).BookingCode,
		Role:        api.WeaponCategoryAr,
		Fps:         350,
		BbWeightG:   0.20,
		ScannedAt:   s.Clock.Now(),
	}
}

// CheckInPlayer checks in the approved player as s.Organizer.
func (s *Server) CheckInPlayer(t T, event api.Event, player Player) api.CheckIn {
	t.Helper()
	return s.Organizer.UploadScan(t, event, s.BuildScan(t, player))
}

// SendScan uploads scan as a check-in at event.
func (c *Client) SendScan(t T, event api.Event, scan api.ScanInput) Response {
	t.Helper()
	return c.Post(t, BuildEventPath(event, "/check-ins"), scan)
}

// UploadScan is SendScan for a request that must succeed.
func (c *Client) UploadScan(t T, event api.Event, scan api.ScanInput) api.CheckIn {
	t.Helper()
	return Decode[api.CheckIn](t, c.SendScan(t, event, scan), http.StatusCreated)
}

// AddEventStaffMember adds email to the staff of event as s.Organizer.
func (s *Server) AddEventStaffMember(t T, event api.Event, email string) api.EventStaffMember {
	t.Helper()
	response := s.Organizer.Post(t, BuildEventPath(event, "/staff"), api.EventStaffInput{Email: email})
	return Decode[api.EventStaffMember](t, response, http.StatusCreated)
}
