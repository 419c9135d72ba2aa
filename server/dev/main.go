// Command dev runs the server for development and JavaScript tests. It needs only PostgreSQL.
package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"thenly/server/internal/app"
	"thenly/server/internal/clock/clocktest"
	"thenly/server/internal/config"
)

const (
	testLoginEmail    = "demo@thenly.example"
	testLoginPassword = "first-this-then-that"
)

var defaultSettings = map[string]string{
	"HOST":              "127.0.0.1",
	"DATABASE_URL":      "postgres://postgres@127.0.0.1:5432/thenly_dev?sslmode=disable",
	"JWT_SECRET":        "thenly-development-secret-not-for-production",
	"REDIRECT_URIS":     "app.thenly.dev:/auth,http://localhost:8082/auth.html",
	"CORS_ORIGINS":      "http://localhost:8082",
	"RATE_LIMIT_FACTOR": "1000",
	"LOG_LEVEL":         "warn",
}

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	environment := addDefaultSettings(env.ToMap(os.Environ()))
	if environment["REDIS_URL"] == "" {
		redisServer, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer redisServer.Close()
		environment["REDIS_URL"] = "redis://" + redisServer.Addr()
	}
	cfg, err := config.Load(environment)
	if err != nil {
		return err
	}
	instance, err := createApp(ctx, cfg)
	if err != nil {
		return err
	}
	return errors.Join(instance.ListenAndServe(ctx), instance.Close())
}

func addDefaultSettings(environment map[string]string) map[string]string {
	for name, value := range defaultSettings {
		environment[name] = cmp.Or(environment[name], value)
	}
	return environment
}

// createApp wires the server with the stand-ins, the /dev routes and the test login.
func createApp(ctx context.Context, cfg config.Config) (*app.App, error) {
	if err := ensureDatabase(ctx, cfg.DatabaseURL); err != nil {
		return nil, err
	}
	clock, inbox := &clocktest.Clock{}, &printingInbox{}
	instance, err := app.New(ctx, cfg, app.Dependencies{
		Logger:       slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: cfg.LogLevel})),
		Clock:        clock,
		MailSender:   inbox,
		Stores:       newStandInStores(),
		PasswordCost: bcrypt.MinCost,
	})
	if err != nil {
		return nil, err
	}
	(&devHandler{app: instance, clock: clock, inbox: inbox}).registerRoutes()

	testLogin := accountRequest{Email: testLoginEmail, Password: testLoginPassword, TrialStartedAt: new(clock.Now())}
	if _, err := upsertAccount(ctx, instance, testLogin); err != nil {
		return nil, errors.Join(fmt.Errorf("create the test login: %w", err), instance.Close())
	}
	return instance, nil
}
