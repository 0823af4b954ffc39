// Package worker runs the job list with asynq. Redis holds only the prompts to run a job, so losing
// it delays work and loses none.
package worker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"porteira/server/internal/job"
)

const (
	concurrency = 4
	jobTimeout  = 10 * time.Minute
)

// Worker schedules and executes jobs. Any number of workers may run.
type Worker struct {
	DB        *gorm.DB
	Logger    *slog.Logger
	Jobs      []job.Job
	RedisURL  string
	QueueName string
}

// Run executes each job at once and then at its interval, until ctx is cancelled.
func (w Worker) Run(ctx context.Context) error {
	redis, err := asynq.ParseRedisURI(w.RedisURL)
	if err != nil {
		return errors.New("REDIS_URL is missing or malformed: expected redis://host:port/database")
	}
	if err := w.enqueueJobs(ctx, redis); err != nil {
		return fmt.Errorf("cannot use Redis at REDIS_URL: %w", err)
	}

	server := asynq.NewServer(redis, asynq.Config{Concurrency: concurrency, Queues: map[string]int{w.QueueName: 1}, LogLevel: asynq.WarnLevel})
	if err := server.Start(w.buildHandler()); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer server.Shutdown()

	scheduler, err := w.startScheduler(ctx, redis)
	if err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	<-ctx.Done()
	return nil
}

func (w Worker) enqueueJobs(ctx context.Context, redis asynq.RedisConnOpt) error {
	client := asynq.NewClient(redis)
	defer client.Close()
	for _, periodicJob := range w.Jobs {
		if _, err := client.EnqueueContext(ctx, w.newTask(periodicJob)); err != nil {
			return err
		}
	}
	return nil
}

func (w Worker) startScheduler(ctx context.Context, redis asynq.RedisConnOpt) (*asynq.Scheduler, error) {
	scheduler := asynq.NewScheduler(redis, &asynq.SchedulerOpts{
		LogLevel: asynq.WarnLevel,
		PostEnqueueFunc: func(_ *asynq.TaskInfo, err error) {
			if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
				w.Logger.ErrorContext(ctx, "job not enqueued", "error", err)
			}
		},
	})
	for _, periodicJob := range w.Jobs {
		// Unique keeps a slow job from filling the queue. Correctness does not depend on it.
		_, err := scheduler.Register("@every "+periodicJob.Interval.String(), w.newTask(periodicJob), asynq.Unique(periodicJob.Interval))
		if err != nil {
			return nil, fmt.Errorf("register job name=%s: %w", periodicJob.Name, err)
		}
	}
	return scheduler, scheduler.Start()
}

func (w Worker) buildHandler() asynq.Handler {
	mux := asynq.NewServeMux()
	for _, periodicJob := range w.Jobs {
		mux.HandleFunc(periodicJob.Name, func(ctx context.Context, _ *asynq.Task) error {
			if err := periodicJob.Run(ctx); err != nil {
				w.Logger.ErrorContext(ctx, "job failed", "job", periodicJob.Name, "error", err)
				return err
			}
			return job.RecordSuccess(w.DB.WithContext(ctx), periodicJob.Name)
		})
	}
	return mux
}

// A task is not retried, because the job's next run picks up the same due rows.
func (w Worker) newTask(periodicJob job.Job) *asynq.Task {
	return asynq.NewTask(periodicJob.Name, nil, asynq.Queue(w.QueueName), asynq.MaxRetry(0), asynq.Timeout(jobTimeout))
}
