package registration_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"enedra/server/api"
	"enedra/server/internal/realtime"
	"enedra/server/test"
)

// listNotificationTypes returns the payload types that player has received, newest first.
func listNotificationTypes(t *testing.T, server *test.Server, player test.Player) []string {
	t.Helper()
	server.DrainWorkers(t)
	return lo.Map(player.ListNotifications(t, "approval"), func(notification api.Notification, _ int) string {
		return string(notification.Payload.Type)
	})
}

func TestEachDecisionNotifiesPlayerOnce(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	player := server.RegisterPlayer(t, event)

	for _, status := range []api.RegistrationDecisionStatus{"rejected", "pending", "approved", "approved"} {
		server.DecideRegistrations(t, status, player)
	}

	expected := []string{"registration_approved", "registration_reopened", "registration_rejected"}
	assert.Equal(t, expected, listNotificationTypes(t, server, player))
}

func TestPromotionNotifiesPlayer(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{Capacity: 1, ApprovalMode: "auto"})
	players := registerPlayers(t, server, event, 2)

	players[0].CancelRegistration(t)

	assert.Equal(t, []string{"registration_promoted"}, listNotificationTypes(t, server, players[1]))
}

func TestAnnouncementNotifiesOnlyActiveRegistrants(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{Capacity: 1, ApprovalMode: "auto"})
	players := registerPlayers(t, server, event, 3)
	players[2].CancelRegistration(t)

	createAnnouncement(t, server, event, "Bring water")

	types := lo.Map(players, func(player test.Player, _ int) []string { return listNotificationTypes(t, server, player) })
	assert.Equal(t, [][]string{{"event_announcement"}, {"event_announcement"}, {}}, types)
}

func TestLeavingWaitlistUpdatesOnlyPlayersWithLaterPosition(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{Capacity: 1, ApprovalMode: "auto"})
	players := registerPlayers(t, server, event, 4)
	earlierSocket, laterSocket := server.OpenSocket(t, players[1].Client), server.OpenSocket(t, players[3].Client)

	players[2].CancelRegistration(t)

	assert.Empty(t, earlierSocket.ReadPublishedMessages(t))
	expected := []realtime.Message{{Type: realtime.RegistrationUpdated, EventID: &event.ID}}
	assert.Equal(t, expected, laterSocket.ReadPublishedMessages(t))
}

func TestPromotionUpdatesTheWaitlist(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{Capacity: 1, ApprovalMode: "auto"})
	players := registerPlayers(t, server, event, 3)
	socket := server.OpenSocket(t, players[2].Client)

	players[0].CancelRegistration(t)

	expected := []realtime.Message{{Type: realtime.RegistrationUpdated, EventID: &event.ID}}
	assert.Equal(t, expected, socket.ReadPublishedMessages(t))
}

func TestReissuedBookingCodeDoesNotUpdateTheWaitlist(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{Capacity: 1, ApprovalMode: "auto"})
	players := registerPlayers(t, server, event, 2)
	socket := server.OpenSocket(t, players[1].Client)

	path := test.BuildEventPath(event, "/attendees/"+players[0].Registration.ID.String()+"/booking-code")
	test.RequireStatus(t, server.Organizer.Post(t, path, nil), http.StatusOK)

	assert.Empty(t, socket.ReadPublishedMessages(t))
}
