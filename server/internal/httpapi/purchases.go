package httpapi

import (
	"context"

	"thenly/server/internal/api"
	"thenly/server/internal/apierror"
)

var errPurchasesUnavailable = apierror.New(api.APIErrorCodeUnavailable, "Purchases are unavailable.")

// PurchaseHandler serves the purchase routes.
type PurchaseHandler struct{}

// VerifyPurchase serves POST /purchases/verify.
func (*PurchaseHandler) VerifyPurchase(context.Context, api.VerifyPurchaseRequestObject) (api.VerifyPurchaseResponseObject, error) {
	return nil, errPurchasesUnavailable
}

// ReceiveAppleNotification serves POST /purchases/apple-notifications.
func (*PurchaseHandler) ReceiveAppleNotification(context.Context, api.ReceiveAppleNotificationRequestObject) (api.ReceiveAppleNotificationResponseObject, error) {
	return nil, errPurchasesUnavailable
}
