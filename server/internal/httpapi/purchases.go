package httpapi

import (
	"context"

	"thenly/server/internal/api"
	"thenly/server/internal/purchase"
)

type purchaseHandler struct {
	service *purchase.Service
}

func (h *purchaseHandler) VerifyPurchase(ctx context.Context, request api.VerifyPurchaseRequestObject) (api.VerifyPurchaseResponseObject, error) {
	user, err := h.service.VerifyPurchase(getRequestContext(ctx), getPrincipal(ctx).UserID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.VerifyPurchase200JSONResponse(user.ToAPI()), nil
}

// ReceiveAppleNotification is public, because the payload's signature authenticates it.
func (h *purchaseHandler) ReceiveAppleNotification(ctx context.Context, request api.ReceiveAppleNotificationRequestObject) (api.ReceiveAppleNotificationResponseObject, error) {
	if err := h.service.ApplyAppleNotification(getRequestContext(ctx), request.Body.SignedPayload); err != nil {
		return nil, err
	}
	return api.ReceiveAppleNotification204Response{}, nil
}
