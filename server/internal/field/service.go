// Package field manages fields with their parts and hotspots.
package field

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/clock"
	"enedra/server/internal/database"
	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
)

// Service implements the field operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// CreateField stores input for ownerID. A field without parts gets one part, the whole field.
// When input.ID exists, the request is a retry and updates that field.
func (s *Service) CreateField(ctx context.Context, ownerID uuid.UUID, input model.Field) (model.Field, error) {
	if err := validateField(input); err != nil {
		return model.Field{}, err
	}
	field := input
	field.ID, field.OwnerID, field.CreatedAt = cmp.Or(input.ID, model.NewID()), &ownerID, s.clock.Now()
	field.Parts = lo.Map(input.Parts, func(part model.FieldPart, _ int) model.FieldPart {
		return model.FieldPart{Name: part.Name, Polygon: part.Polygon}
	})
	if len(field.Parts) == 0 {
		field.Parts = []model.FieldPart{{Name: field.Name, Polygon: field.Boundary}}
	}
	assignChildKeys(&field)
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return tx.Create(&field).Error
	})
	if database.IsDuplicateID(err, "fields") {
		return s.UpdateField(ctx, ownerID, field.ID, input)
	}
	return field, err
}

// GetField returns the field fieldID with its parts and hotspots.
func (s *Service) GetField(ctx context.Context, fieldID uuid.UUID) (model.Field, error) {
	var field model.Field
	err := selectFields(s.db.WithContext(ctx)).Take(&field, "id = ?", fieldID).Error
	return field, apperror.WrapNotFound(err, "field", fieldID)
}

// ListOwnedFields returns the fields of ownerID, oldest first.
func (s *Service) ListOwnedFields(
	ctx context.Context, ownerID uuid.UUID, page pagination.Request,
) (pagination.Page[model.Field], error) {
	var fields []model.Field
	err := selectFields(s.db.WithContext(ctx)).
		Scopes(page.OrderAscending("created_at", "id")).
		Find(&fields, "owner_id = ?", ownerID).Error
	return pagination.NewPage(fields, page, func(field model.Field) pagination.Cursor {
		return pagination.Cursor{Time: field.CreatedAt, ID: field.ID}
	}), err
}

func selectFields(db *gorm.DB) *gorm.DB {
	return db.Where("archived_at IS NULL").
		Preload("Parts", func(parts *gorm.DB) *gorm.DB {
			return parts.Where("archived_at IS NULL").Order("sort_index")
		}).
		Preload("Hotspots", func(hotspots *gorm.DB) *gorm.DB { return hotspots.Order("sort_index") })
}

// lockOwnedField returns the field fieldID of ownerID. Publishing an event takes the same lock, so
// no event is published on the field until tx ends.
func lockOwnedField(tx *gorm.DB, ownerID, fieldID uuid.UUID) (model.Field, error) {
	var field model.Field
	if err := selectFields(tx).Clauses(database.RowLock).Take(&field, "id = ?", fieldID).Error; err != nil {
		return model.Field{}, apperror.WrapNotFound(err, "field", fieldID)
	}
	if *field.OwnerID != ownerID {
		return model.Field{}, apperror.New(apperror.Forbidden, "user %s does not own field %s", ownerID, fieldID)
	}
	return field, nil
}

// assignChildKeys sets FieldID, SortIndex and any missing ID of the parts and hotspots of field.
func assignChildKeys(field *model.Field) {
	for index := range field.Parts {
		part := &field.Parts[index]
		part.ID, part.FieldID, part.SortIndex = cmp.Or(part.ID, model.NewID()), field.ID, index
	}
	for index := range field.Hotspots {
		hotspot := &field.Hotspots[index]
		hotspot.ID, hotspot.FieldID, hotspot.SortIndex = model.NewID(), field.ID, index
	}
}
