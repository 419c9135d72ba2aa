package app

import (
	"context"

	"thenly/server/internal/datasync"
	"thenly/server/internal/httpapi"
	"thenly/server/internal/pubsub"
)

func (a *App) wireSync() (*httpapi.SyncHandler, *pubsub.Broker, error) {
	broker := pubsub.NewBroker(a.Redis, a.Config.RedisPrefix, a.Logger)
	service, err := datasync.NewService(a.DB, a.Clock, broker)
	if err != nil {
		return nil, nil, err
	}
	handler := httpapi.NewSyncHandler(service, broker, a.Clock)
	a.workers = append(a.workers, func(ctx context.Context) error {
		broker.Run(ctx)
		handler.CloseSockets()
		return nil
	})
	return handler, broker, nil
}
