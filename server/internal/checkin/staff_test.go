package checkin_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"enedra/server/api"
	"enedra/server/internal/apperror"
	"enedra/server/test"
)

func TestStaffMemberNamedBeforeSignUpCanScan(t *testing.T) {
	f := startFixture(t)
	f.AddEventStaffMember(t, f.event, " Maria@Example.com ")

	checkIn := f.SignUpAs(t, "maria@example.com", "Maria").UploadScan(t, f.event, f.BuildScan(t, f.player))

	assert.Equal(t, new("Maria"), checkIn.ScannedByName)
}

func TestAddingAnEmailTwiceKeepsOneMember(t *testing.T) {
	f := startFixture(t)
	member := f.AddEventStaffMember(t, f.event, "maria@example.com")

	f.AddEventStaffMember(t, f.event, "maria@example.com")

	staff := test.Decode[api.EventStaffList](t, f.Organizer.Get(t, f.buildPath("/staff")), http.StatusOK)
	assert.Equal(t, []api.EventStaffMember{member}, staff.Items)
}

func TestRemovedStaffMemberLosesAccess(t *testing.T) {
	f := startFixture(t)
	member := f.AddEventStaffMember(t, f.event, f.player.User.Email)

	test.RequireStatus(t, f.Organizer.Delete(t, f.buildPath("/staff/%s", member.ID)), http.StatusNoContent)

	test.RequireError(t, f.player.Get(t, f.buildPath("/attendees")), apperror.Forbidden)
}

func TestOrganizerCannotBeTheirOwnStaff(t *testing.T) {
	f := startFixture(t)

	response := f.Organizer.Post(t, f.buildPath("/staff"), api.EventStaffInput{Email: f.Organizer.User.Email})

	test.RequireFieldError(t, response, "email")
}

func TestStaffIsLimitedToFiftyMembers(t *testing.T) {
	f := startFixture(t)
	for index := range 50 {
		f.AddEventStaffMember(t, f.event, fmt.Sprintf("staff-%d@example.com", index))
	}

	response := f.Organizer.Post(t, f.buildPath("/staff"), api.EventStaffInput{Email: "extra@example.com"})

	test.RequireError(t, response, apperror.StaffLimitReached)
}
