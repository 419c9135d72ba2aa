package purchase

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGoogleReceiptIsReadFromTheAPI(t *testing.T) {
	google, buyerID := startGoogleMock(t), uuid.New()
	token := google.addPurchase(jsonObject{"obfuscatedExternalAccountId": buyerID})

	actual, err := google.store.VerifyReceipt(t.Context(), token)

	require.NoError(t, err)
	expected := Statement{PurchaseID: getGooglePurchaseID(token), BuyerID: buyerID, StatedAt: saleTime.Local(), NeedsAcknowledgement: true}
	assert.Equal(t, expected, actual)
}

func TestGooglePurchaseMustBePaid(t *testing.T) {
	google := startGoogleMock(t)
	for name, test := range map[string]struct {
		overrides   jsonObject
		expectedErr error
	}{
		"pending":         {jsonObject{"purchaseState": 2}, ErrPending},
		"missing state":   {jsonObject{"purchaseState": nil}, ErrInvalidReceipt},
		"unknown state":   {jsonObject{"purchaseState": 9}, ErrInvalidReceipt},
		"another product": {jsonObject{"productId": "app.thenly.tip"}, ErrInvalidReceipt},
		"licence tester":  {jsonObject{"purchaseType": 0}, ErrInvalidReceipt},
		"promo code":      {jsonObject{"purchaseType": 1}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := google.store.VerifyReceipt(t.Context(), google.addPurchase(test.overrides))
			assert.ErrorIs(t, err, test.expectedErr)
		})
	}
}

func TestGoogleTestPurchaseIsAcceptedOnRequest(t *testing.T) {
	google := startGoogleMock(t)
	google.store.config.AcceptsTestPurchases = true

	_, err := google.store.VerifyReceipt(t.Context(), google.addPurchase(jsonObject{"purchaseType": 0}))

	assert.NoError(t, err)
}

func TestGoogleTokenMustMatchExactly(t *testing.T) {
	google := startGoogleMock(t)
	token := google.addPurchase(nil)
	for _, receipt := range []string{"stand-in:1", token + "?copy=2", token + "#2", "x/../" + token, ".."} {
		_, err := google.store.VerifyReceipt(t.Context(), receipt)
		assert.ErrorIs(t, err, ErrInvalidReceipt, receipt)
	}
}

func TestGoogleFailureIsNotAnInvalidReceipt(t *testing.T) {
	google := startGoogleMock(t)
	for _, status := range []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusTooManyRequests, http.StatusServiceUnavailable} {
		google.statusByMethod[http.MethodGet] = status
		_, err := google.store.VerifyReceipt(t.Context(), google.addPurchase(nil))
		assert.ErrorIs(t, err, ErrStoreUnavailable, status)
	}
}

func TestGoogleConnectionErrorOmitsTheToken(t *testing.T) {
	google := startGoogleMock(t)
	token := google.addPurchase(nil)
	google.server.Close()

	_, err := google.store.VerifyReceipt(t.Context(), token)

	require.ErrorIs(t, err, ErrStoreUnavailable)
	assert.NotContains(t, err.Error(), token)
}

func TestMalformedServiceAccountStopsTheStart(t *testing.T) {
	for _, serviceAccount := range []string{"not JSON", "{}", `{"client_email": "a", "token_uri": "b", "private_key": "c"}`} {
		_, err := NewStores(Config{GoogleServiceAccount: serviceAccount})
		assert.ErrorContains(t, err, "GOOGLE_SERVICE_ACCOUNT_FILE")
	}
}
