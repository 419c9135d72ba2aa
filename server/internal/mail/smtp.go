package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"

	gomail "github.com/wneessen/go-mail"

	"thenly/server/internal/config"
)

// SMTPSender delivers messages to an SMTP server, on one connection each.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates cfg. It does not connect.
func NewSMTPSender(cfg config.SMTP) (*SMTPSender, error) {
	if err := gomail.NewMsg().From(cfg.From); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(int(cfg.Port))}
	switch cfg.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", cfg.Security)
	}
	if cfg.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(cfg.Username),
			gomail.WithPassword(cfg.Password),
		)
	}
	client, err := gomail.NewClient(cfg.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: cfg.From}, nil
}

// Send implements Sender. Its error is logged, so it does not name the recipient.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	if err := s.deliverMessage(ctx, message); err != nil {
		return errors.New(strings.ReplaceAll(err.Error(), message.To, "recipient"))
	}
	return nil
}

func (s *SMTPSender) deliverMessage(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Text)
	if err := s.client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
