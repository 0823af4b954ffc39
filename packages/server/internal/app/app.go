// Package app builds the services, the router and the job list from their dependencies.
package app

import (
	"log/slog"

	"gorm.io/gorm"

	"porteira/server/internal/auth"
	"porteira/server/internal/clock"
	"porteira/server/internal/confirmation"
	"porteira/server/internal/core"
	"porteira/server/internal/home"
	"porteira/server/internal/job"
	"porteira/server/internal/middleware"
	"porteira/server/internal/payment"
	"porteira/server/internal/statement"
)

// Dependencies are what differs between production, development and tests.
type Dependencies struct {
	DB     *gorm.DB
	Logger *slog.Logger
	// Clock drives the business rules. SessionClock drives sessions and challenges.
	Clock          clock.Clock
	SessionClock   clock.Clock
	SessionSecret  []byte
	Domain         auth.Domain
	RateLimits     middleware.RateLimits
	TrustedProxies []string
}

// App holds one instance of every service.
type App struct {
	core.Services
	Payments   *payment.Service
	Statements *statement.Service
	Home       *home.Service

	dependencies Dependencies
}

// New wires the services.
func New(dependencies Dependencies) (*App, error) {
	relyingParty, err := auth.NewRelyingParty(dependencies.Domain, dependencies.SessionClock)
	if err != nil {
		return nil, err
	}
	authService := auth.NewService(dependencies.DB, relyingParty, dependencies.SessionSecret, dependencies.Logger)
	services := core.Services{
		DB:            dependencies.DB,
		Clock:         dependencies.Clock,
		Logger:        dependencies.Logger,
		Auth:          authService,
		Confirmations: confirmation.NewService(dependencies.DB, authService, dependencies.SessionClock),
	}

	app := &App{Services: services, dependencies: dependencies}
	app.Payments = &payment.Service{Services: services}
	app.Statements = &statement.Service{Services: services}
	app.Home = &home.Service{Services: services, Statements: app.Statements}
	return app, nil
}

// ListJobs returns every periodic job.
func (a *App) ListJobs() []job.Job {
	return a.Auth.ListJobs()
}
