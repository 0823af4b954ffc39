// Package apitest runs the real router on a private database and validates every response
// against openapi.yaml.
package apitest

import (
	"io"
	"log/slog"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/app"
	"porteira/server/internal/auth"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/database/databasetest"
	"porteira/server/internal/document"
	"porteira/server/internal/job"
	"porteira/server/internal/ledger"
	"porteira/server/internal/middleware"
)

// Test packages run in parallel and share PostgreSQL's default of 100 connections.
const maxConnectionCount = 8

// Server is the app under test. Its clocks are stopped on Friday 2027-01-08 at 10:00, Brasília time.
type Server struct {
	*app.App
	T                 testing.TB
	Handler           http.Handler
	Clock             *fake.Clock
	SessionClock      *fake.Clock
	Logs              *LogRecorder
	MailSender        *fake.MailSender
	DocumentDirectory string
}

// NewServer starts an app with no data. The test fails if it leaves the ledger inconsistent.
func NewServer(t testing.TB, overrides ...func(*app.Dependencies)) *Server {
	t.Helper()
	startTime := ParseTime(t, "2027-01-08 10:00")
	server := &Server{
		T:                 t,
		Clock:             fake.NewStoppedClock(startTime),
		SessionClock:      fake.NewStoppedClock(startTime),
		Logs:              NewLogRecorder(t),
		MailSender:        fake.NewMailSender(io.Discard),
		DocumentDirectory: t.TempDir(),
	}
	documents, err := document.NewDirectoryStore(server.DocumentDirectory, []byte("document secret of the test server"))
	require.NoError(t, err)
	logger := slog.New(slog.NewTextHandler(server.Logs, nil))
	dependencies := app.Dependencies{
		DB:            openDatabase(t, server.Clock, logger),
		Logger:        logger,
		Clock:         server.Clock,
		SessionClock:  server.SessionClock,
		SessionSecret: []byte("session secret of the test server"),
		Domain:        auth.Domain{RelyingPartyID: fake.RelyingPartyID, Origins: []string{fake.AppOrigin}},
		RateLimits:    middleware.RateLimits{DefaultPerMinute: 1_000_000, StrictPerMinute: 1_000_000},
		Origin:        fake.AppOrigin,
		Documents:     documents,
		MailSender:    server.MailSender,
	}
	for _, override := range overrides {
		override(&dependencies)
	}

	server.App, err = app.New(dependencies)
	require.NoError(t, err)
	router, err := server.NewRouter()
	require.NoError(t, err)
	server.Handler = router
	t.Cleanup(func() {
		assert.NoError(t, ledger.VerifyLedger(server.DB))
		assert.NoError(t, router.Close())
	})
	return server
}

func openDatabase(t testing.TB, businessClock *fake.Clock, logger *slog.Logger) *gorm.DB {
	db, err := database.Open(t.Context(), databasetest.CreateMigrated(t), businessClock, logger)
	require.NoError(t, err)
	pool, err := db.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(maxConnectionCount)
	t.Cleanup(func() { assert.NoError(t, pool.Close()) })
	return db
}

// ParseTime parses "2006-01-02 15:04" in Brasília time.
func ParseTime(t testing.TB, text string) time.Time {
	t.Helper()
	instant, err := time.ParseInLocation("2006-01-02 15:04", text, calendar.Location)
	require.NoError(t, err)
	return instant.UTC()
}

// SetTime moves the business clock to "2006-01-02 15:04", Brasília time.
func (s *Server) SetTime(text string) {
	s.T.Helper()
	s.Clock.SetTime(ParseTime(s.T, text))
}

// RunJobs runs every job once.
func (s *Server) RunJobs() {
	s.T.Helper()
	require.NoError(s.T, job.RunAll(s.T.Context(), s.ListJobs()))
}

// RunTransaction commits runStatements, and fails the test on an error.
func (s *Server) RunTransaction(runStatements func(tx *gorm.DB) error) {
	s.T.Helper()
	require.NoError(s.T, s.DB.WithContext(s.T.Context()).Transaction(runStatements))
}

// RunConcurrently calls runCall callCount times at once, and returns the results by index.
func RunConcurrently[Result any](callCount int, runCall func(index int) Result) []Result {
	results := make([]Result, callCount)
	start := make(chan struct{})
	var waitGroup sync.WaitGroup
	for index := range callCount {
		waitGroup.Go(func() {
			<-start
			results[index] = runCall(index)
		})
	}
	close(start)
	waitGroup.Wait()
	return results
}
