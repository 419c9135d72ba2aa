package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"

	"thenly/server/internal/api"
	"thenly/server/internal/datasync"
)

const defaultPageSize = 1000

type syncHandler struct {
	service *datasync.Service
}

func (h *syncHandler) PullChanges(ctx context.Context, request api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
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

func (h *syncHandler) PushEdits(ctx context.Context, request api.PushEditsRequestObject) (api.PushEditsResponseObject, error) {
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
