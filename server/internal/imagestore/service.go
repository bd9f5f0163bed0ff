// Package imagestore re-encodes uploaded logos and avatars and stores them in PostgreSQL.
package imagestore

import (
	"context"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/clock"
	"enedra/server/internal/database"
	"enedra/server/internal/model"
)

// maxConcurrentDecodeCount bounds memory: the largest allowed image decodes to several hundred MB.
const maxConcurrentDecodeCount = 2

// Service implements the image operations.
type Service struct {
	db              *gorm.DB
	clock           clock.Clock
	decodeSemaphore *semaphore.Weighted
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock, decodeSemaphore: semaphore.NewWeighted(maxConcurrentDecodeCount)}
}

// GetImage returns the image imageID.
func (s *Service) GetImage(ctx context.Context, imageID uuid.UUID) (model.Image, error) {
	var image model.Image
	err := s.db.WithContext(ctx).Take(&image, "id = ?", imageID).Error
	return image, apperror.WrapNotFound(err, "image", imageID)
}

// SetAvatar replaces the avatar of userID with avatar, or removes it when avatar is nil.
func (s *Service) SetAvatar(ctx context.Context, userID uuid.UUID, avatar *model.Image) (model.User, error) {
	var user model.User
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := tx.Clauses(database.RowLock).Take(&user, "id = ?", userID).Error; err != nil {
			return apperror.WrapNotFound(err, "user", userID)
		}
		if user.AvatarImageID, err = ReplaceImage(tx, user.AvatarImageID, avatar); err != nil {
			return err
		}
		return tx.Select("avatar_image_id").Updates(&user).Error
	})
	return user, err
}

// ReplaceImage deletes the row previousID, inserts replacement and returns its id. Either may be nil.
func ReplaceImage(tx *gorm.DB, previousID *uuid.UUID, replacement *model.Image) (replacementID *uuid.UUID, err error) {
	if err := tx.Delete(&model.Image{}, "id = ?", previousID).Error; err != nil {
		return nil, err
	}
	if replacement != nil {
		replacementID = &replacement.ID
		err = tx.Create(replacement).Error
	}
	return replacementID, err
}
