// Package smtptest runs a local SMTP server, without TLS, for tests.
package smtptest

import (
	"bytes"
	"io"
	"net/mail"
	"net/netip"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/config"
	"thenly/server/internal/testenv"
)

// RefusedAddress is the only recipient that a Server refuses.
const RefusedAddress = "refused@thenly.example"

// Server receives messages.
type Server struct {
	// Config holds the settings that reach this server.
	Config   config.SMTP
	messages chan []byte
}

// Start runs a server until the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	listener := testenv.Listen(t)
	address := netip.MustParseAddrPort(listener.Addr().String())
	server := &Server{
		Config:   config.SMTP{Host: address.Addr().String(), Port: address.Port(), Security: "none", From: "Thenly <hello@thenly.example>"},
		messages: make(chan []byte, 16),
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return session{server.messages}, nil
	}))
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return server
}

// WaitForMessage returns the next message that the server receives.
func (s *Server) WaitForMessage(t testing.TB) *mail.Message {
	t.Helper()
	content := testenv.Receive(t, s.messages)
	message, err := mail.ReadMessage(bytes.NewReader(content))
	require.NoError(t, err)
	return message
}

type session struct {
	messages chan<- []byte
}

func (session) Mail(string, *smtp.MailOptions) error { return nil }
func (session) Reset()                               {}
func (session) Logout() error                        { return nil }

func (session) Rcpt(address string, _ *smtp.RcptOptions) error {
	if address == RefusedAddress {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + address}
	}
	return nil
}

func (s session) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.messages <- content
	return err
}
