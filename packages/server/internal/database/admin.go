package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"porteira/server/migrations"
)

// Migrate applies the pending migrations. Concurrent callers wait for each other.
func Migrate(ctx context.Context, config *pgx.ConnConfig) (err error) {
	pool := stdlib.OpenDB(*config)
	defer func() { err = errors.Join(err, pool.Close()) }()
	if err := pool.PingContext(ctx); err != nil {
		return explainConnectionError(config, err)
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("migrate database=%s: %w", config.Database, err)
	}
	return nil
}

// ConnectToCluster connects to the maintenance database of the server that config names.
func ConnectToCluster(ctx context.Context, config *pgx.ConnConfig) (*pgx.Conn, error) {
	clusterConfig := config.Copy()
	clusterConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, clusterConfig)
	if err != nil {
		return nil, explainConnectionError(clusterConfig, err)
	}
	return connection, nil
}
