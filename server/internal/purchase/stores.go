package purchase

import (
	"context"
	"time"

	"github.com/google/uuid"

	"thenly/server/internal/api"
	"thenly/server/internal/apierror"
)

// The errors that a store or the service reports to the client.
var (
	ErrInvalidReceipt   = apierror.New(api.APIErrorCodeInvalidReceipt, "The receipt is not valid.")
	ErrPending          = apierror.New(api.APIErrorCodePurchasePending, "The payment is not complete yet.")
	ErrInUse            = apierror.New(api.APIErrorCodePurchaseInUse, "This purchase belongs to another account.")
	ErrStoreUnavailable = apierror.New(api.APIErrorCodeUnavailable, "The store cannot confirm purchases right now.")
)

// Statement is what a store has verifiably said about a purchase at one time.
type Statement struct {
	PurchaseID string
	// BuyerID is the account that was signed in at the sale, or uuid.Nil.
	BuyerID              uuid.UUID
	IsRevoked            bool
	StatedAt             time.Time
	NeedsAcknowledgement bool
}

// AppleStore verifies data that the App Store has signed.
type AppleStore interface {
	VerifyReceipt(ctx context.Context, receipt string) (Statement, error)
	// ReadNotification returns no statement for a notification that changes no purchase.
	ReadNotification(signedPayload string) ([]Statement, error)
}

// GoogleStore calls the Google Play Developer API.
type GoogleStore interface {
	VerifyReceipt(ctx context.Context, receipt string) (Statement, error)
	AcknowledgePurchase(ctx context.Context, receipt string) error
	ListVoidedPurchases(ctx context.Context) ([]Statement, error)
}

// Stores holds the stores that the server sells through. A nil store is unavailable.
type Stores struct {
	Apple  AppleStore
	Google GoogleStore
}

// Config holds the settings of the real stores.
type Config struct {
	// ApplicationID is both the iOS bundle identifier and the Android package name.
	ApplicationID string `env:"STORE_APPLICATION_ID" envDefault:"app.thenly"`
	ProductID     string `env:"STORE_PRODUCT_ID" envDefault:"app.thenly.full"`
	// AcceptsTestPurchases admits Apple's sandbox and Google's licence testers, who pay nothing.
	AcceptsTestPurchases bool `env:"STORE_ACCEPT_TEST_PURCHASES"`
	// GoogleServiceAccount is the content of the JSON key file that the variable names.
	GoogleServiceAccount string `env:"GOOGLE_SERVICE_ACCOUNT_FILE,file"`
}

// NewStores returns the real stores. Google Play is left out without a service account.
func NewStores(cfg Config) (Stores, error) {
	stores := Stores{Apple: &appStore{config: cfg, rootFingerprint: appleRootFingerprint}}
	if cfg.GoogleServiceAccount == "" {
		return stores, nil
	}
	google, err := newGooglePlay(cfg, googleAPIURL)
	if err != nil {
		return Stores{}, err
	}
	stores.Google = google
	return stores, nil
}

// parseBuyerID returns uuid.Nil for a sale outside the app, such as a redeemed code.
func parseBuyerID(text string) uuid.UUID {
	buyerID, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil
	}
	return buyerID
}
