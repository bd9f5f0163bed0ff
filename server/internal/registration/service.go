// Package registration implements registering, deciding, cancelling, the waitlist and announcements.
package registration

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/batch"
	"enedra/server/internal/clock"
	"enedra/server/internal/model"
	"enedra/server/internal/realtime"
)

// Every batch size has its own prepared statements, which each database connection keeps in memory.
const maxPlayerBatchSize = 25

// Service implements the registration operations.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	publisher *realtime.Publisher
	logger    *slog.Logger
	// playerBatcher lets one connection per event wait for its lock, whatever the number of players.
	playerBatcher *batch.Batcher[uuid.UUID, model.User]
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, publisher *realtime.Publisher, logger *slog.Logger) *Service {
	service := &Service{db: db, clock: clock, publisher: publisher, logger: logger}
	service.playerBatcher = batch.NewBatcher(maxPlayerBatchSize, service.registerPlayers)
	return service
}

// RunWithEventLock calls change in a transaction that holds the lock of eventID, then publishes
// the registrations that it changed.
func (s *Service) RunWithEventLock(ctx context.Context, eventID uuid.UUID, change func(*EventLock) error) error {
	var lock *EventLock
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if lock, err = LockEvent(tx, s.clock, eventID); err != nil {
			return err
		}
		return change(lock)
	})
	if err != nil {
		return err
	}
	s.PublishChanges(ctx, lock)
	return nil
}

const selectSubscriberIDsSQL = `
	SELECT user_id FROM (
		SELECT unnest(ARRAY[registrations.user_id, teams.captain_id]) AS user_id
		FROM registrations LEFT JOIN teams ON teams.id = registrations.team_id
		WHERE registrations.id IN @registrationIDs
		UNION SELECT organizer_id FROM events WHERE id = @eventID
		UNION SELECT users.id FROM event_staff_members JOIN users USING (email) WHERE event_id = @eventID
		UNION SELECT user_id FROM registrations
		WHERE @hasWaitlistMoved AND event_id = @eventID AND status = 'pending' AND queue_number > (
			SELECT min(queue_number) FROM registrations WHERE id IN @registrationIDs
		)
	) subscribers WHERE user_id IS NOT NULL`

// PublishChanges sends registration.updated for the changes made under lock to the players, their
// captains, the organizer, the staff and the players whose waitlist position may have moved.
// Call it after the commit.
func (s *Service) PublishChanges(ctx context.Context, lock *EventLock) {
	if len(lock.changedIDs) == 0 {
		return
	}
	var userIDs []uuid.UUID
	params := map[string]any{
		"registrationIDs":  lock.changedIDs,
		"eventID":          lock.Event.ID,
		"hasWaitlistMoved": lock.hasQueueMoved && lock.Event.ApprovalMode == model.ApprovalAuto,
	}
	if err := s.db.WithContext(ctx).Raw(selectSubscriberIDsSQL, params).Pluck("user_id", &userIDs).Error; err != nil {
		s.logger.Error("select realtime subscribers", "eventId", lock.Event.ID, "error", err)
		return
	}
	message := realtime.Message{Type: realtime.RegistrationUpdated, EventID: &lock.Event.ID}
	s.publisher.PublishToUsers(ctx, userIDs, message)
}
