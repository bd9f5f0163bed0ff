package main

import (
	"context"
	"fmt"

	"enedra/server/internal/mail"
	"enedra/server/test"
)

// consoleMailSender prints each message and keeps it for the /dev routes.
type consoleMailSender struct {
	test.FakeMailSender
}

func (s *consoleMailSender) Send(ctx context.Context, message mail.Message) error {
	fmt.Printf("\nMail to %s: %s\n%s\n\n", message.Recipient, message.Subject, message.Body)
	return s.FakeMailSender.Send(ctx, message)
}
