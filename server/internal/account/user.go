package account

import (
	"context"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"enedra/server/internal/apperror"
	"enedra/server/internal/database"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
)

// UserUpdate holds the properties to change. A nil property keeps its value.
type UserUpdate struct {
	DisplayName        *string
	Locale             *i18n.Locale
	NotifyApprovals    *bool
	NotifyTeam         *bool
	NotifyEvents       *bool
	HomePosition       *model.Position
	ClearsHomePosition bool
}

// UpdateUser applies update to the account userID and returns the result.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update UserUpdate) (model.User, error) {
	var user model.User
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(database.RowLock).Take(&user, "id = ?", userID).Error; err != nil {
			return apperror.WrapNotFound(err, "user", userID)
		}
		user.DisplayName = lo.FromPtrOr(update.DisplayName, user.DisplayName)
		user.Locale = lo.FromPtrOr(update.Locale, user.Locale)
		user.NotifyApprovals = lo.FromPtrOr(update.NotifyApprovals, user.NotifyApprovals)
		user.NotifyTeam = lo.FromPtrOr(update.NotifyTeam, user.NotifyTeam)
		user.NotifyEvents = lo.FromPtrOr(update.NotifyEvents, user.NotifyEvents)
		if update.ClearsHomePosition {
			user.HomeLat, user.HomeLng = nil, nil
		}
		if home := update.HomePosition; home != nil {
			user.HomeLat, user.HomeLng = new(roundCoordinate(home.Lat)), new(roundCoordinate(home.Lng))
		}
		return tx.Select("*").Updates(&user).Error
	})
	return user, err
}

func (s *Service) findOrCreateUser(ctx context.Context, email string, locale i18n.Locale) (model.User, error) {
	db := s.db.WithContext(ctx)
	err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.User{
		ID:              model.NewID(),
		Email:           email,
		Locale:          locale,
		NotifyApprovals: true,
		NotifyTeam:      true,
		NotifyEvents:    true,
		CreatedAt:       s.clock.Now(),
	}).Error
	if err != nil {
		return model.User{}, err
	}
	var user model.User
	err = db.Take(&user, "email = ?", email).Error
	return user, err
}

// roundCoordinate keeps 2 decimals, about 1 km, so that a home position is not an address.
func roundCoordinate(degrees float64) float64 {
	return math.Round(degrees*100) / 100
}
