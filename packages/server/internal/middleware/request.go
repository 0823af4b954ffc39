// Package middleware holds the steps that every HTTP request passes through.
package middleware

import (
	"context"
	"crypto/rand"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"porteira/server/internal/apierror"
	"porteira/server/internal/clock"
	"porteira/server/internal/locale"
)

// Response headers that the app reads.
const (
	RequestIDHeader  = "X-Request-Id"
	ServerTimeHeader = "Server-Time"
)

// PrepareRequest assigns the request ID and the language, and sets the common response headers.
func PrepareRequest(businessClock clock.Clock) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header(RequestIDHeader, rand.Text()[:12])
		c.Header(ServerTimeHeader, businessClock.Now().Format("2006-01-02T15:04:05.000Z"))
		c.Header("Cache-Control", "no-store")
		c.Header("X-Content-Type-Options", "nosniff")
		SetContext(c, locale.WithLanguage(c.Request.Context(), locale.MatchLanguage(c.GetHeader("Accept-Language"))))
	}
}

// SetContext replaces the request's context for the handlers that follow.
func SetContext(c *gin.Context, ctx context.Context) {
	c.Request = c.Request.WithContext(ctx)
}

// LogRequests logs the route template, never the path or query, which can hold personal data.
func LogRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := clock.System{}.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", c.Writer.Header().Get(RequestIDHeader)),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
		}
		if failure := c.Errors.Last(); failure != nil {
			apiErr := apierror.ClassifyError(failure.Err)
			attributes = append(attributes, slog.String("code", apiErr.Code))
			if apiErr.Status >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", failure.Error()))
			}
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// RecoverPanics answers a panic with internal_error. LogRequests logs its stack.
func RecoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(io.Discard, func(c *gin.Context, cause any) {
		WriteError(c, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
	})
}

// WriteError ends the request with the translated {code, message} form of err.
func WriteError(c *gin.Context, err error) {
	c.Errors = append(c.Errors, &gin.Error{Err: err})
	if c.Writer.Written() {
		c.Abort()
		return
	}
	apiErr := apierror.ClassifyError(err)
	c.AbortWithStatusJSON(apiErr.Status, apiErr.ToResponse(c.Request.Context()))
}
