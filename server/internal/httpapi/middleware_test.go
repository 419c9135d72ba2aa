package httpapi_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/api"
	"thenly/server/internal/app"
	"thenly/server/internal/apptest"
	"thenly/server/internal/config"
	"thenly/server/internal/datasync/synctest"
)

func TestLogHoldsNothingThatTheClientSent(t *testing.T) {
	t.Parallel()
	var output bytes.Buffer
	server := apptest.Start(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(&output, nil))
	})
	token := server.CreateAccount(t).Tokens.AccessToken
	tag := synctest.CreateTag()
	tag.Fields["name"] = "private"
	push := api.PushRequest{Edits: []api.Edit{tag}}

	server.SendJSON(t, http.MethodGet, "/private", token, nil)
	server.SendJSON(t, http.MethodGet, "/sync?since=private", token, nil)
	server.SendJSON(t, http.MethodPost, "/auth/refresh", "", api.RefreshTokenRequest{RefreshToken: "private"})
	require.NoError(t, server.DB.Exec("ALTER TABLE tags ADD CHECK (false)").Error)
	server.SendJSON(t, http.MethodPost, "/sync", token, push)
	server.Stop()

	assert.Equal(t, 4, strings.Count(output.String(), "msg=request"))
	assert.Contains(t, output.String(), "status=500")
	assert.NotContains(t, output.String(), "private")
	assert.NotContains(t, output.String(), token)
}
