package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/httpapi/oapi"
)

// Client sends requests as one user and checks every response against the contract.
type Client struct {
	Token  string
	UserID uuid.UUID
	Email  string
	Server *Server
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() *Client { return &Client{Server: s} }

// RequestCode requests a sign-in code for email and returns it.
func (s *Server) RequestCode(email string) string {
	s.t.Helper()
	s.NewAnonymousClient().Post("/auth/email/code", oapi.EmailCodeRequest{Email: email}).RequireStatus(http.StatusNoContent)
	return s.Mailer.GetLastCode(email)
}

// SignIn starts a session for email through the public API.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	credentials := oapi.EmailCredentials{Email: email, Code: s.RequestCode(email)}
	session := Decode[oapi.Session](s.NewAnonymousClient().Post("/auth/email/verify", credentials))
	return &Client{Token: session.Token, UserID: session.Account.ID, Email: email, Server: s}
}

// CreateUser signs in as a new free user.
func (s *Server) CreateUser() *Client { return s.SignIn(uuid.NewString() + "@example.com") }

// CreatePremiumUser signs in as a new user with one year of premium access.
func (s *Server) CreatePremiumUser() *Client {
	client := s.CreateUser()
	client.SetPremiumUntil(s.Now().AddDate(1, 0, 0))
	return client
}

// SetPremiumUntil overwrites the user's premium expiry.
func (c *Client) SetPremiumUntil(premiumUntil time.Time) {
	c.Server.ExecuteSQL("UPDATE users SET premium_until = $2 WHERE id = $1", c.UserID, premiumUntil)
}

// GrantModeratorRole makes the user a moderator.
func (c *Client) GrantModeratorRole() {
	c.Server.ExecuteSQL("UPDATE users SET is_moderator = true WHERE id = $1", c.UserID)
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response {
	return c.Send(http.MethodPost, path, body, nil)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil, nil) }

// Send sends a []byte body unchanged and any other non-nil body as JSON.
func (c *Client) Send(method, path string, body any, headers map[string]string) Response {
	t := c.Server.t
	t.Helper()
	requestBody, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		requestBody, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, bytes.NewReader(requestBody))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name, value := range headers {
		request.Header.Set(name, value)
	}
	// RoundTrip returns a redirect instead of following it.
	httpResponse, err := c.Server.httpServer.Client().Transport.RoundTrip(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: t}
	requireContractCompliance(t, request, response)
	return response
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
}

// RequireError fails the test unless the response has expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode string) {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var body oapi.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code)
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
