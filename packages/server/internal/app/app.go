// Package app builds the services, the router and the job list from their dependencies.
package app

import (
	"log/slog"
	"slices"

	"gorm.io/gorm"

	"porteira/server/internal/auth"
	"porteira/server/internal/bill"
	"porteira/server/internal/cashbook"
	"porteira/server/internal/clearing"
	"porteira/server/internal/clock"
	"porteira/server/internal/confirmation"
	"porteira/server/internal/consortium"
	"porteira/server/internal/core"
	"porteira/server/internal/customer"
	"porteira/server/internal/document"
	"porteira/server/internal/forecast"
	"porteira/server/internal/hedge"
	"porteira/server/internal/home"
	"porteira/server/internal/insurance"
	"porteira/server/internal/investment"
	"porteira/server/internal/job"
	"porteira/server/internal/mail"
	"porteira/server/internal/marketdata"
	"porteira/server/internal/middleware"
	"porteira/server/internal/notification"
	"porteira/server/internal/partner"
	"porteira/server/internal/payment"
	"porteira/server/internal/profile"
	"porteira/server/internal/staff"
	"porteira/server/internal/statement"
	"porteira/server/internal/support"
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
	// Origin is the scheme, host and port at which browsers reach the server.
	Origin        string
	FontDirectory string
	Documents     document.Store
	// MailSender and RateSource are nil when they are not configured.
	MailSender mail.Sender
	RateSource marketdata.RateSource
}

// App holds one instance of every service.
type App struct {
	core.Services
	Staff         *staff.Service
	Payments      *payment.Service
	Bills         *bill.Service
	Statements    *statement.Service
	CashBook      *cashbook.Service
	Profiles      *profile.Service
	Partners      *partner.Service
	Consortiums   *consortium.Service
	Investments   *investment.Service
	MarketData    *marketdata.Service
	Hedges        *hedge.Service
	Insurance     *insurance.Service
	Support       *support.Service
	Forecasts     *forecast.Service
	Customers     *customer.Service
	Clearing      *clearing.Service
	Notifications *notification.Service
	Home          *home.Service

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
	app.Staff = &staff.Service{Services: services, SessionClock: dependencies.SessionClock}
	app.Payments = &payment.Service{Services: services, MailSender: dependencies.MailSender}
	app.Bills = &bill.Service{Services: services}
	app.Statements = &statement.Service{Services: services}
	app.CashBook = &cashbook.Service{Services: services}
	app.Profiles = &profile.Service{Services: services}
	app.Partners = &partner.Service{Services: services}
	app.Consortiums = &consortium.Service{Services: services}
	app.Investments = &investment.Service{Services: services}
	app.MarketData = &marketdata.Service{Services: services, RateSource: dependencies.RateSource}
	app.Hedges = &hedge.Service{Services: services}
	app.Insurance = &insurance.Service{Services: services}
	app.Support = &support.Service{Services: services, Hedges: app.Hedges}
	app.Forecasts = &forecast.Service{Services: services, Hedges: app.Hedges}
	app.Customers = &customer.Service{
		Services:          services,
		Documents:         dependencies.Documents,
		PaymentCancellers: []customer.PaymentCanceller{app.Consortiums, app.Payments},
	}
	app.Clearing = &clearing.Service{
		Services: services,
		ReturnHandlers: map[clearing.SourceKind]clearing.ReturnHandler{
			clearing.SourceKindTransfer:     app.Payments,
			clearing.SourceKindBill:         app.Bills,
			clearing.SourceKindDisbursement: app.Consortiums,
		},
	}
	app.Notifications = &notification.Service{
		Services:        services,
		ReminderSources: []notification.ReminderSource{app.Consortiums, app.Investments, app.Hedges, app.Insurance},
	}
	app.Home = &home.Service{
		Services:          services,
		Statements:        app.Statements,
		ActionItemSources: []home.ActionItemSource{app.Customers, app.Hedges, app.Consortiums, app.Insurance},
	}
	return app, nil
}

// ListJobs returns every periodic job.
func (a *App) ListJobs() []job.Job {
	return slices.Concat(
		a.Payments.ListJobs(),
		a.MarketData.ListJobs(),
		a.Investments.ListJobs(),
		a.Hedges.ListJobs(),
		a.Consortiums.ListJobs(),
		a.Customers.ListJobs(),
		a.Notifications.ListJobs(),
		a.Auth.ListJobs(),
		a.Staff.ListJobs(),
	)
}
