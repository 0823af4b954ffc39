package main

import (
	"context"
	"errors"
	"net"

	"porteira/server/internal/app"
)

func runServe(ctx context.Context, _ []string) error {
	return runWithApp(ctx, func(application *app.App, config app.Config) error {
		listener, err := app.Listen(ctx, net.JoinHostPort(config.Host, config.Port))
		if err != nil {
			return err
		}
		router, err := application.NewRouter()
		if err != nil {
			return err
		}
		application.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
		return errors.Join(app.ServeHTTP(ctx, listener, router), router.Close())
	})
}
