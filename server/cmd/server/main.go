// Command server runs the Thenly API in production.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"thenly/server/internal/app"
	"thenly/server/internal/clock"
	"thenly/server/internal/config"
)

const passwordCost = 12

func main() {
	if err := runServer(); err != nil {
		slog.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	cfg, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: cfg.LogLevel}))
	slog.SetDefault(logger)

	instance, err := app.New(ctx, cfg, app.Dependencies{Logger: logger, Clock: clock.System{}, PasswordCost: passwordCost})
	if err != nil {
		return err
	}
	return errors.Join(instance.ListenAndServe(ctx), instance.Close())
}
