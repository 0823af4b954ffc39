// Package metrics exports requests, jobs and the connection pool to Prometheus.
package metrics

import (
	"context"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"gorm.io/gorm"

	"porteira/server/internal/clock"
	"porteira/server/internal/job"
)

// Metrics is one server's registry.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// New registers every metric.
func New(db *gorm.DB, jobs []job.Job) (*Metrics, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	metrics := &Metrics{registry: prometheus.NewRegistry(), requestDuration: prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "porteira_http_request_duration_seconds",
		Help:    "Duration of HTTP requests, by route template and status.",
		Buckets: append([]float64{0.001, 0.0025}, prometheus.DefBuckets...),
	}, []string{"route", "status"})}
	metrics.registry.MustRegister(
		metrics.requestDuration,
		jobCollector{db: db, jobs: jobs},
		collectors.NewDBStatsCollector(pool, "porteira"),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewGoCollector(),
	)
	return metrics, nil
}

// ObserveRequest is the middleware that measures a request.
func (m *Metrics) ObserveRequest(c *gin.Context) {
	startedAt := clock.System{}.Now()
	c.Next()
	// A client chooses the method and path of an unmatched request, so neither becomes a label.
	route := "unmatched"
	if c.FullPath() != "" {
		route = c.Request.Method + " " + c.FullPath()
	}
	m.requestDuration.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startedAt).Seconds())
}

// NewHandler serves /metrics.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError}))
	return mux
}

var jobSuccessDescription = prometheus.NewDesc("porteira_job_last_success_timestamp_seconds",
	"Unix time of a job's last success in any worker, or 0.", []string{"job_name"}, nil)

const jobQueryTimeout = 3 * time.Second

type jobCollector struct {
	db   *gorm.DB
	jobs []job.Job
}

func (jobCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- jobSuccessDescription
}

func (c jobCollector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), jobQueryTimeout)
	defer cancel()
	lastSuccesses, err := job.GetLastSuccesses(c.db.WithContext(ctx))
	if err != nil {
		metrics <- prometheus.NewInvalidMetric(jobSuccessDescription, err)
		return
	}
	for _, periodicJob := range c.jobs {
		unixSeconds := max(0, lastSuccesses[periodicJob.Name].Unix())
		metrics <- prometheus.MustNewConstMetric(jobSuccessDescription, prometheus.GaugeValue, float64(unixSeconds), periodicJob.Name)
	}
}
