package model

import (
	"math"

	"github.com/google/uuid"
)

// ReferenceBBWeightG is the BB weight at which MaxJoules is derived from MaxFPS.
const ReferenceBBWeightG = 0.20

const metersPerFoot = 0.3048

// WeaponRule holds the limits of one weapon category. A category without a rule is not allowed.
type WeaponRule struct {
	EventID        uuid.UUID `json:"-"`
	Category       string    `json:"category"`
	MaxFPS         int       `json:"maxFps"`
	MaxJoules      float64   `json:"maxJoules"`
	MinEngagementM int       `json:"minEngagementM"`
	// MagCapacity is nil when unlimited.
	MagCapacity *int `json:"magCapacity,omitempty"`
}

// GrenadeRule allows or forbids one type of grenade or launcher.
type GrenadeRule struct {
	EventID uuid.UUID `json:"-"`
	Kind    string    `json:"kind"`
	Type    string    `json:"type"`
	Allowed bool      `json:"allowed"`
	Note    *string   `json:"note,omitempty"`
}

// CalculateJoules returns the muzzle energy of a BB of bbWeightG grams, rounded to 2 decimals.
func CalculateJoules(fps int, bbWeightG float64) float64 {
	metersPerSecond := float64(fps) * metersPerFoot
	joules := 0.5 * (bbWeightG / 1000) * metersPerSecond * metersPerSecond
	return math.Round(joules*100) / 100
}
