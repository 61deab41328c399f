package smtpmail_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/config"
	"tidelle/backend/internal/smtpmail"
)

func sendCode(t *testing.T, cfg config.SMTP, email string) error {
	mailer, err := smtpmail.NewMailer(cfg)
	require.NoError(t, err)
	return mailer.SendSignInCode(t.Context(), email, "01234567")
}

func TestMessageContainsCode(t *testing.T) {
	cfg, messages := apitest.StartSMTPServer(t)

	require.NoError(t, sendCode(t, cfg, "maya@example.com"))

	require.Contains(t, <-messages, "Your Tidelle code is 01234567")
}

func TestDeliveryErrorOmitsRecipient(t *testing.T) {
	cfg, _ := apitest.StartSMTPServer(t)

	require.EqualError(t, sendCode(t, cfg, apitest.UndeliverableEmail), "SMTP delivery failed: code=550 temporary=false")
}

func TestStartTLSRejectsPlaintextRelay(t *testing.T) {
	cfg, _ := apitest.StartSMTPServer(t)
	cfg.Security = "starttls"

	require.ErrorContains(t, sendCode(t, cfg, "maya@example.com"), "STARTTLS")
}
