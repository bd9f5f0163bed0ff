package checkin_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"enedra/server/api"
)

func TestListAfterRevisionHoldsOnlyChangedCheckIns(t *testing.T) {
	f := startFixture(t)
	f.CheckInPlayer(t, f.event, f.player)
	second := f.CheckInPlayer(t, f.event, f.RegisterPlayer(t, f.event))
	unchanged := f.CheckInPlayer(t, f.event, f.RegisterPlayer(t, f.event))

	undone := f.undoCheckIn(t, second)
	retested := f.addReading(t, f.BuildScan(t, f.player))

	assert.Equal(t, []api.CheckIn{undone, retested}, f.listCheckIns(t, unchanged.Revision).Items)
}

func TestListContinuesAfterAFullPage(t *testing.T) {
	f := startFixture(t)
	scan := f.BuildScan(t, f.player)
	var lastCheckIn api.CheckIn
	for index := range 101 {
		ticket := f.insertTicketWithoutAccount(t, fmt.Sprintf("invitee-%d@example.com", index))
		scan.ID, scan.BookingCode = uuid.New(), ticket.BookingCode
		lastCheckIn = f.Organizer.UploadScan(t, f.event, scan)
	}

	firstPage := f.listCheckIns(t, 0)

	require.Len(t, firstPage.Items, 100)
	assert.True(t, firstPage.HasMore)
	assert.Equal(t, api.CheckInList{Items: []api.CheckIn{lastCheckIn}}, f.listCheckIns(t, firstPage.Items[99].Revision))
}

func TestListsKeepACheckInWhosePlayerAndScannerAreDeleted(t *testing.T) {
	f := startFixture(t)
	expected := f.CheckInPlayer(t, f.event, f.player)
	expected.ScannedBy, expected.ScannedByName = nil, nil

	require.NoError(t, f.DB.Exec("UPDATE registrations SET user_id = NULL, email = NULL").Error)
	require.NoError(t, f.DB.Exec("UPDATE check_ins SET scanned_by = NULL").Error)

	assert.Equal(t, []api.CheckIn{expected}, f.listCheckIns(t, 0).Items)
	anonymousAttendee := api.Attendee{ID: f.player.Registration.ID, BookingCode: *f.player.Registration.BookingCode}
	assert.Equal(t, &[]api.Attendee{anonymousAttendee}, f.getAttendeeList(t, f.Organizer).Items)
}
