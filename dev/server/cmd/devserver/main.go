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
	"path/filepath"
	"syscall"

	"github.com/caarlos0/env/v11"

	"porteira/server/dev/internal/devdatabase"
	"porteira/server/dev/internal/devroutes"
	"porteira/server/dev/internal/preview"
	"porteira/server/dev/internal/seed"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/app"
	"porteira/server/internal/auth"
	"porteira/server/internal/clock"
	"porteira/server/internal/database"
	"porteira/server/internal/document"
	"porteira/server/internal/middleware"
)

type config struct {
	DatabaseURL  string     `env:"DATABASE_URL" envDefault:"postgres:///porteira_dev"`
	Host         string     `env:"DEV_HOST" envDefault:"127.0.0.1"`
	Port         string     `env:"PORT" envDefault:"8080"`
	LogLevel     slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
	HasFakeStaff bool       `env:"DEV_FAKE_STAFF" envDefault:"true"`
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
	if err := app.LoadEnvFile("../../.env"); err != nil {
		return err
	}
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
		defer func() { err = errors.Join(err, devdatabase.DropDatabase(context.WithoutCancel(ctx), databaseConfig)) }()
	}
	db, err := database.Open(ctx, databaseConfig, businessClock, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	routes := devroutes.Routes{Clock: businessClock, MailSender: fake.NewMailSender(os.Stdout), RateSource: fake.NewRateSource(businessClock)}
	documents, err := document.NewDirectoryStore(filepath.Join(".data", databaseConfig.Database), []byte("document secret of the development server"))
	if err != nil {
		return err
	}
	routes.App, err = app.New(app.Dependencies{
		DB:            db,
		Logger:        logger,
		Clock:         businessClock,
		SessionClock:  clock.System{},
		SessionSecret: []byte("session secret of the development server"),
		Domain:        auth.Domain{RelyingPartyID: fake.RelyingPartyID, Origins: []string{fake.AppOrigin, config.getOrigin()}},
		RateLimits:    middleware.RateLimits{DefaultPerMinute: 10_000_000, StrictPerMinute: 10_000_000},
		Origin:        config.getOrigin(),
		FontDirectory: "../../node_modules/@expo-google-fonts/space-grotesk",
		Documents:     documents,
		MailSender:    routes.MailSender,
		RateSource:    routes.RateSource,
	})
	if err != nil {
		return err
	}
	if err := seedOnce(ctx, routes.App, businessClock); err != nil {
		return err
	}
	if err := startJobs(ctx, routes.App, config.HasFakeStaff); err != nil {
		return err
	}
	return serveRequests(ctx, config, routes)
}

func (c config) getOrigin() string {
	return "http://localhost:" + c.Port
}

func serveRequests(ctx context.Context, config config, routes devroutes.Routes) error {
	router, err := routes.App.NewRouter(preview.AllowLocalOrigins())
	if err != nil {
		return err
	}
	routes.RegisterRoutes(router.Engine)
	listener, err := app.Listen(ctx, net.JoinHostPort(config.Host, config.Port))
	if err != nil {
		return err
	}
	fmt.Println("API ready at", config.getOrigin())
	for _, login := range seed.StaffLogins {
		fmt.Printf("Back office as %-15s %s/dev/staff/%[1]s\n", login.ID, config.getOrigin())
	}
	return errors.Join(app.ServeHTTP(ctx, listener, router), router.Close())
}
