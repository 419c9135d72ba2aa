package purchase

import (
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAppleReceiptIsValidAfterItsCertificateExpires(t *testing.T) {
	signer, buyerID := newAppleSigner(t), uuid.New()
	receipt := signer.signTransaction(t, jwt.MapClaims{"appAccountToken": buyerID})

	actual, err := signer.newStore().VerifyReceipt(t.Context(), receipt)

	require.NoError(t, err)
	assert.Equal(t, Statement{PurchaseID: "apple:Production:2000000001", BuyerID: buyerID, StatedAt: saleTime.Local()}, actual)
}

func TestAppleReceiptNeedsTheAppStoresChain(t *testing.T) {
	trusted, foreign := newAppleSigner(t), newAppleSigner(t)
	unmarkedIntermediate := createCertificate(t, trusted.root, true)
	for name, signer := range map[string]appleSigner{
		"another root":                    foreign,
		"pinned root above another chain": {foreign.leaf, foreign.intermediate, trusted.root},
		"leaf of another intermediate":    {foreign.leaf, trusted.intermediate, trusted.root},
		"leaf issued by the root":         {createCertificate(t, trusted.root, false, appleLeafOID), trusted.intermediate, trusted.root},
		"leaf without its extension":      {createCertificate(t, trusted.intermediate, false), trusted.intermediate, trusted.root},
		"intermediate without extension":  {createCertificate(t, unmarkedIntermediate, false, appleLeafOID), unmarkedIntermediate, trusted.root},
		"two certificates":                {trusted.leaf, trusted.intermediate, nil},
		"key that is not the leaf's":      {&testCertificate{trusted.leaf.Certificate, foreign.leaf.key}, trusted.intermediate, trusted.root},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := trusted.newStore().VerifyReceipt(t.Context(), signer.signTransaction(t, nil))
			assert.ErrorIs(t, err, ErrInvalidReceipt)
		})
	}
}

func TestAppleReceiptMustBeThisProductsSale(t *testing.T) {
	signer := newAppleSigner(t)
	for name, overrides := range map[string]jwt.MapClaims{
		"another app":                     {"bundleId": "com.example.other"},
		"another product":                 {"productId": "app.thenly.tip"},
		"sandbox":                         {"environment": "Sandbox"},
		"no transaction id":               {"originalTransactionId": nil},
		"no signing date":                 {"signedDate": nil},
		"signed after certificate expiry": {"signedDate": saleTime.AddDate(2, 0, 0).UnixMilli()},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := signer.newStore().VerifyReceipt(t.Context(), signer.signTransaction(t, overrides))
			assert.ErrorIs(t, err, ErrInvalidReceipt)
		})
	}
}

func TestAppleReceiptMustBeSignedAsSent(t *testing.T) {
	signer := newAppleSigner(t)
	original := strings.Split(signer.signTransaction(t, nil), ".")
	changed := strings.Split(signer.signTransaction(t, jwt.MapClaims{"originalTransactionId": "7"}), ".")
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, createTransactionClaims(nil)).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	for name, receipt := range map[string]string{
		"changed payload": strings.Join([]string{original[0], changed[1], original[2]}, "."),
		"no signature":    unsigned,
		"not a JWS":       "receipt",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := signer.newStore().VerifyReceipt(t.Context(), receipt)
			assert.ErrorIs(t, err, ErrInvalidReceipt)
		})
	}
}

func TestAppleSandboxIsAcceptedOnRequest(t *testing.T) {
	signer := newAppleSigner(t)
	store := signer.newStore()
	store.config.AcceptsTestPurchases = true

	statement, err := store.VerifyReceipt(t.Context(), signer.signTransaction(t, jwt.MapClaims{"environment": "Sandbox"}))

	require.NoError(t, err)
	assert.Equal(t, "apple:Sandbox:2000000001", statement.PurchaseID)
}

func TestRealAppleStoreTrustsOnlyApplesRoot(t *testing.T) {
	stores, err := NewStores(testConfig)
	require.NoError(t, err)
	for _, receipt := range []string{newAppleSigner(t).signTransaction(t, nil), "stand-in:1"} {
		_, err := stores.Apple.VerifyReceipt(t.Context(), receipt)
		assert.ErrorIs(t, err, ErrInvalidReceipt)
	}
}

func TestAppleNotificationNeedsBothSignatures(t *testing.T) {
	trusted, foreign := newAppleSigner(t), newAppleSigner(t)
	for name, signedPayload := range map[string]string{
		"foreign notification": foreign.signNotification(t, "REFUND", refundTime, trusted.signTransaction(t, nil)),
		"foreign transaction":  trusted.signNotification(t, "REFUND", refundTime, foreign.signTransaction(t, nil)),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := trusted.newStore().ReadNotification(signedPayload)
			assert.ErrorIs(t, err, ErrInvalidReceipt)
		})
	}
}

func TestIrrelevantAppleNotificationIsIgnored(t *testing.T) {
	signer := newAppleSigner(t)
	for name, signedPayload := range map[string]string{
		"test":            signer.signNotification(t, "TEST", refundTime, ""),
		"declined refund": signer.signNotification(t, "REFUND_DECLINED", refundTime, signer.signTransaction(t, nil)),
		"another app":     signer.signNotification(t, "REFUND", refundTime, signer.signTransaction(t, jwt.MapClaims{"bundleId": "com.example.other"})),
	} {
		t.Run(name, func(t *testing.T) {
			statements, err := signer.newStore().ReadNotification(signedPayload)
			require.NoError(t, err)
			assert.Empty(t, statements)
		})
	}
}
