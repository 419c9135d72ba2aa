package purchase

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"
)

const (
	googleStatePurchased = 0
	googleStateCancelled = 1
	googleStatePending   = 2
	googleTypeTest       = 0
)

// unknownTokenStatuses are the API's answers to a malformed, foreign or expired purchase token.
var unknownTokenStatuses = []int{http.StatusBadRequest, http.StatusNotFound, http.StatusGone}

// googlePurchase is Google's ProductPurchase. The pointers tell a missing field from 0.
type googlePurchase struct {
	PurchaseState               *int   `json:"purchaseState"`
	PurchaseType                *int   `json:"purchaseType"`
	PurchaseTimeMillis          int64  `json:"purchaseTimeMillis,string"`
	AcknowledgementState        int    `json:"acknowledgementState"`
	ProductID                   string `json:"productId"`
	ObfuscatedExternalAccountID string `json:"obfuscatedExternalAccountId"`
}

type googleVoidedPage struct {
	VoidedPurchases []struct {
		PurchaseToken    string `json:"purchaseToken"`
		VoidedTimeMillis int64  `json:"voidedTimeMillis,string"`
	} `json:"voidedPurchases"`
	TokenPagination struct {
		NextPageToken string `json:"nextPageToken"`
	} `json:"tokenPagination"`
}

// googlePlay implements GoogleStore.
type googlePlay struct {
	config Config
	client *googleClient
}

func newGooglePlay(cfg Config, apiURL string) (*googlePlay, error) {
	baseURL := apiURL + "/androidpublisher/v3/applications/" + url.PathEscape(cfg.ApplicationID) + "/purchases"
	client, err := newGoogleClient(cfg.GoogleServiceAccount, baseURL)
	if err != nil {
		return nil, fmt.Errorf("parse GOOGLE_SERVICE_ACCOUNT_FILE: %w", err)
	}
	return &googlePlay{config: cfg, client: client}, nil
}

func (g *googlePlay) VerifyReceipt(ctx context.Context, receipt string) (Statement, error) {
	// Escaping leaves "." and "..", which would address another resource.
	if strings.Trim(receipt, ".") == "" {
		return Statement{}, ErrInvalidReceipt
	}
	var purchase googlePurchase
	if err := g.client.sendRequest(ctx, http.MethodGet, g.getTokenPath(receipt), &purchase); err != nil {
		statusError, hasStatus := errors.AsType[*googleStatusError](err)
		if hasStatus && slices.Contains(unknownTokenStatuses, statusError.status) {
			return Statement{}, fmt.Errorf("%w: %w", ErrInvalidReceipt, err)
		}
		return Statement{}, fmt.Errorf("%w: get purchase: %w", ErrStoreUnavailable, err)
	}
	if err := g.checkPurchase(purchase); err != nil {
		return Statement{}, err
	}
	return Statement{
		PurchaseID: getGooglePurchaseID(receipt),
		BuyerID:    parseBuyerID(purchase.ObfuscatedExternalAccountID),
		IsRevoked:  *purchase.PurchaseState == googleStateCancelled,
		// A voided purchase can still read as purchased. Dated at the sale, it cannot undo a refund.
		StatedAt:             time.UnixMilli(purchase.PurchaseTimeMillis),
		NeedsAcknowledgement: purchase.AcknowledgementState == 0,
	}, nil
}

func (g *googlePlay) checkPurchase(purchase googlePurchase) error {
	switch {
	case purchase.PurchaseState == nil:
		return fmt.Errorf("%w: purchaseState is missing", ErrInvalidReceipt)
	case purchase.ProductID != "" && purchase.ProductID != g.config.ProductID:
		return fmt.Errorf("%w: productId is %q", ErrInvalidReceipt, purchase.ProductID)
	case purchase.PurchaseType != nil && *purchase.PurchaseType == googleTypeTest && !g.config.AcceptsTestPurchases:
		return fmt.Errorf("%w: purchaseType marks a test purchase", ErrInvalidReceipt)
	case *purchase.PurchaseState == googleStatePending:
		return ErrPending
	case *purchase.PurchaseState != googleStatePurchased && *purchase.PurchaseState != googleStateCancelled:
		return fmt.Errorf("%w: purchaseState is %d", ErrInvalidReceipt, *purchase.PurchaseState)
	}
	return nil
}

func (g *googlePlay) AcknowledgePurchase(ctx context.Context, receipt string) error {
	err := g.client.sendRequest(ctx, http.MethodPost, g.getTokenPath(receipt)+":acknowledge", nil)
	if err != nil {
		return fmt.Errorf("%w: acknowledge purchase: %w", ErrStoreUnavailable, err)
	}
	return nil
}

// ListVoidedPurchases returns the refunds and chargebacks of the last 30 days, the API's default.
func (g *googlePlay) ListVoidedPurchases(ctx context.Context) ([]Statement, error) {
	var statements []Statement
	for query := ""; ; {
		var page googleVoidedPage
		if err := g.client.sendRequest(ctx, http.MethodGet, "/voidedpurchases"+query, &page); err != nil {
			return nil, fmt.Errorf("list voided purchases: %w", err)
		}
		for _, voided := range page.VoidedPurchases {
			statements = append(statements, Statement{
				PurchaseID: getGooglePurchaseID(voided.PurchaseToken),
				IsRevoked:  true,
				StatedAt:   time.UnixMilli(voided.VoidedTimeMillis),
			})
		}
		if page.TokenPagination.NextPageToken == "" {
			return statements, nil
		}
		query = "?token=" + url.QueryEscape(page.TokenPagination.NextPageToken)
	}
}

func (g *googlePlay) getTokenPath(purchaseToken string) string {
	return "/products/" + url.PathEscape(g.config.ProductID) + "/tokens/" + url.PathEscape(purchaseToken)
}

// getGooglePurchaseID hashes the token, which is itself the receipt. A redeemed code has no order id.
func getGooglePurchaseID(purchaseToken string) string {
	return fmt.Sprintf("google:%x", sha256.Sum256([]byte(purchaseToken)))
}
