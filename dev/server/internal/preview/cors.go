// Package preview lets the app's browser preview call a development server.
package preview

import (
	"net/url"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"porteira/server/internal/confirmation"
	"porteira/server/internal/middleware"
)

// AllowLocalOrigins accepts requests from pages on this machine and rejects those from any other
// site, which could otherwise reach the /dev routes through a developer's browser.
func AllowLocalOrigins() gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOriginFunc: func(origin string) bool {
			parsed, err := url.Parse(origin)
			return err == nil && (parsed.Hostname() == "localhost" || parsed.Hostname() == "127.0.0.1")
		},
		AllowMethods:  []string{"GET", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:  []string{"Authorization", "Content-Type", confirmation.IdempotencyKeyHeader, confirmation.PasskeyHeader},
		ExposeHeaders: []string{middleware.RequestIDHeader, middleware.ServerTimeHeader, "Content-Disposition"},
		MaxAge:        time.Hour,
	})
}
