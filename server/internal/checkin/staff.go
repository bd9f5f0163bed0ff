package checkin

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
	"enedra/server/internal/realtime"
	"enedra/server/internal/registration"
)

const maxStaffCount = 50

// ListStaff returns the staff of eventID to its organizer, oldest first.
func (s *Service) ListStaff(ctx context.Context, organizerID, eventID uuid.UUID) ([]model.EventStaffMember, error) {
	db := s.db.WithContext(ctx)
	event, err := registration.FindEvent(db, eventID)
	if err != nil {
		return nil, err
	}
	return listStaffForOrganizer(db, event, organizerID)
}

// AddStaffMember lets email check players in at eventID, or returns the member that has that email.
func (s *Service) AddStaffMember(
	ctx context.Context, organizer model.User, eventID uuid.UUID, email string,
) (model.EventStaffMember, error) {
	return s.changeStaff(ctx, eventID, func(lock *registration.EventLock) (model.EventStaffMember, error) {
		members, err := listStaffForOrganizer(lock.Tx, lock.Event, organizer.ID)
		if err != nil {
			return model.EventStaffMember{}, err
		}
		if email == organizer.Email {
			return model.EventStaffMember{}, apperror.NewFieldError("email", "staff_is_organizer", nil)
		}
		if existing, exists := lo.Find(members, func(member model.EventStaffMember) bool { return member.Email == email }); exists {
			return existing, nil
		}
		if len(members) >= maxStaffCount {
			return model.EventStaffMember{}, apperror.
				New(apperror.StaffLimitReached, "event %s has %d staff members", eventID, len(members)).
				WithParams(i18n.Params{"Limit": maxStaffCount})
		}
		member := model.EventStaffMember{ID: model.NewID(), EventID: eventID, Email: email, AddedAt: lock.Now}
		return member, lock.Tx.Create(&member).Error
	})
}

// RemoveStaffMember ends the access of memberID to eventID. The check-ins that they made stay.
func (s *Service) RemoveStaffMember(ctx context.Context, organizerID, eventID, memberID uuid.UUID) error {
	_, err := s.changeStaff(ctx, eventID, func(lock *registration.EventLock) (model.EventStaffMember, error) {
		var member model.EventStaffMember
		if err := registration.RequireOrganizer(lock.Event, organizerID); err != nil {
			return member, err
		}
		if err := lock.Tx.Take(&member, "id = ? AND event_id = ?", memberID, eventID).Error; err != nil {
			return member, apperror.WrapNotFound(err, "staff member", memberID)
		}
		return member, lock.Tx.Delete(&member).Error
	})
	return err
}

// changeStaff calls change under the lock of eventID, then sends event.updated to the account of
// the member that change returns, so that their app refetches its events.
func (s *Service) changeStaff(
	ctx context.Context, eventID uuid.UUID, change func(*registration.EventLock) (model.EventStaffMember, error),
) (model.EventStaffMember, error) {
	var member model.EventStaffMember
	var userIDs []uuid.UUID
	err := s.registrations.RunWithEventLock(ctx, eventID, func(lock *registration.EventLock) (err error) {
		if member, err = change(lock); err != nil {
			return err
		}
		return lock.Tx.Model(&model.User{}).Where("email = ?", member.Email).Pluck("id", &userIDs).Error
	})
	if err != nil {
		return model.EventStaffMember{}, err
	}
	s.publisher.PublishToUsers(ctx, userIDs, realtime.Message{Type: realtime.EventUpdated, EventID: &eventID})
	return member, nil
}

func listStaffForOrganizer(db *gorm.DB, event model.Event, userID uuid.UUID) ([]model.EventStaffMember, error) {
	if err := registration.RequireOrganizer(event, userID); err != nil {
		return nil, err
	}
	var members []model.EventStaffMember
	err := db.Order("added_at, id").Find(&members, "event_id = ?", event.ID).Error
	return members, err
}
