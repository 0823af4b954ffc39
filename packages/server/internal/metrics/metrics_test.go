package metrics_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/apitest"
	"porteira/server/internal/job"
	"porteira/server/internal/metrics"
)

func scrapeMetrics(t *testing.T, serverMetrics *metrics.Metrics) string {
	client := apitest.Client{T: t, Handler: serverMetrics.NewHandler()}
	return string(client.Get("/metrics").Body)
}

func TestRequestsAreCountedByRouteTemplate(t *testing.T) {
	server := apitest.NewServer(t)
	serverMetrics, err := metrics.New(server.DB, nil)
	require.NoError(t, err)
	router, err := server.NewRouter(serverMetrics.ObserveRequest)
	require.NoError(t, err)
	defer router.Close()
	client := apitest.Client{T: t, Handler: router}

	client.Get("/transactions/019b9d7e-52c1-7a40-8f3e-6d1c0b7a94e2")

	assert.Contains(t, scrapeMetrics(t, serverMetrics), `porteira_http_request_duration_seconds_count{route="GET /transactions/:id",status="401"} 1`)
}

func TestJobReportsItsLastSuccess(t *testing.T) {
	server := apitest.NewServer(t)
	serverMetrics, err := metrics.New(server.DB, []job.Job{{Name: "send_wires"}})
	require.NoError(t, err)

	require.NoError(t, job.RecordSuccess(server.DB, "send_wires"))

	assert.Contains(t, scrapeMetrics(t, serverMetrics), `porteira_job_last_success_timestamp_seconds{job_name="send_wires"} 1.7994132e+09`)
}

func TestJobThatNeverSucceededReportsZero(t *testing.T) {
	serverMetrics, err := metrics.New(apitest.NewServer(t).DB, []job.Job{{Name: "send_wires"}})
	require.NoError(t, err)

	assert.Contains(t, scrapeMetrics(t, serverMetrics), `porteira_job_last_success_timestamp_seconds{job_name="send_wires"} 0`)
}
