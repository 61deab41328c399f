// Package googlecalendar calls Google's OAuth 2.0 and Calendar v3 endpoints. It cannot change an event.
package googlecalendar

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"golang.org/x/oauth2"

	"tidelle/backend/internal/config"
)

const (
	readOnlyScope = "https://www.googleapis.com/auth/calendar.events.owned.readonly"
	// operationTimeout covers all requests of one method and is below the app's request timeout.
	operationTimeout = 12 * time.Second
)

var (
	// ErrGrantInvalid means that an authorization code or refresh token is permanently unusable.
	ErrGrantInvalid = errors.New("grant is expired or revoked")
	// ErrScopeMissing means that the user did not grant the calendar scope.
	ErrScopeMissing = errors.New("grant lacks the calendar scope")
)

// Endpoints are the URLs of Google's services.
type Endpoints struct {
	AuthorizationURL string
	TokenURL         string
	RevocationURL    string
	EventsURL        string
}

// ProductionEndpoints are Google's own.
var ProductionEndpoints = Endpoints{
	AuthorizationURL: "https://accounts.google.com/o/oauth2/v2/auth",
	TokenURL:         "https://oauth2.googleapis.com/token",
	RevocationURL:    "https://oauth2.googleapis.com/revoke",
	EventsURL:        "https://www.googleapis.com/calendar/v3/calendars/primary/events",
}

// Client is safe for concurrent use. Its errors contain no token or event text.
type Client struct {
	oauth     oauth2.Config
	endpoints Endpoints
}

// NewClient returns a Client. redirectURL must be registered with Google.
func NewClient(cfg config.Google, endpoints Endpoints, redirectURL string) *Client {
	return &Client{
		endpoints: endpoints,
		oauth: oauth2.Config{
			ClientID:     cfg.ClientID,
			ClientSecret: cfg.ClientSecret,
			RedirectURL:  redirectURL,
			Scopes:       []string{readOnlyScope},
			Endpoint:     oauth2.Endpoint{AuthURL: endpoints.AuthorizationURL, TokenURL: endpoints.TokenURL, AuthStyle: oauth2.AuthStyleInParams},
		},
	}
}

// IsConfigured reports whether the server has Google credentials.
func (c *Client) IsConfigured() bool { return c.oauth.ClientID != "" }

// BuildConsentURL forces the consent prompt, because Google otherwise issues a refresh token
// only on the first connection. verifier is the PKCE code verifier.
func (c *Client) BuildConsentURL(state, verifier string) string {
	return c.oauth.AuthCodeURL(state, oauth2.AccessTypeOffline, oauth2.ApprovalForce, oauth2.S256ChallengeOption(verifier))
}

// ExchangeCode returns a non-empty refresh token that has the calendar scope.
func (c *Client) ExchangeCode(ctx context.Context, code, verifier string) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	token, err := c.oauth.Exchange(ctx, code, oauth2.VerifierOption(verifier))
	if err != nil {
		return "", convertTokenError(err)
	}
	grantedScopes, _ := token.Extra("scope").(string)
	if !slices.Contains(strings.Fields(grantedScopes), readOnlyScope) {
		return "", ErrScopeMissing
	}
	if token.RefreshToken == "" {
		return "", fmt.Errorf("token response has no refresh_token: %w", ErrGrantInvalid)
	}
	return token.RefreshToken, nil
}

// RevokeGrant ends every token of the Google account that refreshToken belongs to.
func (c *Client) RevokeGrant(ctx context.Context, refreshToken string) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	form := url.Values{"token": {refreshToken}}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.endpoints.RevocationURL, strings.NewReader(form.Encode()))
	if err != nil {
		return fmt.Errorf("build revocation request: %w", err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return fmt.Errorf("send revocation request: %w", err)
	}
	defer response.Body.Close()
	// Status 400 means that the token is already invalid.
	if response.StatusCode != http.StatusOK && response.StatusCode != http.StatusBadRequest {
		return fmt.Errorf("revocation endpoint returned status %d", response.StatusCode)
	}
	return nil
}

// convertTokenError omits the response body, which the text of an oauth2.RetrieveError can contain.
func convertTokenError(err error) error {
	retrieveError, ok := errors.AsType[*oauth2.RetrieveError](err)
	if !ok {
		return fmt.Errorf("send token request: %w", err)
	}
	if retrieveError.ErrorCode == "invalid_grant" {
		return ErrGrantInvalid
	}
	return fmt.Errorf("token endpoint returned status %d with error %q", retrieveError.Response.StatusCode, retrieveError.ErrorCode)
}
