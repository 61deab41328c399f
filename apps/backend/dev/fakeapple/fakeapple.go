// Package fakeapple imitates Apple's authorization sheet and REST API for development and tests.
package fakeapple

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/pem"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/config"
)

const (
	issuer                = "https://appleid.apple.com"
	identityTokenLifetime = 10 * time.Minute
	signingKeyBits        = 2048
)

// Credentials is what the authorization sheet returns to an app.
type Credentials struct {
	IdentityToken     string `json:"identityToken"`
	AuthorizationCode string `json:"authorizationCode"`
}

// Server holds the state of one registered app. It implements http.Handler.
type Server struct {
	// Config holds the client credentials that the server accepts.
	Config config.Apple

	now             clock.Clock
	clientPublicKey *ecdsa.PublicKey

	mutex                sync.Mutex
	signingKey           *rsa.PrivateKey
	signingKeyID         string
	identityTokensByCode map[string]string
	refreshTokens        []string
	unavailablePaths     []string
	requestCounts        map[string]int
}

// NewServer generates the client's key and the first signing key.
func NewServer(now clock.Clock) (*Server, error) {
	clientKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, err
	}
	encodedClientKey, err := x509.MarshalPKCS8PrivateKey(clientKey)
	if err != nil {
		return nil, err
	}
	server := &Server{
		Config: config.Apple{
			ClientID:   "app.tidelle.mobile",
			TeamID:     "FAKETEAMID",
			KeyID:      "FAKEKEYID0",
			PrivateKey: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedClientKey})),
		},
		now:                  now,
		clientPublicKey:      &clientKey.PublicKey,
		identityTokensByCode: map[string]string{},
		requestCounts:        map[string]int{},
	}
	return server, server.RotateSigningKey()
}

// RotateSigningKey replaces the published key.
func (s *Server) RotateSigningKey() error {
	signingKey, err := rsa.GenerateKey(rand.Reader, signingKeyBits)
	if err != nil {
		return err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.signingKey, s.signingKeyID = signingKey, rand.Text()
	return nil
}

// IssueCredentials signs claims over valid defaults for iss, aud, iat and exp. A nil value omits its claim.
func (s *Server) IssueCredentials(claims jwt.MapClaims) (Credentials, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	allClaims := jwt.MapClaims{
		"iss": issuer,
		"aud": s.Config.ClientID,
		"iat": s.now().Unix(),
		"exp": s.now().Add(identityTokenLifetime).Unix(),
	}
	maps.Copy(allClaims, claims)
	maps.DeleteFunc(allClaims, func(_ string, value any) bool { return value == nil })
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, allClaims)
	token.Header["kid"] = s.signingKeyID
	identityToken, err := token.SignedString(s.signingKey)
	if err != nil {
		return Credentials{}, err
	}
	code := rand.Text()
	s.identityTokensByCode[code] = identityToken
	return Credentials{IdentityToken: identityToken, AuthorizationCode: code}, nil
}

// SetUnavailablePaths makes exactly these paths respond with status 503.
func (s *Server) SetUnavailablePaths(paths ...string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.unavailablePaths = paths
}

// CountRequests returns the number of requests that path has received.
func (s *Server) CountRequests(path string) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.requestCounts[path]
}

// ListRefreshTokens returns the refresh tokens that are not revoked.
func (s *Server) ListRefreshTokens() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.refreshTokens)
}
