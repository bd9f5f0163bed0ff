package checkin_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"enedra/server/api"
	"enedra/server/internal/apperror"
	"enedra/server/test"
)

func (f fixture) sendReissue(t *testing.T) test.Response {
	t.Helper()
	return f.Organizer.Post(t, f.buildPath("/attendees/%s/booking-code", f.player.Registration.ID), nil)
}

func TestAttendeeListOmitsRegistrationsThatAreNotApproved(t *testing.T) {
	f := startFixture(t)
	f.RegisterPlayer(t, f.event).CancelRegistration(t)
	f.DecideRegistrations(t, api.RegistrationDecisionStatusRejected, f.RegisterPlayer(t, f.event))

	list := f.getAttendeeList(t, f.signUpStaffMember(t))

	assert.Equal(t, &[]api.Attendee{{
		ID: f.player.Registration.ID, BookingCode: *f.player.Registration.BookingCode, DisplayName: &f.player.User.DisplayName,
	}}, list.Items)
}

func TestAttendeeListCarriesTheWeaponRules(t *testing.T) {
	f := startFixture(t)

	assert.ElementsMatch(t, f.event.WeaponRules, f.getAttendeeList(t, f.Organizer).Event.WeaponRules)
}

func TestAttendeesAreNotSentAgainAfterACheckIn(t *testing.T) {
	f := startFixture(t)
	knownDigest := f.getAttendeeList(t, f.Organizer).Digest
	f.CheckInPlayer(t, f.event, f.player)

	response := f.Organizer.Get(t, f.buildPath("/attendees?knownDigest=%s", knownDigest))

	assert.Nil(t, test.Decode[api.AttendeeList](t, response, http.StatusOK).Items)
}

func TestReissueChangesTheDigest(t *testing.T) {
	f := startFixture(t)
	previousDigest := f.getAttendeeList(t, f.Organizer).Digest

	test.RequireStatus(t, f.sendReissue(t), http.StatusOK)

	assert.NotEqual(t, previousDigest, f.getAttendeeList(t, f.Organizer).Digest)
}

func TestReissueReplacesTheCodeOfThePlayer(t *testing.T) {
	f := startFixture(t)
	scanOfOldCode := f.BuildScan(t, f.player)

	attendee := test.Decode[api.Attendee](t, f.sendReissue(t), http.StatusOK)

	assert.Equal(t, &attendee.BookingCode, f.player.GetRegistration(t).BookingCode)
	test.RequireError(t, f.Organizer.SendScan(t, f.event, scanOfOldCode), apperror.UnknownBookingCode)
}

func TestReissueNeedsAnApprovedRegistration(t *testing.T) {
	f := startFixture(t)
	f.player.CancelRegistration(t)

	test.RequireError(t, f.sendReissue(t), apperror.NotFound)
}
