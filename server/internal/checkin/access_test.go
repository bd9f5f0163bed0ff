package checkin_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"enedra/server/api"
	"enedra/server/internal/apperror"
	"enedra/server/test"
)

func TestOnlyOrganizerAndStaffReachCodesAndReadings(t *testing.T) {
	f := startFixture(t)
	scan := f.BuildScan(t, f.player)
	otherStaffMember := f.SignUp(t)
	f.AddEventStaffMember(t, f.PublishEvent(t, test.EventOptions{}), otherStaffMember.User.Email)

	for name, client := range map[string]*test.Client{
		"the player":             f.player.Client,
		"another player":         f.RegisterPlayer(t, f.event).Client,
		"staff of another event": otherStaffMember,
	} {
		t.Run(name, func(t *testing.T) {
			test.RequireError(t, client.Get(t, f.buildPath("/attendees")), apperror.Forbidden)
			test.RequireError(t, client.Get(t, f.buildPath("/check-ins")), apperror.Forbidden)
			test.RequireError(t, client.SendScan(t, f.event, scan), apperror.Forbidden)
			test.RequireError(t, client.Post(t, f.buildPath("/chrono-readings"), scan), apperror.Forbidden)
		})
	}
}

func TestStaffReadTheReadingsOfTheirEvent(t *testing.T) {
	f := startFixture(t)
	checkIn := f.CheckInPlayer(t, f.event, f.player)

	response := f.signUpStaffMember(t).Get(t, f.buildPath("/check-ins"))

	assert.Equal(t, []api.CheckIn{checkIn}, test.Decode[api.CheckInList](t, response, http.StatusOK).Items)
}

func TestOnlyTheOrganizerSeesTheEmailOfAPlayerWithoutAccount(t *testing.T) {
	f := startFixture(t)
	ticket := f.insertTicketWithoutAccount(t, "invitee@example.com")

	staffResponse := f.signUpStaffMember(t).Get(t, f.buildPath("/attendees"))

	assert.Contains(t, string(staffResponse.Body), ticket.BookingCode)
	assert.NotContains(t, string(staffResponse.Body), "@")
	expected := api.Attendee{ID: ticket.ID, BookingCode: ticket.BookingCode, Email: ticket.Email}
	assert.Contains(t, *f.getAttendeeList(t, f.Organizer).Items, expected)
}

func TestStaffCannotUseTheOrganizersOperations(t *testing.T) {
	f := startFixture(t)
	staffMember := f.signUpStaffMember(t)
	otherMember := f.AddEventStaffMember(t, f.event, "other@example.com")
	checkIn := staffMember.UploadScan(t, f.event, f.BuildScan(t, f.player))

	for _, response := range []test.Response{
		staffMember.Post(t, f.buildPath("/check-ins/%s/undo", checkIn.ID), nil),
		staffMember.Post(t, f.buildPath("/attendees/%s/booking-code", checkIn.RegistrationID), nil),
		staffMember.Get(t, f.buildPath("/staff")),
		staffMember.Post(t, f.buildPath("/staff"), api.EventStaffInput{Email: "friend@example.com"}),
		staffMember.Delete(t, f.buildPath("/staff/%s", otherMember.ID)),
		staffMember.Get(t, f.buildPath("/registrations")),
	} {
		test.RequireError(t, response, apperror.Forbidden)
	}
}

func TestCheckInIsNotReachableThroughAnotherEvent(t *testing.T) {
	f := startFixture(t)
	scan := f.BuildScan(t, f.player)
	f.Organizer.UploadScan(t, f.event, scan)
	otherEvent := f.PublishEvent(t, test.EventOptions{})
	undoPath := test.BuildEventPath(otherEvent, "/check-ins/"+scan.ID.String()+"/undo")

	test.RequireError(t, f.Organizer.SendScan(t, otherEvent, scan), apperror.NotFound)
	test.RequireError(t, f.Organizer.Post(t, undoPath, nil), apperror.NotFound)
}

func TestDraftIsHiddenFromItsStaff(t *testing.T) {
	f := startFixture(t)
	draft := f.CreateDraft(t, test.EventOptions{})
	f.AddEventStaffMember(t, draft, f.player.User.Email)

	test.RequireError(t, f.player.Get(t, test.BuildEventPath(draft, "/attendees")), apperror.NotFound)
}
