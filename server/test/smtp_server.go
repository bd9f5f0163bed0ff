package test

import (
	"bytes"
	"io"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// SMTPServer is an SMTP server without TLS that accepts every message.
type SMTPServer struct {
	*smtp.Server
	Port     int
	Messages chan *netmail.Message
}

// StartSMTPServer serves the loopback address until t ends or Close is called.
func StartSMTPServer(t *testing.T, address string) *SMTPServer {
	t.Helper()
	listener, err := net.Listen("tcp", address)
	require.NoError(t, err)
	messages := make(chan *netmail.Message, 1000)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return smtpSession{messages}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return &SMTPServer{Server: server, Port: listener.Addr().(*net.TCPAddr).Port, Messages: messages}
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

func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }
