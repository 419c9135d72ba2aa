package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"

	"thenly/server/internal/mail"
)

const (
	mailJobName    = "mail:send"
	mailJobTimeout = time.Minute
	enqueueTimeout = 2 * time.Second
)

// MailQueue is a mail.Sender that defers delivery to a job.
type MailQueue struct {
	runner *Runner
	sender mail.Sender
}

// NewMailQueue registers the job that delivers through sender. Call it before the runner's Run.
func NewMailQueue(runner *Runner, sender mail.Sender) *MailQueue {
	queue := &MailQueue{runner: runner, sender: sender}
	runner.handlers.HandleFunc(mailJobName, queue.deliverMessage)
	return queue
}

// Send enqueues the message. It fails when Redis is unreachable.
func (q *MailQueue) Send(ctx context.Context, message mail.Message) error {
	payload, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode mail: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if _, err := q.runner.client.EnqueueContext(ctx, q.runner.newTask(mailJobName, payload, mailJobTimeout)); err != nil {
		return fmt.Errorf("enqueue mail: %w", err)
	}
	return nil
}

func (q *MailQueue) deliverMessage(ctx context.Context, task *asynq.Task) error {
	var message mail.Message
	if err := json.Unmarshal(task.Payload(), &message); err != nil {
		return errors.Join(fmt.Errorf("decode mail: %w", err), asynq.RevokeTask)
	}
	err := q.sender.Send(ctx, message)
	if retryCount, _ := asynq.GetRetryCount(ctx); err != nil && retryCount >= maxRetryCount {
		// asynq would otherwise archive the address and its code for 90 days.
		return errors.Join(err, asynq.RevokeTask)
	}
	return err
}
