package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"thenly/server/internal/api"
	"thenly/server/internal/apptest"
)

func TestCreateSessionRefusesAnUnknownCode(t *testing.T) {
	t.Parallel()
	request := api.SessionRequest{Code: "UNKNOWN\x00", CodeVerifier: strings.Repeat("a", 43), RedirectURI: "app.thenly:/auth\x00"}
	response := apptest.Start(t).SendJSON(t, http.MethodPost, "/auth/session", "", request)
	requireAPIError(t, response, http.StatusBadRequest, api.APIErrorCodeInvalidGrant)
}

func TestRefreshReturnsUncachedTokens(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	response := server.SendJSON(t, http.MethodPost, "/auth/refresh", "", server.CreateAccount(t).Tokens)
	tokens := apptest.DecodeJSON[api.Tokens](t, response, http.StatusOK)

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	assert.Equal(t, http.StatusOK, server.SendJSON(t, http.MethodGet, "/sync?since=0", tokens.AccessToken, nil).Status)
}

func TestSignOutIsIdempotent(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	tokens := server.CreateAccount(t).Tokens
	for range 2 {
		assert.Equal(t, http.StatusNoContent, server.SendJSON(t, http.MethodPost, "/auth/sign-out", "", tokens).Status)
	}
	requireAPIError(t, server.SendJSON(t, http.MethodPost, "/auth/refresh", "", tokens), http.StatusUnauthorized, api.APIErrorCodeUnauthorized)
}

func TestDeleteAccountDeletesOnlyTheCallersData(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	deleted, remaining := server.CreateAccount(t), server.CreateAccount(t)
	pushNewProject(t, server, deleted)
	pushNewProject(t, server, remaining)

	assert.Equal(t, http.StatusNoContent, server.SendJSON(t, http.MethodDelete, "/account", deleted.Tokens.AccessToken, nil).Status)
	var ownerIDs []string
	server.DB.Table("projects").Pluck("owner_id", &ownerIDs)
	assert.Equal(t, []string{remaining.User.ID.String()}, ownerIDs)
}
