package main

import (
	"cmp"
	"context"

	"github.com/jackc/pgx/v5"

	"porteira/server/dev/internal/devdatabase"
	"porteira/server/internal/database"
)

// prepareDatabase creates the database if it is missing, and migrates it.
func prepareDatabase(ctx context.Context, config config) (*pgx.ConnConfig, error) {
	databaseConfig, err := database.ParseURL(config.DatabaseURL)
	if err != nil {
		return nil, err
	}
	databaseConfig.Database = cmp.Or(config.DisposableDatabase, databaseConfig.Database, "porteira_dev")
	if config.DisposableDatabase != "" {
		if err := devdatabase.DropDatabase(ctx, databaseConfig); err != nil {
			return nil, err
		}
	}
	if err := devdatabase.CreateMissingDatabase(ctx, databaseConfig); err != nil {
		return nil, err
	}
	return databaseConfig, database.Migrate(ctx, databaseConfig)
}
