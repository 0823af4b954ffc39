package app

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"time"

	"porteira/server/internal/middleware"
)

const shutdownTimeout = 15 * time.Second

// Listen opens a TCP listener on host:port.
func Listen(ctx context.Context, address string) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("%w: stop the other process, or choose another port", err)
	}
	return listener, nil
}

// ServeHTTP serves until ctx is cancelled, and then lets the requests in progress finish.
func ServeHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       middleware.UploadLimits.Timeout,
		WriteTimeout:      middleware.UploadLimits.Timeout + 5*time.Second,
		IdleTimeout:       60 * time.Second,
		MaxHeaderBytes:    32 << 10,
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- httpServer.Serve(listener) }()

	select {
	case err := <-serveErr:
		return fmt.Errorf("serve address=%s: %w", listener.Addr(), err)
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return httpServer.Shutdown(shutdownCtx)
	}
}
