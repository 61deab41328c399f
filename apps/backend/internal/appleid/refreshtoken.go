package appleid

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	clientSecretLifetime = 5 * time.Minute
	maxResponseBytes     = 64 << 10
)

// responseBody has the fields of both a successful and a failed response.
type responseBody struct {
	RefreshToken  string `json:"refresh_token"`
	IdentityToken string `json:"id_token"`
	ErrorCode     string `json:"error"`
}

// ExchangeCode returns the refresh token for an authorizationCode that was issued to subject.
func (c *Client) ExchangeCode(ctx context.Context, authorizationCode, subject string) (string, error) {
	body, err := c.postForm(ctx, c.endpoints.TokenURL, url.Values{"grant_type": {"authorization_code"}, "code": {authorizationCode}})
	if err != nil {
		return "", err
	}
	if body.RefreshToken == "" {
		return "", errors.New("token response has no refresh_token")
	}
	identity, err := c.VerifyIdentityToken(ctx, body.IdentityToken)
	if err != nil {
		return "", err
	}
	if identity.Subject != subject {
		return "", ErrInvalidCredentials
	}
	return body.RefreshToken, nil
}

// RevokeToken ends the app's authorization. It also succeeds for a token that is already invalid.
func (c *Client) RevokeToken(ctx context.Context, refreshToken string) error {
	_, err := c.postForm(ctx, c.endpoints.RevocationURL, url.Values{"token": {refreshToken}, "token_type_hint": {"refresh_token"}})
	return err
}

func (c *Client) postForm(ctx context.Context, endpointURL string, form url.Values) (responseBody, error) {
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return responseBody{}, fmt.Errorf("sign client secret: %w", err)
	}
	form.Set("client_id", c.config.ClientID)
	form.Set("client_secret", clientSecret)
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpointURL, strings.NewReader(form.Encode()))
	if err != nil {
		return responseBody{}, err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return responseBody{}, err
	}
	defer response.Body.Close()

	// A revocation and a gateway error have no JSON body, so a decoding failure leaves body empty.
	var body responseBody
	_ = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&body)
	if body.ErrorCode == "invalid_grant" {
		return responseBody{}, ErrInvalidCredentials
	}
	if response.StatusCode != http.StatusOK {
		return responseBody{}, fmt.Errorf("POST %s returned status %d and error %q", endpointURL, response.StatusCode, body.ErrorCode)
	}
	return body, nil
}

func (c *Client) signClientSecret() (string, error) {
	now := c.now()
	// Apple documents aud as a string; jwt.RegisteredClaims would encode it as an array.
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.TeamID,
		"sub": c.config.ClientID,
		"aud": issuer,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.config.KeyID
	return token.SignedString(c.privateKey)
}
