// Command server runs the Thenly API in production.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"thenly/server/internal/app"
	"thenly/server/internal/clock"
	"thenly/server/internal/config"
	"thenly/server/internal/mail"
	"thenly/server/internal/purchase"
)

const passwordCost = 12

// redisLogger keeps go-redis's own messages in the structured log.
type redisLogger struct{ *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.WarnContext(ctx, fmt.Sprintf(format, args...))
}

func main() {
	if err := runServer(); err != nil {
		slog.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	environment := env.ToMap(os.Environ())
	cfg, configErr := config.Load(environment)
	smtpConfig, smtpConfigErr := config.Parse[config.SMTP](environment)
	storeConfig, storeConfigErr := config.Parse[purchase.Config](environment)
	if err := errors.Join(configErr, smtpConfigErr, storeConfigErr); err != nil {
		return err
	}
	mailSender, err := mail.NewSMTPSender(smtpConfig)
	if err != nil {
		return err
	}
	stores, err := purchase.NewStores(storeConfig)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: cfg.LogLevel}))
	slog.SetDefault(logger)
	redis.SetLogger(redisLogger{logger})

	instance, err := app.New(ctx, cfg, app.Dependencies{
		Logger:       logger,
		Clock:        clock.System{},
		MailSender:   mailSender,
		Stores:       stores,
		PasswordCost: passwordCost,
	})
	if err != nil {
		return err
	}
	return errors.Join(instance.ListenAndServe(ctx), instance.Close())
}
