package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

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
		if err := dropDatabase(ctx, databaseConfig); err != nil {
			return nil, err
		}
	}
	if err := createMissingDatabase(ctx, databaseConfig); err != nil {
		return nil, err
	}
	return databaseConfig, database.Migrate(ctx, databaseConfig)
}

func createMissingDatabase(ctx context.Context, config *pgx.ConnConfig) (err error) {
	cluster, err := database.ConnectToCluster(ctx, config)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, cluster.Close(ctx)) }()

	var exists bool
	err = cluster.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", config.Database).Scan(&exists)
	if err != nil || exists {
		return err
	}
	_, err = cluster.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize()+" ENCODING 'UTF8' TEMPLATE template0")
	if err != nil {
		return fmt.Errorf("create database=%s: %w: as a superuser, run `ALTER ROLE %s CREATEDB`",
			config.Database, err, pgx.Identifier{config.User}.Sanitize())
	}
	return nil
}

func dropDatabase(ctx context.Context, config *pgx.ConnConfig) error {
	cluster, err := database.ConnectToCluster(ctx, config)
	if err != nil {
		return err
	}
	_, err = cluster.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{config.Database}.Sanitize()+" WITH (FORCE)")
	return errors.Join(err, cluster.Close(ctx))
}
