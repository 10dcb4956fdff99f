// Package mail sends plain-text mail through the operator's own SMTP server.
package mail

import (
	"context"
	"fmt"
	"net/http"

	gomail "github.com/wneessen/go-mail"

	"buvard/server/internal/apierror"
	"buvard/server/internal/config"
)

// MaxAttempts is how often a job tries to send one message. River's backoff spreads these attempts
// over about a quarter of an hour.
const MaxAttempts = 6

// ErrUnavailable is the reply to a request for mail when the server has no Mailer.
var ErrUnavailable = apierror.New(http.StatusConflict, "mail_unavailable", "this server has no SMTP settings")

// Message is a plain-text mail to one address.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Mailer sends messages. Call it from a job, never from a request.
type Mailer interface {
	SendMessage(ctx context.Context, message Message) error
}

// SMTPMailer is the Mailer of a production server.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer checks settings without connecting.
func NewSMTPMailer(settings config.SMTP) (*SMTPMailer, error) {
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(settings.Port)}
	switch settings.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create the SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: settings.From}, nil
}

// SendMessage delivers message over a connection of its own.
func (mailer *SMTPMailer) SendMessage(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if err := outgoing.From(mailer.from); err != nil {
		return fmt.Errorf("set the sender: %w", err)
	}
	if err := outgoing.To(message.To); err != nil {
		return fmt.Errorf("set the recipient: %w", err)
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)
	return mailer.client.DialAndSendWithContext(ctx, outgoing)
}
