package test

import (
	"net/http"
	"net/url"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"enedra/server/api"
)

// Player is an account with the registration that it received on registering.
type Player struct {
	*Client
	Registration api.Registration
}

// RegisterPlayer signs up a new account and registers it for event.
func (s *Server) RegisterPlayer(t T, event api.Event) Player {
	t.Helper()
	return s.SignUp(t).RegisterForEvent(t, event)
}

// RegisterForEvent registers c for event.
func (c *Client) RegisterForEvent(t T, event api.Event) Player {
	t.Helper()
	response := c.Post(t, BuildEventPath(event, "/registrations"), nil)
	return Player{Client: c, Registration: Decode[api.Registration](t, response, http.StatusCreated)}
}

// SendDecision asks, as s.Organizer, to move the registrations of players to status.
func (s *Server) SendDecision(t T, status api.RegistrationDecisionStatus, players ...Player) Response {
	t.Helper()
	registrationIDs := lo.Map(players, func(player Player, _ int) uuid.UUID { return player.Registration.ID })
	path := "/events/" + players[0].Registration.EventID.String() + "/registration-decisions"
	return s.Organizer.Post(t, path, api.RegistrationDecision{RegistrationIds: registrationIDs, Status: status})
}

// DecideRegistrations is SendDecision for a request that must succeed.
func (s *Server) DecideRegistrations(
	t T, status api.RegistrationDecisionStatus, players ...Player,
) api.RegistrationDecisionResult {
	t.Helper()
	return Decode[api.RegistrationDecisionResult](t, s.SendDecision(t, status, players...), http.StatusOK)
}

// GetRegistration returns the current state of p.Registration.
func (p Player) GetRegistration(t T) api.Registration {
	t.Helper()
	event := Decode[api.Event](t, p.Get(t, "/events/"+p.Registration.EventID.String()), http.StatusOK)
	require.NotNil(t, event.MyRegistration)
	return *event.MyRegistration
}

// SendCancellation asks to cancel p.Registration.
func (p Player) SendCancellation(t T) Response {
	t.Helper()
	return p.Post(t, "/registrations/"+p.Registration.ID.String()+"/cancel", nil)
}

// CancelRegistration is SendCancellation for a request that must succeed.
func (p Player) CancelRegistration(t T) api.Registration {
	t.Helper()
	return Decode[api.Registration](t, p.SendCancellation(t), http.StatusOK)
}

// RejectRegistration rejects the registration of player with reason as s.Organizer.
func (s *Server) RejectRegistration(t T, player Player, reason string) {
	t.Helper()
	path := "/events/" + player.Registration.EventID.String() + "/registration-decisions"
	decision := api.RegistrationDecision{
		RegistrationIds: []uuid.UUID{player.Registration.ID}, Status: api.RegistrationDecisionStatusRejected, Reason: reason,
	}
	RequireStatus(t, s.Organizer.Post(t, path, decision), http.StatusOK)
}

// ListEventRegistrations returns one page of the registrations of event as s.Organizer.
func (s *Server) ListEventRegistrations(t T, event api.Event, query url.Values) api.RegistrationList {
	t.Helper()
	response := s.Organizer.Get(t, BuildEventPath(event, "/registrations?"+query.Encode()))
	return Decode[api.RegistrationList](t, response, http.StatusOK)
}
