package app

import (
	"github.com/google/uuid"

	"thenly/server/internal/auth"
	"thenly/server/internal/httpapi"
)

type discardPublisher struct{}

func (discardPublisher) PublishSessionEnd(uuid.UUID) {}

func (a *App) wireSync() (*httpapi.SyncHandler, auth.SessionEndPublisher, error) {
	return &httpapi.SyncHandler{}, discardPublisher{}, nil
}
