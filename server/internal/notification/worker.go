package notification

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	rowTimeout      = time.Minute
	firstRetryDelay = 5 * time.Second
	// The delay doubles up to 5 s × 2^7, about 11 minutes, so the attempts span about 24 hours.
	maxRetryExponent = 7
	maxAttemptCount  = 140
)

var skipLockedRows = clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}

// Worker processes the rows of one queue table. It locks, processes and deletes a row in one
// transaction, so any number of workers on any number of replicas can share the table.
type Worker struct {
	service *Service
	table   string
	// condition is SQL that selects the rows of this worker. When empty, it selects every row.
	condition    string
	pollInterval time.Duration
	processRow   func(ctx context.Context, tx *gorm.DB, rowID int64) error
}

// queueRow holds the columns that the queue tables share.
type queueRow struct {
	ID           int64
	AttemptCount int
}

// RunWorkers polls with workers until ctx is cancelled, then waits for the rows in progress.
func RunWorkers(ctx context.Context, workers []Worker) {
	var group sync.WaitGroup
	for _, worker := range workers {
		group.Go(func() { worker.pollQueue(ctx) })
	}
	group.Wait()
}

// DrainQueue processes rows until none is due. A row that fails is rescheduled and is no error.
func (w Worker) DrainQueue(ctx context.Context) error {
	var err error
	for err == nil && ctx.Err() == nil {
		err = w.processNextRow(ctx)
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	return err
}

func (w Worker) pollQueue(ctx context.Context) {
	for {
		if err := w.DrainQueue(ctx); err != nil {
			w.service.logger.Error("drain queue", "table", w.table, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(w.pollInterval):
		}
	}
}

// processNextRow returns gorm.ErrRecordNotFound when no row is due.
func (w Worker) processNextRow(ctx context.Context) error {
	// A shutdown between the SMTP reply and the commit would send the mail again.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), rowTimeout)
	defer cancel()
	return w.service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var row queueRow
		err := tx.Table(w.table).Select("id", "attempt_count").Clauses(skipLockedRows).
			Where("next_attempt_at <= ?", w.service.clock.Now()).Where(w.condition).
			Order("next_attempt_at, id").Take(&row).Error
		if err != nil {
			return err
		}
		if err := w.processInSavepoint(ctx, tx, row.ID); err != nil {
			return w.recordFailure(tx, row, err)
		}
		return tx.Table(w.table).Delete(&row).Error
	})
}

// processInSavepoint converts a panic to an error, or one row would crash every replica in turn.
func (w Worker) processInSavepoint(ctx context.Context, tx *gorm.DB, rowID int64) (err error) {
	defer func() {
		if panicValue := recover(); panicValue != nil {
			err = fmt.Errorf("panic: %v", panicValue)
		}
	}()
	return tx.Transaction(func(tx *gorm.DB) error { return w.processRow(ctx, tx, rowID) })
}

func (w Worker) recordFailure(tx *gorm.DB, row queueRow, cause error) error {
	attemptCount := row.AttemptCount + 1
	logger := w.service.logger.With("table", w.table, "rowId", row.ID, "attemptCount", attemptCount, "error", cause)
	if attemptCount >= maxAttemptCount {
		logger.Error("queue row failed its last attempt and is deleted")
		return tx.Table(w.table).Delete(&row).Error
	}
	logger.Warn("queue row failed and is rescheduled")
	retryDelay := firstRetryDelay << min(row.AttemptCount, maxRetryExponent)
	columns := map[string]any{"attempt_count": attemptCount, "next_attempt_at": w.service.clock.Now().Add(retryDelay)}
	return tx.Table(w.table).Where("id = ?", row.ID).Updates(columns).Error
}
