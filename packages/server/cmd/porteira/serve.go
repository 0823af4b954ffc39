package main

import (
	"context"
	"errors"
	"net"
	"net/http"
	"os"
	"runtime/debug"

	"golang.org/x/sync/errgroup"

	"porteira/server/internal/app"
	"porteira/server/internal/metrics"
)

// The live heap is about 15 MB, so the default of 100 spends a tenth of the CPU time collecting.
const gcPercent = 300

func runServe(ctx context.Context, _ []string) error {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(gcPercent)
	}
	return runWithApp(ctx, func(application *app.App, config app.Config) error {
		serverMetrics, err := metrics.New(application.DB, application.ListJobs())
		if err != nil {
			return err
		}
		router, err := application.NewRouter(serverMetrics.ObserveRequest)
		if err != nil {
			return err
		}

		group, ctx := errgroup.WithContext(ctx)
		serveAddress := func(address string, handler http.Handler) error {
			listener, err := app.Listen(ctx, address)
			if err != nil {
				return err
			}
			application.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
			return app.ServeHTTP(ctx, listener, handler)
		}
		group.Go(func() error { return serveAddress(net.JoinHostPort(config.Host, config.Port), router) })
		if config.MetricsAddress != "" {
			group.Go(func() error { return serveAddress(config.MetricsAddress, serverMetrics.NewHandler()) })
		}
		return errors.Join(group.Wait(), router.Close())
	})
}
