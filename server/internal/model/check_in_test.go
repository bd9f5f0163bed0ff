package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"enedra/server/internal/model"
	"enedra/server/test"
)

func TestIsOverLimitMatchesTestVectors(t *testing.T) {
	type chronoVector struct {
		Name                string
		Rules               []model.WeaponRule
		Measurements        []model.ChronoMeasurement
		ExpectedIsOverLimit bool
	}
	for _, vector := range test.ReadTestVectors[chronoVector](t, "chrono.json") {
		t.Run(vector.Name, func(t *testing.T) {
			var checkIn model.CheckIn
			for _, measurement := range vector.Measurements {
				checkIn.Readings = append(checkIn.Readings, model.EvaluateMeasurement(measurement, vector.Rules))
			}

			assert.Equal(t, vector.ExpectedIsOverLimit, checkIn.IsOverLimit())
		})
	}
}
