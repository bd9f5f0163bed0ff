package test

import (
	"cmp"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"enedra/server/api"
	"enedra/server/internal/clock"
)

// EventOptions overrides the defaults of BuildEventInput.
type EventOptions struct {
	// Field defaults to a new field, so that the event conflicts with no other.
	Field     *api.Field
	PartIndex int
	Title     string
	// Schedule defaults to Sunday 17 January 2027, 09:00 to 15:00.
	Schedule     api.Schedule
	Capacity     int
	ApprovalMode api.ApprovalMode
}

// ParseAthensTime parses "2006-01-02 15:04" in Europe/Athens and returns it in UTC.
func ParseAthensTime(text string) time.Time {
	return lo.Must(time.ParseInLocation("2006-01-02 15:04", text, clock.Athens)).UTC()
}

// BuildSchedule returns a schedule between two Athens times whose game starts 30 minutes after arrival.
func BuildSchedule(arrival, end string) api.Schedule {
	arrivalAt, endAt := ParseAthensTime(arrival), ParseAthensTime(end)
	return api.Schedule{
		ArrivalAt:  arrivalAt,
		BriefingAt: arrivalAt.Add(10 * time.Minute),
		ChronoAt:   arrivalAt.Add(20 * time.Minute),
		StartAt:    arrivalAt.Add(30 * time.Minute),
		DebriefAt:  endAt.Add(-10 * time.Minute),
		EndAt:      endAt,
	}
}

// BuildEventPath returns "/events/{eventId}" followed by suffix.
func BuildEventPath(event api.Event, suffix string) string {
	return "/events/" + event.ID.String() + suffix
}

// CreateField creates a field near Athens with the parts North Forest and Village.
func (s *Server) CreateField(t T) api.Field {
	t.Helper()
	return s.CreateFieldAt(t, 38.15, 23.72)
}

// CreateFieldAt is CreateField at the given position.
func (s *Server) CreateFieldAt(t T, lat, lng float64) api.Field {
	t.Helper()
	input := api.FieldInput{
		Name: "Parnitha Woods", Region: "Attica", Lat: lat, Lng: lng,
		Parts: []api.FieldPartInput{{Name: "North Forest"}, {Name: "Village"}},
	}
	return Decode[api.Field](t, s.Organizer.Post(t, "/fields", input), http.StatusCreated)
}

// BuildEventInput returns a valid event that allows pistols at 330 FPS and ARs at 400 FPS.
func (s *Server) BuildEventInput(t T, options EventOptions) api.EventInput {
	t.Helper()
	field := options.Field
	if field == nil {
		field = new(s.CreateField(t))
	}
	return api.EventInput{
		FieldID:      field.ID,
		FieldPartIds: []uuid.UUID{field.Parts[options.PartIndex].ID},
		Title:        cmp.Or(options.Title, "Sunday Skirmish"),
		Schedule:     cmp.Or(options.Schedule, BuildSchedule("2027-01-17 09:00", "2027-01-17 15:00")),
		Capacity:     cmp.Or(options.Capacity, 40),
		FeeCents:     1500,
		ApprovalMode: cmp.Or(options.ApprovalMode, api.ApprovalModeManual),
		WeaponRules: []api.WeaponRuleInput{
			{Category: api.WeaponCategoryPistol, MaxFps: 330},
			{Category: api.WeaponCategoryAr, MaxFps: 400, MinEngagementM: 10},
		},
		GrenadeRules: []api.GrenadeRule{{Kind: api.GrenadeKindGrenade, Type: api.GrenadeTypeSpring, Allowed: true}},
	}
}

// CreateDraft creates a draft of s.Organizer.
func (s *Server) CreateDraft(t T, options EventOptions) api.Event {
	t.Helper()
	return Decode[api.Event](t, s.Organizer.Post(t, "/events", s.BuildEventInput(t, options)), http.StatusCreated)
}

// PublishEvent creates and publishes an event of s.Organizer.
func (s *Server) PublishEvent(t T, options EventOptions) api.Event {
	t.Helper()
	return s.PublishEventInput(t, s.BuildEventInput(t, options))
}

// PublishEventInput creates and publishes input as s.Organizer.
func (s *Server) PublishEventInput(t T, input api.EventInput) api.Event {
	t.Helper()
	draft := Decode[api.Event](t, s.Organizer.Post(t, "/events", input), http.StatusCreated)
	return Decode[api.Event](t, s.Organizer.Post(t, BuildEventPath(draft, "/publish"), nil), http.StatusOK)
}

// UpdateEvent replaces event with input as s.Organizer.
func (s *Server) UpdateEvent(t T, event api.Event, input api.EventInput) api.Event {
	t.Helper()
	return Decode[api.Event](t, s.Organizer.Put(t, BuildEventPath(event, ""), input), http.StatusOK)
}

// CancelEvent cancels event as s.Organizer with the reason "Fire ban".
func (s *Server) CancelEvent(t T, event api.Event) api.Event {
	t.Helper()
	response := s.Organizer.Post(t, BuildEventPath(event, "/cancel"), api.EventCancellation{Reason: "Fire ban"})
	return Decode[api.Event](t, response, http.StatusOK)
}

// GetEvent returns the current state of event as c sees it.
func (c *Client) GetEvent(t T, event api.Event) api.Event {
	t.Helper()
	return Decode[api.Event](t, c.Get(t, BuildEventPath(event, "")), http.StatusOK)
}
