package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"enedra/server/internal/model"
	"enedra/server/test"
)

func TestValidateScheduleOrderMatchesTestVectors(t *testing.T) {
	type scheduleVector struct {
		Name               string
		Schedule           model.Schedule
		ExpectedViolations []model.ScheduleViolation
	}
	for _, vector := range test.ReadTestVectors[scheduleVector](t, "schedule.json") {
		t.Run(vector.Name, func(t *testing.T) {
			assert.Equal(t, vector.ExpectedViolations, model.ValidateScheduleOrder(vector.Schedule))
		})
	}
}

func TestCalculateJoulesMatchesTestVectors(t *testing.T) {
	type joulesVector struct {
		BBWeightG      float64
		FPS            int
		ExpectedJoules float64
	}
	for _, vector := range test.ReadTestVectors[joulesVector](t, "joules.json") {
		assert.InDelta(t, vector.ExpectedJoules, model.CalculateJoules(vector.FPS, vector.BBWeightG), 1e-9, "%+v", vector)
	}
}
