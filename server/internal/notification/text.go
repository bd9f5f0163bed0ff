package notification

import (
	"fmt"
	"strings"
	"time"

	"enedra/server/internal/clock"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
)

// Text is a notification in one language.
type Text struct {
	Title string
	Body  string
}

// RenderText returns payload in locale. The first line of the body says what happened; the
// organizer's text or the changed terms follow it.
func RenderText(locale i18n.Locale, payload model.NotificationPayload) Text {
	messagePrefix := "notification." + string(payload.Type)
	lines := []string{i18n.Translate(locale, messagePrefix+".body", i18n.Params{
		"Event":   payload.EventTitle,
		"Field":   payload.FieldName,
		"Arrival": formatDateTime(locale, payload.ArrivalAt),
		"Team":    payload.TeamName,
		"Actor":   payload.ActorName,
	})}
	if payload.Text != "" {
		lines = append(lines, payload.Text)
	}
	if payload.PreviousTerms != nil && payload.CurrentTerms != nil {
		lines = append(lines, describeTermChanges(locale, *payload.PreviousTerms, *payload.CurrentTerms)...)
	}
	return Text{Title: i18n.Translate(locale, messagePrefix+".title", nil), Body: strings.Join(lines, "\n")}
}

// formatDateTime returns instant in Athens as "Sun 17 Jan, 09:00".
func formatDateTime(locale i18n.Locale, instant time.Time) string {
	athensTime := instant.In(clock.Athens)
	weekday := strings.Fields(i18n.Translate(locale, "notification.weekdays", nil))[athensTime.Weekday()]
	month := strings.Fields(i18n.Translate(locale, "notification.months", nil))[athensTime.Month()-time.January]
	return fmt.Sprintf("%s %d %s, %s", weekday, athensTime.Day(), month, formatTime(instant))
}

func formatTime(instant time.Time) string {
	return instant.In(clock.Athens).Format("15:04")
}
