package notification_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"enedra/server/api"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
	"enedra/server/internal/notification"
	"enedra/server/test"
)

func buildTerms() model.EventTerms {
	arrivalAt, endAt := test.ParseAthensTime("2027-05-09 09:00"), test.ParseAthensTime("2027-05-09 15:00")
	return model.EventTerms{
		Schedule: model.Schedule{
			ArrivalAt: arrivalAt, BriefingAt: arrivalAt, ChronoAt: arrivalAt, StartAt: arrivalAt,
			DebriefAt: endAt, EndAt: endAt,
		},
		PartNames:    []string{"North Forest"},
		FeeCents:     1500,
		WeaponRules:  []model.WeaponRule{{Category: "ar", MaxFPS: 400, MaxJoules: 1.49, MinEngagementM: 10}},
		GrenadeRules: []model.GrenadeRule{{Kind: "grenade", Type: "pyro", Allowed: true}},
	}
}

func renderChangeLines(locale i18n.Locale, currentTerms model.EventTerms) []string {
	payload := model.NotificationPayload{
		Type: model.NotificationEventChanged, PreviousTerms: new(buildTerms()), CurrentTerms: &currentTerms,
	}
	return strings.Split(notification.RenderText(locale, payload).Body, "\n")[1:]
}

func TestEveryTypeNamesItsSubjectInBothLanguages(t *testing.T) {
	for notificationType := range model.NotificationKindsByType {
		payload := model.NotificationPayload{Type: notificationType, EventTitle: "<A & B>", TeamName: "<A & B>"}

		english, greek := notification.RenderText(i18n.English, payload), notification.RenderText(i18n.Greek, payload)

		assert.NotEqual(t, english.Title, greek.Title)
		for _, text := range []notification.Text{english, greek} {
			assert.Contains(t, text.Body, "<A & B>")
			assert.NotContains(t, text.Body, "<no value>")
		}
	}
}

func TestEveryTypeIsInContract(t *testing.T) {
	for notificationType := range model.NotificationKindsByType {
		assert.True(t, api.NotificationType(notificationType).Valid(), "type %s", notificationType)
	}
}

func TestChangeToAnotherDayNamesBothDates(t *testing.T) {
	terms := buildTerms()
	terms.Schedule.EndAt = test.ParseAthensTime("2027-05-10 15:00")

	assert.Equal(t, []string{"End: Sun 9 May, 15:00 → Mon 10 May, 15:00"}, renderChangeLines(i18n.English, terms))
	assert.Equal(t, []string{"Λήξη: Κυρ 9 Μαΐου, 15:00 → Δευ 10 Μαΐου, 15:00"}, renderChangeLines(i18n.Greek, terms))
}

func TestChangeNamesPreviousAndCurrentPartsAndFee(t *testing.T) {
	terms := buildTerms()
	terms.PartNames, terms.FeeCents = []string{"Village", "Quarry"}, 805

	assert.Equal(t,
		[]string{"Field parts: North Forest → Village, Quarry", "Fee: €15.00 → €8.05"},
		renderChangeLines(i18n.English, terms))
}

func TestChangeNamesAddedChangedAndRemovedRules(t *testing.T) {
	terms := buildTerms()
	terms.WeaponRules = []model.WeaponRule{{Category: "smg", MaxFPS: 330, MaxJoules: 1, MagCapacity: new(120)}}
	terms.GrenadeRules = []model.GrenadeRule{{Kind: "grenade", Type: "pyro", Note: new("Fire season")}}

	assert.Equal(t, []string{
		"SMG: not allowed → 330 FPS, 1.00 J, min. 0 m, mag 120",
		"Pyrotechnic grenades: allowed → not allowed (Fire season)",
		"AR: 400 FPS, 1.49 J, min. 10 m → not allowed",
	}, renderChangeLines(i18n.English, terms))
}
