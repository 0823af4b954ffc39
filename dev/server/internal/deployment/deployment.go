// Package deployment runs the production binary on loopback, on a disposable database, for the
// benchmark and the fault run.
package deployment

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/exec"
	"path/filepath"

	"github.com/jackc/pgx/v5"

	"porteira/server/dev/internal/devdatabase"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/app"
	"porteira/server/internal/auth"
	"porteira/server/internal/clock"
	"porteira/server/internal/database"
	"porteira/server/internal/database/databasetest"
	"porteira/server/internal/document"
	"porteira/server/internal/middleware"
)

const ownApplicationName = "deployment"

// Deployment is a built binary and its migrated database. It must be closed.
type Deployment struct {
	// App shares the database, to arrange and inspect data. Only App uses Clock.
	App            *app.App
	Clock          *fake.Clock
	DatabaseConfig *pgx.ConnConfig
	// Directory is temporary. It holds the binary, its log and its documents.
	Directory string
	secret    string
}

// BuildDatabaseConfig names another database on the server at DATABASE_URL.
func BuildDatabaseConfig(databaseName string) (*pgx.ConnConfig, error) {
	config, err := database.ParseURL(os.Getenv("DATABASE_URL"))
	if err != nil {
		return nil, err
	}
	config.Database = databaseName
	return config, nil
}

// CreateDeployment replaces any database named databaseName.
func CreateDeployment(ctx context.Context, databaseName string) (deployment *Deployment, err error) {
	deployment = &Deployment{Clock: fake.NewRunningClock(), secret: rand.Text() + rand.Text()}
	if deployment.DatabaseConfig, err = BuildDatabaseConfig(databaseName); err != nil {
		return nil, err
	}
	if err := devdatabase.RecreateDatabase(ctx, deployment.DatabaseConfig); err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, deployment.DatabaseConfig); err != nil {
		return nil, err
	}
	if deployment.Directory, err = os.MkdirTemp("", databaseName); err != nil {
		return nil, err
	}
	if _, err := RunCommand(ctx, "go", "build", "-o", deployment.getBinaryPath(), "porteira/server/cmd/porteira"); err != nil {
		return nil, err
	}
	deployment.App, err = deployment.buildApp(ctx)
	return deployment, err
}

// Close drops the database and deletes the directory.
func (d *Deployment) Close() error {
	return errors.Join(database.Close(d.App.DB), devdatabase.DropDatabase(context.Background(), d.DatabaseConfig), os.RemoveAll(d.Directory))
}

// GetDatabaseURL returns the connection string, which PostgreSQL's own tools also accept.
func (d *Deployment) GetDatabaseURL() string {
	return databasetest.FormatURL(d.DatabaseConfig)
}

// DropConnections ends the database connections of every running process.
func (d *Deployment) DropConnections(ctx context.Context) error {
	return d.App.DB.WithContext(ctx).Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND usename = current_user AND application_name <> ?`, ownApplicationName).Error
}

// RunCommand returns a program's output.
func RunCommand(ctx context.Context, name string, arguments ...string) (string, error) {
	output, err := exec.CommandContext(ctx, name, arguments...).CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("run program=%s: %w\n%s", name, err, output)
	}
	return string(output), nil
}

func (d *Deployment) getBinaryPath() string {
	return filepath.Join(d.Directory, "porteira")
}

func (d *Deployment) getDocumentDirectory() string {
	return filepath.Join(d.Directory, "documents")
}

func (d *Deployment) buildApp(ctx context.Context) (*app.App, error) {
	// Only these connections, which arrange data, skip the flush. The binary's commits are durable.
	config := d.DatabaseConfig.Copy()
	config.RuntimeParams["synchronous_commit"] = "off"
	config.RuntimeParams["application_name"] = ownApplicationName
	logger := slog.New(slog.DiscardHandler)
	db, err := database.Open(ctx, config, d.Clock, logger)
	if err != nil {
		return nil, err
	}
	documents, err := document.NewDirectoryStore(d.getDocumentDirectory(), []byte(d.secret))
	if err != nil {
		return nil, err
	}
	return app.New(app.Dependencies{
		DB:            db,
		Logger:        logger,
		Clock:         d.Clock,
		SessionClock:  clock.System{},
		SessionSecret: []byte(d.secret),
		Domain:        auth.Domain{RelyingPartyID: fake.RelyingPartyID, Origins: []string{fake.AppOrigin}},
		RateLimits:    middleware.RateLimits{DefaultPerMinute: 1_000, StrictPerMinute: 1_000},
		Documents:     documents,
		MailSender:    fake.NewMailSender(io.Discard),
		RateSource:    fake.NewRateSource(d.Clock),
	})
}
