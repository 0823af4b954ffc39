package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"porteira/server/internal/clock"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
)

func runVerifyLedger(ctx context.Context, _ []string) error {
	config, err := readDatabaseConfig()
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, config, clock.System{}, slog.New(slog.DiscardHandler))
	if err != nil {
		return err
	}
	if err := errors.Join(ledger.VerifyLedger(db.WithContext(ctx)), database.Close(db)); err != nil {
		return err
	}
	fmt.Println("The ledger is consistent.")
	return nil
}
