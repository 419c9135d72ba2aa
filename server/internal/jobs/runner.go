// Package jobs runs background work from a Redis queue. A job runs at least once, on any instance.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount       = 4
	pollInterval      = 250 * time.Millisecond
	retryPollInterval = time.Second
	// maxRetryCount gives retries after 1, 2, 4 … 256 seconds.
	maxRetryCount = 9
	// scheduledJobTimeout also bounds how long one queued run suppresses the next.
	scheduledJobTimeout = 30 * time.Minute
)

// Runner enqueues, schedules and executes jobs.
type Runner struct {
	queue     string
	client    *asynq.Client
	server    *asynq.Server
	scheduler *asynq.Scheduler
	handlers  *asynq.ServeMux
}

// clientFactory lends the shared client to the scheduler, which closes its client on shutdown.
type clientFactory struct{ *redis.Client }

func (f clientFactory) MakeRedisClient() any { return f }

func (clientFactory) Close() error { return nil }

// NewRunner returns a runner on the named queue of client's server. It does not connect.
func NewRunner(client *redis.Client, queue string, logger *slog.Logger) *Runner {
	return &Runner{
		queue:  queue,
		client: asynq.NewClientFromRedisClient(client),
		server: asynq.NewServerFromRedisClient(client, asynq.Config{
			Concurrency:              workerCount,
			Queues:                   map[string]int{queue: 1},
			TaskCheckInterval:        pollInterval,
			DelayedTaskCheckInterval: retryPollInterval,
			RetryDelayFunc:           func(retryCount int, _ error, _ *asynq.Task) time.Duration { return time.Second << retryCount },
			ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
				logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
			}),
			Logger:   asynqLogger{logger},
			LogLevel: asynq.WarnLevel,
		}),
		scheduler: asynq.NewScheduler(clientFactory{client}, &asynq.SchedulerOpts{
			PostEnqueueFunc: func(_ *asynq.TaskInfo, err error) {
				if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
					logger.Error("scheduled job was not enqueued", "error", err)
				}
			},
			Logger:   asynqLogger{logger},
			LogLevel: asynq.WarnLevel,
		}),
		handlers: asynq.NewServeMux(),
	}
}

// Schedule runs job at the times of cronSpec (UTC), with retries. Every instance has a scheduler,
// so job must be idempotent. Call it before Run.
func (r *Runner) Schedule(name, cronSpec string, job func(context.Context) error) error {
	r.handlers.HandleFunc(name, func(ctx context.Context, _ *asynq.Task) error { return job(ctx) })
	task := r.newTask(name, nil, scheduledJobTimeout)
	if _, err := r.scheduler.Register(cronSpec, task, asynq.Unique(scheduledJobTimeout)); err != nil {
		return fmt.Errorf("schedule job %s at %q: %w", name, cronSpec, err)
	}
	return nil
}

// Run executes jobs until ctx is cancelled, and then waits for those in progress. It keeps trying
// while Redis is unreachable.
func (r *Runner) Run(ctx context.Context) error {
	if err := r.server.Start(r.handlers); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer r.server.Shutdown()
	if err := r.scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer r.scheduler.Shutdown()
	<-ctx.Done()
	return nil
}

func (r *Runner) newTask(name string, payload []byte, timeout time.Duration) *asynq.Task {
	return asynq.NewTask(name, payload, asynq.Queue(r.queue), asynq.MaxRetry(maxRetryCount), asynq.Timeout(timeout))
}
