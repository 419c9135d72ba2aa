package app

import "thenly/server/internal/httpapi"

func (a *App) wirePurchases() (*httpapi.PurchaseHandler, error) {
	return &httpapi.PurchaseHandler{}, nil
}
