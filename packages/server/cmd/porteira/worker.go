package main

import (
	"context"

	"porteira/server/internal/app"
	"porteira/server/internal/worker"
)

func runWorker(ctx context.Context, _ []string) error {
	return runWithApp(ctx, func(application *app.App, config app.Config) error {
		return worker.Worker{
			DB:        application.DB,
			Logger:    application.Logger,
			Jobs:      application.ListJobs(),
			RedisURL:  config.RedisURL,
			QueueName: "porteira",
		}.Run(ctx)
	})
}
