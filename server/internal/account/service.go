// Package account implements sign-in, sessions and the settings of an account.
package account

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/clock"
	"enedra/server/internal/job"
	"enedra/server/internal/mail"
	"enedra/server/internal/model"
	"enedra/server/internal/ratelimit"
	"enedra/server/internal/realtime"
)

var (
	codeRequestLimit     = newLimit("code_request", 5, 15*time.Minute)
	codeAttemptLimit     = newLimit("code_attempt", 15, time.Hour)
	passwordAttemptLimit = newLimit("password_attempt", 10, 15*time.Minute)
	// ipAddressLimit gives 400 players behind one address 10 requests each.
	ipAddressLimit = newLimit("sign_in_ip_address", 4000, time.Hour)
)

// Service implements the account operations.
type Service struct {
	db         *gorm.DB
	clock      clock.Clock
	mailSender mail.Sender
	publisher  *realtime.Publisher
	secret     []byte
}

// NewService returns a Service. secret signs tokens and keys the hashes of sign-in codes.
func NewService(
	db *gorm.DB, clock clock.Clock, mailSender mail.Sender, publisher *realtime.Publisher, secret []byte,
) *Service {
	return &Service{db: db, clock: clock, mailSender: mailSender, publisher: publisher, secret: secret}
}

// ListJobs returns the scheduled work of this package.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "delete_expired_credentials", Schedule: "@every 10m", Run: s.deleteExpiredCredentials}}
}

func (s *Service) deleteExpiredCredentials(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	return errors.Join(
		db.Delete(&model.Session{}, "expires_at <= ?", now).Error,
		db.Delete(&model.SignInCode{}, "expires_at <= ?", now).Error,
		ratelimit.DeleteExpiredCounters(db, now),
	)
}

// consumeAttempt counts one attempt against ipAddress and against email under emailLimit.
func (s *Service) consumeAttempt(ctx context.Context, emailLimit ratelimit.Limit, email, ipAddress string) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if err := ipAddressLimit.Consume(db, now, ipAddress, 1); err != nil {
		return err
	}
	return emailLimit.Consume(db, now, email, 1)
}

func newLimit(name string, maxCount int, window time.Duration) ratelimit.Limit {
	return ratelimit.Limit{Name: name, MaxCount: maxCount, Window: window, Code: apperror.RateLimited}
}
