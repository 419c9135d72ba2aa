package httpapi

import (
	"context"

	"thenly/server/internal/api"
	"thenly/server/internal/auth"
)

type accountHandler struct {
	auth *auth.Service
}

func (h *accountHandler) CreateSession(ctx context.Context, request api.CreateSessionRequestObject) (api.CreateSessionResponseObject, error) {
	session, err := h.auth.ExchangeCode(getRequestContext(ctx), *request.Body)
	return api.CreateSession200JSONResponse(session), err
}

func (h *accountHandler) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	tokens, err := h.auth.RefreshSession(getRequestContext(ctx), request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(tokens), err
}

func (h *accountHandler) EndSession(ctx context.Context, request api.EndSessionRequestObject) (api.EndSessionResponseObject, error) {
	return api.EndSession204Response{}, h.auth.EndSession(getRequestContext(ctx), request.Body.RefreshToken)
}

func (h *accountHandler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.auth.DeleteAccount(getRequestContext(ctx), getPrincipal(ctx).UserID)
}
