package registration_test

import (
	"encoding/csv"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"enedra/server/api"
	"enedra/server/test"
)

func exportRegistrations(t *testing.T, server *test.Server, event api.Event) string {
	t.Helper()
	response := server.Organizer.Get(t, test.BuildEventPath(event, "/registration-export"))
	test.RequireStatus(t, response, http.StatusOK)
	return string(response.Body)
}

func TestGreekExportHasOneByteOrderMarkSemicolonsAndAthensTimes(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{ApprovalMode: "auto"})
	player := server.SignUpAs(t, "nikos@example.com", "Νίκος").RegisterForEvent(t, event)
	storeTeam(t, server, `Λύκοι; "Α", Β`, player)
	server.Organizer.Language = "el"
	code := *player.Registration.BookingCode

	assert.Equal(t, []string{
		"\ufeffΌνομα;Email;Ομάδα;Κατάσταση;Κωδικός κράτησης;Δήλωση;Προηγούμενα παιχνίδια εδώ;Λόγος απόρριψης",
		`Νίκος;nikos@example.com;"Λύκοι; ""Α"", Β";Εγκρίθηκε;` + code[:5] + " " + code[5:] + ";2027-01-09 12:00;0;",
		"",
	}, strings.Split(exportRegistrations(t, server, event), "\r\n"))
}

func TestExportKeepsEachNameInOneTextCell(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	cases := []struct{ name, expectedCell string }{
		{"=1+1", "'=1+1"},
		{"+30 Squad", "'+30 Squad"},
		{"-Ghost-", "'-Ghost-"},
		{"@SUM(A1)", "'@SUM(A1)"},
		{"007", "'007"},
		{"1/2", "'1/2"},
		{"300 Spartans", "300 Spartans"},
		{"A;=1+1", "A;=1+1"},
		{"A\n=1+1", "A\n=1+1"},
	}
	for index, testCase := range cases {
		server.SignUpAs(t, fmt.Sprintf("player%d@example.com", index), testCase.name).RegisterForEvent(t, event)
	}

	reader := csv.NewReader(strings.NewReader(exportRegistrations(t, server, event)))
	reader.Comma = ';'
	records, err := reader.ReadAll()

	require.NoError(t, err)
	for index, testCase := range cases {
		assert.Equal(t, testCase.expectedCell, records[index+1][0])
	}
}
