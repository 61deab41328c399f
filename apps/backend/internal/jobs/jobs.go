// Package jobs runs periodic background work.
package jobs

import (
	"context"
	"log/slog"
	"time"
)

// Job is idempotent work that any number of server instances may run concurrently.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(context.Context) error
}

// RunPeriodically runs job immediately and then once per interval until ctx is canceled.
// A long-running job, such as a listener, is therefore restarted after it fails.
func RunPeriodically(ctx context.Context, logger *slog.Logger, job Job) {
	ticker := time.NewTicker(job.Interval)
	defer ticker.Stop()
	for {
		if err := job.Run(ctx); err != nil && ctx.Err() == nil {
			logger.Error("job failed", "job", job.Name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}
