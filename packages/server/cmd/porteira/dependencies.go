package main

import (
	"context"
	"errors"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"gorm.io/gorm"

	"porteira/server/internal/app"
	"porteira/server/internal/clock"
	"porteira/server/internal/database"
	"porteira/server/internal/document"
	"porteira/server/internal/mail"
	"porteira/server/internal/marketdata"
	"porteira/server/internal/middleware"
)

// runWithApp builds the app from the production dependencies and closes them after runAction.
func runWithApp(ctx context.Context, runAction func(application *app.App, config app.Config) error) (err error) {
	config, err := app.ParseConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	databaseConfig, err := database.ParseURL(config.DatabaseURL)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel}))
	db, err := database.Open(ctx, databaseConfig, clock.System{}, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	dependencies, err := buildDependencies(config, db, logger)
	if err != nil {
		return err
	}
	application, err := app.New(dependencies)
	if err != nil {
		return err
	}
	return runAction(application, config)
}

func buildDependencies(config app.Config, db *gorm.DB, logger *slog.Logger) (app.Dependencies, error) {
	dependencies := app.Dependencies{
		DB:             db,
		Logger:         logger,
		Clock:          clock.System{},
		SessionClock:   clock.System{},
		SessionSecret:  []byte(config.SessionSecret),
		Domain:         config.GetDomain(),
		RateLimits:     middleware.RateLimits{DefaultPerMinute: config.RateLimit, StrictPerMinute: config.StrictRateLimit},
		TrustedProxies: config.TrustedProxies,
		Origin:         config.GetOrigin(),
		FontDirectory:  config.FontDirectory,
	}
	var documentsErr, mailErr, rateSourceErr error
	dependencies.Documents, documentsErr = document.NewDirectoryStore(config.DocumentDirectory, []byte(config.DocumentSecret))
	if config.SMTPURL != "" {
		dependencies.MailSender, mailErr = mail.NewSMTPSender(config.SMTPURL, config.MailFrom)
	}
	if config.FXSourceURL != "" {
		dependencies.RateSource, rateSourceErr = marketdata.NewPTAXClient(config.FXSourceURL)
	}
	return dependencies, errors.Join(documentsErr, mailErr, rateSourceErr)
}
