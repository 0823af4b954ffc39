package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/app"
)

type observedListener struct {
	net.Listener
	closed chan struct{}
}

func (l observedListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	ctx, startShutdown := context.WithCancel(t.Context())
	tcpListener, err := app.Listen(ctx, "127.0.0.1:0")
	require.NoError(t, err)
	listener := observedListener{Listener: tcpListener, closed: make(chan struct{})}
	handler := http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		startShutdown()
		<-listener.closed
		writer.WriteHeader(http.StatusCreated)
	})
	serveErr := make(chan error)
	go func() { serveErr <- app.ServeHTTP(ctx, listener, handler) }()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusCreated, response.StatusCode)
	assert.NoError(t, <-serveErr)
}
