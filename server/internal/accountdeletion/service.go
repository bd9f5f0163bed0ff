// Package accountdeletion erases an account from every feature.
package accountdeletion

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"enedra/server/internal/apperror"
	"enedra/server/internal/clock"
	"enedra/server/internal/database"
	"enedra/server/internal/field"
	"enedra/server/internal/model"
	"enedra/server/internal/notification"
	"enedra/server/internal/realtime"
	"enedra/server/internal/registration"
	"enedra/server/internal/team"
)

// erasureStatements cover the rows that hold an email or that no foreign key removes. Deleting the
// users row then deletes or clears every other reference to it.
var erasureStatements = []string{
	"UPDATE registrations SET email = NULL, user_id = NULL, rejection_reason = NULL WHERE email = @email",
	"UPDATE events SET archived_at = @now WHERE organizer_id = @id AND archived_at IS NULL",
	"DELETE FROM incidents WHERE author_id = @id AND visibility = 'organizer'",
	"DELETE FROM team_members WHERE email = @email",
	"DELETE FROM event_staff_members WHERE email = @email",
	"DELETE FROM sign_in_codes WHERE email = @email",
	"DELETE FROM images WHERE id = (SELECT avatar_image_id FROM users WHERE id = @id)",
	"DELETE FROM users WHERE id = @id",
}

// Service implements account deletion.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	publisher     *realtime.Publisher
	registrations *registration.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, publisher *realtime.Publisher, registrations *registration.Service) *Service {
	return &Service{db: db, clock: clock, publisher: publisher, registrations: registrations}
}

// DeleteAccount cancels the future registrations of user, deletes or archives what they own and
// erases their personal data. Their check-ins stay without a name.
func (s *Service) DeleteAccount(ctx context.Context, user model.User) error {
	var eventLocks []*registration.EventLock
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		// A team operation locks a member before the user and any event, so the memberships go first.
		if err := tx.Delete(&model.TeamMember{}, "email = ? AND role <> 'captain'", user.Email).Error; err != nil {
			return err
		}
		// This comes before the lock: it waits for a worker that may be inserting a row for user.
		if err := notification.EraseUser(tx, user); err != nil {
			return err
		}
		// FOR UPDATE makes every insert that refers to user wait, so none is missed below.
		if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&user).Error; err != nil {
			return apperror.WrapNotFound(err, "user", user.ID)
		}
		if err := deleteTeamsAndFields(tx, s.clock.Now(), user.ID); err != nil {
			return err
		}
		eventLocks, err = registration.CancelFutureRegistrations(tx, s.clock, model.Registration{Email: &user.Email})
		if err != nil {
			return err
		}
		return erasePersonalData(tx, s.clock.Now(), user)
	})
	if err != nil {
		return err
	}
	s.publisher.CloseRevokedSockets(ctx, user.ID)
	for _, lock := range eventLocks {
		s.registrations.PublishChanges(ctx, lock)
	}
	return nil
}

// deleteTeamsAndFields refuses while userID has a Blocker.
func deleteTeamsAndFields(tx *gorm.DB, now time.Time, userID uuid.UUID) error {
	var teams []model.Team
	if err := tx.Clauses(database.RowLock).Order("id").Find(&teams, "captain_id = ?", userID).Error; err != nil {
		return err
	}
	if err := requireNoBlockers(tx, now, userID); err != nil {
		return err
	}
	for _, captainedTeam := range teams {
		if err := team.DeleteOrArchiveTeam(tx, captainedTeam, now); err != nil {
			return err
		}
	}
	return field.DeleteOwnedFields(tx, now, userID)
}

func erasePersonalData(tx *gorm.DB, now time.Time, user model.User) error {
	for _, statement := range erasureStatements {
		if err := tx.Exec(statement, map[string]any{"id": user.ID, "email": user.Email, "now": now}).Error; err != nil {
			return err
		}
	}
	return nil
}
