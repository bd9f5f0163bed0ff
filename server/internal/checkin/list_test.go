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

func TestPagesHold400ScansOnceEachAfterRepeatedUploads(t *testing.T) {
	f := startFixture(t)
	scan := f.BuildScan(t, f.player)
	var expected []api.CheckIn
	for index := range 400 {
		ticket := f.insertTicketWithoutAccount(t, fmt.Sprintf("invitee-%d@example.com", index))
		scan.ID, scan.BookingCode = uuid.New(), ticket.BookingCode
		expected = append(expected, f.Organizer.UploadScan(t, f.event, scan))
		if index%7 == 0 {
			f.Organizer.UploadScan(t, f.event, scan)
		}
	}

	page := f.listCheckIns(t, 0)
	checkIns := page.Items
	for page.HasMore {
		require.Len(t, page.Items, 100)
		page = f.listCheckIns(t, page.Items[99].Revision)
		checkIns = append(checkIns, page.Items...)
	}

	assert.Equal(t, expected, checkIns)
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
