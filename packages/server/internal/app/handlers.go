package app

import (
	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/confirmation"
	"porteira/server/internal/home"
	"porteira/server/internal/payment"
	"porteira/server/internal/statement"
)

// Embedded fields need distinct names.
type (
	authHandler         = auth.Handler
	confirmationHandler = confirmation.Handler
	paymentHandler      = payment.Handler
	statementHandler    = statement.Handler
	homeHandler         = home.Handler
)

type apiHandler struct {
	authHandler
	confirmationHandler
	paymentHandler
	statementHandler
	homeHandler
}

func (a *App) newAPIHandler() api.StrictServerInterface {
	return apiHandler{
		authHandler{Service: a.Auth},
		confirmationHandler{Service: a.Confirmations},
		paymentHandler{Service: a.Payments},
		statementHandler{Service: a.Statements},
		homeHandler{Service: a.Home},
	}
}
