package mail_test

import (
	"io"
	"mime/quotedprintable"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/config"
	"thenly/server/internal/mail"
	"thenly/server/internal/mail/smtptest"
)

func sendMessage(t *testing.T, cfg config.SMTP, message mail.Message) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(cfg)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestSendDeliversTheMessage(t *testing.T) {
	server := smtptest.Start(t)
	require.NoError(t, sendMessage(t, server.Config, mail.Message{To: "mia@thenly.example", Subject: "Code", Text: "Grüße <b>"}))

	actual := server.WaitForMessage(t)
	assert.Equal(t, `"Thenly" <hello@thenly.example>`, actual.Header.Get("From"))
	assert.Equal(t, "<mia@thenly.example>", actual.Header.Get("To"))
	assert.Equal(t, "Code", actual.Header.Get("Subject"))
	assert.Contains(t, actual.Header.Get("Content-Type"), "text/plain")
	text, err := io.ReadAll(quotedprintable.NewReader(actual.Body))
	require.NoError(t, err)
	assert.Contains(t, string(text), "Grüße <b>")
}

func TestSendKeepsALineBreakInsideTheSubject(t *testing.T) {
	server := smtptest.Start(t)
	require.NoError(t, sendMessage(t, server.Config, mail.Message{To: "mia@thenly.example", Subject: "Code\r\nBcc: leo@thenly.example"}))
	assert.Empty(t, server.WaitForMessage(t).Header.Get("Bcc"))
}

func TestSendRefusesAServerWithoutTheConfiguredTLS(t *testing.T) {
	for security, expected := range map[string]string{"starttls": "STARTTLS", "tls": "TLS handshake"} {
		cfg := smtptest.Start(t).Config
		cfg.Security = security
		assert.ErrorContains(t, sendMessage(t, cfg, mail.Message{To: "mia@thenly.example"}), expected)
	}
}

func TestNewSMTPSenderNamesTheInvalidSetting(t *testing.T) {
	for expected, cfg := range map[string]config.SMTP{
		"MAIL_FROM":     {Host: "127.0.0.1", Port: 587, Security: "starttls", From: "Thenly"},
		"SMTP_SECURITY": {Host: "127.0.0.1", Port: 587, Security: "ssl", From: "hello@thenly.example"},
	} {
		_, err := mail.NewSMTPSender(cfg)
		assert.ErrorContains(t, err, expected)
	}
}

func TestSendErrorOmitsTheRecipient(t *testing.T) {
	err := sendMessage(t, smtptest.Start(t).Config, mail.Message{To: smtptest.RefusedAddress})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), smtptest.RefusedAddress)
}
