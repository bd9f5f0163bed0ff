// Package field manages fields with their parts and hotspots.
package field

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/clock"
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

// CreateField stores field for ownerID. A field without parts gets one part, the whole field.
func (s *Service) CreateField(ctx context.Context, ownerID uuid.UUID, field model.Field) (model.Field, error) {
	field.ID, field.OwnerID, field.CreatedAt = model.NewID(), &ownerID, s.clock.Now()
	if len(field.Parts) == 0 {
		field.Parts = []model.FieldPart{{Name: field.Name, Polygon: field.Boundary}}
	}
	for index := range field.Parts {
		field.Parts[index].ID, field.Parts[index].SortIndex = model.NewID(), index
	}
	for index := range field.Hotspots {
		field.Hotspots[index].ID, field.Hotspots[index].SortIndex = model.NewID(), index
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return tx.Create(&field).Error
	})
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
