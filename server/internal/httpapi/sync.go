package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"thenly/server/internal/api"
	"thenly/server/internal/apierror"
	"thenly/server/internal/auth"
)

var errSyncUnavailable = apierror.New(api.APIErrorCodeUnavailable, "Sync is unavailable.")

// SyncHandler serves the sync routes.
type SyncHandler struct{}

// PullChanges serves GET /sync.
func (*SyncHandler) PullChanges(context.Context, api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	return nil, errSyncUnavailable
}

// PushEdits serves POST /sync.
func (*SyncHandler) PushEdits(context.Context, api.PushEditsRequestObject) (api.PushEditsResponseObject, error) {
	return nil, errSyncUnavailable
}

func (*SyncHandler) registerEvents(router gin.IRouter, _ *auth.Service, authenticate gin.HandlerFunc) {
	router.GET("/sync/events", authenticate, func(c *gin.Context) { writeError(c, errSyncUnavailable) })
}
