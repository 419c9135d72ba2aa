package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"sync"

	"thenly/server/internal/api"
	"thenly/server/internal/clock"
	"thenly/server/internal/datasync"
	"thenly/server/internal/pubsub"
)

const defaultPageSize = 1000

// SyncHandler serves the sync routes and the change signal.
type SyncHandler struct {
	service *datasync.Service
	broker  *pubsub.Broker
	clock   clock.Clock

	shutdown    chan struct{}
	openSockets sync.WaitGroup
}

// NewSyncHandler returns a handler. Call CloseSockets once the HTTP server has shut down.
func NewSyncHandler(service *datasync.Service, broker *pubsub.Broker, clock clock.Clock) *SyncHandler {
	return &SyncHandler{service: service, broker: broker, clock: clock, shutdown: make(chan struct{})}
}

// PullChanges serves GET /sync.
func (h *SyncHandler) PullChanges(ctx context.Context, request api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	limit := defaultPageSize
	if request.Params.Limit != nil {
		limit = *request.Params.Limit
	}
	page, err := h.service.PullChanges(getRequestContext(ctx), getPrincipal(ctx).UserID, request.Params.Since, limit)
	if err != nil {
		return nil, err
	}
	return pageResponse{page}, nil
}

// PushEdits serves POST /sync.
func (h *SyncHandler) PushEdits(ctx context.Context, request api.PushEditsRequestObject) (api.PushEditsResponseObject, error) {
	version, err := h.service.PushEdits(getRequestContext(ctx), getPrincipal(ctx).UserID, request.Body.Edits)
	if rejection, isRejected := errors.AsType[*datasync.RejectionError](err); isRejected {
		return api.PushEdits422JSONResponse{Rejections: rejection.Rejections}, nil
	}
	if err != nil {
		return nil, err
	}
	return api.PushEdits200JSONResponse{Version: version}, nil
}

// pageResponse replaces the generated response, whose instants vary in length. Those of
// datasync.Page equal the strings that the app pushed, and sort as text.
type pageResponse struct{ page *datasync.Page }

func (r pageResponse) VisitPullChangesResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/json")
	return json.NewEncoder(writer).Encode(r.page)
}
