package team

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"enedra/server/internal/database"
	"enedra/server/internal/model"
	"enedra/server/internal/realtime"
	"enedra/server/internal/registration"
)

// teamLock is a transaction that holds the row lock of one team. Every change of a team, its members
// or its join requests goes through it, except for sign-up and account deletion. A team is locked
// before any event.
type teamLock struct {
	tx   *gorm.DB
	team model.Team
	now  time.Time
	// subscriberIDs and eventLocks are published after the commit.
	subscriberIDs []uuid.UUID
	eventLocks    []*registration.EventLock
}

// changeTeam calls change with the lock of teamID, then sends team.updated to every user who was a
// member, an invitee or a requester before or after it.
func (s *Service) changeTeam(ctx context.Context, teamID uuid.UUID, change func(*teamLock) error) error {
	var lock *teamLock
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		team, err := findTeam(tx.Clauses(database.RowLock), teamID)
		if err != nil {
			return err
		}
		lock = &teamLock{tx: tx, team: team, now: s.clock.Now()}
		if err := lock.collectSubscribers(); err != nil {
			return err
		}
		if err := change(lock); err != nil {
			return err
		}
		return lock.collectSubscribers()
	})
	if err != nil {
		return err
	}
	s.publisher.PublishToUsers(ctx, lock.subscriberIDs, realtime.Message{Type: realtime.TeamUpdated, TeamID: &teamID})
	for _, eventLock := range lock.eventLocks {
		s.registrations.PublishChanges(ctx, eventLock)
	}
	return nil
}

// changeTeamAsCaptain is changeTeam for an operation that requires userID to be the captain.
func (s *Service) changeTeamAsCaptain(ctx context.Context, userID, teamID uuid.UUID, change func(*teamLock) error) error {
	return s.changeTeam(ctx, teamID, func(lock *teamLock) error {
		if err := requireCaptain(lock.team, userID); err != nil {
			return err
		}
		return change(lock)
	})
}

func (l *teamLock) collectSubscribers() error {
	var userIDs []uuid.UUID
	err := l.tx.Raw(`
		SELECT user_id FROM team_members WHERE team_id = ? AND user_id IS NOT NULL
		UNION SELECT user_id FROM join_requests WHERE team_id = ? AND status = 'pending'`,
		l.team.ID, l.team.ID).Pluck("user_id", &userIDs).Error
	l.subscriberIDs = lo.Union(l.subscriberIDs, userIDs)
	return err
}

func (l *teamLock) buildPayload(notificationType model.NotificationType) model.NotificationPayload {
	return model.NotificationPayload{Type: notificationType, TeamID: &l.team.ID, TeamName: l.team.Name}
}
