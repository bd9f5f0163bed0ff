package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 8 * time.Second

var tlsOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// SMTPConfig is the address and the credentials of an SMTP server.
type SMTPConfig struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT,notEmpty"`
	TLS      string `env:"SMTP_TLS,notEmpty"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// SMTPSender is the production Sender. It opens one connection per message.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender validates config without connecting.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	tlsOption, ok := tlsOptions[config.TLS]
	if !ok {
		return nil, fmt.Errorf("SMTP_TLS is %q, expected starttls, tls or none", config.TLS)
	}
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", config.From, err)
	}
	options := []gomail.Option{tlsOption, gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout)}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_HOST %q, SMTP_PORT %d: %w", config.Host, config.Port, err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

// Send delivers message to the SMTP server.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	mimeMessage := gomail.NewMsg()
	mimeMessage.FromMailAddress(s.from)
	mimeMessage.ToMailAddress(&netmail.Address{Address: message.Recipient})
	mimeMessage.Subject(message.Subject)
	mimeMessage.SetBodyString(gomail.TypeTextPlain, message.Body)
	if err := s.client.DialAndSendWithContext(ctx, mimeMessage); err != nil {
		// An SMTP error can quote the address, which must stay out of the log.
		return errors.New(strings.ReplaceAll(err.Error(), message.Recipient, "[recipient]"))
	}
	return nil
}
