// Package apptest runs the whole server for tests, on real PostgreSQL and Redis.
package apptest

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"strconv"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"thenly/server/internal/api"
	"thenly/server/internal/app"
	"thenly/server/internal/clock/clocktest"
	"thenly/server/internal/config"
	"thenly/server/internal/mail/mailtest"
	"thenly/server/internal/model"
	"thenly/server/internal/testenv"
)

// instanceSemaphore keeps parallel tests within PostgreSQL's connection limit, whatever the core count.
var instanceSemaphore = make(chan struct{}, 4)

// Server is a running instance.
type Server struct {
	*app.App
	URL   string
	Clock *clocktest.Clock
	// Inbox receives the mail of this instance and its peers.
	Inbox *mailtest.Inbox
	// Stop shuts the instance down before the test ends.
	Stop func()

	client *http.Client
}

// Option changes the settings or dependencies of an instance before it starts.
type Option func(*config.Config, *app.Dependencies)

// WithFailingRedis makes every Redis command of the instance fail.
func WithFailingRedis(t testing.TB) Option {
	t.Helper()
	return func(cfg *config.Config, _ *app.Dependencies) { cfg.RedisURL = testenv.StartFailingRedis(t) }
}

// Start runs an instance on a new schema and Redis prefix. Call it once per test.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	instanceSemaphore <- struct{}{}
	t.Cleanup(func() { <-instanceSemaphore })
	_, prefix := testenv.OpenRedis(t)
	cfg, err := config.Load(map[string]string{
		"DATABASE_URL":       testenv.CreateSchema(t),
		"DATABASE_POOL_SIZE": strconv.Itoa(testenv.PoolSize),
		"REDIS_URL":          testenv.GetRedisURL(),
		"REDIS_PREFIX":       prefix,
		// A poll must not make up for an event that a test expects.
		"SOCKET_PING_INTERVAL": "1h",
		"SOCKET_TIMEOUT":       "2h",
		"JWT_SECRET":           "a-test-secret-of-at-least-32-bytes",
	})
	require.NoError(t, err)
	return startInstance(t, cfg, &clocktest.Clock{}, &mailtest.Inbox{}, options)
}

// StartPeer runs another instance with the same database, Redis prefix and clock.
func (s *Server) StartPeer(t testing.TB, options ...Option) *Server {
	t.Helper()
	return startInstance(t, s.Config, s.Clock, s.Inbox, options)
}

func startInstance(t testing.TB, cfg config.Config, clock *clocktest.Clock, inbox *mailtest.Inbox, options []Option) *Server {
	t.Helper()
	dependencies := app.Dependencies{Logger: testenv.NewLogger(t), Clock: clock, MailSender: inbox, PasswordCost: bcrypt.MinCost}
	for _, applyOption := range options {
		applyOption(&cfg, &dependencies)
	}
	instance, err := app.New(t.Context(), cfg, dependencies)
	require.NoError(t, err)
	listener := testenv.Listen(t)

	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	result := make(chan error, 1)
	go func() { result <- instance.Serve(ctx, listener) }()
	client := &http.Client{Transport: &http.Transport{}}
	stop := sync.OnceFunc(func() {
		client.CloseIdleConnections()
		cancel()
		require.NoError(t, <-result)
		require.NoError(t, instance.Close())
	})
	t.Cleanup(stop)
	return &Server{App: instance, URL: "http://" + listener.Addr().String(), Clock: clock, Inbox: inbox, Stop: stop, client: client}
}

// CreateAccount inserts an account without a password and signs it in, which starts its trial.
func (s *Server) CreateAccount(t testing.TB) api.Session {
	t.Helper()
	user := model.NewUser(uuid.NewString()+"@thenly.example", "", s.Clock.Now())
	require.NoError(t, s.DB.Create(user).Error)
	return s.CreateSession(t, user.ID)
}

// CreateSession signs the user in on another device.
func (s *Server) CreateSession(t testing.TB, userID uuid.UUID) api.Session {
	t.Helper()
	session, err := s.Auth.CreateSession(t.Context(), userID)
	require.NoError(t, err)
	return session
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// SendJSON sends body as JSON unless it is nil, with accessToken unless it is empty.
func (s *Server) SendJSON(t testing.TB, method, path, accessToken string, body any) Response {
	t.Helper()
	var content []byte
	if body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, s.URL+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	if accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	return s.SendRequest(t, request)
}

// SendRequest sends request and reads its response.
func (s *Server) SendRequest(t testing.TB, request *http.Request) Response {
	t.Helper()
	response, err := s.client.Do(request)
	require.NoError(t, err)
	defer func() { require.NoError(t, response.Body.Close()) }()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content}
}

// DecodeJSON requires expectedStatus and returns the decoded body.
func DecodeJSON[T any](t testing.TB, response Response, expectedStatus int) T {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, string(response.Body))
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// IsHealthy reports whether the server at baseURL answers its health route.
func IsHealthy(t testing.TB, baseURL string) bool {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, baseURL+"/health", nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusNoContent
}
