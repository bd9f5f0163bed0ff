// Package notification stores and delivers notifications and their emails.
package notification

import (
	"time"

	"gorm.io/gorm"

	"enedra/server/internal/model"
)

// Enqueue schedules payload for recipientEmails, which need no account. It writes one row in tx,
// so the notification exists exactly when the change that causes it is committed.
func Enqueue(tx *gorm.DB, now time.Time, recipientEmails []string, payload model.NotificationPayload) error {
	if len(recipientEmails) == 0 {
		return nil
	}
	entry := model.NotificationOutboxEntry{RecipientEmails: recipientEmails, Payload: payload, CreatedAt: now}
	return tx.Create(&entry).Error
}

// EnqueueEventPublished schedules a notification for every user near the field of event.
func EnqueueEventPublished(tx *gorm.DB, now time.Time, event model.Event) error {
	payload := model.NewEventPayload(model.NotificationEventPublished, event)
	entry := model.NotificationOutboxEntry{RecipientEmails: []string{}, Payload: payload, CreatedAt: now}
	return tx.Create(&entry).Error
}
