package main

import (
	"context"
	"log/slog"
	"time"

	"porteira/server/dev/internal/fakestaff"
	"porteira/server/dev/internal/seed"
	"porteira/server/internal/app"
	"porteira/server/internal/job"
)

const jobInterval = 5 * time.Second

// startJobs replaces the worker, so that development needs no Redis.
func startJobs(ctx context.Context, application *app.App, hasFakeStaff bool) error {
	jobs := application.ListJobs()
	if hasFakeStaff {
		team, err := seed.GetTeam(application.DB.WithContext(ctx))
		if err != nil {
			return err
		}
		fakeStaff := fakestaff.FakeStaff{App: application, Team: team, StartedAt: application.Clock.Now()}
		jobs = append(fakeStaff.ListJobs(), jobs...)
	}
	go runJobsPeriodically(ctx, jobs, application.Logger)
	return nil
}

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
