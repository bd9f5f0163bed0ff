package field

import (
	"encoding/json"
	"fmt"
	"strings"
	"unicode"

	"github.com/paulmach/orb"
	"golang.org/x/text/cases"
	"golang.org/x/text/runes"
	"golang.org/x/text/unicode/norm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
)

// validateField checks the rules that the FieldInput schema cannot express.
func validateField(field model.Field) error {
	if err := validatePolygon("boundary", field.Boundary); err != nil {
		return err
	}
	usedNames := map[string]bool{}
	for index, part := range field.Parts {
		name := normalizePartName(part.Name)
		if usedNames[name] {
			return apperror.NewFieldError(fmt.Sprintf("parts.%d.name", index), "duplicate_part_name", nil)
		}
		usedNames[name] = true
		if err := validatePolygon(fmt.Sprintf("parts.%d.polygon", index), part.Polygon); err != nil {
			return err
		}
	}
	return nil
}

// validatePolygon returns an error about the JSON path of polygon unless it is nil or simple.
func validatePolygon(path string, polygon model.Polygon) error {
	if polygon == nil {
		return nil
	}
	var geometry struct{ Coordinates orb.Polygon }
	if err := json.Unmarshal(polygon, &geometry); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	for _, ring := range geometry.Coordinates {
		if violation := findRingViolation(ring); violation != "" {
			return apperror.NewFieldError(path, "polygon_"+violation, nil)
		}
	}
	return nil
}

// normalizePartName removes accents, case, final sigma and repeated white space from name.
func normalizePartName(name string) string {
	unaccented := runes.Remove(runes.In(unicode.Mn)).String(norm.NFD.String(name))
	return strings.Join(strings.Fields(cases.Fold().String(unaccented)), " ")
}
