package purchase

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/api"
	"thenly/server/internal/clock"
	"thenly/server/internal/model"
	"thenly/server/internal/testenv"
)

type recordingPublisher struct {
	mutex    sync.Mutex
	versions []int64
}

func (p *recordingPublisher) PublishVersion(_ uuid.UUID, version int64) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.versions = append(p.versions, version)
}

// fixture is the service on PostgreSQL, with the real verifiers under test keys.
type fixture struct {
	*Service
	t         *testing.T
	apple     appleSigner
	google    *googleMock
	publisher *recordingPublisher
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, apple: newAppleSigner(t), google: startGoogleMock(t), publisher: &recordingPublisher{}}
	f.Service = &Service{
		DB:        testenv.OpenDatabase(t),
		Clock:     clock.System{},
		Publisher: f.publisher,
		Stores:    Stores{Apple: f.apple.newStore(), Google: f.google.store},
	}
	return f
}

func (f *fixture) createUser() uuid.UUID {
	user := model.NewUser(uuid.NewString()+"@thenly.example", "", saleTime)
	require.NoError(f.t, f.DB.Create(user).Error)
	return user.ID
}

// createBuyer returns a user who owns the purchase of the returned Apple receipt.
func (f *fixture) createBuyer() (userID uuid.UUID, receipt string) {
	userID = f.createUser()
	receipt = f.apple.signTransaction(f.t, jsonObject{"appAccountToken": userID})
	require.NoError(f.t, f.verifyApple(userID, receipt))
	return userID, receipt
}

func (f *fixture) deleteUser(userID uuid.UUID) {
	require.NoError(f.t, f.DB.Delete(&model.User{ID: userID}).Error)
}

func (f *fixture) readUser(userID uuid.UUID) *model.User {
	user, err := model.FindUser(f.DB, userID)
	require.NoError(f.t, err)
	return user
}

func (f *fixture) verifyApple(userID uuid.UUID, receipt string) error {
	_, err := f.VerifyPurchase(f.t.Context(), userID, api.PurchaseRequest{Store: api.PurchaseRequestStoreApple, Receipt: receipt})
	return err
}

func (f *fixture) verifyGoogle(userID uuid.UUID, token string) error {
	_, err := f.VerifyPurchase(f.t.Context(), userID, api.PurchaseRequest{Store: api.PurchaseRequestStoreGoogle, Receipt: token})
	return err
}

func (f *fixture) sendNotification(notificationType string, signingTime time.Time) {
	signedPayload := f.apple.signNotification(f.t, notificationType, signingTime, f.apple.signTransaction(f.t, nil))
	require.NoError(f.t, f.ApplyAppleNotification(f.t.Context(), signedPayload))
}

func (f *fixture) voidPurchases(tokens ...string) {
	f.google.voidedTokens = tokens
	require.NoError(f.t, f.RevokeVoidedPurchases(f.t.Context()))
}
