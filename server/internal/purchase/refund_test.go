package purchase

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAppleRefundLocksTheAccountAndSignalsOnce(t *testing.T) {
	for _, notificationType := range []string{"REFUND", "REVOKE"} {
		t.Run(notificationType, func(t *testing.T) {
			f := newFixture(t)
			userID, _ := f.createBuyer()

			f.sendNotification(notificationType, refundTime)
			f.sendNotification(notificationType, refundTime)

			user := f.readUser(userID)
			assert.False(t, user.Purchased)
			assert.Nil(t, user.PurchaseID)
			assert.Equal(t, []int64{1, 2}, f.publisher.versions)
		})
	}
}

func TestOldReceiptCannotUndoARefund(t *testing.T) {
	f := newFixture(t)
	userID, receipt := f.createBuyer()
	f.sendNotification("REFUND", refundTime)

	require.ErrorIs(t, f.verifyApple(userID, receipt), ErrInvalidReceipt)
	assert.False(t, f.readUser(userID).Purchased)
}

func TestRefundOutlivesTheAccount(t *testing.T) {
	f := newFixture(t)
	userID, receipt := f.createBuyer()
	f.sendNotification("REFUND", refundTime)
	f.deleteUser(userID)

	assert.ErrorIs(t, f.verifyApple(f.createUser(), receipt), ErrInvalidReceipt)
}

func TestRefundBeforeTheFirstVerificationHolds(t *testing.T) {
	f := newFixture(t)
	f.sendNotification("REFUND", refundTime)

	assert.ErrorIs(t, f.verifyApple(f.createUser(), f.apple.signTransaction(t, nil)), ErrInvalidReceipt)
}

func TestRevokedReceiptAppliesAMissedRefund(t *testing.T) {
	f := newFixture(t)
	userID, _ := f.createBuyer()
	receipt := f.apple.signTransaction(t, jsonObject{"revocationDate": refundTime.UnixMilli(), "signedDate": refundTime.UnixMilli()})

	require.ErrorIs(t, f.verifyApple(userID, receipt), ErrInvalidReceipt)
	assert.False(t, f.readUser(userID).Purchased)
}

func TestReversedRefundUnlocksTheAccountDespiteARedelivery(t *testing.T) {
	f := newFixture(t)
	userID, _ := f.createBuyer()
	f.sendNotification("REFUND", refundTime)

	f.sendNotification("REFUND_REVERSED", refundTime.Add(time.Hour))
	f.sendNotification("REFUND", refundTime)

	assert.True(t, f.readUser(userID).Purchased)
}

func TestBuyingAgainAfterARefundUnlocksTheAccount(t *testing.T) {
	f := newFixture(t)
	userID, _ := f.createBuyer()
	f.sendNotification("REFUND", refundTime)
	receipt := f.apple.signTransaction(t, jsonObject{"signedDate": refundTime.Add(time.Hour).UnixMilli()})

	require.NoError(t, f.verifyApple(userID, receipt))
	assert.True(t, f.readUser(userID).Purchased)
}

func TestRefundKeepsAPurchaseInTheOtherStore(t *testing.T) {
	f := newFixture(t)
	userID, _ := f.createBuyer()
	token := f.google.addPurchase(nil)
	require.NoError(t, f.verifyGoogle(userID, token))

	f.sendNotification("REFUND", refundTime)

	assert.Equal(t, new(getGooglePurchaseID(token)), f.readUser(userID).PurchaseID)
}

func TestVoidedPurchaseOnALaterPageLocksOnlyItsAccount(t *testing.T) {
	f := newFixture(t)
	refundedID, payingID, token := f.createUser(), f.createUser(), f.google.addPurchase(nil)
	require.NoError(t, f.verifyGoogle(refundedID, token))
	require.NoError(t, f.verifyGoogle(payingID, f.google.addPurchase(nil)))

	f.voidPurchases("first-page-token", "second-page-token", token)

	assert.False(t, f.readUser(refundedID).Purchased)
	assert.True(t, f.readUser(payingID).Purchased)
}

func TestVoidedTokenIsRefusedWhileItStillReadsAsPurchased(t *testing.T) {
	f := newFixture(t)
	token := f.google.addPurchase(nil)
	f.voidPurchases(token)

	assert.ErrorIs(t, f.verifyGoogle(f.createUser(), token), ErrInvalidReceipt)
}

func TestCancelledGooglePurchaseLocksTheAccount(t *testing.T) {
	f := newFixture(t)
	userID, token := f.createUser(), f.google.addPurchase(nil)
	require.NoError(t, f.verifyGoogle(userID, token))
	f.google.purchases[token]["purchaseState"] = googleStateCancelled

	require.ErrorIs(t, f.verifyGoogle(userID, token), ErrInvalidReceipt)
	assert.False(t, f.readUser(userID).Purchased)
}

func TestFailedPollReturnsItsErrorForARetry(t *testing.T) {
	f := newFixture(t)
	f.google.statusByMethod[http.MethodGet] = http.StatusServiceUnavailable

	assert.ErrorContains(t, f.RevokeVoidedPurchases(t.Context()), "Google Play answered 503")
}
