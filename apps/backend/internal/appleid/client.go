// Package appleid is the adapter for Sign in with Apple.
package appleid

import (
	"crypto/ecdsa"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/config"
)

const (
	issuer         = "https://appleid.apple.com"
	requestTimeout = 8 * time.Second
)

// ErrInvalidCredentials reports a rejected identity token or authorization code. Every other
// error of a Client is an outage or a configuration fault.
var ErrInvalidCredentials = errors.New("identity token or authorization code is invalid")

// Endpoints holds the URLs of Apple's REST API.
type Endpoints struct {
	KeysURL       string
	TokenURL      string
	RevocationURL string
}

// ProductionEndpoints are Apple's servers.
var ProductionEndpoints = NewEndpoints(issuer)

// NewEndpoints returns the endpoints below baseURL.
func NewEndpoints(baseURL string) Endpoints {
	return Endpoints{KeysURL: baseURL + "/auth/keys", TokenURL: baseURL + "/auth/token", RevocationURL: baseURL + "/auth/revoke"}
}

// Client verifies identity tokens, and obtains and revokes refresh tokens.
type Client struct {
	config     config.Apple
	endpoints  Endpoints
	now        clock.Clock
	httpClient *http.Client
	privateKey *ecdsa.PrivateKey
	publicKeys *keyCache
}

// NewClient returns a Client, which is disabled when cfg.ClientID is empty.
func NewClient(cfg config.Apple, endpoints Endpoints, now clock.Clock) (*Client, error) {
	if cfg.ClientID == "" {
		return &Client{}, nil
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(cfg.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse APPLE_PRIVATE_KEY: %w", err)
	}
	httpClient := &http.Client{Timeout: requestTimeout}
	return &Client{
		config:     cfg,
		endpoints:  endpoints,
		now:        now,
		httpClient: httpClient,
		privateKey: privateKey,
		publicKeys: &keyCache{url: endpoints.KeysURL, httpClient: httpClient, now: now},
	}, nil
}

// IsConfigured reports whether the server has Apple credentials, which every other method requires.
func (c *Client) IsConfigured() bool { return c.config.ClientID != "" }
