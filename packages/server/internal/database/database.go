// Package database opens PostgreSQL and holds the query helpers that features share.
package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"porteira/server/internal/clock"
)

const maxConnectionCount = 20

// ParseURL reads a PostgreSQL URL or keyword/value string.
func ParseURL(databaseURL string) (*pgx.ConnConfig, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, errors.New("DATABASE_URL is malformed: expected postgres://user:password@host:port/database")
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = 5 * time.Second
	}
	return config, nil
}

// Open returns a connection pool. GORM fills CreatedAt and UpdatedAt from businessClock.
func Open(ctx context.Context, config *pgx.ConnConfig, businessClock clock.Clock, logger *slog.Logger) (*gorm.DB, error) {
	config = config.Copy()
	config.RuntimeParams["statement_timeout"] = "120s"
	config.RuntimeParams["lock_timeout"] = "8s"
	config.RuntimeParams["idle_in_transaction_session_timeout"] = "30s"
	config.RuntimeParams["jit"] = "off" // Compilation costs more than any query here saves.
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(registerCodecs))
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxLifetime(30 * time.Minute)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(explainConnectionError(config, err), pool.Close())
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		NowFunc:                businessClock.Now,
		Logger:                 slowQueryLogger{Interface: gormlogger.Discard, logger: logger},
	})
}

// Close closes the pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// explainConnectionError replaces the driver's multi-line report with one line that names the fix.
func explainConnectionError(config *pgx.ConnConfig, err error) error {
	pgErr, isServerReply := errors.AsType[*pgconn.PgError](err)
	switch {
	case !isServerReply:
		return fmt.Errorf("cannot reach PostgreSQL at host=%s port=%d: start it, or set DATABASE_URL to a running server",
			config.Host, config.Port)
	case pgErr.Code == "3D000":
		return fmt.Errorf("database=%s does not exist: run `createdb %[1]s`, or correct DATABASE_URL", config.Database)
	case pgErr.Code[:2] == "28":
		return fmt.Errorf("PostgreSQL refused role=%s: run `sudo -u postgres createuser --createdb %[1]s`, or correct the user and password in DATABASE_URL",
			config.User)
	default:
		return fmt.Errorf("connect to PostgreSQL at host=%s port=%d: %w", config.Host, config.Port, pgErr)
	}
}
