// Package smtpmail sends sign-in codes through an SMTP relay.
package smtpmail

import (
	"context"
	"errors"
	"fmt"

	"github.com/wneessen/go-mail"

	"tidelle/backend/internal/config"
)

const bodyFormat = `Your Tidelle code is %s

It works once, for the next 10 minutes.

If you didn't ask for it, you can ignore this email.
`

// Mailer implements account.Mailer.
type Mailer struct {
	client *mail.Client
	from   string
}

// NewMailer returns a Mailer. It connects once per message.
func NewMailer(cfg config.SMTP) (*Mailer, error) {
	options := []mail.Option{mail.WithPort(cfg.Port)}
	switch cfg.Security {
	case "tls":
		options = append(options, mail.WithSSL())
	case "none":
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if cfg.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(cfg.Username), mail.WithPassword(cfg.Password))
	}
	client, err := mail.NewClient(cfg.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_HOST %q: %w", cfg.Host, err)
	}
	return &Mailer{client: client, from: cfg.From}, nil
}

// SendSignInCode mails code to email. Library errors that quote the recipient are replaced.
func (m *Mailer) SendSignInCode(ctx context.Context, email, code string) error {
	message := mail.NewMsg()
	if err := message.FromFormat("Tidelle", m.from); err != nil {
		return fmt.Errorf("set sender from SMTP_FROM: %w", err)
	}
	if err := message.To(email); err != nil {
		return errors.New("recipient address is invalid")
	}
	message.Subject("Your Tidelle sign-in code")
	message.SetBodyString(mail.TypeTextPlain, fmt.Sprintf(bodyFormat, code))

	err := m.client.DialAndSendWithContext(ctx, message)
	if sendError, ok := errors.AsType[*mail.SendError](err); ok {
		return fmt.Errorf("SMTP delivery failed: code=%d temporary=%t", sendError.ErrorCode(), sendError.IsTemp())
	}
	return err
}
