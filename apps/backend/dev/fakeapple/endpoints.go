package fakeapple

import (
	"crypto/rand"
	"encoding/base64"
	"encoding/json"
	"math/big"
	"net/http"
	"slices"

	"github.com/golang-jwt/jwt/v5"
)

type jsonObject map[string]any

func (s *Server) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	status, body := s.handleRequest(r)
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	if body != nil {
		_ = json.NewEncoder(w).Encode(body)
	}
}

func (s *Server) handleRequest(r *http.Request) (int, jsonObject) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requestCounts[r.URL.Path]++
	switch route := r.Method + " " + r.URL.Path; {
	case slices.Contains(s.unavailablePaths, r.URL.Path):
		return http.StatusServiceUnavailable, nil
	case route == "GET /auth/keys":
		return http.StatusOK, s.encodeKeySet()
	case !s.isClientAuthenticated(r):
		return http.StatusBadRequest, jsonObject{"error": "invalid_client"}
	case route == "POST /auth/token":
		return s.exchangeCode(r)
	case route == "POST /auth/revoke":
		s.refreshTokens = slices.DeleteFunc(s.refreshTokens, func(token string) bool { return token == r.PostFormValue("token") })
		return http.StatusOK, nil
	default:
		return http.StatusNotFound, nil
	}
}

func (s *Server) encodeKeySet() jsonObject {
	return jsonObject{"keys": []jsonObject{{
		"kty": "RSA",
		"kid": s.signingKeyID,
		"use": "sig",
		"alg": "RS256",
		"n":   base64.RawURLEncoding.EncodeToString(s.signingKey.N.Bytes()),
		"e":   base64.RawURLEncoding.EncodeToString(big.NewInt(int64(s.signingKey.E)).Bytes()),
	}}}
}

func (s *Server) isClientAuthenticated(r *http.Request) bool {
	clientSecret, err := jwt.Parse(r.PostFormValue("client_secret"),
		func(*jwt.Token) (any, error) { return s.clientPublicKey, nil },
		jwt.WithValidMethods([]string{"ES256"}),
		jwt.WithIssuer(s.Config.TeamID),
		jwt.WithSubject(s.Config.ClientID),
		jwt.WithAudience(issuer),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now),
	)
	return err == nil && clientSecret.Header["kid"] == s.Config.KeyID && r.PostFormValue("client_id") == s.Config.ClientID
}

func (s *Server) exchangeCode(r *http.Request) (int, jsonObject) {
	if r.PostFormValue("grant_type") != "authorization_code" {
		return http.StatusBadRequest, jsonObject{"error": "unsupported_grant_type"}
	}
	code := r.PostFormValue("code")
	identityToken, isIssued := s.identityTokensByCode[code]
	if !isIssued {
		return http.StatusBadRequest, jsonObject{"error": "invalid_grant"}
	}
	delete(s.identityTokensByCode, code)
	refreshToken := rand.Text()
	s.refreshTokens = append(s.refreshTokens, refreshToken)
	return http.StatusOK, jsonObject{
		"access_token":  rand.Text(),
		"token_type":    "Bearer",
		"expires_in":    3600,
		"refresh_token": refreshToken,
		"id_token":      identityToken,
	}
}
