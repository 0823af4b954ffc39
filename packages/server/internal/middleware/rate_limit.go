package middleware

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"

	"porteira/server/internal/apierror"
)

// RateLimits are requests per minute, per process, for one customer or one signed-out client address.
type RateLimits struct {
	DefaultPerMinute uint64
	// StrictPerMinute applies to sign-in, onboarding and key look-up.
	StrictPerMinute uint64
}

// RateLimiter enforces RateLimits.
type RateLimiter struct {
	defaultStore, strictStore limiter.Store
}

// NewRateLimiter returns a limiter that must be closed.
func NewRateLimiter(limits RateLimits) (*RateLimiter, error) {
	defaultStore, defaultErr := newStore(limits.DefaultPerMinute)
	strictStore, strictErr := newStore(limits.StrictPerMinute)
	return &RateLimiter{defaultStore: defaultStore, strictStore: strictStore}, errors.Join(defaultErr, strictErr)
}

func newStore(requestsPerMinute uint64) (limiter.Store, error) {
	return memorystore.New(&memorystore.Config{
		Tokens:        requestsPerMinute,
		Interval:      time.Minute,
		SweepInterval: 5 * time.Minute,
		SweepMinTTL:   5 * time.Minute,
	})
}

// CountRequest counts a request of clientKey. Over the limit it sets Retry-After and returns a refusal.
func (r *RateLimiter) CountRequest(c *gin.Context, clientKey string, isStrict bool) error {
	store := r.defaultStore
	if isStrict {
		store = r.strictStore
	}
	_, _, resetUnixNano, isAllowed, err := store.Take(c.Request.Context(), clientKey)
	if err != nil {
		return fmt.Errorf("take rate limit token: %w", err)
	}
	if isAllowed {
		return nil
	}
	retryAfter := time.Until(time.Unix(0, int64(resetUnixNano)))
	c.Header("Retry-After", strconv.Itoa(int(retryAfter/time.Second)+1))
	return apierror.ErrRateLimited
}

// Close stops the stores' background sweeps.
func (r *RateLimiter) Close() error {
	ctx := context.Background()
	return errors.Join(r.defaultStore.Close(ctx), r.strictStore.Close(ctx))
}
