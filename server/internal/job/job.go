// Package job runs scheduled work. Every replica runs every job, so each job must be idempotent.
package job

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/robfig/cron/v3"
)

// Job is work that repeats on a schedule.
type Job struct {
	Name string
	// Schedule is a cron expression or a descriptor such as "@every 1m".
	Schedule string
	Run      func(ctx context.Context) error
}

// RunScheduler runs jobs until ctx is cancelled, then waits for the running ones.
func RunScheduler(ctx context.Context, logger *slog.Logger, jobs []Job) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range jobs {
		_, err := scheduler.AddFunc(job.Schedule, func() {
			if err := job.Run(ctx); err != nil && ctx.Err() == nil {
				logger.Error("job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}
