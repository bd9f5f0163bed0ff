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

func sendSubject(t *testing.T, subject string) netmail.Header {
	t.Helper()
	server := test.StartSMTPServer(t)
	sender, err := mail.NewSMTPSender(mail.SMTPConfig{
		Host: "127.0.0.1", Port: server.Port, TLS: "none", From: "Enedra <no-reply@example.com>",
	})
	require.NoError(t, err)
	require.NoError(t, sender.Send(t.Context(), mail.Message{Recipient: "nikos@example.com", Subject: subject}))
	return (<-server.Messages).Header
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
