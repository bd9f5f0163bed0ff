package registration_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"enedra/server/api"
	"enedra/server/internal/apperror"
	"enedra/server/test"
)

func TestApprovalOnFullEventIsRefused(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{Capacity: 2})
	server.DecideRegistrations(t, "approved", registerPlayers(t, server, event, 2)...)

	response := server.SendDecision(t, "approved", server.RegisterPlayer(t, event))

	test.RequireError(t, response, apperror.EventFull)
}

func TestBulkApprovalTakesOldestAndReportsRemainderAsFull(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{Capacity: 2})
	players := registerPlayers(t, server, event, 3)

	result := server.DecideRegistrations(t, "approved", players[2], players[1], players[0])

	assert.Equal(t, []api.RegistrationStatus{"approved", "approved", "pending"}, listStatuses(t, players))
	assert.Equal(t, []api.FailedDecision{{RegistrationID: players[2].Registration.ID, Code: "event_full"}}, result.FailedDecisions)
}

func TestConcurrentApprovalsFillExactlyTheCapacity(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{Capacity: 2})

	statusCodes := test.RunConcurrently(registerPlayers(t, server, event, 12), func(player test.Player) int {
		return server.SendDecision(t, "approved", player).StatusCode
	})

	assert.Equal(t, map[int]int{200: 2, 409: 10}, lo.CountValues(statusCodes))
}

func TestRepeatedApprovalOnFullEventGivesSameResult(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{Capacity: 1})
	player := server.RegisterPlayer(t, event)
	expected := server.DecideRegistrations(t, "approved", player)

	assert.Equal(t, expected, server.DecideRegistrations(t, "approved", player))
}

func TestPlayerSeesRejectionReason(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	player := server.RegisterPlayer(t, event)

	server.RejectRegistration(t, player, "Bolt-action rifles only")

	assert.Equal(t, new("Bolt-action rifles only"), player.GetRegistration(t).RejectionReason)
}

func TestUndoneRejectionIsPendingWithoutReason(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	player := server.RegisterPlayer(t, event)
	server.RejectRegistration(t, player, "Bolt-action rifles only")

	server.DecideRegistrations(t, "pending", player)

	registration := player.GetRegistration(t)
	assert.Equal(t, api.RegistrationStatusPending, registration.Status)
	assert.Nil(t, registration.RejectionReason)
}

func TestPlayerCannotUndoRejection(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	player := server.RegisterPlayer(t, event)
	server.DecideRegistrations(t, "rejected", player)
	decision := map[string]any{"registrationIds": []any{player.Registration.ID}, "status": "pending"}

	response := player.Post(t, test.BuildEventPath(event, "/registration-decisions"), decision)

	test.RequireError(t, response, apperror.Forbidden)
}

func TestApprovalOfCancelledRegistrationIsReportedAsInvalid(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	player := server.RegisterPlayer(t, event)
	player.CancelRegistration(t)

	failures := server.DecideRegistrations(t, "approved", player).FailedDecisions

	assert.Equal(t, []api.FailedDecision{{RegistrationID: player.Registration.ID, Code: "invalid_transition"}}, failures)
}

func TestRegistrationOfAnotherEventIsReportedAsNotFound(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	otherPlayer := server.RegisterPlayer(t, server.PublishEvent(t, test.EventOptions{}))

	failures := server.DecideRegistrations(t, "approved", server.RegisterPlayer(t, event), otherPlayer).FailedDecisions

	assert.Equal(t, []api.FailedDecision{{RegistrationID: otherPlayer.Registration.ID, Code: "not_found"}}, failures)
}

func TestDecisionOneSecondBeforeEndSucceeds(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	player := server.RegisterPlayer(t, event)
	server.Clock.Set(event.EndAt.Add(-time.Second))

	server.DecideRegistrations(t, "approved", player)

	assert.Equal(t, api.RegistrationStatusApproved, player.GetRegistration(t).Status)
}

func TestDecisionAtEndIsRefused(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	player := server.RegisterPlayer(t, event)
	server.Clock.Set(event.EndAt)

	test.RequireError(t, server.SendDecision(t, "approved", player), apperror.EventEnded)
}
