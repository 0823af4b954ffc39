package systemtest

import (
	"context"
	"math/rand/v2"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porteira/server/dev/internal/apiclient"
	"porteira/server/dev/internal/deployment"
	"porteira/server/internal/api"
	"porteira/server/internal/database"
	"porteira/server/internal/database/databasetest"
	"porteira/server/internal/ledger"
)

const killCount = 20

// TestFaultRun mixes every kind of money move while it kills the server and the worker and drops
// their database connections. Its subtests inspect that one run.
func TestFaultRun(t *testing.T) {
	if os.Getenv("REDIS_URL") == "" {
		t.Skip("REDIS_URL is not set")
	}
	run := prepareFaultRun(t)

	trafficCtx, stopTraffic := context.WithCancel(t.Context())
	traffic, trafficCtx := errgroup.WithContext(trafficCtx)
	for _, member := range run.members {
		traffic.Go(func() error { return member.sendMovesUntil(t.Context(), trafficCtx.Done()) })
	}
	run.injectFaults(trafficCtx, t)
	stopTraffic()
	require.NoError(t, traffic.Wait(), "every retry must converge on success")
	require.Eventually(t, run.isDueWorkDone, 2*time.Minute, 100*time.Millisecond)
	require.Positive(t, run.retryCount.Load(), "no request met a fault")
	t.Logf("acknowledgedCount=%d retryCount=%d", len(run.listAcknowledged()), run.retryCount.Load())

	t.Run("each acknowledged result is stored", run.checkStoredResults)
	t.Run("each acknowledged operation posted its transactions once", run.checkTransactionCounts)
	t.Run("nothing else was created", run.checkRowCounts)
	t.Run("the ledger verifies", func(t *testing.T) { assert.NoError(t, ledger.VerifyLedger(run.App.DB)) })
	t.Run("the logs hold no personal data", run.checkLogs)
	t.Run("a restored backup verifies", run.checkBackup)
}

func (r *faultRun) injectFaults(trafficCtx context.Context, t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	// Faults follow the traffic's progress, not the time, so a slow machine runs the same amount of it.
	waitForTraffic := func() {
		targetCount := r.successCount.Load() + 1 + random.Int64N(30)
		require.Eventually(t, func() bool { return r.successCount.Load() >= targetCount || trafficCtx.Err() != nil }, time.Minute, time.Millisecond)
	}
	worker := r.startWorker(t)
	t.Cleanup(func() { assert.NoError(t, worker.Kill()) })
	for range killCount {
		waitForTraffic()
		require.NoError(t, r.DropConnections(t.Context()))
		waitForTraffic()
		require.NoError(t, worker.Kill())
		require.NoError(t, r.server.Kill())
		r.startServer(t)
		worker = r.startWorker(t)
	}
}

func (r *faultRun) startServer(t *testing.T) {
	var err error
	r.server, err = r.StartServer(context.Background(), r.port)
	require.NoError(t, err)
}

func (r *faultRun) startWorker(t *testing.T) *deployment.Process {
	worker, err := r.StartProcess(context.Background(), "worker", "REDIS_URL="+os.Getenv("REDIS_URL"))
	require.NoError(t, err)
	return worker
}

// countRows returns -1 for a failed query.
func (r *faultRun) countRows(source string, values ...any) (rowCount int) {
	if r.App.DB.Raw("SELECT count(*) FROM "+source, values...).Find(&rowCount).Error != nil {
		return -1
	}
	return rowCount
}

func (r *faultRun) isDueWorkDone() bool {
	for _, source := range dueWorkResults {
		if r.countRows(source) < len(r.members) {
			return false
		}
	}
	return true
}

func (r *faultRun) listAcknowledged() (operations []acknowledgedOperation) {
	for _, member := range r.members {
		operations = append(operations, member.acknowledged...)
	}
	return operations
}

func (r *faultRun) checkStoredResults(t *testing.T) {
	for _, operation := range r.listAcknowledged() {
		outcome, err := apiclient.GetJSON[api.Outcome](t.Context(), operation.client, "/idempotency-keys/"+operation.key.String())
		require.NoError(t, err)
		assert.JSONEq(t, string(operation.response), string(outcome.Result), operation.path)
	}
}

func (r *faultRun) checkTransactionCounts(t *testing.T) {
	for _, operation := range r.listAcknowledged() {
		assert.Equal(t, operation.transactionCount, r.countRows("transactions WHERE idempotency_key = ?", operation.key), operation.path)
	}
}

func (r *faultRun) checkRowCounts(t *testing.T) {
	cycleCount := 0
	for _, member := range r.members {
		cycleCount += member.cycleCount
	}
	for source, rowsPerCycle := range cycleResults {
		assert.Equal(t, cycleCount*rowsPerCycle, r.countRows(source), source)
	}
	for _, source := range dueWorkResults {
		assert.Equal(t, len(r.members), r.countRows(source), source)
	}
}

func (r *faultRun) checkLogs(t *testing.T) {
	logText, err := os.ReadFile(r.GetLogPath())
	require.NoError(t, err)
	require.Contains(t, string(logText), `"level":"ERROR"`)
	for _, member := range r.members {
		for _, secret := range []string{member.TaxID, member.LegalName, member.Client.Token, pixDescription} {
			assert.NotContains(t, string(logText), secret)
		}
	}
}

func (r *faultRun) checkBackup(t *testing.T) {
	dumpPath, restoredConfig := filepath.Join(t.TempDir(), "porteira.dump"), databasetest.CreateEmpty(t)
	_, err := deployment.RunCommand(t.Context(), "pg_dump", "--format", "custom", "--file", dumpPath, r.GetDatabaseURL())
	require.NoError(t, err)
	_, err = deployment.RunCommand(t.Context(), "pg_restore", "--no-owner", "--dbname", databasetest.FormatURL(restoredConfig), dumpPath)
	require.NoError(t, err)
	restored, err := database.Open(t.Context(), restoredConfig, r.Clock, r.App.Logger)
	require.NoError(t, err)
	defer database.Close(restored)

	var transactionCount int64
	require.NoError(t, restored.Table("transactions").Count(&transactionCount).Error)
	assert.EqualValues(t, r.countRows("transactions"), transactionCount)
	assert.NoError(t, ledger.VerifyLedger(restored))
}
