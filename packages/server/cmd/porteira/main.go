// Command porteira is the production server and its administration commands.
package main

import (
	"context"
	"fmt"
	"maps"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"

	"porteira/server/internal/app"
)

var commands = map[string]func(ctx context.Context, arguments []string) error{
	"serve":         runServe,
	"worker":        runWorker,
	"invite-staff":  runInviteStaff,
	"migrate":       runMigrate,
	"verify-ledger": runVerifyLedger,
}

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "porteira:", err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	if len(arguments) == 0 || commands[arguments[0]] == nil {
		return fmt.Errorf("usage: porteira %s", strings.Join(slices.Sorted(maps.Keys(commands)), " | "))
	}
	if err := app.LoadEnvFile(".env"); err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	return commands[arguments[0]](ctx, arguments[1:])
}
