package purchase

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/model"
)

func TestPurchaseUnlocksTheAccount(t *testing.T) {
	f := newFixture(t)

	userID, _ := f.createBuyer()

	user := f.readUser(userID)
	assert.True(t, user.Purchased)
	assert.Equal(t, new("apple:Production:2000000001"), user.PurchaseID)
}

func TestRepeatedReceiptRaisesTheVersionOnce(t *testing.T) {
	f := newFixture(t)
	userID, receipt := f.createBuyer()

	require.NoError(t, f.verifyApple(userID, receipt))

	assert.Equal(t, int64(1), f.readUser(userID).Version)
	assert.Equal(t, []int64{1}, f.publisher.versions)
}

func TestPurchaseBelongsToOneAccount(t *testing.T) {
	f := newFixture(t)
	receipt := f.apple.signTransaction(t, nil)
	require.NoError(t, f.verifyApple(f.createUser(), receipt))
	otherUserID := f.createUser()

	require.ErrorIs(t, f.verifyApple(otherUserID, receipt), ErrInUse)
	assert.False(t, f.readUser(otherUserID).Purchased)
}

func TestUnclaimedPurchaseIsReservedForItsBuyer(t *testing.T) {
	f := newFixture(t)
	buyerID := f.createUser()
	receipt := f.apple.signTransaction(t, jsonObject{"appAccountToken": buyerID})

	require.ErrorIs(t, f.verifyApple(f.createUser(), receipt), ErrInUse)
	assert.NoError(t, f.verifyApple(buyerID, receipt))
}

func TestDeletedAccountsPurchaseCanBeRestored(t *testing.T) {
	f := newFixture(t)
	userID, receipt := f.createBuyer()
	f.deleteUser(userID)
	newUserID := f.createUser()

	require.NoError(t, f.verifyApple(newUserID, receipt))
	assert.True(t, f.readUser(newUserID).Purchased)
}

func TestConcurrentClaimsUnlockOneAccount(t *testing.T) {
	f := newFixture(t)
	receipt := f.apple.signTransaction(t, nil)
	var claims sync.WaitGroup
	for range 8 {
		userID := f.createUser()
		claims.Go(func() {
			if err := f.verifyApple(userID, receipt); err != nil {
				assert.ErrorIs(t, err, ErrInUse)
			}
		})
	}
	claims.Wait()

	var purchasedCount int64
	require.NoError(t, f.DB.Model(&model.User{}).Where("purchased").Count(&purchasedCount).Error)
	assert.Equal(t, int64(1), purchasedCount)
}

func TestGooglePurchaseIsAcknowledgedOnce(t *testing.T) {
	f := newFixture(t)
	userID, token := f.createUser(), f.google.addPurchase(nil)

	require.NoError(t, f.verifyGoogle(userID, token))
	require.NoError(t, f.verifyGoogle(userID, token))

	assert.True(t, f.google.isAcknowledged(token))
}

func TestRefusedGooglePurchaseIsNotAcknowledged(t *testing.T) {
	f := newFixture(t)
	token := f.google.addPurchase(jsonObject{"obfuscatedExternalAccountId": f.createUser()})

	require.ErrorIs(t, f.verifyGoogle(f.createUser(), token), ErrInUse)
	assert.False(t, f.google.isAcknowledged(token))
}

func TestFailedAcknowledgementIsCompletedByARetry(t *testing.T) {
	f := newFixture(t)
	userID, token := f.createUser(), f.google.addPurchase(nil)
	f.google.statusByMethod[http.MethodPost] = http.StatusServiceUnavailable
	require.ErrorIs(t, f.verifyGoogle(userID, token), ErrStoreUnavailable)
	clear(f.google.statusByMethod)

	require.NoError(t, f.verifyGoogle(userID, token))

	assert.True(t, f.google.isAcknowledged(token))
}

func TestGooglePlayIsUnavailableWithoutAServiceAccount(t *testing.T) {
	stores, err := NewStores(testConfig)
	require.NoError(t, err)
	f := newFixture(t)
	f.Stores = stores

	require.ErrorIs(t, f.verifyGoogle(f.createUser(), "token"), ErrStoreUnavailable)
	assert.NoError(t, f.RevokeVoidedPurchases(t.Context()))
}
