package accountdeletion

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/i18n"
)

// Blocker is an upcoming published event of the user, or a team of theirs with other members.
type Blocker struct {
	// Kind is "event" or "team".
	Kind string
	ID   uuid.UUID
	Name string
}

const selectBlockersSQL = `
	SELECT 'event' AS kind, id, title AS name FROM events
	WHERE organizer_id = @userID AND status = 'published' AND end_at > @now
	UNION ALL
	SELECT 'team', id, name FROM teams
	WHERE captain_id = @userID AND EXISTS (SELECT FROM team_members WHERE team_id = teams.id AND role <> 'captain')
	ORDER BY kind, id`

// ListBlockers returns what userID must cancel or hand over before DeleteAccount succeeds.
func (s *Service) ListBlockers(ctx context.Context, userID uuid.UUID) ([]Blocker, error) {
	return listBlockers(s.db.WithContext(ctx), s.clock.Now(), userID)
}

func listBlockers(db *gorm.DB, now time.Time, userID uuid.UUID) ([]Blocker, error) {
	var blockers []Blocker
	err := db.Raw(selectBlockersSQL, map[string]any{"userID": userID, "now": now}).Find(&blockers).Error
	return blockers, err
}

func requireNoBlockers(db *gorm.DB, now time.Time, userID uuid.UUID) error {
	blockers, err := listBlockers(db, now, userID)
	if err != nil || len(blockers) == 0 {
		return err
	}
	return apperror.New(apperror.AccountDeletionBlocked, "user %s has %d blockers", userID, len(blockers)).
		WithParams(i18n.Params{"Blockers": blockers})
}
