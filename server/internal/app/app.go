// Package app is the composition root that every entry point shares.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/url"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"thenly/server/internal/auth"
	"thenly/server/internal/clock"
	"thenly/server/internal/config"
	"thenly/server/internal/database"
	"thenly/server/internal/mail"
	"thenly/server/internal/purchase"
	"thenly/server/migrations"
)

// Dependencies holds what differs between production, development and tests.
type Dependencies struct {
	Logger *slog.Logger
	Clock  clock.Clock
	// MailSender delivers the queued mail.
	MailSender mail.Sender
	// Stores verify purchases.
	Stores purchase.Stores
	// PasswordCost is the bcrypt cost of new password hashes.
	PasswordCost int
}

// App is one server instance.
type App struct {
	Dependencies
	Config config.Config
	DB     *gorm.DB
	Redis  *redis.Client
	Auth   *auth.Service
	Router *gin.Engine

	// workers run beside the HTTP server until their context is cancelled.
	workers []func(context.Context) error
}

// New migrates the database and wires the instance. Redis need not be reachable.
func New(ctx context.Context, cfg config.Config, dependencies Dependencies) (*App, error) {
	redisOptions, err := redis.ParseURL(cfg.RedisURL)
	if _, isURLError := errors.AsType[*url.Error](err); isURLError {
		// Its text quotes the URL, with the password.
		err = errors.New("not a valid URL")
	}
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	db, err := database.Open(ctx, cfg.DatabaseURL, cfg.DatabasePoolSize, dependencies.Logger)
	if err != nil {
		return nil, err
	}
	a := &App{Dependencies: dependencies, Config: cfg, DB: db, Redis: redis.NewClient(redisOptions)}
	if err := migrations.Run(ctx, db); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	if err := a.wireServices(); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

// Close releases the connection pools. Call it after Serve has returned.
func (a *App) Close() error {
	return errors.Join(a.Redis.Close(), database.Close(a.DB))
}
