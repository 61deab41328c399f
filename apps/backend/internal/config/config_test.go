package config_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/config"
)

func loadConfig(overrides ...string) (config.Config, error) {
	return config.Load(append([]string{
		"PUBLIC_URL=https://tidelle.example",
		"DATABASE_URL=postgres://localhost/tidelle",
		"SECRET_KEY=0123456789abcdef0123456789abcdef",
		"CONTACT_EMAIL=support@tidelle.example",
		"SMTP_HOST=localhost",
		"SMTP_FROM=hello@tidelle.example",
	}, overrides...))
}

func TestSMTPDefaultsToStartTLS(t *testing.T) {
	cfg, err := loadConfig()

	require.NoError(t, err)
	require.Equal(t, "starttls", cfg.SMTP.Security)
}

func TestErrorNamesVariableWithoutItsValue(t *testing.T) {
	_, err := loadConfig("SECRET_KEY=short")

	require.EqualError(t, err, "SECRET_KEY violates rule min 32")
}

func TestPublicURLRequiresHTTPS(t *testing.T) {
	_, err := loadConfig("PUBLIC_URL=http://tidelle.example")

	require.ErrorContains(t, err, "PUBLIC_URL")
}

func TestPublicURLRejectsTrailingSlash(t *testing.T) {
	_, err := loadConfig("PUBLIC_URL=https://tidelle.example/")

	require.ErrorContains(t, err, "PUBLIC_URL")
}

func TestAppleKeyRequiresClientID(t *testing.T) {
	_, err := loadConfig("APPLE_KEY_ID=ABC123")

	require.ErrorContains(t, err, "APPLE_CLIENT_ID")
}
