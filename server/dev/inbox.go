package main

import (
	"context"
	"fmt"

	"thenly/server/internal/mail"
	"thenly/server/internal/mail/mailtest"
)

// printingInbox prints each message and keeps it for GET /dev/mail.
type printingInbox struct {
	mailtest.Inbox
}

func (i *printingInbox) Send(ctx context.Context, message mail.Message) error {
	fmt.Printf("Mail to %s: %s\n\n%s\n", message.To, message.Subject, message.Text)
	return i.Inbox.Send(ctx, message)
}
