// Package ratelimit counts attempts in fixed windows in PostgreSQL, so that replicas share limits.
package ratelimit

import (
	"crypto/sha256"
	"math"
	"time"

	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/i18n"
)

// Limit allows each subject, such as an email or an IP address, MaxCount attempts per Window.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
	// Code is returned past the limit. Its message receives Limit and, as Count, the minutes left.
	Code apperror.Code
}

const consumeSQL = `
	INSERT INTO rate_limit_counters AS counter (name, subject_hash, attempt_count, window_ends_at)
	VALUES (@name, @subjectHash, @attemptCount, @windowEndsAt)
	ON CONFLICT (name, subject_hash) DO UPDATE SET
		attempt_count = excluded.attempt_count
			+ CASE WHEN counter.window_ends_at > @now THEN counter.attempt_count ELSE 0 END,
		window_ends_at = CASE WHEN counter.window_ends_at > @now
			THEN counter.window_ends_at ELSE excluded.window_ends_at END
	RETURNING attempt_count, window_ends_at`

// Consume records attemptCount attempts by subject and returns l.Code when they exceed l.MaxCount.
// If db is a transaction, a rollback also removes the attempts.
func (l Limit) Consume(db *gorm.DB, now time.Time, subject string, attemptCount int) error {
	var counter struct {
		AttemptCount int
		WindowEndsAt time.Time
	}
	err := db.Raw(consumeSQL, map[string]any{
		"name": l.Name, "subjectHash": hashSubject(subject), "attemptCount": attemptCount,
		"now": now, "windowEndsAt": now.Add(l.Window),
	}).Scan(&counter).Error
	if err != nil {
		return err
	}
	if counter.AttemptCount <= l.MaxCount {
		return nil
	}
	remainingMinutes := int(math.Ceil(counter.WindowEndsAt.Sub(now).Minutes()))
	return apperror.New(l.Code, "limit %s allows %d attempts per %s", l.Name, l.MaxCount, l.Window).
		WithParams(i18n.Params{"Limit": l.MaxCount, "Count": remainingMinutes})
}

// Reset deletes the attempts of subject.
func (l Limit) Reset(db *gorm.DB, subject string) error {
	return db.Exec("DELETE FROM rate_limit_counters WHERE name = ? AND subject_hash = ?",
		l.Name, hashSubject(subject)).Error
}

// DeleteExpiredCounters deletes the counters whose window ended at or before now.
func DeleteExpiredCounters(db *gorm.DB, now time.Time) error {
	return db.Exec("DELETE FROM rate_limit_counters WHERE window_ends_at <= ?", now).Error
}

func hashSubject(subject string) []byte {
	digest := sha256.Sum256([]byte(subject))
	return digest[:]
}
