// Package visibility_test checks the "Who sees what" table of docs/teams.md. Each test stores one
// value and expects exactly the listed viewers to find it anywhere in the API.
package visibility_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"enedra/server/test"
)

const incidentText = "Blind fire at the bunker"

func TestEmailThatTheCaptainTyped(t *testing.T) {
	t.Parallel()
	scenario := startScenario(t, "auto")
	registered := scenario.registerWithTeam(t)
	scenario.CheckInPlayer(t, scenario.event, registered)

	assert.ElementsMatch(t, []viewer{player, captain, organizer}, scenario.listReaders(t, registered.User.Email))
}

func TestEmailOfAPlayerWhoAskedToJoin(t *testing.T) {
	t.Parallel()
	scenario := startScenario(t, "auto")
	email := scenario.registerAlone(t).User.Email

	assert.ElementsMatch(t, []viewer{player, organizer}, scenario.listReaders(t, email))
}

func TestEmailWithoutAnAccount(t *testing.T) {
	t.Parallel()
	scenario := startScenario(t, "auto")
	invitee := scenario.team.InviteEmail(t, "alex@example.com")
	scenario.team.RegisterMembers(t, scenario.event, invitee.ID)

	assert.ElementsMatch(t, []viewer{captain, organizer}, scenario.listReaders(t, *invitee.Email))
}

func TestEmailAfterATransferOfCaptaincy(t *testing.T) {
	t.Parallel()
	scenario := startScenario(t, "auto")
	email := scenario.registerWithTeam(t).User.Email
	scenario.team.TransferCaptaincy(t, scenario.team.AddMember(t, scenario.clients[otherPlayer]))

	assert.ElementsMatch(t, []viewer{player, organizer}, scenario.listReaders(t, email))
}

func TestHomePosition(t *testing.T) {
	t.Parallel()
	scenario := startScenario(t, "auto")
	response := scenario.registerWithTeam(t).Patch(t, "/me", map[string]any{"homeLat": 36.43, "homeLng": 28.21})
	test.RequireStatus(t, response, http.StatusOK)

	assert.ElementsMatch(t, []viewer{player}, scenario.listReaders(t, "36.43"))
}

func TestPendingTeamRegistration(t *testing.T) {
	t.Parallel()
	scenario := startScenario(t, "manual")
	registrationID := scenario.registerWithTeam(t).Registration.ID

	assert.ElementsMatch(t, []viewer{player, captain, organizer}, scenario.listReaders(t, registrationID.String()))
}

func TestApprovedOwnRegistration(t *testing.T) {
	t.Parallel()
	scenario := startScenario(t, "auto")
	registrationID := scenario.registerAlone(t).Registration.ID

	assert.ElementsMatch(t, []viewer{player, staff, organizer}, scenario.listReaders(t, registrationID.String()))
}

func TestRegistrationCounts(t *testing.T) {
	t.Parallel()
	scenario := startScenario(t, "auto")
	scenario.registerAlone(t)

	assert.Equal(t, 2, scenario.clients[otherPlayer].GetEvent(t, scenario.event).OccupiedCount)
}

func TestBookingCodeBeforeApproval(t *testing.T) {
	t.Parallel()
	scenario := startScenario(t, "manual")
	bookingCode := *scenario.registerWithTeam(t).Registration.BookingCode

	assert.ElementsMatch(t, []viewer{organizer}, scenario.listReaders(t, bookingCode))
}

func TestBookingCodeAfterApproval(t *testing.T) {
	t.Parallel()
	scenario := startScenario(t, "auto")
	bookingCode := *scenario.registerWithTeam(t).Registration.BookingCode

	assert.ElementsMatch(t, []viewer{player, staff, organizer}, scenario.listReaders(t, bookingCode))
}

func TestChronoReading(t *testing.T) {
	t.Parallel()
	scenario := startScenario(t, "auto")
	scenario.CheckInPlayer(t, scenario.event, scenario.registerWithTeam(t))

	assert.ElementsMatch(t, []viewer{player, staff, organizer}, scenario.listReaders(t, `"fps":350`))
}

func TestUnlinkedTeamIncident(t *testing.T) {
	t.Parallel()
	scenario := startScenario(t, "auto")
	scenario.registerWithTeam(t)
	scenario.pathIDs["{incidentId}"] = scenario.team.CreateIncident(t, incidentText, nil).ID

	assert.ElementsMatch(t, []viewer{captain}, scenario.listReaders(t, incidentText))
}

func TestLinkedTeamIncident(t *testing.T) {
	t.Parallel()
	scenario := startScenario(t, "auto")
	scenario.registerWithTeam(t)
	scenario.pathIDs["{incidentId}"] = scenario.team.CreateIncident(t, incidentText, &scenario.event.ID).ID

	assert.ElementsMatch(t, []viewer{captain, organizer}, scenario.listReaders(t, incidentText))
}

func TestOrganizerIncident(t *testing.T) {
	t.Parallel()
	scenario := startScenario(t, "auto")
	scenario.registerWithTeam(t)
	scenario.pathIDs["{incidentId}"] = scenario.CreateOrganizerIncident(t, scenario.event, incidentText).ID

	assert.ElementsMatch(t, []viewer{organizer}, scenario.listReaders(t, incidentText))
}
