package httpapi

import (
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"thenly/server/internal/auth"
	"thenly/server/internal/datasync"
	"thenly/server/internal/pubsub"
)

const bearerSubprotocol = "bearer"

var upgrader = websocket.Upgrader{
	Subprotocols: []string{bearerSubprotocol},
	// A browser never attaches the token by itself, so another origin gains nothing. Android sends
	// an Origin header that need not match Host behind a proxy.
	CheckOrigin: func(*http.Request) bool { return true },
}

// EventOptions holds the settings and dependencies of the change signal.
type EventOptions struct {
	Auth   *auth.Service
	Sync   *datasync.Service
	Broker *pubsub.Broker
	// PingInterval is also the interval at which a socket polls the database.
	PingInterval time.Duration
	// Timeout is how long a socket stays open without a pong.
	Timeout time.Duration
}

// EventHandler serves the change signal.
type EventHandler struct {
	options     EventOptions
	shutdown    chan struct{}
	openSockets sync.WaitGroup
}

// NewEventHandler returns a handler. Call CloseSockets once the HTTP server has shut down.
func NewEventHandler(options EventOptions) *EventHandler {
	return &EventHandler{options: options, shutdown: make(chan struct{})}
}

// readSubprotocolToken serves browsers, which cannot set a socket's headers, and offer the
// subprotocols ["bearer", token] instead.
func readSubprotocolToken(c *gin.Context) {
	if offered := websocket.Subprotocols(c.Request); len(offered) == 2 && offered[0] == bearerSubprotocol {
		c.Request.Header.Set("Authorization", "Bearer "+offered[1])
	}
}

func (h *EventHandler) serveSocket(c *gin.Context) {
	h.openSockets.Add(1)
	defer h.openSockets.Done()

	// Subscribing before the first poll leaves no gap in which a change could be missed.
	principal := getPrincipal(c)
	subscription, err := h.options.Broker.Subscribe(principal.UserID)
	if err != nil {
		writeError(c, errors.Join(err, errRateLimited))
		return
	}
	defer h.options.Broker.Unsubscribe(subscription)

	// Upgrade answers the request itself when it fails.
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err == nil {
		socket := eventSocket{EventOptions: h.options, shutdown: h.shutdown, principal: principal, subscription: subscription, connection: connection}
		err = socket.serve(c.Request.Context())
	}
	if err != nil {
		_ = c.Error(err)
	}
}

// CloseSockets closes every socket, which http.Server.Shutdown leaves open, and waits for them.
func (h *EventHandler) CloseSockets() {
	close(h.shutdown)
	h.openSockets.Wait()
}
