// Command fakeapi serves the examples of openapi.yaml from memory, and simulates delays, 503 and
// refusals on request. It has no database and no business rules.
package main

import (
	"cmp"
	"context"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"porteira/server/internal/app"
	"porteira/server/internal/clock"
)

const usage = `Fake API ready at %[1]s. Every test login opens the same example account.
List the error codes:  curl %[1]s/dev/error-codes
Simulate a refusal:    curl -X PUT %[1]s/dev/simulation -d '{"route":"POST /transfers","errorCode":"night_limit"}'
Simulate a 503:        curl -X PUT %[1]s/dev/simulation -d '{"errorCode":"unavailable"}'
Simulate a delay:      curl -X PUT %[1]s/dev/simulation -d '{"delayMs":16000}'
Stop simulating:       curl -X PUT %[1]s/dev/simulation -d '{}'
`

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "fakeapi:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	router, err := newRouter(clock.System{})
	if err != nil {
		return err
	}
	port := cmp.Or(os.Getenv("PORT"), "8080")
	listener, err := app.Listen(ctx, net.JoinHostPort(cmp.Or(os.Getenv("DEV_HOST"), "127.0.0.1"), port))
	if err != nil {
		return err
	}
	fmt.Printf(usage, "http://localhost:"+port)
	return app.ServeHTTP(ctx, listener, router)
}
