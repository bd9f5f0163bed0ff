package checkin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"enedra/server/api"
	"enedra/server/test"
)

func TestHistoryPagesNewestFirstWithTheTotalsOfAllPages(t *testing.T) {
	f := startFixture(t)
	older := f.CheckInPlayer(t, f.event, f.player)
	f.Clock.Advance(time.Hour)
	otherEvent := f.PublishEvent(t, test.EventOptions{ApprovalMode: api.ApprovalModeAuto})
	newer := f.CheckInPlayer(t, otherEvent, f.player.RegisterForEvent(t, otherEvent))

	firstPage := getHistory(t, f.player.Client, "?limit=1")
	secondPage := getHistory(t, f.player.Client, "?limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, newer, firstPage.Items[0].CheckIn)
	assert.Equal(t, older, secondPage.Items[0].CheckIn)
	expectedTotals := api.CheckInTotals{CheckInCount: 2, FieldCount: 2, MostFrequentRole: new(api.WeaponCategoryAr)}
	assert.Equal(t, expectedTotals, firstPage.Totals)
}

func TestHistoryOmitsTheCheckInsOfOtherPlayers(t *testing.T) {
	f := startFixture(t)
	f.CheckInPlayer(t, f.event, f.RegisterPlayer(t, f.event))

	assert.Equal(t, api.CheckInHistory{Items: []api.CheckInHistoryEntry{}}, getHistory(t, f.player.Client, ""))
}

func TestHistoryOmitsAnUndoneCheckIn(t *testing.T) {
	f := startFixture(t)
	f.undoCheckIn(t, f.CheckInPlayer(t, f.event, f.player))

	assert.Equal(t, api.CheckInHistory{Items: []api.CheckInHistoryEntry{}}, getHistory(t, f.player.Client, ""))
}

func TestHistoryKeepsTheNamesOfAnArchivedEventAndField(t *testing.T) {
	f := startFixture(t)
	checkIn := f.CheckInPlayer(t, f.event, f.player)
	f.CancelEvent(t, f.event)
	test.RequireStatus(t, f.Organizer.Delete(t, f.buildPath("")), http.StatusNoContent)
	require.NoError(t, f.DB.Exec("UPDATE fields SET archived_at = now()").Error)

	history := getHistory(t, f.player.Client, "")

	assert.Equal(t, []api.CheckInHistoryEntry{{
		CheckIn: checkIn, EventTitle: "Sunday Skirmish", IsEventArchived: true, FieldName: "Parnitha Woods",
	}}, history.Items)
}
