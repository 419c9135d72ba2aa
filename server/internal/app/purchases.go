package app

import (
	"thenly/server/internal/httpapi"
	"thenly/server/internal/purchase"
)

func (a *App) wirePurchases(publisher purchase.VersionPublisher) (*httpapi.PurchaseHandler, error) {
	service := &purchase.Service{DB: a.DB, Clock: a.Clock, Publisher: publisher, Stores: a.Stores}
	err := a.Jobs.Schedule("purchase:revoke-voided", "@hourly", service.RevokeVoidedPurchases)
	return &httpapi.PurchaseHandler{Purchases: service}, err
}
