package jobs_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/jobs"
	"thenly/server/internal/mail"
	"thenly/server/internal/mail/smtptest"
	"thenly/server/internal/testenv"
)

var message = mail.Message{To: "mia@thenly.example", Subject: "Code", Text: "012345"}

type senderFunc func(mail.Message) error

func (f senderFunc) Send(_ context.Context, message mail.Message) error { return f(message) }

func createRunner(t *testing.T) *jobs.Runner {
	t.Helper()
	client, queue := testenv.OpenRedis(t)
	return jobs.NewRunner(client, queue, testenv.NewLogger(t))
}

func startRunner(t *testing.T, runner *jobs.Runner) {
	t.Helper()
	result := make(chan error, 1)
	go func() { result <- runner.Run(t.Context()) }()
	t.Cleanup(func() { require.NoError(t, testenv.Receive(t, result)) })
}

func TestMailQueuedByAStoppedInstanceReachesTheSMTPServer(t *testing.T) {
	smtpServer := smtptest.Start(t)
	sender, err := mail.NewSMTPSender(smtpServer.Config)
	require.NoError(t, err)
	client, queue := testenv.OpenRedis(t)
	stoppedRunner := jobs.NewRunner(client, queue, testenv.NewLogger(t))
	require.NoError(t, jobs.NewMailQueue(stoppedRunner, nil).Send(t.Context(), message))

	runner := jobs.NewRunner(client, queue, testenv.NewLogger(t))
	jobs.NewMailQueue(runner, sender)
	startRunner(t, runner)
	assert.Equal(t, message.Subject, smtpServer.WaitForMessage(t).Header.Get("Subject"))
}

func TestFailedMailIsRetried(t *testing.T) {
	runner := createRunner(t)
	delivered := make(chan mail.Message, 1)
	var attemptCount atomic.Int32
	queue := jobs.NewMailQueue(runner, senderFunc(func(message mail.Message) error {
		if attemptCount.Add(1) == 1 {
			return errors.New("SMTP server is busy")
		}
		delivered <- message
		return nil
	}))
	startRunner(t, runner)

	require.NoError(t, queue.Send(t.Context(), message))
	assert.Equal(t, message, testenv.Receive(t, delivered))
}

func TestScheduledJobRunsRepeatedly(t *testing.T) {
	runner := createRunner(t)
	var runCount atomic.Int32
	require.NoError(t, runner.Schedule("count", "@every 1s", func(context.Context) error {
		runCount.Add(1)
		return nil
	}))
	startRunner(t, runner)
	assert.Eventually(t, func() bool { return runCount.Load() >= 2 }, testenv.Timeout, testenv.PollInterval)
}

func TestScheduleNamesAnInvalidCronSpec(t *testing.T) {
	assert.ErrorContains(t, createRunner(t).Schedule("count", "daily", nil), `"daily"`)
}
