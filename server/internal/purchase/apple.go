package purchase

import (
	"context"
	"fmt"
)

var isRevokedByNotificationType = map[string]bool{"REFUND": true, "REVOKE": true, "REFUND_REVERSED": false}

// appleTransaction is Apple's JWSTransactionDecodedPayload.
type appleTransaction struct {
	appleClaims
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	Environment           string `json:"environment"`
	AppAccountToken       string `json:"appAccountToken"`
	RevocationDate        *int64 `json:"revocationDate"`
}

// appleNotification is Apple's responseBodyV2DecodedPayload.
type appleNotification struct {
	appleClaims
	NotificationType string `json:"notificationType"`
	Data             struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	} `json:"data"`
}

// appStore implements AppleStore without a network request.
type appStore struct {
	config          Config
	rootFingerprint string
}

func (s *appStore) VerifyReceipt(_ context.Context, receipt string) (Statement, error) {
	var transaction appleTransaction
	if err := decodeSignedPayload(receipt, s.rootFingerprint, &transaction); err != nil {
		return Statement{}, err
	}
	if !s.isAcceptedSale(transaction) {
		return Statement{}, fmt.Errorf("%w: transaction has bundleId %q, productId %q and environment %q",
			ErrInvalidReceipt, transaction.BundleID, transaction.ProductID, transaction.Environment)
	}
	return transaction.toStatement(), nil
}

func (s *appStore) ReadNotification(signedPayload string) ([]Statement, error) {
	var notification appleNotification
	if err := decodeSignedPayload(signedPayload, s.rootFingerprint, &notification); err != nil {
		return nil, err
	}
	isRevoked, isRelevant := isRevokedByNotificationType[notification.NotificationType]
	if !isRelevant {
		return nil, nil
	}
	var transaction appleTransaction
	if err := decodeSignedPayload(notification.Data.SignedTransactionInfo, s.rootFingerprint, &transaction); err != nil {
		return nil, err
	}
	// An error would only make Apple deliver the notification again.
	if !s.isAcceptedSale(transaction) {
		return nil, nil
	}
	statement := transaction.toStatement()
	statement.IsRevoked = isRevoked
	statement.StatedAt = notification.getSigningTime()
	return []Statement{statement}, nil
}

func (s *appStore) isAcceptedSale(transaction appleTransaction) bool {
	isEnvironmentAccepted := transaction.Environment == "Production" ||
		(transaction.Environment == "Sandbox" && s.config.AcceptsTestPurchases)
	return isEnvironmentAccepted &&
		transaction.BundleID == s.config.ApplicationID &&
		transaction.ProductID == s.config.ProductID &&
		transaction.OriginalTransactionID != ""
}

func (t appleTransaction) toStatement() Statement {
	return Statement{
		// A restored transaction has a new transactionId and the same original one.
		PurchaseID: "apple:" + t.Environment + ":" + t.OriginalTransactionID,
		BuyerID:    parseBuyerID(t.AppAccountToken),
		IsRevoked:  t.RevocationDate != nil,
		StatedAt:   t.getSigningTime(),
	}
}
