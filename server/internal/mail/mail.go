// Package mail sends plain-text email.
package mail

import "context"

// Message is a plain-text email to one recipient.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
