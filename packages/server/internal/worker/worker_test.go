package worker_test

import (
	"context"
	"crypto/rand"
	"os"
	"sync/atomic"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/job"
	"porteira/server/internal/payment"
	"porteira/server/internal/worker"
)

const wireWindowStart = "2027-01-11 06:30"

// scenario is a wire of R$100, scheduled on Friday evening, and a private queue on a real Redis.
type scenario struct {
	server    *apitest.Server
	recipient *apitest.Customer
	worker    worker.Worker
	runCount  atomic.Int64
}

func scheduleWire(t *testing.T) *scenario {
	if os.Getenv("REDIS_URL") == "" {
		t.Skip("REDIS_URL is not set")
	}
	server := apitest.NewServer(t)
	server.SetTime("2027-01-08 18:00")
	s := &scenario{server: server, recipient: server.CreateCustomer()}
	account := apitest.DecodeBody[api.Account](s.recipient.Get("/account"))
	server.CreateCustomer(apitest.WithBalanceCents(500_00)).PostConfirmed("/transfers", api.TransferRequest{
		Type:        "ted",
		AmountCents: 100_00,
		WireAccount: api.WireAccount{
			Name: s.recipient.LegalName, TaxID: s.recipient.TaxID, BankCode: payment.OwnBankCode, Branch: account.Branch, AccountNumber: account.Number,
		},
	}).RequireSuccess()

	wireJob := job.Job{Name: "execute_due_wires", Interval: time.Second, Run: func(ctx context.Context) error {
		defer s.runCount.Add(1)
		return server.Payments.ExecuteDueWires(ctx)
	}}
	s.worker = worker.Worker{DB: server.DB, Logger: server.Logger, Jobs: []job.Job{wireJob}, RedisURL: os.Getenv("REDIS_URL"), QueueName: "test-" + rand.Text()}
	t.Cleanup(func() { s.flushQueue(t) })
	return s
}

func (s *scenario) startWorkers(t *testing.T, workerCount int) {
	var group errgroup.Group
	for range workerCount {
		group.Go(func() error { return s.worker.Run(t.Context()) })
	}
	t.Cleanup(func() { assert.NoError(t, group.Wait()) })
}

func (s *scenario) waitForRuns(t *testing.T, runCount int64) {
	targetCount := s.runCount.Load() + runCount
	require.Eventually(t, func() bool { return s.runCount.Load() >= targetCount }, time.Minute, 10*time.Millisecond)
}

// flushQueue deletes every key of the queue, as FLUSHDB would, and leaves other data in Redis alone.
func (s *scenario) flushQueue(t *testing.T) {
	options, err := redis.ParseURL(s.worker.RedisURL)
	require.NoError(t, err)
	client, ctx := redis.NewClient(options), context.Background()
	defer client.Close()
	keys, err := client.Keys(ctx, "*"+s.worker.QueueName+"*").Result()
	require.NoError(t, err)
	require.NoError(t, client.Del(ctx, keys...).Err())
	require.NoError(t, client.SRem(ctx, "asynq:queues", s.worker.QueueName).Err())
}

func TestTwoWorkersExecuteAScheduledWireOnce(t *testing.T) {
	s := scheduleWire(t)
	s.server.SetTime(wireWindowStart)

	s.startWorkers(t, 2)
	s.waitForRuns(t, 3)

	assert.Equal(t, int64(100_00), s.recipient.GetBalanceCents())
}

func TestScheduledWireIsExecutedOnceAfterRedisLosesItsData(t *testing.T) {
	s := scheduleWire(t)
	s.startWorkers(t, 1)
	s.waitForRuns(t, 1)

	s.flushQueue(t)
	s.server.SetTime(wireWindowStart)
	s.waitForRuns(t, 2)

	assert.Equal(t, int64(100_00), s.recipient.GetBalanceCents())
}

func TestWorkerRecordsAJobsLastSuccess(t *testing.T) {
	s := scheduleWire(t)

	s.startWorkers(t, 1)
	s.waitForRuns(t, 3)

	lastSuccesses, err := job.GetLastSuccesses(s.server.DB)
	require.NoError(t, err)
	assert.Equal(t, map[string]time.Time{"execute_due_wires": s.server.Clock.Now()}, lastSuccesses)
}
