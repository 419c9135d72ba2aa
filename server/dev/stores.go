package main

import (
	"context"
	"strings"
	"time"

	"thenly/server/internal/purchase"
)

const standInReceiptPrefix = "stand-in:"

// standInStore accepts the receipts of the app's stand-in billing, `stand-in:<id>`, as either store.
type standInStore struct{}

func newStandInStores() purchase.Stores {
	return purchase.Stores{Apple: standInStore{}, Google: standInStore{}}
}

func (standInStore) VerifyReceipt(_ context.Context, receipt string) (purchase.Statement, error) {
	purchaseID, hasPrefix := strings.CutPrefix(receipt, standInReceiptPrefix)
	if !hasPrefix || purchaseID == "" {
		return purchase.Statement{}, purchase.ErrInvalidReceipt
	}
	return purchase.Statement{PurchaseID: purchaseID, StatedAt: time.Unix(0, 0)}, nil
}

// ReadNotification takes a stand-in receipt as the refund of its purchase.
func (s standInStore) ReadNotification(signedPayload string) ([]purchase.Statement, error) {
	statement, err := s.VerifyReceipt(context.Background(), signedPayload)
	statement.IsRevoked = true
	return []purchase.Statement{statement}, err
}

func (standInStore) AcknowledgePurchase(context.Context, string) error {
	return nil
}

func (standInStore) ListVoidedPurchases(context.Context) ([]purchase.Statement, error) {
	return nil, nil
}
