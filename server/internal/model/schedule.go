package model

import (
	"time"

	"enedra/server/internal/clock"
)

// MaxScheduleDays is the longest time from arrival to end, in Athens days.
const MaxScheduleDays = 7

// SchedulePhase is the JSON name of one instant of a Schedule.
type SchedulePhase string

// The phases of a Schedule.
const (
	PhaseArrival  SchedulePhase = "arrivalAt"
	PhaseBriefing SchedulePhase = "briefingAt"
	PhaseChrono   SchedulePhase = "chronoAt"
	PhaseStart    SchedulePhase = "startAt"
	PhaseDebrief  SchedulePhase = "debriefAt"
	PhaseEnd      SchedulePhase = "endAt"
)

// Schedule is the six instants of an event.
type Schedule struct {
	ArrivalAt  time.Time `json:"arrivalAt"`
	BriefingAt time.Time `json:"briefingAt"`
	ChronoAt   time.Time `json:"chronoAt"`
	StartAt    time.Time `json:"startAt"`
	DebriefAt  time.Time `json:"debriefAt"`
	EndAt      time.Time `json:"endAt"`
}

// PhaseTime is one phase of a Schedule with its instant.
type PhaseTime struct {
	Phase SchedulePhase
	Time  time.Time
}

// ScheduleViolation is a phase whose time is invalid relative to OtherPhase.
type ScheduleViolation struct {
	Phase SchedulePhase `json:"phase"`
	// Reason is "before", "not_after" or "too_long".
	Reason     string        `json:"reason"`
	OtherPhase SchedulePhase `json:"otherPhase"`
}

// ListPhases returns the phases from arrival to end.
func (s Schedule) ListPhases() []PhaseTime {
	return []PhaseTime{
		{PhaseArrival, s.ArrivalAt},
		{PhaseBriefing, s.BriefingAt},
		{PhaseChrono, s.ChronoAt},
		{PhaseStart, s.StartAt},
		{PhaseDebrief, s.DebriefAt},
		{PhaseEnd, s.EndAt},
	}
}

// ValidateScheduleOrder checks arrival ≤ briefing ≤ chrono ≤ start < debrief ≤ end and
// MaxScheduleDays. The app repeats this rule; both test it with api/test-vectors/schedule.json.
func ValidateScheduleOrder(schedule Schedule) []ScheduleViolation {
	violations := []ScheduleViolation{}
	phases := schedule.ListPhases()
	latestEnd := schedule.ArrivalAt.In(clock.Athens).AddDate(0, 0, MaxScheduleDays)
	for index := 1; index < len(phases); index++ {
		previous, current := phases[index-1], phases[index]
		switch {
		case current.Phase == PhaseDebrief && !current.Time.After(previous.Time):
			violations = append(violations, ScheduleViolation{current.Phase, "not_after", previous.Phase})
		case current.Time.Before(previous.Time):
			violations = append(violations, ScheduleViolation{current.Phase, "before", previous.Phase})
		case current.Phase == PhaseEnd && current.Time.After(latestEnd):
			violations = append(violations, ScheduleViolation{current.Phase, "too_long", PhaseArrival})
		}
	}
	return violations
}
