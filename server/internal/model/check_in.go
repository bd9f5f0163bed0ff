package model

import (
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// CheckIn is the admission of one registration. ID is the id of the scan that created it.
type CheckIn struct {
	ID             uuid.UUID
	RegistrationID uuid.UUID
	// ScannedBy is nil after that account is deleted.
	ScannedBy     *uuid.UUID
	ScannedAt     time.Time
	SyncedAt      time.Time
	UndoneAt      *time.Time
	Revision      int64     `gorm:"->"`
	EventID       uuid.UUID `gorm:"->"`
	ScannedByName *string   `gorm:"->"`
	// Readings is ordered by MeasuredAt.
	Readings []ChronoReading `gorm:"foreignKey:CheckInID"`
}

// GetInitialReading returns the reading of the scan that created c.
func (c CheckIn) GetInitialReading() ChronoReading {
	reading, _ := lo.Find(c.Readings, func(reading ChronoReading) bool { return reading.ID == c.ID })
	return reading
}

// IsOverLimit reports whether the latest reading of any role is over the limit.
func (c CheckIn) IsOverLimit() bool {
	latestByRole := lo.KeyBy(c.Readings, func(reading ChronoReading) string { return reading.Role })
	return lo.SomeBy(lo.Values(latestByRole), func(reading ChronoReading) bool { return reading.IsOverLimit })
}

// ChronoMeasurement is what a staff member enters for one weapon.
type ChronoMeasurement struct {
	Role      string
	FPS       int
	BBWeightG float64
}

// ChronoReading is a measurement with the limits that applied to it.
type ChronoReading struct {
	ID        uuid.UUID
	CheckInID uuid.UUID
	ChronoMeasurement
	Joules float64
	// MaxFPS and MaxJoules are nil when Role was not allowed.
	MaxFPS      *int
	MaxJoules   *float64
	IsOverLimit bool
	MeasuredAt  time.Time
}

// EvaluateMeasurement compares measurement with the rule of its role. The result has no ids or time.
func EvaluateMeasurement(measurement ChronoMeasurement, rules []WeaponRule) ChronoReading {
	measurement.BBWeightG = math.Round(measurement.BBWeightG*100) / 100
	reading := ChronoReading{
		ChronoMeasurement: measurement,
		Joules:            CalculateJoules(measurement.FPS, measurement.BBWeightG),
		IsOverLimit:       true,
	}
	if rule, isAllowed := lo.Find(rules, func(rule WeaponRule) bool { return rule.Category == measurement.Role }); isAllowed {
		reading.MaxFPS, reading.MaxJoules = &rule.MaxFPS, &rule.MaxJoules
		reading.IsOverLimit = reading.FPS > rule.MaxFPS || reading.Joules > rule.MaxJoules
	}
	return reading
}
