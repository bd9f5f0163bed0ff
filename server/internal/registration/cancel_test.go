package registration_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"enedra/server/api"
	"enedra/server/internal/apperror"
	"enedra/server/test"
)

func TestCancellationOneSecondBeforeStartSucceeds(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	player := server.RegisterPlayer(t, event)
	server.Clock.Set(event.StartAt.Add(-time.Second))

	assert.Equal(t, api.RegistrationStatusCancelled, player.CancelRegistration(t).Status)
}

func TestCancellationAtStartIsRefused(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	player := server.RegisterPlayer(t, event)
	server.Clock.Set(event.StartAt)

	test.RequireError(t, player.SendCancellation(t), apperror.EventStarted)
}

func TestCancelledRegistrationHasNoBookingCode(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{ApprovalMode: "auto"})

	assert.Nil(t, server.RegisterPlayer(t, event).CancelRegistration(t).BookingCode)
}

func TestSecondCancellationChangesNothing(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	player := server.RegisterPlayer(t, event)
	expected := player.CancelRegistration(t)

	assert.Equal(t, expected, player.CancelRegistration(t))
}

func TestCancellationCannotClearRejection(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	player := server.RegisterPlayer(t, event)
	server.DecideRegistrations(t, "rejected", player)

	test.RequireError(t, player.SendCancellation(t), apperror.InvalidTransition)
}

func TestCancellationByAnotherPlayerIsNotFound(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	otherPlayer := test.Player{Client: server.SignUp(t), Registration: server.RegisterPlayer(t, event).Registration}

	test.RequireError(t, otherPlayer.SendCancellation(t), apperror.NotFound)
}
