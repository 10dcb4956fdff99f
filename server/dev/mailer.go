package main

import (
	"context"
	"fmt"
	"io"

	"buvard/server/internal/mail"
)

// printingMailer writes each message to output instead of sending it.
type printingMailer struct {
	output io.Writer
}

func (mailer printingMailer) SendMessage(_ context.Context, message mail.Message) error {
	_, err := fmt.Fprintf(mailer.output, "--- Mail to %s: %s\n%s\n--- End of mail\n", message.To, message.Subject, message.Body)
	return err
}
