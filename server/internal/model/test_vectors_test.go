package model_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"enedra/server/internal/model"
)

// readTestVectors reads a file of cases that the app's tests also run.
func readTestVectors[Vector any](t *testing.T, fileName string) []Vector {
	t.Helper()
	content, err := os.ReadFile("../../api/test-vectors/" + fileName)
	require.NoError(t, err)
	var vectors []Vector
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)
	return vectors
}

func TestValidateScheduleOrderMatchesTestVectors(t *testing.T) {
	type scheduleVector struct {
		Name               string
		Schedule           model.Schedule
		ExpectedViolations []model.ScheduleViolation
	}
	for _, vector := range readTestVectors[scheduleVector](t, "schedule.json") {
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
	for _, vector := range readTestVectors[joulesVector](t, "joules.json") {
		assert.InDelta(t, vector.ExpectedJoules, model.CalculateJoules(vector.FPS, vector.BBWeightG), 1e-9, "%+v", vector)
	}
}
