// Package databasetest gives each test its own migrated database on the server at DATABASE_URL.
package databasetest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/database"
	"porteira/server/migrations"
)

// CreateMigrated creates a copy of the migrated template, and drops it when the test ends.
func CreateMigrated(t testing.TB) *pgx.ConnConfig {
	t.Helper()
	templateName, err := prepareTemplate()
	require.NoError(t, err)
	return createFromTemplate(t, templateName)
}

// CreateEmpty creates a database with no tables, and drops it when the test ends.
func CreateEmpty(t testing.TB) *pgx.ConnConfig {
	t.Helper()
	return createFromTemplate(t, "template0")
}

// FormatURL returns config as a value for DATABASE_URL.
func FormatURL(config *pgx.ConnConfig) string {
	password := strings.NewReplacer(`\`, `\\`, `'`, `\'`).Replace(config.Password)
	return fmt.Sprintf("host='%s' port=%d user='%s' password='%s' dbname=%s",
		config.Host, config.Port, config.User, password, config.Database)
}

func createFromTemplate(t testing.TB, templateName string) *pgx.ConnConfig {
	t.Helper()
	config, err := buildConfig("porteira_test_" + strings.ToLower(rand.Text()))
	require.NoError(t, err)
	require.NoError(t, executeOnCluster(config, "CREATE DATABASE "+config.Database+" ENCODING 'UTF8' TEMPLATE "+templateName))
	t.Cleanup(func() {
		require.NoError(t, executeOnCluster(config, "DROP DATABASE "+config.Database+" WITH (FORCE)"))
	})
	return config
}

// prepareTemplate migrates one template per set of migration files, shared by all test processes.
var prepareTemplate = sync.OnceValues(func() (templateName string, err error) {
	ctx := context.Background()
	digest, err := hashMigrations()
	if err != nil {
		return "", err
	}
	config, err := buildConfig(fmt.Sprintf("porteira_template_%x", digest[:8]))
	if err != nil {
		return "", err
	}
	cluster, err := database.ConnectToCluster(ctx, config)
	if err != nil {
		return "", err
	}
	defer func() { err = errors.Join(err, cluster.Close(ctx)) }()
	if _, err := cluster.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", config.Database); err != nil {
		return "", err
	}
	var exists bool
	err = cluster.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", config.Database).Scan(&exists)
	if err != nil || exists {
		return config.Database, err
	}
	return config.Database, buildTemplate(ctx, config)
})

// buildTemplate migrates under another name, so an interrupted build is never used as a template.
func buildTemplate(ctx context.Context, config *pgx.ConnConfig) error {
	draft := config.Copy()
	draft.Database += "_draft"
	err := executeOnCluster(config,
		"DROP DATABASE IF EXISTS "+draft.Database,
		"CREATE DATABASE "+draft.Database+" ENCODING 'UTF8' TEMPLATE template0")
	if err != nil {
		return err
	}
	if err := database.Migrate(ctx, draft); err != nil {
		return err
	}
	return executeOnCluster(config, "ALTER DATABASE "+draft.Database+" RENAME TO "+config.Database)
}

func buildConfig(databaseName string) (*pgx.ConnConfig, error) {
	config, err := database.ParseURL(os.Getenv("DATABASE_URL"))
	if err != nil {
		return nil, err
	}
	config.Database = databaseName
	return config, nil
}

func executeOnCluster(config *pgx.ConnConfig, statements ...string) (err error) {
	ctx := context.Background()
	cluster, err := database.ConnectToCluster(ctx, config)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, cluster.Close(ctx)) }()
	for _, statement := range statements {
		if _, err := cluster.Exec(ctx, statement); err != nil {
			return fmt.Errorf("execute statement=%q: %w", statement, err)
		}
	}
	return nil
}

func hashMigrations() ([]byte, error) {
	paths, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return nil, err
	}
	digest := sha256.New()
	for _, path := range paths {
		content, err := migrations.Files.ReadFile(path)
		if err != nil {
			return nil, err
		}
		digest.Write(content)
	}
	return digest.Sum(nil), nil
}
