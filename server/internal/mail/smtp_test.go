package mail_test

import (
	"mime"
	netmail "net/mail"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"enedra/server/internal/mail"
	"enedra/server/test"
)

func createSender(t *testing.T, server *test.SMTPServer) *mail.SMTPSender {
	t.Helper()
	sender, err := mail.NewSMTPSender(mail.SMTPConfig{
		Host: "127.0.0.1", Port: server.Port, TLS: "none", From: "Enedra <no-reply@example.com>",
	})
	require.NoError(t, err)
	return sender
}

func sendSubject(t *testing.T, subject string) netmail.Header {
	t.Helper()
	server := test.StartSMTPServer(t)
	message := mail.Message{Recipient: "nikos@example.com", Subject: subject}
	require.NoError(t, createSender(t, server).Send(t.Context(), message))
	return (<-server.Messages).Header
}

func TestErrorOmitsTheRecipient(t *testing.T) {
	t.Parallel()

	err := createSender(t, test.StartSMTPServer(t)).Send(t.Context(), mail.Message{Recipient: "nikos@example.invalid"})

	require.ErrorContains(t, err, "[recipient] is unknown")
	assert.NotContains(t, err.Error(), "nikos")
}

func TestGreekSubjectArrivesUnchanged(t *testing.T) {
	t.Parallel()

	subject, err := new(mime.WordDecoder).DecodeHeader(sendSubject(t, "Ενέδρα").Get("Subject"))

	require.NoError(t, err)
	assert.Equal(t, "Ενέδρα", subject)
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	t.Parallel()

	assert.Empty(t, sendSubject(t, "Game\r\nBcc: other@example.com").Get("Bcc"))
}

func TestUnknownTLSModeIsNamed(t *testing.T) {
	t.Parallel()

	_, err := mail.NewSMTPSender(mail.SMTPConfig{TLS: "ssl"})

	assert.EqualError(t, err, `SMTP_TLS is "ssl", expected starttls, tls or none`)
}
