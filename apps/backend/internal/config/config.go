// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"reflect"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// Config is the complete server configuration. docs/deployment.md describes each variable.
type Config struct {
	ListenAddress  string   `env:"LISTEN_ADDRESS" envDefault:":8080" validate:"required"`
	PublicURL      string   `env:"PUBLIC_URL" validate:"required,https_url,endsnotwith=/"`
	DatabaseURL    string   `env:"DATABASE_URL" validate:"required"`
	SecretKey      string   `env:"SECRET_KEY" validate:"required,min=32"`
	ContactEmail   string   `env:"CONTACT_EMAIL" validate:"required,email"`
	TrustedProxies []string `env:"TRUSTED_PROXIES" validate:"dive,cidr|ip"`
	AllowedOrigins []string `env:"ALLOWED_ORIGINS" validate:"dive,http_url"`
	MediaDirectory string   `env:"MEDIA_DIRECTORY" envDefault:"media"`
	BlockedTerms   []string `env:"BLOCKED_TERMS"`
	SMTP           SMTP
	Apple          Apple
	Google         Google
}

// SMTP configures the mail relay.
type SMTP struct {
	Host     string `env:"SMTP_HOST" validate:"required"`
	Port     int    `env:"SMTP_PORT" envDefault:"587" validate:"min=1,max=65535"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls" validate:"oneof=starttls tls none"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD" validate:"required_with=Username"`
	From     string `env:"SMTP_FROM" validate:"required,email"`
}

// Apple configures Sign in with Apple. An empty ClientID disables it.
type Apple struct {
	ClientID   string `env:"APPLE_CLIENT_ID" validate:"required_with=TeamID KeyID PrivateKey"`
	TeamID     string `env:"APPLE_TEAM_ID" validate:"required_with=ClientID"`
	KeyID      string `env:"APPLE_KEY_ID" validate:"required_with=ClientID"`
	PrivateKey string `env:"APPLE_PRIVATE_KEY" validate:"required_with=ClientID"`
}

// Google configures the calendar integration. An empty ClientID disables it.
type Google struct {
	ClientID     string `env:"GOOGLE_CLIENT_ID" validate:"required_with=ClientSecret"`
	ClientSecret string `env:"GOOGLE_CLIENT_SECRET" validate:"required_with=ClientID"`
}

// Load parses environment, a list of KEY=value strings. Validation errors name variables but
// not their values, which can be secrets.
func Load(environment []string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("env") })
	err = validate.Struct(cfg)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return cfg, err
	}
	var errs []error
	for _, fieldError := range fieldErrors {
		errs = append(errs, fmt.Errorf("%s violates rule %s %s", fieldError.Field(), fieldError.Tag(), fieldError.Param()))
	}
	return Config{}, errors.Join(errs...)
}
