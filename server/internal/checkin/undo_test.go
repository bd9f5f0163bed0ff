package checkin_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"enedra/server/api"
)

func TestUndoReturnsRegistrationToApproved(t *testing.T) {
	f := startFixture(t)

	f.undoCheckIn(t, f.CheckInPlayer(t, f.event, f.player))

	assert.Equal(t, api.RegistrationStatusApproved, f.player.GetRegistration(t).Status)
}

func TestRepeatedUploadDoesNotRestoreAnUndoneCheckIn(t *testing.T) {
	f := startFixture(t)
	scan := f.BuildScan(t, f.player)
	undone := f.undoCheckIn(t, f.Organizer.UploadScan(t, f.event, scan))

	assert.Equal(t, undone, f.Organizer.UploadScan(t, f.event, scan))
	assert.Equal(t, api.RegistrationStatusApproved, f.player.GetRegistration(t).Status)
}

func TestRepeatedUndoLeavesALaterCheckIn(t *testing.T) {
	f := startFixture(t)
	undone := f.undoCheckIn(t, f.CheckInPlayer(t, f.event, f.player))
	f.CheckInPlayer(t, f.event, f.player)

	f.undoCheckIn(t, undone)

	assert.Equal(t, api.RegistrationStatusCheckedIn, f.player.GetRegistration(t).Status)
}
