// Package core bundles the services on which every feature is built.
package core

import (
	"log/slog"

	"gorm.io/gorm"

	"porteira/server/internal/auth"
	"porteira/server/internal/clock"
	"porteira/server/internal/confirmation"
)

// Services is embedded by each feature's Service.
type Services struct {
	DB *gorm.DB
	// Clock is the business clock. Sessions and challenges have their own.
	Clock         clock.Clock
	Logger        *slog.Logger
	Auth          *auth.Service
	Confirmations *confirmation.Service
}
