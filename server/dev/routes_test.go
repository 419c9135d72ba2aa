package main

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/api"
	"thenly/server/internal/app"
	"thenly/server/internal/auth"
	"thenly/server/internal/config"
	"thenly/server/internal/mail"
	"thenly/server/internal/testenv"
)

const loopbackClient = "127.0.0.1:50000"

func createTestApp(t *testing.T, databaseURL string) *app.App {
	t.Helper()
	cfg, err := config.Load(addDefaultSettings(map[string]string{"DATABASE_URL": databaseURL, "REDIS_URL": testenv.GetRedisURL()}))
	require.NoError(t, err)
	instance, err := createApp(t.Context(), cfg)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, instance.Close()) })
	return instance
}

func serveRequest(t *testing.T, instance *app.App, clientAddress, route, body string) *httptest.ResponseRecorder {
	t.Helper()
	method, path, _ := strings.Cut(route, " ")
	request := httptest.NewRequestWithContext(t.Context(), method, path, strings.NewReader(body))
	request.RemoteAddr = clientAddress
	request.Header.Set("X-Forwarded-For", "127.0.0.1")
	recorder := httptest.NewRecorder()
	instance.Router.ServeHTTP(recorder, request)
	return recorder
}

func callRoute[T any](t *testing.T, instance *app.App, route, body string) (result T) {
	t.Helper()
	recorder := serveRequest(t, instance, loopbackClient, route, body)
	require.Equal(t, http.StatusOK, recorder.Code, recorder.Body.String())
	require.NoError(t, json.Unmarshal(recorder.Body.Bytes(), &result))
	return result
}

func TestStartRenewsTheTestLogin(t *testing.T) {
	databaseURL := testenv.CreateSchema(t)
	expired := callRoute[api.User](t, createTestApp(t, databaseURL), "POST /dev/accounts",
		`{"email":"demo@thenly.example","password":"another password","trialStartedAt":"2020-01-01T00:00:00Z"}`)

	restarted := createTestApp(t, databaseURL)
	_, err := restarted.Auth.SignIn(t.Context(), testLoginEmail, testLoginPassword, auth.Client{})
	require.NoError(t, err)
	actual := callRoute[api.Session](t, restarted, "POST /dev/sessions", `{"email":"demo@thenly.example"}`).User
	assert.Equal(t, expired.ID, actual.ID)
	assert.WithinDuration(t, time.Now(), *actual.TrialStartedAt, time.Minute)
}

func TestSaveAccountChangesOnlyTheGivenFields(t *testing.T) {
	instance := createTestApp(t, testenv.CreateSchema(t))
	const credentials = `"email":"mia@thenly.example","password":"first password"`
	callRoute[api.User](t, instance, "POST /dev/accounts", `{`+credentials+`,"purchased":true,"trialStartedAt":"2020-01-01T00:00:00Z"}`)

	actual := callRoute[api.User](t, instance, "POST /dev/accounts", `{`+credentials+`,"purchased":false}`)
	assert.False(t, *actual.Purchased)
	assert.Equal(t, 2020, actual.TrialStartedAt.Year())
}

func TestSetClockShiftsServerTime(t *testing.T) {
	instance := createTestApp(t, testenv.CreateSchema(t))
	callRoute[any](t, instance, "POST /dev/clock", `{"offsetMs":86400000}`)
	session := callRoute[api.Session](t, instance, "POST /dev/sessions", `{"email":"demo@thenly.example"}`)
	assert.WithinDuration(t, time.Now().Add(24*time.Hour), time.UnixMilli(session.ServerTime), time.Minute)
}

func TestGetLatestMail(t *testing.T) {
	const route = "GET /dev/mail?to=mia@thenly.example"
	instance := createTestApp(t, testenv.CreateSchema(t))
	assert.Equal(t, http.StatusNotFound, serveRequest(t, instance, loopbackClient, route, "").Code)

	for _, subject := range []string{"First", "Second"} {
		require.NoError(t, instance.MailSender.Send(t.Context(), mail.Message{To: "mia@thenly.example", Subject: subject}))
	}
	assert.Equal(t, "Second", callRoute[mail.Message](t, instance, route, "").Subject)
}

func TestDevRoutesRefuseOtherClients(t *testing.T) {
	instance := createTestApp(t, testenv.CreateSchema(t))
	for _, route := range []string{"POST /dev/accounts", "POST /dev/sessions", "POST /dev/clock", "GET /dev/mail"} {
		assert.Contains(t, serveRequest(t, instance, "192.0.2.1:50000", route, "{}").Body.String(), "loopback clients only", route)
	}
}
