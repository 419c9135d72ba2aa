package httpapi_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/api"
	"thenly/server/internal/app"
	"thenly/server/internal/apptest"
	"thenly/server/internal/config"
	"thenly/server/internal/datasync/synctest"
	"thenly/server/internal/pubsub"
	"thenly/server/internal/testenv"
)

const closeUnauthorized = 4401

// withPings makes sockets ping and poll at once. Other instances in tests never do.
func withPings(cfg *config.Config, _ *app.Dependencies) {
	cfg.SocketPingInterval = 20 * time.Millisecond
}

// dialEvents returns the handshake's response, and a connection if the handshake succeeded.
func dialEvents(t *testing.T, server *apptest.Server, query string, header http.Header) (*websocket.Conn, int) {
	t.Helper()
	url := strings.Replace(server.URL, "http", "ws", 1) + "/sync/events" + query
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), url, header)
	require.NotNil(t, response, err)
	require.NoError(t, response.Body.Close())
	if connection != nil {
		require.NoError(t, connection.SetReadDeadline(time.Now().Add(testenv.Timeout)))
		t.Cleanup(func() { assert.NoError(t, connection.Close()) })
	}
	return connection, response.StatusCode
}

func buildBearerHeader(session api.Session) http.Header {
	return http.Header{"Authorization": {"Bearer " + session.Tokens.AccessToken}}
}

// openEventSocket returns a socket whose first signal has been read.
func openEventSocket(t *testing.T, server *apptest.Server, session api.Session) *websocket.Conn {
	t.Helper()
	connection, status := dialEvents(t, server, "", buildBearerHeader(session))
	require.Equal(t, http.StatusSwitchingProtocols, status)
	readSignalVersion(t, connection)
	return connection
}

func readSignalVersion(t *testing.T, connection *websocket.Conn) int64 {
	t.Helper()
	var signal api.ChangeSignal
	require.NoError(t, connection.ReadJSON(&signal))
	return signal.Version
}

func assertSocketCloses(t *testing.T, connection *websocket.Conn, expectedCode int) {
	t.Helper()
	_, _, err := connection.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, expectedCode), "expected close code %d, actual %v", expectedCode, err)
}

func pushNewProject(t *testing.T, server *apptest.Server, session api.Session) int64 {
	t.Helper()
	body := api.PushRequest{Edits: []api.Edit{synctest.CreateProject()}}
	response := server.SendJSON(t, http.MethodPost, "/sync", session.Tokens.AccessToken, body)
	return apptest.DecodeJSON[api.PushResult](t, response, http.StatusOK).Version
}

func waitForRedisSubscribers(t *testing.T, server *apptest.Server, expectedCount int64) {
	t.Helper()
	channel := server.Config.RedisPrefix + ":events"
	require.Eventually(t, func() bool {
		return server.Redis.PubSubNumSub(t.Context(), channel).Val()[channel] == expectedCount
	}, testenv.Timeout, testenv.PollInterval)
}

func TestEventsHandshake(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	tokens := server.CreateAccount(t).Tokens
	bearer := []string{"Bearer " + tokens.AccessToken}
	testCases := []struct {
		name           string
		query          string
		header         http.Header
		expectedStatus int
	}{
		{"header", "", http.Header{"Authorization": bearer}, http.StatusSwitchingProtocols},
		{"header and Android's Origin", "", http.Header{"Authorization": bearer, "Origin": {server.URL}}, http.StatusSwitchingProtocols},
		{"subprotocols", "", http.Header{"Sec-Websocket-Protocol": {"bearer, " + tokens.AccessToken}}, http.StatusSwitchingProtocols},
		{"no token", "", nil, http.StatusUnauthorized},
		{"subprotocol without a token", "", http.Header{"Sec-Websocket-Protocol": {"bearer"}}, http.StatusUnauthorized},
		{"query string", "?access_token=" + tokens.AccessToken, nil, http.StatusUnauthorized},
		{"refresh token", "", http.Header{"Authorization": {"Bearer " + tokens.RefreshToken}}, http.StatusUnauthorized},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, status := dialEvents(t, server, testCase.query, testCase.header)

			assert.Equal(t, testCase.expectedStatus, status)
		})
	}
}

func TestEventsReachAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	session := server.CreateAccount(t)
	connection := openEventSocket(t, server.StartPeer(t), session)
	waitForRedisSubscribers(t, server, 2)

	expected := pushNewProject(t, server, session)

	assert.Equal(t, expected, readSignalVersion(t, connection))
}

func TestEventsCloseWhenTheSessionEnds(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	peer := server.StartPeer(t)
	waitForRedisSubscribers(t, server, 2)
	for name, route := range map[string]struct{ method, path string }{
		"sign-out":         {http.MethodPost, "/auth/sign-out"},
		"account deletion": {http.MethodDelete, "/account"},
	} {
		t.Run(name, func(t *testing.T) {
			session := server.CreateAccount(t)
			connection := openEventSocket(t, peer, session)

			body := api.RefreshTokenRequest{RefreshToken: session.Tokens.RefreshToken}
			server.SendJSON(t, route.method, route.path, session.Tokens.AccessToken, body)

			assertSocketCloses(t, connection, closeUnauthorized)
		})
	}
}

func TestEventsOutliveAnotherSession(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	session := server.CreateAccount(t)
	connection := openEventSocket(t, server, session)

	require.NoError(t, server.Auth.EndSession(t.Context(), server.CreateSession(t, *session.User.ID).Tokens.RefreshToken))

	for range 2 {
		expected := pushNewProject(t, server, session)
		assert.Equal(t, expected, readSignalVersion(t, connection))
	}
}

func TestEventsCloseWhenTheTokenExpires(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, withPings)
	connection := openEventSocket(t, server, server.CreateAccount(t))

	server.Clock.Advance(15 * time.Minute)

	assertSocketCloses(t, connection, closeUnauthorized)
}

func TestEventsPingTheClient(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, withPings)
	connection := openEventSocket(t, server, server.CreateAccount(t))
	errPinged := errors.New("ping received")
	connection.SetPingHandler(func(string) error { return errPinged })

	_, _, err := connection.ReadMessage()

	assert.ErrorIs(t, err, errPinged)
}

func TestEventsDropAClientThatSendsNoPong(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, withPings, func(cfg *config.Config, _ *app.Dependencies) { cfg.SocketTimeout = 100 * time.Millisecond })
	connection, _ := dialEvents(t, server, "", buildBearerHeader(server.CreateAccount(t)))
	connection.SetPingHandler(func(string) error { return nil })

	var err error
	for err == nil {
		_, _, err = connection.ReadMessage()
	}

	assert.True(t, websocket.IsCloseError(err, websocket.CloseAbnormalClosure), err)
}

func TestEventsPollForALostChange(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, withPings)
	connection := openEventSocket(t, server, server.CreateAccount(t))

	require.NoError(t, server.DB.Exec("UPDATE users SET version = 7").Error)

	assert.EqualValues(t, 7, readSignalVersion(t, connection))
}

func TestEventsPollForALostSessionEnd(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, withPings)
	connection := openEventSocket(t, server, server.CreateAccount(t))

	require.NoError(t, server.DB.Exec("DELETE FROM sessions").Error)

	assertSocketCloses(t, connection, closeUnauthorized)
}

func TestEventsLimitTheSocketsOfOneUser(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	session := server.CreateAccount(t)
	for range pubsub.MaxSubscriptionCount {
		openEventSocket(t, server, session)
	}

	_, status := dialEvents(t, server, "", buildBearerHeader(session))

	assert.Equal(t, http.StatusTooManyRequests, status)
	openEventSocket(t, server, server.CreateAccount(t))
}

func TestEventsCloseAtShutdown(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	connection := openEventSocket(t, server, server.CreateAccount(t))

	server.Stop()

	assertSocketCloses(t, connection, websocket.CloseGoingAway)
}

func TestSyncWorksWithoutRedis(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, apptest.WithFailingRedis(t))
	session := server.CreateAccount(t)
	connection := openEventSocket(t, server, session)

	expected := pushNewProject(t, server, session)

	response := server.SendJSON(t, http.MethodGet, "/sync?since=0", session.Tokens.AccessToken, nil)
	assert.Equal(t, expected, apptest.DecodeJSON[api.ChangePage](t, response, http.StatusOK).Cursor)
	assert.Equal(t, expected, readSignalVersion(t, connection))
}
