package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/jackc/pgx/v5"

	"porteira/server/internal/database"
)

func runMigrate(ctx context.Context, _ []string) error {
	config, err := readDatabaseConfig()
	if err != nil {
		return err
	}
	if err := database.Migrate(ctx, config); err != nil {
		return err
	}
	fmt.Println("The database is up to date.")
	return nil
}

// readDatabaseConfig serves the commands that need no secret besides DATABASE_URL.
func readDatabaseConfig() (*pgx.ConnConfig, error) {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return nil, errors.New("DATABASE_URL is not set: add it to the environment or to .env")
	}
	return database.ParseURL(databaseURL)
}
