package test

import (
	"bytes"
	"io"
	"net"
	netmail "net/mail"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// SMTPServer is an SMTP server without TLS on a loopback port.
type SMTPServer struct {
	Port     int
	Messages chan *netmail.Message
	// IsDown makes the server refuse every session.
	IsDown atomic.Bool
}

// StartSMTPServer starts an SMTPServer that stops when t ends.
func StartSMTPServer(t *testing.T) *SMTPServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &SMTPServer{Port: listener.Addr().(*net.TCPAddr).Port, Messages: make(chan *netmail.Message, 1000)}
	protocolServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		if server.IsDown.Load() {
			return nil, &smtp.SMTPError{Code: 421, Message: "Service not available"}
		}
		return smtpSession{server.Messages}, nil
	}))
	go func() { _ = protocolServer.Serve(listener) }()
	t.Cleanup(func() { _ = protocolServer.Close() })
	return server
}

type smtpSession struct {
	messages chan *netmail.Message
}

func (s smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	message, err := netmail.ReadMessage(bytes.NewReader(content))
	if err != nil {
		return err
	}
	s.messages <- message
	return nil
}

// Rcpt refuses the reserved domain .invalid, quoting the address as real servers do.
func (smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, ".invalid") {
		return &smtp.SMTPError{Code: 550, Message: recipient + " is unknown"}
	}
	return nil
}

func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }
