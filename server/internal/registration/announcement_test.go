package registration_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"enedra/server/api"
	"enedra/server/internal/apperror"
	"enedra/server/test"
)

func sendAnnouncement(t *testing.T, client *test.Client, event api.Event, text string) test.Response {
	t.Helper()
	return client.Post(t, test.BuildEventPath(event, "/announcements"), api.AnnouncementInput{Text: text})
}

func createAnnouncement(t *testing.T, server *test.Server, event api.Event, text string) api.Announcement {
	t.Helper()
	return test.Decode[api.Announcement](t, sendAnnouncement(t, server.Organizer, event, text), http.StatusCreated)
}

func startAtAnnouncementLimit(t *testing.T) (*test.Server, api.Event) {
	t.Helper()
	server, event := startWithEvent(t, test.EventOptions{})
	for index := range 10 {
		createAnnouncement(t, server, event, fmt.Sprint("Update ", index))
	}
	return server, event
}

func TestRegistrantReadsAnnouncementsNewestFirst(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	first := createAnnouncement(t, server, event, "Bring water")
	second := createAnnouncement(t, server, event, "Use the north gate")

	assert.Equal(t, []api.Announcement{second, first}, server.RegisterPlayer(t, event).GetEvent(t, event).Announcements)
}

func TestRejectedPlayerReadsNoAnnouncement(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	player := server.RegisterPlayer(t, event)
	server.DecideRegistrations(t, "rejected", player)

	createAnnouncement(t, server, event, "The gate code is 1234")

	assert.Empty(t, player.GetEvent(t, event).Announcements)
}

func TestRetriedAnnouncementIsStoredOnce(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	expected := createAnnouncement(t, server, event, "Bring water")
	server.Clock.Advance(9 * time.Minute)

	assert.Equal(t, expected, createAnnouncement(t, server, event, "Bring water"))
}

func TestSameTextAfterRetryWindowIsNewAnnouncement(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	first := createAnnouncement(t, server, event, "Bring water")
	server.Clock.Advance(10 * time.Minute)

	assert.NotEqual(t, first.ID, createAnnouncement(t, server, event, "Bring water").ID)
}

func TestEleventhAnnouncementOfDayIsRefused(t *testing.T) {
	t.Parallel()
	server, event := startAtAnnouncementLimit(t)

	refusal := test.RequireError(t, sendAnnouncement(t, server.Organizer, event, "One more"), apperror.AnnouncementLimit)

	assert.Equal(t, "An event can send 10 announcements a day. Try again later.", refusal.Message)
}

func TestAnnouncementLimitResetsAfterOneDay(t *testing.T) {
	t.Parallel()
	server, event := startAtAnnouncementLimit(t)
	server.Clock.Advance(24 * time.Hour)

	test.RequireStatus(t, sendAnnouncement(t, server.Organizer, event, "One more"), http.StatusCreated)
}

func TestAnnouncementLimitIsPerEvent(t *testing.T) {
	t.Parallel()
	server, _ := startAtAnnouncementLimit(t)
	otherEvent := server.PublishEvent(t, test.EventOptions{})

	test.RequireStatus(t, sendAnnouncement(t, server.Organizer, otherEvent, "One more"), http.StatusCreated)
}

func TestPlayerCannotAnnounce(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})

	test.RequireError(t, sendAnnouncement(t, server.RegisterPlayer(t, event).Client, event, "Hello"), apperror.Forbidden)
}

func TestAnnouncementAfterEndIsRefused(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	server.Clock.Set(event.EndAt)

	test.RequireError(t, sendAnnouncement(t, server.Organizer, event, "Thanks"), apperror.EventEnded)
}
