package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"thenly/server/internal/auth"
)

const bearerSubprotocol = "bearer"

var upgrader = websocket.Upgrader{
	Subprotocols: []string{bearerSubprotocol},
	// A browser never attaches the token by itself, so another origin gains nothing. Android sends
	// an Origin header that need not match Host behind a proxy.
	CheckOrigin: func(*http.Request) bool { return true },
}

func (h *SyncHandler) registerEvents(router gin.IRouter, sessions *auth.Service, authenticate gin.HandlerFunc) {
	router.GET("/sync/events", readSubprotocolToken, authenticate, func(c *gin.Context) {
		h.serveEvents(c, sessions)
	})
}

// readSubprotocolToken serves browsers, which cannot set a socket's headers, and offer the
// subprotocols ["bearer", token] instead.
func readSubprotocolToken(c *gin.Context) {
	if offered := websocket.Subprotocols(c.Request); len(offered) == 2 && offered[0] == bearerSubprotocol {
		c.Request.Header.Set("Authorization", "Bearer "+offered[1])
	}
}

func (h *SyncHandler) serveEvents(c *gin.Context, sessions *auth.Service) {
	h.openSockets.Add(1)
	defer h.openSockets.Done()

	// Upgrade answers the request itself when it fails.
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err == nil {
		socket := eventSocket{handler: h, sessions: sessions, principal: getPrincipal(c), connection: connection}
		err = socket.serve(c.Request.Context())
	}
	if err != nil {
		_ = c.Error(err)
	}
}

// CloseSockets closes every socket, which http.Server.Shutdown leaves open, and waits for them.
func (h *SyncHandler) CloseSockets() {
	close(h.shutdown)
	h.openSockets.Wait()
}
