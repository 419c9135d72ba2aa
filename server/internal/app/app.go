// Package app is the composition root that every entry point shares.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"thenly/server/internal/auth"
	"thenly/server/internal/clock"
	"thenly/server/internal/config"
	"thenly/server/internal/database"
	"thenly/server/internal/httpapi"
	"thenly/server/internal/jobs"
	"thenly/server/internal/mail"
	"thenly/server/internal/pages"
	"thenly/server/internal/purchase"
	"thenly/server/internal/ratelimit"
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
	Jobs   *jobs.Runner
	Auth   *auth.Service
	Router *gin.Engine

	// workers run beside the HTTP server until their context is cancelled.
	workers []func(context.Context) error
}

// New migrates the database and wires the instance. Redis need not be reachable.
func New(ctx context.Context, cfg config.Config, dependencies Dependencies) (*App, error) {
	redisOptions, err := redis.ParseURL(cfg.RedisURL)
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

func (a *App) wireServices() error {
	a.Jobs = jobs.NewRunner(a.Redis, a.Config.RedisPrefix, a.Logger)
	a.workers = append(a.workers, a.Jobs.Run)

	syncHandler, publisher, err := a.wireSync()
	if err != nil {
		return err
	}
	if err := a.wireAccounts(publisher); err != nil {
		return err
	}
	purchaseHandler, err := a.wirePurchases(publisher)
	if err != nil {
		return err
	}
	limiter := ratelimit.NewLimiter(a.Redis, a.Config.RedisPrefix, a.Config.RateLimitFactor, a.Logger)
	a.Router, err = httpapi.NewRouter(httpapi.Options{
		Logger:         a.Logger,
		CORSOrigins:    a.Config.CORSOrigins,
		TrustedProxies: a.Config.TrustedProxies,
		DB:             a.DB,
		Auth:           a.Auth,
		Limiter:        limiter,
		Sync:           syncHandler,
		Purchases:      purchaseHandler,
	})
	if err != nil {
		return err
	}
	(&pages.Handler{Auth: a.Auth, Limiter: limiter, RedirectURIs: a.Config.RedirectURIs}).RegisterRoutes(a.Router)
	return nil
}

// Gin's debug mode, its default, prints unstructured lines to standard output.
func init() {
	gin.SetMode(gin.ReleaseMode)
}
