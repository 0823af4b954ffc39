// Package job describes periodic work. Due work is rows in PostgreSQL, so a job can run at any
// time, any number of times, in any number of processes.
package job

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Job is an idempotent function and how often to run it.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunAll runs each job once, in order. A failing job does not stop the others.
func RunAll(ctx context.Context, jobs []Job) error {
	var failures []error
	for _, job := range jobs {
		if err := job.Run(ctx); err != nil {
			failures = append(failures, fmt.Errorf("run job name=%s: %w", job.Name, err))
		}
	}
	return errors.Join(failures...)
}

// ProcessRows calls processRow for each ID in its own database transaction. processRow must lock
// the row and recheck that it is still due. A failing row does not stop the others.
func ProcessRows(ctx context.Context, db *gorm.DB, ids []uuid.UUID, processRow func(tx *gorm.DB, id uuid.UUID) error) error {
	var failures []error
	for _, id := range ids {
		if ctx.Err() != nil {
			return errors.Join(append(failures, ctx.Err())...)
		}
		err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return processRow(tx, id) })
		if err != nil {
			failures = append(failures, fmt.Errorf("process row id=%s: %w", id, err))
		}
	}
	return errors.Join(failures...)
}
