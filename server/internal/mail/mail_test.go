package mail

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/config"
)

type delivery struct {
	recipients []string
	content    []byte
}

// recordingSession is one connection to the local SMTP server.
type recordingSession struct {
	current    delivery
	deliveries chan<- delivery
}

func (session *recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (session *recordingSession) Reset()                               { session.current = delivery{} }
func (session *recordingSession) Logout() error                        { return nil }

func (session *recordingSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	session.current.recipients = append(session.current.recipients, recipient)
	return nil
}

func (session *recordingSession) Data(content io.Reader) (err error) {
	session.current.content, err = io.ReadAll(content)
	session.deliveries <- session.current
	return err
}

// connectMailer starts an SMTP server without TLS on the loopback interface, and returns a mailer for it.
func connectMailer(t *testing.T, security string) (*SMTPMailer, <-chan delivery) {
	deliveries := make(chan delivery, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &recordingSession{deliveries: deliveries}, nil
	}))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }() // Serve returns when the cleanup closes the server.
	t.Cleanup(func() { server.Close() })

	port := listener.Addr().(*net.TCPAddr).Port
	mailer, err := NewSMTPMailer(config.SMTP{Host: "127.0.0.1", Port: port, From: "Buvard <buvard@school.test>", Security: security})
	require.NoError(t, err)
	return mailer, deliveries
}

func TestFrenchMessageArrivesIntact(t *testing.T) {
	mailer, deliveries := connectMailer(t, "none")

	require.NoError(t, mailer.SendMessage(t.Context(), Message{To: "parent@family.test", Subject: "Révisions", Body: "Où est le cœur ?"}))

	delivered := <-deliveries
	message, err := netmail.ReadMessage(bytes.NewReader(delivered.content))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	assert.Equal(t, []string{"parent@family.test"}, delivered.recipients)
	assert.Equal(t, "Révisions", subject)
	assert.Equal(t, "Où est le cœur ?", string(bytes.TrimSpace(body)))
}

func TestRecipientCannotAddAHeader(t *testing.T) {
	mailer, deliveries := connectMailer(t, "none")

	require.Error(t, mailer.SendMessage(t.Context(), Message{To: "parent@family.test\r\nBcc: other@family.test"}))
	assert.Empty(t, deliveries)
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	mailer, deliveries := connectMailer(t, "starttls")

	require.Error(t, mailer.SendMessage(t.Context(), Message{To: "parent@family.test"}))
	assert.Empty(t, deliveries)
}

func TestBadSettingsAreRefusedByName(t *testing.T) {
	_, err := NewSMTPMailer(config.SMTP{Host: "127.0.0.1", Port: 587, Security: "starttls"})
	require.ErrorContains(t, err, "SMTP_FROM")

	_, err = NewSMTPMailer(config.SMTP{Host: "127.0.0.1", Port: 587, From: "buvard@school.test", Security: "ssl"})
	require.ErrorContains(t, err, "SMTP_SECURITY")
}
