package main

import (
	"context"
	"log/slog"
	"time"

	"porteira/server/internal/job"
)

const jobInterval = 5 * time.Second

// runJobsPeriodically replaces the worker, so that development needs no Redis.
func runJobsPeriodically(ctx context.Context, jobs []job.Job, logger *slog.Logger) {
	ticker := time.NewTicker(jobInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := job.RunAll(ctx, jobs); err != nil && ctx.Err() == nil {
				logger.ErrorContext(ctx, "job failed", "error", err)
			}
		}
	}
}
