// Command devserver is the real server with fakes passed in, seed data and the /dev routes.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"porteira/server/dev/internal/devroutes"
	"porteira/server/dev/internal/preview"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/app"
	"porteira/server/internal/auth"
	"porteira/server/internal/clock"
	"porteira/server/internal/database"
	"porteira/server/internal/middleware"
)

type config struct {
	DatabaseURL string     `env:"DATABASE_URL" envDefault:"postgres:///porteira_dev"`
	Host        string     `env:"DEV_HOST" envDefault:"127.0.0.1"`
	Port        string     `env:"PORT" envDefault:"8080"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
	// DisposableDatabase names a database to use instead of the one in DATABASE_URL. It is dropped
	// at the start and at the end.
	DisposableDatabase string `env:"DEV_DISPOSABLE_DATABASE"`
}

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "devserver:", err)
		os.Exit(1)
	}
}

func runServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := env.ParseAs[config]()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel}))
	businessClock := fake.NewRunningClock()

	databaseConfig, err := prepareDatabase(ctx, config)
	if err != nil {
		return err
	}
	if config.DisposableDatabase != "" {
		defer func() { err = errors.Join(err, dropDatabase(context.WithoutCancel(ctx), databaseConfig)) }()
	}
	db, err := database.Open(ctx, databaseConfig, businessClock, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	origin := "http://localhost:" + config.Port
	application, err := app.New(app.Dependencies{
		DB:            db,
		Logger:        logger,
		Clock:         businessClock,
		SessionClock:  clock.System{},
		SessionSecret: []byte("session secret of the development server"),
		Domain:        auth.Domain{RelyingPartyID: fake.RelyingPartyID, Origins: []string{fake.AppOrigin, origin}},
		RateLimits:    middleware.RateLimits{DefaultPerMinute: 10_000_000, StrictPerMinute: 10_000_000},
	})
	if err != nil {
		return err
	}
	if err := seedOnce(ctx, application, businessClock); err != nil {
		return err
	}
	return serveRequests(ctx, config, devroutes.Routes{App: application, Clock: businessClock})
}

func serveRequests(ctx context.Context, config config, routes devroutes.Routes) error {
	router, err := routes.App.NewRouter(preview.AllowLocalOrigins())
	if err != nil {
		return err
	}
	routes.RegisterRoutes(router)
	listener, err := app.Listen(ctx, net.JoinHostPort(config.Host, config.Port))
	if err != nil {
		return err
	}
	go runJobsPeriodically(ctx, routes.App.ListJobs(), routes.App.Logger)
	fmt.Printf("API ready at http://localhost:%s\n", config.Port)
	return errors.Join(app.ServeHTTP(ctx, listener, router), router.Close())
}
