package middleware

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

// RequestLimits bound one request's body and duration.
type RequestLimits struct {
	MaxBodyBytes int64
	Timeout      time.Duration
}

// DefaultLimits apply to JSON and forms. The timeout is below the app's 15 seconds.
var DefaultLimits = RequestLimits{MaxBodyBytes: 64 << 10, Timeout: 10 * time.Second}

// UploadLimits allow a 10 MiB photo beside the other parts of its form.
var UploadLimits = RequestLimits{MaxBodyBytes: 10<<20 + 64<<10, Timeout: 120 * time.Second}

// ApplyLimits bounds the request. The caller must call the returned function when the request ends.
func ApplyLimits(c *gin.Context, limits RequestLimits) context.CancelFunc {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limits.MaxBodyBytes)
	ctx, cancel := context.WithTimeout(c.Request.Context(), limits.Timeout)
	SetContext(c, ctx)
	return cancel
}
