package notification

import (
	"gorm.io/gorm"

	"enedra/server/internal/model"
)

// The outbox comes first: a statement on it waits for a worker that is expanding the same row, so
// the later statements see what that worker stored.
var erasureStatements = []string{
	"DELETE FROM notification_outbox WHERE payload ->> 'actorId' = @id",
	`UPDATE notification_outbox SET recipient_emails = recipient_emails - CAST(@email AS text)
		WHERE jsonb_exists(recipient_emails, @email)`,
	"DELETE FROM notifications WHERE payload ->> 'actorId' = @id",
	"DELETE FROM outgoing_mails WHERE recipient = @email",
}

// EraseUser removes the id, name and email of user from the queues and from the notifications of
// other users. The user's own notifications are deleted with the users row.
func EraseUser(tx *gorm.DB, user model.User) error {
	params := map[string]any{"id": user.ID.String(), "email": user.Email}
	for _, statement := range erasureStatements {
		if err := tx.Exec(statement, params).Error; err != nil {
			return err
		}
	}
	return nil
}
