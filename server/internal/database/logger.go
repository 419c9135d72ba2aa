package database

import (
	"context"
	"log/slog"
	"time"

	gormlogger "gorm.io/gorm/logger"
)

const slowQueryThreshold = time.Second

// queryLogger logs failed and slow statements. By itself, GORM's slog logger formats every
// statement before it decides whether to log it.
type queryLogger struct{ gormlogger.Interface }

func newQueryLogger(logger *slog.Logger) queryLogger {
	return queryLogger{gormlogger.NewSlogLogger(logger, gormlogger.Config{
		LogLevel:                  gormlogger.Warn,
		SlowThreshold:             slowQueryThreshold,
		IgnoreRecordNotFoundError: true,
	})}
}

// Trace implements gormlogger.Interface.
func (l queryLogger) Trace(ctx context.Context, startTime time.Time, describe func() (string, int64), err error) {
	if err != nil || time.Since(startTime) > slowQueryThreshold {
		l.Interface.Trace(ctx, startTime, describe, err)
	}
}

// ParamsFilter keeps parameters, which hold users' text and credentials, out of the log.
func (queryLogger) ParamsFilter(_ context.Context, sql string, _ ...any) (string, []any) {
	return sql, nil
}

// GORM's Scan formats its statement with a logger of its own, which has this filter.
func init() {
	gormlogger.RecorderParamsFilter = queryLogger{}.ParamsFilter
}
