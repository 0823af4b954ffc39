package app

import (
	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/bill"
	"porteira/server/internal/cashbook"
	"porteira/server/internal/confirmation"
	"porteira/server/internal/consortium"
	"porteira/server/internal/customer"
	"porteira/server/internal/forecast"
	"porteira/server/internal/hedge"
	"porteira/server/internal/home"
	"porteira/server/internal/insurance"
	"porteira/server/internal/investment"
	"porteira/server/internal/marketdata"
	"porteira/server/internal/notification"
	"porteira/server/internal/partner"
	"porteira/server/internal/payment"
	"porteira/server/internal/profile"
	"porteira/server/internal/statement"
	"porteira/server/internal/support"
)

// Embedded fields need distinct names.
type (
	authHandler         = auth.Handler
	billHandler         = bill.Handler
	cashbookHandler     = cashbook.Handler
	confirmationHandler = confirmation.Handler
	consortiumHandler   = consortium.Handler
	customerHandler     = customer.Handler
	forecastHandler     = forecast.Handler
	hedgeHandler        = hedge.Handler
	homeHandler         = home.Handler
	insuranceHandler    = insurance.Handler
	investmentHandler   = investment.Handler
	marketdataHandler   = marketdata.Handler
	notificationHandler = notification.Handler
	partnerHandler      = partner.Handler
	paymentHandler      = payment.Handler
	profileHandler      = profile.Handler
	statementHandler    = statement.Handler
	supportHandler      = support.Handler
)

type apiHandler struct {
	authHandler
	billHandler
	cashbookHandler
	confirmationHandler
	consortiumHandler
	customerHandler
	forecastHandler
	hedgeHandler
	homeHandler
	insuranceHandler
	investmentHandler
	marketdataHandler
	notificationHandler
	partnerHandler
	paymentHandler
	profileHandler
	statementHandler
	supportHandler
}

func (a *App) newAPIHandler() api.StrictServerInterface {
	return apiHandler{
		authHandler{Service: a.Auth},
		billHandler{Service: a.Bills},
		cashbookHandler{Service: a.CashBook},
		confirmationHandler{Service: a.Confirmations},
		consortiumHandler{Service: a.Consortiums},
		customerHandler{Service: a.Customers},
		forecastHandler{Service: a.Forecasts},
		hedgeHandler{Service: a.Hedges},
		homeHandler{Service: a.Home},
		insuranceHandler{Service: a.Insurance},
		investmentHandler{Service: a.Investments},
		marketdataHandler{Service: a.MarketData},
		notificationHandler{Service: a.Notifications},
		partnerHandler{Service: a.Partners},
		paymentHandler{Service: a.Payments},
		profileHandler{Service: a.Profiles},
		statementHandler{Service: a.Statements},
		supportHandler{Service: a.Support},
	}
}
