package httpapi_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/api"
	"thenly/server/internal/app"
	"thenly/server/internal/apptest"
	"thenly/server/internal/config"
	"thenly/server/internal/datasync/synctest"
	"thenly/server/internal/purchase"
)

// trustingAppleStore reads a receipt as a purchase id, and a notification as that purchase's refund.
type trustingAppleStore struct{}

func (trustingAppleStore) VerifyReceipt(_ context.Context, receipt string) (purchase.Statement, error) {
	return purchase.Statement{PurchaseID: receipt, StatedAt: time.Unix(1, 0)}, nil
}

func (trustingAppleStore) ReadNotification(signedPayload string) ([]purchase.Statement, error) {
	return []purchase.Statement{{PurchaseID: signedPayload, IsRevoked: true, StatedAt: time.Unix(2, 0)}}, nil
}

func withStores(stores purchase.Stores) apptest.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Stores = stores }
}

func sendAppleReceipt(t *testing.T, server *apptest.Server, session api.Session, receipt string) apptest.Response {
	t.Helper()
	body := api.PurchaseRequest{Store: api.PurchaseRequestStoreApple, Receipt: receipt}
	return server.SendJSON(t, http.MethodPost, "/purchases/verify", session.Tokens.AccessToken, body)
}

func TestPurchaseSignalsTheAccountsDevices(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, withStores(purchase.Stores{Apple: trustingAppleStore{}}))
	session := server.CreateAccount(t)
	connection := openEventSocket(t, server, session)

	user := apptest.DecodeJSON[api.User](t, sendAppleReceipt(t, server, session, "sale"), http.StatusOK)

	assert.True(t, *user.Purchased)
	assert.Positive(t, readSignalVersion(t, connection))
}

func TestRefundNotificationMakesAnExpiredAccountReadOnly(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, withStores(purchase.Stores{Apple: trustingAppleStore{}}))
	userID := *server.CreateAccount(t).User.ID
	server.Clock.Advance(30 * 24 * time.Hour)
	session := server.CreateSession(t, userID)
	sendAppleReceipt(t, server, session, "sale")
	pushNewProject(t, server, session)

	response := server.SendJSON(t, http.MethodPost, "/purchases/apple-notifications", "", api.AppleNotification{SignedPayload: "sale"})

	require.Equal(t, http.StatusNoContent, response.Status)
	response = server.SendJSON(t, http.MethodPost, "/sync", session.Tokens.AccessToken, api.PushRequest{Edits: []api.Edit{synctest.CreateProject()}})
	requireAPIError(t, response, http.StatusForbidden, api.APIErrorCodeTrialExpired)
}

func TestRealStoresRefuseAStandInReceipt(t *testing.T) {
	t.Parallel()
	cfg, err := config.Parse[purchase.Config](map[string]string{})
	require.NoError(t, err)
	stores, err := purchase.NewStores(cfg)
	require.NoError(t, err)
	server := apptest.Start(t, withStores(stores))

	response := sendAppleReceipt(t, server, server.CreateAccount(t), "stand-in:1")

	requireAPIError(t, response, http.StatusUnprocessableEntity, api.APIErrorCodeInvalidReceipt)
}
