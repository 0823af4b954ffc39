// Package devdatabase creates and drops the databases of development tools.
package devdatabase

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"porteira/server/internal/database"
)

// RecreateDatabase leaves an empty database with the name in config.
func RecreateDatabase(ctx context.Context, config *pgx.ConnConfig) error {
	if err := DropDatabase(ctx, config); err != nil {
		return err
	}
	return CreateMissingDatabase(ctx, config)
}

// CreateMissingDatabase creates the database in config unless it exists.
func CreateMissingDatabase(ctx context.Context, config *pgx.ConnConfig) (err error) {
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

// DropDatabase drops the database in config if it exists.
func DropDatabase(ctx context.Context, config *pgx.ConnConfig) error {
	cluster, err := database.ConnectToCluster(ctx, config)
	if err != nil {
		return err
	}
	_, err = cluster.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{config.Database}.Sanitize()+" WITH (FORCE)")
	return errors.Join(err, cluster.Close(ctx))
}
