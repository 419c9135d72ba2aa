// Package mail sends account email.
package mail

import "context"

// Message is a plain-text email to one address.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Sender delivers a message, or accepts it for delivery.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
