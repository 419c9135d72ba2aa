package pages_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/apptest"
	"thenly/server/internal/auth"
	"thenly/server/internal/testenv"
)

var newCredentials = url.Values{"email": {unknownEmail}, "password": {password}}

func TestSignInIgnoresTheEmailsCaseAndSpaces(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	b := openBrowser(t, server)
	session := b.exchangeRedirect(b.submitForm("/auth/authorize", url.Values{"email": {" Mia@Thenly.example "}, "password": {password}}))
	assert.Equal(t, user.ID, *session.User.ID)
}

func TestSignUpStartsTheTrial(t *testing.T) {
	t.Parallel()
	server, _ := startServer(t)
	b := openBrowser(t, server)
	assert.Contains(t, b.getPage("/auth/sign-up").html, "Free for 14 days")
	assert.Contains(t, b.submitForm("/auth/sign-up", newCredentials).html, "<strong>"+unknownEmail)

	session := b.exchangeRedirect(b.submitForm("/auth/sign-up/confirm", url.Values{"code": {b.waitForCode(unknownEmail, 0)}}))
	assert.Equal(t, session.ServerTime, session.User.TrialStartedAt.UnixMilli())
}

func TestResendReplacesAnExpiredCodeAndKeepsThePassword(t *testing.T) {
	t.Parallel()
	server, _ := startServer(t)
	b := openBrowser(t, server)
	b.submitForm("/auth/sign-up", newCredentials)
	server.Clock.Advance(auth.CodeLifetime)
	expired := b.submitForm("/auth/sign-up/confirm", url.Values{"code": {b.waitForCode(unknownEmail, 0)}})
	assert.Contains(t, expired.getFieldError("code"), "no longer works")

	assert.Contains(t, b.submitForm("/auth/sign-up/confirm/resend", nil).html, "We sent another email")
	b.exchangeRedirect(b.submitForm("/auth/sign-up/confirm", url.Values{"code": {b.waitForCode(unknownEmail, 1)}}))
	b.exchangeRedirect(b.submitForm("/auth/authorize", newCredentials))
}

func TestCodeWorksOnlyInTheBrowserThatAskedForIt(t *testing.T) {
	t.Parallel()
	server, _ := startServer(t)
	b := openBrowser(t, server)
	b.submitForm("/auth/sign-up", newCredentials)

	actual := openBrowser(t, server).submitForm("/auth/sign-up/confirm", url.Values{"code": {b.waitForCode(unknownEmail, 0)}})
	assert.Equal(t, http.StatusGone, actual.status)
	assert.Contains(t, actual.html, "start again")
}

func TestPasswordResetClosesTheSocketsOfEarlierSessions(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	header := http.Header{"Authorization": {"Bearer " + server.CreateSession(t, user.ID).Tokens.AccessToken}}
	socket, handshake, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(server.URL, "http")+"/sync/events", header)
	require.NoError(t, err)
	require.NoError(t, handshake.Body.Close())
	defer func() { require.NoError(t, socket.Close()) }()

	b := openBrowser(t, server)
	b.submitForm("/auth/reset", url.Values{"email": {email}})
	b.exchangeRedirect(b.submitForm("/auth/reset/confirm", url.Values{"code": {b.waitForCode(email, 0)}, "password": {"second password"}}))

	err = socket.SetReadDeadline(time.Now().Add(testenv.Timeout))
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	assert.ErrorAs(t, err, new(*websocket.CloseError))
}

func TestErrorsAppearAtTheirFields(t *testing.T) {
	t.Parallel()
	server, _ := startServer(t)
	b := openBrowser(t, server)
	b.submitForm("/auth/reset", url.Values{"email": {email}})
	for _, test := range []struct {
		path     string
		form     url.Values
		expected map[string]string
	}{
		{"/auth/authorize", nil, map[string]string{"email": "complete email", "password": "Enter your password"}},
		{"/auth/authorize", newCredentials, map[string]string{"password": "don’t match"}},
		{"/auth/sign-up", url.Values{"email": {"mia\x00@thenly.example"}, "password": {"short"}}, map[string]string{"email": "complete email", "password": "at least 8"}},
		{"/auth/sign-up", url.Values{"email": {email}, "password": {strings.Repeat("a", 73)}}, map[string]string{"password": "at most 72"}},
		{"/auth/reset", url.Values{"email": {"mia"}}, map[string]string{"email": "complete email"}},
		{"/auth/reset/confirm", url.Values{"code": {"12345"}}, map[string]string{"code": "6 digits", "password": "at least 8"}},
	} {
		t.Run(test.path, func(t *testing.T) {
			actual := b.submitForm(test.path, test.form)
			assert.Equal(t, http.StatusUnprocessableEntity, actual.status)
			assert.Equal(t, len(test.expected), strings.Count(actual.html, "aria-invalid"))
			for name, message := range test.expected {
				assert.Contains(t, actual.getFieldError(name), message)
			}
		})
	}
}

func TestFailedFormKeepsTheEmailAsTextAndDropsThePassword(t *testing.T) {
	t.Parallel()
	server, _ := startServer(t)
	actual := openBrowser(t, server).submitForm("/auth/authorize", url.Values{"email": {`"><b>mia`}, "password": {password}})
	assert.Contains(t, actual.html, `value="&#34;&gt;&lt;b&gt;mia"`)
	assert.NotContains(t, actual.html, password)
}

func TestSignInWorksWithoutRedis(t *testing.T) {
	t.Parallel()
	server, _ := startServer(t, apptest.WithFailingRedis(t))
	b := openBrowser(t, server)
	session := b.exchangeRedirect(b.submitForm("/auth/authorize", credentials))
	assert.Equal(t, http.StatusOK, server.SendJSON(t, http.MethodPost, "/auth/refresh", "", session.Tokens).Status)
}

func TestSignUpWithoutRedisSaysThatMailIsUnavailable(t *testing.T) {
	t.Parallel()
	server, _ := startServer(t, apptest.WithFailingRedis(t))
	actual := openBrowser(t, server).submitForm("/auth/sign-up", newCredentials)
	assert.Equal(t, http.StatusServiceUnavailable, actual.status)
	assert.Contains(t, actual.html, "can’t send email")
	assert.Contains(t, actual.html, `value="`+unknownEmail+`"`)
}

func TestEveryAssetThatThePagesUseIsServed(t *testing.T) {
	t.Parallel()
	b := openBrowser(t, apptest.Start(t))
	html := b.getPage("/auth/authorize").html
	for name, contentType := range map[string]string{"style.css": "text/css", "logo.svg": "image/svg+xml", "inter.woff2": "font/woff2"} {
		assert.Contains(t, html, "/auth/assets/"+name)
		assert.Contains(t, b.getPage("/auth/assets/"+name).header.Get("Content-Type"), contentType)
	}
}
