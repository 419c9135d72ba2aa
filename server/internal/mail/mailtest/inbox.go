// Package mailtest provides an in-memory mail.Sender for tests and the dev server.
package mailtest

import (
	"context"
	"sync"

	"thenly/server/internal/mail"
)

// Inbox stores the messages sent to it. The zero value is empty.
type Inbox struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Sender.
func (i *Inbox) Send(_ context.Context, message mail.Message) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages, message)
	return nil
}

// GetMessages returns the messages sent to address, oldest first.
func (i *Inbox) GetMessages(address string) []mail.Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	var messages []mail.Message
	for _, message := range i.messages {
		if message.To == address {
			messages = append(messages, message)
		}
	}
	return messages
}
