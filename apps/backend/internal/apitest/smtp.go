package apitest

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/config"
)

// UndeliverableEmail is the recipient that the SMTP server rejects.
const UndeliverableEmail = "undeliverable@example.com"

type smtpSession struct{ messages chan<- string }

func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }

func (smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == UndeliverableEmail {
		return &smtp.SMTPError{Code: 550, Message: "unknown recipient " + recipient}
	}
	return nil
}

func (s smtpSession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	s.messages <- string(message)
	return err
}

// StartSMTPServer starts a loopback SMTP server and returns its settings and received messages.
func StartSMTPServer(t testing.TB) (config.SMTP, <-chan string) {
	messages := make(chan string, 16)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return smtpSession{messages: messages}, nil
	}))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	port := listener.Addr().(*net.TCPAddr).Port
	return config.SMTP{Host: "127.0.0.1", Port: port, Security: "none", From: "hello@tidelle.example"}, messages
}
