package httpapi

import (
	"context"
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"thenly/server/internal/api"
	"thenly/server/internal/auth"
	"thenly/server/internal/model"
	"thenly/server/internal/pubsub"
)

const (
	socketWriteTimeout = 10 * time.Second
	// maxClientMessageBytes is small because clients have nothing to send.
	maxClientMessageBytes = 512
	// closeUnauthorized is the application's close code for an ended session or an expired token.
	closeUnauthorized = 4401
)

// eventSocket sends ChangeSignal messages to one device.
type eventSocket struct {
	EventOptions
	shutdown     <-chan struct{}
	subscription *pubsub.Subscription
	principal    auth.Principal
	connection   *websocket.Conn
	// sentVersion is nil until the first signal is sent.
	sentVersion *int64
}

// serve runs until the socket is closed, and returns an error only if the cause was unexpected.
func (s *eventSocket) serve(ctx context.Context) error {
	defer func() { _ = s.connection.Close() }()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	go func() {
		defer cancel()
		s.readUntilClosed()
	}()

	err := s.sendSignals(ctx)
	closeCode := websocket.CloseInternalServerErr
	switch {
	case ctx.Err() != nil:
		return nil
	case err == nil:
		closeCode = websocket.CloseGoingAway
	case errors.Is(err, auth.ErrUnauthorized), errors.Is(err, model.ErrUserNotFound):
		closeCode, err = closeUnauthorized, nil
	}
	// The connection is closed whether or not the client gets the code.
	_ = s.writeControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""))
	return err
}

// readUntilClosed processes pongs and the client's close frame, and discards any message.
func (s *eventSocket) readUntilClosed() {
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(s.Timeout)) }
	s.connection.SetReadLimit(maxClientMessageBytes)
	s.connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = s.connection.NextReader()
	}
}

// sendSignals returns nil at shutdown.
func (s *eventSocket) sendSignals(ctx context.Context) error {
	pings := time.NewTicker(s.PingInterval)
	defer pings.Stop()

	err := s.pollDatabase(ctx)
	for err == nil {
		select {
		case version := <-s.subscription.Versions():
			err = s.sendVersion(version)
		case <-s.subscription.SessionEnds():
			err = s.pollDatabase(ctx)
		case <-pings.C:
			// Polling makes up for the events that Redis lost.
			err = errors.Join(s.writeControl(websocket.PingMessage, nil), s.pollDatabase(ctx))
		case <-ctx.Done():
			return ctx.Err()
		case <-s.shutdown:
			return nil
		}
	}
	return err
}

// pollDatabase checks the token and its session, and sends the user's version if it is new.
func (s *eventSocket) pollDatabase(ctx context.Context) error {
	if err := s.Auth.CheckPrincipal(ctx, s.principal); err != nil {
		return err
	}
	version, err := s.Sync.GetVersion(ctx, s.principal.UserID)
	if err != nil {
		return err
	}
	return s.sendVersion(version)
}

func (s *eventSocket) sendVersion(version int64) error {
	if s.sentVersion != nil && version <= *s.sentVersion {
		return nil
	}
	s.sentVersion = &version
	if err := s.connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(api.ChangeSignal{Version: version})
}

func (s *eventSocket) writeControl(messageType int, payload []byte) error {
	return s.connection.WriteControl(messageType, payload, time.Now().Add(socketWriteTimeout))
}
