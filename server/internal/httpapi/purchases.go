package httpapi

import (
	"context"

	"thenly/server/internal/api"
	"thenly/server/internal/purchase"
)

// PurchaseHandler serves the purchase routes.
type PurchaseHandler struct {
	Purchases *purchase.Service
}

// VerifyPurchase serves POST /purchases/verify.
func (h *PurchaseHandler) VerifyPurchase(ctx context.Context, request api.VerifyPurchaseRequestObject) (api.VerifyPurchaseResponseObject, error) {
	user, err := h.Purchases.VerifyPurchase(getRequestContext(ctx), getPrincipal(ctx).UserID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.VerifyPurchase200JSONResponse(user.ToAPI()), nil
}

// ReceiveAppleNotification serves POST /purchases/apple-notifications. The payload's signature
// authenticates the request.
func (h *PurchaseHandler) ReceiveAppleNotification(ctx context.Context, request api.ReceiveAppleNotificationRequestObject) (api.ReceiveAppleNotificationResponseObject, error) {
	if err := h.Purchases.ApplyAppleNotification(getRequestContext(ctx), request.Body.SignedPayload); err != nil {
		return nil, err
	}
	return api.ReceiveAppleNotification204Response{}, nil
}
