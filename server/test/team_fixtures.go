package test

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"enedra/server/api"
)

// Team is a team, as it was on creation, with the client of its first captain.
type Team struct {
	api.Team
	Captain *Client
}

// Teammate is an account with the id of its row in a Team.
type Teammate struct {
	*Client
	MemberID uuid.UUID
}

// CreateTeam signs up a captain and creates the team "Attica Wolves".
func (s *Server) CreateTeam(t T) Team {
	t.Helper()
	return s.SignUp(t).CreateTeam(t, "Attica Wolves")
}

// CreateTeam creates the team name with c as its captain.
func (c *Client) CreateTeam(t T, name string) Team {
	t.Helper()
	return Team{Team: Decode[api.Team](t, c.Post(t, "/teams", api.TeamInput{Name: name}), http.StatusCreated), Captain: c}
}

// BuildPath returns "/teams/{teamId}" followed by suffix.
func (team Team) BuildPath(suffix string) string {
	return "/teams/" + team.ID.String() + suffix
}

// InviteEmail invites email as the captain.
func (team Team) InviteEmail(t T, email string) api.TeamMember {
	t.Helper()
	response := team.Captain.Post(t, team.BuildPath("/members"), api.TeamInvitation{Email: email})
	return Decode[api.TeamMember](t, response, http.StatusCreated)
}

// InviteAccount invites client, which does not answer.
func (team Team) InviteAccount(t T, client *Client) Teammate {
	t.Helper()
	return Teammate{Client: client, MemberID: team.InviteEmail(t, client.User.Email).ID}
}

// AddMember invites client, which accepts.
func (team Team) AddMember(t T, client *Client) Teammate {
	t.Helper()
	teammate := team.InviteAccount(t, client)
	client.JoinTeam(t, team)
	return teammate
}

// SendJoinDecision asks, as the captain, to move request to status.
func (team Team) SendJoinDecision(t T, request api.JoinRequest, status api.JoinRequestDecisionStatus) Response {
	t.Helper()
	path := team.BuildPath("/join-requests/" + request.ID.String() + "/decision")
	return team.Captain.Post(t, path, api.JoinRequestDecision{Status: status})
}

// DecideJoinRequest is SendJoinDecision for a request that must succeed.
func (team Team) DecideJoinRequest(t T, request api.JoinRequest, status api.JoinRequestDecisionStatus) {
	t.Helper()
	RequireStatus(t, team.SendJoinDecision(t, request, status), http.StatusNoContent)
}

// TransferCaptaincy makes teammate the captain.
func (team Team) TransferCaptaincy(t T, teammate Teammate) {
	t.Helper()
	response := team.Captain.Put(t, team.BuildPath("/captain"), api.CaptaincyTransfer{MemberID: teammate.MemberID})
	RequireStatus(t, response, http.StatusNoContent)
}

// ListMemberIDs returns the ids of the captain, the members and the invitees.
func (team Team) ListMemberIDs(t T) []uuid.UUID {
	t.Helper()
	return lo.Map(team.Captain.GetTeam(t, team).Members, func(member api.TeamMember, _ int) uuid.UUID { return member.ID })
}

// SendRegistration asks, as the captain, to register memberIDs for event.
func (team Team) SendRegistration(t T, event api.Event, memberIDs ...uuid.UUID) Response {
	t.Helper()
	input := api.TeamRegistrationInput{TeamID: team.ID, MemberIds: memberIDs}
	return team.Captain.Post(t, BuildEventPath(event, "/team-registrations"), input)
}

// RegisterMembers is SendRegistration for a request that must succeed.
func (team Team) RegisterMembers(t T, event api.Event, memberIDs ...uuid.UUID) api.TeamRegistrationResult {
	t.Helper()
	return Decode[api.TeamRegistrationResult](t, team.SendRegistration(t, event, memberIDs...), http.StatusCreated)
}

// RegisterAllMembers registers the captain, the members and the invitees for event.
func (team Team) RegisterAllMembers(t T, event api.Event) api.TeamRegistrationResult {
	t.Helper()
	return team.RegisterMembers(t, event, team.ListMemberIDs(t)...)
}

// GetTeam returns the current state of team as c sees it.
func (c *Client) GetTeam(t T, team Team) api.Team {
	t.Helper()
	return Decode[api.Team](t, c.Get(t, team.BuildPath("")), http.StatusOK)
}

// JoinTeam accepts the invitation of c to team, or asks to join it.
func (c *Client) JoinTeam(t T, team Team) api.Team {
	t.Helper()
	return Decode[api.Team](t, c.Post(t, team.BuildPath("/join"), nil), http.StatusOK)
}

// RequestToJoin asks to join team and returns the request as the captain sees it.
func (c *Client) RequestToJoin(t T, team Team) api.JoinRequest {
	t.Helper()
	c.JoinTeam(t, team)
	return lo.Must(lo.Last(team.Captain.GetTeam(t, team).JoinRequests))
}

// LeaveTeam leaves team, declines its invitation or withdraws the join request of c.
func (c *Client) LeaveTeam(t T, team Team) {
	t.Helper()
	RequireStatus(t, c.Post(t, team.BuildPath("/leave"), nil), http.StatusNoContent)
}
