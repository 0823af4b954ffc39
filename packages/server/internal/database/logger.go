package database

import (
	"context"
	"log/slog"
	"time"

	gormlogger "gorm.io/gorm/logger"
)

const slowQueryThreshold = time.Second

func init() {
	// Scan logs through this filter, whose default keeps parameter values such as tax IDs.
	gormlogger.RecorderParamsFilter = slowQueryLogger{}.ParamsFilter
}

// slowQueryLogger logs slow statements without their parameters. Callers report failed ones.
type slowQueryLogger struct {
	gormlogger.Interface
	logger *slog.Logger
}

func (l slowQueryLogger) Trace(ctx context.Context, startedAt time.Time, describeQuery func() (string, int64), _ error) {
	if duration := time.Since(startedAt); duration > slowQueryThreshold {
		sql, rowCount := describeQuery()
		l.logger.WarnContext(ctx, "slow query", "durationMs", duration.Milliseconds(), "sql", sql, "rowCount", rowCount)
	}
}

func (slowQueryLogger) ParamsFilter(_ context.Context, sql string, _ ...any) (string, []any) {
	return sql, nil
}
