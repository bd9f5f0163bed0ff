package notification

import (
	"context"
	"log/slog"
	"slices"
	"time"

	"gorm.io/gorm"

	"enedra/server/internal/clock"
	"enedra/server/internal/job"
	"enedra/server/internal/mail"
	"enedra/server/internal/model"
)

const (
	retentionPeriod    = 90 * 24 * time.Hour
	outboxPollInterval = 200 * time.Millisecond
	mailPollInterval   = time.Second
	// Each mail worker holds one connection of the pool while it waits for the SMTP server.
	mailWorkerCount = 4
)

// Service implements the notification list and the delivery of the outbox.
type Service struct {
	db         *gorm.DB
	clock      clock.Clock
	mailSender mail.Sender
	logger     *slog.Logger
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, mailSender mail.Sender, logger *slog.Logger) *Service {
	return &Service{db: db, clock: clock, mailSender: mailSender, logger: logger}
}

// ListJobs returns the scheduled work of this package.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "delete_expired_notifications", Schedule: "@every 1h", Run: s.deleteExpiredNotifications}}
}

// ListWorkers returns the workers of one replica, producers of mail before its senders. Published
// events have a worker of their own, so that a large fan-out delays no decision.
func (s *Service) ListWorkers() []Worker {
	addressedWorker := Worker{
		service:      s,
		table:        "notification_outbox",
		condition:    "payload ->> 'type' IS DISTINCT FROM 'event_published'",
		pollInterval: outboxPollInterval,
		processRow:   s.expandOutboxEntry,
	}
	nearbyWorker := addressedWorker
	nearbyWorker.condition = "payload ->> 'type' = 'event_published'"
	mailWorker := Worker{service: s, table: "outgoing_mails", pollInterval: mailPollInterval, processRow: s.sendMail}
	return append([]Worker{nearbyWorker, addressedWorker}, slices.Repeat([]Worker{mailWorker}, mailWorkerCount)...)
}

func (s *Service) deleteExpiredNotifications(ctx context.Context) error {
	expiryTime := s.clock.Now().Add(-retentionPeriod)
	return s.db.WithContext(ctx).Delete(&model.Notification{}, "created_at <= ?", expiryTime).Error
}
