package field

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"enedra/server/internal/apperror"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
)

// UpdateField replaces the properties, parts and hotspots of fieldID with those of input. A part
// with an ID keeps it, and so keeps its bookings.
func (s *Service) UpdateField(ctx context.Context, ownerID, fieldID uuid.UUID, input model.Field) (model.Field, error) {
	if err := validateField(input); err != nil {
		return model.Field{}, err
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		storedField, err := lockOwnedField(tx, ownerID, fieldID)
		if err != nil {
			return err
		}
		if len(input.Parts) == 0 {
			input.Parts = []model.FieldPart{{ID: getWholeFieldPartID(storedField), Name: input.Name, Polygon: input.Boundary}}
		}
		removedPartIDs, err := listRemovedPartIDs(storedField.Parts, input.Parts)
		if err != nil {
			return err
		}
		if err := removeParts(tx, s.clock.Now(), removedPartIDs); err != nil {
			return err
		}
		input.ID = fieldID
		return saveField(tx, input)
	})
	if err != nil {
		return model.Field{}, err
	}
	return s.GetField(ctx, fieldID)
}

// getWholeFieldPartID returns the ID of the part that field got for being saved without parts, or
// uuid.Nil when it has none.
func getWholeFieldPartID(field model.Field) uuid.UUID {
	if len(field.Parts) == 1 && field.Parts[0].Name == field.Name {
		return field.Parts[0].ID
	}
	return uuid.Nil
}

// listRemovedPartIDs returns the IDs in storedParts that parts lacks. It refuses a part whose ID is
// repeated or is not in storedParts.
func listRemovedPartIDs(storedParts, parts []model.FieldPart) ([]uuid.UUID, error) {
	unmatchedIDs := lo.Map(storedParts, func(part model.FieldPart, _ int) uuid.UUID { return part.ID })
	for index, part := range parts {
		if part.ID != uuid.Nil && !slices.Contains(unmatchedIDs, part.ID) {
			path := fmt.Sprintf("parts.%d.id", index)
			return nil, apperror.NewFieldError(path, "removed_field_part", i18n.Params{"Part": part.Name})
		}
		unmatchedIDs = lo.Without(unmatchedIDs, part.ID)
	}
	return unmatchedIDs, nil
}

// removeParts takes partIDs out of every draft, archives those that other events use and deletes
// the rest.
func removeParts(tx *gorm.DB, now time.Time, partIDs []uuid.UUID) error {
	if len(partIDs) == 0 {
		return nil
	}
	if err := requireNoUpcomingBooking(tx.Where("field_parts.id IN ?", partIDs), now, apperror.FieldPartHasEvents); err != nil {
		return err
	}
	err := tx.Where("EXISTS (SELECT FROM events WHERE id = event_id AND status = 'draft')").
		Delete(&model.EventFieldPart{}, "field_part_id IN ?", partIDs).Error
	if err != nil {
		return err
	}
	return deleteOrArchive[model.FieldPart](tx, now, partIDs,
		"SELECT FROM event_field_parts WHERE field_part_id = field_parts.id")
}

// saveField updates the row of field, upserts its parts and replaces its hotspots.
func saveField(tx *gorm.DB, field model.Field) error {
	assignChildKeys(&field)
	if err := tx.Select("name", "region", "lat", "lng", "boundary").Updates(&field).Error; err != nil {
		return err
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&field.Parts).Error; err != nil {
		return err
	}
	if err := tx.Delete(&model.Hotspot{}, "field_id = ?", field.ID).Error; err != nil || len(field.Hotspots) == 0 {
		return err
	}
	return tx.Create(&field.Hotspots).Error
}
