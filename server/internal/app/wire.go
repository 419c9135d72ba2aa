package app

import (
	"context"
	"errors"

	"thenly/server/internal/auth"
	"thenly/server/internal/datasync"
	"thenly/server/internal/httpapi"
	"thenly/server/internal/jobs"
	"thenly/server/internal/pages"
	"thenly/server/internal/pubsub"
	"thenly/server/internal/purchase"
	"thenly/server/internal/ratelimit"
)

// wireServices creates the services, their routes and their background work.
func (a *App) wireServices() error {
	runner := jobs.NewRunner(a.Redis, a.Config.RedisPrefix, a.Logger)
	broker := pubsub.NewBroker(a.Redis, a.Config.RedisPrefix, a.Logger)
	limiter := ratelimit.NewLimiter(a.Redis, a.Config.RedisPrefix, a.Config.RateLimitFactor, a.Logger)

	a.Auth = &auth.Service{
		DB:           a.DB,
		Clock:        a.Clock,
		Secret:       []byte(a.Config.JWTSecret),
		Publisher:    broker,
		Mail:         jobs.NewMailQueue(runner, a.MailSender),
		PasswordCost: a.PasswordCost,
	}
	purchases := &purchase.Service{DB: a.DB, Clock: a.Clock, Publisher: broker, Stores: a.Stores}
	syncService, err := datasync.NewService(a.DB, a.Clock, broker)
	if err != nil {
		return err
	}
	events := httpapi.NewEventHandler(httpapi.EventOptions{
		Auth:         a.Auth,
		Sync:         syncService,
		Broker:       broker,
		PingInterval: a.Config.SocketPingInterval,
		Timeout:      a.Config.SocketTimeout,
	})

	a.Router, err = httpapi.NewRouter(httpapi.Options{
		Logger:         a.Logger,
		CORSOrigins:    a.Config.CORSOrigins,
		TrustedProxies: a.Config.TrustedProxies,
		DB:             a.DB,
		Auth:           a.Auth,
		Limiter:        limiter,
		Sync:           syncService,
		Purchases:      purchases,
		Events:         events,
	})
	if err != nil {
		return err
	}
	(&pages.Handler{Auth: a.Auth, Limiter: limiter, RedirectURIs: a.Config.RedirectURIs}).RegisterRoutes(a.Router)

	a.workers = append(a.workers, runner.Run, func(ctx context.Context) error {
		broker.Run(ctx)
		events.CloseSockets()
		return nil
	})
	return errors.Join(
		runner.Schedule("auth:delete-expired", "@hourly", a.Auth.DeleteExpiredCredentials),
		runner.Schedule("purchase:revoke-voided", "@hourly", purchases.RevokeVoidedPurchases),
		runner.Schedule("sync:delete-expired", "@daily", syncService.DeleteExpiredEditIDs),
	)
}
