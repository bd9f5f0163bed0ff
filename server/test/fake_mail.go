package test

import (
	"context"
	"regexp"
	"slices"
	"sync"

	"github.com/samber/lo"

	"enedra/server/internal/mail"
)

var signInCodePattern = regexp.MustCompile(`^\d{6}\b`)

// FakeMailSender is a mail.Sender that keeps messages in memory.
type FakeMailSender struct {
	mutex     sync.Mutex
	messages  []mail.Message
	sendError error
}

// Send implements mail.Sender.
func (s *FakeMailSender) Send(_ context.Context, message mail.Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.sendError == nil {
		s.messages = append(s.messages, message)
	}
	return s.sendError
}

// SetError makes Send fail with err, or succeed again when err is nil.
func (s *FakeMailSender) SetError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.sendError = err
}

// ListMessages returns the messages sent to recipient, oldest first.
func (s *FakeMailSender) ListMessages(recipient string) []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return lo.Filter(s.messages, func(message mail.Message, _ int) bool { return message.Recipient == recipient })
}

// GetSignInCode returns the latest code sent to recipient, or "" when there is none.
func (s *FakeMailSender) GetSignInCode(recipient string) string {
	for _, message := range slices.Backward(s.ListMessages(recipient)) {
		if code := signInCodePattern.FindString(message.Subject); code != "" {
			return code
		}
	}
	return ""
}
